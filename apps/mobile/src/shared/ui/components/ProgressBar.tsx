import { View } from 'react-native';

import { palette, type PaletteColour } from '../theme';

interface ProgressBarProps {
  /** Spoken, not drawn. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: PaletteColour;
}

export function ProgressBar({ label, fraction, tone = 'teal' }: ProgressBarProps) {
  // `|| 0` because nothing out of nothing is NaN.
  const percent = Math.min(Math.max(fraction || 0, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 overflow-hidden rounded-full bg-tint-strong"
    >
      <View className="h-2 rounded-full" style={{ width: `${percent}%`, backgroundColor: palette[tone] }} />
    </View>
  );
}
