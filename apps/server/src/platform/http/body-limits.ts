import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { MAX_FILE_BYTES } from '@edloan/domain';
import type { FastifyRequest } from 'fastify';
import type { Api } from './api';
import { Refusal } from '../refusal';

/** Room for a file that is somewhat too large to be sent whole, so that its sender hears why it is refused. */
const MAX_BODY_BYTES = 3 * MAX_FILE_BYTES;
/** An upload is held in memory until it is stored. */
const HELD_FOR_A_USER = 10 * MAX_FILE_BYTES;
const HELD_FOR_A_SERVER = 30 * MAX_FILE_BYTES;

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

/** Bounds the memory that uploads hold at once. Each takes its room before it is read. */
export function limitUploadsAtOnce(api: Api): void {
  const heldByUser = new Map<string, number>();
  let held = 0;
  function hold(userId: string, bytes: number) {
    const theirs = (heldByUser.get(userId) ?? 0) + bytes;
    if (theirs > 0) heldByUser.set(userId, theirs);
    else heldByUser.delete(userId);
    held += bytes;
  }

  api.addHook('preHandler', (request, reply, next) => {
    if (!request.isMultipart() || !request.caller) return next();
    const { id } = request.caller;
    const bytes = Math.min(statedLength(request) ?? Infinity, MAX_FILE_BYTES);
    if ((heldByUser.get(id) ?? 0) + bytes > HELD_FOR_A_USER)
      return next(new Refusal('rate_limited', 'Too many uploads at once. Try again when one has finished'));
    if (held + bytes > HELD_FOR_A_SERVER)
      return next(new Refusal('busy', 'Too many files are arriving just now. Try again shortly'));
    hold(id, bytes);
    const giveBack = () => hold(id, -bytes);
    finished(reply.raw).then(giveBack, giveBack);
    next();
  });
}
