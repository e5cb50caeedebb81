import {
  canMove,
  decisionProblems,
  formatRequestNumber,
  isLegible,
  submissionOf,
  requestBlock,
  requestProblems,
  RuleError,
  journalOf,
  TRANCHE_STATUS_NAMES,
  type Day,
  type Mover,
  type TrancheStatus,
} from '@edloan/domain';
import type { DecisionBody, SubmitBody } from '@edloan/domain/contract';
import { and, eq, sql } from 'drizzle-orm';
import { businessDay, dayIn } from '../../platform/clock';
import { onlyRow, type Db } from '../../platform/database/database';
import type { Caller } from '../../platform/http/api';
import { Refusal, refuseIfProblems } from '../../platform/refusal';
import { raiseAlerts } from '../alerts/raise';
import { moveAlert } from './alerts';
import { freshRate } from '../fx/rates';
import { postEvent } from '../loans/post-event';
import { OPERATOR, type Actor } from '../loans/access';
import { presentLoan } from '../loans/present';
import { markChanged } from '../loans/revision';
import { checkVersion, lockRequest, wrongState, type LockedRequest } from './access';
import { attachmentsOf } from './present';
import { requestNumbers, trancheEvents, tranches, type TrancheRow } from './tables';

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
  const { loan, request } = await lockRequest(tx, actor, id, move.as === 'borrower' ? 'borrow' : 'decide');
  if (!canMove(request.status, to, move.as))
    throw wrongState(request, `it cannot become ${TRANCHE_STATUS_NAMES[to]} this way`);
  if (move.version !== null) checkVersion(request, move.version);

  const changes = { remark: null, ...(await prepare({ loan, request })) };
  const set = { ...changes, status: to, dismissed_by: [], version: request.version + 1, updated_at: now };
  const moved = onlyRow(await tx.update(tranches).set(set).where(eq(tranches.id, id)).returning());
  const party = actor.id === loan.customer_id ? 'borrower' : 'co_applicant';
  await tx.insert(trancheEvents).values({
    tranche_id: id,
    from_status: request.status,
    to_status: to,
    actor: actor.id,
    actor_role: move.as === 'borrower' ? party : 'lender',
    note: move.note ?? moved.remark,
    sent: to === 'submitted' ? submissionOf(moved, await attachmentsOf(tx, id)) : null,
    at: now,
  });
  await raiseAlerts(tx, [moveAlert(loan, moved)], now);
  await markChanged(tx, loan);
  return moved;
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
    async ({ loan, request }) => {
      const room = presentLoan(loan, caller.id, businessDay(now));
      const block = requestBlock(room, room.as_of);
      // With no limit left, the amount's own message says more.
      if (block && block.code !== 'limit_used') throw new Refusal(block.code, block.message);
      refuseIfProblems(requestProblems(request, room, dayIn(caller.zone, now)));
      const rate = request.fee_currency === null ? null : await freshRate(tx, request.fee_currency, now);
      return { fx_rate: rate?.rate ?? null, number: request.number ?? (await nextNumber(tx)) };
    },
  );
}

export function cancelRequest(tx: Db, actor: Actor, id: string, version: number, now: Date) {
  return makeMove(tx, { actor, as: 'borrower', id, to: 'cancelled', version, now }, async () => ({}));
}

export function decideRequest(tx: Db, actor: Actor, id: string, decision: DecisionBody, now: Date) {
  const { status, version, utr, disbursed_on } = decision;
  return makeMove(tx, { actor, as: 'staff', id, to: status, version, now }, async (locked) => {
    refuseIfProblems(decisionProblems(decision, businessDay(now)));
    const payout =
      status === 'disbursed' && utr && disbursed_on
        ? await payOut(tx, actor, locked, utr, disbursed_on, now)
        : {};
    return { ...payout, remark: decision.remark || null };
  });
}

/** Ends an approved request whose payment failed. */
export function voidRequest(tx: Db, id: string, reason: string, now: Date) {
  return makeMove(
    tx,
    { actor: OPERATOR, as: 'operator', id, to: 'rejected', version: null, now },
    async () => {
      refuseIfProblems(decisionProblems({ status: 'rejected', remark: reason }, businessDay(now)));
      return { remark: reason };
    },
  );
}

const DECISION_FIELDS: Record<string, string> = { reference: 'utr', date: 'disbursed_on' };

/** Posts the payout, or links to it if a posted event or an import brought the same UTR first. */
async function payOut(
  tx: Db,
  actor: Actor,
  { loan, request }: LockedRequest,
  utr: string,
  date: Day,
  now: Date,
) {
  const narration = `Tranche to ${request.payee_name}`;
  const payout = {
    kind: 'disbursement',
    reference: utr,
    date,
    amount: request.amount ?? 0,
    reverses: null,
    narration,
  } as const;
  const {
    event: known,
    repeat,
    amended,
  } = await postEvent(tx, loan, payout, actor.id, now).catch((error: unknown) => {
    if (!(error instanceof RuleError)) throw error;
    throw new RuleError(error.code, error.message, { field: DECISION_FIELDS[error.subject.field ?? ''] });
  });

  if (!repeat) return { utr, disbursed_on: date };
  if (journalOf(amended.facts.events).cancelledBy.has(known))
    refuseIfProblems({ utr: 'The payout with this UTR was cancelled' });
  if (await tx.$count(tranches, and(eq(tranches.loan_id, loan.id), eq(tranches.utr, known.reference)))) {
    refuseIfProblems({ utr: 'This UTR has already paid out another request' });
  }
  return { utr: known.reference, disbursed_on: known.date };
}
