import { formatPeriod, lastDigits, type StatementPeriod } from '@edloan/domain';
import type { NewAlert } from '../alerts/raise';
import { partiesOf, type LoanParties } from '../loans/records';

export function statementAlert(loan: LoanParties, documentId: string, period: StatementPeriod): NewAlert {
  return {
    to: partiesOf(loan),
    loan_id: loan.id,
    ref_id: documentId,
    kind: 'activity',
    title: 'New statement',
    body: `${formatPeriod(period)}, loan ending ${lastDigits(loan.loan_number)}.`,
  };
}
