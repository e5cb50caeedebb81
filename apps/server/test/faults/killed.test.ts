import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { multipart } from '../support/app';
import { createTestDatabase, hasPostgres } from '../support/postgres';
import { APPROVED, inboxOf, loanOf, requestAt, rowsOf } from '../support/requests';
import { dayFromNow, openSite } from '../support/site';
import { formOf, MB, openUpload, pdfOf } from '../support/uploads';

const KEY = { 'idempotency-key': 'first try' };

describe.skipIf(!hasPostgres)('a server that is killed', () => {
  let database, site;
  beforeAll(async () => {
    database = await createTestDatabase();
    site = await openSite(database.url);
    await site.serve();
  });
  afterAll(async () => {
    await site?.close();
    await database?.drop();
  });

  /** Kills the server when `call` has got as far as writing to `table`, and starts another. */
  async function killAt(table, call) {
    await site.holdingUp(table, async (untilWaiting) => {
      const unanswered = expect(call()).rejects.toThrow();
      await untilWaiting();
      await site.server.kill();
      await unanswered;
    });
    await site.serve();
  }

  test('in mid-payout leaves none of it, and the retry pays out once', async () => {
    const [{ user, loanId }, staff] = [await site.newBorrower(), await site.newUser({ role: 'staff' })];
    const { id, version, amount } = await requestAt(user, staff, loanId, APPROVED, {
      needed_by: dayFromNow(6),
    });
    const decision = { status: 'disbursed', version, utr: 'N1', disbursed_on: dayFromNow(0) };
    const disburse = () => staff.post(`/staff/tranches/${id}/status`, decision, KEY);
    const look = async () => ({
      request: (await user.get(`/tranches/${id}`)).body,
      loan: { ...(await loanOf(user, loanId)), as_of: null },
      rows: await rowsOf(user, loanId),
      inbox: await inboxOf(user),
      events: (await user.get(`/loans/${loanId}/account-events`)).body.items,
    });
    const before = await look();

    // By then the schedule, the account event, its alert and the status have all been written.
    await killAt('tranche_events', disburse);
    expect(await look()).toEqual(before);

    const [retry, repeat] = [await disburse(), await disburse()];
    expect([retry.status, repeat.body]).toEqual([200, retry.body]);
    const { request, loan, rows, inbox, events } = await look();
    expect(request.events.map((event) => event.to_status)).toEqual(['submitted', ...APPROVED, 'disbursed']);
    expect([loan.disbursed_amount, rows.length, events.length]).toEqual([amount, 120, 1]);
    expect(inbox).toHaveLength(before.inbox.length + 2);
  });

  test('in mid-upload keeps the files that it confirmed and no part of the others', async () => {
    const { user, request } = await site.newBorrower();
    const [confirmed, stored, halfSent] = [1, 2, 3].map((size) => pdfOf(size * MB));
    const attach = (file) =>
      user.post(`/tranches/${request.id}/attachments`, multipart(file), {
        'idempotency-key': `${file.length}`,
      });
    async function expectAttached(...files) {
      const { attachments } = (await user.get(`/tranches/${request.id}`)).body;
      const downloads = await Promise.all(attachments.map(({ id }) => user.get(`/attachments/${id}/file`)));
      expect(downloads.map(({ bytes }, index) => bytes.equals(files[index]))).toEqual(files.map(() => true));
    }

    await attach(confirmed);
    const half = openUpload(site.server, user, request, { 'idempotency-key': `${halfSent.length}` });
    await half.send(formOf(halfSent).subarray(0, MB));
    await killAt('attachments', () => attach(stored));
    await expectAttached(confirmed);

    for (const file of [confirmed, stored, halfSent]) expect((await attach(file)).status).toBe(201);
    await expectAttached(confirmed, stored, halfSent);
  });
});
