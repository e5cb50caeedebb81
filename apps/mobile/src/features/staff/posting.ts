import { type EventKind, type FieldProblems, parseRupees } from '@edloan/domain';
import { type AccountEvent, type AccountEventBody, accountEventBody } from '@edloan/domain/contract';

import { problemsIn } from '@/shared/lib/forms/useCheckedForm';
import { i18n } from '@/shared/lib/i18n';

/** What staff say happened, and the kind of event that records it. */
export const KIND_OF = {
  payment: 'credit',
  bounce: 'debit',
  charge: 'charge',
  payout: 'disbursement',
  cancel: 'credit',
} as const satisfies Record<string, EventKind>;
export type Happening = keyof typeof KIND_OF;

/** These undo an earlier entry, for its whole amount. */
export const undoes = (what: Happening) => what === 'bounce' || what === 'cancel';

export interface PostingValues {
  what: Happening;
  reverses: AccountEvent | null;
  amount: string;
  date: string;
  reference: string;
  narration: string;
}

export function postingOf(loanId: string, values: PostingValues): AccountEventBody {
  const { what, amount, reverses, ...rest } = values;
  const figures = undoes(what)
    ? { amount: reverses?.amount ?? 0, reverses: reverses?.reference }
    : { amount: parseRupees(amount) ?? 0 };
  return { loan_id: loanId, kind: KIND_OF[what], ...figures, ...rest };
}

export function postingProblems(loanId: string, values: PostingValues): FieldProblems {
  const problems = problemsIn(accountEventBody, postingOf(loanId, values));
  if (!values.date) problems.date = i18n.t('staff:noDate');
  if (undoes(values.what)) {
    return {
      ...problems,
      amount: undefined,
      reverses: values.reverses ? undefined : i18n.t('staff:post.noTarget'),
    };
  }
  if (parseRupees(values.amount) === null) problems.amount = i18n.t('staff:post.badAmount');
  return problems;
}
