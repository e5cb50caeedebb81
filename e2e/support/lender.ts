import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import { addMonths, indiaDay } from '@edloan/domain';
import { parse } from 'csv-parse/sync';
import { startMailServer } from '../../apps/server/test/support/mail-server';
import { startPostgres } from '../../apps/server/test/support/postgres';
import { runCli, startServer } from '../../apps/server/test/support/process';

const OFFICER = { id: '90000077', email: 'officer@lender.example' };

/** One student with ₹12 lakh drawn of ₹30 lakh, who has paid her one instalment so far. */
async function writeBook(folder: string) {
  const months = (count: number) => addMonths(indiaDay(Date.now()), count);
  const [paidOut, firstDue] = [-2, -1].map((count) => `${months(count).slice(0, 8)}15`);
  const files = {
    customers: [
      'customer_id,name,mobile,email,type',
      '30000001,Isha Verma,9876501234,isha@example.org,student',
    ],
    loans: [
      'loan_number,customer_id,product,security,sanctioned_amount,annual_rate,tenure_months,repayment_mode,due_day,moratorium_end',
      `EDU3001,30000001,student_international,unsecured,3000000,12,120,simple_interest,15,${months(20)}`,
    ],
    events: [
      'loan_number,reference,kind,date,amount',
      `EDU3001,WIRE-1,disbursement,${paidOut},1200000`,
      `EDU3001,NACH-1,credit,${firstDue},12000`,
    ],
  };
  for (const [name, lines] of Object.entries(files))
    await writeFile(path.join(folder, `${name}.csv`), lines.join('\n'));
}

/**
 * `edloan serve` on a PostgreSQL and a mail server of its own, with a book imported and an officer added.
 * JOURNEY_BOOK names another folder of CSV files; its first customer is then the borrower.
 */
export async function startLender() {
  const folder = await mkdtemp(path.join(tmpdir(), 'edloan-journey-'));
  const [postgres, mail] = await Promise.all([startPostgres({ fsync: 'off' }), startMailServer()]);
  const env = { DATABASE_URL: postgres.url, FILES_URL: path.join(folder, 'files'), ...mail.env };
  const tidy = () => Promise.all([postgres.stop(), mail.stop(), rm(folder, { recursive: true })]);
  const edloan = async (...args: string[]) => {
    const { status, output } = await runCli(args, env);
    expect(status, output).toBe(0);
  };

  try {
    const book = path.resolve(process.env.JOURNEY_BOOK ?? folder);
    if (book === folder) await writeBook(book);
    const fileOf = (name: string) => path.join(book, `${name}.csv`);
    const present = ['customers', 'loans', 'events', 'instalments'].filter((name) =>
      existsSync(fileOf(name)),
    );
    await edloan('import', ...present.flatMap((name) => [`--${name}`, fileOf(name)]));
    await edloan(
      'staff',
      'add',
      '--id',
      OFFICER.id,
      '--name',
      'Dev Iyer',
      '--mobile',
      '9876500077',
      '--email',
      OFFICER.email,
    );

    const [first] = parse<Record<string, string>>(await readFile(fileOf('customers')), {
      columns: true,
      bom: true,
    });
    const server = await startServer('serve', env);
    return {
      url: server.url,
      borrower: { id: first!.customer_id!, readCode: () => mail.codeFor(first!.email!) },
      officer: { id: OFFICER.id, readCode: () => mail.codeFor(OFFICER.email) },
      /** Loads one night's events file, given as its lines. */
      async importEvents(...lines: string[]) {
        await writeFile(path.join(folder, 'night.csv'), lines.join('\n'));
        await edloan('import', '--events', path.join(folder, 'night.csv'));
      },
      stop: () => server.kill().then(tidy),
    };
  } catch (error) {
    await tidy();
    throw error;
  }
}
