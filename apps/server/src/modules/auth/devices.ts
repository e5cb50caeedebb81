import type { EraseReason } from '@edloan/domain';
import { and, eq, isNull, ne, or } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { sessions, type SessionRow } from './tables';

/** The rows of devices that have not been signed out from afar. */
export const isTrusted = or(isNull(sessions.signed_out), eq(sessions.signed_out, 'by_user'));

export const eraseReasonOf = ({ signed_out }: Pick<SessionRow, 'signed_out'>): EraseReason | null =>
  signed_out === 'by_user' ? null : signed_out;

/** Whether the customer has signed in on this device, and still trusts it. */
export async function isKnownDevice(db: Db, customerId: string, deviceId: string): Promise<boolean> {
  const thisDevice = or(eq(sessions.signed_in_from, deviceId), eq(sessions.device_id, deviceId));
  return (await db.$count(sessions, and(eq(sessions.customer_id, customerId), thisDevice, isTrusted))) > 0;
}

/** A device has one row for each customer: that of its latest session. */
export async function dropEarlierSessions(tx: Db, { id, customer_id, device_id }: SessionRow): Promise<void> {
  if (device_id === null) return;
  await tx
    .delete(sessions)
    .where(
      and(eq(sessions.customer_id, customer_id), eq(sessions.device_id, device_id), ne(sessions.id, id)),
    );
}
