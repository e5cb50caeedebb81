import { doneReply } from '@edloan/domain/contract';

import { api } from '@/shared/lib/api';
import { pathOf, refreshServerData } from '@/shared/lib/queries';
import { customerStore, useStoredValues } from '@/shared/lib/storage';

import { type Draft, isRevision, type PendingWrite } from './draft';
import { forgetDraft } from './store';
import { createOnServer, enqueue, wasRefused } from './sync';
import { abortUploads } from './uploads';

const PREFIX = 'deleted-drafts/';

/** A draft that is gone from this phone, kept until the server has been told. */
interface Deletion {
  loanId: string;
  serverId: string | null;
  pending: PendingWrite | null;
}

async function tellServer(name: string): Promise<void> {
  const deletion = customerStore.get<Deletion>(name);
  if (!deletion) return;
  const { loanId, pending } = deletion;
  try {
    // Where the reply to its creation was lost, repeating that write is how to learn its id.
    const serverId = deletion.serverId ?? (pending && (await createOnServer(loanId, pending)).id);
    if (serverId)
      await api.delete(pathOf('tranches', serverId), doneReply, { idempotencyKey: `delete-${serverId}` });
  } catch (error) {
    if (!wasRefused(error)) throw error;
  }
  await refreshServerData();
  customerStore.remove(name);
}

export function sendDeletions(): void {
  for (const name of customerStore.names(PREFIX)) {
    enqueue(PREFIX, () => tellServer(name)).catch(() => undefined);
  }
}

/** Works offline too. Of a Returned request, it drops only the changes that were not sent. */
export function deleteDraft(draft: Draft): void {
  const { id, loanId, sync, files } = draft;
  if (sync.state !== 'local' && !isRevision(draft)) {
    const pending = sync.state === 'creating' ? sync.write : null;
    customerStore.set(PREFIX + id, { loanId, serverId: sync.server?.id ?? null, pending } satisfies Deletion);
  }
  abortUploads(files.map(({ key }) => key));
  forgetDraft(id);
  sendDeletions();
}

/** The server's ids of drafts that it still lists, but which were deleted here. */
export const useDeletedIds = () => useStoredValues<Deletion>(PREFIX).map(({ serverId }) => serverId);
