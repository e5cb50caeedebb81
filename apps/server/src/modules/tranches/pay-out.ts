import {
  checkDecision,
  describeKnown,
  findPayout,
  journalOf,
  looksAlike,
  NOT_THE_SAME,
  RuleError,
  unclaimedPayouts,
  wordProblems,
  type Asked,
  type LoanEvent,
} from '@edloan/domain';
import type { DecisionBody } from '@edloan/domain/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import { businessDay } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { Refusal, refuseIfProblems } from '../../platform/refusal';
import type { Actor } from '../loans/access';
import type { NewEvent } from '../loans/plan-write';
import { postEvent } from '../loans/post-event';
import type { LockedRequest } from './access';
import { tranches } from './tables';
import { approvedAt } from './timeline';

/** An event's fields, as a decision names them. */
const DECISION_FIELDS: Record<string, string> = {
  reference: 'utr',
  date: 'disbursed_on',
  amount: 'disbursed_amount',
  same_as: 'same_as',
};

function atDecisionField(error: unknown): never {
  if (!(error instanceof RuleError)) throw error;
  throw new RuleError(error.code, error.message, { field: DECISION_FIELDS[error.subject.field ?? ''] });
}

interface PayOut {
  officer: Actor;
  decision: DecisionBody;
  asked: Asked;
  now: Date;
}

/** Finds the payout of a request that is being marked Disbursed, or posts it, and gives its entry on the loan. */
export async function payOut(
  tx: Db,
  { loan, tranche }: LockedRequest,
  { officer, decision, asked, now }: PayOut,
) {
  const today = businessDay(now);
  const { events } = loan.readAppended();
  const journal = journalOf(events);
  const paid = await tx
    .select({ number: tranches.number, payout_entry: tranches.payout_entry })
    .from(tranches)
    .where(and(eq(tranches.loan_id, loan.id), isNotNull(tranches.payout_entry)));

  function claim(payout: LoanEvent, field: 'utr' | 'same_as'): number {
    const owner = paid.find(({ payout_entry }) => payout_entry === payout.entry);
    if (owner) refuseIfProblems({ [field]: `This payout has already paid out request ${owner.number}` });
    if (journal.cancelledBy.has(payout))
      refuseIfProblems({ [field]: 'The payout with this UTR was cancelled' });
    return payout.entry;
  }
  const check = (disbursed_amount = decision.disbursed_amount) =>
    refuseIfProblems(wordProblems(checkDecision({ ...decision, disbursed_amount }, asked, today)));

  // The loan has it already: the officer gave its reference, or said which it is. Its date and amount stand.
  const { utr, same_as } = decision;
  const byUtr = utr ? findPayout(events, journal, utr) : undefined;
  const isAnswer = same_as && same_as.toLowerCase() !== NOT_THE_SAME;
  const known = byUtr ?? (isAnswer ? findPayout(events, journal, same_as) : undefined);
  if (known) {
    const entry = claim(known, byUtr ? 'utr' : 'same_as');
    check(known.amount);
    return entry;
  }
  check();
  if (isAnswer) refuseIfProblems({ same_as: `This loan has no payout with reference ${same_as}` });

  const told: NewEvent = {
    kind: 'disbursement',
    reference: utr ?? '',
    date: decision.disbursed_on ?? today,
    amount: decision.disbursed_amount ?? asked.amount,
    narration: `Tranche ${tranche.number} to ${tranche.payee_name}`,
    same_as,
  };
  // postEvent would ask about the first that looks alike, but only one that no request has can be the answer.
  const unclaimed = unclaimedPayouts(journal, paid).filter(({ source }) => source === 'import');
  // An officer who catches up a week later may leave the date at today, so any day since the approval will do.
  const approvedOn = businessDay(await approvedAt(tx, tranche.id));
  const twin =
    unclaimed.find((each) => looksAlike(each, told)) ??
    unclaimed.find((each) => each.date >= approvedOn && looksAlike(each, { ...told, date: each.date }));
  if (twin && !same_as) {
    const question = `This may be the same money as ${describeKnown(twin)}`;
    throw new Refusal('same_money', question, { same_as: twin.reference });
  }
  const { event } = await postEvent(tx, loan, told, officer.id, now).catch(atDecisionField);
  return claim(event, 'utr');
}
