import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { MAX_FILE_BYTES } from '@edloan/domain';
import type { FastifyRequest } from 'fastify';

/** Room for a file that is somewhat too large to be sent whole, so that its sender hears why it is refused. */
const MAX_BODY_BYTES = 3 * MAX_FILE_BYTES;

/** Null for a body that comes in chunks. */
const statedLength = ({ headers }: FastifyRequest) =>
  headers['transfer-encoding'] ? null : Number(headers['content-length'] ?? 0);

const overflows = new WeakMap<IncomingMessage, Promise<void>>();

/** Resolves if the body turns out to be more than we read of any. It starts the body flowing, so read it at once. */
export function whenBodyOverflows(request: FastifyRequest): Promise<void> {
  const { raw } = request;
  const overflow =
    overflows.get(raw) ??
    new Promise<void>((resolve) => {
      let received = 0;
      if ((statedLength(request) ?? 0) > MAX_BODY_BYTES) resolve();
      else raw.on('data', (chunk: Buffer) => (received += chunk.length) > MAX_BODY_BYTES && resolve());
    });
  overflows.set(raw, overflow);
  return overflow;
}

/** A phone reports an answer that comes before it has finished sending as a network fault, and never reads it. */
export async function letSenderFinish(request: FastifyRequest): Promise<void> {
  if (request.raw.complete !== false || statedLength(request) === 0) return;
  const sent = finished(request.raw.unpipe().resume()).catch(() => undefined);
  await Promise.race([sent, whenBodyOverflows(request)]);
}

/** Node would read the rest of an unwanted body, however long, in order to use the connection again. */
export const mayNeverEnd = (request: FastifyRequest): boolean =>
  (statedLength(request) ?? Infinity) > MAX_BODY_BYTES;
