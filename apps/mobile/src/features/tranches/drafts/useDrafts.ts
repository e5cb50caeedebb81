import type { Tranche } from '@edloan/domain/contract';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useOnline } from '@/shared/lib/session';

import { sendDeletions, useDeletedIds } from './deletion';
import { type Draft, draftOf } from './draft';
import { useStoredDrafts } from './store';
import { tidyDraft } from './sync';

/** This phone's drafts on a loan with those that only the server has, the latest first. */
export function useDrafts(loanId: string, serverDrafts: Tranche[]): Draft[] {
  const local = useStoredDrafts(loanId);
  const hidden = [...useDeletedIds(), ...local.map((draft) => draft.server?.id)];
  const online = useOnline();
  const looking = useIsFocused() && online;

  const inDoubt = local
    .filter(({ server, pending, unconfirmed }) => {
      return pending || unconfirmed || (server && !serverDrafts.some(({ id }) => id === server.id));
    })
    .map((draft) => draft.id)
    .join();
  useEffect(() => {
    if (!looking) return;
    sendDeletions();
    for (const id of inDoubt.split(',').filter(Boolean)) tidyDraft(id);
  }, [looking, inDoubt]);

  const elsewhere = serverDrafts
    .filter(({ id }) => !hidden.includes(id))
    .map((request) => ({ ...draftOf(request), editedAt: Date.parse(request.updated_at) }));
  return [...local, ...elsewhere].sort((a, b) => (b.editedAt ?? 0) - (a.editedAt ?? 0));
}
