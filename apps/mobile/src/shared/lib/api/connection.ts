import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

import { serverAddress } from './address';

/** Whether our own server answers. A Wi-Fi network behind a captive portal counts as offline. */
export const reachable = createStore<boolean>(() => true);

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
    if (isConnected === false) reachable.setState(false);
    else if (typeof isInternetReachable === 'boolean') reachable.setState(isInternetReachable);
  });

  // Where a browser has navigator.connection, netinfo listens to that alone.
  const browserEvents = Platform.OS === 'web' ? ['online', 'offline'] : [];
  for (const name of browserEvents) window.addEventListener(name, recheckConnection);
  return () => {
    stop();
    for (const name of browserEvents) window.removeEventListener(name, recheckConnection);
  };
}
