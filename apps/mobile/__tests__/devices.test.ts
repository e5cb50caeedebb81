import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '@/shared/lib/session';
import { beginSession, lockSession } from '@/shared/lib/session/state';
import { customerStore, DRAFT_PREFIX } from '@/shared/lib/storage';

import { DEMO_CODE } from '../../../e2e/support/sessions';
import { BORROWER, openApp, phone, press, setOnline, signIn, withDemo } from './support';

const demo = withDemo();
const savedText = () => JSON.stringify([...phone.stores.values()].map(({ values }) => [...values]));

/** Her other device, and how it lists this phone. */
async function fromLaptop() {
  const laptop = await demo.api(BORROWER);
  const { items } = await laptop.get('/devices');
  return { laptop, listed: items.find(({ device_id }) => device_id === phone.keychain.get('device-id')) };
}

async function signOutFromLaptop() {
  const { laptop, listed } = await fromLaptop();
  await laptop.delete(`/devices/${listed.id}`);
}

async function signInHere() {
  openApp(demo, '/sign-in');
  await signIn(BORROWER);
  await waitFor(() => expect(savedText()).toContain('EDU2025004821'));
}

test('a locked phone that has been signed out from afar erases her data when it is next online', async () => {
  await signInHere();
  setOnline(false);
  lockSession();
  await signOutFromLaptop();
  openApp(demo);
  await screen.findByText('Read saved data');

  setOnline(true);
  await screen.findByText(/It was signed out from another of your devices/);
  expect(screen.queryByText('Read saved data')).toBeNull();
  expect(savedText()).not.toMatch(/EDU2025004821|Ananya/);
});

test('the drafts that she left on a borrowed phone are erased too, and its owner stays signed in', async () => {
  await signInHere();
  customerStore.set(`${DRAFT_PREFIX}1`, { payee: 'Left behind' });
  lockSession();
  await signIn('10000003');
  expect(savedText()).toContain('Left behind');

  await signOutFromLaptop();
  openApp(demo);
  await waitFor(() => expect(savedText()).not.toContain('Left behind'));
  expect((await screen.findAllByText(/1307/))[0]).toBeOnTheScreen();
});

test('a sign-out made offline reaches the server later, after a restart too', async () => {
  await signInHere();
  setOnline(false);
  await signOut();
  openApp(demo);
  expect((await fromLaptop()).listed).toBeDefined();

  setOnline(true);
  await waitFor(async () => expect((await fromLaptop()).listed).toBeUndefined());
  await waitFor(() => expect([...phone.keychain.keys()]).toEqual(['device-id']));
});

test('a restart while she fetches her code comes back to the code screen', async () => {
  openApp(demo, '/sign-in');
  fireEvent.changeText(await screen.findByLabelText('Customer ID, mobile or e-mail'), BORROWER);
  await press('Send code');
  await screen.findByLabelText('6-digit code');

  openApp(demo);
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), DEMO_CODE);
  expect((await screen.findAllByText(/4821/))[0]).toBeOnTheScreen();
  expect(phone.keychain.has('pending-code')).toBe(false);
});

test('the code screen does not say that a code was sent when no gateway answered', async () => {
  phone.alterReply = (url, reply) => (url === '/auth/identify' ? { ...reply, confirmed: false } : reply);
  openApp(demo, '/sign-in');
  fireEvent.changeText(await screen.findByLabelText('Customer ID, mobile or e-mail'), '10000002');
  await press('Send code');
  expect(await screen.findByText(/^We could not confirm that it was sent/)).toBeOnTheScreen();
  expect(screen.queryByText(/We sent/)).toBeNull();
});

test('Profile shows the name that the lender has now, and keeps it for offline', async () => {
  const session = await demo.session(BORROWER);
  beginSession({ ...session, customer: { ...session.customer, name: 'Misspelt Name' } });
  openApp(demo, '/profile');
  expect(await screen.findByText(session.customer.name)).toBeOnTheScreen();
  expect(savedText()).not.toContain('Misspelt Name');
});
