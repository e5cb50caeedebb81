import { Stack } from 'expo-router';

import { palette } from '../theme';

/** Each screen draws its own title bar. */
export const stackOptions = { headerShown: false, contentStyle: { backgroundColor: palette.page } };

export function TabStack() {
  return <Stack screenOptions={stackOptions} />;
}
