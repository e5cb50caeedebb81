import { asPaise, CRORE, formatRupees, LAKH, type Paise, RUPEE } from '@edloan/domain';

import { i18n } from '@/shared/lib/i18n';

const MOST_STEPS = 4;

/** Round amounts from zero up to the first that is at least `highest`. */
export function axisTicks(highest: Paise): Paise[] {
  const least = Math.max(highest / MOST_STEPS, 10 * RUPEE);
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * ([1, 2, 2.5, 5].find((multiple) => multiple * power >= least) ?? 10);
  return Array.from({ length: Math.max(Math.ceil(highest / step), 1) + 1 }, (_, index) =>
    asPaise(index * step),
  );
}

/** `₹7.5 lakh`. Ticks are round, so nothing is lost. */
export function tickName(amount: Paise): string {
  if (amount >= CRORE) return i18n.t('loans:charts.crore', { figure: amount / CRORE });
  return amount >= LAKH ? i18n.t('loans:charts.lakh', { figure: amount / LAKH }) : formatRupees(amount);
}
