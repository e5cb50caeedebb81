import { MAX_DRAFTS_PER_LOAN, problemMessage, purposeProblem } from '@edloan/domain';
import type { RequestFieldsBody } from '@edloan/domain/contract';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/database';
import type { Caller } from '../../platform/http/api';
import { Refusal, refuseIfProblems } from '../../platform/refusal';
import { lockLoan } from '../loans/access';
import { markChanged } from '../loans/revision';
import type { LoanRecord } from '../loans/records';
import { checkEditable, checkVersion, lockRequest, wrongState } from './access';
import { attachmentsOf } from './present';
import { tranches, type TrancheRow } from './tables';

type Author = Pick<Caller, 'id' | 'role'>;

function checkPurpose({ purpose }: RequestFieldsBody, loan: LoanRecord): void {
  const problem = purpose && purposeProblem(purpose, loan.product);
  if (problem) refuseIfProblems({ purpose: problemMessage(problem) });
}

export async function createDraft(
  tx: Db,
  author: Author,
  loanId: string,
  fields: RequestFieldsBody,
  now: Date,
): Promise<TrancheRow> {
  const loan = await lockLoan(tx, author, loanId, 'borrow');
  checkPurpose(fields, loan);
  const theirDrafts = and(
    eq(tranches.loan_id, loan.id),
    eq(tranches.author_id, author.id),
    eq(tranches.status, 'draft'),
  );
  if ((await tx.$count(tranches, theirDrafts)) >= MAX_DRAFTS_PER_LOAN) {
    throw new Refusal(
      'too_many_drafts',
      `You can keep at most ${MAX_DRAFTS_PER_LOAN} drafts on a loan. Delete one first`,
    );
  }
  const draft = { ...fields, loan_id: loan.id, author_id: author.id, created_at: now, updated_at: now };
  return onlyRow(
    await tx
      .insert(tranches)
      .values({ ...draft, status: 'draft' })
      .returning(),
  );
}

export async function editRequest(
  tx: Db,
  author: Author,
  id: string,
  { version, ...fields }: RequestFieldsBody & { version: number },
  now: Date,
): Promise<TrancheRow> {
  const { loan, tranche } = await lockRequest(tx, author, id, 'borrow');
  checkEditable(tranche);
  checkVersion(tranche, version);
  checkPurpose(fields, loan);
  if (tranche.status === 'returned') {
    // The dashboard and the queue show a Returned request by these.
    if (fields.amount === null) refuseIfProblems({ amount: 'A returned request must keep an amount' });
    if (fields.needed_by === null) refuseIfProblems({ needed_by: 'A returned request must keep a date' });
    await markChanged(tx, loan);
  }
  const set = { ...fields, version: version + 1, updated_at: now };
  return onlyRow(await tx.update(tranches).set(set).where(eq(tranches.id, id)).returning());
}

/** Gives the keys of its files, to be removed once the transaction has committed. */
export async function deleteDraft(tx: Db, author: Author, id: string): Promise<string[]> {
  const { tranche } = await lockRequest(tx, author, id, 'borrow');
  if (tranche.status !== 'draft') throw wrongState(tranche, 'it cannot be deleted');
  const files = await attachmentsOf(tx, id);
  await tx.delete(tranches).where(eq(tranches.id, id));
  return files.map((file) => file.file_key);
}

/** Takes a Returned request off this customer's dashboard. It can still be resubmitted. */
export async function dismissReturned(tx: Db, author: Author, id: string): Promise<void> {
  const { loan, tranche } = await lockRequest(tx, author, id, 'borrow');
  if (tranche.status !== 'returned') throw wrongState(tranche, 'there is nothing to dismiss');
  if (tranche.dismissed_by.includes(author.id)) return;
  await tx
    .update(tranches)
    .set({ dismissed_by: sql`array_append(${tranches.dismissed_by}, ${author.id}::uuid)` })
    .where(eq(tranches.id, id));
  await markChanged(tx, loan);
}
