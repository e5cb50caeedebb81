import { doneReply, trancheDetailReply } from '@edloan/domain/contract';
import pLimit, { type Limit } from 'p-limit';

import { api, ApiError, newKey } from '@/shared/lib/api';
import { pathOf, rememberTranche } from '@/shared/lib/queries';
import { session, sessionSignal } from '@/shared/lib/session/state';

import { activityOf } from './activity';
import { type Draft, dueRemovals, isRevision, type PendingWrite, unsentFields } from './draft';
import { dispatch, readDraft } from './store';

const queues: Record<string, Limit> = {};

/** A draft's calls run one at a time, so that no reply can overtake another. */
export function enqueue<Result>(id: string, work: () => Result | Promise<Result>): Promise<Result> {
  const lifetime = sessionSignal();
  return (queues[id] ??= pLimit(1))(() => {
    if (lifetime.aborted || session.getState().state !== 'active') throw new ApiError('cancelled');
    return work();
  });
}

export function currentDraft(id: string): Draft {
  const draft = readDraft(id);
  if (!draft) throw new ApiError('cancelled');
  return draft;
}

export const hasStatus = (error: unknown, ...statuses: number[]): error is ApiError =>
  error instanceof ApiError && statuses.some((status) => status === error.status);

/** The server looked at the write and will not take it. A 401 says nothing of an earlier try. */
export const wasRefused = (error: unknown) => hasStatus(error, 403, 404, 409, 413, 415, 422);

export const createOnServer = (loanId: string, { key, fields }: PendingWrite) =>
  api.post(pathOf('loans', loanId, '/tranches'), trancheDetailReply, fields, { idempotencyKey: key });

async function finishWrite(id: string): Promise<void> {
  const { loanId, sync } = currentDraft(id);
  if (!('write' in sync)) return;
  const { server, write } = sync;
  try {
    const tranche = server
      ? await api.put(
          pathOf('tranches', server.id),
          trancheDetailReply,
          { ...write.fields, version: server.version },
          { idempotencyKey: write.key },
        )
      : await createOnServer(loanId, write);
    dispatch(id, { type: 'writeAccepted', tranche });
  } catch (error) {
    if (wasRefused(error)) dispatch(id, { type: 'writeRefused' });
    throw error;
  }
}

/** Settles any write that went unanswered, then reads the server's copy into the draft. */
export async function catchUp(id: string): Promise<void> {
  await finishWrite(id).catch((error: unknown) => {
    if (!wasRefused(error)) throw error;
  });
  const { server } = currentDraft(id).sync;
  if (!server) return;
  try {
    const tranche = await api.get(pathOf('tranches', server.id), trancheDetailReply);
    if (tranche.status !== server.status) void rememberTranche(tranche);
    dispatch(id, { type: 'fetched', tranche });
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    const { formOpen, submitting, preparing } = activityOf(id);
    dispatch(id, { type: 'vanished', inUse: formOpen || submitting || preparing });
  }
}

/** Brings the server's draft up to what is typed, making one if there is none. */
export async function saveFields(id: string): Promise<void> {
  const draft = currentDraft(id);
  if (draft.sync.server && unsentFields(draft).length === 0) return;
  dispatch(id, { type: 'writeBegan', key: newKey() });
  await finishWrite(id);
}

async function removeFiles(id: string, attachmentIds: string[]): Promise<void> {
  for (const attachmentId of attachmentIds) {
    const options = { idempotencyKey: `remove-${attachmentId}` };
    await api.delete(pathOf('attachments', attachmentId), doneReply, options).catch((error: unknown) => {
      if (!hasStatus(error, 404)) throw error;
    });
    dispatch(id, { type: 'removalDone', attachmentId });
  }
}

/** Takes in what the server has, then gives it what it lacks. It never submits, nor changes a Returned request. */
export async function reconcile(id: string): Promise<void> {
  await catchUp(id);
  const draft = readDraft(id);
  if (!draft || draft.editedAt === null || isRevision(draft)) return;
  await saveFields(id);
  await removeFiles(id, dueRemovals(draft));
}

/** As `reconcile`, but typing alone costs one call: the version stops it from undoing another device's edit. */
export async function sendChanges(id: string): Promise<void> {
  const draft = currentDraft(id);
  if (draft.sync.state !== 'linked' || dueRemovals(draft).length > 0) return reconcile(id);
  await saveFields(id).catch((error: unknown) => {
    if (!hasStatus(error, 404, 409)) throw error;
    return reconcile(id);
  });
}

/** Reconciles in the background. A failure leaves the draft as it was, for the next try. */
export function refreshDraft(id: string): void {
  enqueue(id, () => reconcile(id)).catch(() => undefined);
}

/** Sends what is typed without waiting for the autosave, which takes over if this fails. */
export function saveNow(id: string): void {
  enqueue(id, () => sendChanges(id)).catch(() => undefined);
}
