import { addDays, dayInMonth, earlierDay, monthOf, type Day } from '../../money/days';
import { exactEmi } from '../../money/emi';
import { asPaise, RUPEE } from '../../money/money';
import { startsBefore, termsOn, type TermSpan, type Timeline } from '../facts/changes';
import type { WaitingMovement } from '../schedule/intake';
import { firstPeriod, monthDueAfter, periodFrom, type PeriodDates } from '../schedule/periods';
import { isMonthly, type ScheduleRow } from '../schedule/rows';
import type { FoldStart, Plan } from '../schedule/schedule';
import type { ScheduleFacts } from '../schedule/schedule-facts';
import { monthCleared, tenureEnd, type FoldState } from '../schedule/step';
import { PRINT_TOLERANCE } from './printed-rows';
import type { Reading } from './reading';

interface Resumed {
  /** Null where none of the given rows still holds. */
  start: FoldStart | null;
  /** Those that the rows kept do not show. */
  movements: WaitingMovement[];
  /** Release 0.1 fixed all of a closed loan's rows, so only the closing row follows them. */
  isFinal: boolean;
}

/** How many rows still hold: whole periods, up to the first day that is out of date. */
function countKept({ rows, reworkFrom }: Reading, closedOn: Day | undefined): number {
  const until = closedOn ? earlierDay(reworkFrom ?? closedOn, closedOn) : reworkFrom;
  if (until === null || rows.every((row) => row.due_date <= until)) return rows.length;
  return rows.findLastIndex((row) => isMonthly(row) && row.due_date <= until) + 1;
}

/** Whether a fact after the row `last` can have moved the end of the rows that follow it. */
function movesEnd(later: ScheduleRow[], last: ScheduleRow, shown: readonly TermSpan[]): boolean {
  const jumps = (row: ScheduleRow, index: number) => {
    const opening = (later[index - 1] ?? last).closing_balance + row.capitalised;
    return (
      row.kind === 'prepayment' || Math.abs(row.closing_balance + row.principal - opening) > PRINT_TOLERANCE
    );
  };
  // A tenure within one of the rows' count passes as shown, though it may have come after them.
  const setsEnd = ({ change, before, tenure_months }: TermSpan) =>
    change?.emi !== undefined || Math.abs(tenure_months - (before?.tenure_months ?? tenure_months)) > 1;
  return later.some(jumps) || shown.some((span) => !startsBefore(span, last.due_date) && setsEnd(span));
}

function stateAfter(
  { facts, timeline }: Plan,
  given: Reading,
  kept: ScheduleRow[],
  last: ScheduleRow,
  period: PeriodDates,
): FoldState {
  let total = 0;
  let deferred = 0;
  for (const row of kept) {
    total += row.disbursed + row.capitalised + row.rounding - row.prepaid - row.principal;
    deferred = Math.max(deferred + row.deferred - row.capitalised, 0);
  }
  const balance = asPaise(Math.max(total, 0));

  const lastMonthly = kept.findLast(isMonthly);
  const firstMonth = monthOf(kept.find(isMonthly)?.due_date ?? period.due);
  const terms = termsOn(timeline, addDays(lastMonthly?.due_date ?? last.due_date, -1));
  const dropped = given.rows.slice(kept.length);
  const legacyEnd = facts.given_rows?.legacy && dropped.length === 0 && facts.given_rows.rows.at(-1);
  let emi = (legacyEnd || lastMonthly)?.emi ?? null;

  // The lender's rows say where the loan ends, unless a fact among those dropped had moved that.
  const lastGiven = given.isLenders ? dropped.at(-1) : undefined;
  const { unshownChange } = given;
  const shown = unshownChange ? timeline.filter((span) => startsBefore(span, unshownChange)) : timeline;
  const wasMovedLater = lastGiven && movesEnd(dropped, last, shown);
  let endMonth = tenureEnd(firstMonth, terms);
  if (lastGiven && !wasMovedLater) endMonth = monthOf(lastGiven.due_date);
  else if (lastGiven && emi !== null)
    endMonth = monthCleared(balance, period.month - 1, emi, terms, endMonth);

  // Release 0.1 left the EMI unset after new terms. It must be set for a prepayment to keep it.
  if (emi === null && lastMonthly?.kind === 'emi' && deferred === 0 && endMonth >= period.month)
    emi = asPaise(Math.max(exactEmi(balance, terms.rate, endMonth - period.month + 1), RUPEE));

  return {
    seq: last.seq,
    balance,
    deferred: asPaise(deferred),
    emi,
    firstMonth,
    endMonth,
    terms,
    estimated: given.isLenders,
  };
}

function periodAfter(
  kept: ScheduleRow[],
  last: ScheduleRow,
  waiting: WaitingMovement[],
  timeline: Timeline,
): PeriodDates {
  const { due_day } = termsOn(timeline, last.due_date);
  const start = kept.findLast(isMonthly)?.due_date;
  if (!start) {
    const sinceLastRow: WaitingMovement = {
      date: last.due_date,
      counts_from: last.due_date,
      amount: 0,
      lowers: null,
      legacy: false,
    };
    return { ...firstPeriod(sinceLastRow, timeline), isBroken: false };
  }
  const month = Math.max(monthOf(start) + 1, monthDueAfter(last.due_date, due_day));
  const period = periodFrom(start, month, due_day, timeline);
  // For a payout that it had recorded, release 0.1 took a period to start a month back even after a new due day.
  return waiting.some((movement) => movement.legacy)
    ? { ...period, start: dayInMonth(month - 1, due_day) }
    : period;
}

/** Where the fold takes over from the given rows. */
export function resumeAfter(plan: Plan, closing: ScheduleFacts['closing']): Resumed | null {
  const { facts, timeline, given } = plan;
  if (!given) return null;
  const kept = given.rows.slice(0, countKept(given, closing?.on));
  const movements: WaitingMovement[] = [
    ...facts.movements.filter((movement) => (given.shownIn.get(movement) ?? Infinity) >= kept.length),
    ...[...given.prepaymentRows].flatMap(([index, movement]) => (index >= kept.length ? movement : [])),
  ];
  const last = kept.at(-1);
  if (!last) return { start: null, movements, isFinal: false };

  const period = periodAfter(kept, last, movements, timeline);
  const start = { rows: kept, state: stateAfter(plan, given, kept, last, period), period };
  const isWholeLegacy = Boolean(facts.given_rows?.legacy) && kept.length === given.rows.length;
  return { start, movements, isFinal: isWholeLegacy && (closing?.legacy ?? false) };
}
