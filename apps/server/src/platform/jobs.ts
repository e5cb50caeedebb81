import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { describeFault } from './failures';
import type { Services } from './services';

export type JobLog = Pick<FastifyBaseLogger, 'warn' | 'error'>;

/** Timed work. Every server runs every job, so it must be safe beside itself. */
export interface Job {
  /** Starts the log's sentence about a fault, as in "Writing reminders failed". */
  name: string;
  /** The rest between runs. Timers measure it, so a wrong clock cannot stretch it. */
  everyMs: number;
  /** Left out, the first run is at start. */
  firstAfterMs?: number;
  /** Does one batch. If it gives `true`, more is left, and it runs again at once. */
  run(services: Services, log: JobLog): Promise<unknown>;
}

const RETRY_MS = 5000;

async function repeat(job: Job, services: Services, log: JobLog, signal: AbortSignal): Promise<void> {
  const rest = (ms: number) => sleep(ms, undefined, { signal, ref: false }).catch(() => undefined);
  if (job.firstAfterMs) await rest(job.firstAfterMs);
  while (!signal.aborted) {
    try {
      const moreLeft = (await job.run(services, log)) === true;
      await rest(moreLeft ? 0 : job.everyMs);
    } catch (error) {
      log.error(`${job.name} failed, and will be tried again: ${describeFault(error)}`);
      await rest(Math.max(RETRY_MS, job.everyMs / 10));
    }
  }
}

/** Runs each job on its own, so that one that fails or hangs holds up no other. Gives the way to stop them. */
export function startJobs(jobs: Job[], services: Services, log: JobLog): () => Promise<void> {
  const running = jobs.map((job) => {
    const stop = new AbortController();
    return { stop, ended: repeat(job, services, log, stop.signal) };
  });
  return async () => {
    for (const { stop } of running) stop.abort();
    await Promise.all(running.map(({ ended }) => ended));
  };
}
