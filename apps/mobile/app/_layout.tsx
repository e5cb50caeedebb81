import '@/shared/ui/theme/global.css';

import { deferredWorker, loadWire } from '@/deferred/load';
import { RootStack } from '@/features/auth/RootStack';
import { SessionRoot } from '@/features/auth/SessionRoot';
import { UiRoot } from '@/shared/ui/components/UiRoot';

export { ErrorBoundary } from '@/shared/ui/components/ErrorBoundary';

const DraftKeeper = deferredWorker('DraftKeeper');

export default function AppLayout() {
  return (
    <UiRoot>
      <SessionRoot loadWire={loadWire}>
        <RootStack />
        <DraftKeeper />
      </SessionRoot>
    </UiRoot>
  );
}
