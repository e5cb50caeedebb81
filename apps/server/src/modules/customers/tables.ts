import { CUSTOMER_TYPES, INDIA_ZONE, REMINDER_DAYS, ROLES } from '@edloan/domain';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { boolean, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, serial } from '../../platform/database/columns';

// Split here, since what PostgreSQL's own text parser takes for a letter depends on the database's locale.
const wordsOf = (name: SQLWrapper) =>
  sql`array_to_tsvector(array_remove(regexp_split_to_array(lower(${name}), '[[:space:].,''’()-]+'), ''))`;

export const customers = pgTable(
  'customers',
  {
    id: primaryId(),
    customer_id: text().notNull().unique(),
    name: text().notNull(),
    /** Ten digits for India, else with + and the country code. Null for someone reached by e-mail alone. */
    mobile: text(),
    email: text(),
    type: text({ enum: CUSTOMER_TYPES }).notNull(),
    role: text({ enum: ROLES }).notNull().default('borrower'),
    /** False for someone known only as staff. Once removed they cannot sign in, but their decisions keep a name. */
    on_book: boolean().notNull().default(true),
    time_zone: text().notNull().default(INDIA_ZONE),
    remind_days: smallint()
      .array()
      .$type<(typeof REMINDER_DAYS)[number][]>()
      .notNull()
      .default([...REMINDER_DAYS]),
    alert_on_activity: boolean().notNull().default(true),
    alert_on_tranche: boolean().notNull().default(true),
    created_at: instant().notNull(),
  },
  (table) => [
    index().on(table.mobile),
    index().on(table.email),
    index('customers_name_index').using('gin', wordsOf(table.name)),
  ],
);
export type CustomerRow = typeof customers.$inferSelect;

/** The words of a name, in the form that its index has. */
export const nameWords = wordsOf(customers.name);

/** Customers whose zone or alert settings have changed since their reminders were planned. */
export const preferenceChanges = pgTable('preference_changes', {
  serial: serial().primaryKey(),
  customer_id: uuid().notNull(),
});
