import { Stack, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { firstScreenDrawn } from '@/shared/lib/device/firstScreen';
import { session } from '@/shared/lib/session/state';
import { stackLayout } from '@/shared/ui/connected/scenes';
import { stackOptions } from '@/shared/ui/connected/TabStack';

import { TABS } from './places';
import { RouteGate } from './RouteGate';

/** True until the first screen is drawn, for someone who opens the app signed in and with no link. */
function useStartingOnTabs(): boolean {
  const navigation = useNavigation();
  const [startsOnTabs] = useState(() => {
    const opened = navigation.getState()?.routes[0]?.state?.routes.at(-1);
    return opened?.name === 'index' && session.getState().state === 'active';
  });
  return useStore(firstScreenDrawn, (drawn) => startsOnTabs && !drawn);
}

export function RootStack() {
  const startingOnTabs = useStartingOnTabs();
  return (
    <Stack
      layout={stackLayout}
      screenOptions={stackOptions}
      screenLayout={(screen) => <RouteGate {...screen} />}
    >
      <Stack.Screen name={TABS} />
      {/* Without `/` the stack opens on its first screen, and is not drawn empty to be sent on by the gate. */}
      <Stack.Protected guard={!startingOnTabs}>
        <Stack.Screen name="index" />
      </Stack.Protected>
    </Stack>
  );
}
