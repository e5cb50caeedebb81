import type { Attachment, Tranche, TrancheDetail } from '@edloan/domain/contract';

import type { StoredFile } from '@/shared/lib/storage';

import { copyOf, type Draft, type DraftFile, type DraftNotice, isRevision, type Sync } from './draft';
import { mergeDraft, outliveDeletion } from './merge';
import { readTyped, type TypedFields } from './typedFields';

/** What she does. Each makes the draft worth storing. */
export type UserEvent =
  | { type: 'typed'; typed: TypedFields; note: string }
  | { type: 'touched' }
  | { type: 'fileAdded'; file: StoredFile }
  | { type: 'fileRemoved'; key: string }
  | { type: 'submitTapped' };

export type DraftEvent =
  | (UserEvent & { at: number })
  | { type: 'writeBegan'; key: string }
  | { type: 'writeAccepted'; tranche: Tranche }
  | { type: 'writeRefused' }
  | { type: 'fetched'; tranche: TrancheDetail }
  /** The server no longer has it. `inUse`: its form is open, or it is being submitted. */
  | { type: 'vanished'; inUse: boolean }
  | { type: 'uploaded'; key: string; attachment: Attachment; staged: boolean }
  | { type: 'uploadRefused'; key: string; message: string }
  /** The server has let the staged files go. Each gets a new id, by its key, to be uploaded under. */
  | { type: 'stagingLost'; newIds: Record<string, string> }
  | { type: 'removalDone'; attachmentId: string }
  | { type: 'submitBegan' }
  | { type: 'submitAccepted' }
  | { type: 'submitRefused' }
  | { type: 'noticeRaised'; notice: Omit<DraftNotice, 'seen'> }
  | { type: 'noticeSeen' }
  | { type: 'noticeCleared' };

const changeFile = (draft: Draft, key: string, change: Partial<DraftFile>): Draft => ({
  ...draft,
  files: draft.files.map((file) => (file.key === key ? { ...file, ...change } : file)),
});

const markRemoval = (draft: Draft, attachmentId: string, state: 'due' | 'done'): Draft => ({
  ...draft,
  removals: { ...draft.removals, [attachmentId]: state },
});

function edit(draft: Draft, event: UserEvent): Draft {
  switch (event.type) {
    case 'typed':
      return { ...draft, typed: event.typed, note: event.note };
    case 'touched':
      return draft;
    case 'fileAdded': {
      const file: DraftFile = {
        ...event.file,
        onPhone: true,
        attachmentId: event.file.key,
        state: 'waiting',
      };
      return { ...draft, files: [...draft.files, file] };
    }
    case 'fileRemoved': {
      const file = draft.files.find(({ key }) => key === event.key);
      if (!file) return draft;
      return markRemoval(
        { ...draft, files: draft.files.filter((each) => each !== file) },
        file.attachmentId,
        'due',
      );
    }
    case 'submitTapped':
      // True until the submit goes out, so that a kill before then is not taken for success.
      return {
        ...draft,
        notice: draft.sync.state === 'unconfirmed' ? null : { kind: 'notSent', seen: false },
      };
  }
}

function takeUpload(draft: Draft, key: string, attachmentId: string, staged: boolean): Draft {
  if (!draft.files.some((file) => file.key === key)) return markRemoval(draft, attachmentId, 'due');
  // An upload begun in format 1 has an id of the server's choosing, and may have been listed under it meanwhile.
  const files = draft.files.filter((file) => file.key === key || file.attachmentId !== attachmentId);
  return changeFile({ ...draft, files }, key, { attachmentId, state: staged ? 'staged' : 'attached' });
}

/** The draft after an event, or null when its life on this phone is over. An event out of place changes nothing. */
export function transition(draft: Draft, event: DraftEvent): Draft | null {
  if ('at' in event) return { ...edit(draft, event), editedAt: event.at };

  const { sync, notice } = draft;
  const become = (next: Sync): Draft => ({ ...draft, sync: next });
  switch (event.type) {
    case 'writeBegan': {
      const write = { key: event.key, fields: readTyped(draft.typed) };
      if (sync.state === 'local') return become({ state: 'creating', write });
      return sync.state === 'linked' && !isRevision(draft)
        ? become({ ...sync, state: 'saving', write })
        : draft;
    }
    case 'writeAccepted':
      return 'write' in sync ? become({ state: 'linked', server: copyOf(event.tranche) }) : draft;
    case 'writeRefused':
      if (sync.state === 'creating') return become({ state: 'local' });
      return sync.state === 'saving' ? become({ state: 'linked', server: sync.server }) : draft;

    case 'fetched':
      return sync.server && sync.state !== 'saving' ? mergeDraft(draft, sync.server, event.tranche) : draft;
    case 'vanished':
      return sync.server ? outliveDeletion(draft, event.inUse) : draft;

    case 'uploaded':
      return sync.server?.id === event.attachment.tranche_id
        ? takeUpload(draft, event.key, event.attachment.id, event.staged)
        : draft;
    case 'uploadRefused':
      return changeFile(draft, event.key, { state: 'refused', refusal: event.message });
    case 'stagingLost':
      return Object.entries(event.newIds).reduce(
        (next, [key, attachmentId]) => changeFile(next, key, { attachmentId, state: 'waiting' }),
        draft,
      );
    case 'removalDone':
      return markRemoval(draft, event.attachmentId, 'done');

    case 'submitBegan':
      return sync.state === 'linked' ? { ...become({ ...sync, state: 'unconfirmed' }), notice: null } : draft;
    case 'submitAccepted':
      return sync.state === 'unconfirmed' ? null : draft;
    case 'submitRefused':
      return sync.state === 'unconfirmed' ? become({ ...sync, state: 'linked' }) : draft;

    case 'noticeRaised':
      return sync.state === 'overtaken' ? draft : { ...draft, notice: { ...event.notice, seen: false } };
    case 'noticeSeen':
      return notice && !notice.seen ? { ...draft, notice: { ...notice, seen: true } } : draft;
    case 'noticeCleared':
      return { ...draft, notice: null };
  }
}
