import type { Loan } from '@edloan/domain/contract';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryKeys, savedKey, useLoan, useLoanEnding } from '@/shared/lib/queries';
import { useRefresh } from '@/shared/lib/queries/useRefresh';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';
import { TabStrip } from '@/shared/ui/components/TabStrip';
import { StaleDataNotice } from '@/shared/ui/connected/StaleDataNotice';

import { SwipeArea } from './SwipeArea';

const TABS = ['summary', 'schedule', 'tranches', 'documents'] as const;
type TabName = (typeof TABS)[number];

/** Each tab draws its own scrolling body. The route brings them, since most belong to other features. */
export type LoanTabs = Record<TabName, ComponentType<{ loan: Loan }>>;

/** What each tab shows besides the loan itself, which may be older than it. */
const shownWithLoan = (id: string) => ({
  summary: [queryKeys.schedule(id), queryKeys.accountEvents(id)],
  schedule: [queryKeys.schedule(id)],
  tranches: [queryKeys.tranches(id)],
  documents: [savedKey('documents', id)],
});

export function LoanScreen({ tabs }: { tabs: LoanTabs }) {
  const { t } = useTranslation('loans');
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const query = useLoan(params.id);
  const { data: loan, error, refetch } = query;
  const ending = useLoanEnding(loan);
  const refresh = useRefresh();

  if (!loan) {
    return (
      <Screen title={t('detail.untitled')} leave="back">
        <ScrollBody>
          {error?.status === 404 || error?.status === 422 ? (
            <EmptyState
              icon={SearchX}
              title={t('detail.missing')}
              message={t('detail.missingHelp')}
              action={{ label: t('detail.toLoans'), onPress: () => router.dismissTo('/loans') }}
            />
          ) : error ? (
            <ErrorState message={error.message} onRetry={refetch} />
          ) : (
            <LoadingState />
          )}
        </ScrollBody>
      </Screen>
    );
  }

  const current = TABS.find((name) => name === params.tab) ?? 'summary';
  const show = (tab: TabName | undefined) => tab && router.setParams({ tab });
  const Body = tabs[current];
  return (
    <Screen
      title={t('detail.title', { ending })}
      leave="back"
      refresh={refresh}
      pinned={
        <TabStrip
          label={t('detail.tabsLabel')}
          tabs={TABS.map((value) => ({ value, label: t(`detail.tabs.${value}`) }))}
          value={current}
          onChange={show}
        />
      }
    >
      <View className="w-full max-w-column self-center px-4 pb-1">
        <StaleDataNotice query={query} others={shownWithLoan(loan.id)[current]} />
      </View>
      <SwipeArea onSwipe={(step) => show(TABS[TABS.indexOf(current) + step])}>
        <Body key={loan.id} loan={loan} />
      </SwipeArea>
    </Screen>
  );
}
