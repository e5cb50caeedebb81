// Only `usePlots` loads this file, so that the chart library stays out of the first download.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import { palette, type PaletteColour } from '../theme';
import type { PlotArea } from './ChartFrame';

/** The frame draws the axes, in the theme's own text. */
const bare = ({ width, height, top }: PlotArea) => ({
  width,
  height,
  maxValue: top,
  noOfSections: 1,
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  endSpacing: 0,
  disableScroll: true,
});

export function AreaPlot({ area, values }: { area: PlotArea; values: number[] }) {
  return (
    <LineChart
      {...bare(area)}
      areaChart
      hideDataPoints
      data={values.map((value) => ({ value }))}
      initialSpacing={0}
      spacing={area.width / Math.max(values.length - 1, 1)}
      thickness={2.5}
      color={palette.navy}
      startFillColor={palette.sky}
      endFillColor={palette.sky}
      startOpacity={0.35}
      endOpacity={0.04}
    />
  );
}

const WIDEST_BAR = 36;

interface StackedPlotProps {
  area: PlotArea;
  /** Each bar's parts, from the bottom up. */
  bars: { value: number; tone: PaletteColour }[][];
}

export function StackedPlot({ area, bars }: StackedPlotProps) {
  const slot = area.width / bars.length;
  const barWidth = Math.min(slot * 0.7, WIDEST_BAR);
  return (
    <BarChart
      {...bare(area)}
      disablePress
      stackData={bars.map((parts) => ({
        stacks: parts.map(({ value, tone }) => ({ value, color: palette[tone] })),
      }))}
      barWidth={barWidth}
      spacing={slot - barWidth}
      initialSpacing={(slot - barWidth) / 2}
    />
  );
}
