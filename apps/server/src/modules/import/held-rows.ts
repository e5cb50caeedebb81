import { formatDay, groupBy, referenceKey } from '@edloan/domain';
import { isAnyOf, type Batch } from '../../platform/database/bulk';
import { locate } from './loan-groups';
import type { PlannedLoan } from './plan-loan';
import type { Problem } from './report';
import { heldRows } from './tables';

type HeldRow = typeof heldRows.$inferSelect;
type Named = Pick<HeldRow, 'reference' | 'date'>;

const isAmong = (rows: readonly Named[], { reference, date }: Named) =>
  rows.some((row) => row.date === date && referenceKey(row.reference) === referenceKey(reference));

/** The lender's overdue amount settles all that happened up to its date. */
function isSettledByBalance({ groups }: PlannedLoan, { date }: Named): boolean {
  const balance = groups.loans?.rows[0];
  return balance?.overdue_amount != null && balance.as_of != null && date <= balance.as_of;
}

/**
 * Remembers the rows that these loans have had held, and forgets those that are answered. Gives, by loan, a note for
 * each earlier one that is still not, since a nightly file of what is new never brings it again.
 */
export async function trackHeldRows(batch: Batch, planned: PlannedLoan[]): Promise<Map<string, Problem[]>> {
  const { tx } = batch;
  const behind = planned.flatMap(({ write }) => (write.stored?.payments_counted_to ? write.id : []));
  const stored = behind.length
    ? await tx.select().from(heldRows).where(isAnyOf(heldRows.loan_id, behind))
    : [];
  const earlierByLoan = groupBy(stored, (row) => row.loan_id);
  const added: (typeof heldRows.$inferInsert)[] = [];
  const answered: string[] = [];
  const unanswered = new Map<string, Problem[]>();

  for (const loan of planned) {
    const {
      told,
      write: { id: loan_id },
    } = loan;
    const earlier = earlierByLoan.get(loan_id) ?? [];
    const held = loan.held.flatMap(({ place }) => told[place] ?? []);
    for (const row of held.filter((each) => !isAmong(earlier, each)))
      added.push({ loan_id, reference: row.reference, date: row.date });
    for (const row of earlier.filter((each) => !isAmong(held, each))) {
      if (isAmong(told, row) || isSettledByBalance(loan, row)) answered.push(row.id);
      else {
        const cause = `${row.reference} of ${formatDay(row.date)} was held by an earlier import, and has had no answer. Send it again with same_as`;
        unanswered.set(loan_id, [...(unanswered.get(loan_id) ?? []), locate(loan.groups, {}, cause)]);
      }
    }
  }
  if (answered.length > 0) await tx.delete(heldRows).where(isAnyOf(heldRows.id, answered));
  await batch.insert(heldRows, added);
  return unanswered;
}
