import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useReportDrawn } from '@/shared/lib/device/firstScreen';
import { session } from '@/shared/lib/session/state';

import { mayOpen, type Place, rememberPlace, takeNextPlace } from './places';

interface RouteGateProps {
  route: { name: string };
  navigation: { getState(): Place; reset(place: Place): void };
  children: ReactElement;
}

/** Wraps every screen of the root stack. One that may not be shown is not drawn, even for a frame. */
export function RouteGate({ route, navigation, children }: RouteGateProps) {
  const current = useStore(session);
  const allowed = mayOpen(route.name, current);
  const mustLeave = useIsFocused() && !allowed;
  const lockedOut = mustLeave && current.state === 'locked' && route.name !== 'index';
  useReportDrawn(allowed);

  // Before the navigators inside unmount, and take their state with them.
  useLayoutEffect(() => {
    if (lockedOut) rememberPlace(navigation.getState());
  }, [lockedOut, navigation]);

  useEffect(() => {
    if (!mustLeave) return;
    // On the first draw, the navigator is not yet ready to be moved.
    const move = setTimeout(() => navigation.reset(takeNextPlace(session.getState())));
    return () => clearTimeout(move);
  }, [mustLeave, navigation]);

  return allowed ? children : null;
}
