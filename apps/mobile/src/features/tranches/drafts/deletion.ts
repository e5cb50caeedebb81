import { doneReply } from '@edloan/domain/contract';

import { api } from '@/shared/lib/api';
import { pathOf, refreshServerData } from '@/shared/lib/queries';
import { customerStore, useStoredValues } from '@/shared/lib/storage';

import type { Draft } from './draft';
import { forgetDraft } from './store';
import { createOnServer, inTurn, wasRefused } from './sync';

const PREFIX = 'deleted-drafts/';

/** A draft that is gone from this phone, kept until the server has been told. */
type Deletion = Pick<Draft, 'format' | 'id' | 'loanId' | 'pending'> & { serverId: string | null };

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
    inTurn(PREFIX, () => tellServer(name)).catch(() => undefined);
  }
}

/** Works offline too. Of a Returned request, it drops only the changes that were not sent. */
export function deleteDraft({ format, id, loanId, pending, server }: Draft): void {
  if (server ? server.status === 'draft' : pending) {
    customerStore.set(PREFIX + id, {
      format,
      id,
      loanId,
      pending,
      serverId: server?.id ?? null,
    } satisfies Deletion);
  }
  forgetDraft(id);
  sendDeletions();
}

/** The server's ids of drafts that it still lists, but which were deleted here. */
export const useDeletedIds = () => useStoredValues<Deletion>(PREFIX).map(({ serverId }) => serverId);
