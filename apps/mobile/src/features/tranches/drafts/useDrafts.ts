import type { Tranche } from '@edloan/domain/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useOnline } from '@/shared/lib/session';

import { sendDeletions, useDeletedIds } from './deletion';
import { type Draft, draftOf } from './draft';
import { drafts } from './store';
import { refreshDraft } from './sync';

const ignoreChanges = () => () => undefined;

/** This phone's drafts on a loan with those that only the server has, the latest first. */
export function useDrafts(loanId: string, serverDrafts: Tranche[]): Draft[] {
  const focused = useIsFocused();
  // Under the open form it stops listening, or the list would be drawn again at every key.
  const { byId } = useSyncExternalStore(focused ? drafts.subscribe : ignoreChanges, drafts.getState);
  const local = Object.values(byId).filter((draft) => draft.loanId === loanId && draft.editedAt !== null);
  const hidden = [...useDeletedIds(), ...local.map(({ sync }) => sync.server?.id)];
  const looking = useOnline() && focused;

  const outOfDate = local
    .filter(({ sync: { server } }) => {
      return server && !serverDrafts.some(({ id, version }) => id === server.id && version <= server.version);
    })
    .map(({ id }) => id)
    .sort()
    .join();
  useEffect(() => {
    if (!looking) return;
    sendDeletions();
    for (const id of outOfDate.split(',').filter(Boolean)) refreshDraft(id);
  }, [looking, outOfDate]);

  const elsewhere = serverDrafts
    .filter(({ id }) => !hidden.includes(id))
    .map((tranche) => ({ ...draftOf(tranche), editedAt: Date.parse(tranche.updated_at) }));
  return [...local, ...elsewhere].sort((a, b) => (b.editedAt ?? 0) - (a.editedAt ?? 0));
}
