import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import { serverAddress } from '../api/address';
import { observable, useObserved } from '../observable';
import { session } from './state';

/** Whether our own server answers. A Wi-Fi network behind a captive portal counts as offline. */
export const reachable = observable(true);

export const recheckConnection = (): void => void NetInfo.refresh();

export function watchConnection(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverAddress()}/health`,
    reachabilityTest: async (reply) => reply.ok && /json/.test(reply.headers.get('content-type') ?? ''),
    // A slow server is not an absent one: it must not disable anything.
    reachabilityRequestTimeout: 60_000,
    useNativeReachability: false,
  });
  const stop = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) reachable.set(false);
    else if (typeof isInternetReachable === 'boolean') reachable.set(isInternetReachable);
  });

  // Where a browser has navigator.connection, netinfo listens to that alone.
  const browserEvents = Platform.OS === 'web' ? ['online', 'offline'] : [];
  for (const name of browserEvents) window.addEventListener(name, recheckConnection);
  return () => {
    stop();
    for (const name of browserEvents) window.removeEventListener(name, recheckConnection);
  };
}

/** False when nothing can be sent: offline, or reading saved data with no session. */
export function useOnline(): boolean {
  const connected = useObserved(reachable);
  return useObserved(session).state !== 'readOnly' && connected;
}
