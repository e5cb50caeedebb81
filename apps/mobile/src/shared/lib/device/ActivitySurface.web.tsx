import { useEffect } from 'react';

import type { ActivitySurfaceProps } from './ActivitySurface';

// Not `scroll`: the app scrolls by itself too.
const USER_EVENTS = ['pointerdown', 'click', 'touchmove', 'wheel', 'keydown', 'input'];

export function ActivitySurface({ onActivity, children }: ActivitySurfaceProps) {
  useEffect(() => {
    const listening = new AbortController();
    for (const name of USER_EVENTS) {
      window.addEventListener(name, onActivity, { capture: true, passive: true, signal: listening.signal });
    }
    return () => listening.abort();
  }, [onActivity]);
  return children;
}
