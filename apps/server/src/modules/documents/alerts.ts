import { formatPeriod, type StatementPeriod } from '@edloan/domain';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import type { NewAlert } from '../alerts/raise';
import { alerts } from '../alerts/tables';
import { loanName, partiesOf, type LoanParties } from '../loans/records';

export function statementAlert(loan: LoanParties, documentId: string, period: StatementPeriod): NewAlert {
  return {
    to: partiesOf(loan),
    loan_id: loan.id,
    ref_id: documentId,
    kind: 'activity',
    title: 'New statement',
    body: `${formatPeriod(period)}, ${loanName(loan)}.`,
  };
}

export async function removeStatementAlerts(tx: Db, loan: LoanParties, documentId: string): Promise<void> {
  await tx
    .delete(alerts)
    .where(and(inArray(alerts.customer_id, partiesOf(loan)), eq(alerts.ref_id, documentId)));
}
