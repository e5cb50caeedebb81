import type { AlertKind } from '@edloan/domain';
import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';

/** NOTIFY carries the id of a customer for whom something has changed. */
export const LIVE_CHANNEL = 'edloan_live';

export interface NewAlert {
  /** The customers to tell. */
  to: string[];
  loan_id: string;
  kind: AlertKind;
  title: string;
  body: string;
  ref_id: string;
  once_key?: string;
}

/**
 * Writes alerts as their readers' settings allow. Every move of a request leaves one, so with that setting off it
 * arrives already read.
 */
export async function raiseAlerts(tx: Db, raised: NewAlert[], now: Date): Promise<void> {
  if (raised.length === 0) return;
  const rows = raised.flatMap(({ to, ...alert }, rank) => to.map((reader) => ({ ...alert, reader, rank })));
  await tx.execute(sql`
    insert into alerts (customer_id, loan_id, kind, title, body, ref_id, once_key, read, created_at)
    select reader, loan_id, kind, title, body, ref_id, once_key,
      kind = 'tranche_status' and not alert_on_tranche, ${now.toISOString()}::timestamptz
    from json_to_recordset(${JSON.stringify(rows)}::text::json)
      as given (reader uuid, loan_id uuid, kind text, title text, body text, ref_id uuid, once_key text, rank int)
    join customers on customers.id = reader
    where kind <> 'activity' or alert_on_activity
    order by rank
    on conflict do nothing`);
}

/** Wakes these customers' live connections, on every server, when the transaction commits. */
export async function announceChange(tx: Db, customerIds: string[]): Promise<void> {
  const ids = JSON.stringify(customerIds);
  await tx.execute(
    sql`select pg_notify(${LIVE_CHANNEL}, id) from json_array_elements_text(${ids}::text::json) as id`,
  );
}
