import { ALERT_KINDS } from '@edloan/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, serial } from '../../platform/database/columns';
import { customers } from '../customers/tables';
import { loans } from '../loans/tables';

export const alerts = pgTable(
  'alerts',
  {
    id: primaryId(),
    serial: serial(),
    customer_id: uuid()
      .notNull()
      .references(() => customers.id),
    loan_id: uuid()
      .notNull()
      .references(() => loans.id),
    kind: text({ enum: ALERT_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    ref_id: uuid(),
    read: boolean().notNull(),
    /** A customer gets one alert for each such key, whichever server writes it and however often. */
    once_key: text(),
    created_at: instant().notNull(),
  },
  (table) => [
    index().on(table.customer_id, table.serial),
    uniqueIndex()
      .on(table.customer_id, table.once_key)
      .where(sql`${table.once_key} is not null`),
  ],
);
