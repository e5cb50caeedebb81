import { isEditable } from '@edloan/domain';
import type { TrancheDetail } from '@edloan/domain/contract';

import {
  copyOf,
  type Draft,
  type DraftFile,
  dueRemovals,
  fileOf,
  type ServerCopy,
  unsentFields,
} from './draft';
import { changedFields, fieldsOf, readTyped, typedFrom } from './typedFields';

/** Where both sides changed a field, what was typed here stays. */
function mergeFields(draft: Draft, base: ServerCopy, latest: TrancheDetail) {
  const mine = unsentFields(draft);
  const theirs = changedFields(base.fields, fieldsOf(latest)).filter((name) => !mine.includes(name));
  if (theirs.length === 0) return draft.typed;
  const typed = { ...draft.typed };
  for (const name of theirs) typed[name] = typedFrom(latest)[name];
  return typed;
}

function mergeFiles({ files, removals }: Draft, { attachments }: TrancheDetail) {
  const isThere = (attachmentId: string) => attachments.some(({ id }) => id === attachmentId);
  const kept = files.flatMap((file): DraftFile[] => {
    if (!isThere(file.attachmentId)) return file.state === 'attached' ? [] : [file];
    return [file.state === 'attached' ? file : { ...file, state: 'attached' }];
  });
  const added = attachments.filter(
    ({ id }) => !removals[id] && !files.some(({ attachmentId }) => attachmentId === id),
  );
  const checked = Object.keys(removals).map((id) => [id, isThere(id) ? 'due' : 'done'] as const);
  return { files: [...kept, ...added.map(fileOf)], removals: Object.fromEntries(checked) };
}

const hasUnsentParts = (draft: Draft) =>
  unsentFields(draft).length > 0 || draft.files.some(({ state }) => state !== 'attached');

/** Takes in the request as the server has it now. Null once the lender has all that the draft holds. */
export function mergeDraft(draft: Draft, base: ServerCopy, latest: TrancheDetail): Draft | null {
  const typed = mergeFields(draft, base, latest);
  const newNotes = latest.version > base.version ? latest.events.map(({ note }) => note) : [];
  const merged: Draft = {
    ...draft,
    ...mergeFiles(draft, latest),
    typed,
    note: newNotes.includes(draft.note.trim()) ? '' : draft.note,
    sync: { state: 'linked', server: copyOf(latest) },
  };

  if (!isEditable(latest.status)) {
    if (!hasUnsentParts(merged) && dueRemovals(merged).length === 0 && !merged.note.trim()) return null;
    const notice =
      draft.sync.state === 'overtaken' ? draft.notice : ({ kind: 'overtaken', seen: false } as const);
    return { ...merged, sync: { state: 'overtaken', server: copyOf(latest) }, notice };
  }
  if (draft.sync.state === 'unconfirmed') {
    // A new version means that it may have arrived and been returned since, so "not submitted" could be untrue.
    return {
      ...merged,
      notice: { kind: latest.version > base.version ? 'changed' : 'notSent', seen: false },
    };
  }
  const isNews =
    draft.editedAt !== null && changedFields(readTyped(typed), readTyped(draft.typed)).length > 0;
  if (isNews) return { ...merged, notice: { kind: 'changed', seen: draft.notice?.seen ?? true } };
  return draft.sync.state === 'overtaken' ? { ...merged, notice: null } : merged;
}

/** The server's copy was deleted. Null if the draft holds nothing more, and can follow it. */
export function outliveDeletion(draft: Draft, inUse: boolean): Draft | null {
  if (!inUse && !hasUnsentParts(draft) && !draft.note.trim()) return null;
  const files = draft.files.filter(({ onPhone }) => onPhone);
  return {
    ...draft,
    files: files.map((file) => (file.state === 'refused' ? file : { ...file, state: 'waiting' })),
    removals: {},
    sync: { state: 'local' },
    notice: draft.sync.state === 'unconfirmed' ? { kind: 'notSent', seen: false } : draft.notice,
  };
}
