import { describeEvent, formatDay, formatRupees, lastDigits, type Posting } from '@edloan/domain';
import type { NewAlert } from '../alerts/raise';
import { partiesOf, type LoanParties } from './records';

export function activityAlert(loan: LoanParties, event: Posting & { narration: string }): NewAlert {
  const what = `${formatRupees(event.amount)} on ${formatDay(event.date)}, loan ending ${lastDigits(loan.loan_number)}.`;
  return {
    to: partiesOf(loan),
    loan_id: loan.id,
    ref_id: loan.id,
    kind: 'activity',
    title: describeEvent(event),
    body: `${what} ${event.narration}`.trim(),
  };
}
