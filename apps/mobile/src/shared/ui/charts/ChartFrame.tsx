import type { Paise } from '@edloan/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Text } from '../components/Text';
import { axisTicks, tickName } from './axis';

const HEIGHT = 150;
/** The library leaves this much room above its highest value. */
const HEADROOM = 10;

export interface PlotArea {
  width: number;
  height: number;
  /** The amount at the top of the axis. */
  top: Paise;
}

/** A word under or over the plot, `at` a fraction of its width. */
export interface AxisMark {
  name: string;
  at: number;
}

interface ChartFrameProps {
  /** Spoken, not drawn. */
  label: string;
  highest: Paise;
  marks: AxisMark[];
  /** Drawn as an upright line. */
  highlight?: AxisMark;
  children: (area: PlotArea) => ReactNode;
}

function Mark({ name, at, tone }: AxisMark & { tone: 'muted' | 'teal-text' }) {
  return (
    <Text
      variant="tab"
      tone={tone}
      className="absolute -ml-6 w-12 text-center"
      style={{ left: `${at * 100}%` }}
    >
      {name}
    </Text>
  );
}

/** Axes and rules around a plot. It has its full size before the plot loads, so nothing jumps. */
export function ChartFrame({ label, highest, marks, highlight, children }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  const ticks = axisTicks(highest).reverse();
  const top = ticks[0] ?? highest;
  return (
    <View accessible role="img" aria-label={label}>
      <View aria-hidden pointerEvents="none" className="flex-row gap-2 pb-6 pr-2 pt-7">
        <View className="-my-2.5 items-end justify-between">
          {ticks.map((tick) => (
            <View key={tick} className="h-5 justify-center">
              <Text variant="tab" tone="muted">
                {tickName(tick)}
              </Text>
            </View>
          ))}
        </View>
        <View
          className="flex-1 justify-between"
          style={{ height: HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {ticks.map((tick) => (
            <View key={tick} className="h-px bg-line" />
          ))}
          <View className="absolute inset-x-0 bottom-0 overflow-hidden" style={{ top: -HEADROOM }}>
            {width > 0 && children({ width, height: HEIGHT, top })}
          </View>
          <View className="absolute inset-x-0 -bottom-6 h-5">
            {marks.map((mark) => (
              <Mark key={mark.at} {...mark} tone="muted" />
            ))}
          </View>
          {highlight && (
            <View className="absolute inset-x-0 -top-7 bottom-0">
              <Mark {...highlight} tone="teal-text" />
              <View
                className="absolute bottom-0 top-5 w-px bg-teal"
                style={{ left: `${highlight.at * 100}%` }}
              />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
