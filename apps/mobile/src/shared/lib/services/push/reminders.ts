import { formatDay, MAX_LOCAL_REMINDERS, REMINDER_HOUR, remindersFrom, type Day } from '@edloan/domain';
import pLimit from 'p-limit';

import { localDay } from '../../display/time';
import { i18n } from '../../i18n';
import { queryClient, SAVED } from '../../queries/client';
import { alertPrefsQuery, loansQuery, scheduleQuery } from '../../queries/definitions';
import { session } from '../../session/state';
import { pushChannel } from '.';
import type { LocalReminder } from './channel';

// With no zone written, a date and time is read as the device's own.
const morningOf = (day: Day) => new Date(`${day}T${String(REMINDER_HOUR).padStart(2, '0')}:00:00`);

/** Undefined until there is enough to go on: the reminders already set then stay. */
function remindersInCache(): LocalReminder[] | undefined {
  const loans = queryClient.getQueryData(loansQuery.queryKey);
  const prefs = queryClient.getQueryData(alertPrefsQuery.queryKey);
  if (!loans || !prefs) return undefined;
  const instalments = loans
    .filter((loan) => loan.status !== 'closed')
    .flatMap((loan) => queryClient.getQueryData(scheduleQuery(loan.id).queryKey)?.items ?? []);

  return remindersFrom(instalments, prefs.due_days, localDay())
    .filter(({ on }) => morningOf(on).getTime() > Date.now())
    .slice(0, MAX_LOCAL_REMINDERS)
    .map(({ on, daysBefore, instalment }) => ({
      at: morningOf(on),
      // No amount: this shows on the lock screen.
      title: i18n.t('alerts:reminder.title', { count: daysBefore }),
      body: i18n.t('alerts:reminder.body', { date: formatDay(instalment.due_date) }),
      loanId: instalment.loan_id,
    }));
}

let scheduled: string | undefined;
const oneAtATime = pLimit(1);

// One change at a time, so that a rebuild under way cannot finish after a sign-out has erased them.
function enqueue(change: () => Promise<void>) {
  oneAtATime(change).catch(() => void (scheduled = undefined));
}

async function rebuild() {
  const reminders = remindersInCache();
  if (!reminders || JSON.stringify(reminders) === scheduled) return;
  scheduled = JSON.stringify(reminders);
  await pushChannel.unscheduleAll();
  for (const reminder of reminders) await pushChannel.schedule(reminder);
}

async function erase() {
  scheduled = undefined;
  await pushChannel.unscheduleAll();
  await pushChannel.dismissAll();
}

/** iOS keeps nothing that was scheduled before permission was given. */
export function rescheduleReminders(): void {
  enqueue(() => {
    scheduled = undefined;
    return rebuild();
  });
}

/** Keeps the phone's reminders in step with the saved schedules and settings. They outlast a lock. */
export function keepRemindersCurrent(): () => void {
  if (session.getState().state === 'signedOut') enqueue(erase);
  const stops = [
    session.subscribe((now, before) => {
      if (before.customer && now.customer?.id !== before.customer.id) enqueue(erase);
    }),
    queryClient.getQueryCache().subscribe((event) => {
      const refreshed = event.type === 'updated' && event.action.type === 'success';
      if (refreshed && event.query.queryKey[0] === SAVED) enqueue(rebuild);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
