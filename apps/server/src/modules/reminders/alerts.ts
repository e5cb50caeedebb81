import { formatDay, formatRupees, type Day, type Paise, type Reminder } from '@edloan/domain';
import type { NewAlert } from '../alerts/raise';
import { loanName, type LoanParties } from '../loans/records';

export function reminderAlert(
  loan: LoanParties,
  reader: string,
  reminder: Reminder<{ due_date: Day; left_to_pay: Paise }>,
): NewAlert {
  const { due_date, left_to_pay } = reminder.instalment;
  return {
    to: [reader],
    loan_id: loan.id,
    ref_id: loan.id,
    kind: 'due_reminder',
    title: `Instalment due on ${formatDay(due_date)}`,
    body: `${formatRupees(left_to_pay)} is to be paid on ${loanName(loan)}.`,
    once_key: `${loan.id} ${due_date} ${reminder.daysBefore}`,
  };
}
