import type { Page } from '@edloan/domain/contract';
import { infiniteQueryOptions, type QueryKey, queryOptions } from '@tanstack/react-query';

import { api } from '../api/client';
import type { Shape } from '../api/loadWire';
import { session } from '../session/state';
import { queryKeys } from './client';

export const isBorrower = () => session.getState().customer?.role === 'borrower';

/** A path for one record. The id may come from a link, so it cannot be allowed to name another route. */
export const pathOf = (collection: string, id: string, rest = '') =>
  `/${collection}/${encodeURIComponent(id)}${rest}`;

/** Options for `useInfiniteQuery` over any list that is paged by cursor. Its `data` is the items so far. */
export function pagedQuery<Item>(
  queryKey: QueryKey,
  url: string,
  shape: Shape<Page<Item>>,
  params?: Record<string, string | undefined>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => api.get(url, shape, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
    select: itemsOf<Item>,
  });
}

const itemsOf = <Item>({ pages }: { pages: Page<Item>[] }) => pages.flatMap((page) => page.items);

// A borrower's copy is fetched again when the loan's revision moves. Staff have no list to tell them.
const untilRevised = () => (isBorrower() ? Infinity : 0);

export const loansQuery = queryOptions({
  queryKey: queryKeys.loans,
  queryFn: async () => (await api.get('/loans', (contract) => contract.loanListReply)).items,
});

/** How to pay and whom to ask. Unlike what is shown before sign-in, it is saved, and read again as it ages. */
export const lenderQuery = queryOptions({
  queryKey: queryKeys.lender,
  queryFn: () => api.get('/about', (contract) => contract.aboutReply),
});

export const scheduleQuery = (loanId: string) =>
  queryOptions({
    queryKey: queryKeys.schedule(loanId),
    queryFn: () => api.get(pathOf('loans', loanId, '/instalments'), (contract) => contract.scheduleReply),
    staleTime: untilRevised,
  });

export const accountEventsQuery = (loanId: string) => ({
  ...pagedQuery(
    queryKeys.accountEvents(loanId),
    pathOf('loans', loanId, '/account-events'),
    (contract) => contract.accountEventListReply,
  ),
  staleTime: untilRevised,
});

export const tranchesQuery = (loanId: string) =>
  pagedQuery(
    queryKeys.tranches(loanId),
    pathOf('loans', loanId, '/tranches'),
    (contract) => contract.trancheListReply,
    {
      order: 'unfinished_first',
    },
  );

export const trancheQuery = (trancheId: string) =>
  queryOptions({
    queryKey: queryKeys.tranche(trancheId),
    queryFn: () => api.get(pathOf('tranches', trancheId), (contract) => contract.trancheDetailReply),
  });

export const alertPrefsQuery = queryOptions({
  queryKey: queryKeys.alertPrefs,
  queryFn: () => api.get('/alert-prefs', (contract) => contract.alertPrefsReply),
});
