import '@/shared/lib/queries/savedCache';
import '@/shared/lib/services/push/notifier';

import { focusManager, IsRestoringProvider, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addressFault } from '@/shared/lib/api/address';
import { useObserved } from '@/shared/lib/observable';
import { queryClient } from '@/shared/lib/queries';
import { ActivitySurface } from '@/shared/lib/services/device/ActivitySurface';
import { inForeground, watchForeground } from '@/shared/lib/services/device/foreground';
import { hideFromAppSwitcher } from '@/shared/lib/services/device/privacy';
import { keepRemindersCurrent } from '@/shared/lib/services/push/reminders';
import { useLiveSession } from '@/shared/lib/services/push/useLiveSession';
import { reachable, recheckConnection, watchConnection } from '@/shared/lib/session/connection';
import { noteActivity, watchIdleTime } from '@/shared/lib/session/idle';
import { restoreSession, session, showsLoans } from '@/shared/lib/session/state';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';

import { firstScreenDrawn } from './firstScreen';

// react-query refetches when the app returns to the front or to the network.
focusManager.setEventListener((setFocused) => inForeground.subscribe((inFront) => setFocused(inFront)));
onlineManager.setEventListener((setOnline) => reachable.subscribe((online) => setOnline(online)));

function watchDevice() {
  const stops = [
    watchForeground(),
    watchIdleTime(),
    watchConnection(),
    inForeground.subscribe((inFront) => inFront && recheckConnection()),
    keepRemindersCurrent(),
  ];
  return () => stops.forEach((stop) => stop());
}

function LiveSession() {
  useLiveSession();
  return null;
}

function Running({ children }: PropsWithChildren) {
  useState(restoreSession);
  const current = useObserved(session);
  const drawn = useObserved(firstScreenDrawn);
  const sensitive = showsLoans(current);
  useEffect(() => watchDevice(), []);
  useEffect(() => (sensitive ? hideFromAppSwitcher() : undefined), [sensitive]);

  return (
    <QueryClientProvider client={queryClient}>
      {drawn && current.state === 'active' && <LiveSession key={current.token} />}
      <IsRestoringProvider value={!drawn}>
        <ActivitySurface onActivity={noteActivity}>{children}</ActivitySurface>
      </IsRestoringProvider>
    </QueryClientProvider>
  );
}

/** Restores the session and keeps watch over it. A build with no safe server address goes no further. */
export function SessionRoot({ children }: PropsWithChildren) {
  const { t } = useTranslation('auth');
  const fault = addressFault();
  if (!fault) return <Running>{children}</Running>;
  return (
    <Screen>
      <ScrollBody>
        <ErrorState title={t('address.title')} message={t(`address.${fault}`)} />
      </ScrollBody>
    </Screen>
  );
}
