import { dateOf, dayInMonth, formatDay, monthOf, type Day } from '../../money/days';
import { formatRupees } from '../../money/money';
import { RuleError } from '../../rule-error';
import { latestTerms, type TermChange, type Timeline } from '../facts/changes';
import { MAX_TENURE_MONTHS, studyEnd, type ScheduleTerms, type Terms } from '../facts/terms';
import { isMonthly } from '../schedule/rows';
import type { LoanSchedule } from '../schedule/schedule';
import type { Note } from './amendment';

const subjectOf = (field: keyof Terms | 'emi', change?: TermChange | null) =>
  change?.effective_from && !change.noticed_on ? { field, effective_from: change.effective_from } : { field };

export function refuseTerm(field: keyof Terms | 'emi', message: string, change?: TermChange | null): never {
  throw new RuleError('bad_terms', message, subjectOf(field, change));
}

const isFromOneTo = (value: number, max: number) => Number.isInteger(value) && value >= 1 && value <= max;

function checkScheduleTerms(terms: ScheduleTerms, change: TermChange | null): void {
  if (!isFromOneTo(terms.tenure_months, MAX_TENURE_MONTHS)) {
    refuseTerm('tenure_months', `The tenure must be from 1 to ${MAX_TENURE_MONTHS} months`, change);
  }
  if (!isFromOneTo(terms.due_day, 31)) refuseTerm('due_day', 'The due day must be from 1 to 31', change);
  if (terms.repayment_mode !== 'full_emi' && terms.moratorium_end === null) {
    refuseTerm(
      'moratorium_end',
      'A loan that pays only interest during study needs the date that this ends',
      change,
    );
  }
  if (terms.repayment_mode === 'partial_interest' && terms.partial_amount === null) {
    refuseTerm('partial_amount', 'A partial-interest loan needs its agreed monthly amount', change);
  }
  if (change?.emi !== undefined && change.emi <= 0) refuseTerm('emi', 'The EMI must be above zero', change);
  const first = terms.first_due_date;
  const isNewlySet = change === null || change.first_due_date !== undefined;
  if (first && isNewlySet && first !== dayInMonth(monthOf(first), terms.due_day)) {
    refuseTerm(
      'first_due_date',
      `It is on day ${dateOf(first)}, but the loan's due day is ${terms.due_day}`,
      change,
    );
  }
}

/** What must hold of the terms at all times, whatever has been paid out. */
export function checkTerms(terms: Terms, timeline: Timeline): void {
  if (terms.sanctioned_amount <= 0)
    refuseTerm('sanctioned_amount', 'The sanctioned amount must be above zero');
  for (const span of timeline) checkScheduleTerms(span, span.change);
}

/** A new tenure must leave a row after its date, and the study period must leave an EMI. */
export function checkRowsLeft(
  added: readonly TermChange[],
  timeline: Timeline,
  { firstMonth, maturity }: LoanSchedule,
): void {
  if (firstMonth === null || maturity === null) return;
  const terms = latestTerms(timeline);
  for (const change of added) {
    if (change.tenure_months === undefined || change.effective_from === null) continue;
    const lastDue = dayInMonth(firstMonth + change.tenure_months - 1, terms.due_day);
    if (lastDue > (change.noticed_on ?? change.effective_from)) continue;
    const message = `A tenure of ${change.tenure_months} months would end on ${formatDay(lastDue)}, and leave no instalment. It counts every instalment from the first`;
    refuseTerm('tenure_months', message, change);
  }
  const lastStudyDay = studyEnd(terms);
  if (lastStudyDay !== null && maturity <= lastStudyDay) {
    const cause = added.findLast(
      (change) => change.moratorium_end ?? change.tenure_months ?? change.repayment_mode,
    );
    refuseTerm(
      'moratorium_end',
      `The study period must end before the last due date, ${formatDay(maturity)}`,
      cause,
    );
  }
}

export function notesOnChanges(
  added: readonly TermChange[],
  { rows }: LoanSchedule,
  openedOn: Day | null,
): Note[] {
  const notes: Note[] = [];
  const dated = added.filter((change) => !change.noticed_on);
  const [earliest] = dated.flatMap((change) => change.effective_from ?? []).sort();
  if (openedOn && earliest && earliest > openedOn) {
    const message =
      "No change is dated on or before the first disbursement, so the loans file's values were taken as the opening terms";
    notes.push({ message, subject: { effective_from: earliest } });
  }
  const last = rows.findLast(isMonthly);
  const cause = last && dated.findLast((change) => change.emi === last.emi);
  if (cause?.emi && last && last.amount > 2 * cause.emi) {
    const message = `This EMI leaves a last instalment of ${formatRupees(last.amount)}. Give the longer tenure with it`;
    notes.push({ message, subject: subjectOf('emi', cause) });
  }
  return notes;
}
