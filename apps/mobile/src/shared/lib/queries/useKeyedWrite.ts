import { useMutation } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';
import { i18n } from '../i18n';
import { newKey } from '../newKey';
import { customerStore } from '../storage/customerStore';
import { refreshServerData } from './updates';

const KEY_REUSED = 'key_reused';

/**
 * A write whose idempotency key is saved before the first try and kept, through a restart too, until the server
 * is known to have used it. A refusal uses no key. So however a retry is edited, only one of the tries counts.
 */
export function useKeyedWrite<Body, Reply>(name: string, send: (body: Body, key: string) => Promise<Reply>) {
  const slot = `write-keys/${name}`;
  return useMutation<Reply, ApiError, Body>({
    async mutationFn(body) {
      const key = customerStore.get<string>(slot) ?? newKey();
      customerStore.set(slot, key);
      try {
        const reply = await send(body, key);
        customerStore.remove(slot);
        return reply;
      } catch (error) {
        if (!(error instanceof ApiError) || error.status !== 409) throw error;
        // What is on screen is out of date.
        await refreshServerData();
        if (error.code !== KEY_REUSED) throw error;
        customerStore.remove(slot);
        throw new ApiError({ status: 409, code: KEY_REUSED, message: i18n.t('tranches:write.wentThrough') });
      }
    },
  });
}

/** Why a write failed, and that a retry is safe if it may have gone through. */
export const writeFailure = (error: ApiError): string =>
  error instanceof ApiError && error.outcomeUnknown ? i18n.t('tranches:write.unknown') : error.message;
