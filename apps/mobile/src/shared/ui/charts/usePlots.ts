import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import { useOnline } from '@/shared/lib/session';

export type Plots = typeof import('./plots');

const plots = createStore<Plots | 'loading' | 'unavailable'>(() => 'loading');

/**
 * The chart library, loaded `delayMs` after the first paint. A browser has to download it, so a screen that
 * comes before the charts calls this too, to have them offline. A failed download is tried again on reconnecting.
 */
export function usePlots(delayMs = 0) {
  const online = useOnline();
  useEffect(() => {
    const timer = setTimeout(() => {
      import('./plots').then(
        (loaded) => plots.setState(loaded, true),
        () => plots.setState('unavailable'),
      );
    }, delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, online]);
  return useStore(plots);
}
