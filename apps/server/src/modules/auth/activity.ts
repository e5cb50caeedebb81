import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { sessions } from './tables';

const FLUSH_MS = 1000;

/** When each session's user was last there. Saved once a second, since a write on every request is costly. */
export function trackActivity(db: Db) {
  const unsaved = new Map<string, number>();

  async function flush(): Promise<void> {
    const batch = [...unsaved];
    if (batch.length === 0) return;
    const rows = JSON.stringify(batch.map(([id, ms]) => ({ id, at: new Date(ms) })));
    // Locked in one order, so that two servers saving at once cannot deadlock.
    await db.execute(sql`
      with seen as (
        select id, at from json_to_recordset(${rows}::text::json) as given (id uuid, at timestamptz)
        join ${sessions} using (id) where last_seen < at order by id for no key update of ${sessions}
      )
      update ${sessions} set last_seen = seen.at from seen where ${sessions.id} = seen.id`);
    for (const [id, ms] of batch) if (unsaved.get(id) === ms) unsaved.delete(id);
  }

  // What fails to save stays in the map for the next round.
  let saving: Promise<void> | null = null;
  const save = () =>
    (saving ??= flush()
      .catch(() => undefined)
      .finally(() => (saving = null)));
  const timer = setInterval(save, FLUSH_MS).unref();

  return {
    lastSeen: (id: string, saved: Date): number => Math.max(saved.getTime(), unsaved.get(id) ?? 0),
    note: (id: string, ms: number): void => void unsaved.set(id, ms),
    async stop(): Promise<void> {
      clearInterval(timer);
      await saving;
      await save();
    },
  };
}
export type Activity = ReturnType<typeof trackActivity>;
