import type { Day } from '../money/days';
import { isLegible } from './payee';
import { problemsOf, wordProblems, type Problem } from './problems';
import type { TrancheStatus } from './tranche-moves';

export interface Decision {
  status: TrancheStatus;
  remark?: string | null;
  utr?: string | null;
  disbursed_on?: Day | null;
}

function paidOnProblem(paidOn: Day | null | undefined, today: Day): Problem | undefined {
  if (!paidOn) return { code: 'paid_on_missing' };
  return paidOn > today ? { code: 'paid_on_future' } : undefined;
}

export function checkDecision(decision: Decision, today: Day) {
  const { status, remark, utr, disbursed_on } = decision;
  const paidOut = status === 'disbursed';
  return problemsOf<Exclude<keyof Decision, 'status'>>({
    remark:
      !isLegible(remark) &&
      ((status === 'returned' && { code: 'remark_missing' }) ||
        (status === 'rejected' && { code: 'reason_missing' })),
    utr: paidOut && !isLegible(utr) && { code: 'utr_missing' },
    disbursed_on: paidOut && paidOnProblem(disbursed_on, today),
  });
}

export const decisionProblems = (decision: Decision, today: Day) =>
  wordProblems(checkDecision(decision, today));
