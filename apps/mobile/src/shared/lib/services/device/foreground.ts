import { AppState } from 'react-native';

import { observable } from '../../observable';

export const inForeground = observable(true);

export function watchForeground(): () => void {
  inForeground.set(AppState.currentState !== 'background');
  const listener = AppState.addEventListener('change', (state) => inForeground.set(state !== 'background'));
  return () => listener.remove();
}
