import { readIdentifier } from '@edloan/domain';
import { and, eq, or } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { customers, type CustomerRow } from './tables';

/** The one customer whom a typed customer ID, mobile or e-mail can mean. */
export async function customerIdentifiedBy(db: Db, identifier: string): Promise<CustomerRow> {
  const { customerId, mobile, email } = readIdentifier(identifier) ?? {};
  const anyReading = or(
    customerId ? eq(customers.customer_id, customerId) : undefined,
    mobile ? eq(customers.mobile, mobile) : undefined,
    email ? eq(customers.email, email) : undefined,
  );
  const active = or(customers.on_book.getSQL(), eq(customers.role, 'staff'));
  const [customer, another] = anyReading
    ? await db.select().from(customers).where(and(anyReading, active)).limit(2)
    : [];
  if (!customer) throw new Refusal('no_customer', 'No customer record found; contact support.');
  if (another) {
    const message = 'This matches more than one customer. Try another: your customer ID, mobile or e-mail';
    throw new Refusal('several_matches', message);
  }
  return customer;
}

export async function customerNumbered(db: Db, customerId: string): Promise<CustomerRow> {
  const [row] = await db.select().from(customers).where(eq(customers.customer_id, customerId));
  if (!row) throw new Refusal('not_found', `There is nobody with the ID ${customerId}`);
  return row;
}
