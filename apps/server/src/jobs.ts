import { DAY_MS, MINUTE_MS } from '@edloan/domain';
import { lt } from 'drizzle-orm';
import { writeDueReminders } from './modules/reminders/reminders';
import { sessions } from './modules/auth/tables';
import { removeOldDocuments } from './modules/documents/expiry';
import type { Db } from './platform/database/database';
import { describeFault } from './platform/failures';
import type { Api } from './platform/http/api';
import type { Services } from './platform/services';
import { idempotencyKeys, rateLimits } from './platform/tables';

const ROUND_MS = 30_000;
/** The search for old documents reads their whole table, so it rests once it has caught up. */
const SWEEP_REST_MS = 60 * MINUTE_MS;
/** Long enough for a phone that was put away in mid-submit. */
const KEY_LIFE_MS = 90 * DAY_MS;

async function clearExpired(db: Db, now: Date): Promise<void> {
  const ago = (ms: number) => new Date(now.getTime() - ms);
  await db.delete(sessions).where(lt(sessions.last_seen, ago(DAY_MS)));
  await db.delete(rateLimits).where(lt(rateLimits.resets_at, now));
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.created_at, ago(KEY_LIFE_MS)));
}

/** Runs the timed work at start and then in rounds, until the app closes. Every server may run it. */
export function runJobs(api: Api, services: Services): void {
  const { db, clock } = services;
  let nextSweep = 0;
  async function sweepDocuments() {
    if (clock.now().getTime() < nextSweep) return;
    const moreLeft = await removeOldDocuments(services);
    if (!moreLeft) nextSweep = clock.now().getTime() + SWEEP_REST_MS;
  }

  let running: Promise<void> | null = null;
  function round() {
    running ??= writeDueReminders(db, clock.now())
      .then(() => clearExpired(db, clock.now()))
      .then(sweepDocuments)
      .catch((error: unknown) =>
        api.log.error(`Timed work failed, and will be tried again: ${describeFault(error)}`),
      )
      .finally(() => (running = null));
  }
  const timer = setInterval(round, ROUND_MS).unref();
  round();
  api.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}
