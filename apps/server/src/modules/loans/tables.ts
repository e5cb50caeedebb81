import { PRODUCTS, REPAYMENT_MODES, SECURITIES } from '@edloan/domain';
import { sql, type SQLWrapper } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  json,
  numeric,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, paise, primaryId } from '../../platform/database/columns';
import { customers } from '../customers/tables';
import type { StoredMemory } from '../ledger/stored-memory';

const backwards = (loanNumber: SQLWrapper) =>
  sql<string>`(reverse(regexp_replace(upper(${loanNumber}) collate "C", '[^A-Z0-9]', '', 'g')))`;

/** Balances are not stored: they are replayed from the terms and the account events. */
export const loans = pgTable(
  'loans',
  {
    id: primaryId(),
    loan_number: text().notNull(),
    customer_id: uuid()
      .notNull()
      .references(() => customers.id),
    co_applicant_id: uuid().references(() => customers.id),
    product: text({ enum: PRODUCTS }).notNull(),
    security: text({ enum: SECURITIES }).notNull(),
    collateral_note: text(),
    // From here to remind_at, only the ledger writes.
    sanctioned_amount: paise().notNull(),
    annual_rate: numeric().notNull(),
    tenure_months: smallint().notNull(),
    repayment_mode: text({ enum: REPAYMENT_MODES }).notNull(),
    due_day: smallint().notNull(),
    moratorium_end: date(),
    partial_amount: paise(),
    schedule_memory: json().$type<StoredMemory>().notNull(),
    closed_on: date(),
    /** No reminder falls due before this; the reminder job moves it on. */
    remind_at: instant(),
    /** When `remind_at` was set. If this is still to come, the clock was wrong then. */
    remind_planned_at: instant(),
    revision: integer().notNull().default(0),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [
    // The C collation lets the one index serve both look-up and search by prefix.
    uniqueIndex('loans_number_index').on(sql`(upper(${table.loan_number}) collate "C")`),
    index('loans_ending_index').on(backwards(table.loan_number)),
    index().on(table.customer_id),
    index().on(table.co_applicant_id),
    index().on(table.remind_at),
    index().on(table.remind_planned_at),
  ],
);

/** A loan number in any letter case names one loan. Queries must use this form to reach its index. */
export const loanNumberKey = sql<string>`(upper(${loans.loan_number}) collate "C")`;

/** A number's letters and digits from last to first, so that an index can find how it ends. */
export const loanNumberBackwards = backwards(loans.loan_number);
