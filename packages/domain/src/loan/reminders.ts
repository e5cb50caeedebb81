import { addDays, compareDays, type Day } from '../money/days';
import type { Paise } from '../money/money';

export const ALERT_KINDS = ['due_reminder', 'activity', 'tranche_status'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const REMINDER_DAYS = [1, 3, 7] as const;
export const REMINDER_HOUR = 9;
/** iOS keeps only 64 scheduled notifications. */
export const MAX_LOCAL_REMINDERS = 60;

export interface Reminder<Row> {
  /** It fires at 09:00 on this date, wherever the borrower is. */
  on: Day;
  daysBefore: number;
  instalment: Row;
}

/** The reminders from a day on, soonest first. A covered instalment has none. */
export function remindersFrom<Row extends { due_date: Day; left_to_pay: Paise }>(
  instalments: readonly Row[],
  dueDays: readonly number[],
  from: Day,
): Reminder<Row>[] {
  return instalments
    .filter((row) => row.left_to_pay > 0 && row.due_date > from)
    .flatMap((instalment) =>
      dueDays.map((daysBefore) => ({
        on: addDays(instalment.due_date, -daysBefore),
        daysBefore,
        instalment,
      })),
    )
    .filter((reminder) => reminder.on >= from)
    .sort((a, b) => compareDays(a.on, b.on));
}
