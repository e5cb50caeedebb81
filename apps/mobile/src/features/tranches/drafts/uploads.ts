import { attachmentReply } from '@edloan/domain/contract';
import pLimit from 'p-limit';
import { createStore } from 'zustand';

import { ApiError, upload } from '@/shared/lib/api';
import { i18n } from '@/shared/lib/i18n';
import { pathOf } from '@/shared/lib/queries';
import { onSessionEnd } from '@/shared/lib/session';

import { type Draft, isRevision } from './draft';
import { allDrafts, dispatch, editDraft } from './store';
import { currentDraft, enqueue, hasStatus, reconcile, refreshDraft } from './sync';

export type Transfer =
  { state: 'queued' } | { state: 'sending'; fraction: number } | { state: 'failed'; reason: string };

/** By the file's key. Uploads carry on after the form is closed. */
export const transfers = createStore<Record<string, Transfer | undefined>>(() => ({}));
const running = new Map<string, AbortController>();
onSessionEnd(() => {
  abortUploads([...running.keys()]);
  running.clear();
  transfers.setState({}, true);
});

/** On a poor line, five files at once would all stall. Fields have their own queue, and wait for no upload. */
const oneFileAtATime = pLimit(1);

const report = (key: string, transfer: Transfer | undefined) => transfers.setState({ [key]: transfer });

export function abortUploads(keys: string[]): void {
  for (const key of keys) running.get(key)?.abort();
}

/** The file itself is at fault, so trying again cannot help. */
const isBadFile = (error: unknown): error is ApiError =>
  hasStatus(error, 413, 415, 422) && error.code !== 'too_many_files';

async function send(id: string, key: string, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return;
  await enqueue(id, () => reconcile(id));
  const draft = currentDraft(id);
  const { server, state } = draft.sync;
  const file = draft.files.find((each) => each.key === key);
  if (!server || state === 'overtaken' || file?.state !== 'waiting') return;

  const staged = isRevision(draft);
  report(key, { state: 'sending', fraction: 0 });
  try {
    const attachment = await upload(pathOf('tranches', server.id, '/attachments'), attachmentReply, {
      file,
      fields: { id: file.attachmentId, staged: String(staged) },
      signal,
      idempotencyKey: `${server.id}/${file.attachmentId}`,
      onProgress: (fraction) => report(key, { state: 'sending', fraction }),
    });
    // In the queue, or a read that began before the upload ended would take the file for one removed elsewhere.
    await enqueue(id, () => dispatch(id, { type: 'uploaded', key, attachment, staged }));
  } catch (error) {
    if (isBadFile(error)) return dispatch(id, { type: 'uploadRefused', key, message: error.message });
    // The request was deleted or submitted on another device.
    if (hasStatus(error, 404, 409)) refreshDraft(id);
    throw error;
  }
}

function failureOf(error: unknown): Transfer | undefined {
  if (!(error instanceof ApiError)) return { state: 'failed', reason: (error as Error).message };
  if (error.kind === 'cancelled') return undefined;
  return {
    state: 'failed',
    reason: error.outcomeUnknown ? i18n.t('request:files.interrupted') : error.message,
  };
}

export async function uploadFile(id: string, key: string): Promise<void> {
  if (running.has(key)) return;
  const control = new AbortController();
  running.set(key, control);
  report(key, { state: 'queued' });

  const failure = await oneFileAtATime(() => send(id, key, control.signal)).then(() => undefined, failureOf);
  if (running.get(key) !== control) return;
  running.delete(key);
  report(key, failure);
}

const waitingFiles = ({ files, sync }: Draft) =>
  sync.state === 'overtaken' ? [] : files.filter(({ state }) => state === 'waiting');

/** A file that failed is left alone unless `again`, so that a bad line is not filled with the same 10 MB. */
export function uploadWaitingFiles({ again }: { again: boolean }): void {
  for (const draft of allDrafts()) {
    for (const { key } of waitingFiles(draft)) {
      if (again || !transfers.getState()[key]) void uploadFile(draft.id, key);
    }
  }
}

export function removeAttachment(id: string, key: string): void {
  abortUploads([key]);
  editDraft(id, { type: 'fileRemoved', key });
}
