import { formatRupees, lastDigits, TRANCHE_STATUS_NAMES } from '@edloan/domain';
import type { Tranche } from '@edloan/domain/contract';
import type { NewAlert } from '../alerts/raise';
import { partiesOf, type LoanParties } from '../loans/records';

export function trancheAlert(
  loan: LoanParties,
  request: Pick<Tranche, 'id' | 'status' | 'amount' | 'payee_name' | 'remark' | 'utr'>,
): NewAlert {
  const what = `${formatRupees(request.amount ?? 0)} to ${request.payee_name}, loan ending ${lastDigits(loan.loan_number)}.`;
  return {
    to: partiesOf(loan),
    loan_id: loan.id,
    ref_id: request.id,
    kind: 'tranche_status',
    title: `Request ${TRANCHE_STATUS_NAMES[request.status].toLowerCase()}`,
    body: [what, request.utr && `UTR ${request.utr}.`, request.remark].filter(Boolean).join(' '),
  };
}
