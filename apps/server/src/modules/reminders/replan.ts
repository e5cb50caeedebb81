import { and, gt, inArray, or } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { preferenceChanges } from '../customers/tables';
import { loans } from '../loans/tables';

const BATCH_SIZE = 200;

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
