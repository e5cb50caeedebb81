import {
  describeEvent,
  formatDay,
  formatRupees,
  maskLoanNumber,
  TRANCHE_STATUS_NAMES,
  type Posting,
} from '@edloan/domain';
import type { Tranche } from '@edloan/domain/contract';
import { partiesOf, type LoanParties } from '../loans/records';
import type { NewAlert } from './raise';

export function activityAlert(loan: LoanParties, event: Posting & { narration: string }): NewAlert {
  const what = `${formatRupees(event.amount)} on ${formatDay(event.date)}, loan ${maskLoanNumber(loan.loan_number)}.`;
  return {
    to: partiesOf(loan),
    loan_id: loan.id,
    ref_id: loan.id,
    kind: 'activity',
    title: describeEvent(event),
    body: `${what} ${event.narration}`.trim(),
  };
}

export function trancheAlert(
  loan: LoanParties,
  request: Pick<Tranche, 'id' | 'status' | 'amount' | 'payee_name' | 'remark' | 'utr'>,
): NewAlert {
  const what = `${formatRupees(request.amount ?? 0)} to ${request.payee_name}, loan ${maskLoanNumber(loan.loan_number)}.`;
  return {
    to: partiesOf(loan),
    loan_id: loan.id,
    ref_id: request.id,
    kind: 'tranche_status',
    title: `Request ${TRANCHE_STATUS_NAMES[request.status].toLowerCase()}`,
    body: [what, request.utr && `UTR ${request.utr}.`, request.remark].filter(Boolean).join(' '),
  };
}
