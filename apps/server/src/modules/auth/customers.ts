import { maskEmail, maskMobile } from '@edloan/domain';
import type { Customer } from '@edloan/domain/contract';
import { eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { Refusal } from '../../platform/http/refusal';
import { restoreAllowance } from '../../platform/rate-limit';
import { customers, sessions, signIns, type CustomerRow } from './tables';

export function presentCustomer(row: CustomerRow): Customer {
  const { id, customer_id, name, type, role } = row;
  const email = row.email && maskEmail(row.email);
  return {
    id,
    customer_id,
    name,
    type,
    role,
    email,
    mobile: maskMobile(row.mobile),
    created_at: row.created_at.toISOString(),
  };
}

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

async function customerNumbered(db: Db, customerId: string): Promise<CustomerRow> {
  const [row] = await db.select().from(customers).where(eq(customers.customer_id, customerId));
  if (!row) throw new Refusal(404, 'not_found', `There is nobody with the ID ${customerId}`);
  return row;
}

/** Makes a staff account, updates one, or gives an existing customer the role. */
export function addStaff(
  db: Db,
  staff: Pick<CustomerRow, 'customer_id' | 'name' | 'mobile' | 'email'>,
  now: Date,
) {
  return db.transaction(async (tx) => {
    const [known] = await tx
      .select()
      .from(customers)
      .where(eq(customers.customer_id, staff.customer_id))
      .for('update');
    const isCustomer = known?.on_book && known.role !== 'staff';
    // A mistyped ID must not hand a borrower's account to the new officer.
    if (isCustomer && known.mobile !== staff.mobile) {
      const message = `${known.customer_id} is the customer ${known.name}, whose mobile is ${maskMobile(known.mobile)}. Give that mobile to make them staff, or choose another ID`;
      throw new Refusal(409, 'is_customer', message);
    }
    const role = 'staff' as const;
    const set = isCustomer ? { role } : { ...staff, role };
    const rows = await tx
      .insert(customers)
      .values({ ...staff, role, type: 'institution', on_book: false, created_at: now })
      .onConflictDoUpdate({ target: customers.customer_id, set })
      .returning({ id: customers.id, on_book: customers.on_book });
    await signOutEverywhere(
      tx,
      rows.map((row) => row.id),
    );
    return { wasCustomer: rows.some((row) => row.on_book) };
  });
}

export function removeStaff(db: Db, customerId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { id, role } = await customerNumbered(tx, customerId);
    if (role !== 'staff') throw new Refusal(409, 'not_staff', `${customerId} is not a staff account`);
    await tx.update(customers).set({ role: 'borrower' }).where(eq(customers.id, id));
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
