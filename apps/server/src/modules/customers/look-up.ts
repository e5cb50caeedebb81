import { readIdentifier } from '@edloan/domain';
import { and, eq, or } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { parseAnyMobile } from './mobiles';
import { customers, type CustomerRow } from './tables';

/** Whom a typed customer ID, mobile or e-mail can mean. It stops at two, since two are already too many. */
export async function customersIdentifiedBy(db: Db, identifier: string): Promise<CustomerRow[]> {
  const { customerId, mobile, email } = readIdentifier(identifier) ?? {};
  const anyReading = or(
    customerId ? eq(customers.customer_id, customerId) : undefined,
    mobile ? eq(customers.mobile, parseAnyMobile(mobile) ?? mobile) : undefined,
    email ? eq(customers.email, email) : undefined,
  );
  const active = or(customers.on_book.getSQL(), eq(customers.role, 'staff'));
  return anyReading ? db.select().from(customers).where(and(anyReading, active)).limit(2) : [];
}

export async function customerNumbered(db: Db, customerId: string): Promise<CustomerRow> {
  const [row] = await db.select().from(customers).where(eq(customers.customer_id, customerId));
  if (!row) throw new Refusal('not_found', `There is nobody with the ID ${customerId}`);
  return row;
}
