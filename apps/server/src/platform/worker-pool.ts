import { MINUTE_MS } from '@edloan/domain';
import pLimit, { type LimitFunction } from 'p-limit';
import { Piscina } from 'piscina';
import { workerEntry } from './paths';
import { retryLater } from './refusal';

export const MAX_JOBS_PER_USER = 16;
const RETRY_AFTER_MS = 5000;

/**
 * Runs `<name>.worker.ts` in one thread, which starts with the first job. Each user has one place in its queue,
 * so users take turns however many jobs one of them sends. `jobs` names them in a refusal.
 */
export function openWorkerPool<Job, Result>(name: string, jobs: string) {
  const pool = new Piscina<Job, Result>({
    ...workerEntry(name),
    minThreads: 0,
    maxThreads: 1,
    // Where cores are short, a dashboard goes first.
    niceIncrement: 10,
    idleTimeout: 60 * MINUTE_MS,
  });
  // A thread that fails between jobs is replaced. Unheard, its fault would end the server.
  pool.on('error', () => undefined);
  const queues = new Map<string, { inOrder: LimitFunction; length: number }>();

  async function runInTime(job: Job): Promise<Result> {
    const signal = AbortSignal.timeout(MINUTE_MS);
    return pool.run(job, { signal }).catch((error: unknown) => {
      throw signal.aborted ? retryLater('busy', `Many ${jobs} are waiting just now`, RETRY_AFTER_MS) : error;
    });
  }

  return {
    async run(userId: string, job: Job): Promise<Result> {
      const queue = queues.get(userId) ?? { inOrder: pLimit(1), length: 0 };
      if (queue.length >= MAX_JOBS_PER_USER)
        throw retryLater('rate_limited', `You have ${queue.length} ${jobs} waiting`, RETRY_AFTER_MS);
      queues.set(userId, queue);
      queue.length += 1;
      return queue.inOrder(runInTime, job).finally(() => {
        queue.length -= 1;
        if (queue.length === 0) queues.delete(userId);
      });
    },
    close: () => pool.destroy(),
  };
}
