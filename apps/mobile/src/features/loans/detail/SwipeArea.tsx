import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { reportSwipe, type SwipeAreaProps } from './swipe';

export function SwipeArea({ onSwipe, children }: SwipeAreaProps) {
  const pan = Gesture.Pan()
    .withTestId('tab-swipe')
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-14, 14])
    // The screen's edge is left to the system's own swipe back.
    .hitSlop({ left: -24 })
    .onEnd((drag, completed) => completed && reportSwipe(drag.translationX, drag.translationY, onSwipe));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} className="flex-1">
        {children}
      </View>
    </GestureDetector>
  );
}
