import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadCount } from '@/shared/lib/queries';
import { useRefresh } from '@/shared/lib/queries/useRefresh';
import { useOnline } from '@/shared/lib/session';
import { Button } from '@/shared/ui/components/Button';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { IconButton } from '@/shared/ui/components/IconButton';
import { Notice } from '@/shared/ui/components/Notice';
import { Screen } from '@/shared/ui/components/Screen';
import { Text } from '@/shared/ui/components/Text';
import { PagedList } from '@/shared/ui/connected/PagedList';

import { AlertCard } from './AlertCard';
import { useInbox, useMarkRead } from './useInbox';

export function InboxScreen() {
  const { t } = useTranslation('alerts');
  const inbox = useInbox();
  const marking = useMarkRead();
  const unread = useUnreadCount();
  const online = useOnline();
  const refresh = useRefresh();

  const header = (
    <View className="gap-3">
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

  return (
    <Screen
      title={t('title')}
      refresh={refresh}
      tools={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => router.navigate('/alerts/settings')}
        />
      }
    >
      <PagedList
        query={inbox}
        header={header}
        renderItem={(alert) => <AlertCard alert={alert} markRead={online ? marking.mutate : undefined} />}
        empty={<EmptyState icon={Bell} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
