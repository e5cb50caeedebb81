import { setTimeout as sleep } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { loans } from '../src/modules/loans/tables';
import { writeDueReminders } from '../src/modules/reminders/reminders';
import { startApp } from './support/app';
import { decide, inboxOf, postEvent, requestAt } from './support/requests';

let app, staff, user, loanId;
beforeAll(async () => void (app = await startApp()));
afterAll(() => app.stop());
beforeEach(async () => {
  app.clock.set('2027-01-06T06:30:00Z');
  [staff, user] = [await app.newUser({ role: 'staff' }), await app.newUser()];
  loanId = await app.addLoan(user);
});

describe('the inbox', () => {
  test('counts unread alerts, and marks some or all as read', async () => {
    await requestAt(user, staff, loanId, ['under_review', 'returned']);
    const { body } = await user.get('/alerts');
    expect(body.unread_count).toBe(3);
    expect(body.items.map((alert) => alert.title)).toEqual([
      'Request TR-1001 returned',
      'Request TR-1001 under review',
      'Request TR-1001 submitted',
    ]);
    expect((await staff.post('/alerts/read', { ids: [body.items[1].id] })).body.unread_count).toBe(0);
    expect((await user.post('/alerts/read', { ids: [body.items[0].id] })).body.unread_count).toBe(2);
    expect((await user.post('/alerts/read')).body.unread_count).toBe(0);
  });

  test('pages without repeating or dropping an alert', async () => {
    for (let rupees = 1; rupees <= 53; rupees++)
      await postEvent(staff, loanId, 'charge', '2027-01-06', rupees);
    for (const path of ['/alerts', `/loans/${loanId}/account-events`]) {
      const first = (await user.get(path)).body;
      const second = (await user.get(`${path}?cursor=${first.next_cursor}`)).body;
      expect(second.next_cursor).toBeNull();
      expect(new Set([...first.items, ...second.items].map((item) => item.id)).size).toBe(53);
      expect((await user.get(`${path}?cursor=junk`)).status).toBe(422);
    }
  });

  test('with the settings off, activity is silent and a move arrives already read', async () => {
    const prefs = { due_days: [7, 1, 7], activity: false, tranche: false };
    expect((await user.put('/alert-prefs', prefs)).body.due_days).toEqual([1, 7]);
    expect((await user.get('/alert-prefs')).body).toMatchObject({ ...prefs, due_days: [1, 7] });
    await postEvent(staff, loanId, 'charge', '2027-01-06', 100);
    await requestAt(user, staff, loanId, []);
    expect(await inboxOf(user)).toMatchObject([{ kind: 'tranche_status', read: true }]);
    expect((await user.put('/alert-prefs', { ...prefs, due_days: [2] })).status).toBe(422);
  });

  test('changes to different settings, from two devices at once, both stand', async () => {
    const changes = [{ due_days_off: [7] }, { due_days_off: [3] }, { activity: false }];
    await Promise.all(changes.map((change) => user.patch('/alert-prefs', change)));
    const { body } = await user.patch('/alert-prefs', { due_days_on: [3] });
    expect(body).toMatchObject({ due_days: [1, 3], activity: false, tranche: true });
    expect((await user.patch('/alert-prefs', { due_days: [1] })).status).toBe(422);
  });

  test("someone taken off a loan no longer sees or counts its alerts, and keeps their own loan's", async () => {
    const parent = await app.newUser();
    const [ownLoan, shared] = [
      await app.addLoan(parent),
      await app.addLoan(user, {}, { co_applicant_id: parent.id }),
    ];
    const { cursor } = (await parent.get('/live')).body;
    for (const id of [ownLoan, shared]) await postEvent(staff, id, 'charge', '2027-01-06', 100);
    expect(await inboxOf(parent)).toHaveLength(2);

    await app.db.update(loans).set({ co_applicant_id: null }).where(eq(loans.id, shared));
    const own = [{ loan_id: ownLoan }];
    expect((await parent.get('/alerts')).body).toMatchObject({ items: own, unread_count: 1 });
    expect((await parent.get(`/live?cursor=${cursor}`)).body).toMatchObject({ alerts: own, unread_count: 1 });
    expect((await parent.post('/alerts/read', { ids: [] })).body.unread_count).toBe(1);
    expect(await inboxOf(user)).toMatchObject([{ loan_id: shared }]);
  });
});

