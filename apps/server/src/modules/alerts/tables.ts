import { ALERT_KINDS } from '@edloan/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, serial } from '../../platform/database/columns';
import { CHANNELS } from '../../platform/messages/channels';
import { customers } from '../customers/tables';

export const alerts = pgTable(
  'alerts',
  {
    id: primaryId(),
    serial: serial(),
    customer_id: uuid()
      .notNull()
      .references(() => customers.id),
    loan_id: uuid().notNull(),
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

/** News that no mail server or SMS gateway has taken yet: a row for each reader and channel. */
export const outbox = pgTable(
  'outbox',
  {
    serial: serial().primaryKey(),
    customer_id: uuid().notNull(),
    loan_id: uuid().notNull(),
    channel: text({ enum: CHANNELS }).notNull(),
    /** Goes ahead of the rest, so that news of a request never waits behind a new rate on every loan. */
    urgent: boolean().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    tries: smallint().notNull().default(0),
    send_at: instant().notNull(),
  },
  (table) => [
    index().on(table.channel, table.urgent, table.send_at),
    index()
      .on(table.customer_id)
      .where(sql`${table.urgent}`),
  ],
);
