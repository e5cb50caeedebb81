import {
  asPaise,
  compareDays,
  effectOfMovement,
  formatDay,
  formatRupees,
  type Movement,
  type Paise,
  type Product,
  type RowMarks,
  type ScheduleFacts,
} from '@edloan/domain';
import type { Instalment } from '@edloan/domain/contract';

import { sentences } from '@/shared/lib/display/sentences';
import { describeChange, formatMonths } from '@/shared/lib/display/terms';
import { i18n } from '@/shared/lib/i18n';

import type { Remark } from './remarks';

const t = i18n.getFixedT(null, 'schedule');

/** A row among its monthly neighbours. `after` is given only where nothing else changes it. */
export interface MarkedRow {
  row: Instalment;
  before?: Instalment;
  after?: Instalment;
}

const fromTo = (before: Paise, after: Paise) => ({
  before: formatRupees(before),
  after: formatRupees(after),
});

/** It is read from the rows themselves, so it holds for the lender's rows too. */
function effectOnInstalments({ row, before, after }: MarkedRow, knowsEmis: boolean): string | undefined {
  if (!before) return row.disbursed > 0 ? t('effect.first') : undefined;
  if (row.kind === 'closing' || row.closing_balance === 0) return undefined;
  const amount = formatRupees(row.amount);
  if (knowsEmis && row.emi !== null && before.emi !== null) {
    return sentences(
      row.emi === before.emi
        ? t('effect.sameEmi', { amount: formatRupees(row.emi) })
        : t('effect.emi', fromTo(before.emi, row.emi)),
      row.amount !== row.emi && t('effect.oddOne', { seq: row.seq, amount }),
    );
  }
  const change = fromTo(before.amount, row.amount);
  if (after && after.amount !== row.amount)
    return t('effect.changesThen', { ...change, then: formatRupees(after.amount) });
  if (before.amount !== row.amount) return t('effect.changes', change);
  return before.interest === row.interest
    ? undefined
    : t('effect.sameAmount', { amount, ...fromTo(before.interest, row.interest) });
}

function savingOf(facts: ScheduleFacts, prepayment: Movement): string | undefined {
  const { monthsMore, interestMore } = effectOfMovement(facts, prepayment);
  if (interestMore >= 0) return undefined;
  const amount = formatRupees(asPaise(-interestMore));
  return monthsMore < 0
    ? t('prepayment.sooner', { amount, time: formatMonths(-monthsMore) })
    : t('prepayment.saves', { amount });
}

/** The facts that a row takes in, oldest first, and what they did together. */
export function markRemark(
  { changes, payouts, prepayments }: RowMarks,
  marked: MarkedRow,
  facts: ScheduleFacts | undefined,
  product: Product,
): Remark {
  const moved =
    (key: 'payout.title' | 'prepayment.title') =>
    ({ amount, date }: Movement) => ({
      date,
      title: t(key, { amount: formatRupees(asPaise(Math.abs(amount))), date: formatDay(date) }),
    });
  const titles = [
    ...changes.flatMap((change) =>
      describeChange(change, product).map((what) => ({
        date: change.from,
        title: t('change', { what, date: formatDay(change.from) }),
      })),
    ),
    ...payouts.map(moved('payout.title')),
    ...prepayments.map(moved('prepayment.title')),
  ].sort((a, b) => compareDays(a.date, b.date));

  return {
    kind: prepayments.length > 0 ? 'prepayment' : payouts.length > 0 ? 'payout' : 'change',
    title: titles.map(({ title }) => title).join('\n'),
    text: sentences(
      ...prepayments.map((prepayment) => facts && savingOf(facts, prepayment)),
      // A copy saved without its facts has only today's EMI on every row.
      effectOnInstalments(marked, facts !== undefined),
      payouts.some((payout) => payout.counts_from > payout.date) && t('payout.late'),
    ),
  };
}
