import { inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { sessions, signIns } from './tables';

/** Ends these customers' sessions, and any code that is on its way to an old contact. */
export async function signOutEverywhere(tx: Db, ids: string[]): Promise<void> {
  await tx.update(signIns).set({ code_hash: null, sent_at: null }).where(inArray(signIns.customer_id, ids));
  // In id order, as the saving of activity locks them.
  const theirs = tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(inArray(sessions.customer_id, ids))
    .orderBy(sessions.id)
    .for('update');
  await tx.delete(sessions).where(inArray(sessions.id, theirs));
}
