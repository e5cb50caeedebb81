import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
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
