import type { AlertKind } from '@edloan/domain';
import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';

/** What goes by mail and SMS. Others may see either, so it names no amount, payee or remark. */
export interface News {
  /** A few words that stand alone: a mail's subject, and short enough for an SMS. */
  subject: string;
  /** A sentence or two that say what happened and what to do. */
  text: string;
}

export interface NewAlert {
  /** The customers to tell. */
  to: string[];
  loan_id: string;
  kind: AlertKind;
  title: string;
  body: string;
  ref_id: string;
  once_key?: string;
  news?: News;
}

/**
 * Writes alerts, and queues their news in the outbox, as their readers' settings allow. Every move of a request
 * leaves an alert, so with that setting off it arrives already read, and without news.
 */
export async function raiseAlerts(tx: Db, raised: NewAlert[], now: Date): Promise<void> {
  if (raised.length === 0) return;
  const rows = raised.flatMap(({ to, news, ...alert }, rank) =>
    to.map((reader) => ({ ...alert, ...news, reader, rank })),
  );
  const at = sql`${now.toISOString()}::timestamptz`;
  await tx.execute(sql`
    with wanted as (
      select gen_random_uuid() as id, given.*, email, mobile,
        kind = 'tranche_status' and not alert_on_tranche as muted
      from json_to_recordset(${JSON.stringify(rows)}::text::json) as given (
        reader uuid, loan_id uuid, kind text, title text, body text, ref_id uuid, once_key text,
        subject text, text text, rank int)
      join customers on customers.id = reader
      where kind <> 'activity' or alert_on_activity
    ), written as (
      insert into alerts (id, customer_id, loan_id, kind, title, body, ref_id, once_key, read, created_at)
      select id, reader, loan_id, kind, title, body, ref_id, once_key, muted, ${at} from wanted order by rank
      on conflict do nothing
      returning id
    )
    insert into outbox (customer_id, loan_id, channel, urgent, subject, text, send_at)
    select reader, loan_id, channel, kind = 'tranche_status', subject, text, ${at}
    from wanted, lateral (values ('email', email), ('mobile', mobile)) as contact (channel, address)
    where subject is not null and not muted and address is not null
      and (once_key is null or id in (select id from written))
    order by rank`);
}
