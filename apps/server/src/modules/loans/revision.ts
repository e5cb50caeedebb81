import { sql } from 'drizzle-orm';
import { isAnyOf } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { announceChange } from '../../platform/changes';
import { partiesOf, type LoanParties } from './records';
import { loans } from './tables';

/** Tells the parties' apps that what they hold of this loan is out of date. */
export const markChanged = (tx: Db, loan: LoanParties): Promise<void> => markAllChanged(tx, [loan]);

export async function markAllChanged(tx: Db, changed: LoanParties[]): Promise<void> {
  await tx
    .update(loans)
    .set({ revision: sql`${loans.revision} + 1` })
    .where(
      isAnyOf(
        loans.id,
        changed.map(({ id }) => id),
      ),
    );
  await announceChange(tx, changed.flatMap(partiesOf));
}
