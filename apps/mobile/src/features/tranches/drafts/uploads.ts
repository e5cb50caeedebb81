import { attachmentReply } from '@edloan/domain/contract';

import { ApiError, upload } from '@/shared/lib/api';
import { i18n } from '@/shared/lib/i18n';
import { observable } from '@/shared/lib/observable';
import { pathOf } from '@/shared/lib/queries';
import { onSessionEnd } from '@/shared/lib/session';

import { type DraftFile, unsentFiles } from './draft';
import { editDraft, readDraft, updateDraft } from './store';
import { currentDraft, hasStatus, inTurn, sendFields, tidyDraft } from './sync';

export type Transfer =
  | { state: 'queued' }
  | { state: 'sending'; fraction: number }
  /** `final`: the file itself is at fault, so trying again cannot help. */
  | { state: 'failed'; reason: string; final: boolean };

/** By the file's key. Uploads carry on after the form is closed. */
export const transfers = observable<Record<string, Transfer | undefined>>({});
const running = new Map<string, AbortController>();
onSessionEnd(() => {
  running.clear();
  transfers.set({});
});

const report = (key: string, transfer: Transfer | undefined) =>
  transfers.set({ ...transfers.get(), [key]: transfer });

const markFile = (id: string, key: string, change: Partial<DraftFile>) =>
  updateDraft(id, ({ files }) => ({
    files: files.map((file) => (file.key === key ? { ...file, ...change } : file)),
  }));

async function send(id: string, file: DraftFile, signal: AbortSignal): Promise<void> {
  const server = currentDraft(id).server ?? (await sendFields(id));
  if (signal.aborted) return;
  markFile(id, file.key, { tried: true });
  report(file.key, { state: 'sending', fraction: 0 });
  const attachment = await upload(pathOf('tranches', server.id, '/attachments'), attachmentReply, {
    file,
    signal,
    idempotencyKey: `${server.id}/${file.key}`,
    onProgress: (fraction) => report(file.key, { state: 'sending', fraction }),
  });
  markFile(id, file.key, { attachmentId: attachment.id });
}

function failureOf(error: unknown): Transfer | undefined {
  if (error instanceof ApiError && error.kind === 'cancelled') return undefined;
  if (error instanceof ApiError && error.outcomeUnknown) {
    return { state: 'failed', reason: i18n.t('request:files.interrupted'), final: false };
  }
  return { state: 'failed', reason: (error as Error).message, final: hasStatus(error, 413, 415) };
}

/** Files go one at a time: on a poor line, five at once would all stall. */
export async function uploadFile(id: string, file: DraftFile): Promise<void> {
  if (running.has(file.key)) return;
  const control = new AbortController();
  running.set(file.key, control);
  report(file.key, { state: 'queued' });

  let failure: Transfer | undefined;
  try {
    await inTurn(id, () => send(id, file, control.signal));
  } catch (error) {
    failure = failureOf(error);
    // The request was deleted or submitted on another device.
    if (hasStatus(error, 404, 409)) tidyDraft(id);
  }
  if (running.get(file.key) !== control) return;
  running.delete(file.key);
  report(file.key, failure);
}

export function uploadWaitingFiles(id: string): void {
  for (const file of unsentFiles(readDraft(id) ?? { files: [] })) {
    const transfer = transfers.get()[file.key];
    if (transfer?.state !== 'failed' || !transfer.final) void uploadFile(id, file);
  }
}

/** Takes effect here at once. The server's copy loses the file now if it can, and otherwise before a submit. */
export function removeAttachment(id: string, key: string): void {
  running.get(key)?.abort();
  editDraft(id, ({ files, removedFiles }) => ({
    files: files.filter((file) => file.key !== key),
    removedFiles: [...removedFiles, ...files.filter((file) => file.key === key && file.tried)],
  }));
  tidyDraft(id);
}
