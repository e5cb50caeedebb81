import { addDays, indiaMidnight, REMINDER_DAYS, type Amendment, type Terms } from '@edloan/domain';
import { announceChange } from '../../platform/changes';
import { batchWithin, type Batch } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { raiseAlerts } from '../alerts/raise';
import { detailsOf, planWrite, type LoanDetails, type LoanWrite, type NewEvent } from './plan-write';
import { partiesOf, type LoanRecord } from './records';
import { storeRow } from './stored-rows';
import { accountEvents, givenSchedules, loanChanges, loans } from './tables';

// 09:00 comes to the earliest zone on the day before it does in India.
const REMINDER_LEAD_DAYS = Math.max(...REMINDER_DAYS) + 1;

function loanRow({ id, details, amended, nextDueOn }: LoanWrite, now: Date) {
  const { facts } = amended;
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

function eventRows({ id, before, amended, told, recordedBy }: LoanWrite, at: Date) {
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

function changeRows({ id, before, amended }: LoanWrite, at: Date) {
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

function scheduleRows({ id, stored, amended }: LoanWrite, at: Date) {
  const given = amended.hasNewRows ? amended.facts.given_rows : null;
  return given
    ? [{ loan_id: id, position: (stored?.given?.position ?? -1) + 1, at, rows: given.rows.map(storeRow) }]
    : [];
}

/** The only code that writes a loan or its facts. It also tells the parties. The loans must be locked. */
export async function writeLoans(batch: Batch, planned: readonly LoanWrite[], now: Date): Promise<void> {
  const writes = planned.filter((write) => write.changed);
  if (writes.length === 0) return;
  await batch.insert(
    loans,
    writes.flatMap((write) => (write.stored ? [] : { created_at: now, ...loanRow(write, now) })),
  );
  await batch.update(
    loans,
    writes.flatMap((write) =>
      write.stored ? { revision: write.stored.revision + 1, ...loanRow(write, now) } : [],
    ),
  );
  await batch.insert(
    accountEvents,
    writes.flatMap((write) => eventRows(write, now)),
  );
  await batch.insert(
    loanChanges,
    writes.flatMap((write) => changeRows(write, now)),
  );
  await batch.insert(
    givenSchedules,
    writes.flatMap((write) => scheduleRows(write, now)),
  );
  await raiseAlerts(
    batch.tx,
    writes.flatMap((write) => write.alerts),
    now,
  );
  // Someone who has just been taken off a loan must stop seeing it too.
  const parties = writes.flatMap(({ details, stored }) => [
    ...partiesOf(details),
    ...partiesOf(stored ?? details),
  ]);
  await announceChange(batch.tx, [...new Set(parties)]);
}

/** Amends one loan that the transaction has locked. */
export async function writeAmendment(
  tx: Db,
  stored: LoanRecord,
  { recordedBy, ...amendment }: Amendment<NewEvent> & { recordedBy?: string | null },
  now: Date,
): Promise<LoanWrite['amended']> {
  const write = planWrite({ stored, details: detailsOf(stored), amendment, recordedBy }, now);
  await writeLoans(batchWithin(tx), [write], now);
  return write.amended;
}

/** Adds a sanctioned loan with no events, and gives its id. */
export async function openLoan(tx: Db, details: LoanDetails, terms: Terms, now: Date): Promise<string> {
  const write = planWrite({ details, amendment: { source: 'import', terms } }, now);
  await writeLoans(batchWithin(tx), [write], now);
  return write.id;
}
