import { amountToPay } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { useIndiaToday } from '@/shared/lib/display/time';
import { useLender, useLoan } from '@/shared/lib/queries';
import { useRefresh } from '@/shared/lib/queries/useRefresh';
import { Card } from '@/shared/ui/components/Card';
import { CopyableFact } from '@/shared/ui/components/CopyableFact';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';
import { Text } from '@/shared/ui/components/Text';
import { StaleDataNotice } from '@/shared/ui/connected/StaleDataNotice';
import { WaitingScreen } from '@/shared/ui/connected/WaitingScreen';

import { useLoanIdentity } from '../LoanIdentity';
import { TotalCard } from './TotalCard';
import { WaysToPay } from './WaysToPay';

/** What to pay and where to send it. The app itself moves no money. */
export function PayScreen() {
  const { t } = useTranslation('loans');
  const query = useLoan(useLocalSearchParams<{ id: string }>().id);
  const identity = useLoanIdentity(query.data);
  const refresh = useRefresh();
  if (!query.data) return <WaitingScreen title={t('pay.title')} query={query} />;
  return (
    <Screen title={t('pay.title')} subtitle={identity} leave="back" refresh={refresh}>
      <ScrollBody>
        <StaleDataNotice query={query} />
        <Instructions loan={query.data} />
      </ScrollBody>
    </Screen>
  );
}

function Instructions({ loan }: { loan: Loan }) {
  const { t } = useTranslation('loans');
  const today = useIndiaToday();
  const lender = useLender();
  const toPay = amountToPay(loan, today);
  if (loan.status === 'closed') {
    return <EmptyState icon={CircleCheck} title={t('pay.nothing')} message={t('card.closed')} />;
  }
  return (
    <>
      <TotalCard loan={loan} toPay={toPay} today={today} />
      <Card className="gap-2">
        <CopyableFact label={t('pay.loanNumber')} value={loan.loan_number} />
        <Text variant="small" tone="muted">
          {t('pay.quoteIt')}
        </Text>
      </Card>
      {lender.data ? (
        <WaysToPay lender={lender.data} amount={toPay.total} loanNumber={loan.loan_number} />
      ) : lender.error ? (
        <ErrorState title={t('pay.failed')} message={lender.error.message} onRetry={lender.refetch} />
      ) : (
        <LoadingState cards={1} />
      )}
      <Text variant="small" tone="muted" className="px-1">
        {t('pay.movesNoMoney')}
      </Text>
    </>
  );
}
