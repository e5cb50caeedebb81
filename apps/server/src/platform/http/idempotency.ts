import { DAY_MS } from '@edloan/domain';
import { HEADERS } from '@edloan/domain/contract';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { onlyRow, type Db } from '../database/database';
import { sha256 } from '../digest';
import type { Services } from '../services';
import { idempotencyKeys } from '../tables';
import type { Api } from './api';
import { Refusal } from '../refusal';

const MAX_KEY_LENGTH = 200;
/** Long enough for a phone that was put away in mid-submit. */
const KEY_LIFE_MS = 90 * DAY_MS;
const FORGET_BATCH_SIZE = 5000;

const replays = new WeakSet<FastifyRequest>();

/** Sends a stored reply as it stands. An older version may have stored it, without fields that replies have now. */
export function replayAsSent(api: Api): void {
  api.addHook('preSerialization', (request, reply, payload, next) => {
    if (replays.has(request)) reply.serializer(JSON.stringify);
    next(null, payload);
  });
}

/** Leaves out what the route's serializer would. A result that is not the route's reply is kept whole. */
function asSent(request: FastifyRequest, result: unknown): unknown {
  const [schema] = Object.values(request.routeOptions.schema?.response ?? {}) as z.ZodType[];
  return schema?.safeParse(result).data ?? result;
}

/**
 * Runs a write in one transaction. A repeat under the same Idempotency-Key gets the first answer instead.
 * `content` is what makes two writes the same, where the parsed body does not say.
 */
export async function writeOnce<Reply>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  request: FastifyRequest,
  work: (tx: Db, now: Date) => Promise<Reply>,
  content: unknown = request.body,
): Promise<Reply> {
  const key = request.headers[HEADERS.idempotencyKey];
  if (typeof key !== 'string' || key === '') return db.transaction((tx) => work(tx, clock.now()));
  if (key.length > MAX_KEY_LENGTH) {
    throw new Refusal('bad_key', `An Idempotency-Key can have at most ${MAX_KEY_LENGTH} characters`);
  }

  const customer_id = request.caller.id;
  const fingerprint = sha256(JSON.stringify([request.method, request.url, content]));
  const thisKey = and(eq(idempotencyKeys.customer_id, customer_id), eq(idempotencyKeys.key, key));
  return db.transaction(async (tx) => {
    // If the first try is still running, this insert waits to see whether it commits.
    const claimed = await tx
      .insert(idempotencyKeys)
      .values({ customer_id, key, fingerprint, created_at: clock.now() })
      .onConflictDoNothing()
      .returning({ key: idempotencyKeys.key });
    if (claimed.length === 0) {
      const first = onlyRow(await tx.select().from(idempotencyKeys).where(thisKey));
      if (first.fingerprint !== fingerprint)
        throw new Refusal('key_reused', 'This Idempotency-Key was already used for a different request');
      replays.add(request);
      return first.reply as Reply;
    }
    const reply = await work(tx, clock.now());
    await tx
      .update(idempotencyKeys)
      .set({ reply: asSent(request, reply) })
      .where(thisKey);
    return reply;
  });
}

/** Forgets one batch of old keys, and says whether more may be left. */
export async function forgetOldKeys({ db, clock }: Pick<Services, 'db' | 'clock'>): Promise<boolean> {
  const { customer_id, key, created_at } = idempotencyKeys;
  const old = db
    .select({ customer_id, key })
    .from(idempotencyKeys)
    .where(lt(created_at, new Date(clock.now().getTime() - KEY_LIFE_MS)))
    .limit(FORGET_BATCH_SIZE);
  const forgotten = await db
    .delete(idempotencyKeys)
    .where(inArray(sql`(${customer_id}, ${key})`, old))
    .returning({ key });
  return forgotten.length === FORGET_BATCH_SIZE;
}
