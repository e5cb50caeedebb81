import {
  addDays,
  indiaMidnight,
  LOCK_MS,
  WRONG_TRIES_BEFORE_LOCK,
  WRONG_TRIES_PER_DAY,
} from '@edloan/domain';
import { and, eq } from 'drizzle-orm';
import { businessDay, isImpossiblyLate } from '../../platform/clock';
import { onlyRow, type Db } from '../../platform/database/database';
import { Refusal, retryLater } from '../../platform/refusal';
import { signIns, type SignInRow } from './tables';

export type CounterKey = Pick<SignInRow, 'customer_id' | 'counter'>;

const isCounter = ({ customer_id, counter }: CounterKey) =>
  and(eq(signIns.customer_id, customer_id), eq(signIns.counter, counter));

/** Reads a counter and holds its row, so that sends and tries made at once take turns. */
export async function holdCounter(tx: Db, { customer_id, counter }: CounterKey): Promise<SignInRow> {
  await tx.insert(signIns).values({ customer_id, counter }).onConflictDoNothing();
  return onlyRow(await tx.select().from(signIns).where(isCounter({ customer_id, counter })).for('update'));
}

const wrongTriesToday = (row: SignInRow, now: Date) =>
  row.tries_day === businessDay(now) ? row.wrong_tries_that_day : 0;

/** When a lock that began now would end. */
function lockEnd(triesToday: number, now: Date): Date {
  const tomorrow = triesToday >= WRONG_TRIES_PER_DAY ? indiaMidnight(addDays(businessDay(now), 1)) : 0;
  return new Date(Math.max(now.getTime() + LOCK_MS, tomorrow));
}

const lockedUntil = (end: Date, now: Date) =>
  retryLater('locked', 'Too many wrong codes', end.getTime() - now.getTime());

export function lockRefusal(row: SignInRow, now: Date): Refusal | null {
  const end = row.locked_until;
  if (!end || end <= now || isImpossiblyLate(end, lockEnd(wrongTriesToday(row, now), now))) return null;
  return lockedUntil(end, now);
}

export const codeRefusal = (code: string, message: string) =>
  new Refusal(code, message, { fields: { code: message } });

/** Counts a wrong try, and gives the answer to it. A lock outlasts every code that was sent before it. */
export async function countWrongTry(tx: Db, row: SignInRow, now: Date): Promise<Refusal> {
  const inARow = row.wrong_tries + 1;
  const today = wrongTriesToday(row, now) + 1;
  const left = Math.min(WRONG_TRIES_BEFORE_LOCK - inARow, WRONG_TRIES_PER_DAY - today);
  const locked_until = left > 0 ? null : lockEnd(today, now);
  await tx
    .update(signIns)
    .set({
      wrong_tries: locked_until ? 0 : inARow,
      tries_day: businessDay(now),
      wrong_tries_that_day: today,
      locked_until,
    })
    .where(isCounter(row));
  if (locked_until) return lockedUntil(locked_until, now);
  return codeRefusal('wrong_code', `That code is wrong. ${left} ${left === 1 ? 'try' : 'tries'} left`);
}

/** A right code ends the run of wrong ones. The day's count stays. */
export async function countRightTry(tx: Db, key: CounterKey): Promise<void> {
  await tx.update(signIns).set({ wrong_tries: 0, locked_until: null }).where(isCounter(key));
}
