import type { Tranche } from '@edloan/domain/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount } from '@/shared/ui/components/Amount';
import { Card } from '@/shared/ui/components/Card';
import { Text } from '@/shared/ui/components/Text';

import { purposeName } from '../display';
import { TrancheStatusChip } from './TrancheStatusChip';

/** The head of a request's screen: its one big figure, who gets it, and its status. */
export function RequestSummary({ request, children }: { request: Tranche; children?: ReactNode }) {
  const { t } = useTranslation('tranches');
  return (
    <Card variant="raised" className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="caps" tone="muted">
            {purposeName(request.purpose)}
          </Text>
          <TrancheStatusChip status={request.status} />
        </View>
        <Amount paise={request.amount ?? 0} variant="display" tone="navy" />
        <Text tone="muted">{t('card.to', { payee: request.payee_name })}</Text>
      </View>
      {children}
    </Card>
  );
}
