import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { importBook } from '../src/modules/import/import-book';
import { systemClock } from '../src/platform/clock';
import { openPostgres } from '../src/platform/database/postgres';
import { lines, writeFiles } from './import/book';
import { createTestDatabase, hasPostgres } from './support/postgres';
import { launchCli, runCli } from './support/process';
import { APPROVED, decide, inboxOf, loanOf, requestAt } from './support/requests';
import { dayFromNow, eventually, openSite } from './support/site';

const [SANCTIONED, ASKED, PAID] = [30_00_000_00, 9_30_000_00, 9_36_450_00];
const FEE = {
  ...{ amount: ASKED, fee_currency: 'CAD', fee_foreign_amount: '15000', needed_by: dayFromNow(6) },
  ...{ payee_bank_code: 'ROYCCAT2', payee_reference: 'Student 448120' },
};

/** A test here starts up to four processes, one after another. */
const SLOW = { timeout: 180_000 };

describe.skipIf(!hasPostgres)("a foreign fee's round trip, on edloan serve", SLOW, () => {
  let database, site, staff;
  beforeAll(async () => {
    database = await createTestDatabase();
    site = await openSite(database.url);
    await site.serve();
    staff = await site.newUser({ role: 'staff' });
  });
  afterAll(async () => {
    await site?.close();
    await database?.drop();
  });

  async function studentWithRequest(statuses) {
    const customer = await site.addCustomer();
    const user = await site.signIn(customer);
    const loanId = await site.addLoan(user, { sanctioned_amount: SANCTIONED });
    const request = await requestAt(user, staff, loanId, statuses, FEE);
    const { loan_number } = await loanOf(user, loanId);
    const mails = (status) =>
      site.mail.messages.filter(
        ({ to, raw }) =>
          to === customer.email && new RegExp(`^Subject: .*${request.number} ${status}`, 'm').test(raw),
      );
    return { user, loanId, request, mails, row: { loan_number, number: request.number } };
  }

  /** The command that loads what the lender's system sends once it has paid these rows of the export. */
  function importOf(...rows) {
    const paid = rows.map(
      (row) => `${row.loan_number},VCH-7,disbursement,${dayFromNow(0)},936450,${row.number}`,
    );
    const { events } = writeFiles({
      events: lines('loan_number,reference,kind,date,amount,request', ...paid),
    });
    return ['import', '--events', events];
  }
  const edloan = (args) => runCli(args, site.env);
  const markDisbursed = ({ request }) =>
    decide(staff, request, 'disbursed', { utr: 'BANK-UTR-1', disbursed_on: dayFromNow(0) });

  async function expectPaidOnce({ user, loanId, request, mails }) {
    const { body } = await user.get(`/tranches/${request.id}`);
    expect(body).toMatchObject({ status: 'disbursed', amount: ASKED, disbursed_amount: PAID, utr: 'VCH-7' });
    expect(body.events.filter((event) => event.to_status === 'disbursed')).toHaveLength(1);
    expect(await loanOf(user, loanId)).toMatchObject({
      outstanding_principal: PAID,
      available_limit: 20_63_550_00,
      open_requests: [],
    });
    const titles = (await inboxOf(user)).map((alert) => alert.title);
    expect(titles.filter((title) => title === `Request ${request.number} disbursed`)).toHaveLength(1);
    await eventually(() => mails('disbursed').length).toBe(1);
  }

  test('it is returned, answered, approved and exported, and the nightly file completes it', async () => {
    const student = await studentWithRequest(['under_review', 'returned']);
    const { user, request, mails } = student;
    await eventually(() => mails('returned').length).toBe(1);
    expect(mails('returned')[0].raw).not.toMatch(/30,000|Lakeshore|A remark/);

    const edited = await user.put(`/tranches/${request.id}`, {
      payee_account_ref: '1002-777',
      version: request.version,
    });
    const answer = { declaration: true, version: edited.body.version, note: 'This is their new account' };
    let latest = (await user.post(`/tranches/${request.id}/submit`, answer)).body;
    for (const status of APPROVED) latest = (await decide(staff, latest, status)).body;
    await eventually(() => mails('approved').length).toBe(1);

    const { status, stdout } = await edloan(['export', 'requests']);
    expect([status, stdout]).toEqual([0, String((await staff.get('/staff/tranches/export')).bytes)]);
    const toPay = parse(stdout, { columns: true });
    expect(toPay).toMatchObject([
      {
        ...student.row,
        amount: '930000',
        payee_account_ref: '1002-777',
        payee_bank_code: 'ROYCCAT2',
        warning: '',
      },
    ]);

    const night = importOf(...toPay);
    expect((await edloan([...night, '--dry-run'])).status).toBe(0);
    expect((await user.get(`/tranches/${request.id}`)).body.status).toBe('approved');
    expect((await edloan(night)).status).toBe(0);
    expect((await markDisbursed({ request: latest })).status).toBe(409);
    await expectPaidOnce(student);
    expect(parse((await staff.get('/staff/tranches/export')).bytes, { columns: true })).toEqual([]);
  });

  test('staff mark it first, and the file then restates that payout, however often it is loaded', async () => {
    const student = await studentWithRequest(APPROVED);
    expect((await markDisbursed(student)).body.disbursed_amount).toBe(ASKED);
    const night = importOf(student.row);
    expect([(await edloan(night)).status, (await edloan(night)).status]).toEqual([0, 0]);
    await expectPaidOnce(student);
  });

  test.each(['the import', 'the officer'])('in a race that %s wins, it is paid once', async (winner) => {
    const student = await studentWithRequest(APPROVED);
    const postgres = await openPostgres(database.url);
    onTestFinished(postgres.close);
    // In this process, since the officer's call would time out while a command was still starting.
    const load = () => importBook(postgres, systemClock, { events: importOf(student.row).at(-1) });
    const racers = [load, () => markDisbursed(student)];
    const [first, second] = winner === 'the import' ? racers : racers.toReversed();
    const waitingForLocks =
      "select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()";
    const running = [];
    // The winner has the loan and has written its payout when the other comes for the loan.
    await site.holdingUp('tranche_events', async (untilWaiting) => {
      running.push(first());
      await untilWaiting();
      running.push(second());
      await eventually(async () => (await site.pool.query(waitingForLocks)).rowCount).toBe(2);
    });
    expect(await Promise.all(running)).toMatchObject(
      winner === 'the import' ? [{ refused: 0 }, { status: 409 }] : [{ status: 200 }, { refused: 0 }],
    );
    await expectPaidOnce(student);
  });

  test('an import killed between the payout and the request leaves neither, and no server need be up', async () => {
    const student = await studentWithRequest(APPROVED);
    const night = importOf(student.row);
    await site.holdingUp('tranche_events', async (untilWaiting) => {
      const cli = launchCli(night, site.env);
      await untilWaiting();
      await cli.end('SIGKILL');
    });
    expect(await loanOf(student.user, student.loanId)).toMatchObject({
      disbursed_amount: 0,
      open_requests: [{ status: 'approved' }],
    });

    await site.server.kill();
    expect((await edloan(night)).status).toBe(0);
    expect(student.mails('disbursed')).toEqual([]);
    await site.serve();
    await expectPaidOnce(student);
  });
});
