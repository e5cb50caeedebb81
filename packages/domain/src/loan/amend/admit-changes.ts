import { dayInMonth, laterDay, monthOf, type Day } from '../../money/days';
import {
  changesInForce,
  startsAfter,
  termsOn,
  timelineOf,
  type NewTerms,
  type TermChange,
} from '../facts/changes';
import type { LoanFacts } from '../facts/facts';
import { SCHEDULE_TERMS, type ScheduleTerms } from '../facts/terms';
import { scheduleOf } from '../position';
import { monthDueAfter } from '../schedule/periods';
import { isMonthly, rowsDueBy } from '../schedule/rows';
import type { Note, ToldChange } from './amendment';

const CHANGEABLE = [...SCHEDULE_TERMS, 'emi'] as const;

export const sameTerms = (a: ScheduleTerms, b: ScheduleTerms): boolean =>
  SCHEDULE_TERMS.every((name) => a[name] === b[name]);

/** Those of the told changes that are new, or that update the one known for their date. */
export function admitDatedChanges(known: readonly TermChange[], told: readonly ToldChange[]): TermChange[] {
  if (told.length === 0) return [];
  const latestOn = new Map<Day | null, TermChange>();
  for (const change of known) if (!change.noticed_on) latestOn.set(change.effective_from, change);
  return told.flatMap((change) => {
    const given: TermChange = change;
    const before = latestOn.get(change.effective_from);
    const terms = CHANGEABLE.flatMap((name) => (given[name] == null ? [] : [[name, given[name]] as const]));
    const added: TermChange = { effective_from: change.effective_from, ...Object.fromEntries(terms) };
    const isKnown = before ? CHANGEABLE.every((name) => before[name] === added[name]) : terms.length === 0;
    latestOn.set(change.effective_from, added);
    return isKnown ? [] : added;
  });
}

/** An update replaces the whole of its date's change, which a lender that sends one term a row would not expect. */
export function notesOnUpdates(known: readonly TermChange[], added: readonly TermChange[]): Note[] {
  return added.flatMap((change) => {
    const { effective_from } = change;
    const replaced = known.findLast((each) => !each.noticed_on && each.effective_from === effective_from);
    const dropped = CHANGEABLE.filter((name) => replaced?.[name] !== undefined && change[name] === undefined);
    if (change.noticed_on || !effective_from || dropped.length === 0) return [];
    const message = `This replaces the change already loaded for its date, whose ${dropped.join(' and ')} no longer applies. To keep that, give all of a date's terms in one row`;
    return { message, subject: { effective_from } };
  });
}

/** The loans file's values that are neither what it last said, nor in force, nor about to be. */
function unexplainedTerms(facts: LoanFacts, filed: ScheduleTerms, today: Day): NewTerms {
  const lastFiled = facts.filed_terms ?? facts.terms;
  const timeline = timelineOf(facts.terms, facts.changes);
  const inForce = termsOn(timeline, today);
  const terms = SCHEDULE_TERMS.flatMap((name) => {
    const coming = timeline.find((span) => startsAfter(span, today) && span.change?.[name] !== undefined);
    const isKnown = [null, lastFiled[name], inForce[name], coming?.[name]].includes(filed[name]);
    return isKnown ? [] : [[name, filed[name]] as const];
  });
  return Object.fromEntries(terms);
}

/** The change that a loans file makes without a date. It applies from the first row not yet due. */
export function undatedChange(facts: LoanFacts, filed: ScheduleTerms, today: Day): TermChange | null {
  const terms = unexplainedTerms(facts, filed, today);
  if (Object.keys(terms).length === 0) return null;
  const rows = scheduleOf(facts).rows.filter(isMonthly);
  const { tenure_months } = termsOn(timelineOf(facts.terms, facts.changes), today);
  // After a prepayment, a lender's file often gives the shorter count of rows as the tenure.
  const isShortened = rows.length > 0 && rows.length < tenure_months;
  if (isShortened && Math.abs(filed.tenure_months - rows.length) <= 1) delete terms.tenure_months;
  const names = SCHEDULE_TERMS.filter((name) => name in terms);
  if (names.length === 0) return null;

  const fallen = rowsDueBy(rows, today);
  const lastDue = fallen.at(-1)?.due_date ?? null;
  // It must also come after any change that has set the same term since.
  const effective_from = changesInForce(facts.changes).reduce(
    (day: Day | null, { effective_from: from, ...set }) => {
      const isRival = from !== null && from <= today && names.some((name) => set[name] !== undefined);
      return isRival ? laterDay(day ?? from, from) : day;
    },
    lastDue,
  );
  const change: TermChange = { ...terms, effective_from, noticed_on: today };

  const coming = rows[fallen.length];
  if (coming && (terms.due_day !== undefined || terms.first_due_date !== undefined)) {
    const moved = lastDue
      ? dayInMonth(Math.max(monthOf(lastDue) + 1, monthDueAfter(lastDue, filed.due_day)), filed.due_day)
      : scheduleOf({ ...facts, given_rows: null, changes: [...facts.changes, change] }).rows[0]?.due_date;
    if (moved && moved <= today) change.held_due_date = coming.due_date;
  }
  return change;
}
