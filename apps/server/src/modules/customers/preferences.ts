import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { customers, preferenceChanges, type CustomerRow } from './tables';

type Preferences = Pick<CustomerRow, 'time_zone' | 'remind_days' | 'alert_on_activity' | 'alert_on_tranche'>;

/** Saves a customer's zone or alert settings, and leaves word for the reminder job. It touches no loan. */
export function changePreferences(db: Db, customerId: string, changed: Partial<Preferences>): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.update(customers).set(changed).where(eq(customers.id, customerId));
    await tx.insert(preferenceChanges).values({ customer_id: customerId });
  });
}
