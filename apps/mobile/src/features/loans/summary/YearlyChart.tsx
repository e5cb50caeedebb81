import { asPaise, formatRupees, splitOf, sumOf, totalsByYear } from '@edloan/domain';
import type { Schedule } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sentences } from '@/shared/lib/display/sentences';
import { ChartFrame } from '@/shared/ui/charts/ChartFrame';
import { FactRow } from '@/shared/ui/components/FactRow';
import { Heading } from '@/shared/ui/components/Heading';
import { Text } from '@/shared/ui/components/Text';
import { palette } from '@/shared/ui/theme';

import { ChartCard } from './ChartCard';

const PARTS = [
  { part: 'principal', tone: 'navy' },
  { part: 'interest', tone: 'sky' },
] as const;
const MOST_YEARS_NAMED = 4;

export function YearlyChart({ rows }: { rows: Schedule['items'] }) {
  const { t } = useTranslation('loans');
  const years = totalsByYear(rows);
  const { total, principal, interest } = splitOf(rows);
  const prepaid = sumOf(rows, (row) => row.prepaid);
  const title = t('charts.yearly');
  const sums = t('charts.yearlySummary', {
    total: formatRupees(total),
    principal: formatRupees(principal),
    interest: formatRupees(interest),
  });
  const marks = years
    .map(({ year }, index) => ({ name: String(year), at: (index + 0.5) / years.length }))
    .filter((_, index) => index % Math.ceil(years.length / MOST_YEARS_NAMED) === 0);
  const bars = years.map((year) => PARTS.map(({ part, tone }) => ({ value: year[part], tone })));

  return (
    <ChartCard
      title={title}
      summary={sentences(
        sums,
        prepaid > 0 && t('charts.yearlyPrepaid', { amount: formatRupees(prepaid) }),
        rows.some((row) => row.joined > 0) && t('charts.yearlyDeferred'),
      )}
      chart={(plots) => (
        <>
          <ChartFrame
            label={title}
            highest={asPaise(Math.max(...years.map((year) => year.total)))}
            marks={marks}
          >
            {(area) => plots && <plots.StackedPlot area={area} bars={bars} />}
          </ChartFrame>
          <View aria-hidden className="flex-row flex-wrap justify-center gap-x-5">
            {PARTS.map(({ part, tone }) => (
              <View key={part} className="flex-row items-center gap-1.5">
                <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: palette[tone] }} />
                <Text variant="small">{t(`charts.${part}`)}</Text>
              </View>
            ))}
          </View>
        </>
      )}
      figures={() =>
        years.map((year) => (
          <View key={year.year} className="border-t border-line pt-2">
            <Heading level={3} variant="label">
              {year.year}
            </Heading>
            {PARTS.map(({ part }) => (
              <FactRow key={part} label={t(`charts.${part}`)} paise={year[part]} />
            ))}
          </View>
        ))
      }
    />
  );
}
