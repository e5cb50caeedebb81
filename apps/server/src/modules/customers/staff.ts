import { maskMobile } from '@edloan/domain';
import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { customerNumbered } from './look-up';
import { customers, type CustomerRow } from './tables';

export type StaffDetails = Pick<CustomerRow, 'customer_id' | 'name' | 'email'> & { mobile: string };

/** Makes a staff account, updates one, or gives an existing customer the role. */
export async function grantStaffRole(tx: Db, staff: StaffDetails, now: Date): Promise<CustomerRow> {
  const [known] = await tx
    .select()
    .from(customers)
    .where(eq(customers.customer_id, staff.customer_id))
    .for('update');
  const isCustomer = known?.on_book && known.role !== 'staff';
  // A mistyped ID must not hand a borrower's account to the new officer.
  if (isCustomer && known.mobile !== staff.mobile) {
    const remedy = known.mobile
      ? `whose mobile is ${maskMobile(known.mobile)}. Give that mobile`
      : 'who has no mobile. Import theirs first';
    const message = `${known.customer_id} is the customer ${known.name}, ${remedy} to make them staff, or choose another ID`;
    throw new Refusal('is_customer', message);
  }
  const role = 'staff' as const;
  const set = isCustomer ? { role } : { ...staff, role };
  return onlyRow(
    await tx
      .insert(customers)
      .values({ ...staff, role, type: 'institution', on_book: false, created_at: now })
      .onConflictDoUpdate({ target: customers.customer_id, set })
      .returning(),
  );
}

export async function revokeStaffRole(tx: Db, customerId: string): Promise<CustomerRow> {
  const { id, role } = await customerNumbered(tx, customerId);
  if (role !== 'staff') throw new Refusal('not_staff', `${customerId} is not a staff account`);
  return onlyRow(
    await tx.update(customers).set({ role: 'borrower' }).where(eq(customers.id, id)).returning(),
  );
}
