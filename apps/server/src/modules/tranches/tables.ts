import {
  type Submission,
  FIRST_REQUEST_NUMBER,
  ATTACHMENT_TYPES,
  OPEN_STATUSES,
  PAYEE_TYPES,
  PURPOSES,
  TRANCHE_STATUSES,
} from '@edloan/domain';
import { inArray } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  numeric,
  pgSequence,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { day, instant, paise, primaryId, serial } from '../../platform/database/columns';
import { fileKey } from '../../platform/files/tables';
import { customers } from '../customers/tables';
import { loans } from '../loans/tables';

const status = () => text({ enum: TRANCHE_STATUSES }).notNull();

export const requestNumbers = pgSequence('request_numbers', { startWith: FIRST_REQUEST_NUMBER });

export const tranches = pgTable(
  'tranches',
  {
    id: primaryId(),
    serial: serial(),
    loan_id: uuid()
      .notNull()
      .references(() => loans.id),
    author_id: uuid()
      .notNull()
      .references(() => customers.id),
    /** Given at the first submit, so that drafts use up none. */
    number: text().unique(),
    amount: paise(),
    purpose: text({ enum: PURPOSES }),
    payee_type: text({ enum: PAYEE_TYPES }),
    payee_name: text(),
    payee_account_ref: text(),
    payee_bank_code: text(),
    payee_reference: text(),
    fee_currency: text(),
    fee_foreign_amount: numeric(),
    fx_rate: numeric(),
    needed_by: day(),
    status: status(),
    remark: text(),
    /** Once Disbursed: the entry on the loan that paid it, which has the reference, the date and the amount. */
    payout_entry: integer(),
    /** Who has put this Returned request away from their dashboard. */
    dismissed_by: uuid().array().notNull().default([]),
    version: integer().notNull().default(1),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.loan_id, table.payout_entry),
    index().on(table.status, table.needed_by, table.serial),
    index('tranches_open_queue_index')
      .on(table.needed_by, table.serial)
      .where(inArray(table.status, OPEN_STATUSES).inlineParams()),
  ],
);
export type TrancheRow = typeof tranches.$inferSelect;

const trancheId = () =>
  uuid()
    .notNull()
    .references(() => tranches.id, { onDelete: 'cascade' });

export const trancheEvents = pgTable(
  'tranche_events',
  {
    id: primaryId(),
    serial: serial(),
    tranche_id: trancheId(),
    from_status: status(),
    to_status: status(),
    actor: uuid().references(() => customers.id),
    actor_role: text({ enum: ['borrower', 'co_applicant', 'lender'] }).notNull(),
    note: text(),
    /** What a submit sent. Null for other moves, and for submits from before copies were kept. */
    sent: jsonb().$type<Submission>(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.tranche_id)],
);

export const attachments = pgTable(
  'attachments',
  {
    id: primaryId(),
    serial: serial(),
    tranche_id: trancheId(),
    /** The borrower's own file, one of hers that waits for a submit, or the lender's proof that it paid. */
    kind: text({ enum: ['document', 'staged', 'proof'] })
      .notNull()
      .default('document'),
    file_key: fileKey(),
    file_name: text().notNull(),
    mime: text({ enum: ATTACHMENT_TYPES }).notNull(),
    size_bytes: integer().notNull(),
    uploaded_at: instant().notNull(),
  },
  (table) => [index().on(table.tranche_id), index().on(table.file_key)],
);
