import {
  asPaise,
  formatDay,
  formatRupees,
  paidAhead,
  type Paise,
  type ScheduleTerms,
  studyEnd,
  sumOf,
} from '@edloan/domain';
import type { Instalment, Loan } from '@edloan/domain/contract';

import { countedToNote } from '@/shared/lib/display/loan';
import { sentences } from '@/shared/lib/display/sentences';
import { i18n } from '@/shared/lib/i18n';

/** Words between the rows: a period's band, a fact that a row takes in, or how far a row is paid. */
export interface Remark {
  kind:
    | 'period'
    | 'estimates'
    | 'change'
    | 'payout'
    | 'prepayment'
    | 'note'
    | 'partPaid'
    | 'advance'
    | 'overdue'
    | 'next';
  title?: string;
  text: string;
}

const t = i18n.getFixedT(null, 'schedule');

const capitalised = ({ joined }: Instalment) =>
  joined > 0 && t('period.capitalised', { amount: formatRupees(joined) });

/** `terms` are those of the row's own time. */
export function periodRemark(row: Instalment, terms: ScheduleTerms, { product }: Loan): Remark {
  if (row.kind === 'closing') {
    const title = t('period.closing', { date: formatDay(row.due_date) });
    return { kind: 'period', title, text: sentences(t('period.closingRow'), capitalised(row)) };
  }
  if (row.kind !== 'study') {
    return {
      kind: 'period',
      title: t('period.repayment'),
      text: sentences(t('period.emis'), capitalised(row)),
    };
  }
  const mode = terms.repayment_mode === 'partial_interest' ? 'partial_interest' : 'simple_interest';
  const text = t(`period.${mode}`, { date: formatDay(studyEnd(terms) ?? row.due_date) });
  return { kind: 'period', title: t('period.study', { context: product }), text };
}

export const capitalisedRemark = (row: Instalment): Remark => ({
  kind: 'note',
  text: sentences(capitalised(row)),
});

export const estimatesRemark = (): Remark => ({
  kind: 'estimates',
  title: t('estimates.title'),
  text: t('estimates.text'),
});

export const prepaymentRowRemark = ({ seq }: Instalment): Remark => ({
  kind: 'prepayment',
  text: t('prepayment.asRow', { seq }),
});

export function adjustmentRemark({ adjusted }: Instalment): Remark {
  const amount = formatRupees(asPaise(Math.abs(adjusted)));
  return { kind: 'note', text: t(adjusted > 0 ? 'adjusted.up' : 'adjusted.down', { amount }) };
}

export function partPaidRemark({ seq, paid_amount, left_to_pay }: Instalment): Remark {
  const text = t('partPaid', { seq, paid: formatRupees(paid_amount), left: formatRupees(left_to_pay) });
  return { kind: 'partPaid', text };
}

export function advanceRemark(covered: Instalment[], { seq }: Instalment): Remark {
  const span = { amount: formatRupees(sumOf(covered, paidAhead)), from: covered[0]?.seq ?? seq, to: seq };
  return { kind: 'advance', text: covered.length > 1 ? t('advance.many', span) : t('advance.one', span) };
}

export const settledRemark = (settled: Paise): Remark => ({
  kind: 'note',
  text: t('settled', { amount: formatRupees(settled) }),
});

export function overdueRemark(overdue: Instalment[], loan: Loan): Remark {
  const amount = formatRupees(sumOf(overdue, (row) => row.left_to_pay));
  return { kind: 'overdue', text: sentences(t('toPay.overdue', { amount }), countedToNote(loan)) };
}

export const nextRemark = ({ left_to_pay, due_date, estimated }: Instalment): Remark => ({
  kind: 'next',
  text: t(estimated ? 'toPay.nextEstimated' : 'toPay.next', {
    amount: formatRupees(left_to_pay),
    date: formatDay(due_date),
  }),
});
