import { hashKey } from '@tanstack/react-query';

import { loadWire, type Wire } from '../api/loadWire';
import { onceFirstScreenDrawn } from '../device/firstScreen';
import { sessionSignal } from '../session/state';
import { CACHE_PREFIX, customerStore } from '../storage/customerStore';
import { queryClient } from './client';
import { CACHE_FORMAT, fitsItsShape, type SavedQuery } from './savedShapes';
import { upgradedData } from './upgradeCache';

const readAll = (): SavedQuery[] =>
  customerStore
    .names(CACHE_PREFIX)
    .map((name) => customerStore.get<SavedQuery>(name))
    .filter((saved): saved is SavedQuery => Array.isArray(saved?.queryKey));

const show = ({ queryKey, data, updatedAt }: SavedQuery) =>
  queryClient.setQueryData(queryKey, data, { updatedAt });

function checked(saved: SavedQuery, all: SavedQuery[], wire: Wire): SavedQuery | undefined {
  try {
    const current = saved.format ? saved : { ...saved, data: upgradedData(saved, all) };
    return fitsItsShape(current, wire) ? current : undefined;
  } catch {
    return undefined;
  }
}

function checkAll(all: SavedQuery[], wire: Wire) {
  for (const saved of all) {
    const { queryKey, format, updatedAt } = saved;
    const fetchedSince = (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) > updatedAt;
    if (fetchedSince) continue;
    const good = checked(saved, all, wire);
    if (!good) {
      customerStore.remove(CACHE_PREFIX + hashKey(queryKey));
      void queryClient.resetQueries({ queryKey, exact: true });
    } else if (format !== CACHE_FORMAT) {
      show(good);
      void queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
    }
  }
}

/**
 * What is in today's format was checked as it arrived, so it is drawn at once, and checked again behind the first
 * screen. What another release saved is upgraded and checked first. Whatever fails is thrown away.
 * `withoutSaving` runs a change to the queries that is not to be written back.
 */
export function restoreCache(withoutSaving: (change: () => void) => void): void {
  const signal = sessionSignal();
  const all = readAll();
  withoutSaving(() => all.filter(({ format }) => format === CACHE_FORMAT).forEach(show));

  new Promise<void>((drawn) => onceFirstScreenDrawn(() => drawn())).then(loadWire).then(
    (wire) => signal.aborted || withoutSaving(() => checkAll(all, wire)),
    // A browser that could not download the contract checks at its next start.
    () => undefined,
  );
}
