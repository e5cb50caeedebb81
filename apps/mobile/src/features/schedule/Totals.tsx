import { asPaise, type ScheduleTotals } from '@edloan/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/shared/ui/components/Card';
import { Divider } from '@/shared/ui/components/Divider';
import { Fact } from '@/shared/ui/components/Fact';
import { FactRow } from '@/shared/ui/components/FactRow';
import { Text } from '@/shared/ui/components/Text';

export const TotalsStrip = memo(function TotalsStrip({ totals }: { totals: ScheduleTotals }) {
  const { t } = useTranslation('schedule');
  const figures = [
    { label: t('totals.paid'), paise: asPaise(totals.paid + totals.prepaid + totals.ahead), tone: 'success' },
    { label: t('totals.leftShort'), paise: totals.left, tone: 'navy' },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-x-4 px-3 pb-1">
      {figures.map((figure) => (
        <View key={figure.label} className="grow">
          <Fact {...figure} />
        </View>
      ))}
    </View>
  );
});

export function TotalsCard({ totals }: { totals: ScheduleTotals }) {
  const { t } = useTranslation('schedule');
  return (
    <Card variant="tinted" role="group" aria-label={t('totals.title')} className="gap-2">
      <FactRow label={t('totals.instalmentsPaid')} paise={totals.paid} />
      {(['prepaid', 'ahead', 'settled'] as const).map(
        (part) => totals[part] > 0 && <FactRow key={part} label={t(`totals.${part}`)} paise={totals[part]} />,
      )}
      <FactRow label={t('totals.left')} paise={totals.left} />
      <Divider />
      <FactRow label={t('totals.total')} paise={asPaise(totals.total + totals.prepaid)} tone="navy" />
      <Text variant="small" tone="muted">
        {t('totals.progress', { paid: totals.paidCount, all: totals.count })}
      </Text>
    </Card>
  );
}
