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

  let firstDayBalance = BigInt(opening);
  let days = 0n;
  for (const { date, amount } of movements) {
    if (date === start) firstDayBalance += BigInt(amount);
    else days += BigInt(amount) * BigInt(rateDays(timeline, date, due));
  }
  const monthRate = byMonths ? termsOn(timeline, start).rate : 0;
  days += firstDayBalance * BigInt(rateDays(timeline, start, due) - monthRate * daysBetween(start, due));
  return mixedInterest(firstDayBalance * BigInt(monthRate), days);
}
