import type { Day } from '../../money/days';
import type { Paise } from '../../money/money';
import type { TermChange } from './changes';
import type { LoanEvent } from './events';
import type { ScheduleTerms, Terms } from './terms';

/** The columns of a printed schedule. */
export interface PrintedRow {
  seq: number;
  due_date: Day;
  amount: Paise;
  interest: Paise;
  principal: Paise;
  closing_balance: Paise;
}

/** Only rows that release 0.1 fixed have more than the printed columns. */
export interface GivenRow extends PrintedRow {
  /** Null where the next row sets it afresh. */
  emi?: Paise | null;
  capitalised?: Paise;
  capitalised_on?: Day | null;
}

/** What release 0.1 kept beside the rows that it had fixed: those fallen due, or a whole schedule from the lender. */
export interface LegacyState {
  prepayment_seqs: number[];
  /** Interest deferred up to row `seq` that the lender's rows did not print. */
  unprinted: { seq: number; amount: Paise } | null;
}

/** Rows that are not ours to work out. */
export interface GivenRows {
  rows: GivenRow[];
  /** Null for the lender's rows. */
  legacy: LegacyState | null;
}

export const BALANCE_FIGURES = [
  'outstanding_principal',
  'overdue_amount',
  'unpaid_charges',
  'advance',
] as const;
export type BalanceFigures = Record<(typeof BALANCE_FIGURES)[number], Paise>;

/** The lender's figures for the end of a day. One that is left out stays ours. */
export interface LenderBalance extends Partial<BalanceFigures> {
  as_of: Day;
}

/** What it takes to bring our figures to a lender's balance. Each amount is a signed difference. */
export interface Adjustment {
  date: Day;
  /** Our figures before it. */
  ours: BalanceFigures;
  overdue: Paise;
  charges: Paise;
  advance: Paise;
  /** Deferred interest that the lender counts as principal, while its instalments stay as they are. */
  reclassified: Paise;
  /** Moves the balance that later rows are worked out from. */
  principal: Paise;
  /** The part of `principal` that is deferred interest. */
  capitalised: Paise;
}

/** A balance that differed from ours when it came. */
export interface RecordedBalance extends LenderBalance {
  recorded_on: Day;
  /** Follows from the other facts, and is worked out again when they change. Null once they agree with it. */
  adjustment: Adjustment | null;
}

export interface Closing {
  /** Follows from the payments, and is worked out again when they change. */
  on: Day;
  /** When the loans file said so. Null for a loan that release 0.1 closed, whose date stays. */
  reported: { on: Day; as_of: Day | null } | null;
}

/** All that is known of a loan. Every figure is worked out from this alone. */
export interface LoanFacts<Event extends LoanEvent = LoanEvent> {
  /** As the loans file first gave them, but for the sanctioned amount, which is the latest. */
  terms: Terms;
  /** As the loans file last gave them, where that differs. A file that repeats them changes nothing. */
  filed_terms: ScheduleTerms | null;
  changes: readonly TermChange[];
  events: readonly Event[];
  given_rows: GivenRows | null;
  balances: readonly RecordedBalance[];
  closing: Closing | null;
}

export function newLoan(terms: Terms): LoanFacts {
  return { terms, filed_terms: null, changes: [], events: [], given_rows: null, balances: [], closing: null };
}

export const adjustmentsOf = (facts: Pick<LoanFacts, 'balances'>): Adjustment[] =>
  facts.balances.flatMap((balance) => balance.adjustment ?? []);
