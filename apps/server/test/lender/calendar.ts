const DAY_MS = 86_400_000;

export const plusDays = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** That day of the month, `months` after the month of `day`, or the month's last day if it is shorter. */
export function dayOfMonth(day: string, months: number, dayNumber: number) {
  const [year, month] = day.split('-').map(Number) as [number, number];
  const length = new Date(Date.UTC(year, month + months, 0)).getUTCDate();
  return new Date(Date.UTC(year, month - 1 + months, Math.min(dayNumber, length))).toISOString().slice(0, 10);
}
