import { z } from 'zod';
import { ALERT_KINDS, REMINDER_DAYS } from '../loan/reminders';
import { id, listOf, pageQuery, timestamp } from './fields';

export const alertReply = z.object({
  id,
  customer_id: id,
  kind: z.enum(ALERT_KINDS),
  title: z.string(),
  body: z.string(),
  loan_id: id,
  ref_id: id
    .nullable()
    .describe('The request for tranche_status; the document for a published statement; else the loan'),
  read: z.boolean(),
  created_at: timestamp,
});
export type InboxAlert = z.infer<typeof alertReply>;

export const unreadReply = z.object({ unread_count: z.int() });
export const alertListReply = listOf(alertReply).extend(unreadReply.shape);

export const markReadBody = z.object({
  ids: z
    .array(id, 'Give the ids as a list')
    .max(500, 'Give at most 500 ids')
    .optional()
    .describe('Left out: all of them'),
});

const dueDays = z
  .array(z.literal(REMINDER_DAYS, 'Reminders can be 1, 3 or 7 days before'), 'Give the days as a list')
  .max(10, 'Give each day once')
  .overwrite((days) => REMINDER_DAYS.filter((each) => days.includes(each)));

export const alertPrefs = z.object({
  due_days: dueDays,
  activity: z.boolean('Say true or false'),
  tranche: z.boolean('Say true or false'),
});
export type AlertPrefs = z.infer<typeof alertPrefs>;
export const alertPrefsReply = alertPrefs.extend({ customer_id: id });

/** Names only what changes, so that it undoes nothing that another device has set. */
export const alertPrefsChange = z
  .strictObject({
    due_days_on: dueDays,
    due_days_off: dueDays,
    activity: alertPrefs.shape.activity,
    tranche: alertPrefs.shape.tranche,
  })
  .partial();
export type AlertPrefsChange = z.infer<typeof alertPrefsChange>;

export function withPrefsChange(prefs: AlertPrefs, change: AlertPrefsChange): AlertPrefs {
  const wanted = [...prefs.due_days, ...(change.due_days_on ?? [])];
  return {
    due_days: REMINDER_DAYS.filter((days) => wanted.includes(days) && !change.due_days_off?.includes(days)),
    activity: change.activity ?? prefs.activity,
    tranche: change.tranche ?? prefs.tranche,
  };
}

export const liveQuery = pageQuery;
export const liveReply = unreadReply.extend({
  cursor: z
    .string()
    .describe("Differs from the one sent when any of the caller's loans, requests or alerts has changed"),
  alerts: z.array(alertReply).describe('New since the cursor sent, oldest first; none without a cursor'),
});
