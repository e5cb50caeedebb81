import { compareDays, daysBetween, laterDay, type Day } from '../money/days';
import { asPaise, sumOf, type Paise } from '../money/money';
import { inStudyPeriod, type LoanStatus, type Terms } from './facts/terms';
import { availableLimit, type DrawableLoan } from '../tranche/tranche-rules';

export const DUE_SOON_DAYS = 7;

/** What a loan asks of its borrower on the day `as_of`. */
interface Dues {
  as_of: Day;
  overdue_amount: Paise;
  overdue_since: Day | null;
  unpaid_charges: Paise;
  next_due: { due_date: Day; amount: Paise } | null;
}

const isSoon = (dueDate: Day, today: Day) => daysBetween(today, dueDate) <= DUE_SOON_DAYS;

export interface AmountToPay {
  overdue: Paise;
  charges: Paise;
  /** The next instalment, where it is part of the total. */
  instalment: Dues['next_due'];
  total: Paise;
}

/** All that is payable now, with the next instalment if that is due within a week or nothing else is owed. */
export function amountToPay(loan: Dues, today: Day): AmountToPay {
  const { overdue_amount: overdue, unpaid_charges: charges, next_due: next } = loan;
  const canWait = overdue + charges > 0 && next && !isSoon(next.due_date, laterDay(loan.as_of, today));
  const instalment = canWait ? null : next;
  return { overdue, charges, instalment, total: asPaise(overdue + charges + (instalment?.amount ?? 0)) };
}

interface Watched extends Dues {
  status: LoanStatus;
  returned_requests: readonly { needed_by: Day | null }[];
}

/** Something that the borrower should act on. `days` runs from today to `date`, so it is negative once past. */
export type Concern<Loan extends Watched> =
  | { kind: 'overdue' | 'due_soon'; loan: Loan; date: Day; days: number; amount: Paise }
  | { kind: 'charges'; loan: Loan; date: Day; amount: Paise }
  | { kind: 'returned'; loan: Loan; date: Day; request: Loan['returned_requests'][number] };

const URGENCY = ['overdue', 'returned', 'charges', 'due_soon'];

function concernsOn<Loan extends Watched>(loan: Loan, today: Day): Concern<Loan>[] {
  if (loan.status === 'closed') return [];
  const { overdue_since, overdue_amount, unpaid_charges, next_due } = loan;
  const owed = (kind: 'overdue' | 'due_soon', date: Day, amount: Paise) => {
    return { kind, loan, date, days: daysBetween(today, date), amount };
  };
  const concerns = loan.returned_requests.map((request): Concern<Loan> => {
    return { kind: 'returned', loan, date: request.needed_by ?? today, request };
  });
  if (overdue_since !== null) concerns.push(owed('overdue', overdue_since, overdue_amount));
  else if (unpaid_charges > 0) concerns.push({ kind: 'charges', loan, date: today, amount: unpaid_charges });
  if (next_due && isSoon(next_due.due_date, today)) {
    concerns.push(owed('due_soon', next_due.due_date, next_due.amount));
  }
  return concerns;
}

/**
 * Overdue money, returned requests, unpaid charges, then instalments due within a week; the earliest of each
 * first. Charges on an overdue loan are part of that concern.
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

export interface Progress {
  measure: 'drawn' | 'repaid';
  part: Paise;
  whole: Paise;
  fraction: number;
  /** Rounded down, so that 100 means all of it. */
  percent: number;
}

interface Measured extends Terms {
  as_of: Day;
  status: LoanStatus;
  disbursed_amount: Paise;
  principal_paid: Paise;
  principal_settled?: Paise;
  outstanding_principal: Paise;
}

/** What was written off at closing was never repaid. */
export const principalRepaid = (loan: Pick<Measured, 'principal_paid' | 'principal_settled'>): Paise =>
  asPaise(loan.principal_paid - (loan.principal_settled ?? 0));

/** How much of the sanctioned amount is drawn, during study; how much of the principal is repaid, after it. */
export function progressOf(loan: Measured): Progress {
  const drawing =
    loan.status === 'sanctioned' || (loan.status === 'active' && inStudyPeriod(loan, loan.as_of));
  const part = drawing ? loan.disbursed_amount : principalRepaid(loan);
  const whole = drawing ? loan.sanctioned_amount : asPaise(loan.principal_paid + loan.outstanding_principal);
  const share = (scale: number) => (whole > 0 ? Math.min((part * scale) / whole, scale) : 0);
  return {
    measure: drawing ? 'drawn' : 'repaid',
    part,
    whole,
    fraction: share(1),
    percent: Math.floor(share(100)),
  };
}

/** Nothing is left of the principal, though the lender has not closed the loan yet. */
export const isRepaid = (loan: Measured): boolean =>
  loan.status === 'active' && loan.outstanding_principal === 0 && !inStudyPeriod(loan, loan.as_of);

/** Whether the loan's limit still means anything. A student whose fee came back has repaid nothing, and may draw. */
export function hasLimitToOffer(loan: Measured & { maturity_date: Day | null }): boolean {
  const matured = loan.maturity_date !== null && loan.as_of >= loan.maturity_date;
  const isUndrawn = loan.disbursed_amount < loan.sanctioned_amount;
  return isUndrawn && loan.status !== 'closed' && !matured && !isRepaid(loan);
}

/** sanctioned − disbursed − requested = available, unless `excess` says how far that would fall below zero. */
export function limitSumOf(loan: DrawableLoan): { requested: Paise; available: Paise; excess: Paise } {
  const requested = sumOf(loan.open_requests, (request) => request.amount);
  const excess = asPaise(Math.max(loan.disbursed_amount + requested - loan.sanctioned_amount, 0));
  return { requested, available: availableLimit(loan), excess };
}
