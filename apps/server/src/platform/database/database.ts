import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database, or a transaction on it. Inside a transaction use only the one handed to you. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  /** Hears NOTIFY on a channel until the database is closed. `null` means that some may have been missed. */
  listen(channel: string, hear: (payload: string | null) => void): Promise<void>;
  close(): Promise<void>;
}

/** The row that an insert or a keyed update returned. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
}
