import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { buildStatement, type StatementPeriod } from '@edloan/domain';
import type { Instalment, Loan, Schedule } from '@edloan/domain/contract';
import { importBook } from '../../src/modules/import/import-book';
import { describeProblem } from '../../src/modules/import/report';
import { factsOf, readLoans } from '../../src/modules/loans/records';
import { openPostgres } from '../../src/platform/database/postgres';
import { writeFiles, type Contents } from '../import/book';
import { startApp } from '../support/app';

const unpack = (name: string) => gunzipSync(readFileSync(new URL(name, import.meta.url))).toString();

/** These have only the fields that the release knew. */
export interface Answer {
  loan: Loan;
  schedule: Schedule;
  statement: StatementPeriod & {
    opening: number;
    closing: number;
    interestPaid: number;
    lines: { date: string; reference: string | null; balance: number }[];
  };
}

export const released: {
  days: Record<string, Record<string, Answer>>;
  token: string;
  calls: Record<string, object>;
  retry: { url: string; body: object; key: string; reply: object };
  files: Record<string, string>;
  imports: Contents;
} = JSON.parse(unpack('answers.json.gz'));

export const LAST_DAY = '2027-01-06';
export const lastAnswers = released.days[LAST_DAY]!;

/** Today's app on the release's database, read by its staff user. */
export async function upgradeBook() {
  const app = await startApp({}, {}, unpack('database.sql.gz'));
  const postgres = await openPostgres(app.databaseUrl!);
  let staff = await app.signIn('90000001');
  const pathOf = (number: string) => `/loans/${lastAnswers[number]!.loan.id}`;
  const schedule = async (number: string): Promise<Schedule> =>
    (await staff.get(`${pathOf(number)}/instalments`)).body;

  return {
    app,
    staff: () => staff,
    query: async (sql: string) => (await postgres.pool.query(sql)).rows,
    async goTo(day: string) {
      app.clock.set(`${day}T07:00:00Z`);
      staff = await app.signIn('90000001');
    },
    loan: async (number: string): Promise<Loan> => (await staff.get(pathOf(number))).body,
    schedule,
    rows: async (number: string): Promise<Instalment[]> => (await schedule(number)).items,
    statement: async (number: string, period: StatementPeriod) =>
      buildStatement(factsOf((await readLoans(app.db, [number]))[0]!), period),
    async load(contents: Contents) {
      const problems: string[] = [];
      const { counts } = await importBook(postgres, app.clock, {
        ...writeFiles(contents),
        onProblem: (problem) => problems.push(describeProblem(problem)),
      });
      return { counts, problems };
    },
    async stop() {
      await postgres.close();
      await app.stop();
    },
  };
}
export type UpgradedBook = Awaited<ReturnType<typeof upgradeBook>>;
