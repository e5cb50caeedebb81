import type { Instalment, Loan } from '@edloan/domain/contract';
import { describe, expect, test } from 'vitest';
import { readLoans } from '../../src/modules/loans/records';
import { ASHA, customers, useBook } from '../import/book';
import { hasPostgres } from '../support/postgres';
import { Account } from './account';
import { plusDays } from './calendar';
import { CUSTOMER, nightlyExport } from './files';
import { BY_ITS_BALANCE, BY_ITS_ROWS, BY_THE_RULES } from './lives';

const LIVES = { ...BY_THE_RULES, ...BY_ITS_ROWS, ...BY_ITS_BALANCE };
const [FIRST_DAY, FIRST_NIGHT, LAST_NIGHT] = ['2025-06-01', '2026-10-01', '2027-04-06'];
/** Nothing arrives on these nights. Their files come, in order, with the next. */
const OUTAGES = ['2026-11-04', '2026-11-05', '2026-11-06', '2026-11-07', '2027-02-09', '2027-02-10'];
/** The events of these nights go astray, and turn up on a later one, after balances that count them. */
const ASTRAY: Record<string, string> = {
  '2026-10-18': '2026-10-21',
  '2026-12-05': '2026-12-07',
  '2027-03-05': '2027-03-11',
};
const TOLERANCE = 10_00;

const balanceOf = (loan: Loan) => ({
  principal: loan.outstanding_principal,
  overdue: loan.overdue_amount,
  charges: loan.unpaid_charges,
  advance: loan.advance,
});

function expectWithinTolerance(loan: Loan, account: Account, day: string) {
  const books = account.books(day);
  for (const [name, ours] of Object.entries(balanceOf(loan))) {
    const theirs = books[name as 'principal'];
    const about = `${account.number}'s ${name} on ${day}: ${ours}, and the lender has ${theirs}`;
    expect(Math.abs(ours - theirs), about).toBeLessThanOrEqual(TOLERANCE);
  }
}

function expectExactly(loan: Loan, account: Account, day: string) {
  const { unpaid, interestPaid, ...books } = account.books(day);
  const shown = { ...balanceOf(loan), deferred: loan.deferred_interest, nextDue: loan.next_due };
  expect(shown, `${account.number} on ${day}`).toEqual(books);
  if (!account.closed) expect(loan.interest_paid, `${account.number} on ${day}`).toBe(interestPaid);
}

describe.skipIf(!hasPostgres)('beside a lender with arithmetic of its own', () => {
  const book = useBook();

  async function keyInAtCounter(accounts: Account[], day: string) {
    for (const { number, entries } of accounts) {
      for (const { atCounter, ...entry } of entries.filter((each) => each.atCounter && each.date === day)) {
        const [{ id }] = await readLoans(book.app().db, [number]);
        const staff = await book.app().newUser({ role: 'staff' });
        expect((await staff.post('/staff/account-events', { loan_id: id, ...entry })).status).toBe(201);
      }
    }
  }

  test('the dashboard has its balance on every loan, each night for six months', async () => {
    const { clock, signIn } = book.app();
    const accounts = Object.entries(LIVES).map(([number, { contract }]) => new Account(number, contract));
    const exportFiles = nightlyExport(accounts);
    const waiting: ReturnType<typeof exportFiles>[] = [];
    const astray = new Map<string, string>();
    await book.load({ customers: customers(ASHA) });

    for (let day = FIRST_DAY; day <= LAST_NIGHT; day = plusDays(day, 1)) {
      for (const account of accounts) {
        account.open(day);
        LIVES[account.number]!.days[day]?.(account);
      }
      if (day < FIRST_NIGHT) continue;
      clock.set(`${day}T12:00+05:30`);
      await keyInAtCounter(accounts, day);

      const files = exportFiles();
      if (ASTRAY[day]) astray.set(ASTRAY[day], files.events!);
      waiting.push(ASTRAY[day] ? { ...files, events: undefined } : files);
      if (OUTAGES.includes(day)) continue;

      clock.set(`${day}T23:30+05:30`);
      if (astray.has(day)) expect((await book.load({ events: astray.get(day) })).problems).toEqual([]);
      astray.delete(day);
      const isWhole = astray.size === 0;
      for (const night of waiting.splice(0)) {
        const { refused, problems } = await book.load(night);
        expect(refused, `${day}: ${problems}`).toBe(0);
        const unexpected = problems.filter(
          (said) => !Object.keys(BY_ITS_BALANCE).some((n) => said.includes(n)),
        );
        if (isWhole) expect(unexpected, day).toEqual([]);
      }

      const borrower = await signIn(CUSTOMER);
      const loans: Loan[] = (await borrower.get('/loans')).body.items;
      for (const account of accounts) {
        const loan = loans.find(({ loan_number }) => loan_number === account.number)!;
        expectWithinTolerance(loan, account, day);
        if (!isWhole || account.number in BY_ITS_BALANCE) continue;
        expectExactly(loan, account, day);

        const hasNews = day === FIRST_NIGHT || day in LIVES[account.number]!.days;
        if (account.closed || !hasNews) continue;
        const rows: Instalment[] = (await borrower.get(`/loans/${loan.id}/instalments`)).body.items;
        expect(
          rows.map((row) => [row.due_date, row.amount, row.closing_balance, row.estimated]),
          `${account.number}'s schedule on ${day}`,
        ).toEqual(
          account.bills.map((bill) => [bill.due, bill.interest + bill.principal, bill.balance, false]),
        );
      }
    }

    const staff = await book.app().newUser({ role: 'staff' });
    const all: Loan[] = (await staff.get('/staff/loans')).body.items;
    const adjusted = all.filter((loan) => loan.lender_difference).map((loan) => loan.loan_number);
    expect(all).toHaveLength(20);
    expect(adjusted.sort()).toEqual(Object.keys(BY_ITS_BALANCE).sort());
  }, 300_000);
});
