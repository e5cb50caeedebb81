import type { Notifier } from './channel';

const nothing = async () => undefined;

/** A page cannot raise a notification once it is closed. On the web, reminders reach the Alerts inbox only. */
export const notifier: Notifier = {
  showWhileOpen: () => undefined,
  register: async () => null,
  schedule: nothing,
  unscheduleAll: nothing,
  dismissAll: nothing,
  onReminderOpened: () => () => undefined,
};
