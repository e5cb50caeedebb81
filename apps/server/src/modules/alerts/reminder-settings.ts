import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { customers, type CustomerRow } from '../auth/tables';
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
    // In id order, as an import locks them.
    const theirs = tx
      .select({ id: loans.id })
      .from(loans)
      .where(and(hasParty(customerId), gt(loans.remind_at, now)))
      .orderBy(loans.id)
      .for('no key update');
    await tx.update(loans).set({ remind_at: now }).where(inArray(loans.id, theirs));
  });
}
