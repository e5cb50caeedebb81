import { formatDay, formatRupees, type RequestFields } from '@edloan/domain';

import { decimalFigure } from '@/shared/lib/display/decimal';
import { i18n } from '@/shared/lib/i18n';

import { payeeTypeName, purposeName } from '../display';

/** Each field's label and its value as it is shown. A blank field has no value. */
export function describeRequest(request: RequestFields) {
  const { amount, purpose, payee_type: payeeType, fee_currency: currency, fee_foreign_amount: fee } = request;
  const t = i18n.getFixedT(null, 'tranches');
  return {
    amount: { label: t('facts.amount'), value: amount === null ? null : formatRupees(amount) },
    purpose: { label: t('facts.purpose'), value: purpose && purposeName(purpose) },
    payee_type: { label: t('facts.payeeType'), value: payeeType && payeeTypeName(payeeType) },
    payee_name: { label: t('facts.payee'), value: request.payee_name },
    payee_account_ref: { label: t('facts.account'), value: request.payee_account_ref },
    payee_bank_code: { label: t('facts.bankCode'), value: request.payee_bank_code },
    payee_reference: { label: t('facts.reference'), value: request.payee_reference },
    fee: { label: t('facts.fee'), value: currency && (fee ? `${currency} ${decimalFigure(fee)}` : currency) },
    needed_by: { label: t('facts.neededBy'), value: request.needed_by && formatDay(request.needed_by) },
  };
}
