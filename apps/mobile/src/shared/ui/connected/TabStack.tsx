import { Stack } from 'expo-router';

import { palette } from '../theme';
import { stackLayout } from './scenes';

export const stackOptions = {
  // Each screen draws its own title bar.
  headerShown: false,
  contentStyle: { backgroundColor: palette.page },
  // From iOS 26 the swipe back would start anywhere, and take the swipe between a loan's tabs.
  fullScreenGestureEnabled: false,
};

export function TabStack() {
  return <Stack layout={stackLayout} screenOptions={stackOptions} />;
}
