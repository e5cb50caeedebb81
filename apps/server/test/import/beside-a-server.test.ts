import { readdirSync } from 'node:fs';
import { LAKH } from '@edloan/domain';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { changePreferences } from '../../src/modules/customers/preferences';
import { followPreferenceChanges } from '../../src/modules/reminders/replan';
import { LIVE_CHANNEL } from '../../src/platform/changes';
import { createTestDatabase, execute, hasPostgres } from '../support/postgres';
import { launchCli, runCli } from '../support/process';
import { APPROVED, decide, postEvent, requestAt } from '../support/requests';
import { scratchFolder } from '../support/scratch';
import { ASHA, BOOK, customers, events, loans, tally, useBook, writeFiles, type Contents } from './book';

const argsFor = (contents: Contents) => [
  'import',
  ...Object.entries(writeFiles(contents)).flatMap(([kind, file]) => [`--${kind}`, file]),
];
const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 50_000, interval: 50 });

describe.skipIf(!hasPostgres)('an import beside other work', () => {
  const book = useBook();
  const count = async (rows: string) => Number((await book.query(`select count(*) from ${rows}`))[0].count);
  const waitingForLocks = () =>
    count("pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'");

  /** Holds a lock until the function that it gives is called. */
  async function hold(statement: string) {
    const client = await book.postgres().pool.connect();
    await client.query(`begin; ${statement}`);
    const release = vi.fn(() => client.release(true));
    onTestFinished(() => void (release.mock.calls.length || release()));
    return release;
  }

  test.each(['the queue', 'the import'])('one UTR is one payout when %s has it first', async (first) => {
    await book.load(BOOK);
    const staff = await book.app().newUser({ role: 'staff' });
    const request = await requestAt(await book.user(), staff, (await book.loan()).id, APPROVED);
    const steps = [
      async () => {
        const reply = await decide(staff, request, 'disbursed', { utr: 'utr2', disbursed_on: '2027-01-06' });
        expect(reply.status).toBe(200);
      },
      async () =>
        expect(
          (await book.load({ events: events('L1,UTR2,disbursement,2027-01-04,100000,,') })).refused,
        ).toBe(0),
    ];
    for (const step of first === 'the queue' ? steps : steps.toReversed()) await step();
    expect(await book.loan()).toMatchObject({ disbursed_amount: 21 * LAKH, available_limit: 9 * LAKH });
  });

  test('an event posted while the import waits for its loan is not lost or doubled', async () => {
    await book.load(BOOK);
    const staff = await book.app().newUser({ role: 'staff' });
    const { id } = await book.loan();
    const release = await hold('select from loans for update');
    const posted = postEvent(staff, id, 'credit', '2027-01-05', 28_694, { reference: 'P3' });
    await eventually(async () => expect(await waitingForLocks()).toBe(1));
    const imported = book.load({
      events: events('L1,P3,credit,2027-01-05,28694,,', 'L1,C1,charge,2027-01-06,590,,'),
    });
    await eventually(async () => expect(await waitingForLocks()).toBe(2));
    release();
    expect([(await posted).status, (await imported).refused]).toEqual([201, 0]);
    expect(await book.loan()).toMatchObject({ overdue_amount: 0, advance: 0, unpaid_charges: 590_00 });
  });

  test("the server takes a customer's loans in the import's order, so they cannot deadlock", async () => {
    await book.load({
      customers: customers(ASHA),
      loans: loans({}, { loan_number: 'L2' }),
      events: events('L1,U,disbursement,2026-10-05,5000,,', 'L2,U,disbursement,2026-10-05,5000,,'),
    });
    const [first, second] = await book.query('select id from loans order by id');
    // Rewriting the first puts it last on disk, which is the order that an unsorted update would take.
    await book.query(`update loans set remind_at = remind_at + '1 hour' where id = '${first.id}'`);
    const release = await hold(`select from loans where id = '${first.id}' for no key update`);
    const { db, clock } = book.app();
    await changePreferences(db, (await book.user()).id, { remind_days: [1] });
    const saved = followPreferenceChanges(db, clock.now());
    await eventually(async () => expect(await waitingForLocks()).toBe(1));
    const free = await book.query('select id from loans for no key update skip locked');
    release();
    await saved;
    expect(free).toEqual([second]);
  });

  test('open apps hear of a change, also those of someone taken off the loan', async () => {
    await book.load({ ...BOOK, loans: loans({ co_applicant_id: '20000002' }) });
    const heard = new Set<string | null>();
    await book.postgres().listen(LIVE_CHANNEL, (id) => heard.add(id));
    await book.load({ loans: loans({ co_applicant_id: '' }) });
    const parties = new Set([(await book.user()).id, (await book.user('20000002')).id]);
    await eventually(() => expect(heard).toEqual(parties));
  });

  test('a second import waits for the first', async () => {
    const release = await hold('lock table loans');
    const first = book.load(BOOK);
    await eventually(async () => expect(await waitingForLocks()).toBe(1));
    const onWait = vi.fn();
    const second = book.load(BOOK, { onWait });
    await eventually(() => expect(onWait).toHaveBeenCalled());
    release();
    expect([(await first).counts.events, (await second).counts.events]).toEqual([tally(3), tally(0, 0, 3)]);
  });

  const IDS = Array.from({ length: 700 }, (_, index) => String(21_000_000 + index));
  const manyLoans = (annual_rate: string) =>
    loans(...IDS.map((id) => ({ loan_number: `L${id}`, customer_id: id, annual_rate })));
  const MANY = {
    customers: customers(...IDS.map((id) => `${id},Name ${id},98${id},,student`)),
    loans: manyLoans('12'),
    events: events(...IDS.map((id) => `L${id},UTR,disbursement,2024-10-05,500000,,`)),
  };

  test('a large file in scattered order loads as it does in loan order', async () => {
    const payment = (id: string, nth: number) =>
      `L${id},P${nth},credit,2024-11-${10 + nth},100,${'शुल्क'.repeat(10)},`;
    const nths = Array.from({ length: 12 }, (_, nth) => nth);
    await book.load({ ...MANY, events: events(...IDS.flatMap((id) => nths.map((nth) => payment(id, nth)))) });
    const inOrder = await book.contents();
    await book.empty();
    const scattered = events(...nths.toReversed().flatMap((nth) => IDS.map((id) => payment(id, nth))));
    expect((await book.load({ ...MANY, events: scattered })).counts.events).toEqual(tally(700 * 12));
    expect(await book.contents()).toEqual(inOrder);
  });

  test('killed half-way, each loan is wholly old or wholly new, and a second run finishes the job', async () => {
    await book.load(MANY);
    const args = argsFor({
      loans: manyLoans('13'),
      events: events(...IDS.map((id) => `L${id},P1,credit,2024-11-05,7000,,`)),
    });
    const env = { DATABASE_URL: book.app().databaseUrl, TMPDIR: scratchFolder() };
    const states = () =>
      book.query(`
        select coalesce(filed_terms ->> 'annual_rate', annual_rate::text) as annual_rate, revision, count(*)::int as loans,
          (select count(*)::int from account_events where loan_id = loans.id) as events,
          (select count(*)::int from alerts where loan_id = loans.id) as alerts
        from loans group by 1, 2, 4, 5 order by 1`);
    const OLD = { annual_rate: '12', revision: 0, events: 1, alerts: 0 };
    const NEW = { annual_rate: '13', revision: 1, events: 2, alerts: 2 };

    // This customer's alert is their batch's last write, so the batch stops with its loans and events written.
    const release = await hold(`select from customers where customer_id = '${IDS[300]}' for update`);
    const cli = launchCli(args, env);
    await eventually(async () => {
      expect(await waitingForLocks()).toBe(1);
      expect(await count('alerts')).toBeGreaterThan(0);
    });
    await cli.end('SIGKILL');
    release();
    expect(await states()).toMatchObject([OLD, NEW]);
    expect(readdirSync(env.TMPDIR).filter((name) => name.startsWith('edloan'))).toEqual([]);

    expect((await runCli(args, env)).status).toBe(0);
    expect(await states()).toEqual([{ ...NEW, loans: 700 }]);
  });

  test('a lost connection fails the import, and a second run finishes the job', async () => {
    const release = await hold('lock table account_events in share mode');
    const failed = expect(book.load(BOOK)).rejects.toThrow(/terminat/i);
    await eventually(async () => expect(await waitingForLocks()).toBe(1));
    await book.query(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    await failed;
    release();
    expect(await book.loanNumbers()).toEqual([]);
    expect((await book.load(BOOK)).counts.events).toEqual(tally(3));
  });

  test('the command works before any server has run, and exits with 1 if it refused anything', async () => {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);
    const run = (contents: Contents, ...more: string[]) =>
      runCli([...argsFor(contents), ...more], { DATABASE_URL: url });

    expect(await run({ customers: customers(ASHA), loans: loans() }, '--dry-run')).toMatchObject({
      status: 0,
      stdout:
        'customers: 1 added, 0 changed, 0 left, 0 refused\nloans: 1 added, 0 changed, 0 left, 0 refused\n' +
        'This was a dry run: nothing was written.\n',
      stderr: '',
    });
    await expect(execute(url, 'select from customers')).rejects.toThrow('does not exist');
    const withDate = {
      customers: customers(ASHA, '7,Nobody,9800000007,,student'),
      loans: loans({ moratorium_end: '05/09/2028' }),
    };
    expect(await run(withDate)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(
        /edloan: .*--dates day-first or --dates month-first\. Nothing was imported\.\n$/,
      ),
    });
    expect(await run(withDate, '--dates', 'day-first')).toMatchObject({
      status: 1,
      stdout: expect.stringContaining('customers: 1 added, 0 changed, 0 left, 1 refused\nloans: 1 added'),
      stderr: expect.stringMatching(/^\S+customers, line 3, column customer_id: "7" is not an ID[^\n]+\n$/),
    });
    const differing = loans({ as_of: '2026-01-05', unpaid_charges: '590' });
    expect(await run({ loans: differing })).toMatchObject({
      status: 1,
      stdout: 'loans: 0 added, 1 changed, 0 left, 0 refused\nbalances: 1 differed from ours\n',
    });

    // As if the last migration were still to come.
    await execute(
      url,
      'delete from drizzle.__drizzle_migrations where id = (select max(id) from drizzle.__drizzle_migrations)',
    );
    expect(await run(BOOK, '--dry-run')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('a dry run never migrates it'),
    });
  });
});
