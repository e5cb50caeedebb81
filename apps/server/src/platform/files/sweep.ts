import { and, notBetween, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { removeFile, type Storage } from './stored-files';
import { storedFiles } from './tables';

const BATCH_SIZE = 200;

/** Asked of the database, so that a new table's files are safe with no list to keep up. */
async function tablesThatNameFiles(db: Db): Promise<string[]> {
  const rows = await db
    .select({ name: sql<string>`table_name` })
    .from(sql`information_schema.columns`)
    .where(sql`column_name = 'file_key' and table_schema = current_schema()`);
  return rows.map(({ name }) => name);
}

/**
 * Removes one batch of the files that we stored and that no row names, and says whether more may be left. It never
 * lists the store, so whatever else is in the folder or the bucket is safe, from a server on the wrong database too.
 */
export async function sweepUnnamedFiles(storage: Storage): Promise<boolean> {
  const { db } = storage;
  const unnamed = (await tablesThatNameFiles(db)).map(
    (table) => sql`not exists (select from ${sql.identifier(table)} where file_key = ${storedFiles.key})`,
  );
  // A save takes seconds. A time well in the future is from a clock that has since been put right.
  const notBeingSaved = notBetween(
    storedFiles.stored_at,
    sql`now() - interval '1 hour'`,
    sql`now() + interval '1 hour'`,
  );
  const files = await db
    .select({ key: storedFiles.key })
    .from(storedFiles)
    .where(and(notBeingSaved, ...unnamed))
    .limit(BATCH_SIZE);
  for (const { key } of files) await removeFile(storage, key);
  return files.length === BATCH_SIZE;
}
