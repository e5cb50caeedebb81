import type { Day } from '../money/days';
import type { Paise } from '../money/money';
import { RuleError } from '../rule-error';

export const REPAYMENT_MODES = ['full_emi', 'simple_interest', 'partial_interest'] as const;
export type RepaymentMode = (typeof REPAYMENT_MODES)[number];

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
}

export interface Terms extends ScheduleTerms {
  sanctioned_amount: Paise;
}

/** The last day of the study period, or null where full EMIs run from the start. */
export function studyEnd(terms: ScheduleTerms): Day | null {
  return terms.repayment_mode === 'full_emi' ? null : terms.moratorium_end;
}

export function inStudyPeriod(terms: ScheduleTerms, day: Day): boolean {
  return day <= (studyEnd(terms) ?? '');
}

export function sameSchedule(a: ScheduleTerms, b: ScheduleTerms): boolean {
  return (
    a.annual_rate === b.annual_rate &&
    a.tenure_months === b.tenure_months &&
    a.repayment_mode === b.repayment_mode &&
    a.due_day === b.due_day &&
    a.moratorium_end === b.moratorium_end &&
    a.partial_amount === b.partial_amount
  );
}

export function refuseTerm(field: keyof Terms, message: string): never {
  throw new RuleError('bad_terms', message, { field });
}

const isFromOneTo = (value: number, max: number) => Number.isInteger(value) && value >= 1 && value <= max;

export function checkTerms(terms: Terms): void {
  if (terms.sanctioned_amount <= 0)
    refuseTerm('sanctioned_amount', 'The sanctioned amount must be above zero');
  if (!isFromOneTo(terms.tenure_months, MAX_TENURE_MONTHS)) {
    refuseTerm('tenure_months', `The tenure must be from 1 to ${MAX_TENURE_MONTHS} months`);
  }
  if (!isFromOneTo(terms.due_day, 31)) refuseTerm('due_day', 'The due day must be from 1 to 31');
  if (terms.repayment_mode !== 'full_emi' && terms.moratorium_end === null) {
    refuseTerm('moratorium_end', 'A loan that pays only interest during study needs the date that this ends');
  }
  if (terms.repayment_mode === 'partial_interest' && terms.partial_amount === null) {
    refuseTerm('partial_amount', 'A partial-interest loan needs its agreed monthly amount');
  }
}
