import { SENT_STATUSES, type TrancheStatus } from '@edloan/domain';
import { queueReply } from '@edloan/domain/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useLocalToday } from '@/shared/lib/display/time';
import { pagedQuery } from '@/shared/lib/queries';
import { useRefresh } from '@/shared/lib/queries/useRefresh';
import { useOnline } from '@/shared/lib/session';
import { useFileViewer } from '@/shared/lib/viewer';
import { Button } from '@/shared/ui/components/Button';
import { ButtonRow } from '@/shared/ui/components/ButtonRow';
import { Choices } from '@/shared/ui/components/Choices';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { Screen } from '@/shared/ui/components/Screen';
import { PagedList } from '@/shared/ui/connected/PagedList';
import { columnWidth } from '@/shared/ui/theme';

import { purposeName, statusName } from '../display';
import { RequestCard } from '../parts/RequestCard';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** The live feed carries a customer's own loans only. */
const POLL_MS = 30_000;
const ALL_OPEN = 'open';

function StatusFilter({ status }: { status: TrancheStatus | undefined }) {
  const { t } = useTranslation('review');
  const wide = useWindowDimensions().width >= columnWidth;
  const choices = (
    <Choices
      hideLabel
      label={t('queue.filter')}
      options={[
        { value: ALL_OPEN, label: t('queue.open') },
        ...SENT_STATUSES.map((value) => ({ value, label: statusName(value) })),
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
  const { t } = useTranslation('review');
  const params = useLocalSearchParams<{ status?: string }>();
  const status = SENT_STATUSES.find((each) => each === params.status);
  const query = useInfiniteQuery({
    ...pagedQuery(['queue', status], '/staff/tranches', queueReply, { status }),
    staleTime: 0,
    refetchInterval: POLL_MS,
  });
  useRefetchOnFocus(query);
  const online = useOnline();
  const today = useLocalToday();
  const viewer = useFileViewer();

  return (
    <Screen title={t('queue.title')} refresh={useRefresh()} pinned={<StatusFilter status={status} />}>
      <PagedList
        query={query}
        header={
          <ButtonRow>
            <Button
              compact
              variant="secondary"
              label={t('queue.find')}
              onPress={() => router.navigate('/queue/find')}
            />
            <Button
              compact
              variant="secondary"
              label={t('queue.rates')}
              onPress={() => router.navigate('/queue/rates')}
            />
            <Button
              compact
              variant="secondary"
              label={t('queue.export')}
              disabled={!online}
              onPress={() =>
                viewer.open({ path: '/staff/tranches/export', name: t('queue.exportName', { date: today }) })
              }
            />
          </ButtonRow>
        }
        renderItem={(request) => (
          <RequestCard
            request={request}
            title={request.borrower_name}
            detail={t('queue.borrower', {
              number: request.number,
              loan: request.loan_number,
              purpose: purposeName(request.purpose),
            })}
            onPress={() => router.navigate(`/queue/request/${request.id}`)}
          />
        )}
        empty={<EmptyState title={t('queue.emptyTitle')} message={t('queue.emptyMessage')} />}
      />
    </Screen>
  );
}
