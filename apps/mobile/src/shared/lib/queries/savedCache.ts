import { hashKey, type QueryCacheNotifyEvent } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';
import { session, showsLoans } from '../session/state';
import { CACHE_PREFIX, customerStore } from '../storage/customerStore';
import { queryClient, queryKeys, SAVED } from './client';
import { isBorrower } from './definitions';
import { fetchAhead } from './fetchAhead';
import { restoreCache } from './restoreCache';
import { CACHE_FORMAT, type SavedQuery } from './savedShapes';
import { refreshServerData } from './updates';

let saving = true;

function withoutSaving(change: () => void) {
  saving = false;
  try {
    change();
  } finally {
    saving = true;
  }
}

/** Memory holds a customer's data only while they may see it. */
function swapCache() {
  withoutSaving(() =>
    queryClient.removeQueries({ predicate: ({ queryHash }) => queryHash !== hashKey(queryKeys.about) }),
  );
  queryClient.getMutationCache().clear();
  if (!showsLoans(session.getState())) return;
  restoreCache(withoutSaving);
  void refreshServerData();
}

// Staff read other people's loans, so nothing of theirs is kept.
function saveChange(event: QueryCacheNotifyEvent) {
  const { queryKey, queryHash, state } = event.query;
  if (!saving || queryKey[0] !== SAVED || !isBorrower() || session.getState().state !== 'active') return;
  const name = CACHE_PREFIX + queryHash;

  if (event.type === 'removed') return customerStore.remove(name);
  // A query of an earlier session can still report its end.
  if (event.type !== 'updated' || queryClient.getQueryCache().get(queryHash) !== event.query) return;
  if (event.action.type === 'success') {
    customerStore.set(name, {
      queryKey,
      data: state.data,
      updatedAt: state.dataUpdatedAt,
      format: CACHE_FORMAT,
    } satisfies SavedQuery);
    if (queryHash === hashKey(queryKeys.loans)) fetchAhead();
  } else if (state.error instanceof ApiError && state.error.status === 404) {
    customerStore.remove(name);
  }
}

/** Loads a customer's saved data when their session opens, and saves each reply. Returns its own stop. */
export function keepCacheSaved(): () => void {
  const stops = [session.subscribe(swapCache), queryClient.getQueryCache().subscribe(saveChange)];
  return () => stops.forEach((stop) => stop());
}
