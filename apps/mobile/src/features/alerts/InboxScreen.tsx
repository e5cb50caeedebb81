import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sendReadMarks, useInbox, useUnreadCount } from '@/shared/lib/queries/inbox';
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
import { UnsavedSettingsNotice } from './UnsavedSettingsNotice';

export function InboxScreen() {
  const { t } = useTranslation('alerts');
  const { query, alerts } = useInbox();
  const marking = useMutation({ mutationFn: () => sendReadMarks() });
  const unread = useUnreadCount();
  const online = useOnline();
  const refresh = useRefresh();

  const header = (
    <View className="gap-3">
      <UnsavedSettingsNotice />
      {marking.error && <Notice tone="error" title={t('markFailed')} message={marking.error.message} />}
      {alerts && unread > 0 && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text tone="muted">{t('unreadCount', { count: unread })}</Text>
          <Button
            compact
            variant="secondary"
            label={t('markAllRead')}
            disabled={!online}
            busy={marking.isPending}
            onPress={() => marking.mutate()}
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
        query={query}
        items={alerts}
        header={header}
        renderItem={(alert) => <AlertCard alert={alert} />}
        empty={<EmptyState icon={Bell} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
