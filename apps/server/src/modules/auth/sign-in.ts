import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import {
  addDays,
  CODE_LENGTH,
  CODE_LIFE_MS,
  indiaMidnight,
  LOCK_MS,
  maskEmail,
  maskMobile,
  RESEND_WAIT_MS,
  WRONG_TRIES_BEFORE_LOCK,
  WRONG_TRIES_PER_DAY,
} from '@edloan/domain';
import type { Challenge, SignedIn } from '@edloan/domain/contract';
import { and, eq } from 'drizzle-orm';
import { businessDay } from '../../platform/clock';
import { onlyRow, type Db } from '../../platform/database/database';
import { sha256 } from '../../platform/digest';
import { Refusal, retryLater } from '../../platform/refusal';
import { restoreAllowance, spendAllowance } from '../../platform/rate-limit';
import type { Services } from '../../platform/services';
import { customerIdentifiedBy } from '../customers/look-up';
import { presentCustomer } from '../customers/present';
import { customers } from '../customers/tables';
import { sessions, signIns } from './tables';

type SignInRow = typeof signIns.$inferSelect;

export const randomCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

// The challenge id is itself stored only hashed, so a copy of the database cannot be used to try all the codes.
const hashCode = (challengeId: string, code: string) => sha256(`${challengeId}:${code}`);

function lockRefusal({ locked_until }: Pick<SignInRow, 'locked_until'>, now: Date): Refusal | null {
  const waitMs = (locked_until?.getTime() ?? 0) - now.getTime();
  return waitMs > 0 ? retryLater('locked', 'Too many wrong codes', waitMs) : null;
}

const ageOfCode = ({ sent_at }: SignInRow, now: Date) => now.getTime() - (sent_at?.getTime() ?? -Infinity);

export async function sendCode(
  { db, clock, sender, newCode }: Services,
  identifier: string,
): Promise<Challenge> {
  const customer = await customerIdentifiedBy(db, identifier);
  const challengeId = randomUUID();
  const code = newCode();
  const challenge_hash = sha256(challengeId);

  const previous = await db.transaction(async (tx) => {
    const theirs = eq(signIns.customer_id, customer.id);
    await tx.insert(signIns).values({ customer_id: customer.id }).onConflictDoNothing();
    const state = onlyRow(await tx.select().from(signIns).where(theirs).for('update'));
    const now = clock.now();
    const locked = lockRefusal(state, now);
    if (locked) throw locked;
    const waitMs = RESEND_WAIT_MS - ageOfCode(state, now);
    if (waitMs > 0) throw retryLater('resend_too_soon', 'A code has just been sent', waitMs);
    await spendAllowance(tx, 'codes', customer.id, now);
    await tx
      .update(signIns)
      .set({ challenge_hash, code_hash: hashCode(challengeId, code), sent_at: now })
      .where(theirs);
    return { challenge_hash: state.challenge_hash, code_hash: state.code_hash, sent_at: state.sent_at };
  });

  const channels = await sender.send(customer, code);
  if (channels.length === 0) {
    // The user may still hold the code before this one.
    await db
      .update(signIns)
      .set(previous)
      .where(
        and(eq(signIns.challenge_hash, challenge_hash), eq(signIns.code_hash, hashCode(challengeId, code))),
      );
    await restoreAllowance(db, 'codes', customer.id, 1);
    throw new Refusal(
      'code_not_sent',
      'We could not send you a code just now. Try again, or contact support',
    );
  }
  return {
    challenge_id: challengeId,
    sent_to: channels.map((channel) =>
      channel === 'mobile' ? maskMobile(customer.mobile ?? '') : maskEmail(customer.email ?? ''),
    ),
    expires_in_seconds: CODE_LIFE_MS / 1000,
    resend_in_seconds: RESEND_WAIT_MS / 1000,
  };
}

const codeRefusal = (code: string, message: string) =>
  new Refusal(code, message, { fields: { code: message } });

async function countWrongTry(tx: Db, state: SignInRow, now: Date): Promise<Refusal> {
  const today = businessDay(now);
  const inARow = state.wrong_tries + 1;
  const thatDay = (state.tries_day === today ? state.wrong_tries_that_day : 0) + 1;
  const left = Math.min(WRONG_TRIES_BEFORE_LOCK - inARow, WRONG_TRIES_PER_DAY - thatDay);
  const tomorrow = thatDay >= WRONG_TRIES_PER_DAY ? indiaMidnight(addDays(today, 1)) : 0;
  const lock = {
    locked_until: new Date(Math.max(now.getTime() + LOCK_MS, tomorrow)),
    wrong_tries: 0,
    code_hash: null,
  };
  await tx
    .update(signIns)
    .set({ tries_day: today, wrong_tries_that_day: thatDay, ...(left > 0 ? { wrong_tries: inARow } : lock) })
    .where(eq(signIns.customer_id, state.customer_id));
  const locked = left > 0 ? null : lockRefusal(lock, now);
  return (
    locked ?? codeRefusal('wrong_code', `That code is wrong. ${left} ${left === 1 ? 'try' : 'tries'} left`)
  );
}

export async function verifyCode(
  { db, clock }: Services,
  challengeId: string,
  code: string,
): Promise<SignedIn> {
  // A refusal is returned, not thrown, so that the wrong try is committed.
  const outcome = await db.transaction(async (tx) => {
    const [state] = await tx
      .select()
      .from(signIns)
      .where(eq(signIns.challenge_hash, sha256(challengeId)))
      .for('update');
    const now = clock.now();
    const locked = state && lockRefusal(state, now);
    if (locked) return locked;
    if (!state?.code_hash || ageOfCode(state, now) >= CODE_LIFE_MS) {
      return codeRefusal('code_expired', 'This code has expired or has been used. Ask for a new one');
    }
    if (state.code_hash !== hashCode(challengeId, code)) return countWrongTry(tx, state, now);

    const { customer_id } = state;
    await tx
      .update(signIns)
      .set({ code_hash: null, sent_at: null, wrong_tries: 0 })
      .where(eq(signIns.customer_id, customer_id));
    const token = randomBytes(32).toString('base64url');
    await tx.insert(sessions).values({ token_hash: sha256(token), customer_id, last_seen: now });
    const customer = onlyRow(await tx.select().from(customers).where(eq(customers.id, customer_id)));
    return { token, role: customer.role, customer: presentCustomer(customer) };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
