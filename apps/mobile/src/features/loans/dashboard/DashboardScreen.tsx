import { concernsOf, mostPressingFirst } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';

import { useIndiaToday } from '@/shared/lib/display/time';
import { useAbout, useLoans } from '@/shared/lib/queries';
import { useRefresh } from '@/shared/lib/queries/useRefresh';
import { usePlots } from '@/shared/ui/charts/usePlots';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';
import { StaleDataNotice } from '@/shared/ui/connected/StaleDataNotice';

import { Concerns } from './Concerns';
import { LoanCard } from './LoanCard';
import type { DashboardSlots } from './slots';

/** The Summary's charts are fetched ahead, once the dashboard and its data have had the line. */
const CHARTS_AHEAD_MS = 1500;

export function DashboardScreen({ slots }: { slots: DashboardSlots }) {
  const { t } = useTranslation('loans');
  const loans = useLoans();
  return (
    <Screen title={t('dashboard.title')} refresh={useRefresh()}>
      <ScrollBody>
        {loans.data ? (
          <>
            <StaleDataNotice query={loans} />
            {loans.data.length > 0 ? <Loans loans={loans.data} slots={slots} /> : <NoLoans />}
          </>
        ) : loans.error ? (
          <ErrorState title={t('dashboard.failed')} message={loans.error.message} onRetry={loans.refetch} />
        ) : (
          <LoadingState label={t('dashboard.loading')} />
        )}
      </ScrollBody>
    </Screen>
  );
}

function Loans({ loans, slots }: { loans: Loan[]; slots: DashboardSlots }) {
  const today = useIndiaToday();
  usePlots(CHARTS_AHEAD_MS);
  return (
    <>
      <Concerns concerns={concernsOf(loans, today)} nameLoans={loans.length > 1} slots={slots} />
      {mostPressingFirst(loans, today).map((loan) => (
        <LoanCard key={loan.id} loan={loan} slots={slots} />
      ))}
    </>
  );
}

function NoLoans() {
  const { t } = useTranslation('loans');
  const contact = useAbout().data?.support_contact;
  return (
    <EmptyState
      icon={GraduationCap}
      title={t('dashboard.empty')}
      message={contact ? t('dashboard.emptyContact', { contact }) : t('dashboard.emptyHelp')}
    />
  );
}
