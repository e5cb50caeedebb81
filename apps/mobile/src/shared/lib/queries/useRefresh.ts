import { useState } from 'react';

import { refreshServerData } from './updates';

/** For a screen's `refresh`. It spins for the user's own pull only, not for the live feed's. */
export function useRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void refreshServerData().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
