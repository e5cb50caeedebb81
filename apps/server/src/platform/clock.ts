import { indiaDay, MINUTE_MS, utcDay, type Day } from '@edloan/domain';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const businessDay = (instant: Date): Day => indiaDay(instant.getTime());

// A formatter is slow to make. Only real zones are kept, in one letter case, so the map stays small.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(zone: string): Intl.DateTimeFormat {
  const key = zone.toLowerCase();
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat('en', { timeZone: zone, timeZoneName: 'longOffset' });
  formatters.set(key, formatter);
  return formatter;
}

function offsetMs(zone: string, ms: number): number {
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(formatterFor(zone).format(ms)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

/** The calendar date in an IANA zone. */
export function dayIn(zone: string, instant: Date): Day {
  return utcDay(instant.getTime() + offsetMs(zone, instant.getTime()));
}

/** The instant, in milliseconds, at which a zone's clocks show that hour of that date. */
export function hourIn(zone: string, day: Day, hour: number): number {
  const wallClock = Date.parse(day) + hour * 60 * MINUTE_MS;
  // Twice, since the offset at the first guess may be from before the clocks changed.
  return wallClock - offsetMs(zone, wallClock - offsetMs(zone, wallClock));
}

export function isTimeZone(zone: string): boolean {
  try {
    return Boolean(formatterFor(zone));
  } catch {
    return false;
  }
}

/** How far the clocks of two servers may differ. */
export const CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Whether a stored time is later than it could be, and so was written by a clock that ran ahead. */
export const isImpossiblyLate = (stored: Date | number, latestPossible: Date | number): boolean =>
  Number(stored) > Number(latestPossible) + CLOCK_SKEW_MS;
