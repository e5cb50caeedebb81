import type { Amended, Amendment, Terms } from '@edloan/domain';
import { announceChange } from '../../platform/changes';
import { batchWithin, type Batch } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { raiseAlerts } from '../alerts/raise';
import { detailsOf, type LoanDetails } from './details';
import { planWrite, type LoanWrite, type NewEvent } from './plan-write';
import { partiesOf, type LoanRecord } from './records';
import { accountEvents, givenSchedules, loanChanges, loans } from './tables';

/** The only code that writes a loan or its facts. It also tells the parties. The loans must be locked. */
export async function writeLoans(batch: Batch, planned: readonly LoanWrite[], now: Date): Promise<void> {
  const writes = planned.filter((write) => write.rows !== null);
  if (writes.length === 0) return;
  await batch.insert(
    loans,
    writes.flatMap(({ stored, rows }) => (rows && !stored ? { created_at: now, ...rows.loan } : [])),
  );
  await batch.update(
    loans,
    writes.flatMap(({ stored, rows }) =>
      rows && stored ? { revision: stored.revision + 1, ...rows.loan } : [],
    ),
  );
  await batch.insert(
    accountEvents,
    writes.flatMap(({ rows }) => rows?.events ?? []),
  );
  await batch.insert(
    loanChanges,
    writes.flatMap(({ rows }) => rows?.changes ?? []),
  );
  await batch.insert(
    givenSchedules,
    writes.flatMap(({ rows }) => rows?.schedules ?? []),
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
): Promise<Amended> {
  const { write, amended } = planWrite({ stored, details: detailsOf(stored), amendment, recordedBy }, now);
  await writeLoans(batchWithin(tx), [write], now);
  return amended;
}

/** Adds a sanctioned loan with no events, and gives its id. */
export async function openLoan(tx: Db, details: LoanDetails, terms: Terms, now: Date): Promise<string> {
  const { write } = planWrite({ details, amendment: { source: 'import', terms } }, now);
  await writeLoans(batchWithin(tx), [write], now);
  return write.id;
}
