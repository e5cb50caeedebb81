import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { customers } from '../customers/tables';

/** A customer's one live code, and their wrong tries across all codes. */
export const signIns = pgTable('sign_ins', {
  customer_id: uuid()
    .primaryKey()
    .references(() => customers.id),
  challenge_hash: text().unique(),
  code_hash: text(),
  sent_at: instant(),
  wrong_tries: integer().notNull().default(0),
  tries_day: date(),
  wrong_tries_that_day: integer().notNull().default(0),
  locked_until: instant(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    token_hash: text().notNull().unique(),
    customer_id: uuid()
      .notNull()
      .references(() => customers.id),
    device_id: text(),
    platform: text(),
    push_token: text(),
    last_seen: instant().notNull(),
  },
  (table) => [index().on(table.customer_id)],
);
