import { dayInMonth, daysBetween, monthOf, type Day } from '../../money/days';
import { RUPEE } from '../../money/money';
import { RATE_SCALE } from '../../money/rate';
import type { TermSpan, Timeline } from '../facts/changes';
import { inStudyPeriod, studyEnd, type ScheduleTerms } from '../facts/terms';
import { isMonthly, type ScheduleRow } from '../schedule/rows';
import { openingDayOf, type Movement } from '../schedule/schedule-facts';
import { PRINT_TOLERANCE, printedDeferral } from './printed-rows';

/** How many rows after a change are looked at. A lender may apply it a row late. */
const ROWS_JUDGED = 5;
/** A tenth of a percentage point, in millionths. */
const RATE_TOLERANCE = 1000;

interface Evidence {
  before: TermSpan;
  after: TermSpan;
  /** The monthly rows from the change until that term next changes, each with the row before it. */
  rows: { row: ScheduleRow; previous: ScheduleRow | undefined }[];
  isLatest: boolean;
  all: readonly ScheduleRow[];
  timeline: Timeline;
}

/** Whether the rows show the new value. Null where they cannot tell. */
type Judge = (evidence: Evidence) => boolean | null;

/** How far an annual rate is from a row's, be that by months or by the days of a year of 365 or 360. */
const distanceTo = (rate: number, monthly: number, daily: number): number =>
  Math.min(Math.abs(monthly * 12 - rate), Math.abs(daily * 365 - rate), Math.abs(daily * 360 - rate));

const showsRate: Judge = ({ before, after, rows, isLatest }) => {
  let votes = 0;
  let voters = 0;
  for (const { row, previous } of rows) {
    const printsAllInterest = row.kind === 'emi' || row.deferred === Math.max(printedDeferral(row), 0);
    const isCapped = row.kind === 'study' && row.interest === after.partial_amount;
    const isPlain = previous && isMonthly(previous) && row.disbursed === 0 && row.prepaid === 0;
    if (!isPlain || !printsAllInterest || isCapped || (after.from && previous.due_date < after.from))
      continue;
    const balance = previous.closing_balance + (row.kind === 'emi' ? row.capitalised : 0);
    if (balance === 0) continue;

    const share = (row.interest * RATE_SCALE) / balance;
    const daily = share / Math.max(daysBetween(previous.due_date, row.due_date), 1);
    const toNew = distanceTo(after.rate, share, daily);
    const toOld = distanceTo(before.rate, share, daily);
    const aRupeeAMonth = (12 * RUPEE * RATE_SCALE) / balance;
    // On a small balance, rounding alone can put a row nearer to the old rate.
    const isNearer = toNew < toOld || toNew <= aRupeeAMonth / 2;
    const fits = isNearer && (!isLatest || toNew <= RATE_TOLERANCE + aRupeeAMonth);
    votes += fits ? 1 : -1;
    if (++voters === ROWS_JUDGED) break;
  }
  return voters === 0 ? null : votes >= 0;
};

const asksFor = (row: ScheduleRow, emi: number) => Math.abs(row.amount - emi) <= PRINT_TOLERANCE;

/** Whether the rows show a prepayment or a lender's EMI, with the change or since, that can end them early. */
function mayEndEarly({ after, all, timeline }: Evidence): boolean {
  const rows = all.filter((row) => after.from === null || row.due_date > after.from);
  const emis = timeline.slice(timeline.indexOf(after)).flatMap((span) => span.change?.emi ?? []);
  return (
    after.change?.emi !== undefined ||
    rows.some((row) => row.prepaid > 0 || row.kind === 'prepayment' || emis.some((emi) => asksFor(row, emi)))
  );
}

const showsTenure: Judge = (evidence) => {
  const { before, after, all, isLatest } = evidence;
  if (!isLatest) return null;
  const count = all.filter(isMonthly).length;
  if (all.at(-1)?.closing_balance !== 0 || count === before.tenure_months) return false;
  const spare = after.tenure_months - count;
  return Math.abs(spare) <= 1 || (spare > 0 && mayEndEarly(evidence));
};

