import {
  canMove,
  checkApproval,
  checkDecision,
  checkLoan,
  checkRequest,
  formatRequestNumber,
  isLegible,
  problemMessage,
  submissionOf,
  TRANCHE_STATUS_NAMES,
  wordProblems,
  type Mover,
  type Problem,
  type TrancheStatus,
} from '@edloan/domain';
import type { DecisionBody, SubmitBody } from '@edloan/domain/contract';
import { eq, sql } from 'drizzle-orm';
import { businessDay, dayIn } from '../../platform/clock';
import { onlyRow, type Db } from '../../platform/database/database';
import type { Caller } from '../../platform/http/api';
import { Refusal, refuseIfProblems } from '../../platform/refusal';
import { raiseAlerts } from '../alerts/raise';
import { freshRate } from '../fx/rates';
import { OPERATOR, type Actor } from '../loans/access';
import { presentLoan } from '../loans/present';
import { markChanged } from '../loans/revision';
import { checkVersion, lockRequest, wrongState, type LockedRequest } from './access';
import { moveAlert } from './alerts';
import { payOut } from './pay-out';
import { attachmentsOf, journalsFor, presentRequest } from './present';
import { requestNumbers, trancheEvents, tranches, type TrancheRow } from './tables';
import { firstSubmittedAt } from './timeline';

interface Move {
  actor: Actor;
  as: Mover;
  id: string;
  to: TrancheStatus;
  /** The operator's command names no version. */
  version: number | null;
  /** The borrower's word with a submit. It goes in the timeline, while `remark` stays the lender's. */
  note?: string | null;
  now: Date;
}

/** Every move: lock the loan, check, then write the status, the event and the alerts. */
async function makeMove(
  tx: Db,
  move: Move,
  prepare: (locked: LockedRequest) => Promise<Partial<TrancheRow>>,
) {
  const { actor, id, to, now } = move;
  const { loan, tranche } = await lockRequest(tx, actor, id, move.as === 'borrower' ? 'borrow' : 'decide');
  if (!canMove(tranche.status, to, move.as))
    throw wrongState(tranche, `it cannot become ${TRANCHE_STATUS_NAMES[to]} this way`);
  if (move.version !== null) checkVersion(tranche, move.version);

  const changes = { remark: null, ...(await prepare({ loan, tranche })) };
  const set = { ...changes, status: to, dismissed_by: [], version: tranche.version + 1, updated_at: now };
  const moved = onlyRow(await tx.update(tranches).set(set).where(eq(tranches.id, id)).returning());
  const party = actor.id === loan.customer_id ? 'borrower' : 'co_applicant';
  await tx.insert(trancheEvents).values({
    tranche_id: id,
    from_status: tranche.status,
    to_status: to,
    actor: actor.id,
    actor_role: move.as === 'borrower' ? party : 'lender',
    note: move.note ?? moved.remark,
    sent: to === 'submitted' ? submissionOf(moved, await attachmentsOf(tx, id)) : null,
    at: now,
  });
  const journals = await journalsFor(tx, [moved]);
  await raiseAlerts(tx, [moveAlert(loan, presentRequest(moved, journals.get(loan.id)))], now);
  await markChanged(tx, loan);
  return moved;
}

function refuseIfBlocked(problem: Problem | null): void {
  if (problem) throw new Refusal(problem.code, problemMessage(problem));
}

async function nextNumber(tx: Db): Promise<string> {
  const next = tx.select({ count: sql<string>`nextval` }).from(sql`nextval(${requestNumbers.seqName})`);
  return formatRequestNumber(onlyRow(await next).count);
}

export function submitRequest(
  tx: Db,
  caller: Omit<Caller, 'sessionId'>,
  id: string,
  { version, note }: Pick<SubmitBody, 'version' | 'note'>,
  now: Date,
) {
  return makeMove(
    tx,
    { actor: caller, as: 'borrower', id, to: 'submitted', version, note: isLegible(note) ? note : null, now },
    async ({ loan, tranche }) => {
      const figures = presentLoan(loan, caller.id, businessDay(now));
      const block = checkLoan(figures, figures.as_of);
      // With no limit left, the amount's own message says more.
      if (block?.code !== 'limit_used') refuseIfBlocked(block);
      refuseIfProblems(wordProblems(checkRequest(tranche, figures, dayIn(caller.zone, now))));
      const rate = tranche.fee_currency === null ? null : await freshRate(tx, tranche.fee_currency, now);
      return { fx_rate: rate?.rate ?? null, number: tranche.number ?? (await nextNumber(tx)) };
    },
  );
}

export function cancelRequest(tx: Db, actor: Actor, id: string, version: number, now: Date) {
  return makeMove(tx, { actor, as: 'borrower', id, to: 'cancelled', version, now }, async () => ({}));
}

export function decideRequest(tx: Db, actor: Actor, id: string, decision: DecisionBody, now: Date) {
  const { status, version } = decision;
  const remark = isLegible(decision.remark) ? decision.remark : null;
  const today = businessDay(now);
  return makeMove(tx, { actor, as: 'staff', id, to: status, version, now }, async (locked) => {
    const { loan, tranche } = locked;
    const asked = { amount: tranche.amount ?? 0, submittedOn: businessDay(await firstSubmittedAt(tx, id)) };
    if (status === 'disbursed')
      return { remark, payout_entry: await payOut(tx, locked, { officer: actor, decision, asked, now }) };

    refuseIfProblems(wordProblems(checkDecision(decision, asked, today)));
    if (status === 'approved')
      refuseIfBlocked(checkApproval(tranche, presentLoan(loan, loan.customer_id, today), today));
    return { remark };
  });
}

/** Ends an approved request whose payment failed. */
export function voidRequest(tx: Db, id: string, reason: string, now: Date) {
  return makeMove(
    tx,
    { actor: OPERATOR, as: 'operator', id, to: 'rejected', version: null, now },
    async () => {
      if (!isLegible(reason)) refuseIfBlocked({ code: 'reason_missing' });
      return { remark: reason };
    },
  );
}
