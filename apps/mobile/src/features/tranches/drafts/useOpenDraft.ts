import { MAX_DRAFTS_PER_LOAN } from '@edloan/domain';
import type { Page, Tranche } from '@edloan/domain/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { reachable } from '@/shared/lib/api/connection';
import { queryClient, queryKeys, useTranche } from '@/shared/lib/queries';

import { setActivity } from './activity';
import { blankDraft, draftOf, needsSync } from './draft';
import { allDrafts, dispatch, forgetDraft, readDraft, useDraftPart, writeDraft } from './store';
import { saveNow } from './sync';
import { uploadWaitingFiles } from './uploads';

const listedRequest = (loanId: string, id: string) =>
  queryClient
    .getQueryData<InfiniteData<Page<Tranche>>>(queryKeys.tranches(loanId))
    ?.pages.flatMap((page) => page.items)
    .find((request) => request.id === id);

function leaveDraft(id: string): void {
  setActivity(id, { formOpen: false });
  const draft = readDraft(id);
  if (draft?.editedAt === null) return forgetDraft(id);
  // These have been dealt with on the form. That a submit failed stays true, and the list says so.
  if (draft?.notice?.seen && ['changed', 'photosRecovered'].includes(draft.notice.kind)) {
    dispatch(id, { type: 'noticeCleared' });
  }
  if (draft && needsSync(draft)) saveNow(id);
}

/** Finds the draft on the phone or the server, or starts it, and moves on to the request once it has been sent. */
export function useOpenDraft(id: string, loanId: string, isNew: boolean) {
  const draft = useDraftPart(id, ({ loanId, editedAt, sync }) => ({
    loanId,
    edited: editedAt !== null,
    serverId: sync.server?.id,
  }));
  const [lastSeen, setLastSeen] = useState(draft);
  if (draft && draft !== lastSeen) setLastSeen(draft);
  const [tooMany] = useState(
    () => isNew && allDrafts().filter((each) => each.loanId === loanId).length >= MAX_DRAFTS_PER_LOAN,
  );

  const opened = lastSeen !== undefined;
  const onServer = useTranche(opened || isNew ? undefined : id);
  useEffect(() => {
    if (opened || tooMany || readDraft(id)) return;
    // The saved list will do offline. Its files arrive when the draft next catches up.
    const request = onServer.data ?? listedRequest(loanId, id);
    if (isNew) writeDraft(blankDraft(id, loanId));
    else if (request) writeDraft(draftOf(request));
  }, [id, loanId, isNew, opened, tooMany, onServer.data]);

  useEffect(() => {
    setActivity(id, { formOpen: true });
    if (reachable.getState()) uploadWaitingFiles({ again: true });
    return () => leaveDraft(id);
  }, [id]);

  // From its first change the address names the draft, so a reload or a new sign-in comes back to it.
  const needsAddress = isNew && draft?.edited;
  useEffect(() => {
    if (!needsAddress) return;
    // This draws the navigators again, which would double the work of the first key press.
    const timer = setTimeout(() => router.setParams({ draft: id }));
    return () => clearTimeout(timer);
  }, [needsAddress, id]);

  const sentId = useIsFocused() && !draft ? lastSeen?.serverId : undefined;
  useEffect(() => {
    // Back to the request's own screen if the form was opened from there, else in place of the form.
    if (sentId) router.dismissTo(`/tranche/${sentId}`);
  }, [sentId]);

  return { loanId: draft?.loanId, tooMany, onServer };
}
