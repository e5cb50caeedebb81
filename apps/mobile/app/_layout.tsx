import '@/shared/ui/theme/global.css';

import { Stack } from 'expo-router';

import { UiRoot } from '@/shared/ui/components/UiRoot';

export default function AppLayout() {
  return (
    <UiRoot>
      <Stack screenOptions={{ headerShown: false }} />
    </UiRoot>
  );
}
