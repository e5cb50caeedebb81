import { LIVE_WAIT_MS } from '@edloan/domain';

import { api } from '../../api/client';
import { reachable } from '../../api/connection';
import { inForeground } from '../../device/foreground';
import type { PushChannel } from './channel';

const REPLY_GRACE_MS = 10_000;
const SHORTEST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 15_000;

/** Doubles with each failure. The chance in it keeps phones from all returning at once after a restart. */
const pauseAfter = (failures: number) =>
  Math.min(SHORTEST_PAUSE_MS * 2 ** (failures - 1), LONGEST_PAUSE_MS) * (0.5 + Math.random() / 2);

/** Long-polls our own server while the app is in front. The cursor outlasts a drop, so nothing is missed. */
export const followLiveFeed: PushChannel['onMessage'] = (listener) => {
  let cursor: string | undefined;
  let calls = 0;
  let failures = 0;
  let call = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop() {
    call.abort();
    clearTimeout(timer);
  }

  async function poll() {
    stop();
    if (!inForeground.getState()) return;
    const { signal } = (call = new AbortController());
    const startedAt = Date.now();
    calls += 1;
    try {
      const options = { params: { cursor }, timeout: LIVE_WAIT_MS + REPLY_GRACE_MS, signal };
      const update = await api.get('/live', (contract) => contract.liveReply, options);
      if (signal.aborted) return;
      // With no cursor yet, anything may have happened while earlier calls were failing.
      const changed = cursor === undefined ? calls > 1 : update.cursor !== cursor;
      const spinning = update.cursor === cursor && Date.now() - startedAt < SHORTEST_PAUSE_MS;
      cursor = update.cursor;
      failures = 0;
      listener({ changed, unreadCount: update.unread_count, alerts: update.alerts });
      if (spinning) timer = setTimeout(poll, SHORTEST_PAUSE_MS);
      else void poll();
    } catch {
      if (!signal.aborted) timer = setTimeout(poll, pauseAfter((failures += 1)));
    }
  }

  const stops = [stop, inForeground.subscribe(poll), reachable.subscribe((back) => back && void poll())];
  void poll();
  return () => stops.forEach((each) => each());
};
