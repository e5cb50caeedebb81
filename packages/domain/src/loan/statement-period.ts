import { addDays, addMonths, dayInMonth, formatDay, indiaDay, isDay, yearOf, type Day } from '../money/days';
import type { FieldProblems } from '../rule-error';

export const DOCUMENT_KINDS = ['statement', 'amortisation'] as const;

export interface StatementPeriod {
  period_from: Day;
  period_to: Day;
}

/** A period as a form holds it, where either end may be blank. */
export type TypedPeriod = Record<keyof StatementPeriod, string>;

export const hasBothDays = (period: TypedPeriod): period is StatementPeriod =>
  isDay(period.period_from) && isDay(period.period_to);

export function statementPeriodProblems(
  period: StatementPeriod,
  today: Day,
): FieldProblems<keyof StatementPeriod> {
  const { period_from: from, period_to: to } = period;
  if (from > to) return { period_from: 'The start date must be on or before the end date' };
  if (to > today) return { period_to: 'The end date cannot be in the future' };
  if (to >= addMonths(from, 12)) return { period_to: 'A statement can cover at most 12 months' };
  return {};
}

export function lastThreeMonths(today: Day): StatementPeriod {
  return { period_from: addDays(addMonths(today, -3), 1), period_to: today };
}

/** The latest April-to-March year that has ended. */
export function lastFinancialYear(today: Day): StatementPeriod {
  const endYear = yearOf(today) - (today.slice(5) < '04-01' ? 1 : 0);
  const march = endYear * 12 + 2;
  return { period_from: dayInMonth(march - 11, 1), period_to: dayInMonth(march, 31) };
}

/** `7 Oct 2026 to 6 Jan 2027` */
export const formatPeriod = ({ period_from, period_to }: StatementPeriod): string =>
  `${formatDay(period_from)} to ${formatDay(period_to)}`;

/** The name that a document is saved under, wherever it is downloaded. */
export function documentFileName(document: {
  period_from: Day | null;
  period_to: Day | null;
  generated_at: string;
}): string {
  const { period_from, period_to, generated_at } = document;
  return period_from && period_to
    ? `Statement ${formatPeriod({ period_from, period_to })}.pdf`
    : `Amortisation schedule ${formatDay(indiaDay(Date.parse(generated_at)))}.pdf`;
}
