import { formatDay, payoutOf, type Journal, type TrancheStatus } from '@edloan/domain';
import type { TrancheEvent } from '@edloan/domain/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/database';
import type { Caller } from '../../platform/http/api';
import { customers } from '../customers/tables';
import { hasParty } from '../loans/records';
import { accountEvents, loans } from '../loans/tables';
import { trancheEvents, type TrancheRow } from './tables';

export type Viewer = Pick<Caller, 'id' | 'role'>;

/** For a query over `tranches`: when the request last came to this status. */
export const lastMovedTo = (status: TrancheStatus): SQL<Date | null> =>
  sql`(select max(at) from tranche_events where tranche_id = tranches.id and to_status = ${status})`.mapWith(
    trancheEvents.at,
  );

export async function firstSubmittedAt(db: Db, trancheId: string): Promise<Date> {
  const first = db
    .select({ at: trancheEvents.at })
    .from(trancheEvents)
    .where(eq(trancheEvents.tranche_id, trancheId))
    .orderBy(trancheEvents.serial)
    .limit(1);
  return onlyRow(await first).at;
}

/** For a request that has been approved, which happens only once. */
export async function approvedAt(db: Db, trancheId: string): Promise<Date> {
  const { at, tranche_id, to_status } = trancheEvents;
  const approval = and(eq(tranche_id, trancheId), eq(to_status, 'approved'));
  return onlyRow(await db.select({ at }).from(trancheEvents).where(approval)).at;
}

async function movesOf(db: Db, trancheId: string): Promise<TrancheEvent[]> {
  const rows = await db
    .select({ event: trancheEvents, actor_name: customers.name })
    .from(trancheEvents)
    .leftJoin(customers, eq(customers.id, trancheEvents.actor))
    .where(eq(trancheEvents.tranche_id, trancheId))
    .orderBy(trancheEvents.serial);
  return rows.map(({ event: { serial, ...event }, actor_name }) => ({
    ...event,
    kind: 'move',
    actor_name,
    at: event.at.toISOString(),
  }));
}

/** It is read from the loan and not stored, since a correction can bring the payout back. */
async function cancellationOf(db: Db, tranche: TrancheRow, journal?: Journal): Promise<TrancheEvent[]> {
  const cancellation = journal && payoutOf(tranche, journal)?.cancellation;
  if (!cancellation) return [];
  const { id, at, recorded_by, loan_id, position } = accountEvents;
  const rows = await db
    .select({ id, at, actor: recorded_by, actor_name: customers.name })
    .from(accountEvents)
    .leftJoin(customers, eq(customers.id, recorded_by))
    .where(and(eq(loan_id, tranche.loan_id), eq(position, cancellation.entry)));
  return rows.map((row) => ({
    ...row,
    kind: 'payout_cancelled',
    tranche_id: tranche.id,
    from_status: 'disbursed',
    to_status: 'disbursed',
    actor_role: 'lender',
    note: `The payout was cancelled on ${formatDay(cancellation.date)}`,
    sent: null,
    at: row.at.toISOString(),
  }));
}

/** On a loan that they are party to, an officer is a borrower like any other. */
const actsForLender = async (db: Db, viewer: Viewer, loanId: string) =>
  viewer.role === 'staff' && (await db.$count(loans, and(eq(loans.id, loanId), hasParty(viewer.id)))) === 0;

/** Oldest first. Staff see which colleague acted; to a borrower they are all the lender. */
export async function timelineOf(db: Db, tranche: TrancheRow, viewer: Viewer, journal?: Journal) {
  const events = [...(await movesOf(db, tranche.id)), ...(await cancellationOf(db, tranche, journal))];
  if (await actsForLender(db, viewer, tranche.loan_id)) return events;
  return events.map((event) => ({ ...event, actor_name: null }));
}