const showsEmi: Judge = ({ after, rows }) => {
  const emi = after.change?.emi ?? 0;
  if (rows[0]?.row.kind === 'study') return true;
  const judged = rows.slice(0, ROWS_JUDGED);
  // Instalments that fall month by month pass near many amounts, so one that is only near must repeat.
  const isEmi = ({ row, previous }: Evidence['rows'][number]) =>
    row.amount === emi || (asksFor(row, emi) && row.amount === previous?.amount);
  return judged.length === 0 ? null : judged.some(isEmi);
};

const showsDueDay: Judge = ({ after, rows }) =>
  rows.length === 0
    ? null
    : rows
        .slice(0, ROWS_JUDGED)
        .some(({ row }) => row.due_date === dayInMonth(monthOf(row.due_date), after.due_day));

function fitsStudyTerms(row: ScheduleRow, terms: ScheduleTerms): boolean {
  if (!inStudyPeriod(terms, row.due_date)) return row.principal > 0 || row.amount === 0;
  if (row.principal > 0) return false;
  if (terms.repayment_mode === 'simple_interest') return row.deferred === 0;
  const overCap = row.amount - (terms.partial_amount ?? 0);
  return Math.abs(overCap) <= PRINT_TOLERANCE || (overCap < 0 && row.deferred === 0);
}

/** Lenders differ on which side of the study's end a row near it falls, so one row may be out. */
const showsStudyTerms: Judge = ({ before, after, rows }) => {
  // A row after both study periods says nothing of either, though a low EMI may leave it no principal.
  const telling = rows.filter(
    ({ row }) => inStudyPeriod(before, row.due_date) || inStudyPeriod(after, row.due_date),
  );
  const misfits = (terms: ScheduleTerms) => telling.filter(({ row }) => !fitsStudyTerms(row, terms)).length;
  return rows.length === 0 ? null : misfits(after) === 0 || (misfits(after) === 1 && misfits(before) > 1);
};

const JUDGES: [changes: (before: TermSpan, after: TermSpan) => boolean, Judge][] = [
  [(before, after) => before.rate !== after.rate, showsRate],
  [(before, after) => before.tenure_months !== after.tenure_months, showsTenure],
  [(_, after) => after.change?.emi !== undefined, showsEmi],
  [(before, after) => before.due_day !== after.due_day, showsDueDay],
  [
    (before, after) =>
      before.repayment_mode !== after.repayment_mode ||
      studyEnd(before) !== studyEnd(after) ||
      (after.repayment_mode === 'partial_interest' && before.partial_amount !== after.partial_amount),
    showsStudyTerms,
  ],
];

/** The date of the first change of terms that these rows do not show. */
export function firstUnshownChange(
  all: readonly ScheduleRow[],
  timeline: Timeline,
  movements: readonly Movement[],
): Day | null {
  if (timeline.length === 1) return null;
  const openedOn = openingDayOf(movements);
  if (!openedOn) return null;
  const monthly = all
    .map((row, index) => ({ row, previous: all[index - 1] }))
    .filter(({ row }) => isMonthly(row));
  let first: Day | null = null;

  for (const [changes, judge] of JUDGES) {
    let end = monthly.length;
    // Latest first: where the rows cannot tell, they show a change if they show one after it. A change that they do
    // not show came after their printing, so it has no bearing on how the earlier ones are judged.
    let showsLater = false;
    for (let index = timeline.length - 1; index > 0; index--) {
      const [before, after] = [timeline[index - 1], timeline[index]];
      if (!before || !after || !changes(before, after)) continue;
      // One dated on or before the first payout gives the opening terms, unless it came undated, after the rows.
      const from = after.from !== null && after.from > openedOn ? after.from : null;
      if (!from && !after.change?.noticed_on) break;
      let start = end;
      while (start > 0 && (!from || (monthly[start - 1]?.row.due_date ?? from) > from)) start--;
      const rows = monthly.slice(start, end);
      if (judge({ before, after, rows, isLatest: !showsLater, all, timeline }) ?? showsLater) {
        [showsLater, end] = [true, start];
      } else if (first === null || (from ?? openedOn) < first) {
        first = from ?? openedOn;
      }
    }
  }
  return first;
}
