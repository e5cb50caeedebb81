import { isAnyOf, type Batch } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { announceChange } from '../../platform/changes';
import { raiseAlerts } from '../alerts/raise';
import { activityAlert } from '../loans/alerts';
import { partiesOf, selectLoans, type LoanRecord } from '../loans/records';
import { loanNumberKey, loans } from '../loans/tables';
import type { LoanDetails, NewEvent, planAmendment } from './ledger';
import { accountEvents } from './tables';

export interface LoanWrite {
  id: string;
  /** Left out for a new loan; otherwise as it was read under the batch's lock. */
  stored?: LoanRecord;
  details: LoanDetails;
  plan: ReturnType<typeof planAmendment>;
  /** The new events that the parties are told of. */
  alerting: NewEvent[];
}

/** The loans with these upper-case numbers, as they stand, without a lock. */
export const readLoans = (db: Db, numberKeys: string[]): Promise<LoanRecord[]> =>
  selectLoans(db).where(isAnyOf(loanNumberKey, numberKeys));

/** `lockLoan` for many. Every writer of several loans takes them in id order, so none waits in a circle. */
export async function lockLoans(tx: Db, numberKeys: string[]): Promise<LoanRecord[]> {
  const locked = await tx
    .select({ id: loans.id })
    .from(loans)
    .where(isAnyOf(loanNumberKey, numberKeys))
    .orderBy(loans.id)
    .for('no key update');
  const ids = locked.map(({ id }) => id);
  return ids.length > 0 ? selectLoans(tx).where(isAnyOf(loans.id, ids)) : [];
}

/** `openLoan` and `amendLoan` for many, in a few statements. */
export async function writeLoans(batch: Batch, writes: LoanWrite[], now: Date): Promise<void> {
  if (writes.length === 0) return;
  const columnsOf = ({ id, details, plan }: LoanWrite) => ({ id, ...details, ...plan.loanColumns });
  await batch.insert(
    loans,
    writes.flatMap((write) => (write.stored ? [] : { ...columnsOf(write), created_at: now })),
  );
  await batch.update(
    loans,
    writes.flatMap((write) =>
      write.stored ? { ...columnsOf(write), revision: write.stored.revision + 1 } : [],
    ),
  );
  await batch.insert(
    accountEvents,
    writes.flatMap(({ plan }) => plan.eventRows),
  );
  await raiseAlerts(
    batch.tx,
    writes.flatMap(({ id, details, alerting }) =>
      alerting.map((event) => activityAlert({ id, ...details }, event)),
    ),
    now,
  );
  // Someone who has just been taken off a loan must stop seeing it too.
  const parties = writes.flatMap(({ details, stored }) => [
    ...partiesOf(details),
    ...partiesOf(stored ?? details),
  ]);
  await announceChange(batch.tx, [...new Set(parties)]);
}
