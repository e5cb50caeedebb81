import { EVENT_KINDS } from '@edloan/domain';
import { sql } from 'drizzle-orm';
import { check, date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, paise } from '../../platform/database/columns';
import { loans } from '../loans/tables';

/** Only ever appended to: a mistake is mended by an event that cancels it. */
export const accountEvents = pgTable(
  'account_events',
  {
    id: uuid().notNull().defaultRandom(),
    loan_id: uuid()
      .notNull()
      .references(() => loans.id),
    /** Counts from 0 on each loan, in the order of recording. */
    position: integer().notNull(),
    reference: text().notNull(),
    kind: text({ enum: EVENT_KINDS }).notNull(),
    date: date().notNull(),
    amount: paise().notNull(),
    narration: text().notNull(),
    reverses: text(),
    at: instant().notNull(),
  },
  // A writer that had missed another's event would take the same position, and fail.
  (table) => [
    primaryKey({ columns: [table.loan_id, table.position] }),
    check('amount_above_zero', sql`${table.amount} > 0`),
  ],
);