describe('the live feed', () => {
  test('holds a call until a decision, then gives the new alert', async () => {
    const request = await requestAt(user, staff, loanId, []);
    const { cursor } = (await user.get('/live')).body;
    const waiting = user.get(`/live?cursor=${cursor}`);
    expect(await Promise.race([waiting, sleep(200, 'held')])).toBe('held');
    await decide(staff, request, 'under_review');
    expect((await waiting).body).toMatchObject({
      unread_count: 2,
      alerts: [{ title: expect.stringMatching(/under review$/) }],
    });
  });

  test('catches up on what happened between calls, with or without an alert', async () => {
    await user.put('/alert-prefs', { due_days: [], activity: false, tranche: true });
    const { cursor } = (await user.get('/live')).body;
    await postEvent(staff, loanId, 'charge', '2027-01-06', 100);
    const { body } = await user.get(`/live?cursor=${cursor}`);
    expect(body.cursor).not.toBe(cursor);
    expect(body.alerts).toEqual([]);
  });

  test('tells a device nothing once it is signed out', async () => {
    const waiting = user.get(`/live?cursor=${(await user.get('/live')).body.cursor}`);
    await sleep(100);
    await user.post('/auth/logout');
    await postEvent(staff, loanId, 'charge', '2027-01-06', 100);
    expect((await waiting).status).toBe(401);
  });

  test('refuses a twenty-first connection for one customer', async () => {
    const { cursor } = (await user.get('/live')).body;
    const calls = Array.from({ length: 21 }, () => user.get(`/live?cursor=${cursor}`));
    expect((await Promise.race(calls)).status).toBe(429);
    await postEvent(staff, loanId, 'charge', '2027-01-06', 100);
    expect((await Promise.all(calls)).filter((call) => call.status === 200)).toHaveLength(20);
  });
});

describe('reminders', () => {
  const log = { warn: vi.fn(), error: vi.fn() };
  beforeEach(() => postEvent(staff, loanId, 'disbursement', '2027-01-05', 1_000_000));

  async function remindersAt(instant) {
    app.clock.set(instant);
    await Promise.all([
      writeDueReminders(app.db, app.clock.now(), log),
      writeDueReminders(app.db, app.clock.now(), log),
    ]);
    const inbox = await inboxOf(await app.signIn(user.customerId));
    return inbox.filter((alert) => alert.kind === 'due_reminder');
  }

  test('come once each at 09:00 in India, 7, 3 and 1 days before', async () => {
    expect(await remindersAt('2027-01-29T03:29:00Z')).toHaveLength(0);
    expect(await remindersAt('2027-01-29T03:30:00Z')).toMatchObject([
      { title: 'Instalment due on 5 Feb 2027', body: expect.stringContaining('₹14,347') },
    ]);
    expect(await remindersAt('2027-02-02T03:29:00Z')).toHaveLength(1);
    expect(await remindersAt('2027-02-02T03:30:00Z')).toHaveLength(2);
    expect(await remindersAt('2027-02-04T03:30:00Z')).toHaveLength(3);
    expect(await remindersAt('2027-02-25T12:00:00Z')).toHaveLength(3);
    expect(await remindersAt('2027-02-26T03:30:00Z')).toHaveLength(4);
  });

  test("follow the zone that the customer's phone last gave, summer time included", async () => {
    await user.get('/me', undefined, { 'x-time-zone': 'America/Toronto' });
    expect(await remindersAt('2027-01-29T13:59:00Z')).toHaveLength(0);
    expect(await remindersAt('2027-01-29T14:00:00Z')).toHaveLength(1);
    expect(await remindersAt('2027-03-29T12:59:00Z')).toHaveLength(1);
    expect(await remindersAt('2027-03-29T13:00:00Z')).toHaveLength(2);
  });

  test('after an outage, only the latest missed one is written', async () => {
    expect(await remindersAt('2027-02-03T10:00:00Z')).toHaveLength(1);
    expect(await remindersAt('2027-02-03T11:00:00Z')).toHaveLength(1);
  });

  test('carry on after a run with the clock a year ahead, and that run leaves none behind', async () => {
    await writeDueReminders(app.db, new Date('2028-01-30T06:30:00Z'), log);
    expect(await remindersAt('2027-01-07T06:30:00Z')).toEqual([]);
    expect(await remindersAt('2027-01-29T03:30:00Z')).toMatchObject([
      { title: 'Instalment due on 5 Feb 2027' },
    ]);
  });

  test('go out beside a loan whose schedule cannot be worked out, which is logged and tried again', async () => {
    const other = await app.newUser();
    const brokenId = await app.addLoan(other);
    await postEvent(staff, brokenId, 'disbursement', '2027-01-05', 1_000_000);
    const setRate = (annual_rate) => app.db.update(loans).set({ annual_rate }).where(eq(loans.id, brokenId));
    await setRate('NaN');
    expect(await remindersAt('2027-01-29T03:30:00Z')).toHaveLength(1);
    expect(log.error.mock.calls).toEqual([[expect.stringContaining(brokenId)]]);

    await setRate('12');
    user = other;
    expect(await remindersAt('2027-01-29T04:30:00Z')).toHaveLength(1);
  });

  test('skip an instalment that an advance covers, and days that are switched off', async () => {
    await postEvent(staff, loanId, 'credit', '2027-01-06', 14_347);
    await user.put('/alert-prefs', { due_days: [1], activity: true, tranche: true });
    expect(await remindersAt('2027-02-04T04:00:00Z')).toHaveLength(0);
    expect(await remindersAt('2027-03-03T04:00:00Z')).toHaveLength(0);
    expect(await remindersAt('2027-03-04T04:00:00Z')).toHaveLength(1);
  });
});
