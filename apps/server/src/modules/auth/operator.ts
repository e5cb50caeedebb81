import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { customerNumbered } from '../customers/look-up';
import { grantStaffRole, revokeStaffRole, type StaffDetails } from '../customers/staff';
import { resetAllowances } from './allowances';
import { signOutEverywhere } from './sign-out';
import { signInCodes, signIns } from './tables';

export function addStaff(db: Db, staff: StaffDetails, now: Date): Promise<{ wasCustomer: boolean }> {
  return db.transaction(async (tx) => {
    const { id, on_book } = await grantStaffRole(tx, staff, now);
    await signOutEverywhere(tx, [id], 'staff_account_changed');
    return { wasCustomer: on_book };
  });
}

export function removeStaff(db: Db, customerId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { id } = await revokeStaffRole(tx, customerId);
    await signOutEverywhere(tx, [id], 'staff_account_changed');
  });
}

/** Clears the wrong tries and allowances of all the customer's devices. */
export async function liftLock(db: Db, customerId: string): Promise<void> {
  const { id } = await customerNumbered(db, customerId);
  await db.delete(signInCodes).where(eq(signInCodes.customer_id, id));
  const counters = await db
    .update(signIns)
    .set({ locked_until: null, wrong_tries: 0, wrong_tries_that_day: 0 })
    .where(eq(signIns.customer_id, id))
    .returning();
  for (const counter of counters) await resetAllowances(db, counter);
}
