import { alertListReply, unreadReply } from '@edloan/domain/contract';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { api, newKey } from '@/shared/lib/api';
import { pagedQuery, queryClient, savedKey, setUnreadCount } from '@/shared/lib/queries';

const inbox = pagedQuery(savedKey('alerts'), '/alerts', alertListReply);

export const useInbox = () => useInfiniteQuery(inbox);

/** Marks these alerts read, or all of them. */
export const useMarkRead = () =>
  useMutation({
    mutationFn: (ids?: string[]) =>
      api.post('/alerts/read', unreadReply, { ids }, { idempotencyKey: newKey() }),
    onSuccess({ unread_count }, ids) {
      setUnreadCount(unread_count);
      queryClient.setQueryData(
        inbox.queryKey,
        (list) =>
          list && {
            ...list,
            pages: list.pages.map((page) => ({
              ...page,
              items: page.items.map((alert) =>
                !ids || ids.includes(alert.id) ? { ...alert, read: true } : alert,
              ),
            })),
          },
      );
      // A fetch that began before the write would bring the marks back.
      if (queryClient.isFetching(inbox)) void queryClient.invalidateQueries(inbox);
    },
  });
