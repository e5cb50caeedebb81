import { MINUTE_MS } from '@edloan/domain';
import { eq, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { onlyRow, type Db } from './database/database';
import { sha256 } from './digest';
import { retryLater } from './refusal';
import { rateLimits } from './tables';

const LIMITS = {
  /** By address, and so high enough for a campus behind one. */
  signIn: { most: 600, perMs: MINUTE_MS, what: 'sign-in attempts from this network' },
  codes: { most: 20, perMs: 60 * MINUTE_MS, what: 'codes sent' },
  uploads: { most: 120, perMs: 10 * MINUTE_MS, what: 'uploads' },
  documents: { most: 60, perMs: 10 * MINUTE_MS, what: 'documents made' },
};

/** One IPv6 subscriber has a whole /64 of addresses, so they count as one. */
export function networkOf(address: string): string {
  const parsed = ipaddr.isValid(address) ? ipaddr.process(address) : address;
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

const keyOf = (name: keyof typeof LIMITS, who: string) => `${name}:${sha256(who)}`;

/** Counts one use and refuses past the limit. The count is in the database, so that all servers share it. */
export async function spendAllowance(
  db: Db,
  name: keyof typeof LIMITS,
  who: string,
  now: Date,
): Promise<void> {
  const { most, perMs, what } = LIMITS[name];
  const lapsed = sql`${rateLimits.resets_at} <= ${now.toISOString()}`;
  const { count, resets_at } = onlyRow(
    await db
      .insert(rateLimits)
      .values({ key: keyOf(name, who), count: 1, resets_at: new Date(now.getTime() + perMs) })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${rateLimits.count} + 1 end`,
          resets_at: sql`case when ${lapsed} then excluded.resets_at else ${rateLimits.resets_at} end`,
        },
      })
      .returning(),
  );
  if (count > most) throw retryLater('rate_limited', `Too many ${what}`, resets_at.getTime() - now.getTime());
}

/** Takes back that many uses, or all of them. */
export async function restoreAllowance(
  db: Db,
  name: keyof typeof LIMITS,
  who: string,
  uses: number | 'all',
): Promise<void> {
  const count = uses === 'all' ? 0 : sql`greatest(${rateLimits.count} - ${uses}, 0)`;
  await db
    .update(rateLimits)
    .set({ count })
    .where(eq(rateLimits.key, keyOf(name, who)));
}
