import { newKey } from '../newKey';
import { secrets } from '../storage/secrets';

const NAME = 'device-id';

/** Random, and made by the app: it says nothing about the hardware or its owner. */
export function deviceId(): string {
  const id = secrets.get(NAME) ?? newKey();
  secrets.set(NAME, id);
  return id;
}
