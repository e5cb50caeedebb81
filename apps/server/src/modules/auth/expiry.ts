import { DAY_MS, SESSION_IDLE_MS } from '@edloan/domain';
import { and, eq, gt, isNull, lt, or } from 'drizzle-orm';
import { CLOCK_SKEW_MS } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { sessions, signInCodes } from './tables';

/** A browser keeps data only while its tab is open, and never says that the tab has closed. */
const BROWSER_TAB_LIFE_MS = 45 * DAY_MS;
/** As long as a lock can last, so that a try during one is told of it. */
const CODE_ROW_LIFE_MS = DAY_MS;

/** A phone's row is never cleared: it may be switched on after years, with her data still on it. */
export async function clearOldSignIns(db: Db, now: Date): Promise<void> {
  const ago = (ms: number) => new Date(now.getTime() - ms);
  const ahead = new Date(now.getTime() + CLOCK_SKEW_MS);
  await db
    .delete(sessions)
    .where(
      or(
        and(isNull(sessions.device_id), lt(sessions.last_seen, ago(DAY_MS))),
        and(eq(sessions.platform, 'web'), lt(sessions.last_seen, ago(BROWSER_TAB_LIFE_MS))),
      ),
    );
  // What a clock that ran ahead has written would otherwise come to life when its time arrives.
  await db
    .update(sessions)
    .set({ last_seen: ago(SESSION_IDLE_MS + CLOCK_SKEW_MS) })
    .where(gt(sessions.last_seen, ahead));
  await db
    .delete(signInCodes)
    .where(or(lt(signInCodes.sent_at, ago(CODE_ROW_LIFE_MS)), gt(signInCodes.sent_at, ahead)));
}
