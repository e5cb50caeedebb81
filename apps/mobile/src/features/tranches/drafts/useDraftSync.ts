import { useEffect } from 'react';

import { useOnline } from '@/shared/lib/session';

import { unsentFiles } from './draft';
import { useDraftPart } from './store';
import { inTurn, settleDraft, tidyDraft } from './sync';
import { uploadWaitingFiles } from './uploads';

const RECHECK_MS = 3000;

/** While the form is open and online: follows the server's copy and uploads what is waiting. It never submits. */
export function useDraftSync(id: string, loanRevision: number): void {
  const online = useOnline();
  const waiting = useDraftPart(id, (draft) => unsentFiles(draft).map((file) => file.key));
  const unconfirmed = useDraftPart(id, (draft) => draft.unconfirmed);

  useEffect(() => {
    if (online) tidyDraft(id);
  }, [id, online, loanRevision]);

  useEffect(() => {
    if (online) uploadWaitingFiles(id);
  }, [id, online, waiting]);

  useEffect(() => {
    if (!online || !unconfirmed) return;
    let checking = false;
    const timer = setInterval(async () => {
      if (checking) return;
      checking = true;
      await inTurn(id, () => settleDraft(id)).catch(() => undefined);
      checking = false;
    }, RECHECK_MS);
    return () => clearInterval(timer);
  }, [id, online, unconfirmed]);
}
