import {
  type EventMeaning,
  formatDay,
  type LoanStatus,
  type Product,
  type RepaymentMode,
  type Security,
} from '@edloan/domain';
import type { AccountEvent, Loan } from '@edloan/domain/contract';

import { i18n } from '../i18n';

export const productName = (product: Product): string => i18n.t(`loans:product.${product}`);
export const securityName = (security: Security): string => i18n.t(`loans:security.${security}`);
export const repaymentModeName = (mode: RepaymentMode): string => i18n.t(`loans:mode.${mode}`);
export const loanStatusName = (status: LoanStatus): string => i18n.t(`loans:status.${status}`);

export const eventName = (meaning: EventMeaning): string => i18n.t(`loans:event.${meaning}`);

/** `Bounced on 5 Sep 2026`, for an entry that counts for nothing. */
export const cancellationNote = ({ cancelled_by: by }: AccountEvent): string | undefined =>
  by
    ? i18n.t(by.meaning === 'bounce' ? 'loans:activity.bounced' : 'loans:activity.cancelled', {
        date: formatDay(by.date),
      })
    : undefined;

/** Where payments come by import, one made since may not show yet. */
export const countedToNote = ({ payments_counted_to: day }: Loan): string | undefined =>
  day ? i18n.t('loans:facts.countedTo', { date: formatDay(day) }) : undefined;
