import { newKey } from '@/shared/lib/newKey';

const NAME = 'edloan/browser-id';

/** Each tab is a device of its own, but sign-in must know the browser again after its tabs have closed. */
export function signInDeviceId(): string {
  const id = localStorage.getItem(NAME) ?? newKey();
  localStorage.setItem(NAME, id);
  return id;
}
