import { createElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';

import { ApiError } from '@/shared/lib/api';
import { useOnline } from '@/shared/lib/session';
import { ErrorState } from '@/shared/ui/components/ErrorState';
import { LoadingState } from '@/shared/ui/components/LoadingState';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';

import type * as phone from './load';

const download = createStore<{ parts?: phone.Parts; failed: boolean }>(() => ({ failed: false }));

/** Every call waits for this one download, so a tab that has heard from the server opens every screen offline. */
export const loadWire: typeof phone.loadWire = async () => {
  try {
    const parts = await import('./parts');
    download.setState({ parts });
    return parts.wire;
  } catch {
    download.setState({ failed: true });
    throw new ApiError('offline');
  }
};

const tryDownload = () => void loadWire().catch(() => undefined);

function Downloading() {
  const { t } = useTranslation();
  const failed = useStore(download, (state) => state.failed);
  const online = useOnline();
  useEffect(tryDownload, [online]);
  return (
    <Screen leave="back">
      <ScrollBody>
        {failed ? <ErrorState message={t('errors.offline')} onRetry={tryDownload} /> : <LoadingState />}
      </ScrollBody>
    </Screen>
  );
}

const deferred = (meanwhile: ReactNode) => (name: phone.PartName) =>
  function Deferred() {
    const parts = useStore(download, (state) => state.parts);
    return parts ? createElement(parts[name]) : meanwhile;
  };

export const deferredScreen: typeof phone.deferredScreen = deferred(<Downloading />);
export const deferredWorker: typeof phone.deferredWorker = deferred(null);
