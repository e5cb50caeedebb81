import { index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './database/columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    customer_id: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    reply: json(),
    created_at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.customer_id, table.key] }), index().on(table.created_at)],
);

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resets_at: instant().notNull(),
});
