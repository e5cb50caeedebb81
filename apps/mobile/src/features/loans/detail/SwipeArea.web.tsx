import { useEffect, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { reportSwipe, type SwipeAreaProps } from './swipe';

/** Plain touch events, which keep gesture-handler out of the browser's download. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps) {
  const start = useRef<{ pageX: number; pageY: number }>(undefined);

  // Otherwise the browser also takes a swipe to the right for Back, and leaves the loan.
  useEffect(() => {
    const { style } = document.documentElement;
    style.overscrollBehaviorX = 'none';
    return () => void style.removeProperty('overscroll-behavior-x');
  }, []);

  const begin = ({ nativeEvent: { touches } }: GestureResponderEvent) => {
    // Two fingers are a pinch.
    start.current = touches.length === 1 ? touches[0] : undefined;
  };
  const end = ({ nativeEvent: { changedTouches } }: GestureResponderEvent) => {
    const [from, to] = [start.current, changedTouches[0]];
    if (from && to) reportSwipe(to.pageX - from.pageX, to.pageY - from.pageY, onSwipe);
  };

  return (
    <View className="flex-1" onTouchStart={begin} onTouchEnd={end}>
      {children}
    </View>
  );
}
