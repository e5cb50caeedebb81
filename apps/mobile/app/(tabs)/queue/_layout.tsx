import { Redirect } from 'expo-router';

import { useSession } from '@/shared/lib/session';
import { TabStack } from '@/shared/ui/connected/TabStack';

export const unstable_settings = { anchor: 'index' };

export default function StaffStack() {
  return useSession().role === 'staff' ? <TabStack /> : <Redirect href="/loans" />;
}
