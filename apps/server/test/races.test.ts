import { LAKH } from '@edloan/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { followPreferenceChanges } from '../src/modules/reminders/replan';
import { openPostgres } from '../src/platform/database/postgres';
import { FIELDS, multipart, PDF, startApp } from './support/app';
import { createTestDatabase, hasPostgres } from './support/postgres';
import { APPROVED, decide, draft, loanOf, postEvent, requestAt, submit } from './support/requests';

const times = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const statuses = (replies) => replies.map((reply) => reply.status).sort();

// The in-memory database runs one transaction at a time, and so would hide every one of these.
describe.skipIf(!hasPostgres)('on PostgreSQL', () => {
  let app, staff, colleague, user, loanId;
  beforeAll(async () => {
    app = await startApp();
    [staff, colleague] = [await app.newUser({ role: 'staff' }), await app.newUser({ role: 'staff' })];
  });
  afterAll(() => app.stop());
  beforeEach(async () => {
    user = await app.newUser();
    loanId = await app.addLoan(user);
  });

  test.each([
    ['the limit', 4 * LAKH, 2],
    ['the cap of three', LAKH, 3],
  ])('eight submits at once keep to %s', async (_, amount, accepted) => {
    const drafts = await times(8, () => draft(user, loanId, { amount }));
    const replies = await times(8, (index) => submit(user, drafts[index]));
    expect(statuses(replies)).toEqual([...Array(accepted).fill(200), ...Array(8 - accepted).fill(422)]);
    expect((await loanOf(user, loanId)).available_limit).toBe(10 * LAKH - accepted * amount);
  });

  test('two officers disbursing at once pay out once', async () => {
    const request = await requestAt(user, staff, loanId, APPROVED);
    const replies = await times(2, (index) =>
      decide([staff, colleague][index], request, 'disbursed', {
        utr: `N${index}`,
        disbursed_on: '2027-01-06',
      }),
    );
    expect(statuses(replies)).toEqual([200, 409]);
    expect((await loanOf(user, loanId)).disbursed_amount).toBe(LAKH);
  });

  test('a cancel against a review has one winner', async () => {
    for (let round = 0; round < 3; round++) {
      const request = await requestAt(user, staff, loanId, []);
      const replies = await Promise.all([
        user.post(`/tranches/${request.id}/cancel`, { version: request.version }),
        decide(staff, request, 'under_review'),
      ]);
      expect(statuses(replies)).toEqual([200, 409]);
      const { status, events } = (await user.get(`/tranches/${request.id}`)).body;
      expect(events.map((event) => event.to_status)).toEqual(['submitted', status]);
    }
  });

  test('six uploads at once leave five', async () => {
    const { id } = await draft(user, loanId);
    const replies = await times(6, () => user.post(`/tranches/${id}/attachments`, multipart(PDF)));
    expect(statuses(replies)).toEqual([201, 201, 201, 201, 201, 422]);
    expect((await user.get(`/tranches/${id}`)).body.attachments).toHaveLength(5);
  });

  test('one key sent six times at once makes one draft', async () => {
    const replies = await times(6, () =>
      user.post(`/loans/${loanId}/tranches`, FIELDS, { 'idempotency-key': 'same' }),
    );
    const { items } = (await user.get(`/loans/${loanId}/tranches`)).body;
    expect(items).toHaveLength(1);
    expect(replies.map((reply) => reply.body.id)).toEqual(Array(6).fill(items[0].id));
  });

  test('payouts posted at once stop at the sanctioned amount', async () => {
    const replies = await times(6, (index) =>
      postEvent(staff, loanId, 'disbursement', '2027-01-06', 300_000, { reference: `W${index}` }),
    );
    expect(statuses(replies)).toEqual([201, 201, 201, 422, 422, 422]);
  });

  test('a new zone waits for no loan, and has the job look again at one that it was planning', async () => {
    const [first, second] = [loanId, await app.addLoan(user)].sort();
    const [pool, now] = [app.db.$client, app.clock.now()];
    const remindAt = 'update loans set remind_at = $2 where id = $1';
    await pool.query(remindAt, [second, '2027-02-01']);
    await pool.query(remindAt, [first, now]);

    const job = await pool.connect();
    await job.query('begin');
    await job.query(remindAt, [first, '2027-02-01']);
    expect((await user.get('/me', undefined, { 'x-time-zone': 'America/Toronto' })).status).toBe(200);
    let done = false;
    const followed = followPreferenceChanges(app.db, now).then(() => (done = true));
    const blocked = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
    while (!done && (await pool.query(blocked, [job.processID])).rowCount === 0);
    await job.query(remindAt, [second, '2027-02-02']);
    await job.query('commit').finally(() => job.release());

    await followed;
    const { rows } = await pool.query('select remind_at from loans where customer_id = $1', [user.id]);
    expect(rows).toEqual([{ remind_at: now }, { remind_at: now }]);
  });

  test('servers that start at once on an empty database apply the migrations once', async () => {
    const { url, drop } = await createTestDatabase();
    const servers = await times(3, () => openPostgres(url));
    const { rows } = await servers[0].pool.query(
      'select count(*) = count(distinct hash) as once from drizzle.__drizzle_migrations',
    );
    expect(rows).toEqual([{ once: true }]);
    await Promise.all(servers.map((server) => server.close()));
    await drop();
  });
});
