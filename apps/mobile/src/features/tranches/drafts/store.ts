import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { session } from '@/shared/lib/session/state';
import { customerStore, DRAFT_PREFIX, removeFile } from '@/shared/lib/storage';

import type { Draft } from './draft';
import { type DraftEvent, transition, type UserEvent } from './transition';
import { type StoredDraft, upgradeDraft } from './upgrade';

interface Drafts {
  /** Those on the phone's storage, with any that is open but untouched. */
  byId: Record<string, Draft>;
  /** The ids of those that the phone had no room for. */
  unstored: string[];
}

function load(): Drafts {
  const stored = customerStore
    .names(DRAFT_PREFIX)
    .flatMap((name) => upgradeDraft(customerStore.get<StoredDraft>(name)) ?? []);
  return { byId: Object.fromEntries(stored.map((draft) => [draft.id, draft])), unstored: [] };
}

/** Read from storage once a session, and written through at each change. */
export const drafts = createStore<Drafts>(load);
session.subscribe(() => drafts.setState(load()));

export const allDrafts = (): Draft[] => Object.values(drafts.getState().byId);
export const readDraft = (id: string): Draft | undefined => drafts.getState().byId[id];
export const failedToStore = (id: string) => drafts.getState().unstored.includes(id);

function replace(id: string, draft: Draft | null, stored: boolean): void {
  const {
    byId: { [id]: before, ...others },
    unstored,
  } = drafts.getState();
  drafts.setState({
    byId: draft ? { ...others, [id]: draft } : others,
    unstored: [...unstored.filter((each) => each !== id), ...(stored ? [] : [id])],
  });
  for (const file of before?.files ?? []) {
    const unused = file.onPhone && !draft?.files.some(({ key }) => key === file.key);
    if (unused) removeFile(file).catch(() => undefined);
  }
}

export function writeDraft(draft: Draft): void {
  replace(draft.id, draft, draft.editedAt === null || customerStore.set(DRAFT_PREFIX + draft.id, draft));
}

/** Takes it off this phone, with its files. */
export function forgetDraft(id: string): void {
  customerStore.remove(DRAFT_PREFIX + id);
  replace(id, null, true);
}

/** Does nothing once the draft is gone, so a late reply cannot bring it back. */
export function dispatch(id: string, event: DraftEvent): void {
  const draft = readDraft(id);
  if (!draft) return;
  const next = transition(draft, event);
  if (!next) forgetDraft(id);
  else if (next !== draft) writeDraft(next);
}

export const editDraft = (id: string, event: UserEvent) => dispatch(id, { ...event, at: Date.now() });

/** Draws again only when the part or one of its members changes, and not at every key. */
export const useDraftPart = <Part>(id: string, select: (draft: Draft) => Part): Part | undefined =>
  useStore(
    drafts,
    useShallow(({ byId }) => byId[id] && select(byId[id])),
  );

export const useFailedToStore = (id: string) => useStore(drafts, ({ unstored }) => unstored.includes(id));
