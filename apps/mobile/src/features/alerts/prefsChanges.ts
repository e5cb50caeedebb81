import { type AlertPrefsChange, alertPrefsReply } from '@edloan/domain/contract';
import { type Mutation, useMutation, useMutationState } from '@tanstack/react-query';

import { api, type ApiError, newKey } from '@/shared/lib/api';
import { queryClient, queryKeys } from '@/shared/lib/queries';

/** One switch, as she set it. */
export interface SwitchChange {
  label: string;
  change: AlertPrefsChange;
}

const mutationKey = ['alert-prefs'];
const changeOf = ({ state }: Mutation) => state.variables as SwitchChange;

function forgetFailures(label: string) {
  const cache = queryClient.getMutationCache();
  for (const failed of cache.findAll({ mutationKey, status: 'error' })) {
    if (changeOf(failed).label === label) cache.remove(failed);
  }
}

/** Sends only what changed. The call, and its failure, outlive the screen that made it. */
export const useChangePrefs = () =>
  useMutation({
    mutationKey,
    gcTime: Infinity,
    // Quick taps are sent one after another, so the last one wins.
    scope: { id: 'alert-prefs' },
    mutationFn({ label, change }: SwitchChange) {
      forgetFailures(label);
      return api.patch('/alert-prefs', alertPrefsReply, change, { idempotencyKey: newKey() });
    },
    async onSuccess(reply) {
      await queryClient.cancelQueries({ queryKey: queryKeys.alertPrefs });
      queryClient.setQueryData(queryKeys.alertPrefs, reply);
    },
    // It may have been saved after all.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.alertPrefs }),
  }).mutate;

export const usePendingChanges = (): SwitchChange[] =>
  useMutationState({ filters: { mutationKey, status: 'pending' }, select: changeOf });

/** The switches whose last change failed, each until it is set again or dismissed. */
export function useFailedChanges() {
  const failed = useMutationState({
    filters: { mutationKey, status: 'error' },
    select: (mutation) => ({ ...changeOf(mutation), cause: (mutation.state.error as ApiError).message }),
  });
  return { failed, dismiss: () => failed.forEach(({ label }) => forgetFailures(label)) };
}
