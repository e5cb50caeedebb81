import {
  addDays,
  indiaMidnight,
  REMINDER_DAYS,
  scheduleOf,
  type Amended,
  type LoanFacts,
} from '@edloan/domain';
import { businessDay } from '../../platform/clock';
import type { LoanDetails } from './details';
import type { LoanRecord } from './records';
import { storeRow } from './stored-rows';

interface AmendedLoan {
  id: string;
  stored?: LoanRecord;
  details: LoanDetails;
  before: LoanFacts;
  amended: Amended;
  told: readonly { narration: string }[];
  /** The officer, for a staff entry. */
  recordedBy: string | null;
}

// 09:00 comes to the earliest zone on the day before it does in India.
const REMINDER_LEAD_DAYS = Math.max(...REMINDER_DAYS) + 1;

function loanRow({ id, details, amended }: AmendedLoan, now: Date) {
  const { facts, folded } = amended;
  const today = businessDay(now);
  const rows = facts.closing ? [] : (folded?.schedule ?? scheduleOf(facts)).rows;
  const nextDueOn = rows.find((row) => row.due_date >= today)?.due_date;
  return {
    id,
    ...details,
    ...facts.terms,
    filed_terms: facts.filed_terms,
    lender_balances: facts.balances.length > 0 ? [...facts.balances] : null,
    closed_on: facts.closing?.on ?? null,
    closing_reported: facts.closing?.reported ?? null,
    remind_at: nextDueOn ? new Date(indiaMidnight(addDays(nextDueOn, -REMINDER_LEAD_DAYS))) : null,
    remind_planned_at: now,
    updated_at: now,
  };
}

function eventRows({ id, before, amended, told, recordedBy }: AmendedLoan, at: Date) {
  return amended.added.map(({ event, told: place }, index) => ({
    loan_id: id,
    position: before.events.length + index,
    at,
    reference: event.reference,
    kind: event.kind,
    date: event.date,
    amount: event.amount,
    narration: told[place]?.narration ?? '',
    reverses: event.reverses ?? null,
    lowers: event.lowers ?? null,
    source: event.source,
    recorded_by: recordedBy,
    replaces: event.entry < before.events.length ? event.entry : null,
    cancels: event.cancels ?? null,
    counts_from: event.counts_from ?? null,
  }));
}

function changeRows({ id, before, amended }: AmendedLoan, at: Date) {
  return amended.addedChanges.map((change, index) => ({
    loan_id: id,
    position: before.changes.length + index,
    at,
    effective_from: change.effective_from,
    noticed_on: change.noticed_on ?? null,
    annual_rate: change.annual_rate ?? null,
    tenure_months: change.tenure_months ?? null,
    repayment_mode: change.repayment_mode ?? null,
    due_day: change.due_day ?? null,
    moratorium_end: change.moratorium_end ?? null,
    partial_amount: change.partial_amount ?? null,
    day_count: change.day_count ?? null,
    first_due_date: change.first_due_date ?? null,
    emi: change.emi ?? null,
    held_due_date: change.held_due_date ?? null,
  }));
}

function scheduleRows({ id, stored, amended }: AmendedLoan, at: Date) {
  const given = amended.hasNewRows ? amended.facts.given_rows : null;
  return given
    ? [{ loan_id: id, position: (stored?.schedule_position ?? -1) + 1, at, rows: given.rows.map(storeRow) }]
    : [];
}

/** What an amended loan puts in each table. */
export const rowsToWrite = (loan: AmendedLoan, now: Date) => ({
  loan: loanRow(loan, now),
  events: eventRows(loan, now),
  changes: changeRows(loan, now),
  schedules: scheduleRows(loan, now),
});

export type RowsToWrite = ReturnType<typeof rowsToWrite>;
