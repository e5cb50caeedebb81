import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { FIELDS } from '../support/app';
import { canStartPostgres, startPostgres } from '../support/postgres';
import { startRelay } from '../support/relay';
import { inboxOf, submit } from '../support/requests';
import { dayFromNow, eventually, openSite } from '../support/site';

const AWAY = { status: 503, body: { message: 'The service is away just now. Try again shortly' } };
const KEY = { 'idempotency-key': 'first try' };
const MORE_THAN_THE_POOL = 12;

describe.skipIf(!canStartPostgres)('a server whose database', () => {
  let postgres, relay, site, staff;
  beforeAll(async () => {
    postgres = await startPostgres();
    [relay, site] = await Promise.all([startRelay(postgres.url), openSite(postgres.url)]);
    await site.serve({ DATABASE_URL: relay.url });
    staff = await site.newUser({ role: 'staff' });
  });
  afterAll(async () => {
    await site?.close();
    relay?.stop();
    await postgres?.stop();
  });

  const on = (statement, fate) => (sent) => (sent.includes(`${statement}\0`) ? fate : 'pass');
  async function expectSubmittedOnce(user, request) {
    const { status, events } = (await user.get(`/tranches/${request.id}`)).body;
    expect([status, events.length, (await inboxOf(user)).length]).toEqual(['submitted', 1, 1]);
  }

  test.each([
    ['begin', 1],
    ['rollback', 0],
    ['commit', 1],
  ])('breaks its connections at %s has some left afterwards', async (statement, version) => {
    const { user, request } = await site.newBorrower();
    await relay.during(on(statement, 'cut'), async () => {
      for (let tries = 0; tries < MORE_THAN_THE_POOL; tries++) {
        expect(await submit(user, { ...request, version }, KEY)).toMatchObject(AWAY);
      }
    });
    expect((await submit(user, request, KEY)).status).toBe(200);
    await expectSubmittedOnce(user, request);
  });

  test('commits a move without saying so gives the retry that first result', async () => {
    const { user, request } = await site.newBorrower();
    const first = await relay.during(on('commit', 'pass, then cut'), () => submit(user, request, KEY));
    expect(first).toMatchObject(AWAY);
    await eventually(async () => (await user.get(`/tranches/${request.id}`)).body.status).toBe('submitted');
    expect(await submit(user, request, KEY)).toMatchObject({ status: 200, body: { version: 2 } });
    await expectSubmittedOnce(user, request);
  });

  test('hangs in mid-move answers all the same, and never commits the half that was written', async () => {
    const { user, request } = await site.newBorrower();
    let hung = false;
    function hang(sent) {
      hung ||= sent.includes('insert into alerts');
      return hung ? 'lose' : 'pass';
    }
    await relay.during(hang, async () => {
      const move = submit(user, request, KEY);
      await eventually(() => hung).toBe(true);
      const reads = Array.from({ length: MORE_THAN_THE_POOL }, () => user.get('/loans'));
      for (const reply of await Promise.all([move, site.visitor.get('/health'), ...reads])) {
        expect(reply).toMatchObject(AWAY);
      }
    });
    await eventually(async () => (await user.get(`/tranches/${request.id}`)).body).toEqual(request);
    await eventually(async () => (await submit(user, request, KEY)).status).toBe(200);
    await expectSubmittedOnce(user, request);
  });

  test('keeps a move waiting for a lock gives it up, and serves other calls meanwhile', async () => {
    const { user, request } = await site.newBorrower();
    await site.holdingUp('tranche_events', async (untilWaiting) => {
      const move = submit(user, request, KEY);
      await untilWaiting();
      expect((await user.get('/loans')).status).toBe(200);
      expect(await move).toMatchObject(AWAY);
    });
    expect((await submit(user, request, KEY)).status).toBe(200);
    await expectSubmittedOnce(user, request);
  });

  test('crashes under load keeps every payment that it confirmed, each once and with its alert', async () => {
    const borrowers = await Promise.all(Array.from({ length: 4 }, site.newBorrower));
    const count = { confirmed: 0, away: 0 };
    let running = true;
    // No reference is given, so only the key stands between a retry and a second payment.
    async function keepPaying({ loanId }) {
      const ids = [];
      while (running) {
        const payment = { loan_id: loanId, kind: 'credit', amount: 100, date: dayFromNow(0) };
        const key = { 'idempotency-key': `${loanId} ${ids.length}` };
        let reply = await staff.post('/staff/account-events', payment, key);
        for (; reply.status !== 201; reply = await staff.post('/staff/account-events', payment, key)) {
          expect(reply).toMatchObject(AWAY);
          count.away++;
        }
        ids.push(reply.body.id);
        count.confirmed++;
      }
      return ids;
    }
    const payers = Promise.all(borrowers.map(keepPaying));
    for (let crash = 0; crash < 2; crash++) {
      const { confirmed, away } = count;
      await eventually(() => count.confirmed).toBeGreaterThan(confirmed + 20);
      await postgres.restart(() => eventually(() => count.away).toBeGreaterThan(away + 4));
    }
    running = false;

    for (const [index, ids] of (await payers).entries()) {
      const { user, loanId } = borrowers[index];
      const { rows } = await site.pool.query(
        'select id from account_events where loan_id = $1 order by position',
        [loanId],
      );
      expect(rows.map(({ id }) => id)).toEqual(ids);
      expect((await user.get('/alerts')).body.unread_count).toBe(ids.length);
    }
  });

  test('has restarted listens for live alerts again', async () => {
    const listeners = "select from pg_stat_activity where query like 'listen %'";
    await postgres.restart();
    await eventually(async () => (await site.pool.query(listeners)).rowCount).toBe(1);
    const { user, request } = await site.newBorrower();
    const { cursor } = (await user.get('/live')).body;
    // Only a notification can end this wait with nothing changed; without one it would see the submit that follows.
    let woken;
    const waiting = user.get(`/live?cursor=${cursor}`).then((reply) => (woken = reply));
    const notify = () => site.pool.query("select pg_notify('edloan_live', $1)", [user.id]);
    for (let tries = 0; tries < 200 && !woken; tries++) await notify().then(() => user.get('/me'));
    await submit(user, request);
    expect((await waiting).body).toMatchObject({ cursor, alerts: [] });
  });

  test('has failed in these ways logs each fault without what the query held', async () => {
    const { user, loanId } = await site.newBorrower();
    const { email } = await site.addCustomer();
    const cutAt = (text) => (sent) => (sent.includes(text) ? 'cut' : 'pass');
    await relay.during(cutAt(email), () => site.visitor.post('/auth/identify', { identifier: email }));
    await site.pool.query("alter table tranches add check (purpose <> 'travel')");
    const broken = await user.post(`/loans/${loanId}/tranches`, { ...FIELDS, purpose: 'travel' });
    expect(broken.body).toEqual({
      code: 'server_error',
      message: 'Something went wrong on our side. Try again',
    });
    await eventually(site.server.output).toMatch('23514');
    site.expectDiscreetLog(/POST \/auth\/identify failed: QueryError/);
  });
});
