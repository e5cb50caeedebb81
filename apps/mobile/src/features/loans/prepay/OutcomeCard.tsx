import type { Paise } from '@edloan/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Fact } from '@/shared/ui/components/Fact';
import { FactGrid } from '@/shared/ui/components/FactGrid';
import type { FactProps } from '@/shared/ui/components/FactValue';
import { ProgressBar } from '@/shared/ui/components/ProgressBar';
import { Text } from '@/shared/ui/components/Text';

import { Section } from '../Section';

interface Bar {
  value: string;
  size: number;
}

interface OutcomeCardProps {
  title: string;
  gain: FactProps;
  interestSaved: Paise;
  /** What the two bars compare. */
  measure: string;
  before: Bar;
  after: Bar;
  note?: string;
}

export function OutcomeCard({ title, gain, interestSaved, measure, before, after, note }: OutcomeCardProps) {
  const { t } = useTranslation('loans');
  const bars = [
    { ...before, label: t('prepay.before', { measure }), tone: 'navy' },
    { ...after, label: t('prepay.after', { measure }), tone: 'teal' },
  ] as const;
  return (
    <Section title={title}>
      <View className="rounded-field bg-success-soft p-3">
        <FactGrid>
          <Fact {...gain} variant="figure" tone="success" />
          <Fact label={t('prepay.interestSaved')} paise={interestSaved} variant="figure" tone="success" />
        </FactGrid>
      </View>
      {bars.map(({ label, value, size, tone }) => (
        <View key={label} accessible className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
          <View aria-hidden>
            <ProgressBar label={label} fraction={size / before.size} tone={tone} />
          </View>
        </View>
      ))}
      {note ? (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      ) : null}
    </Section>
  );
}
