import { MINUTE_MS } from '@edloan/domain';
import { lt } from 'drizzle-orm';
import { outboxJobs } from './modules/alerts/send-news';
import { clearOldSignIns } from './modules/auth/expiry';
import { removeOldDocuments } from './modules/documents/expiry';
import { isPartyToLoan } from './modules/loans/party';
import { writeDueReminders } from './modules/reminders/reminders';
import { expireStagedFiles } from './modules/tranches/staging';
import { sweepUnnamedFiles } from './platform/files/sweep';
import type { Api } from './platform/http/api';
import { forgetOldKeys } from './platform/http/idempotency';
import { startJobs, type Job } from './platform/jobs';
import type { Services } from './platform/services';
import { rateLimits } from './platform/tables';

const HALF_MINUTE_MS = MINUTE_MS / 2;
const HOUR_MS = 60 * MINUTE_MS;

const JOBS: Job[] = [
  ...outboxJobs(isPartyToLoan),
  {
    name: 'Writing reminders',
    everyMs: HALF_MINUTE_MS,
    run: ({ db, clock }, log) => writeDueReminders(db, clock.now(), log),
  },

  {
    name: 'Clearing old sign-ins',
    everyMs: 10 * MINUTE_MS,
    run: ({ db, clock }) => clearOldSignIns(db, clock.now()),
  },
  {
    name: 'Clearing old rate limits',
    everyMs: HALF_MINUTE_MS,
    run: ({ db, clock }) => db.delete(rateLimits).where(lt(rateLimits.resets_at, clock.now())),
  },

  // Not at start, when the clock is most likely to be wrong: a retry whose key is gone would be done twice.
  { name: 'Forgetting old idempotency keys', everyMs: HOUR_MS, firstAfterMs: HOUR_MS, run: forgetOldKeys },

  { name: 'Removing old documents', everyMs: HOUR_MS, run: removeOldDocuments },
  { name: 'Sweeping files that nothing names', everyMs: HOUR_MS, run: sweepUnnamedFiles },
  {
    name: 'Letting staged files go',
    everyMs: HOUR_MS,
    run: ({ db, clock }) => expireStagedFiles(db, clock.now()),
  },
];

/** Runs the timed work until the app closes. */
export function runJobs(api: Api, services: Services): void {
  api.addHook('onClose', startJobs(JOBS, services, api.log));
}
