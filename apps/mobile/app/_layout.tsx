import '@/shared/ui/theme/global.css';

import { Stack } from 'expo-router';

import { deferredWorker, loadWire } from '@/deferred/load';
import { RouteGate } from '@/features/auth/RouteGate';
import { SessionRoot } from '@/features/auth/SessionRoot';
import { UiRoot } from '@/shared/ui/components/UiRoot';
import { stackOptions } from '@/shared/ui/connected/TabStack';

export { ErrorBoundary } from '@/shared/ui/components/ErrorBoundary';

const DraftKeeper = deferredWorker('DraftKeeper');

export default function AppLayout() {
  return (
    <UiRoot>
      <SessionRoot loadWire={loadWire}>
        <Stack screenOptions={stackOptions} screenLayout={(screen) => <RouteGate {...screen} />} />
        <DraftKeeper />
      </SessionRoot>
    </UiRoot>
  );
}
