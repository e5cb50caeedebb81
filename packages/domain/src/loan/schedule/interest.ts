import { daysBetween, type Day, type Month } from '../../money/days';
import { daysInterest, mixedInterest, monthInterest } from '../../money/emi';
import type { Paise } from '../../money/money';
import { startsAfter, type TermSpan } from '../facts/changes';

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

/** The sum of each day's rate, from a day to the end of a period. It walks back, since the day is seldom far off. */
function rateDays(from: Day, { due, terms }: Period): number {
  let total = 0;
  let until = due;
  let span = terms;
  for (; span.before && span.from !== null && span.from > from; span = span.before) {
    total += span.rate * daysBetween(span.from, until);
    until = span.from;
  }
  return from < until ? total + span.rate * daysBetween(from, until) : total;
}

function rateOn(day: Day, terms: TermSpan): number {
  let span = terms;
  while (span.before && startsAfter(span, day)) span = span.before;
  return span.rate;
}

/**
 * By actual days, the sum of the days. By months, the first day's balance and rate earn exactly a month, and each
 * later change of either adds or takes off its own days.
 */
export function periodInterest(opening: Paise, movements: readonly DatedAmount[], period: Period): Paise {
  const { start, due, isBroken, terms } = period;
  const byMonths = terms.day_count === 'monthly' && !isBroken;
  if (movements.length === 0 && !startsAfter(terms, start)) {
    return byMonths
      ? monthInterest(opening, terms.rate)
      : daysInterest(opening, terms.rate * daysBetween(start, due));
  }

  const monthRate = byMonths ? rateOn(start, terms) : 0;
  const firstDay = {
    amount: opening,
    monthRate,
    rateDays: rateDays(start, period) - monthRate * daysBetween(start, due),
  };
  const earnings = [firstDay];
  for (const { date, amount } of movements) {
    if (date === start) firstDay.amount += amount;
    else earnings.push({ amount, monthRate: 0, rateDays: rateDays(date, period) });
  }
  return mixedInterest(earnings);
}
