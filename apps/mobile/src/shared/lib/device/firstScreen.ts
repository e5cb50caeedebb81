import { useEffect } from 'react';
import { createStore } from 'zustand';

/** Calls to the server wait for this, so that loading the API client and the contract cannot delay saved figures. */
export const firstScreenDrawn = createStore<boolean>(() => false);

/** Runs `work` then, or now if that is past. Returns a way to call it off. */
export function onceFirstScreenDrawn(work: () => void): () => void {
  if (firstScreenDrawn.getState()) work();
  return firstScreenDrawn.subscribe(() => work());
}

export function useReportDrawn(shown: boolean): void {
  useEffect(() => {
    // A frame's callback runs before its paint, and a timer set from there runs after it.
    if (shown && !firstScreenDrawn.getState())
      requestAnimationFrame(() => setTimeout(() => firstScreenDrawn.setState(true)));
  }, [shown]);
}
