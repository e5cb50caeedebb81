import { formatRupees, TRANCHE_STATUS_NAMES, type TrancheStatus } from '@edloan/domain';
import type { Tranche } from '@edloan/domain/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import type { NewAlert } from '../alerts/raise';
import { alerts } from '../alerts/tables';
import { loanName, partiesOf, type LoanParties } from '../loans/records';
import type { TrancheRow } from './tables';

type Alerted = Pick<TrancheRow, 'id' | 'number' | 'status' | 'amount' | 'payee_name' | 'remark'> &
  Partial<Pick<Tranche, 'utr' | 'disbursed_amount' | 'payout_cancelled_on'>>;

/** The moves that also go by mail and SMS, each with what to do about it. */
const WHAT_TO_DO: Partial<Record<TrancheStatus, string>> = {
  returned: 'Open the app to read what the lender needs, and resubmit it. Nothing is paid until you do.',
  approved: 'There is nothing for you to do. You will hear again when it is paid out.',
  rejected: 'Open the app to read the reason.',
  disbursed: 'Open the app to see the amount paid and its reference.',
};

const about = (loan: LoanParties, tranche: Alerted) =>
  ({ to: partiesOf(loan), loan_id: loan.id, ref_id: tranche.id, kind: 'tranche_status' }) as const;

function summary(loan: LoanParties, { amount, disbursed_amount: paid, payee_name }: Alerted): string {
  const asked = amount ?? 0;
  const difference = paid && paid !== asked ? ` You asked for ${formatRupees(asked)}.` : '';
  return `${formatRupees(paid ?? asked)} to ${payee_name}, ${loanName(loan)}.${difference}`;
}

export function moveAlert(loan: LoanParties, tranche: Alerted): NewAlert {
  // One night's file can bring both a payout and its cancellation.
  const status = tranche.payout_cancelled_on
    ? 'paid out, then cancelled'
    : TRANCHE_STATUS_NAMES[tranche.status].toLowerCase();
  const title = `Request ${tranche.number} ${status}`;
  const whatToDo = tranche.payout_cancelled_on
    ? 'Open the app to see what to do next.'
    : WHAT_TO_DO[tranche.status];
  return {
    ...about(loan, tranche),
    title,
    body: [summary(loan, tranche), tranche.utr && `UTR ${tranche.utr}.`, tranche.remark]
      .filter(Boolean)
      .join(' '),
    ...(whatToDo && {
      news: { subject: title, text: `Your tranche request ${tranche.number} was ${status}. ${whatToDo}` },
    }),
  };
}

export const proofAlert = (loan: LoanParties, tranche: Alerted): NewAlert => ({
  ...about(loan, tranche),
  title: `Proof of payment for request ${tranche.number}`,
  body: `Open the request to see it, or to share it with ${tranche.payee_name}.`,
});

/** For when the last proof is withdrawn, and the alerts would send her to look for nothing. */
export async function removeProofAlerts(tx: Db, loan: LoanParties, tranche: Alerted): Promise<void> {
  const { to, ref_id, title } = proofAlert(loan, tranche);
  await tx
    .delete(alerts)
    .where(and(inArray(alerts.customer_id, to), eq(alerts.ref_id, ref_id), eq(alerts.title, title)));
}
