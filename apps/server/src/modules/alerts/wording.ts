import {
  describeEvent,
  formatDay,
  formatPeriod,
  formatRupees,
  lastDigits,
  TRANCHE_STATUS_NAMES,
  type Day,
  type Paise,
  type Posting,
  type StatementPeriod,
  type Reminder,
} from '@edloan/domain';
import type { Tranche } from '@edloan/domain/contract';
import { partiesOf, type LoanParties } from '../loans/records';
import type { NewAlert } from './raise';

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
    body: `${formatRupees(left_to_pay)} is to be paid on loan ending ${lastDigits(loan.loan_number)}.`,
    once_key: `${loan.id} ${due_date} ${reminder.daysBefore}`,
  };
}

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
