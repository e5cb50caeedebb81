import type { Paise, Quote } from '@edloan/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/shared/ui/components/Card';
import { Fact } from '@/shared/ui/components/Fact';
import { FactGrid } from '@/shared/ui/components/FactGrid';

/** With no quote it shows dashes and keeps its height, so the fields below stay still under the thumb. */
export function QuoteCard({ quote }: { quote: Quote | null }) {
  const { t } = useTranslation('calculator');
  const figure = (paise: Paise | undefined) => (paise === undefined ? { value: t('noFigure') } : { paise });

  return (
    <Card variant="tinted" role="region" aria-label={t('result')} aria-live="polite" className="gap-3">
      <Fact label={t('emi')} variant="display" tone="navy" {...figure(quote?.emi)} />
      <View className="h-px bg-tint-strong" />
      <FactGrid>
        <Fact label={t('totalInterest')} {...figure(quote?.totalInterest)} />
        <Fact label={t('totalRepayment')} {...figure(quote?.totalRepayment)} />
      </FactGrid>
    </Card>
  );
}
