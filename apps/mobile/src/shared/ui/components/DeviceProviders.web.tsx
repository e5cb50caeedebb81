import type { PropsWithChildren } from 'react';

/** A browser needs neither the gesture root nor the keyboard provider, and both are heavy to load. */
export function DeviceProviders({ children }: PropsWithChildren) {
  return children;
}
