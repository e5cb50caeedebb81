import { formatDay, formatRupees, whoActsNext } from '@edloan/domain';
import type { Tranche } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { amountInWords } from '@/shared/lib/display/speech';
import { localDay, useLocalToday } from '@/shared/lib/display/time';
import { Amount } from '@/shared/ui/components/Amount';
import { Card } from '@/shared/ui/components/Card';
import { Divider } from '@/shared/ui/components/Divider';
import { Text } from '@/shared/ui/components/Text';
import { useRoomForText } from '@/shared/ui/components/useRoomForText';

import { daysLeft, shownStatus, statusName } from '../display';
import { TrancheStatusChip } from './TrancheStatusChip';

interface RequestCardProps {
  request: Tranche;
  title: string;
  detail: string;
  onPress: () => void;
}

/** A request in a list: what it is, how much, where it stands and the date that matters now. */
export function RequestCard({ request, title, detail, onPress }: RequestCardProps) {
  const { t } = useTranslation('tranches');
  const today = useLocalToday();
  const textRoom = useRoomForText(130);
  const { needed_by: neededBy, disbursed_on: paidOn, payout_cancelled_on: cancelledOn, remark } = request;
  const status = shownStatus(request);
  const asked = request.amount ?? 0;
  const amount = request.disbursed_amount ?? asked;

  const deadline = whoActsNext(request.status) && neededBy;
  const ended = cancelledOn
    ? t('card.payoutCancelled', { date: formatDay(cancelledOn) })
    : paidOn
      ? t('card.paidOut', { date: formatDay(paidOn) })
      : formatDay(localDay(request.updated_at));
  const when = deadline ? daysLeft(deadline, today) : ended;
  const lines = [
    detail,
    ...(deadline ? [t('card.neededBy', { date: formatDay(deadline) })] : []),
    ...(amount === asked ? [] : [t('card.asked', { amount: formatRupees(asked) })]),
  ];
  const ask = status === 'returned' ? remark : null;
  const spoken = [title, amountInWords(amount), statusName(status), ask, ...lines, when];

  return (
    <Card onPress={onPress} aria-label={spoken.filter(Boolean).join(', ')} className="gap-3">
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <View className="gap-0.5" style={textRoom}>
          <Text variant="lead">{title}</Text>
          {lines.map((line) => (
            <Text key={line} variant="small" tone="muted">
              {line}
            </Text>
          ))}
        </View>
        <Amount paise={amount} variant="lead" tone={cancelledOn ? 'muted' : 'navy'} />
      </View>
      {ask ? (
        <Text variant="small" tone="warning" numberOfLines={3}>
          {ask}
        </Text>
      ) : null}
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <TrancheStatusChip status={status} />
        <Text
          variant={deadline ? 'label' : 'small'}
          tone={deadline ? (deadline <= today ? 'error' : 'ink') : 'muted'}
          className="max-w-full"
        >
          {when}
        </Text>
      </View>
    </Card>
  );
}
