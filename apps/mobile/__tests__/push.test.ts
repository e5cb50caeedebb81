import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { signOut } from '@/shared/lib/session';
import { lockSession } from '@/shared/lib/session/state';

import {
  BORROWER,
  closeApp,
  currentPath,
  openApp,
  openAppAs,
  phone,
  setAppState,
  setOnline,
  signIn,
  STAFF,
  tapNotification,
  withDemo,
} from './support';

const demo = withDemo();
const DAY = 24 * 60 * 60 * 1000;
const firstLoan = async (customer: string) => (await (await demo.api(customer)).get('/loans')).items[0];

async function openWithReminders(customer: string, due_days: number[]) {
  await (await demo.api(customer)).put('/alert-prefs', { due_days, activity: true, tranche: true });
  await openAppAs(demo, customer);
  await waitFor(() => expect(phone.scheduled).toHaveLength(60));
}

const dueDateOf = ({ trigger }, daysBefore: number) => {
  const { date } = trigger;
  const day = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) + daysBefore * DAY;
  return new Date(day).toISOString().slice(0, 10);
};

test('reminders are set for 09:00 on the chosen days, 60 at most, with no amount', async () => {
  // This loan's next instalment is 18 days away, and over 100 remain.
  await openWithReminders('10000003', [1, 7]);
  const { next_due } = await firstLoan('10000003');
  const [first, second] = phone.scheduled;
  expect([dueDateOf(first, 7), dueDateOf(second, 1)]).toEqual([next_due.due_date, next_due.due_date]);
  expect([first.content.title, second.content.title]).toEqual([
    'Instalment due in 7 days',
    'Instalment due tomorrow',
  ]);
  for (const { content, trigger } of phone.scheduled) {
    expect([trigger.date.getHours(), trigger.date.getMinutes()]).toEqual([9, 0]);
    expect(content.title + content.body).not.toMatch(/₹|\d,\d/);
  }
});

test('an instalment that is paid while the app is open loses its reminders', async () => {
  await openWithReminders('10000003', [3]);
  const { id, next_due, as_of } = await firstLoan('10000003');
  expect(dueDateOf(phone.scheduled[0], 3)).toBe(next_due.due_date);

  const payment = { loan_id: id, kind: 'credit', amount: next_due.amount, date: as_of };
  await (await demo.api(STAFF)).post('/staff/account-events', payment);
  const after = (await firstLoan('10000003')).next_due.due_date;
  expect(after > next_due.due_date).toBe(true);
  await waitFor(() => expect(dueDateOf(phone.scheduled[0], 3)).toBe(after));
});

test('a tap on a reminder opens its loan', async () => {
  await openWithReminders(BORROWER, [1]);
  const { id } = await firstLoan(BORROWER);
  tapNotification(phone.scheduled[0]);
  await waitFor(() => expect(currentPath()).toBe(`/loans/${id}`));
});

test('a tap on a reminder starts a closed app on its loan', async () => {
  await openWithReminders(BORROWER, [1]);
  const { id } = await firstLoan(BORROWER);
  closeApp();
  tapNotification(phone.scheduled[0]);
  openApp(demo);
  await waitFor(() => expect(currentPath()).toBe(`/loans/${id}`));
});

test('reminders outlast a lock, a tap waits for the sign-in, and sign-out erases them', async () => {
  await openWithReminders('20000001', [1]);
  const { id } = await firstLoan('20000001');
  lockSession();
  await screen.findByText('Your session has ended');
  expect(phone.scheduled).toHaveLength(60);

  tapNotification(phone.scheduled[0]);
  await signIn('20000001');
  await waitFor(() => expect(currentPath()).toBe(`/loans/${id}`));

  await signOut();
  await waitFor(() => expect(phone.scheduled).toEqual([]));
});

test.each([
  ['10000006', true, expect.stringMatching(/^local:/)],
  ['10000002', false, null],
])(
  'the device of %s is registered, with notifications allowed: %s',
  async (customer, allowed, push_token) => {
    phone.allowsNotifications = allowed;
    await openAppAs(demo, customer);
    const api = await demo.api(customer);
    await waitFor(async () =>
      expect((await api.get('/devices')).items).toMatchObject([
        { device_id: expect.any(String), push_token },
      ]),
    );
  },
);

test('the live feed stops in the background, and catches up on return', async () => {
  await openWithReminders(BORROWER, [1]);
  const { id, version } = (await firstLoan(BORROWER)).open_requests[0];
  setAppState('background');
  phone.calls = [];

  const decision = { status: 'returned', version, remark: 'Send the lease' };
  await (await demo.api(STAFF)).post(`/staff/tranches/${id}/status`, decision);
  await firstLoan(BORROWER);
  expect(phone.calls).not.toContain('GET /live');

  setAppState('active');
  expect((await screen.findAllByText(/Send the lease/))[0]).toBeOnTheScreen();
});

test('a device that starts offline registers once it is back', async () => {
  phone.online = false;
  await openAppAs(demo, '10000004');
  await screen.findByText(/We couldn't reach the server/);
  await waitFor(() => expect(phone.calls).toContain('POST /devices'));
  setOnline(true);
  const api = await demo.api('10000004');
  await waitFor(async () => expect((await api.get('/devices')).items[0].platform).toBe(Platform.OS));
});
