import { randomUUID } from 'node:crypto';
import { CODE_LIFE_MS, maskEmail, maskMobile, RESEND_WAIT_MS } from '@edloan/domain';
import type { Challenge } from '@edloan/domain/contract';
import { and, eq, lte, ne, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/database';
import { sha256 } from '../../platform/digest';
import { spendAllowance } from '../../platform/rate-limit';
import { Refusal, retryLater } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { customersIdentifiedBy } from '../customers/look-up';
import { customers } from '../customers/tables';
import { refundCode, spendOnCode, type SendingCap, type Visitor } from './allowances';
import { ageOfCode, hashCode } from './codes';
import { isKnownDevice } from './devices';
import { signInCodes, UNKNOWN_DEVICES } from './tables';
import { holdCounter, lockRefusal, type CounterKey } from './wrong-tries';

async function findCounter(
  { db, clock }: Services,
  identifier: string,
  visitor: Visitor,
): Promise<CounterKey> {
  const [customer, another] = await customersIdentifiedBy(db, identifier);
  const { deviceId, network } = visitor;
  if (customer && !another && deviceId && (await isKnownDevice(db, customer.id, deviceId))) {
    return { customer_id: customer.id, counter: sha256(deviceId) };
  }
  // Before any answer that tells whether the customer exists.
  await spendAllowance(db, 'signIn', network, clock.now());
  if (!customer) throw new Refusal('no_customer', 'No customer record found; contact support.');
  if (another) {
    const message = 'This matches more than one customer. Try another: your customer ID, mobile or e-mail';
    throw new Refusal('several_matches', message);
  }
  return { customer_id: customer.id, counter: UNKNOWN_DEVICES };
}

async function refuseIfTooSoon(tx: Db, { customer_id, counter }: CounterKey, now: Date): Promise<void> {
  const unused = await tx
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.customer_id, customer_id), eq(signInCodes.counter, counter)));
  const waitMs = RESEND_WAIT_MS - Math.min(...unused.map((code) => ageOfCode(code, now)));
  if (waitMs > 0) throw retryLater('resend_too_soon', 'A code has just been sent', waitMs);
}

/** A new code ends those of the device that asked for it, and no others, so a stranger cannot void one. */
async function endEarlierCodes(db: Db, newest: typeof signInCodes.$inferSelect): Promise<void> {
  await db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.customer_id, newest.customer_id),
        sql`${signInCodes.asked_by} is not distinct from ${newest.asked_by}`,
        ne(signInCodes.challenge_hash, newest.challenge_hash),
        lte(signInCodes.sent_at, newest.sent_at),
      ),
    );
}

export async function sendCode(
  services: Services,
  cap: SendingCap,
  identifier: string,
  visitor: Visitor,
): Promise<Challenge> {
  const { db, clock, sender, newCode } = services;
  const key = await findCounter(services, identifier, visitor);
  const challengeId = randomUUID();
  const code = newCode();

  const { customer, saved } = await db.transaction(async (tx) => {
    // Read again and held, so that an import that changes her contacts cannot miss a code sent to the old ones.
    const customer = onlyRow(
      await tx.select().from(customers).where(eq(customers.id, key.customer_id)).for('share'),
    );
    const counter = await holdCounter(tx, key);
    const now = clock.now();
    const locked = lockRefusal(counter, now);
    if (locked) throw locked;
    await refuseIfTooSoon(tx, key, now);
    const saved = {
      ...key,
      challenge_hash: sha256(challengeId),
      code_hash: hashCode(challengeId, code),
      asked_by: visitor.deviceId,
      sent_at: now,
    };
    await tx.insert(signInCodes).values(saved);
    await spendOnCode(tx, key, visitor.network, cap, now);
    return { customer, saved };
  });

  const { channels, confirmed } = await sender.send(customer, code);
  if (channels.length === 0) {
    await db.delete(signInCodes).where(eq(signInCodes.challenge_hash, saved.challenge_hash));
    await refundCode(db, key, visitor.network);
    throw new Refusal(
      'code_not_sent',
      'We could not send you a code just now. Try again, or contact support',
    );
  }
  await endEarlierCodes(db, saved);
  return {
    challenge_id: challengeId,
    sent_to: channels.map((channel) =>
      channel === 'mobile' ? maskMobile(customer.mobile ?? '') : maskEmail(customer.email ?? ''),
    ),
    confirmed,
    expires_in_seconds: CODE_LIFE_MS / 1000,
    resend_in_seconds: RESEND_WAIT_MS / 1000,
  };
}
