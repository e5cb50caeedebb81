import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Plots, usePlots } from '@/shared/ui/charts/usePlots';
import { Button } from '@/shared/ui/components/Button';
import { Text } from '@/shared/ui/components/Text';

import { Section } from '../Section';

interface ChartCardProps {
  title: string;
  /** What the chart shows, in a sentence. */
  summary: string;
  /** Gets no plots while they load. */
  chart: (plots?: Plots) => ReactNode;
  figures: () => ReactNode;
}

/** A chart, or the same thing in figures: by choice, or because the chart could not be downloaded. */
export function ChartCard({ title, summary, chart, figures }: ChartCardProps) {
  const { t } = useTranslation('loans');
  const plots = usePlots();
  const [inFigures, setInFigures] = useState(false);
  const other = t(inFigures ? 'charts.showChart' : 'charts.showFigures');
  return (
    <Section title={title}>
      <Text variant="small" tone="muted">
        {summary}
      </Text>
      {inFigures || plots === 'unavailable' ? figures() : chart(plots === 'loading' ? undefined : plots)}
      {plots !== 'unavailable' && (
        <Button
          compact
          variant="quiet"
          className="-my-2"
          label={other}
          aria-label={t('charts.switchLabel', { action: other, title })}
          onPress={() => setInFigures(!inFigures)}
        />
      )}
    </Section>
  );
}
