import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadCount } from '@/shared/lib/queries';
import { useOnline } from '@/shared/lib/session';
import { Button } from '@/shared/ui/components/Button';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { IconButton } from '@/shared/ui/components/IconButton';
import { ListBody } from '@/shared/ui/components/ListBody';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { Notice } from '@/shared/ui/components/Notice';
import { Screen } from '@/shared/ui/components/Screen';
import { Text } from '@/shared/ui/components/Text';
import { StaleDataNotice } from '@/shared/ui/connected/StaleDataNotice';

import { AlertCard } from './AlertCard';
import { useInbox, useMarkRead } from './useInbox';

export function InboxScreen() {
  const { t } = useTranslation('alerts');
  const inbox = useInbox();
  const marking = useMarkRead();
  const unread = useUnreadCount();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void inbox.refetch().finally(() => setRefreshing(false));
  }

  const header = (
    <View className="gap-3">
      <StaleDataNotice query={inbox} />
      {marking.error && <Notice tone="error" title={t('markFailed')} message={marking.error.message} />}
      {unread > 0 && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text tone="muted">{t('unreadCount', { count: unread })}</Text>
          <Button
            compact
            variant="secondary"
            label={t('markAllRead')}
            disabled={!online}
            busy={marking.isPending && !marking.variables}
            onPress={() => marking.mutate(undefined)}
          />
        </View>
      )}
    </View>
  );
  const nothing = inbox.data ? (
    <EmptyState icon={Bell} title={t('emptyTitle')} message={t('emptyMessage')} />
  ) : inbox.error ? (
    <ErrorState message={inbox.error.message} onRetry={inbox.refetch} />
  ) : (
    <LoadingState />
  );

  return (
    <Screen
      title={t('title')}
      refresh={{ refreshing, onRefresh }}
      tools={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => router.navigate('/alerts/settings')}
        />
      }
    >
      <ListBody
        gap={12}
        data={inbox.data}
        keyExtractor={(alert) => alert.id}
        renderItem={({ item }) => <AlertCard alert={item} markRead={online ? marking.mutate : undefined} />}
        ListHeaderComponent={header}
        ListEmptyComponent={nothing}
        ListFooterComponent={
          inbox.hasNextPage ? (
            <Button
              variant="quiet"
              label={t('older')}
              disabled={!online}
              busy={inbox.isFetchingNextPage}
              onPress={inbox.fetchNextPage}
            />
          ) : null
        }
      />
    </Screen>
  );
}
