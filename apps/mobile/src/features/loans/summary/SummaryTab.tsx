import { hasLimitToOffer } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { type ReactNode, useDeferredValue } from 'react';

import { useSchedule } from '@/shared/lib/queries';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';

import { Activity } from './Activity';
import { BalanceChart } from './BalanceChart';
import { BalancePanel } from './BalancePanel';
import { LimitSum } from './LimitSum';
import { LoanTerms } from './LoanTerms';
import { RepaymentPlan } from './RepaymentPlan';
import { YearlyChart } from './YearlyChart';

export function SummaryTab({ loan, requestButton }: { loan: Loan; requestButton: ReactNode }) {
  const schedule = useSchedule(loan.id).data;
  // The cards far below the fold wait for the first paint.
  const painted = useDeferredValue(true, false);
  return (
    <ScrollBody>
      <BalancePanel loan={loan} />
      {hasLimitToOffer(loan) && <LimitSum loan={loan} requestButton={requestButton} />}
      {loan.status !== 'closed' && <RepaymentPlan loan={loan} />}
      <LoanTerms loan={loan} />
      {painted && <Activity loanId={loan.id} />}
      {painted && schedule && schedule.items.length > 0 && (
        <>
          <BalanceChart schedule={schedule} />
          <YearlyChart rows={schedule.items} />
        </>
      )}
    </ScrollBody>
  );
}
