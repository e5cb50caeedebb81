/** A calendar date, `YYYY-MM-DD`. Never a Date, so that no time zone can move it; compare with < and >. */
export type Day = string & { readonly brand: 'Day' };

/** Marks text that is a date by construction, or that a form checks before it is sent. Other text needs `isDay`. */
export const asDay = (text: string): Day => text as Day;

/** Months since January of year 0. */
export type Month = number;

export const INDIA_ZONE = 'Asia/Kolkata';
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
const INDIA_OFFSET_MS = 330 * MINUTE_MS;
export const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const ZERO = '0'.charCodeAt(0);
const twoDigits = (value: number) => String(value).padStart(2, '0');

const twoDigitsAt = (day: Day, at: number) =>
  (day.charCodeAt(at) - ZERO) * 10 + day.charCodeAt(at + 1) - ZERO;

export const yearOf = (day: Day): number => twoDigitsAt(day, 0) * 100 + twoDigitsAt(day, 2);
export const monthOf = (day: Day): Month => yearOf(day) * 12 + twoDigitsAt(day, 5) - 1;
export const dateOf = (day: Day): number => twoDigitsAt(day, 8);

const FIRST_MONTH = 1900 * 12;
const MONTHS_SPELLED = 350 * 12;
// Schedules ask for the same few thousand dates over and over. They are kept by date, and then by month.
const spelledDays: (Day | undefined)[][] = [];

/** That date of the month, or the month's last day if it is shorter. */
export function dayInMonth(month: Month, date: number): Day {
  const months = (spelledDays[date] ??= new Array<undefined>(MONTHS_SPELLED));
  return (months[month - FIRST_MONTH] ??= spellDay(month, date));
}

function spellDay(month: Month, date: number): Day {
  const year = Math.floor(month / 12);
  const lastDate = new Date(Date.UTC(year, (month % 12) + 1, 0)).getUTCDate();
  return asDay(`${year}-${twoDigits((month % 12) + 1)}-${twoDigits(Math.min(date, lastDate))}`);
}

export function utcDay(ms: number): Day {
  const date = new Date(ms);
  return dayInMonth(date.getUTCFullYear() * 12 + date.getUTCMonth(), date.getUTCDate());
}

const quotient = (whole: number, divisor: number) => (whole / divisor) | 0;

/** Days since 1 March of year 0. Date.parse would take longer than all the rest of a row's arithmetic. */
export function dayNumber(day: Day): number {
  const monthsSinceMarch = monthOf(day) - 2;
  const year = quotient(monthsSinceMarch, 12);
  const leapDays = quotient(year, 4) - quotient(year, 100) + quotient(year, 400);
  return 365 * year + leapDays + quotient(153 * (monthsSinceMarch % 12) + 2, 5) + dateOf(day);
}

/** A real date from 1900 to 2199. */
export function isDay(text: string): text is Day {
  const day = asDay(text);
  return (
    /^(?:19|20|21)\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/.test(text) &&
    dayInMonth(monthOf(day), dateOf(day)) === day
  );
}

/** The business date at an instant. India has one offset all year, so this needs no Intl. */
export const indiaDay = (ms: number): Day => utcDay(ms + INDIA_OFFSET_MS);
export const indiaMidnight = (day: Day): number => Date.parse(day) - INDIA_OFFSET_MS;

export const addDays = (day: Day, count: number): Day => utcDay(Date.parse(day) + count * DAY_MS);
export const addMonths = (day: Day, count: number): Day => dayInMonth(monthOf(day) + count, dateOf(day));
export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);
export const earlierDay = (a: Day, b: Day): Day => (a < b ? a : b);
export const laterDay = (a: Day, b: Day): Day => (a > b ? a : b);
export const compareDays = (a: Day, b: Day): number => (a < b ? -1 : a > b ? 1 : 0);

/** `Sep 2026` */
export const formatMonth = (day: Day): string => `${MONTH_NAMES[monthOf(day) % 12]} ${yearOf(day)}`;
/** `5 Sep 2026` */
export const formatDay = (day: Day): string => `${dateOf(day)} ${formatMonth(day)}`;
