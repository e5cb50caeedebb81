import type { Day } from '../money/days';
import { unprintedInterest } from '../loan/lender-rows';
import type { Paise } from '../money/money';
import {
  buildSchedule,
  rowsDueBy,
  type Disbursement,
  type FixedRows,
  type RowFigures,
} from '../loan/schedule';
import { firstEmiOf, type DueAmount } from '../loan/standing';
import { inStudyPeriod, type ScheduleTerms } from '../loan/terms';

/** A schedule as the API gives it. */
export interface KnownSchedule extends Omit<FixedRows, 'rows'> {
  items: readonly (RowFigures & { joined: Paise })[];
  disbursements: readonly Disbursement[];
}

export interface InstalmentChange extends DueAmount {
  /** What it would be without the tranche. */
  without: Paise;
}

export interface TranchePreview {
  rows: RowFigures[];
  /** The instalment that takes the tranche in, with interest for its days alone. */
  first: InstalmentChange;
  /** The one after it, the first with a whole month's interest. */
  following: InstalmentChange | null;
  /** The full EMI, where the tranche comes in the study period. */
  fullEmi: InstalmentChange | null;
}

/** The schedule that a payout on that day would give, by the same function as the real one. */
export function previewTranche(
  terms: ScheduleTerms,
  schedule: KnownSchedule,
  amount: Paise,
  paidOutOn: Day,
): TranchePreview | null {
  const known = { ...schedule, rows: schedule.items.map((row) => ({ ...row, joined_on: null, emi: null })) };
  const fixed = rowsDueBy(known.rows, paidOutOn);
  const unprinted = unprintedInterest(terms, schedule.disbursements, known, fixed.length);
  const payouts = [...schedule.disbursements, { date: paidOutOn, counts_from: paidOutOn, amount }];
  const rows = buildSchedule(terms, payouts, { ...schedule, rows: fixed, unprinted });

  const change = ({ due_date, amount }: DueAmount): InstalmentChange => {
    const without = schedule.items.find((row) => row.due_date === due_date)?.amount ?? 0;
    return { due_date, amount, without };
  };
  const [first, following] = rows.filter((row) => row.due_date > paidOutOn);
  if (!first) return null;
  const fullEmi = inStudyPeriod(terms, first.due_date) ? firstEmiOf(terms, rows) : null;
  return {
    rows,
    first: change(first),
    following: following ? change(following) : null,
    fullEmi: fullEmi && change(fullEmi),
  };
}
