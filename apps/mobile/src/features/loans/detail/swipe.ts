import type { ReactNode } from 'react';

export interface SwipeAreaProps {
  /** 1 for the next tab, -1 for the one before. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

const SHORTEST_SWIPE = 56;

/** A drag counts only if it is long, and clearly more sideways than up or down. */
export function reportSwipe(across: number, down: number, onSwipe: SwipeAreaProps['onSwipe']): void {
  if (Math.abs(across) >= Math.max(SHORTEST_SWIPE, 2 * Math.abs(down))) onSwipe(across < 0 ? 1 : -1);
}
