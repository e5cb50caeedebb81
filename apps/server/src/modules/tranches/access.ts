import { isEditable, parseRequestNumber, TRANCHE_STATUS_NAMES } from '@edloan/domain';
import { id as recordId } from '@edloan/domain/contract';
import { eq, ne, or, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { notFound, Refusal } from '../../platform/refusal';
import { checkAccess, lockLoan, type Actor, type Need } from '../loans/access';
import type { LoanRecord } from '../loans/records';
import { loans } from '../loans/tables';
import { tranches, type TrancheRow } from './tables';

/** A draft is private to its author. */
export const visibleTo = (actor: Actor) =>
  or(ne(tranches.status, 'draft'), actor.id === null ? undefined : eq(tranches.author_id, actor.id));

export async function findRequest(db: Db, actor: Actor, id: string, need: Need = 'see'): Promise<TrancheRow> {
  const { loan_number, customer_id, co_applicant_id } = loans;
  const [found] = await db
    .select({ tranche: tranches, loan: { id: loans.id, loan_number, customer_id, co_applicant_id } })
    .from(tranches)
    .innerJoin(loans, eq(loans.id, tranches.loan_id))
    .where(sql`${eq(tranches.id, id)} and ${visibleTo(actor)}`);
  if (!found) throw notFound();
  checkAccess(found.loan, actor, need);
  return found.tranche;
}

/** The id of the request that the operator names, by its number or by the id itself. */
export async function findRequestId(db: Db, numberOrId: string): Promise<string> {
  if (recordId.safeParse(numberOrId).success) return numberOrId;
  const number = parseRequestNumber(numberOrId);
  if (!number) throw new Refusal('invalid', "Give the request's number, such as TR-1042, or its id");
  const [found] = await db.select({ id: tranches.id }).from(tranches).where(eq(tranches.number, number));
  if (!found) throw new Refusal('not_found', `There is no request ${number}`);
  return found.id;
}

export interface LockedRequest {
  loan: LoanRecord;
  tranche: TrancheRow;
}

/** Locks the request's loan, then reads the request as it stands under that lock. */
export async function lockRequest(tx: Db, actor: Actor, id: string, need: Need): Promise<LockedRequest> {
  const { loan_id } = await findRequest(tx, actor, id, need);
  const loan = await lockLoan(tx, actor, loan_id, need);
  return { loan, tranche: await findRequest(tx, actor, id, need) };
}

export function checkVersion(tranche: TrancheRow, version: number): void {
  if (tranche.version === version) return;
  throw new Refusal('stale_version', 'This request has changed since you opened it. Check it and try again');
}

export const wrongState = (tranche: TrancheRow, consequence: string) =>
  new Refusal('wrong_state', `This request is ${TRANCHE_STATUS_NAMES[tranche.status]}, so ${consequence}`);

export function checkEditable(tranche: TrancheRow): void {
  if (!isEditable(tranche.status)) throw wrongState(tranche, 'it cannot be changed');
}
