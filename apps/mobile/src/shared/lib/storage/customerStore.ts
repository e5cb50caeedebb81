import { useMemo, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';

import { openVault, type Vault } from './vault';

/** Part of every stored name, so it never changes. A draft and a cached query each carry their own format. */
const ROOT = 'v1/';
/** Copies of what the server holds. They give way when space runs out. */
export const CACHE_PREFIX = 'cache/';
/** One key for each unsent draft: sign-out counts them for its warning. */
export const DRAFT_PREFIX = 'drafts/';

let open: { customerId: string; vault: Vault } | undefined;
const writes = createStore(() => 0);
const changed = () => writes.setState(writes.getState() + 1);
const textOf = (name: string) => open?.vault.get(ROOT + name);

/** JSON values of the customer who is signed in or locked out. With nobody, reads are empty and writes dropped. */
export const customerStore = {
  get<Value>(name: string): Value | undefined {
    try {
      const text = textOf(name);
      return text === undefined ? undefined : (JSON.parse(text) as Value);
    } catch {
      return undefined;
    }
  },

  /** False if it could not be saved, even at the cost of the cache. */
  set(name: string, value: unknown): boolean {
    const write = () => {
      try {
        open?.vault.set(ROOT + name, JSON.stringify(value));
        return open !== undefined;
      } catch {
        return false;
      }
    };
    let saved = write();
    if (!saved && name.startsWith(CACHE_PREFIX)) {
      customerStore.remove(name);
    } else if (!saved) {
      dropCache();
      saved = write();
    }
    changed();
    return saved;
  },

  remove(name: string): void {
    open?.vault.remove(ROOT + name);
    changed();
  },

  names: (prefix: string): string[] =>
    (open?.vault.keys() ?? [])
      .filter((key) => key.startsWith(ROOT + prefix))
      .map((key) => key.slice(ROOT.length))
      .sort(),

  subscribe: (listener: () => void) => writes.subscribe(listener),
};

export const dropCache = () => customerStore.names(CACHE_PREFIX).forEach(customerStore.remove);

/** Every value whose name starts with `prefix`, kept current. */
export function useStoredValues<Value>(prefix: string): Value[] {
  const text = useSyncExternalStore(
    customerStore.subscribe,
    () => `[${customerStore.names(prefix).map(textOf).join()}]`,
  );
  return useMemo(() => JSON.parse(text) as Value[], [text]);
}

export const storeOwner = (): string | undefined => open?.customerId;

export function openStoreOf(customerId: string): void {
  if (open?.customerId !== customerId) open = { customerId, vault: openVault(customerId) };
}

export function destroyStore(): void {
  open?.vault.destroy();
  open = undefined;
}
