import { useContext } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';

import { columnWidth, gutter, palette } from '../theme';
import { ScreenFrameContext } from './screenFrame';
import { RefreshControl } from './scrollers';

export interface BodyLayout {
  /** Between children; 0 for a table's rows. */
  gap?: number;
}

/** The props that make any scroller the body of its Screen. */
export function useBodyProps({ gap = gutter }: BodyLayout = {}) {
  const { refresh, bottomInset } = useContext(ScreenFrameContext);
  const isWeb = Platform.OS === 'web';
  return {
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a page that holds no control.
    tabIndex: isWeb ? 0 : undefined,
    refreshControl:
      refresh && !isWeb ? (
        <RefreshControl {...refresh} tintColor={palette.navy} colors={[palette.navy]} />
      ) : undefined,
    contentContainerStyle: {
      flexGrow: 1,
      width: '100%',
      maxWidth: columnWidth,
      alignSelf: 'center',
      gap,
      paddingTop: gutter / 2,
      paddingHorizontal: gutter,
      paddingBottom: gutter + bottomInset,
    },
  } satisfies ScrollViewProps;
}
