import { type Day, dayInMonth, formatDay, indiaDay, MINUTE_MS } from '@edloan/domain';
import { getCalendars } from 'expo-localization';
import { useSyncExternalStore } from 'react';

import { i18n } from '../i18n';

type Instant = string | number;

export const deviceZone = (): string | undefined => getCalendars()[0].timeZone ?? undefined;

/** The date on the device's own calendar. Business dates are India's, and come from the server. */
export function localDay(at: Instant = Date.now()): Day {
  const date = new Date(at);
  return dayInMonth(date.getFullYear() * 12 + date.getMonth(), date.getDate());
}

function everyMinute(tick: () => void) {
  const timer = setInterval(tick, MINUTE_MS);
  return () => clearInterval(timer);
}

export const useLocalToday = (): Day => useSyncExternalStore(everyMinute, () => localDay());
export const useIndiaToday = (): Day => useSyncExternalStore(everyMinute, () => indiaDay(Date.now()));

/** `2:05 pm`, in the device's zone. */
export function formatClock(at: Instant): string {
  const date = new Date(at);
  const time = `${date.getHours() % 12 || 12}:${String(date.getMinutes()).padStart(2, '0')}`;
  return i18n.t(date.getHours() < 12 ? 'common:time.morning' : 'common:time.afternoon', { time });
}

/** `5 Sep 2026, 2:05 pm`, in the device's zone. */
export const formatTimestamp = (at: Instant): string => `${formatDay(localDay(at))}, ${formatClock(at)}`;
