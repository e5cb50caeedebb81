import { type ChangeOfTerms, formatDay, formatRupees, type Product, type ShownTerm } from '@edloan/domain';

import { i18n } from '../i18n';
import { repaymentModeName } from './loan';

const t = i18n.getFixedT(null, 'loans');

/** `2 years 5 months` */
export function formatMonths(count: number): string {
  const [years, months] = [Math.floor(count / 12), count % 12];
  const parts = [
    years > 0 && t('terms.years', { count: years }),
    (months > 0 || years === 0) && t('terms.months', { count: months }),
  ];
  return parts.filter(Boolean).join(' ');
}

/** A few words for each term that a change sets. */
export function describeChange({ before, after, changed }: ChangeOfTerms, product: Product): string[] {
  const words: Record<ShownTerm, () => string> = {
    rate: () =>
      t(after.rate > before.rate ? 'change.rateUp' : 'change.rateDown', {
        before: before.annual_rate,
        after: after.annual_rate,
      }),
    tenure_months: () => t('change.tenure', { before: before.tenure_months, after: after.tenure_months }),
    repayment_mode: () => t('change.mode', { mode: repaymentModeName(after.repayment_mode) }),
    moratorium_end: () =>
      t('change.studyEnd', {
        date: after.moratorium_end && formatDay(after.moratorium_end),
        context: product,
      }),
    partial_amount: () => t('change.partial', { amount: formatRupees(after.partial_amount ?? 0) }),
    due_day: () => t('change.dueDay', { day: after.due_day }),
    emi: () => t('change.emi', { amount: formatRupees(after.change?.emi ?? 0) }),
  };
  return changed.map((name) => words[name]());
}
