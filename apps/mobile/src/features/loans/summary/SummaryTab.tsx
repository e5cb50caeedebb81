import { hasLimitToOffer } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { type ReactNode, useDeferredValue, useMemo } from 'react';

import { useSchedule } from '@/shared/lib/queries';
import { usableFacts } from '@/shared/lib/queries/estimates';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';

import { Activity } from './Activity';
import { BalanceChart } from './BalanceChart';
import { BalancePanel } from './BalancePanel';
import { LimitSum } from './LimitSum';
import { LoanTerms } from './LoanTerms';
import { PayEarly } from './PayEarly';
import { RepaymentPlan } from './RepaymentPlan';
import { TermsHistory } from './TermsHistory';
import { YearlyChart } from './YearlyChart';

export function SummaryTab({ loan, requestButton }: { loan: Loan; requestButton: ReactNode }) {
  const schedule = useSchedule(loan.id).data;
  // The cards far below the fold wait for the first paint.
  const painted = useDeferredValue(true, false);
  const facts = useMemo(() => (painted ? usableFacts(schedule) : undefined), [painted, schedule]);
  const owesPrincipal = loan.outstanding_principal + loan.deferred_interest > 0;
  return (
    <ScrollBody>
      <BalancePanel loan={loan} />
      {hasLimitToOffer(loan) && <LimitSum loan={loan} requestButton={requestButton} />}
      {(loan.status === 'sanctioned' || owesPrincipal) && <RepaymentPlan loan={loan} />}
      {owesPrincipal && <PayEarly loan={loan} />}
      <LoanTerms loan={loan} />
      {facts && <TermsHistory loan={loan} facts={facts} />}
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
