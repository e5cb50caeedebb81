import { sql } from 'drizzle-orm';
import type { Db } from './database/database';

/** NOTIFY carries the id of a customer for whom something has changed. */
export const LIVE_CHANNEL = 'edloan_live';

/** Wakes these customers' live connections, on every server, when the transaction commits. */
export async function announceChange(tx: Db, customerIds: string[]): Promise<void> {
  const ids = JSON.stringify(customerIds);
  await tx.execute(
    sql`select pg_notify(${LIVE_CHANNEL}, id) from json_array_elements_text(${ids}::text::json) as id`,
  );
}
