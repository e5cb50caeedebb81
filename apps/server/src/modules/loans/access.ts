import { eq } from 'drizzle-orm';
import { anyOfKeys, batchLookups } from '../../platform/database/batch';
import type { Db } from '../../platform/database/database';
import type { Caller } from '../../platform/http/api';
import { forbidden, notFound } from '../../platform/refusal';
import { partiesOf, selectLoans, type LoanParties, type LoanRecord } from './records';
import { loans } from './tables';

/** The operator works from the command line and has no account. */
export const OPERATOR = { id: null, role: 'operator' } as const;
export type Actor = Pick<Caller, 'id' | 'role'> | typeof OPERATOR;

/** To see a loan, to act on it as its borrower, or to act on it for the lender. */
export type Need = 'see' | 'borrow' | 'decide';

/** The one access check. Every route reaches its loan through it. */
export function checkAccess<Loan extends Pick<LoanParties, 'customer_id' | 'co_applicant_id'>>(
  loan: Loan | undefined,
  actor: Actor,
  need: Need,
): Loan {
  if (!loan) throw notFound();
  const isParty = partiesOf(loan).some((id) => id === actor.id);
  if (!isParty && actor.role === 'borrower') throw notFound();
  if (need === 'borrow' && !isParty) throw forbidden('Only the borrower or the co-applicant can do this');
  if (need === 'decide' && isParty)
    throw forbidden('You cannot act for the lender on a loan that you are party to');
  return loan;
}

const lookups = new WeakMap<Db, (id: string) => Promise<LoanRecord[]>>();

function lookupOn(db: Db) {
  const statement = selectLoans(db)
    .where(eq(loans.id, anyOfKeys('uuid')))
    .prepare('loans_by_id');
  return batchLookups(statement, (loan, id) => loan.id === id);
}

export async function findLoan(db: Db, actor: Actor, id: string, need: Need = 'see'): Promise<LoanRecord> {
  const lookUp = lookups.get(db) ?? lookupOn(db);
  lookups.set(db, lookUp);
  const [loan] = await lookUp(id.toLowerCase());
  return checkAccess(loan, actor, need);
}

/** Every write to a loan or its requests starts here, so they happen one at a time. */
export async function lockLoan(tx: Db, actor: Actor, id: string, need: Need): Promise<LoanRecord> {
  // Two statements: one that had waited for the lock would read the events and requests from before the wait.
  await tx.select({ id: loans.id }).from(loans).where(eq(loans.id, id)).for('no key update');
  return findLoan(tx, actor, id, need);
}
