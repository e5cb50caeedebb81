import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { api } from '../../api/client';
import { reachable } from '../../api/connection';
import { alertPrefsQuery, isBorrower, loansQuery } from '../../queries/definitions';
import { receiveAlerts, saveInbox, sendWaitingMarks } from '../../queries/inbox';
import { refreshServerData } from '../../queries/updates';
import { deviceId } from '../../device/deviceId';
import { pushChannel } from '.';
import { rescheduleReminders } from './reminders';

async function registerDevice() {
  // Staff have no reminders, so they are not asked for permission.
  const token = isBorrower() ? await pushChannel.register().catch(() => null) : null;
  if (token) rescheduleReminders();
  return api.post('/devices', (contract) => contract.deviceReply, {
    device_id: deviceId(),
    platform: Platform.OS,
    push_token: token,
  });
}

/** As a query, it is done once a session, and tried again when the connection returns. */
export const useRegistration = () =>
  useQuery({
    queryKey: ['registration'],
    queryFn: registerDevice,
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });

/** What runs behind every screen of a live session. */
export function useLiveSession(): void {
  // Watched from here, the loans refresh on any screen, and with them the schedules and reminders.
  useQuery({ ...loansQuery, enabled: isBorrower(), notifyOnChangeProps: [] });
  useQuery({ ...alertPrefsQuery, enabled: isBorrower(), notifyOnChangeProps: [] });
  useRegistration();

  useEffect(() => reachable.subscribe((back) => back && void sendWaitingMarks()), []);

  useEffect(() => {
    const startedAt = Date.now();
    return pushChannel.onMessage(({ changed, unreadCount, alerts }) => {
      receiveAlerts(alerts, unreadCount);
      if (changed) void refreshServerData();
      if (isBorrower()) void saveInbox(startedAt);
    });
  }, []);
}
