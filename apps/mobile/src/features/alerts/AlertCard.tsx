import type { InboxAlert } from '@edloan/domain/contract';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTimestamp } from '@/shared/lib/display/time';
import { markRead } from '@/shared/lib/queries/inbox';
import { Card } from '@/shared/ui/components/Card';
import { IconButton } from '@/shared/ui/components/IconButton';
import { ListRow } from '@/shared/ui/components/ListRow';
import { Text } from '@/shared/ui/components/Text';

import { alertIcon } from './alertIcon';
import { useOpenAlert } from './useOpenAlert';

export function AlertCard({ alert }: { alert: InboxAlert }) {
  const { t } = useTranslation('alerts');
  const open = useOpenAlert();

  return (
    <Card flush>
      <ListRow
        icon={alertIcon(alert)}
        tone={alert.read ? 'neutral' : 'info'}
        title={alert.title}
        detail={alert.body}
        onPress={() => open(alert)}
      >
        <Text variant="small" tone="muted">
          {formatTimestamp(alert.created_at)}
        </Text>
      </ListRow>
      {!alert.read && (
        <View className="flex-row items-center justify-between bg-tint pl-4 pr-1">
          <Text variant="label" tone="navy">
            {t('unread')}
          </Text>
          <IconButton
            icon={Check}
            label={t('markRead', { title: alert.title })}
            onPress={() => markRead(alert)}
          />
        </View>
      )}
    </Card>
  );
}
