import type { InboxAlert } from '@edloan/domain/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTimestamp } from '@/shared/lib/display/time';
import { Card } from '@/shared/ui/components/Card';
import { IconButton } from '@/shared/ui/components/IconButton';
import { ListRow } from '@/shared/ui/components/ListRow';
import { Text } from '@/shared/ui/components/Text';

import { openAlert } from './openAlert';

const icons = { due_reminder: CalendarClock, activity: ArrowLeftRight, tranche_status: Send };

interface AlertCardProps {
  alert: InboxAlert;
  /** Absent while nothing can be sent. */
  markRead?: (ids: string[]) => void;
}

export function AlertCard({ alert, markRead }: AlertCardProps) {
  const { t } = useTranslation('alerts');
  const mark = () => alert.read || markRead?.([alert.id]);
  function open() {
    mark();
    openAlert(alert);
  }

  return (
    <Card flush>
      <ListRow
        icon={icons[alert.kind]}
        tone={alert.read ? 'neutral' : 'info'}
        title={alert.title}
        detail={alert.body}
        onPress={open}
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
            disabled={!markRead}
            onPress={mark}
          />
        </View>
      )}
    </Card>
  );
}
