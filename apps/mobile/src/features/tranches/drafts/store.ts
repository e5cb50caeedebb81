import { useMemo, useSyncExternalStore } from 'react';

import { observable } from '@/shared/lib/observable';
import { onSessionEnd } from '@/shared/lib/session';
import { customerStore, DRAFT_PREFIX, removeFile, useStoredValues } from '@/shared/lib/storage';

import { type Draft, DRAFT_FORMAT } from './draft';

/** Drafts that are open but untouched, and any that the phone had no room for. */
const unstored = observable<Record<string, Draft | undefined>>({});
onSessionEnd(() => unstored.set({}));

const hold = (id: string, draft: Draft | undefined) => {
  if (unstored.get()[id] !== draft) unstored.set({ ...unstored.get(), [id]: draft });
};

/** One written by a later release is left alone. */
const isReadable = (draft: Draft | undefined): draft is Draft => draft?.format === DRAFT_FORMAT;

export function readDraft(id: string): Draft | undefined {
  const draft = unstored.get()[id] ?? customerStore.get<Draft>(DRAFT_PREFIX + id);
  return isReadable(draft) ? draft : undefined;
}

export const storedDrafts = (): Draft[] =>
  customerStore
    .names(DRAFT_PREFIX)
    .map((name) => customerStore.get<Draft>(name))
    .filter(isReadable);

function dropUnusedFiles(before: Draft | undefined, after: Draft | undefined) {
  for (const file of before?.files ?? []) {
    const unused = file.onPhone && !after?.files.some(({ key }) => key === file.key);
    if (unused) removeFile(file).catch(() => undefined);
  }
}

export function writeDraft(draft: Draft): void {
  dropUnusedFiles(readDraft(draft.id), draft);
  // First, or those who hear of the write below would still read the old one from memory.
  if (unstored.get()[draft.id]) hold(draft.id, draft);
  const stored = draft.editedAt !== null && customerStore.set(DRAFT_PREFIX + draft.id, draft);
  hold(draft.id, stored ? undefined : draft);
}

/** Does nothing once the draft is gone, so a late reply cannot bring it back. */
export function updateDraft(id: string, change: (draft: Draft) => Partial<Draft>): void {
  const draft = readDraft(id);
  if (draft) writeDraft({ ...draft, ...change(draft) });
}

/** A change made by the user, which makes the draft worth storing. */
export const editDraft = (id: string, change: (draft: Draft) => Partial<Draft>) =>
  updateDraft(id, (draft) => ({ ...change(draft), editedAt: Date.now() }));

export const failedToStore = (draft: Draft | undefined) =>
  draft !== undefined && draft.editedAt !== null && unstored.get()[draft.id] !== undefined;

/** Takes it off this phone, with its files. */
export function forgetDraft(id: string): void {
  dropUnusedFiles(readDraft(id), undefined);
  customerStore.remove(DRAFT_PREFIX + id);
  hold(id, undefined);
}

export function watchDrafts(listener: () => void): () => void {
  const stops = [customerStore.subscribe(listener), unstored.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

/** Draws again only when the part changes, and not at every key. The part must be plain JSON. */
export function useDraftPart<Part>(id: string, select: (draft: Draft) => Part): Part | undefined {
  const text = useSyncExternalStore(watchDrafts, () => {
    const draft = readDraft(id);
    return draft && JSON.stringify(select(draft));
  });
  return useMemo(() => (text === undefined ? undefined : (JSON.parse(text) as Part)), [text]);
}

export const useStoredDrafts = (loanId: string): Draft[] =>
  useStoredValues<Draft>(DRAFT_PREFIX).filter((draft) => isReadable(draft) && draft.loanId === loanId);
