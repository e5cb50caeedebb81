import { View } from 'react-native';

import { palette, stateColours, type StateTone } from '../theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: StateTone;
  icon?: Glyph;
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { strong, soft } = stateColours[tone];
  return (
    // The outer row keeps the chip to its text's width in a column, and aligned like its siblings in a row.
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-panel px-2.5 py-1"
        style={{ backgroundColor: palette[soft] }}
      >
        {icon && <Icon icon={icon} size={14} tone={strong} />}
        <Text variant="label" tone={strong} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
