import { View } from 'react-native';

import { palette, stateColours, type StateTone } from '../theme';
import { type Glyph, Icon } from './Icon';

interface IconTileProps {
  icon: Glyph;
  tone?: StateTone;
  large?: boolean;
}

export function IconTile({ icon, tone = 'info', large = false }: IconTileProps) {
  const { strong, soft } = stateColours[tone];
  return (
    <View
      className={`items-center justify-center ${large ? 'h-16 w-16 rounded-panel' : 'h-11 w-11 rounded-field'}`}
      style={{ backgroundColor: palette[soft] }}
    >
      <Icon icon={icon} size={large ? 30 : 22} tone={strong} />
    </View>
  );
}
