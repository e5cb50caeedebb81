import { monthOf, type Day } from '../money/days';
import { asPaise, MAX_AMOUNT, sumOf, type Paise } from '../money/money';
import type { Lowers } from './facts/events';
import { firstEmiOf, isMonthly, rowsDueBy, type DueAmount, type ScheduleRow } from './schedule/rows';
import { buildSchedule } from './schedule/schedule';
import type { Movement, ScheduleFacts } from './schedule/schedule-facts';

export interface InstalmentChange extends DueAmount {
  /** What it would be without the fact. */
  without: Paise;
}

/** What one more fact does to a schedule. */
export interface Effect {
  rows: ScheduleRow[];
  /** The first instalment that changes. It is often an odd amount, with interest for part of its period. */
  first: InstalmentChange | null;
  /** The one after it. */
  following: InstalmentChange | null;
  /** The full EMI, where the fact comes in the study period. */
  fullEmi: InstalmentChange | null;
  /** The EMI once the fact is taken in, and from which row; the first full EMI where that is still to come. */
  emi: InstalmentChange | null;
  /** The last due date, and what it would be without. */
  end: { due_date: Day | null; without: Day | null };
  /** Below zero where the loan ends sooner. */
  monthsMore: number;
  /** Below zero where interest is saved. */
  interestMore: Paise;
}

const endOf = (rows: readonly ScheduleRow[]) => rows.findLast((row) => row.amount > 0)?.due_date ?? null;
const interestOf = (rows: readonly ScheduleRow[]) =>
  sumOf(rows, (row) => asPaise(row.amount - row.principal + row.deferred));

const monthlyAfter = (rows: readonly ScheduleRow[], day: Day) =>
  rows.slice(rowsDueBy(rows, day).length).filter(isMonthly);

/** Compares the rows due after `day`. */
export function effectOf(before: readonly ScheduleRow[], rows: ScheduleRow[], day: Day): Effect {
  const [aheadBefore, ahead] = [monthlyAfter(before, day), monthlyAfter(rows, day)];
  const byDate = new Map(aheadBefore.map((row) => [row.due_date, row]));
  const without = ({ due_date }: DueAmount) => byDate.get(due_date);
  const changeIn = (row: DueAmount | undefined): InstalmentChange | null =>
    row ? { due_date: row.due_date, amount: row.amount, without: without(row)?.amount ?? 0 } : null;
  const firstChanged = ahead.findIndex((row) => row.amount !== without(row)?.amount);
  const [first, following] = firstChanged < 0 ? [] : ahead.slice(firstChanged, firstChanged + 2);

  const level = firstEmiOf(ahead.filter((row) => row.amount > 0));
  const levelBefore = level && (without(level)?.emi ?? firstEmiOf(aheadBefore)?.amount);
  const emi = level && { due_date: level.due_date, amount: level.amount, without: levelBefore ?? 0 };
  const end = { due_date: endOf(rows), without: endOf(before) };
  return {
    rows,
    first: changeIn(first),
    following: changeIn(following),
    fullEmi: ahead[0]?.kind === 'study' ? emi : null,
    emi,
    end,
    monthsMore: end.due_date && end.without ? monthOf(end.due_date) - monthOf(end.without) : 0,
    interestMore: asPaise(interestOf(rows) - interestOf(before)),
  };
}

function previewMovement(
  facts: ScheduleFacts,
  movement: Pick<Movement, 'date' | 'amount' | 'lowers'>,
): Effect {
  const movements = [...facts.movements, { ...movement, counts_from: movement.date, legacy: false }];
  return effectOf(buildSchedule(facts).rows, buildSchedule({ ...facts, movements }).rows, movement.date);
}

/** What a payout on that day would do. */
export const previewTranche = (facts: ScheduleFacts, amount: Paise, date: Day): Effect =>
  previewMovement(facts, { date, amount, lowers: null });

/** What a prepayment on that day would do. It must not be above `prepayableOn` that day. */
export const previewPrepayment = (facts: ScheduleFacts, amount: Paise, date: Day, lowers: Lowers): Effect =>
  previewMovement(facts, { date, amount: asPaise(-amount), lowers });

/** The balance not yet due: the most that can be prepaid on a day. */
export function prepayableOn(facts: ScheduleFacts, day: Day): Paise {
  const everything = {
    date: day,
    counts_from: day,
    amount: asPaise(-MAX_AMOUNT),
    lowers: null,
    legacy: false,
  };
  const { surplus } = buildSchedule({ ...facts, movements: [...facts.movements, everything] });
  return asPaise(MAX_AMOUNT - Math.max(...surplus.map(({ amount }) => amount)));
}

/** What a payout or a prepayment that has happened did, as things stood on its day. */
export function effectOfMovement(facts: ScheduleFacts, movement: Movement): Effect {
  const day = movement.counts_from;
  const earlier = facts.movements.filter((each) => each !== movement && each.counts_from <= day);
  const asItStood: ScheduleFacts = {
    ...facts,
    changes: facts.changes.filter(({ effective_from }) => effective_from === null || effective_from <= day),
    adjustments: facts.adjustments.filter(({ date }) => date <= day),
    given_rows: null,
    closing: null,
  };
  const rowsWith = (movements: Movement[]) => buildSchedule({ ...asItStood, movements }).rows;
  return effectOf(rowsWith(earlier), rowsWith([...earlier, movement]), day);
}
