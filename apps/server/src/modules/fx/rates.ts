import { isRateFresh } from '@edloan/domain';
import type { FxRate } from '@edloan/domain/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { fxRates } from './tables';

export async function freshRate(db: Db, currency: string, now: Date): Promise<FxRate | null> {
  const [row] = await db.select().from(fxRates).where(eq(fxRates.currency, currency));
  return row && isRateFresh(row.as_of.getTime(), now.getTime())
    ? { ...row, as_of: row.as_of.toISOString() }
    : null;
}

export async function setRate(db: Db, currency: string, rate: string, as_of: Date): Promise<FxRate> {
  await db
    .insert(fxRates)
    .values({ currency, rate, as_of })
    .onConflictDoUpdate({ target: fxRates.currency, set: { rate, as_of } });
  return { currency, rate, as_of: as_of.toISOString() };
}
