import { isEditable } from '@edloan/domain';
import { doneReply, type TrancheDetail, trancheDetailReply } from '@edloan/domain/contract';

import { api, ApiError, newKey } from '@/shared/lib/api';
import { pathOf, rememberTranche } from '@/shared/lib/queries';
import { session, sessionSignal } from '@/shared/lib/session/state';

import { copyOf, type Draft, type PendingWrite, type ServerCopy, unsentFields, unsentFiles } from './draft';
import { leftovers, mergeDraft } from './merge';
import { forgetDraft, readDraft, updateDraft } from './store';
import { readTyped } from './typedFields';

const queues = new Map<string, Promise<unknown>>();

/** A draft's calls run one at a time, so that no reply can overtake another. */
export function inTurn<Result>(id: string, work: () => Promise<Result>): Promise<Result> {
  const lifetime = sessionSignal();
  const result = (queues.get(id) ?? Promise.resolve()).then(() => {
    if (lifetime.aborted || session.getState().state !== 'active') throw new ApiError('cancelled');
    return work();
  });
  queues.set(
    id,
    result.catch(() => undefined),
  );
  return result;
}

export function currentDraft(id: string): Draft {
  const draft = readDraft(id);
  if (!draft) throw new ApiError('cancelled');
  return draft;
}

export const hasStatus = (error: unknown, ...statuses: number[]) =>
  error instanceof ApiError && statuses.some((status) => status === error.status);

/** The server looked at the write and will not take it. A 401 says nothing of an earlier try. */
export const wasRefused = (error: unknown) => hasStatus(error, 403, 404, 409, 413, 415, 422);

export const createOnServer = (loanId: string, { key, fields }: PendingWrite) =>
  api.post(pathOf('loans', loanId, '/tranches'), trancheDetailReply, fields, { idempotencyKey: key });

/** Sends the saved write, if there is one. Neither kind submits anything. */
async function finishPendingWrite(id: string): Promise<void> {
  const { loanId, server, pending } = currentDraft(id);
  if (!pending) return;
  try {
    const saved = server
      ? await api.put(
          pathOf('tranches', server.id),
          trancheDetailReply,
          { ...pending.fields, version: server.version },
          { idempotencyKey: pending.key },
        )
      : await createOnServer(loanId, pending);
    updateDraft(id, () => ({ server: copyOf(saved), pending: null }));
  } catch (error) {
    if (wasRefused(error)) updateDraft(id, () => ({ pending: null }));
    throw error;
  }
}

/** Brings the server's copy up to what is typed, making one if there is none. */
export async function sendFields(id: string): Promise<ServerCopy> {
  await finishPendingWrite(id);
  const draft = currentDraft(id);
  if (!draft.server || unsentFields(draft).length > 0) {
    updateDraft(id, () => ({ pending: { key: newKey(), fields: readTyped(draft.typed).fields } }));
    await finishPendingWrite(id);
  }
  const { server } = currentDraft(id);
  if (!server) throw new ApiError('cancelled');
  return server;
}

/** The server's copy was deleted on another device. What is on this phone starts afresh. */
const detach = ({ files }: Draft): Partial<Draft> => ({
  server: null,
  unconfirmed: false,
  removedFiles: [],
  files: files.filter((file) => file.onPhone).map((file) => ({ ...file, tried: false, attachmentId: null })),
});

/** Settles any write that went unanswered, then reads the server's copy into the draft. */
async function catchUp(id: string): Promise<TrancheDetail | null> {
  await finishPendingWrite(id).catch((error: unknown) => {
    if (!wasRefused(error)) throw error;
  });
  const { server } = currentDraft(id);
  if (!server) return null;

  let latest: TrancheDetail;
  try {
    latest = await api.get(pathOf('tranches', server.id), trancheDetailReply);
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    updateDraft(id, detach);
    return null;
  }
  if (!isEditable(latest.status)) {
    updateDraft(id, () => ({ server: { ...server, status: latest.status }, unconfirmed: false }));
    return latest;
  }

  updateDraft(id, (draft) => ({ ...mergeDraft(draft, latest), unconfirmed: false }));
  for (const attachment of leftovers(currentDraft(id), latest.attachments)) {
    await api.delete(pathOf('attachments', attachment.id), doneReply, {
      idempotencyKey: `remove-${attachment.id}`,
    });
  }
  return latest;
}

const hasUnsentChanges = (draft: Draft) => unsentFields(draft).length + unsentFiles(draft).length > 0;

/** Ends the draft's life on this phone, now that the lender has the request. */
export function finishDraft(id: string, request: TrancheDetail): void {
  void rememberTranche(request);
  forgetDraft(id);
}

/** Catches up, and drops the draft if it turns out to have been submitted just as it stands. */
export async function settleDraft(id: string): Promise<void> {
  const latest = await catchUp(id);
  if (latest && !isEditable(latest.status) && !hasUnsentChanges(currentDraft(id))) finishDraft(id, latest);
}

/** The same in the background. A failure leaves the draft as it was, for the next try. */
export function tidyDraft(id: string): void {
  inTurn(id, () => settleDraft(id)).catch(() => undefined);
}
