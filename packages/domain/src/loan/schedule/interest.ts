import { dayNumber, daysBetween, type Day, type Month } from '../../money/days';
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
  /** Whether they are those of the period before, as most are. */
  keepsTerms?: boolean;
  /** The lender's own EMI, if a change in this period gave one. */
  lenderEmi?: Paise | null;
}

/** A rise or a fall in the balance. */
export interface DatedAmount {
  date: Day;
  amount: Paise;
}

/** The sum of each day's rate, from a day to the end of a period. It walks back, since the day is seldom far off. */
function rateDays(from: number, end: number, terms: TermSpan): number {
  let total = 0;
  let until = end;
  for (let span: TermSpan | null = terms; span && until > from; span = span.before) {
    const since = span.before && span.from ? Math.max(dayNumber(span.from), from) : from;
    total += span.rate * (until - since);
    until = since;
  }
  return total;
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
  if (movements.length > 0 || !period.keepsTerms)
    return changingInterest(opening, movements, period, byMonths);
  return byMonths
    ? monthInterest(opening, terms.rate)
    : daysInterest(opening, terms.rate * daysBetween(start, due));
}

function changingInterest(
  opening: Paise,
  movements: readonly DatedAmount[],
  { start, due, terms }: Period,
  byMonths: boolean,
): Paise {
  const from = dayNumber(start);
  const end = dayNumber(due);
  const monthRate = byMonths ? rateOn(start, terms) : 0;
  const firstDay = {
    amount: opening,
    monthRate,
    rateDays: rateDays(from, end, terms) - monthRate * (end - from),
  };
  const earnings = [firstDay];
  for (const { date, amount } of movements) {
    if (date === start) firstDay.amount += amount;
    else earnings.push({ amount, monthRate: 0, rateDays: rateDays(dayNumber(date), end, terms) });
  }
  return mixedInterest(earnings);
}
