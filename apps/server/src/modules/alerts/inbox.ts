import type { InboxAlert } from '@edloan/domain/contract';
import { and, eq } from 'drizzle-orm';
import { alerts } from './tables';

export function presentAlert({ serial, once_key, ...row }: typeof alerts.$inferSelect): InboxAlert {
  return { ...row, created_at: row.created_at.toISOString() };
}

export const unreadOf = (customerId: string) =>
  and(eq(alerts.customer_id, customerId), eq(alerts.read, false));
