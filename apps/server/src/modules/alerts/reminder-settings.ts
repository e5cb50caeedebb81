import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { customers, type CustomerRow } from '../customers/tables';
import { hasParty } from '../loans/records';
import { loans } from '../loans/tables';

type Settings = Partial<
  Pick<CustomerRow, 'time_zone' | 'remind_days' | 'alert_on_activity' | 'alert_on_tranche'>
>;

/** Saves a customer's zone or alert settings, and has the reminder job look at their loans afresh. */
export function changeReminderSettings(
  db: Db,
  customerId: string,
  settings: Settings,
  now: Date,
): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.update(customers).set(settings).where(eq(customers.id, customerId));
    // In id order, as the import takes them; and all, since the job may be planning one by the old settings.
    await tx
      .select({ id: loans.id })
      .from(loans)
      .where(hasParty(customerId))
      .orderBy(loans.id)
      .for('no key update');
    await tx
      .update(loans)
      .set({ remind_at: now })
      .where(and(hasParty(customerId), gt(loans.remind_at, now)));
  });
}
