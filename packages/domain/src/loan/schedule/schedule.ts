import { compareDays, dayInMonth, monthOf, type Day, type Month } from '../../money/days';
import { asPaise, type Paise } from '../../money/money';
import { latestTerms, timelineOf, type Timeline } from '../facts/changes';
import type { PrintedRow } from '../facts/facts';
import { readGivenRows } from '../given/read-given-rows';
import type { Reading } from '../given/reading';
import { resumeAfter } from '../given/resume';
import { NO_INTAKE, takeIn, takeInThrough, type Intake, type Waiting } from './intake';
import type { DatedAmount, Period } from './interest';
import { firstPeriod, Periods, type PeriodDates } from './periods';
import { isMonthly, plainRow, type ScheduleRow } from './rows';
import { inCountingOrder, type ScheduleFacts } from './schedule-facts';
import { closingRow, nextRow, tenureEnd, type FoldState } from './step';

export interface LoanSchedule {
  rows: ScheduleRow[];
  /** Prepayments, or parts of them, that lowered no balance and count as ordinary payments. */
  surplus: DatedAmount[];
  /** The month of row 1. Null before the first payout. */
  firstMonth: Month | null;
  /** The last due date that the tenure allows. Payouts never move it. */
  maturity: Day | null;
  /** The interest run up by the accrual day. Null where that is in a given row, which the fold does not work out. */
  accrued: Paise | null;
}

/** The facts, read once for any number of folds. */
export interface Plan {
  facts: ScheduleFacts;
  timeline: Timeline;
  given: Reading | null;
}

/** Where the fold begins: at the first payout, or after the given rows that still hold. */
export interface FoldStart {
  rows: ScheduleRow[];
  state: FoldState;
  period: PeriodDates;
}

export function planOf(facts: ScheduleFacts): Plan {
  const timeline = timelineOf(facts.terms, facts.changes);
  return { facts, timeline, given: facts.given_rows && readGivenRows(facts.given_rows, facts, timeline) };
}

function startAfresh({ timeline, given }: Plan, waiting: Waiting): FoldStart | null {
  const payout = waiting.movements.findLast((movement) => movement.amount > 0);
  if (!payout) return null;
  const period = firstPeriod(
    payout,
    timeline,
    given?.isLenders ? given.rows.find(isMonthly)?.due_date : undefined,
  );
  const [terms] = timeline;
  const state: FoldState = {
    seq: 0,
    balance: 0,
    deferred: 0,
    emi: null,
    firstMonth: period.month,
    endMonth: tenureEnd(period.month, terms),
    terms,
    estimated: given?.isLenders ?? false,
  };
  return { rows: [], state, period };
}

function pushPrepaymentRows(rows: ScheduleRow[], state: FoldState, intake: Intake, { terms }: Period): void {
  for (const { isPrepaymentRow, date, amount } of intake.movements) {
    if (!isPrepaymentRow) continue;
    const closing_balance = asPaise(Math.max((rows.at(-1)?.closing_balance ?? 0) + amount, 0));
    const principal = asPaise(-amount);
    const printed: PrintedRow = {
      seq: ++state.seq,
      due_date: date,
      amount: principal,
      interest: 0,
      principal,
      closing_balance,
    };
    rows.push(plainRow(printed, 'prepayment', terms.annual_rate));
  }
}

function maturityOf({ timeline, given }: Plan, rows: readonly ScheduleRow[], firstMonth: Month): Day {
  const terms = latestTerms(timeline);
  const lastMonth = tenureEnd(firstMonth, terms);
  const lastGiven = given?.reworkFrom === null ? given.rows.at(-1)?.due_date : undefined;
  if (lastGiven && monthOf(lastGiven) >= lastMonth) return lastGiven;
  const last = rows.findLast((row) => isMonthly(row) && monthOf(row.due_date) <= lastMonth);
  return last && monthOf(last.due_date) === lastMonth ? last.due_date : dayInMonth(lastMonth, terms.due_day);
}

/** Where a fold stops, and the day for which it also notes the interest run up since the last due date. */
interface Stops {
  closing: ScheduleFacts['closing'];
  accrualDay?: Day;
}

/** Folds the facts into rows, a period at a time. */
export function foldSchedule(plan: Plan, stops: Stops = { closing: plan.facts.closing }): LoanSchedule {
  const { facts } = plan;
  const resumed = resumeAfter(plan, stops.closing);
  const waiting: Waiting = {
    movements: [...(resumed?.movements ?? facts.movements)].sort(inCountingOrder).reverse(),
    adjustments: [...facts.adjustments].sort((a, b) => compareDays(b.date, a.date)),
    surplus: [...(plan.given?.surplus ?? [])],
  };
  const start = resumed?.start ?? startAfresh(plan, waiting);
  const rows = start?.rows ?? [];
  const accrued = start && foldFrom(start, waiting, plan.timeline, stops, resumed?.isFinal ?? false);

  for (const { date, amount, isPrepaymentRow } of waiting.movements) {
    if (amount < 0 && !isPrepaymentRow) waiting.surplus.push({ date, amount: asPaise(-amount) });
  }
  for (const { date, principal } of waiting.adjustments) {
    if (principal < 0) waiting.surplus.push({ date, amount: asPaise(-principal) });
  }
  const firstMonth = start?.state.firstMonth ?? null;
  const maturity = firstMonth === null ? null : maturityOf(plan, rows, firstMonth);
  return { rows, surplus: waiting.surplus, firstMonth, maturity, accrued };
}

const raisesBalance = (waiting: Waiting) =>
  waiting.movements.some(({ amount }) => amount > 0) ||
  waiting.adjustments.some(({ principal }) => principal > 0);

/** Adds the rows, and gives the interest run up by the accrual day if that falls in one of them. */
function foldFrom(
  start: FoldStart,
  waiting: Waiting,
  timeline: Timeline,
  { closing, accrualDay }: Stops,
  closesAtOnce: boolean,
): Paise | null {
  const { rows, state } = start;
  const periods = new Periods(timeline, start.period, rows.findLast(isMonthly)?.due_date);
  const lastGiven = rows.at(-1)?.due_date;
  let pendingDay = accrualDay && (!lastGiven || lastGiven <= accrualDay) ? accrualDay : null;
  let accrued: Paise | null = null;

  while (state.balance > 0 || state.deferred > 0 || raisesBalance(waiting)) {
    const period = periods.next();
    if (pendingDay && period.due > pendingDay) {
      const copy = { movements: waiting.movements, adjustments: [...waiting.adjustments], surplus: [] };
      accrued = closingRow(
        state,
        takeInThrough(copy, pendingDay, period, state),
        period,
        pendingDay,
      ).interest;
      pendingDay = null;
    }
    const closesOn = closing && (closesAtOnce || period.due > closing.on) ? closing.on : null;
    const intake = closesOn
      ? takeInThrough(waiting, closesOn, period, state)
      : takeIn(waiting, period, state);
    if (intake !== NO_INTAKE) {
      state.estimated ||= intake.adjusted !== 0;
      pushPrepaymentRows(rows, state, intake, period);
    }
    if (closesOn) {
      const row = closingRow(state, intake, period, closesOn);
      if (row.amount > 0 || row.prepaid > 0 || row.adjusted !== 0) rows.push(row);
      break;
    }
    rows.push(nextRow(state, intake, period));
  }
  return pendingDay ? 0 : accrued;
}

export const buildSchedule = (facts: ScheduleFacts): LoanSchedule => foldSchedule(planOf(facts));
