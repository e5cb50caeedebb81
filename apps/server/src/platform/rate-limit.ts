import { MINUTE_MS } from '@edloan/domain';
import { eq, gt, lte, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { CLOCK_SKEW_MS } from './clock';
import { onlyRow, type Db } from './database/database';
import { sha256 } from './digest';
import { retryLater } from './refusal';
import { rateLimits } from './tables';

const HOUR_MS = 60 * MINUTE_MS;

const LIMITS = {
  /** By address, and so high enough for a campus behind one. */
  signIn: { most: 600, perMs: MINUTE_MS, what: 'sign-in attempts from this network' },
  /** For each known device of a customer, and for all other devices together. */
  codes: { most: 20, perMs: HOUR_MS, what: 'codes sent' },
  knownDeviceCodes: { most: 60, perMs: HOUR_MS, what: 'codes sent' },
  networkCodes: { most: 1000, perMs: HOUR_MS, what: 'codes asked for from this network' },
  serviceCodesInMinute: { most: 500, perMs: MINUTE_MS, what: 'people are signing in just now' },
  serviceCodesInHour: { most: 3000, perMs: HOUR_MS, what: 'people are signing in just now' },
  uploads: { most: 120, perMs: 10 * MINUTE_MS, what: 'uploads' },
  documents: { most: 60, perMs: 10 * MINUTE_MS, what: 'documents made' },
};
export type LimitName = keyof typeof LIMITS;

/** One IPv6 subscriber has a whole /64 of addresses, so they count as one. */
export function networkOf(address: string): string {
  const parsed = ipaddr.isValid(address) ? ipaddr.process(address) : address;
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

const keyOf = (name: LimitName, who: string) => `${name}:${sha256(who)}`;

/** Counts one use and refuses past the limit. The count is in the database, so that all servers share it. */
export async function spendAllowance(
  db: Db,
  name: LimitName,
  who: string,
  now: Date,
  most = LIMITS[name].most,
): Promise<{ left: number }> {
  const { perMs, what } = LIMITS[name];
  // A window that would end later than a new one was opened by a clock that ran ahead.
  const latestEnd = new Date(now.getTime() + perMs + CLOCK_SKEW_MS);
  const lapsed = sql`(${lte(rateLimits.resets_at, now)} or ${gt(rateLimits.resets_at, latestEnd)})`;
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
  return { left: most - count };
}

/** Takes back that many uses, or all of them. */
export async function restoreAllowance(
  db: Db,
  name: LimitName,
  who: string,
  uses: number | 'all',
): Promise<void> {
  const count = uses === 'all' ? 0 : sql`greatest(${rateLimits.count} - ${uses}, 0)`;
  await db
    .update(rateLimits)
    .set({ count })
    .where(eq(rateLimits.key, keyOf(name, who)));
}
