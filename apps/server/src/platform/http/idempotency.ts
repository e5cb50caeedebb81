import { HEADERS } from '@edloan/domain/contract';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { onlyRow, type Db } from '../database/database';
import { sha256 } from '../digest';
import type { Services } from '../services';
import { idempotencyKeys } from '../tables';
import { Refusal } from '../refusal';

const MAX_KEY_LENGTH = 200;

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
      if (first.fingerprint === fingerprint) return first.reply as Reply;
      throw new Refusal('key_reused', 'This Idempotency-Key was already used for a different request');
    }
    const reply = await work(tx, clock.now());
    await tx.update(idempotencyKeys).set({ reply }).where(thisKey);
    return reply;
  });
}
