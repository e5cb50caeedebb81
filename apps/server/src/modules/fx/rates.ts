import { isForeignCurrency, isRateFarOff, isRateFresh } from '@edloan/domain';
import type { FxRate } from '@edloan/domain/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { Refusal } from '../../platform/refusal';
import { fxRates } from './tables';

/** The table may hold a rate for a code that is no currency, set before codes were checked. */
export async function listRates(db: Db, now: Date): Promise<(FxRate & { fresh: boolean })[]> {
  const rows = await db.select().from(fxRates).orderBy(fxRates.currency);
  return rows
    .filter(({ currency }) => isForeignCurrency(currency))
    .map(({ as_of, ...rate }) => ({
      ...rate,
      as_of: as_of.toISOString(),
      fresh: isRateFresh(as_of.getTime(), now.getTime()),
    }));
}

export async function freshRate(db: Db, currency: string, now: Date): Promise<FxRate | null> {
  const found = (await listRates(db, now)).find((rate) => rate.currency === currency);
  return found?.fresh ? { currency, rate: found.rate, as_of: found.as_of } : null;
}

export async function refuseIfFarOff(db: Db, currency: string, rate: string): Promise<void> {
  const [last] = await db.select().from(fxRates).where(eq(fxRates.currency, currency));
  if (!isRateFarOff(rate, last?.rate)) return;
  const doubt = last ? `is far from its last rate, ₹${last.rate}` : 'is more than any currency is worth';
  throw new Refusal('rate_far_off', `₹${rate} for 1 ${currency} ${doubt}. Confirm it only if it is right`);
}

export async function setRate(db: Db, currency: string, rate: string, as_of: Date): Promise<FxRate> {
  await db
    .insert(fxRates)
    .values({ currency, rate, as_of })
    .onConflictDoUpdate({ target: fxRates.currency, set: { rate, as_of } });
  return { currency, rate, as_of: as_of.toISOString() };
}
