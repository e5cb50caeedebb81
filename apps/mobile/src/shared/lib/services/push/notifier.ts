import * as Notifications from 'expo-notifications';

import { i18n } from '../../i18n';
import { deviceId } from '../../device/deviceId';
import type { Notifier } from './channel';

const CHANNEL = 'due-reminders';

export const notifier: Notifier = {
  showWhileOpen: () =>
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    }),

  async register() {
    // Android asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('alerts:reminder.channel'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const known = await Notifications.getPermissionsAsync();
    const { granted } =
      known.canAskAgain && !known.granted ? await Notifications.requestPermissionsAsync() : known;
    return granted ? `local:${deviceId()}` : null;
  },

  async schedule({ at, title, body, loanId }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { loanId } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  },

  unscheduleAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  async dismissAll() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },

  onReminderOpened(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const loanId = response?.notification.request.content.data?.loanId;
      if (typeof loanId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(loanId);
    };
    // The tap that started the app came before anyone was listening.
    open(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },
};
