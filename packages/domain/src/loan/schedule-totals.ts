import { yearOf, type Day } from '../money/days';
import { asPaise, sumOf, type Paise } from '../money/money';
import type { PrintedRow } from './facts/facts';
import type { RowProgress } from './figures';

type TrackedRow = PrintedRow & RowProgress & { prepaid: Paise };

const neitherPaidNorOwed = (row: TrackedRow) => asPaise(row.amount - row.paid_amount - row.left_to_pay);

/** The part of a row that is waiting to be met from an advance. */
export const paidAhead = (row: TrackedRow): Paise => (row.status === 'settled' ? 0 : neitherPaidNorOwed(row));

/** The row that the dashboard calls next due: neither an overdue one, nor one that an advance covers. */
export const nextToPay = <Row extends RowProgress>(rows: readonly Row[]): Row | undefined =>
  rows.find((row) => row.status === 'due' && row.left_to_pay > 0);

export interface ScheduleTotals {
  /** paid + ahead + settled + left = total */
  paid: Paise;
  ahead: Paise;
  /** What payments had not covered when the loan was closed. */
  settled: Paise;
  left: Paise;
  total: Paise;
  /** Apart from the instalments. */
  prepaid: Paise;
  paidCount: number;
  count: number;
}

export function totalsOf(rows: readonly TrackedRow[]): ScheduleTotals {
  const asked = rows.filter((row) => row.amount > 0);
  return {
    paid: sumOf(rows, (row) => row.paid_amount),
    ahead: sumOf(rows, paidAhead),
    settled: sumOf(rows, (row) => (row.status === 'settled' ? neitherPaidNorOwed(row) : 0)),
    left: sumOf(rows, (row) => row.left_to_pay),
    total: sumOf(rows, (row) => row.amount),
    prepaid: sumOf(rows, (row) => row.prepaid),
    paidCount: asked.filter((row) => row.status === 'paid').length,
    count: asked.length,
  };
}

export interface InstalmentSplit {
  total: Paise;
  principal: Paise;
  interest: Paise;
}

/** What these instalments ask for. Deferred interest is in none of it until it is repaid, as principal. */
export function splitOf(rows: readonly PrintedRow[]): InstalmentSplit {
  const total = sumOf(rows, (row) => row.amount);
  const principal = sumOf(rows, (row) => row.principal);
  return { total, principal, interest: asPaise(total - principal) };
}

export interface YearTotals extends InstalmentSplit {
  year: number;
  closing_balance: Paise;
}

/** By calendar year of the due date. */
export function totalsByYear(rows: readonly PrintedRow[]): YearTotals[] {
  const years: YearTotals[] = [];
  let start = 0;
  rows.forEach(({ due_date, closing_balance }, index) => {
    const next = rows[index + 1];
    if (next && yearOf(next.due_date) === yearOf(due_date)) return;
    years.push({ year: yearOf(due_date), ...splitOf(rows.slice(start, index + 1)), closing_balance });
    start = index + 1;
  });
  return years;
}

export interface BalancePoint {
  date: Day;
  balance: Paise;
}

/** The principal owed at the first payout, and then after each instalment. */
export function balancesOverTime(
  rows: readonly PrintedRow[],
  payouts: readonly { date: Day }[],
): BalancePoint[] {
  const points = rows.map((row) => ({ date: row.due_date, balance: row.closing_balance }));
  const [first] = rows;
  const date = payouts.map((payout) => payout.date).sort()[0];
  return first && date
    ? [{ date, balance: asPaise(first.closing_balance + first.principal) }, ...points]
    : points;
}
