import { useSyncExternalStore } from 'react';
import { AppState, Platform, View } from 'react-native';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS's app-switcher blur lies under a modal, so each modal covers itself. Android's blanking takes it in. */
export function SwitcherCover() {
  const state = useSyncExternalStore(onAppStateChange, () => AppState.currentState);
  if (Platform.OS !== 'ios' || state === 'active') return null;
  return <View testID="switcher-cover" className="absolute inset-0 bg-page" />;
}
