import type { RequestBrief } from '@edloan/domain/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useLocalToday } from '@/shared/lib/display/time';
import { pathOf } from '@/shared/lib/queries';
import { Amount } from '@/shared/ui/components/Amount';
import { Text } from '@/shared/ui/components/Text';

import { neededByLine, purposeName } from '../display';
import { TrancheStatusChip } from '../parts/TrancheStatusChip';

export function OpenRequest({ request }: { request: RequestBrief }) {
  const { t } = useTranslation('tranches');
  const today = useLocalToday();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(pathOf('tranche', request.id))}
      className="gap-0.5 border-t border-line px-4 py-3 active:bg-tint"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Amount paise={request.amount} variant="lead" />
        <TrancheStatusChip status={request.status} />
      </View>
      <Text variant="label">
        {t('dashboard.requested', { number: request.number, purpose: purposeName(request.purpose) })}
      </Text>
      {request.needed_by && (
        <Text variant="small" tone="muted">
          {neededByLine(request.needed_by, today)}
        </Text>
      )}
    </Pressable>
  );
}
