import { addDays, type Day } from '../../money/days';
import { asPaise, type Paise } from '../../money/money';
import { inStudyPeriod } from '../facts/terms';
import type { DatedAmount, Period } from './interest';
import { inCountingOrder, type Movement, type ScheduleFacts } from './schedule-facts';

/** A movement that no row has taken in yet. */
export interface WaitingMovement extends Movement {
  /** A prepayment that the lender printed as a row of its own, which stays a row when those around it are reworked. */
  isPrepaymentRow?: boolean;
}

/** The facts that one period takes in. */
export interface Intake {
  /** Each prepayment is cut down to the balance that there was to repay. */
  movements: readonly WaitingMovement[];
  disbursed: Paise;
  /** All that the movements took off the balance, and the part of it that has no row of its own. */
  repaid: Paise;
  prepaid: Paise;
  lowersEmi: boolean;
  /** What the lender's balance moved the principal by, and the part of that which was deferred interest. */
  adjusted: Paise;
  capitalised: Paise;
}

export const NO_INTAKE: Intake = {
  movements: [],
  disbursed: 0,
  repaid: 0,
  prepaid: 0,
  lowersEmi: false,
  adjusted: 0,
  capitalised: 0,
};

/** The facts still to come. Each list has its earliest last. */
export interface Waiting {
  movements: WaitingMovement[];
  adjustments: ScheduleFacts['adjustments'][number][];
  /** Money meant for the principal that found none to repay. It counts as an ordinary payment. */
  surplus: DatedAmount[];
}

interface Balances {
  balance: Paise;
  deferred: Paise;
}

const hasMovement = ({ movements }: Waiting, until: Day) =>
  movements.length > 0 && (movements.at(-1)?.counts_from ?? until) < until;
const hasAdjustment = ({ adjustments }: Waiting, until: Day) =>
  adjustments.length > 0 && (adjustments.at(-1)?.date ?? until) < until;

/** Takes a period's facts off `waiting`. */
export function takeIn(waiting: Waiting, period: Period, before: Balances): Intake {
  return hasMovement(waiting, period.due) || hasAdjustment(waiting, period.due)
    ? takeBefore(waiting, period.due, period, before)
    : NO_INTAKE;
}

/** A closing takes in all up to its day, however late staff recorded it. */
export function takeInThrough(waiting: Waiting, day: Day, period: Period, before: Balances): Intake {
  waiting.movements = waiting.movements
    .map((movement) => ({ ...movement, counts_from: movement.date }))
    .sort(inCountingOrder)
    .reverse();
  return takeBefore(waiting, addDays(day, 1), period, before);
}

function takeBefore(waiting: Waiting, until: Day, period: Period, before: Balances): Intake {
  const movements: WaitingMovement[] = [];
  const intake = { ...NO_INTAKE, movements };
  // Outside the study period, deferred interest is capitalised on the first day, and can be prepaid with the rest.
  let balance = before.balance + (inStudyPeriod(period.terms, period.due) ? 0 : before.deferred);
  /** As much of a signed amount as the balance can bear. */
  function apply(date: Day, amount: Paise, keepsSurplus = true): Paise {
    const applied = Math.max(amount, -balance);
    if (applied !== amount && keepsSurplus) waiting.surplus.push({ date, amount: asPaise(applied - amount) });
    balance += applied;
    return asPaise(applied + 0);
  }

  for (let next; (next = hasMovement(waiting, until) && waiting.movements.pop());) {
    const amount = apply(next.date, next.amount, !next.isPrepaymentRow);
    if (amount === 0) continue;
    movements.push(amount === next.amount ? next : { ...next, amount });
    if (amount > 0) intake.disbursed += amount;
    else intake.repaid -= amount;
    if (amount < 0 && !next.isPrepaymentRow) intake.prepaid -= amount;
    intake.lowersEmi ||= next.lowers === 'emi';
  }
  for (let next; (next = hasAdjustment(waiting, until) && waiting.adjustments.pop());) {
    intake.adjusted += apply(next.date, next.principal);
    intake.capitalised = asPaise(Math.min(intake.capitalised + next.capitalised, before.deferred));
  }
  return intake;
}
