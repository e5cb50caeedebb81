import type { Day } from '../money/days';
import type { Paise } from '../money/money';
import { timelineOf, type TermSpan } from './facts/changes';
import { rowTakingIn, type ScheduleRow } from './schedule/rows';
import type { Movement, ScheduleFacts } from './schedule/schedule-facts';

/** The terms whose change a borrower is shown. */
const SHOWN_TERMS = [
  'rate',
  'tenure_months',
  'repayment_mode',
  'moratorium_end',
  'partial_amount',
  'due_day',
] as const;
export type ShownTerm = (typeof SHOWN_TERMS)[number] | 'emi';

export interface ChangeOfTerms {
  from: Day;
  before: TermSpan;
  after: TermSpan;
  changed: ShownTerm[];
}

export const firstPayoutDay = ({ movements }: Pick<ScheduleFacts, 'movements'>): Day | undefined =>
  movements.flatMap(({ amount, date }) => (amount > 0 ? date : [])).sort()[0];

/** What has changed since the first payout, and is yet to, oldest first. A value that is only told again is no change. */
export function changesOfTerms(facts: ScheduleFacts): ChangeOfTerms[] {
  const timeline = timelineOf(facts.terms, facts.changes);
  const opened = firstPayoutDay(facts);
  return timeline.flatMap((after, index) => {
    const before = timeline[index - 1];
    if (!before || !opened || after.from === null || after.from <= opened) return [];
    const changed: ShownTerm[] = SHOWN_TERMS.filter((name) => before[name] !== after[name]);
    if (after.change?.emi !== undefined) changed.push('emi');
    return changed.length > 0 ? { from: after.from, before, after, changed } : [];
  });
}

/** The facts that one row takes in. */
export interface RowMarks {
  changes: ChangeOfTerms[];
  payouts: Movement[];
  prepayments: Movement[];
}

type MarkedRow = Pick<ScheduleRow, 'seq' | 'due_date' | 'kind'> & { prepaid: Paise };

/** By `seq`. A prepayment that the lender printed as a row of its own marks no other row. */
export function marksByRow(
  rows: readonly MarkedRow[],
  movements: readonly Movement[],
  changes: readonly ChangeOfTerms[],
): Map<number, RowMarks> {
  const marks = new Map<number, RowMarks>();
  const instalments = rows.filter((row) => row.kind !== 'prepayment');
  const closing = instalments.find((row) => row.kind === 'closing');
  const marksOf = ({ seq }: MarkedRow) => {
    const found = marks.get(seq) ?? { changes: [], payouts: [], prepayments: [] };
    marks.set(seq, found);
    return found;
  };

  for (const change of changes) {
    const row = rowTakingIn(instalments, { counts_from: change.from });
    if (row) marksOf(row).changes.push(change);
  }
  for (const movement of movements) {
    const row = rowTakingIn(instalments, movement) ?? closing;
    if (row && movement.amount > 0) marksOf(row).payouts.push(movement);
    else if (row && row.prepaid > 0) marksOf(row).prepayments.push(movement);
  }
  return marks;
}
