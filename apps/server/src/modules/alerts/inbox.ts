import type { InboxAlert } from '@edloan/domain/contract';
import { and, eq, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alerts } from './tables';

/** The SQL test of whether a customer is party to a loan now. Alerts know no loans, so they are handed it. */
export type PartyTest = (customerId: SQLWrapper | string, loanId: SQLWrapper) => SQL;

export function presentAlert({ serial, once_key, ...row }: typeof alerts.$inferSelect): InboxAlert {
  return { ...row, created_at: row.created_at.toISOString() };
}

/** A customer's alerts, less those of any loan that they have been taken off. */
export const inboxOf = (customerId: SQLWrapper | string, isParty: PartyTest) =>
  and(eq(alerts.customer_id, customerId), isParty(customerId, alerts.loan_id));

export const unreadOf = (customerId: SQLWrapper | string, isParty: PartyTest) =>
  and(inboxOf(customerId, isParty), eq(alerts.read, false));
