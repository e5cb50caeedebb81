import type { secrets as phoneSecrets } from './secrets';

const prefix = 'edloan/';

/** A browser has no keychain, so these last no longer than the tab. */
export const secrets: typeof phoneSecrets = {
  get: (name) => sessionStorage.getItem(prefix + name),
  set: (name, value) => sessionStorage.setItem(prefix + name, value),
  remove: (name) => sessionStorage.removeItem(prefix + name),
};
