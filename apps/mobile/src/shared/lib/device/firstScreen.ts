import { useEffect } from 'react';
import { createStore } from 'zustand';

/** Calls to the server wait for this, so that loading the API client and the contract cannot delay saved figures. */
export const firstScreenDrawn = createStore<boolean>(() => false);

export const untilFirstScreenDrawn = () =>
  new Promise<void>((resolve) => {
    if (firstScreenDrawn.getState()) resolve();
    else firstScreenDrawn.subscribe(() => resolve());
  });

export function useReportDrawn(shown: boolean): void {
  useEffect(() => {
    // A frame's callback runs before its paint, and a timer set from there runs after it.
    if (shown && !firstScreenDrawn.getState())
      requestAnimationFrame(() => setTimeout(() => firstScreenDrawn.setState(true)));
  }, [shown]);
}
