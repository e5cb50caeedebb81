import {
  DAY_COUNTS,
  EVENT_KINDS,
  EVENT_SOURCES,
  LOWERS,
  PRODUCTS,
  REPAYMENT_MODES,
  SECURITIES,
  type Closing,
  type LegacyState,
  type RecordedBalance,
  type ScheduleTerms,
} from '@edloan/domain';
import { sql, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  check,
  primaryKey,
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
import { day, instant, paise, primaryId } from '../../platform/database/columns';
import { customers } from '../customers/tables';
import type { StoredRow } from './stored-rows';

const backwards = (loanNumber: SQLWrapper) =>
  sql<string>`(reverse(regexp_replace(upper(${loanNumber}) collate "C", '[^A-Z0-9]', '', 'g')))`;

/** No running balance is stored. Every figure is worked out from the facts: this row, and the three tables below. */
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
    draw_until: day(),
    draw_hold: text(),
    sanctioned_amount: paise().notNull(),
    // The terms as the loans file first gave them. Those in force follow from `loan_changes`.
    annual_rate: numeric().notNull(),
    tenure_months: smallint().notNull(),
    repayment_mode: text({ enum: REPAYMENT_MODES }).notNull(),
    due_day: smallint().notNull(),
    moratorium_end: day(),
    partial_amount: paise(),
    day_count: text({ enum: DAY_COUNTS }).notNull().default('monthly'),
    first_due_date: day(),
    filed_terms: json().$type<ScheduleTerms>(),
    /** Only those that differed from ours. */
    lender_balances: json().$type<RecordedBalance[]>(),
    closed_on: day(),
    closing_reported: json().$type<Closing['reported']>(),
    /** Set while imports leave rows of this loan out, so that it is not said to be as current as the book. */
    payments_counted_to: day(),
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

/** What each table of facts has. They are only ever appended to. */
const factColumns = () => ({
  loan_id: uuid()
    .notNull()
    .references(() => loans.id),
  /** Counts from 0 on each loan. A writer that had missed another's fact would take the same position, and fail. */
  position: integer().notNull(),
  at: instant().notNull(),
});

export const accountEvents = pgTable(
  'account_events',
  {
    id: uuid().notNull().defaultRandom(),
    ...factColumns(),
    reference: text().notNull(),
    kind: text({ enum: EVENT_KINDS }).notNull(),
    date: day().notNull(),
    amount: paise().notNull(),
    narration: text().notNull(),
    reverses: text(),
    lowers: text({ enum: LOWERS }),
    source: text({ enum: EVENT_SOURCES }).notNull().default('import'),
    /** The officer who entered it. */
    recorded_by: uuid(),
    /** The position of the staff entry that this event from the lender's file takes over. */
    replaces: integer(),
    cancels: integer(),
    counts_from: day(),
    legacy: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.loan_id, table.position] }),
    check('amount_above_zero', sql`${table.amount} > 0`),
  ],
);

/** Changes of terms, which only imports make. A term that is null stays as it was. */
export const loanChanges = pgTable(
  'loan_changes',
  {
    ...factColumns(),
    effective_from: day(),
    noticed_on: day(),
    annual_rate: text(),
    tenure_months: smallint(),
    repayment_mode: text({ enum: REPAYMENT_MODES }),
    due_day: smallint(),
    moratorium_end: day(),
    partial_amount: paise(),
    day_count: text({ enum: DAY_COUNTS }),
    first_due_date: day(),
    emi: paise(),
    held_due_date: day(),
  },
  (table) => [primaryKey({ columns: [table.loan_id, table.position] })],
);

/** The lender's schedules, and the rows that release 0.1 had fixed. The latest of a loan counts. */
export const givenSchedules = pgTable(
  'given_schedules',
  { ...factColumns(), rows: json().$type<StoredRow[]>().notNull(), legacy: json().$type<LegacyState>() },
  (table) => [primaryKey({ columns: [table.loan_id, table.position] })],
);

/** One row, once events have been imported: the last day that the lender's files have covered. */
export const paymentFeed = pgTable('payment_feed', {
  id: boolean().primaryKey().default(true),
  counted_to: day().notNull(),
});

/** A loan number in any letter case names one loan. Queries must use this form to reach its index. */
export const loanNumberKey = sql<string>`(upper(${loans.loan_number}) collate "C")`;

/** A number's letters and digits from last to first, so that an index can find how it ends. */
export const loanNumberBackwards = backwards(loans.loan_number);
