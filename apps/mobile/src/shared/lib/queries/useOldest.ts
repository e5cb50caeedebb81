import { notifyManager, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { queryClient } from './client';

export type Freshness = Pick<UseQueryResult, 'dataUpdatedAt' | 'error'> & { refetch: () => unknown };

const onCacheChange = (listener: () => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));

/** A screen that shows several queries is as old as the oldest, and has failed to refresh if any has. */
export function useOldest(main: Freshness, others: QueryKey[]): Freshness {
  const shown = () =>
    others.flatMap((key) => queryClient.getQueryState(key) ?? []).filter(({ data }) => data);
  return {
    dataUpdatedAt: useSyncExternalStore(onCacheChange, () =>
      Math.min(main.dataUpdatedAt, ...shown().map(({ dataUpdatedAt }) => dataUpdatedAt)),
    ),
    error: useSyncExternalStore(
      onCacheChange,
      () => main.error ?? shown().find(({ error }) => error)?.error ?? null,
    ),
    refetch: () =>
      Promise.all([main.refetch(), ...others.map((queryKey) => queryClient.refetchQueries({ queryKey }))]),
  };
}
