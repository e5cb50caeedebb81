import { yearOf, type Day } from '../money/days';
import { sumOf, type Paise } from '../money/money';
import type { PrintedRow } from './facts/facts';
import type { RowProgress } from './figures';
import { rowTakingIn } from './schedule/rows';
import type { Movement } from './schedule/schedule-facts';

export type Disbursement = Pick<Movement, 'date' | 'amount' | 'counts_from'>;

type TrackedRow = PrintedRow & RowProgress;

/** The part of a row that is waiting to be met from an advance. */
export const paidAhead = (row: TrackedRow): Paise => row.amount - row.paid_amount - row.left_to_pay;

export interface ScheduleTotals {
  /** paid + ahead + left = total */
  paid: Paise;
  ahead: Paise;
  left: Paise;
  total: Paise;
  paidCount: number;
  leftCount: number;
}

export function totalsOf(rows: readonly TrackedRow[]): ScheduleTotals {
  const paidCount = rows.filter((row) => row.status === 'paid').length;
  return {
    paid: sumOf(rows, (row) => row.paid_amount),
    ahead: sumOf(rows, paidAhead),
    left: sumOf(rows, (row) => row.left_to_pay),
    total: sumOf(rows, (row) => row.amount),
    paidCount,
    leftCount: rows.length - paidCount,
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
  return { total, principal, interest: total - principal };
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
  payouts: readonly Disbursement[],
): BalancePoint[] {
  const points = rows.map((row) => ({ date: row.due_date, balance: row.closing_balance }));
  const [first] = rows;
  const date = payouts.map((payout) => payout.date).sort()[0];
  return first && date ? [{ date, balance: first.closing_balance + first.principal }, ...points] : points;
}

/** The payouts that each row takes in, by its `seq`. */
export function payoutsByRow(
  rows: readonly PrintedRow[],
  payouts: readonly Disbursement[],
): Map<number, Disbursement[]> {
  const taken = new Map<number, Disbursement[]>();
  for (const payout of payouts) {
    const row = rowTakingIn(rows, payout);
    if (row) taken.set(row.seq, [...(taken.get(row.seq) ?? []), payout]);
  }
  return taken;
}
