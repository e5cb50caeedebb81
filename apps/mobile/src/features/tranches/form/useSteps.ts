import { useMemo, useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent } from 'react-native';
import { createStore } from 'zustand';

import type { FormScroller } from '@/shared/ui/components/FormScreen';
import { gutter } from '@/shared/ui/theme';

export const STEPS = ['amount', 'payee', 'files', 'review'] as const;
export type Step = (typeof STEPS)[number];

/** How long a scroll that a tab began is left to run before the tabs follow the scroll again. */
const GLIDE_MS = 700;

function createSteps() {
  const current = createStore<Step>(() => 'amount');
  // Heights, since a browser reports a card's new size but not that it has moved.
  const heights = new Map<Step, number>();
  const topOf = (step: Step) =>
    STEPS.slice(0, STEPS.indexOf(step)).reduce((top, above) => top + (heights.get(above) ?? 0) + gutter, 0);
  let glidingUntil = 0;

  return {
    current,
    measure: (step: Step) => (event: LayoutChangeEvent) =>
      void heights.set(step, event.nativeEvent.layout.height),
    choose(step: Step): number {
      glidingUntil = Date.now() + GLIDE_MS;
      current.setState(step);
      return topOf(step);
    },
    follow({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }: {
      nativeEvent: NativeScrollEvent;
    }) {
      if (Date.now() < glidingUntil) return;
      // The reading line moves down the screen as the form scrolls, so that the last cards get their turn.
      const progress = contentOffset.y / Math.max(1, contentSize.height - layoutMeasurement.height);
      const line = contentOffset.y + layoutMeasurement.height * progress * 0.9;
      current.setState(STEPS.findLast((step) => topOf(step) <= line) ?? 'amount');
    },
  };
}

/** Ties the tabs above the form to its scroll, without drawing the form again. */
export function useSteps() {
  const scroller = useRef<FormScroller>(null);
  const steps = useMemo(() => createSteps(), []);
  const goTo = (step: Step) => scroller.current?.scrollTo({ y: steps.choose(step), animated: true });
  return { ...steps, scroller, goTo };
}
