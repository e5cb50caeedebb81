import { focusManager, onlineManager } from '@tanstack/react-query';

import { identifyCallsWith } from './api/caller';
import { reachable, recheckConnection, watchConnection } from './api/connection';
import { loadWireWith, type Wire } from './api/loadWire';
import { onceFirstScreenDrawn } from './device/firstScreen';
import { inForeground, watchForeground } from './device/foreground';
import { resumeFetchingAhead } from './queries/fetchAhead';
import { keepCacheSaved } from './queries/savedCache';
import { pushChannel } from './services/push';
import { keepRemindersCurrent } from './services/push/reminders';
import { sessionCaller } from './session/caller';
import { watchIdleTime } from './session/idle';
import { restoreSession } from './session/state';

const stops: (() => void)[] = [];

export function stopApp(): void {
  for (const stop of stops.splice(0)) stop();
}

/** Wires the parts together and picks up the last session. It ends any earlier run, so it can be tried again. */
export function startApp(loadWire: () => Promise<Wire>): void {
  stopApp();
  loadWireWith(loadWire);
  identifyCallsWith(sessionCaller);
  stops.push(keepCacheSaved());
  restoreSession();

  pushChannel.showWhileOpen();
  // react-query refetches when the app returns to the front or to the network.
  focusManager.setEventListener((setFocused) => inForeground.subscribe((inFront) => setFocused(inFront)));
  onlineManager.setEventListener((setOnline) => reachable.subscribe((online) => setOnline(online)));
  stops.push(
    inForeground.subscribe((inFront) => inFront && recheckConnection()),
    resumeFetchingAhead(),
    watchForeground(),
    watchIdleTime(),
    keepRemindersCurrent(),
    onceFirstScreenDrawn(() => stops.push(watchConnection())),
    // Welcome calls no server, and its calculator must open offline too. A screen that needs this tries again.
    onceFirstScreenDrawn(() => void loadWire().catch(() => undefined)),
  );
}
