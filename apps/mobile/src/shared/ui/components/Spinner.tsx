import { ActivityIndicator } from 'react-native';

import { palette, type PaletteColour } from '../theme';

/** Decoration: whatever holds it says that it is busy. */
export function Spinner({ tone = 'navy' }: { tone?: PaletteColour }) {
  return <ActivityIndicator aria-hidden color={palette[tone]} />;
}
