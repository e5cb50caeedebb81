import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { MINUTE_MS } from '@edloan/domain';
import { retryLater } from '../../platform/refusal';
import { startWorker } from '../../platform/paths';
import type { PrintJob } from './print-job';

export const MAX_QUEUED_JOBS = 32;
const RETRY_AFTER_MS = 5000;

/** Makes PDFs one at a time in a worker thread, which starts with the first of them. */
export function openPrinter() {
  let worker: Worker | undefined;
  let queued = 0;
  let last: Promise<unknown> = Promise.resolve();
  let closed = false;

  async function dismiss() {
    const leaving = worker;
    worker = undefined;
    await leaving?.terminate();
  }

  function start(): Worker {
    const started = startWorker('pdf');
    return started.on('error', () => worker === started && void dismiss());
  }

  async function run(job: PrintJob): Promise<Buffer> {
    if (closed) throw new Error('The server is stopping.');
    worker ??= start();
    try {
      worker.postMessage(job);
      const [bytes] = await once(worker, 'message', { signal: AbortSignal.timeout(MINUTE_MS) });
      return Buffer.from(bytes as Uint8Array);
    } catch (error) {
      await dismiss();
      throw error;
    }
  }

  return {
    async print(job: PrintJob): Promise<Buffer> {
      if (queued >= MAX_QUEUED_JOBS)
        throw retryLater('rate_limited', 'Many documents are being made just now', RETRY_AFTER_MS);
      queued += 1;
      const printed = last.then(() => run(job)).finally(() => (queued -= 1));
      last = printed.catch(() => undefined);
      return printed;
    },
    async close(): Promise<void> {
      closed = true;
      await last;
      await dismiss();
    },
  };
}
