import { formatDay, type Day } from '../money/days';
import { asPaise, formatRupees, sumOf, type Paise } from '../money/money';
import { isLegible } from './payee';
import { problemsOf, type Problem } from './problems';
import type { TrancheStatus } from './tranche-moves';
import { checkDrawing, type DrawableLoan } from './tranche-rules';

export interface Decision {
  status: TrancheStatus;
  remark?: string | null;
  utr?: string | null;
  disbursed_on?: Day | null;
  /** Left out, the amount that was asked for. */
  disbursed_amount?: Paise | null;
}

/** What the rules of a decision need to know of the request. */
export interface Asked {
  amount: Paise;
  /** The business date of its first submit. */
  submittedOn: Day;
}

/** An exchange rate moves a fee by a little. More than a tenth is more likely a slip of the finger. */
export const isFarFromAsked = (paid: Paise, asked: Paise): boolean => Math.abs(paid - asked) * 10 > asked;

function remarkProblem({ status, disbursed_amount }: Decision, asked: Paise): Problem | undefined {
  if (status === 'returned') return { code: 'remark_missing' };
  if (status === 'rejected') return { code: 'reason_missing' };
  const paid = disbursed_amount ?? asked;
  if (status !== 'disbursed' || !isFarFromAsked(paid, asked)) return undefined;
  return { code: 'far_from_asked', values: { paid: formatRupees(paid), asked: formatRupees(asked) } };
}

function paidOnProblem(paidOn: Day | null | undefined, submittedOn: Day, today: Day): Problem | undefined {
  if (!paidOn) return { code: 'paid_on_missing' };
  if (paidOn < submittedOn) return { code: 'paid_on_early', values: { date: formatDay(submittedOn) } };
  return paidOn > today ? { code: 'paid_on_future' } : undefined;
}

export function checkDecision(decision: Decision, asked: Asked, today: Day) {
  const paidOut = decision.status === 'disbursed';
  return problemsOf<'remark' | 'utr' | 'disbursed_on'>({
    remark: !isLegible(decision.remark) && remarkProblem(decision, asked.amount),
    utr: paidOut && !isLegible(decision.utr) && { code: 'utr_missing' },
    disbursed_on: paidOut && paidOnProblem(decision.disbursed_on, asked.submittedOn, today),
  });
}

type ApprovingLoan = Omit<DrawableLoan, 'open_requests'> & {
  open_requests: readonly { id: string; status: TrancheStatus; amount: Paise }[];
};

/**
 * Why the loan can no longer pay this request, if so. Only approved requests count against it: where the limit has
 * shrunk under two that wait, the first can still be approved.
 */
export function checkApproval(
  tranche: { id: string; amount: Paise | null },
  loan: ApprovingLoan,
  today: Day,
): Problem | null {
  const promised = loan.open_requests.filter(({ id, status }) => status === 'approved' && id !== tranche.id);
  const left = loan.sanctioned_amount - loan.disbursed_amount - sumOf(promised, ({ amount }) => amount);
  const overLimit: Problem = {
    code: 'over_limit',
    values: { limit: formatRupees(asPaise(Math.max(left, 0))) },
  };
  return checkDrawing(loan, today) ?? ((tranche.amount ?? 0) > left ? overLimit : null);
}
