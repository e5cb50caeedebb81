import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** Every file that we have put in the store, listed before its first byte is written. We remove no other. */
export const storedFiles = pgTable(
  'stored_files',
  {
    key: text().primaryKey(),
    /** Whose share of the store it counts against, if anyone's. */
    uploader_id: uuid(),
    size_bytes: integer().notNull(),
    /** By the database's clock, so that one server's wrong clock changes nothing. */
    stored_at: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.uploader_id, table.stored_at)],
);

/**
 * For a column that names a stored file. Call it `file_key`, by which the sweep finds it, and index it.
 * The database then refuses both to forget a file that a row names and to name one that has been swept.
 */
export const fileKey = () =>
  text()
    .notNull()
    .references(() => storedFiles.key);
