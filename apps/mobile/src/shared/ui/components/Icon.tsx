import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { palette, type PaletteColour } from '../theme';

/** The default export of `lucide-react-native/icons/<name>`. The package's root would bundle every icon. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  tone?: PaletteColour;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ icon: Drawing, size = 20, tone = 'navy' }: IconProps) {
  return (
    <View aria-hidden>
      <Drawing size={size} color={palette[tone]} />
    </View>
  );
}
