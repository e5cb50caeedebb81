import { TRANCHE_STATUS_NAMES, TRANCHE_STATUSES } from '@edloan/domain';
import { queueReply } from '@edloan/domain/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { purposeName } from '@/shared/lib/display/tranche';
import { pagedQuery } from '@/shared/lib/queries';
import { useRefresh } from '@/shared/lib/queries/useRefresh';
import { Button } from '@/shared/ui/components/Button';
import { ButtonRow } from '@/shared/ui/components/ButtonRow';
import { Choices } from '@/shared/ui/components/Choices';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { Screen } from '@/shared/ui/components/Screen';
import { PagedList } from '@/shared/ui/connected/PagedList';
import { RequestCard } from '@/shared/ui/connected/RequestCard';

/** The live feed carries a customer's own loans only. */
const POLL_MS = 30_000;
const ALL_OPEN = 'open';
const STATUSES = TRANCHE_STATUSES.filter((status) => status !== 'draft');

export function QueueScreen() {
  const { t } = useTranslation('staff');
  const params = useLocalSearchParams<{ status?: string }>();
  const status = STATUSES.find((each) => each === params.status);
  const query = useInfiniteQuery({
    ...pagedQuery(['queue', status], '/staff/tranches', queueReply, { status }),
    staleTime: 0,
    refetchInterval: POLL_MS,
  });
  const filters = [
    { value: ALL_OPEN, label: t('queue.open') },
    ...STATUSES.map((value) => ({ value, label: TRANCHE_STATUS_NAMES[value] })),
  ];

  return (
    <Screen title={t('queue.title')} refresh={useRefresh()}>
      <PagedList
        query={query}
        header={
          <>
            <ButtonRow>
              <Button
                compact
                variant="secondary"
                icon={Search}
                label={t('find.title')}
                onPress={() => router.push('/queue/find')}
              />
              <Button
                compact
                variant="secondary"
                icon={ArrowLeftRight}
                label={t('rates.title')}
                onPress={() => router.push('/queue/rates')}
              />
            </ButtonRow>
            <Choices
              label={t('queue.filter')}
              options={filters}
              value={status ?? ALL_OPEN}
              onChange={(chosen) => router.setParams({ status: chosen })}
            />
          </>
        }
        renderItem={(request) => (
          <RequestCard
            request={request}
            title={request.borrower_name}
            detail={t('queue.borrower', { loan: request.loan_number, purpose: purposeName(request.purpose) })}
            onPress={() => router.push(`/queue/request/${request.id}`)}
          />
        )}
        empty={<EmptyState title={t('queue.emptyTitle')} message={t('queue.emptyMessage')} />}
      />
    </Screen>
  );
}
