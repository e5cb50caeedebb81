import type { InboxAlert } from '@edloan/domain/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useMemo } from 'react';

import { ApiError } from '../api/ApiError';
import { api } from '../api/client';
import { newKey } from '../newKey';
import { session } from '../session/state';
import { customerStore, useStoredValues } from '../storage/customerStore';
import { queryClient, queryKeys, savedKey } from './client';
import { pagedQuery } from './definitions';

/** A key for each alert that was read on this device, kept until the server has been told. */
const READ_HERE = 'alerts-read/';
const MOST_IDS_IN_A_CALL = 500;

const inboxQuery = pagedQuery(savedKey('alerts'), '/alerts', (contract) => contract.alertListReply);
const idsReadHere = () => customerStore.names(READ_HERE).map((name) => name.slice(READ_HERE.length));

/** Changes the inbox that is held, if any, without making it seem newer or more current than it is. */
function editInbox(edit: (alerts: InboxAlert[], page: number) => InboxAlert[]): void {
  const held = queryClient.getQueryState(inboxQuery.queryKey);
  if (!held?.data) return;
  const pages = held.data.pages.map((page, index) => ({ ...page, items: edit(page.items, index) }));
  queryClient.setQueryData(inboxQuery.queryKey, { ...held.data, pages }, { updatedAt: held.dataUpdatedAt });
  // A fetch that began before the change would undo it.
  if (held.fetchStatus === 'fetching') void queryClient.invalidateQueries(inboxQuery);
  else if (held.isInvalidated) void queryClient.invalidateQueries({ ...inboxQuery, refetchType: 'none' });
}

/** Tells the server that these alerts are read, or all of them. */
export async function sendReadMarks(ids?: string[]): Promise<void> {
  const { unread_count } = await api.post(
    '/alerts/read',
    (contract) => contract.unreadReply,
    { ids },
    { idempotencyKey: newKey() },
  );
  editInbox((alerts) =>
    alerts.map((alert) => (!ids || ids.includes(alert.id) ? { ...alert, read: true } : alert)),
  );
  for (const id of ids ?? idsReadHere()) customerStore.remove(READ_HERE + id);
  queryClient.setQueryData(queryKeys.unread, unread_count);
}

const oneAtATime = pLimit(1);

export const sendWaitingMarks = () =>
  oneAtATime(async () => {
    const ids = idsReadHere().slice(0, MOST_IDS_IN_A_CALL);
    if (ids.length === 0 || session.getState().state !== 'active') return;
    // After a failure the marks stay, and go when the connection is back, or at the server's next word.
    await sendReadMarks(ids).catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
    });
  });

/** It counts as read at once, offline too. */
export function markRead({ id, read }: InboxAlert): void {
  if (read) return;
  customerStore.set(READ_HERE + id, id);
  void sendWaitingMarks();
}

/** Takes in what the live feed brings. `alerts` are the new ones, oldest first. */
export function receiveAlerts(alerts: InboxAlert[], unreadCount: number): void {
  if (alerts.length > 0) {
    const isOld = ({ id }: InboxAlert) => !alerts.some((alert) => alert.id === id);
    editInbox((held, page) => [...(page === 0 ? [...alerts].reverse() : []), ...held.filter(isOld)]);
  }
  if (idsReadHere().length === 0) return void queryClient.setQueryData(queryKeys.unread, unreadCount);
  // This count may be from before or after the marks on their way, so it is asked for again once they are there.
  void sendWaitingMarks().then(() => {
    if (idsReadHere().length === 0) void queryClient.invalidateQueries({ queryKey: queryKeys.unread });
  });
}

/** Fetches the inbox unless it is known to be current, so that what the badge counts can be read offline. */
export const saveInbox = (currentSince: number): Promise<void> =>
  queryClient.prefetchInfiniteQuery({ ...inboxQuery, staleTime: Date.now() - currentSince });

/** `alerts` are the query's, with what was read on this device. */
export function useInbox() {
  const query = useInfiniteQuery(inboxQuery);
  const readHere = useStoredValues<string>(READ_HERE);
  const alerts = useMemo(
    () => query.data?.map((alert) => (readHere.includes(alert.id) ? { ...alert, read: true } : alert)),
    [query.data, readHere],
  );
  return { query, alerts };
}

/** The live feed keeps it current. */
export function useUnreadCount(): number {
  const { data: counted = 0 } = useQuery({
    queryKey: queryKeys.unread,
    queryFn: async () => (await api.get('/live', (contract) => contract.liveReply)).unread_count,
    staleTime: Infinity,
  });
  return Math.max(0, counted - useStoredValues(READ_HERE).length);
}
