import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { importBook, type ImportOptions } from '../../src/modules/import/import-book';
import { describeProblem, FILE_KINDS, type FileKind } from '../../src/modules/import/report';
import { openPostgres, type Postgres } from '../../src/platform/database/postgres';
import { startApp, type TestApp, type TestUser } from '../support/app';
import { scratchFolder } from '../support/scratch';

export const lines = (...rows: string[]) => `${rows.join('\n')}\n`;
export const customers = (...rows: string[]) => lines('customer_id,name,mobile,email,type', ...rows);
export const events = (...rows: string[]) =>
  lines('loan_number,reference,kind,date,amount,narration,reverses', ...rows);
export const changes = (...rows: string[]) =>
  lines('loan_number,effective_from,annual_rate,tenure_months,emi', ...rows);
export const instalments = (...rows: string[]) =>
  lines('loan_number,seq,due_date,amount,interest,principal,closing_balance', ...rows);

export const ASHA = '20000001,Asha Rao,9800000001,asha@example.org,student';
export const RAVI = '20000002,Ravi Rao,9800000002,,student';

const LOAN = {
  loan_number: 'L1',
  customer_id: '20000001',
  product: 'student_international',
  security: 'unsecured',
  sanctioned_amount: '3000000',
  annual_rate: '12',
  tenure_months: '120',
  repayment_mode: 'full_emi',
  due_day: '5',
};

/** A loans file: each row is Asha's loan L1, but for what is given. */
export function loans(...given: Record<string, string>[]) {
  const rows: Record<string, string>[] = (given.length ? given : [{}]).map((change) => ({
    ...LOAN,
    ...change,
  }));
  const names = Object.keys(Object.assign({}, ...rows));
  return lines(names.join(), ...rows.map((row) => names.map((name) => row[name] ?? '').join()));
}

/**
 * ₹20,00,000 at 12% over 120 months has an EMI of ₹28,694. By 6 January 2027 three have fallen due, with ₹8,694,
 * ₹8,781 and ₹8,869 of principal. Two are paid.
 */
export const HISTORY = [
  'L1,UTR1,disbursement,2026-10-05,2000000,First year,',
  'L1,P1,credit,2026-11-05,28694,,',
  'L1,P2,credit,2026-12-05,28694,,',
];
export const BOOK = { customers: customers(ASHA, RAVI), loans: loans(), events: events(...HISTORY) };

export type Contents = Partial<Record<FileKind, string | Buffer>>;

export function writeFiles(contents: Contents) {
  const folder = scratchFolder();
  const files: Partial<Record<FileKind, string>> = {};
  for (const kind of FILE_KINDS) {
    const content = contents[kind];
    if (content !== undefined) writeFileSync((files[kind] = path.join(folder, kind)), content);
  }
  return files;
}

export const tally = (added = 0, changed = 0, left = 0, refused = 0) => ({ added, changed, left, refused });

const WRITTEN_TABLES = [
  'customers',
  'loans',
  'account_events',
  'loan_changes',
  'given_schedules',
  'alerts',
  'imported_rows',
  'held_rows',
  'payment_feed',
];

/** The real app on PostgreSQL, emptied before each test, and the import beside it on the same clock. */
export function useBook() {
  let app: TestApp;
  let postgres: Postgres;
  const users = new Map<string, Promise<TestUser>>();
  const query = async (sql: string) => (await postgres.pool.query(sql)).rows;

  async function empty() {
    const tables = await query("select tablename from pg_tables where schemaname = 'public'");
    const deletes = tables.map(({ tablename }) => `from_${tablename} as (delete from ${tablename})`);
    await query(`with ${deletes.join()} select`);
    app.clock.set('2027-01-06T06:30:00Z');
    users.clear();
  }

  beforeAll(async () => {
    app = await startApp();
    postgres = await openPostgres(app.databaseUrl!);
  });
  beforeEach(empty);
  afterAll(async () => {
    await postgres.close();
    await app.stop();
  });

  function user(id = '20000001') {
    if (!users.has(id)) users.set(id, app.signIn(id));
    return users.get(id)!;
  }
  const get = async (url: string, id?: string) => (await (await user(id)).get(url)).body.items;
  const loan = async (number = 'L1') =>
    (await get('/loans')).find((each: { loan_number: string }) => each.loan_number === number);

  return {
    app: () => app,
    postgres: () => postgres,
    query,
    empty,
    user,
    loan,
    schedule: async () => get(`/loans/${(await loan()).id}/instalments`),
    alerts: async (id?: string) => (await get('/alerts', id)).map((alert: { title: string }) => alert.title),
    loanNumbers: async () =>
      (await query('select loan_number from loans order by 1')).map((row) => row.loan_number),

    async load(contents: Contents, options: ImportOptions = {}) {
      const problems: string[] = [];
      const notes: string[] = [];
      const into =
        (list: string[]): ImportOptions['onProblem'] =>
        (problem) =>
          list.push(describeProblem({ ...problem, file: path.basename(problem.file) }));
      const given = { ...writeFiles(contents), onProblem: into(problems), onNote: into(notes), ...options };
      return { ...(await importBook(postgres, app.clock, given)), problems, notes };
    },

    /** What the book holds, without ids and times, so that two loads can be compared. */
    contents: async () => ({
      customers: await query('select customer_id, name, mobile, email, type from customers order by 1'),
      loans: await query(`
        select to_jsonb(loans) - '{id,customer_id,co_applicant_id,created_at,updated_at,payments_counted_to,remind_at,remind_planned_at}'::text[] as loan,
          (select customer_id from customers where id = loans.customer_id) as borrower,
          (select json_agg(json_build_array(reference, kind, date, amount, narration, reverses) order by position)
            from account_events where loan_id = loans.id) as events
        from loans order by loan_number`),
    }),

    /** Every row's version: any write at all changes it. */
    versions: () =>
      query(
        WRITTEN_TABLES.map((table) => `select '${table}', ctid::text, xmin::text from ${table}`).join(
          ' union all ',
        ) + ' order by 1, 2',
      ),
  };
}
