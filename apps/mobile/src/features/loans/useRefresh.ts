import { useState } from 'react';

import { refreshServerData } from '@/shared/lib/queries';
import type { Refresh } from '@/shared/ui/components/screenFrame';

/** Spins only for a refresh that the user asked for: those in the background are silent. */
export function useRefresh(): Refresh {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refreshServerData().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
