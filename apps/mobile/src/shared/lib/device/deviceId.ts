import { newKey } from '../newKey';
import { secrets } from '../storage/secrets';

const NAME = 'device-id';

/** Random, and made by the app: it says nothing about the hardware or its owner. */
export function deviceId(): string {
  const known = secrets.get(NAME);
  if (known) return known;
  const id = newKey();
  secrets.set(NAME, id);
  return id;
}
