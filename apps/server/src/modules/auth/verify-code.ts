import { randomBytes } from 'node:crypto';
import { CODE_LIFE_MS } from '@edloan/domain';
import type { SignedIn, verifyBody } from '@edloan/domain/contract';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { onlyRow } from '../../platform/database/database';
import { sha256 } from '../../platform/digest';
import { spendAllowance } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { presentCustomer } from '../customers/present';
import { customers } from '../customers/tables';
import type { Visitor } from './allowances';
import { ageOfCode, hashCode } from './codes';
import { dropEarlierSessions } from './devices';
import { sessions, signInCodes } from './tables';
import { codeRefusal, countRightTry, countWrongTry, holdCounter, lockRefusal } from './wrong-tries';

const expired = () =>
  codeRefusal('code_expired', 'This code has expired or has been used. Ask for a new one');

export async function verifyCode(
  { db, clock }: Services,
  { challenge_id, code, device }: z.infer<typeof verifyBody>,
  visitor: Visitor,
): Promise<SignedIn> {
  const thisCode = eq(signInCodes.challenge_hash, sha256(challenge_id));
  const [asked] = await db.select().from(signInCodes).where(thisCode);
  if (!asked) {
    // Only such calls count against the network, so a code that was sent can always be tried.
    await spendAllowance(db, 'signIn', visitor.network, clock.now());
    throw expired();
  }

  // A refusal is returned, not thrown, so that the wrong try is committed.
  const outcome = await db.transaction(async (tx) => {
    const { customer_id } = asked;
    // Held first, as whatever signs her out everywhere holds it, so that it cannot miss the new session.
    const customer = onlyRow(
      await tx.select().from(customers).where(eq(customers.id, customer_id)).for('share'),
    );
    const counter = await holdCounter(tx, asked);
    const now = clock.now();
    const locked = lockRefusal(counter, now);
    if (locked) return locked;
    const [unused] = await tx.select().from(signInCodes).where(thisCode);
    if (!unused || ageOfCode(unused, now) >= CODE_LIFE_MS) return expired();
    if (unused.code_hash !== hashCode(challenge_id, code)) return countWrongTry(tx, counter, now);

    await tx.delete(signInCodes).where(thisCode);
    await countRightTry(tx, counter);
    const token = randomBytes(32).toString('base64url');
    const signed_in_from = visitor.deviceId ?? asked.asked_by;
    const session = { token_hash: sha256(token), customer_id, last_seen: now, signed_in_from };
    const rows = await tx
      .insert(sessions)
      .values({ ...session, device_id: signed_in_from, ...device })
      .returning();
    await dropEarlierSessions(tx, onlyRow(rows));
    return { token, role: customer.role, customer: presentCustomer(customer) };
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
