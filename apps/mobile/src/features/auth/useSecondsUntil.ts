import { useSyncExternalStore } from 'react';

function severalTimesASecond(tick: () => void) {
  const timer = setInterval(tick, 250);
  return () => clearInterval(timer);
}

/** A countdown that stays right while the user is away reading their mail. */
export const useSecondsUntil = (moment: number): number =>
  useSyncExternalStore(severalTimesASecond, () => Math.max(0, Math.ceil((moment - Date.now()) / 1000)));
