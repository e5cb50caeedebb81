import { asDay, type EventKind, type FieldProblems, isDay, type Lowers, parseRupees } from '@edloan/domain';
import type { AccountEvent, AccountEventBody } from '@edloan/domain/contract';

import { i18n } from '@/shared/lib/i18n';

/** What staff say happened, and the kind of event that records it. */
export const KIND_OF = {
  payment: 'credit',
  bounce: 'debit',
  prepayment: 'prepayment',
  charge: 'charge',
  waiver: 'waiver',
  payout: 'disbursement',
  correction: 'correction',
} as const satisfies Record<string, EventKind>;
export type Happening = keyof typeof KIND_OF;

/** These undo an earlier entry, for its whole amount. */
export const undoes = (what: Happening) => what === 'bounce' || what === 'correction';

export interface PostingValues {
  what: Happening;
  reverses: AccountEvent | null;
  amount: string;
  lowers: Lowers;
  date: string;
  reference: string;
  narration: string;
}

export function postingOf(
  loanId: string,
  { what, amount, reverses, lowers, date, ...rest }: PostingValues,
): AccountEventBody {
  const figures = undoes(what)
    ? { amount: reverses?.amount ?? 0, reverses: reverses?.reference, cancels: reverses?.entry }
    : { amount: parseRupees(amount) ?? 0, lowers: what === 'prepayment' ? lowers : undefined };
  return { loan_id: loanId, kind: KIND_OF[what], ...figures, date: asDay(date), ...rest };
}

/** What is missing. The loan's own rules are the server's to check. */
export function postingProblems({ what, amount, reverses, date, reference }: PostingValues): FieldProblems {
  const t = i18n.getFixedT(null, 'staff');
  return {
    amount: undoes(what) || parseRupees(amount) ? undefined : t('post.badAmount'),
    reverses: undoes(what) && !reverses ? t('post.noTarget') : undefined,
    date: isDay(date) ? undefined : t('noDate'),
    reference: what === 'payout' && !reference.trim() ? t('post.noUtr') : undefined,
  };
}
