import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { restoreAllowance } from '../../platform/rate-limit';
import { customerNumbered } from '../customers/look-up';
import { grantStaffRole, revokeStaffRole, type StaffDetails } from '../customers/staff';
import { signOutEverywhere } from './sign-out';
import { signIns } from './tables';

export function addStaff(db: Db, staff: StaffDetails, now: Date): Promise<{ wasCustomer: boolean }> {
  return db.transaction(async (tx) => {
    const { id, on_book } = await grantStaffRole(tx, staff, now);
    await signOutEverywhere(tx, [id]);
    return { wasCustomer: on_book };
  });
}

export function removeStaff(db: Db, customerId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { id } = await revokeStaffRole(tx, customerId);
    await signOutEverywhere(tx, [id]);
  });
}

export async function liftLock(db: Db, customerId: string): Promise<void> {
  const { id } = await customerNumbered(db, customerId);
  await db
    .update(signIns)
    .set({ locked_until: null, wrong_tries: 0, wrong_tries_that_day: 0, sent_at: null, code_hash: null })
    .where(eq(signIns.customer_id, id));
  await restoreAllowance(db, 'codes', id, 'all');
}
