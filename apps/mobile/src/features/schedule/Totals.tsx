import type { ScheduleTotals } from '@edloan/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/shared/ui/components/Card';
import { Divider } from '@/shared/ui/components/Divider';
import { Fact } from '@/shared/ui/components/Fact';
import { FactRow } from '@/shared/ui/components/FactRow';
import { Text } from '@/shared/ui/components/Text';

export function TotalsStrip({ totals }: { totals: ScheduleTotals }) {
  const { t } = useTranslation('schedule');
  return (
    <View className="flex-row flex-wrap gap-x-4 px-3 pb-1">
      <View className="grow">
        <Fact label={t('totals.paid')} paise={totals.paid} tone="success" />
      </View>
      {totals.ahead > 0 && (
        <View className="grow">
          <Fact label={t('totals.aheadShort')} paise={totals.ahead} tone="success" />
        </View>
      )}
      <View className="grow">
        <Fact label={t('totals.leftShort')} paise={totals.left} tone="navy" />
      </View>
    </View>
  );
}

export function TotalsCard({ totals }: { totals: ScheduleTotals }) {
  const { t } = useTranslation('schedule');
  return (
    <Card variant="tinted" role="group" aria-label={t('totals.title')} className="gap-2">
      <FactRow label={t('totals.paid')} paise={totals.paid} />
      {totals.ahead > 0 && <FactRow label={t('totals.ahead')} paise={totals.ahead} />}
      <FactRow label={t('totals.left')} paise={totals.left} />
      <Divider />
      <FactRow label={t('totals.total')} paise={totals.total} tone="navy" />
      <Text variant="small" tone="muted">
        {t('totals.progress', { paid: totals.paidCount, all: totals.paidCount + totals.leftCount })}
      </Text>
    </Card>
  );
}
