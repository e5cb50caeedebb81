import { MINUTE_MS } from '@edloan/domain';
import { and, eq, gt, inArray, or } from 'drizzle-orm';
import { announceChange } from '../../platform/changes';
import type { Db } from '../../platform/database/database';
import { alerts } from '../alerts/tables';
import { preferenceChanges } from '../customers/tables';
import { partiesOf } from '../loans/records';
import { loans } from '../loans/tables';

const BATCH_SIZE = 200;
/** More than servers' clocks differ by, and than a run of the job lasts. */
const CLOCK_MARGIN_MS = 60 * MINUTE_MS;

async function followBatch(tx: Db, now: Date): Promise<number> {
  const { serial, customer_id } = preferenceChanges;
  const claimed = tx
    .select({ serial })
    .from(preferenceChanges)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const changes = await tx
    .delete(preferenceChanges)
    .where(inArray(serial, claimed))
    .returning({ customer_id });
  if (changes.length === 0) return 0;

  const ids = changes.map((change) => change.customer_id);
  const theirs = or(inArray(loans.customer_id, ids), inArray(loans.co_applicant_id, ids));
  // In id order, as the import takes them; and all, since another server may be planning one by the old settings.
  await tx.select({ id: loans.id }).from(loans).where(theirs).orderBy(loans.id).for('no key update');
  await tx
    .update(loans)
    .set({ remind_at: now, remind_planned_at: now })
    .where(and(theirs, gt(loans.remind_at, now)));
  return changes.length;
}

/** Has the reminders planned afresh for each customer who has a new zone or new settings. */
export async function followPreferenceChanges(db: Db, now: Date): Promise<void> {
  while ((await db.transaction((tx) => followBatch(tx, now))) >= BATCH_SIZE);
}

async function undoBatch(tx: Db, now: Date): Promise<number> {
  const future = new Date(now.getTime() + CLOCK_MARGIN_MS);
  const { id, customer_id, co_applicant_id } = loans;
  const claimed = await tx
    .select({ id, customer_id, co_applicant_id })
    .from(loans)
    .where(gt(loans.remind_planned_at, future))
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true });
  if (claimed.length === 0) return 0;

  const ids = claimed.map((loan) => loan.id);
  await tx.update(loans).set({ remind_at: now, remind_planned_at: now }).where(inArray(id, ids));
  // A reminder is written only once, so one that came too early would stop the real one.
  const removed = await tx
    .delete(alerts)
    .where(
      and(
        inArray(alerts.customer_id, claimed.flatMap(partiesOf)),
        eq(alerts.kind, 'due_reminder'),
        gt(alerts.created_at, future),
      ),
    )
    .returning({ reader: alerts.customer_id });
  await announceChange(
    tx,
    removed.map(({ reader }) => reader),
  );
  return claimed.length;
}

/** Has the reminders planned afresh for each loan that was last planned while a clock was ahead. */
export async function undoPlansFromTheFuture(db: Db, now: Date): Promise<void> {
  while ((await db.transaction((tx) => undoBatch(tx, now))) === BATCH_SIZE);
}
