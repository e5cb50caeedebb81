import type { Tranche } from '@edloan/domain/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount } from '@/shared/ui/components/Amount';
import { Card } from '@/shared/ui/components/Card';
import { FactGrid } from '@/shared/ui/components/FactGrid';
import { FactTile } from '@/shared/ui/components/FactTile';
import { Text } from '@/shared/ui/components/Text';

import { purposeName, shownStatus } from '../display';
import { TrancheStatusChip } from './TrancheStatusChip';

/** The head of a request's screen: its one big figure, who gets it, and its status. */
export function RequestSummary({ request, children }: { request: Tranche; children?: ReactNode }) {
  const { t } = useTranslation('tranches');
  const asked = request.amount ?? 0;
  const amount = request.disbursed_amount ?? asked;
  return (
    <Card variant="raised" className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="caps" tone="muted">
            {purposeName(request.purpose)}
          </Text>
          <TrancheStatusChip status={shownStatus(request)} />
        </View>
        <Amount paise={amount} variant="display" tone={request.payout_cancelled_on ? 'muted' : 'navy'} />
        <Text tone="muted">{t('card.to', { payee: request.payee_name })}</Text>
      </View>
      {amount !== asked && (
        <FactGrid>
          <FactTile label={t('summary.asked')} paise={asked} />
          <FactTile
            label={t(request.payout_cancelled_on ? 'summary.cancelled' : 'summary.paid')}
            paise={amount}
          />
        </FactGrid>
      )}
      {children}
    </Card>
  );
}
