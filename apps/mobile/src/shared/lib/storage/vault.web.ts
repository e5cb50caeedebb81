import type { Vault } from './vault';

/** A browser keeps a customer's data no longer than the tab. */
export function openVault(customerId: string): Vault {
  const prefix = `edloan/${customerId}/`;
  const vault: Vault = {
    get: (key) => sessionStorage.getItem(prefix + key) ?? undefined,
    set: (key, text) => sessionStorage.setItem(prefix + key, text),
    remove: (key) => sessionStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    destroy: () => vault.keys().forEach(vault.remove),
  };
  return vault;
}
