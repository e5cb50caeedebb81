import { parentPort } from 'node:worker_threads';
import { print } from './pdf/print';
import type { PrintJob } from './print-job';

// A fault ends this thread, and the printer starts another.
parentPort?.on('message', async (job: PrintJob) => parentPort?.postMessage(await print(job)));
