import { AppState } from 'react-native';
import { createStore } from 'zustand';

export const inForeground = createStore<boolean>(() => true);

export function watchForeground(): () => void {
  inForeground.setState(AppState.currentState !== 'background');
  const listener = AppState.addEventListener('change', (state) =>
    inForeground.setState(state !== 'background'),
  );
  return () => listener.remove();
}
