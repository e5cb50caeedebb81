import type { Day } from '@edloan/domain';
import { lt } from 'drizzle-orm';
import { isAnyOf } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { loans, paymentFeed } from './tables';

/** The last day that the lender's files of events have covered. */
export async function readCountedTo(db: Db): Promise<Day | null> {
  const [feed] = await db.select().from(paymentFeed);
  return feed?.counted_to ?? null;
}

/** It never moves back, since an old file adds to what is counted and takes nothing away. */
export async function advanceCountedTo(db: Db, counted_to: Day): Promise<void> {
  await db
    .insert(paymentFeed)
    .values({ counted_to })
    .onConflictDoUpdate({
      target: paymentFeed.id,
      set: { counted_to },
      setWhere: lt(paymentFeed.counted_to, counted_to),
    });
}

/** Keeps these locked loans at a day while the book moves on or, with null, lets them follow it again. */
export async function setLoansCountedTo(tx: Db, loanIds: string[], day: Day | null): Promise<void> {
  if (loanIds.length > 0)
    await tx.update(loans).set({ payments_counted_to: day }).where(isAnyOf(loans.id, loanIds));
}
