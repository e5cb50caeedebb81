import { addMonths, compareDays, type Day } from '../../money/days';
import type { Paise } from '../../money/money';
import { rateMillionths } from '../../money/rate';
import { SCHEDULE_TERMS, type ScheduleTerms } from './terms';

/** The terms that a change sets. One that is left out stays as it is. */
export type NewTerms = { [Name in keyof ScheduleTerms]?: NonNullable<ScheduleTerms[Name]> } & {
  /** The lender's own EMI, in place of the formula's. */
  emi?: Paise;
};

export interface TermChange extends NewTerms {
  /** Null for an undated change that came before any row was due: it applies from the start. */
  effective_from: Day | null;
  /** Set where the loans file made the change without a date: the day that it did. */
  noticed_on?: Day;
  /** The coming row keeps this date, since the new due day would have put it in the past. */
  held_due_date?: Day;
}

/** The terms in force from a day until the next span. */
export interface TermSpan extends ScheduleTerms {
  /** Null for the first span, which reaches back before any fact. */
  from: Day | null;
  /** The annual rate in millionths. */
  rate: number;
  /** What began this span. Null for the first. */
  change: TermChange | null;
  before: TermSpan | null;
}

/** Spans in date order. The first holds the loan's first terms. */
export type Timeline = readonly [TermSpan, ...TermSpan[]];

/** How long before an undated change was noticed its true date may lie. */
const NOTICE_MONTHS = 3;

function byEffectiveDate({ effective_from: a }: TermChange, { effective_from: b }: TermChange): number {
  return a === null || b === null ? Number(b === null) - Number(a === null) : compareDays(a, b);
}

/** An undated change, less each term for which the lender has since given the same value a date. */
function withoutDatedTerms(
  undated: TermChange,
  noticedOn: Day,
  recorded: TermChange[],
  inOrder: TermChange[],
) {
  const later = inOrder.slice(inOrder.indexOf(undated) + 1);
  const lateArrivals = recorded
    .slice(recorded.indexOf(undated) + 1)
    .filter(
      ({ effective_from: day }) => day && day <= noticedOn && day >= addMonths(noticedOn, -NOTICE_MONTHS),
    );
  const kept = { ...undated };
  for (const name of SCHEDULE_TERMS) {
    const next = later.find((change) => change[name] !== undefined);
    if (
      [next, ...lateArrivals].some((other) => other && !other.noticed_on && other[name] === undated[name])
    ) {
      kept[name] = undefined;
    }
  }
  return kept;
}

function followsInOrder(change: TermChange, index: number, all: readonly TermChange[]): boolean {
  return !change.noticed_on && (index === 0 || byEffectiveDate(all[index - 1] ?? change, change) < 0);
}

/** The changes that count, in date order. A later one for the same date is an update of the earlier. */
export function changesInForce<Change extends TermChange>(changes: readonly Change[]): readonly Change[] {
  if (changes.every(followsInOrder)) return changes;
  const latestOn = new Map<Day | null, Change>();
  for (const change of changes) if (!change.noticed_on) latestOn.set(change.effective_from, change);
  const recorded = changes.filter(
    (change) => change.noticed_on || latestOn.get(change.effective_from) === change,
  );
  const inOrder = [...recorded].sort(byEffectiveDate);
  return inOrder.map((change) =>
    change.noticed_on
      ? { ...change, ...withoutDatedTerms(change, change.noticed_on, recorded, inOrder) }
      : change,
  );
}

function spanAfter(before: ScheduleTerms, change: TermChange | null, span: TermSpan | null): TermSpan {
  const annual_rate = change?.annual_rate ?? before.annual_rate;
  return {
    from: change?.effective_from ?? null,
    change,
    before: span,
    annual_rate,
    rate: rateMillionths(annual_rate),
    tenure_months: change?.tenure_months ?? before.tenure_months,
    repayment_mode: change?.repayment_mode ?? before.repayment_mode,
    due_day: change?.due_day ?? before.due_day,
    moratorium_end: change?.moratorium_end ?? before.moratorium_end,
    partial_amount: change?.partial_amount ?? before.partial_amount,
    day_count: change?.day_count ?? before.day_count,
    first_due_date: change?.first_due_date ?? before.first_due_date,
  };
}

export function timelineOf(terms: ScheduleTerms, changes: readonly TermChange[]): Timeline {
  let span = spanAfter(terms, null, null);
  const timeline: [TermSpan, ...TermSpan[]] = [span];
  for (const change of changesInForce(changes)) timeline.push((span = spanAfter(span, change, span)));
  return timeline;
}

export const startsAfter = (span: TermSpan, day: Day): boolean => span.from !== null && span.from > day;
export const startsBefore = (span: TermSpan, day: Day): boolean => span.from === null || span.from < day;

/** The place of the span that holds a day, by bisection. */
function spanIndexOn(timeline: Timeline, day: Day): number {
  let [low, high] = [0, timeline.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (startsAfter(timeline[middle] ?? timeline[0], day)) high = middle - 1;
    else low = middle;
  }
  return low;
}

export const termsOn = (timeline: Timeline, day: Day): TermSpan =>
  timeline[spanIndexOn(timeline, day)] ?? timeline[0];
export const latestTerms = (timeline: Timeline): TermSpan => timeline.at(-1) ?? timeline[0];
