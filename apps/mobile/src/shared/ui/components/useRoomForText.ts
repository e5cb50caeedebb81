import { type DimensionValue, Platform, useWindowDimensions, type ViewStyle } from 'react-native';

/** For a child of a wrapping row: it shares the line while it has `dp`, grown with the user's text size. */
export function useRoomForText(dp: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  // A browser reports no font scale, but its rem follows the text size.
  const flexBasis = Platform.OS === 'web' ? (`${dp / 16}rem` as DimensionValue) : dp * fontScale;
  return { flexBasis, flexGrow: 1, flexShrink: 1 };
}
