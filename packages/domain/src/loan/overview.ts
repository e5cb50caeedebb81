import { compareDays, daysBetween, laterDay, type Day } from '../money/days';
import { sumOf, type Paise } from '../money/money';
import type { Standing } from './standing';
import { inStudyPeriod, type Terms } from './terms';
import { availableLimit, type LoanRoom } from '../tranche/tranche-rules';

export const DUE_SOON_DAYS = 7;

interface Watched extends Pick<Standing, 'status' | 'overdue_amount' | 'overdue_since' | 'next_due'> {
  as_of: Day;
  returned_requests: readonly { needed_by: Day | null }[];
}

/** Something that the borrower should act on. `days` runs from today to `date`, so it is negative once past. */
export type Concern<Loan extends Watched> =
  | { kind: 'overdue' | 'due_soon'; loan: Loan; date: Day; days: number; amount: Paise }
  | { kind: 'returned'; loan: Loan; date: Day; request: Loan['returned_requests'][number] };

const URGENCY = ['overdue', 'returned', 'due_soon'];

function concernsOn<Loan extends Watched>(loan: Loan, today: Day): Concern<Loan>[] {
  if (loan.status === 'closed') return [];
  const { overdue_since, overdue_amount, next_due } = loan;
  const owed = (kind: 'overdue' | 'due_soon', date: Day, amount: Paise) => {
    return { kind, loan, date, days: daysBetween(today, date), amount };
  };
  const concerns = loan.returned_requests.map((request): Concern<Loan> => {
    return { kind: 'returned', loan, date: request.needed_by ?? today, request };
  });
  if (overdue_since !== null) concerns.push(owed('overdue', overdue_since, overdue_amount));
  if (next_due && daysBetween(today, next_due.due_date) <= DUE_SOON_DAYS) {
    concerns.push(owed('due_soon', next_due.due_date, next_due.amount));
  }
  return concerns;
}

/**
 * Overdue money, then returned requests, then instalments due within a week; the earliest of each first.
 * Saved figures may be days old, so days are counted from the later of their date and `today`.
 */
export function concernsOf<Loan extends Watched>(loans: readonly Loan[], today: Day): Concern<Loan>[] {
  return loans
    .flatMap((loan) => concernsOn(loan, laterDay(loan.as_of, today)))
    .sort((a, b) => URGENCY.indexOf(a.kind) - URGENCY.indexOf(b.kind) || compareDays(a.date, b.date));
}

const STATUS_ORDER = ['active', 'sanctioned', 'closed'];

/** Loans in the order of their concerns; then the running ones, those not yet drawn, and the closed. */
export function mostPressingFirst<Loan extends Watched>(loans: readonly Loan[], today: Day): Loan[] {
  const byStatus = [...loans].sort((a, b) => STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status));
  return [...new Set([...concernsOf(loans, today).map((concern) => concern.loan), ...byStatus])];
}

export interface Headway {
  measure: 'drawn' | 'repaid';
  part: Paise;
  whole: Paise;
  fraction: number;
  /** Rounded down, so that 100 means all of it. */
  percent: number;
}

type Measured = Terms &
  Pick<Standing, 'status' | 'disbursed_amount' | 'principal_paid' | 'outstanding_principal'> & { as_of: Day };

/** How much of the sanctioned amount is drawn, during study; how much of the principal is repaid, after it. */
export function headwayOf(loan: Measured): Headway {
  const drawing =
    loan.status === 'sanctioned' || (loan.status === 'active' && inStudyPeriod(loan, loan.as_of));
  const part = drawing ? loan.disbursed_amount : loan.principal_paid;
  const whole = drawing ? loan.sanctioned_amount : loan.principal_paid + loan.outstanding_principal;
  const share = (scale: number) => (whole > 0 ? Math.min((part * scale) / whole, scale) : 0);
  return {
    measure: drawing ? 'drawn' : 'repaid',
    part,
    whole,
    fraction: share(1),
    percent: Math.floor(share(100)),
  };
}

/** sanctioned − disbursed − requested = available, unless `excess` says how far that would fall below zero. */
export function limitSumOf(loan: LoanRoom): { requested: Paise; available: Paise; excess: Paise } {
  const requested = sumOf(loan.open_requests, (request) => request.amount);
  const excess = Math.max(loan.disbursed_amount + requested - loan.sanctioned_amount, 0);
  return { requested, available: availableLimit(loan), excess };
}
