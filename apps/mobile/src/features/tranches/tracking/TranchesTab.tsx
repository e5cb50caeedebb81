import { formatRupees, whoActsNext } from '@edloan/domain';
import type { Loan, Tranche } from '@edloan/domain/contract';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTranches } from '@/shared/lib/queries';
import { Card } from '@/shared/ui/components/Card';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { Fact } from '@/shared/ui/components/Fact';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { PagedList } from '@/shared/ui/connected/PagedList';

import { purposeName } from '../display';
import { DraftList } from '../drafts/DraftList';
import { RequestTrancheButton } from '../form/RequestTrancheButton';
import { RequestCard } from '../parts/RequestCard';
import { OtherPayouts } from './OtherPayouts';

export function TranchesTab({ loan }: { loan: Loan }) {
  const { t } = useTranslation('tranches');
  const query = useTranches(loan.id);
  const all = query.data ?? [];
  const sent = all.filter(({ status }) => status !== 'draft');
  const waitingFor = (who: ReturnType<typeof whoActsNext>) =>
    sent.filter(({ status }) => whoActsNext(status) === who);
  const inProgress = [...waitingFor('borrower'), ...waitingFor('staff')];

  const renderRequest = (request: Tranche, index: number) => (
    <View className="gap-4">
      {(index === 0 || index === inProgress.length) && (
        <SectionLabel>{t(index < inProgress.length ? 'tab.inProgress' : 'tab.finished')}</SectionLabel>
      )}
      <RequestCard
        request={request}
        title={purposeName(request.purpose)}
        detail={t(request.number ? 'card.numbered' : 'card.to', {
          number: request.number,
          payee: request.payee_name,
        })}
        onPress={() => router.navigate(`/tranche/${request.id}`)}
      />
    </View>
  );

  return (
    <PagedList
      nested
      query={query}
      items={[...inProgress, ...waitingFor(null)]}
      renderItem={renderRequest}
      header={
        <>
          <Card variant="tinted" className="gap-3">
            <Fact
              label={t('tab.available')}
              paise={loan.available_limit}
              variant="title"
              tone="navy"
              note={t('tab.ofSanctioned', { amount: formatRupees(loan.sanctioned_amount) })}
            />
            <RequestTrancheButton loan={loan} />
          </Card>
          <DraftList loan={loan} serverDrafts={all.filter(({ status }) => status === 'draft')} />
        </>
      }
      empty={<EmptyState icon={HandCoins} title={t('tab.emptyTitle')} message={t('tab.emptyMessage')} />}
      footer={query.data && !query.hasNextPage && <OtherPayouts loanId={loan.id} requests={sent} />}
    />
  );
}
