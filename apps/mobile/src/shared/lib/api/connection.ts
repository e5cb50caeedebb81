import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

import { serverAddress } from './address';

// A slow server is not an absent one: it must not disable anything.
const PROBE_TIMEOUT_MS = 60_000;
const PAUSE_WHILE_REACHABLE_MS = 60_000;
const PAUSE_WHILE_UNREACHABLE_MS = 5000;

/** Whether our own server answers. A Wi-Fi network behind a captive portal counts as offline. */
export const reachable = createStore<boolean>(() => true);

export const recheckConnection = (): void => void NetInfo.refresh();

const serverAnswers = (signal: AbortSignal) =>
  fetch(`${serverAddress()}/health`, { method: 'HEAD', cache: 'no-cache', signal }).then(
    (reply) => reply.ok && /json/.test(reply.headers.get('content-type') ?? ''),
    () => false,
  );

/**
 * netinfo says whether there is a network, and we ask our server ourselves. On Android netinfo's own answer is
 * the system's, whatever it is configured to do, and that is "no" wherever Google's check is blocked.
 */
export function watchConnection(): () => void {
  let probe: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stopProbing() {
    probe?.abort();
    probe = undefined;
    clearTimeout(timer);
  }

  async function askServer() {
    stopProbing();
    const mine = (probe = new AbortController());
    timer = setTimeout(() => mine.abort(), PROBE_TIMEOUT_MS);
    const answers = await serverAnswers(mine.signal);
    if (probe !== mine) return;
    clearTimeout(timer);
    timer = setTimeout(askServer, answers ? PAUSE_WHILE_REACHABLE_MS : PAUSE_WHILE_UNREACHABLE_MS);
    reachable.setState(answers);
  }

  // Left on, netinfo's check would call an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== false) return void askServer();
    stopProbing();
    reachable.setState(false);
  });

  // Where a browser has navigator.connection, netinfo listens to that alone.
  const browserEvents = Platform.OS === 'web' ? ['online', 'offline'] : [];
  for (const name of browserEvents) window.addEventListener(name, recheckConnection);
  return () => {
    stopListening();
    stopProbing();
    for (const name of browserEvents) window.removeEventListener(name, recheckConnection);
  };
}
