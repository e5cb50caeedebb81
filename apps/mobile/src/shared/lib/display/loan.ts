import { lastDigits, type LoanStatus, type Product, type RepaymentMode, type Security } from '@edloan/domain';

import { i18n } from '../i18n';

export const productName = (product: Product): string => i18n.t(`loans:product.${product}`);
export const securityName = (security: Security): string => i18n.t(`loans:security.${security}`);
export const repaymentModeName = (mode: RepaymentMode): string => i18n.t(`loans:mode.${mode}`);
export const loanStatusName = (status: LoanStatus): string => i18n.t(`loans:status.${status}`);

/** `•••• 4821` */
export const maskedLoanNumber = (loanNumber: string): string =>
  i18n.t('loans:number.masked', { last: lastDigits(loanNumber) });
