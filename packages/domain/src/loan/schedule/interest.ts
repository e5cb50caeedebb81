import { daysBetween, earlierDay, laterDay, type Day, type Month } from '../../money/days';
import { daysInterest, mixedInterest, monthInterest } from '../../money/emi';
import type { Paise } from '../../money/money';
import { spanIndexOn, startsAfter, termsOn, type TermSpan, type Timeline } from '../facts/changes';

/** The days from `start` to the day before `due`. */
export interface Period {
  start: Day;
  due: Day;
  month: Month;
  /** A first period that does not start a month before its due date. */
  isBroken: boolean;
  /** Those in force on its last day. */
  terms: TermSpan;
  /** The lender's own EMI, if a change in this period gave one. */
  lenderEmi?: Paise | null;
}

/** A rise or a fall in the balance. */
export interface DatedAmount {
  date: Day;
  amount: Paise;
}

/** The sum of each day's rate, from one day up to the day before another. */
function rateDays(timeline: Timeline, from: Day, to: Day): number {
  let total = 0;
  let index = spanIndexOn(timeline, from);
  for (let span = timeline[index], day = from; span && day < to; span = timeline[++index]) {
    const until = laterDay(day, earlierDay(timeline[index + 1]?.from ?? to, to));
    total += span.rate * daysBetween(day, until);
    day = until;
  }
  return total;
}

/**
 * By actual days, the sum of the days. By months, the first day's balance and rate earn exactly a month, and each
 * later change of either adds or takes off its own days.
 */
export function periodInterest(
  opening: Paise,
  movements: readonly DatedAmount[],
  { start, due, isBroken, terms }: Period,
  timeline: Timeline,
): Paise {
  const byMonths = terms.day_count === 'monthly' && !isBroken;
  if (movements.length === 0 && !startsAfter(terms, start)) {
    return byMonths
      ? monthInterest(opening, terms.rate)
      : daysInterest(opening, terms.rate * daysBetween(start, due));
  }

  const monthRate = byMonths ? termsOn(timeline, start).rate : 0;
  const firstDay = {
    amount: opening,
    monthRate,
    rateDays: rateDays(timeline, start, due) - monthRate * daysBetween(start, due),
  };
  const earnings = [firstDay];
  for (const { date, amount } of movements) {
    if (date === start) firstDay.amount += amount;
    else earnings.push({ amount, monthRate: 0, rateDays: rateDays(timeline, date, due) });
  }
  return mixedInterest(earnings);
}
