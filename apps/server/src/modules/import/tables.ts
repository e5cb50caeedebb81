import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { day, instant, primaryId } from '../../platform/database/columns';
import { loans } from '../loans/tables';
import type { FileKind } from './report';

/** Every file that was imported, known by its bytes. */
export const importedFiles = pgTable(
  'imported_files',
  {
    kind: text().$type<FileKind>().notNull(),
    digest: text().notNull(),
    /** Its place in the order of imports. */
    position: integer().notNull(),
    imported_at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.digest] })],
);

/** For each customer, loan, change and schedule: which file last set it, and a digest of what that file said. */
export const importedRows = pgTable(
  'imported_rows',
  {
    kind: text().$type<FileKind>().notNull(),
    key: text().notNull(),
    file_position: integer().notNull(),
    digest: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.key] })],
);

/** Rows of an events file that wait for `same_as`. Their loan's payments are counted no further meanwhile. */
export const heldRows = pgTable(
  'held_rows',
  {
    id: primaryId(),
    loan_id: uuid()
      .notNull()
      .references(() => loans.id),
    reference: text().notNull(),
    date: day().notNull(),
  },
  (table) => [index().on(table.loan_id)],
);
