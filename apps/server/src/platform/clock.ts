import { indiaDay, INDIA_ZONE, type Day } from '@edloan/domain';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const businessDay = (instant: Date): Day => indiaDay(instant.getTime());

// A formatter is slow to make. Only real zones are kept, in one letter case, so the map stays small.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(zone: string): Intl.DateTimeFormat {
  const key = zone.toLowerCase();
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat('en-CA', { timeZone: zone });
  formatters.set(key, formatter);
  return formatter;
}

/** The calendar date in an IANA zone. */
export const dayIn = (zone: string, instant: Date): Day =>
  zone === INDIA_ZONE ? businessDay(instant) : formatterFor(zone).format(instant);

export function isTimeZone(zone: string): boolean {
  try {
    return Boolean(formatterFor(zone));
  } catch {
    return false;
  }
}
