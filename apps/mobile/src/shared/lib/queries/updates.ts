import type { Page, Tranche, TrancheDetail } from '@edloan/domain/contract';
import { type InfiniteData, partialMatchKey, type Query } from '@tanstack/react-query';

import { queryClient, queryKeys, savedKey } from './client';
import { isBorrower } from './definitions';

const revisedWithLoan = [savedKey('schedule'), savedKey('account-events')];

/** Something changed on the server: what is on screen is fetched now, and the rest when next shown. */
export function refreshServerData(): Promise<void> {
  const current = [queryKeys.about, queryKeys.unread, ...(isBorrower() ? revisedWithLoan : [])];
  const predicate = ({ queryKey }: Query) => !current.some((key) => partialMatchKey(queryKey, key));
  return queryClient.invalidateQueries({ predicate });
}

/** Shows a request as a write just returned it, then refreshes the limit, the lists and the timeline. */
export function rememberTranche(changed: Tranche | TrancheDetail): Promise<void> {
  const newest = <Known extends Tranche>(known: Known) =>
    known.id === changed.id && known.version <= changed.version ? { ...known, ...changed } : known;

  queryClient.setQueryData<TrancheDetail>(queryKeys.tranche(changed.id), (known) =>
    known ? newest(known) : 'events' in changed ? changed : undefined,
  );
  queryClient.setQueryData<InfiniteData<Page<Tranche>>>(
    queryKeys.tranches(changed.loan_id),
    (list) =>
      list && { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items.map(newest) })) },
    // The rest of the list is no newer for this.
    { updatedAt: queryClient.getQueryState(queryKeys.tranches(changed.loan_id))?.dataUpdatedAt },
  );
  return refreshServerData();
}
