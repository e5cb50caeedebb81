import type { Day } from '../../money/days';
import type { Paise } from '../../money/money';

export const REPAYMENT_MODES = ['full_emi', 'simple_interest', 'partial_interest'] as const;
export type RepaymentMode = (typeof REPAYMENT_MODES)[number];

export const DAY_COUNTS = ['monthly', 'actual_365'] as const;
export type DayCount = (typeof DAY_COUNTS)[number];

export const LOAN_STATUSES = ['sanctioned', 'active', 'closed'] as const;
export type LoanStatus = (typeof LOAN_STATUSES)[number];

export const MAX_TENURE_MONTHS = 600;

/** The terms that shape a schedule. */
export interface ScheduleTerms {
  annual_rate: string;
  /** Counts every instalment, the study period's too. */
  tenure_months: number;
  repayment_mode: RepaymentMode;
  due_day: number;
  moratorium_end: Day | null;
  partial_amount: Paise | null;
  day_count: DayCount;
  first_due_date: Day | null;
}

export const SCHEDULE_TERMS = [
  'annual_rate',
  'tenure_months',
  'repayment_mode',
  'due_day',
  'moratorium_end',
  'partial_amount',
  'day_count',
  'first_due_date',
] as const satisfies (keyof ScheduleTerms)[];

export interface Terms extends ScheduleTerms {
  sanctioned_amount: Paise;
}

type StudyTerms = Pick<ScheduleTerms, 'repayment_mode' | 'moratorium_end'>;

/** The last day of the study period, or null where full EMIs run from the start. */
export function studyEnd(terms: StudyTerms): Day | null {
  return terms.repayment_mode === 'full_emi' ? null : terms.moratorium_end;
}

export function inStudyPeriod(terms: StudyTerms, day: Day): boolean {
  const end = studyEnd(terms);
  return end !== null && day <= end;
}
