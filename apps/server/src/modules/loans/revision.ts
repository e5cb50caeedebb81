import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { announceChange } from '../../platform/changes';
import { partiesOf, type LoanParties } from './records';
import { loans } from './tables';

/** Tells the parties' apps that what they hold of this loan is out of date. */
export async function markChanged(tx: Db, loan: LoanParties): Promise<void> {
  await tx
    .update(loans)
    .set({ revision: sql`${loans.revision} + 1` })
    .where(eq(loans.id, loan.id));
  await announceChange(tx, partiesOf(loan));
}
