import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { addressFault } from '@/shared/lib/api/address';
import type { Wire } from '@/shared/lib/api/loadWire';
import { ActivitySurface } from '@/shared/lib/device/ActivitySurface';
import { firstScreenDrawn } from '@/shared/lib/device/firstScreen';
import { hideFromAppSwitcher } from '@/shared/lib/device/privacy';
import { queryClient } from '@/shared/lib/queries';
import { useLiveSession } from '@/shared/lib/services/push/useLiveSession';
import { keepCheckingIn } from '@/shared/lib/session/checkIn';
import { noteActivity } from '@/shared/lib/session/idle';
import { session, showsLoans } from '@/shared/lib/session/state';
import { startApp } from '@/shared/lib/start';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';

import { forgetCodeAtSignOut, restorePendingCode } from './pendingCode';

function LiveSession() {
  useLiveSession();
  return null;
}

type SessionRootProps = PropsWithChildren<{ loadWire: () => Promise<Wire> }>;

function Running({ loadWire, children }: SessionRootProps) {
  useState(() => startApp(loadWire));
  useState(restorePendingCode);
  const current = useStore(session);
  const drawn = useStore(firstScreenDrawn);
  const sensitive = showsLoans(current);
  useEffect(() => (sensitive ? hideFromAppSwitcher() : undefined), [sensitive]);
  useEffect(() => (drawn ? keepCheckingIn() : undefined), [drawn]);
  useEffect(() => forgetCodeAtSignOut(), []);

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
export function SessionRoot(props: SessionRootProps) {
  const { t } = useTranslation();
  const fault = addressFault();
  if (!fault) return <Running {...props} />;
  return (
    <Screen>
      <ScrollBody>
        <ErrorState title={t('address.title')} message={t(`address.${fault}`)} />
      </ScrollBody>
    </Screen>
  );
}
