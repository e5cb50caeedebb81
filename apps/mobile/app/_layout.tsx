import '@/shared/ui/theme/global.css';

import { Stack } from 'expo-router';

import { RouteGate } from '@/features/auth/RouteGate';
import { SessionRoot } from '@/features/auth/SessionRoot';
import { DraftKeeper } from '@/features/tranches/drafts/DraftKeeper';
import { UiRoot } from '@/shared/ui/components/UiRoot';
import { stackOptions } from '@/shared/ui/connected/TabStack';

export { ErrorBoundary } from '@/shared/ui/components/ErrorBoundary';

export default function AppLayout() {
  return (
    <UiRoot>
      <SessionRoot>
        <Stack screenOptions={stackOptions} screenLayout={(screen) => <RouteGate {...screen} />} />
        <DraftKeeper />
      </SessionRoot>
    </UiRoot>
  );
}
