import { TRANCHE_STATUS_NAMES, TRANCHE_STATUSES, type TrancheStatus } from '@edloan/domain';
import { queueReply } from '@edloan/domain/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { pagedQuery } from '@/shared/lib/queries';
import { useRefresh } from '@/shared/lib/queries/useRefresh';
import { Button } from '@/shared/ui/components/Button';
import { ButtonRow } from '@/shared/ui/components/ButtonRow';
import { Choices } from '@/shared/ui/components/Choices';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { Screen } from '@/shared/ui/components/Screen';
import { PagedList } from '@/shared/ui/connected/PagedList';
import { columnWidth } from '@/shared/ui/theme';

import { purposeName } from '../display';
import { RequestCard } from '../parts/RequestCard';

/** The live feed carries a customer's own loans only. */
const POLL_MS = 30_000;
const ALL_OPEN = 'open';
const STATUSES = TRANCHE_STATUSES.filter((status) => status !== 'draft');

function StatusFilter({ status }: { status: TrancheStatus | undefined }) {
  const { t } = useTranslation('staff');
  const wide = useWindowDimensions().width >= columnWidth;
  const choices = (
    <Choices
      hideLabel
      label={t('queue.filter')}
      options={[
        { value: ALL_OPEN, label: t('queue.open') },
        ...STATUSES.map((value) => ({ value, label: TRANCHE_STATUS_NAMES[value] })),
      ]}
      value={status ?? ALL_OPEN}
      onChange={(chosen) => router.setParams({ status: chosen })}
    />
  );

  // A thumb scrolls sideways easily, and a mouse does not.
  if (wide) return <View className="px-4 pb-2">{choices}</View>;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="px-4 pb-2">
      {choices}
    </ScrollView>
  );
}

export function QueueScreen() {
  const { t } = useTranslation('staff');
  const params = useLocalSearchParams<{ status?: string }>();
  const status = STATUSES.find((each) => each === params.status);
  const query = useInfiniteQuery({
    ...pagedQuery(['queue', status], '/staff/tranches', queueReply, { status }),
    staleTime: 0,
    refetchInterval: POLL_MS,
  });

  return (
    <Screen title={t('queue.title')} refresh={useRefresh()} pinned={<StatusFilter status={status} />}>
      <PagedList
        query={query}
        header={
          <ButtonRow>
            <Button
              compact
              variant="secondary"
              label={t('find.title')}
              onPress={() => router.navigate('/queue/find')}
            />
            <Button
              compact
              variant="secondary"
              label={t('rates.title')}
              onPress={() => router.navigate('/queue/rates')}
            />
          </ButtonRow>
        }
        renderItem={(request) => (
          <RequestCard
            request={request}
            title={request.borrower_name}
            detail={t('queue.borrower', { loan: request.loan_number, purpose: purposeName(request.purpose) })}
            onPress={() => router.navigate(`/queue/request/${request.id}`)}
          />
        )}
        empty={<EmptyState title={t('queue.emptyTitle')} message={t('queue.emptyMessage')} />}
      />
    </Screen>
  );
}
