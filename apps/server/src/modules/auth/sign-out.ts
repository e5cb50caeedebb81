import type { EraseReason } from '@edloan/domain';
import { and, inArray, isNull, type SQL } from 'drizzle-orm';
import { announceChange } from '../../platform/changes';
import type { Db } from '../../platform/database/database';
import { isTrusted } from './devices';
import { sessions, signInCodes, type SessionRow } from './tables';

/** Ends the sessions that match, wakes their live calls so that the devices hear at once, and gives their number. */
export async function signOutDevices(
  tx: Db,
  which: SQL | undefined,
  signed_out: NonNullable<SessionRow['signed_out']>,
): Promise<number> {
  // A device's own sign-out must not undo an order to erase, nor make it a known device again.
  const open = signed_out === 'by_user' ? isNull(sessions.signed_out) : isTrusted;
  // In id order, as the saving of activity locks them.
  const matching = tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(which, open))
    .orderBy(sessions.id)
    .for('no key update');
  const ended = await tx
    .update(sessions)
    .set({ signed_out, push_token: null })
    .where(inArray(sessions.id, matching))
    .returning({ customer_id: sessions.customer_id });
  await announceChange(
    tx,
    ended.map((session) => session.customer_id),
  );
  return ended.length;
}

/** Has all these customers' devices erase their data, and ends any code that is on its way to an old contact. */
export async function signOutEverywhere(
  tx: Db,
  customerIds: string[],
  reason: EraseReason = 'contact_changed',
): Promise<void> {
  await tx.delete(signInCodes).where(inArray(signInCodes.customer_id, customerIds));
  await signOutDevices(tx, inArray(sessions.customer_id, customerIds), reason);
}
