import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

const MOST_OF_SCREEN = 0.38;

/** On a small phone with large text, pinned tabs and buttons would leave no room for the form. */
export function usePinning() {
  const [heights, setHeights] = useState({ tabs: 0, actions: 0 });
  const screen = useWindowDimensions();
  const measureBar = (bar: keyof typeof heights) => (event: LayoutChangeEvent) => {
    const { height } = event.nativeEvent.layout;
    if (height > 0) setHeights((known) => (known[bar] === height ? known : { ...known, [bar]: height }));
  };
  return { pinned: heights.tabs + heights.actions <= screen.height * MOST_OF_SCREEN, measureBar };
}
