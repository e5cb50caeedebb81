import { groupBy, payoutFields, type Completion, type Journal } from '@edloan/domain';
import { and, ne, sql } from 'drizzle-orm';
import { businessDay } from '../../platform/clock';
import { batchWithin, isAnyOf } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { raiseAlerts } from '../alerts/raise';
import type { LoanWrite } from '../loans/plan-write';
import { markAllChanged } from '../loans/revision';
import { moveAlert } from './alerts';
import { lastMovedTo } from './timeline';
import { trancheEvents, tranches } from './tables';

/** The submitted requests of loans that an import has locked, by loan. */
export async function requestsToMatch(tx: Db, loanIds: string[]) {
  const { id, loan_id, status, payee_name, version, payout_entry } = tranches;
  const rows = loanIds.length
    ? await tx
        .select({
          ...{ id, loan_id, status, payee_name, version, payout_entry },
          number: sql<string>`${tranches.number}`,
          amount: sql`${tranches.amount}`.mapWith(tranches.amount),
          approvedAt: lastMovedTo('approved'),
        })
        .from(tranches)
        .where(and(isAnyOf(loan_id, loanIds), ne(status, 'draft')))
        .orderBy(tranches.serial)
    : [];
  const requests = rows.map(({ approvedAt, ...row }) => ({
    ...row,
    approved_on: approvedAt && businessDay(approvedAt),
  }));
  return groupBy(requests, (tranche) => tranche.loan_id);
}

export type RequestToMatch = NonNullable<
  ReturnType<Awaited<ReturnType<typeof requestsToMatch>>['get']>
>[number];

export interface PaidRequests {
  write: LoanWrite;
  completions: readonly Completion<RequestToMatch>[];
  /** The loan's, where it completes any. */
  journal: Journal | undefined;
}

/** Makes these requests Disbursed, with their events and alerts, in the transaction that wrote their payouts. */
export async function completeRequests(tx: Db, paid: readonly PaidRequests[], now: Date): Promise<void> {
  const moves = paid.flatMap(({ write, completions, journal }) =>
    completions.map(({ tranche, payout_entry }) => {
      const loan = { id: write.id, ...write.details, other_numbers: write.stored?.other_numbers ?? [] };
      const version = tranche.version + 1;
      const set = {
        id: tranche.id,
        status: 'disbursed',
        payout_entry,
        remark: null,
        version,
        updated_at: now,
      } as const;
      const payout = payoutFields(set, journal);
      return { loan, set, alert: moveAlert(loan, { ...tranche, ...set, ...payout }) };
    }),
  );
  if (moves.length === 0) return;

  const step = { from_status: 'approved', to_status: 'disbursed', actor_role: 'lender', at: now } as const;
  await batchWithin(tx).update(
    tranches,
    moves.map(({ set }) => set),
  );
  await tx.insert(trancheEvents).values(moves.map(({ set }) => ({ tranche_id: set.id, ...step })));
  await raiseAlerts(
    tx,
    moves.map(({ alert }) => alert),
    now,
  );
  await markAllChanged(
    tx,
    moves.map(({ loan }) => loan),
  );
}
