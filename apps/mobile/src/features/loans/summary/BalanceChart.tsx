import { balancesOverTime, formatMonth, formatRupees, monthOf, totalsByYear, yearOf } from '@edloan/domain';
import type { Schedule } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { ChartFrame } from '@/shared/ui/charts/ChartFrame';
import { FactRow } from '@/shared/ui/components/FactRow';

import { ChartCard } from './ChartCard';

export function BalanceChart({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation('loans');
  const points = balancesOverTime(schedule.items, schedule.disbursements);
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;

  const peak = points.reduce((highest, point) => (point.balance > highest.balance ? point : highest));
  const steps = Math.max(points.length - 1, 1);
  const midYear = points.findIndex((point, index) => index >= steps * 0.4 && monthOf(point.date) % 12 === 0);
  const marks = [0, ...(midYear > 0 && midYear <= steps * 0.65 ? [midYear] : []), steps].map((index) => ({
    name: String(yearOf((points[index] ?? last).date)),
    at: index / steps,
  }));
  const firstAhead = points.findIndex((point) => point.date > schedule.as_of);
  const title = t('charts.balance');

  return (
    <ChartCard
      title={title}
      summary={t('charts.balanceSummary', {
        peak: formatRupees(peak.balance),
        peakMonth: formatMonth(peak.date),
        last: formatRupees(last.balance),
        lastMonth: formatMonth(last.date),
      })}
      chart={(plots) => (
        <ChartFrame
          label={title}
          highest={peak.balance}
          marks={marks}
          highlight={firstAhead > 0 ? { name: t('charts.today'), at: (firstAhead - 1) / steps } : undefined}
        >
          {(area) => plots && <plots.AreaPlot area={area} values={points.map((point) => point.balance)} />}
        </ChartFrame>
      )}
      figures={() =>
        totalsByYear(schedule.items).map(({ year, closing_balance }) => (
          <FactRow key={year} label={t('charts.balanceAt', { year })} paise={closing_balance} />
        ))
      }
    />
  );
}
