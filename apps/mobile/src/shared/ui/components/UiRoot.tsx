import '@/shared/lib/i18n';

import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect } from 'react';

import { palette } from '../theme';
import { useTypeface } from '../theme/useTypeface';
import { DeviceProviders } from './DeviceProviders';

/** What every component of the kit expects above it: strings, fonts, gestures and the keyboard. */
export function UiRoot({ children }: PropsWithChildren) {
  const canDraw = useTypeface();

  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, []);

  if (!canDraw) return null;
  return (
    <DeviceProviders>
      <StatusBar style="dark" />
      {children}
    </DeviceProviders>
  );
}
