import type { RequestFields, TrancheStatus } from '@edloan/domain';
import type { Attachment, Tranche } from '@edloan/domain/contract';

import type { StoredFile } from '@/shared/lib/storage';

import { changedFields, fieldsOf, readTyped, type TypedFields, typedFrom } from './typedFields';

/** Drafts outlive an update of the app. To change their shape, raise this and convert the old ones in upgrade.ts. */
export const DRAFT_FORMAT = 2;

export interface DraftFile extends StoredFile {
  /** False for one that was attached on another device. */
  onPhone: boolean;
  /** Chosen here before the upload, so the file can be named exactly even if the reply is lost. */
  attachmentId: string;
  /** `staged`: uploaded for a Returned request, which takes it in at Resubmit. */
  state: 'waiting' | 'refused' | 'staged' | 'attached';
  /** What the server has against a refused file. */
  refusal?: string;
}

/** The request as the server last showed it. */
export interface ServerCopy {
  id: string;
  number: string | null;
  version: number;
  status: TrancheStatus;
  remark: string | null;
  fields: RequestFields;
}

/** A write that creates or edits the server's copy, saved before its first try and repeated until answered. */
export interface PendingWrite {
  key: string;
  fields: RequestFields;
}

/** How a draft stands with the server. transition.ts has the moves between these states. */
export type Sync =
  /** Only this phone has it. */
  | { state: 'local'; server?: undefined }
  /** The write that creates the server's copy has had no answer yet. */
  | { state: 'creating'; server?: undefined; write: PendingWrite }
  /** The server has a copy, and no write is in doubt. */
  | { state: 'linked'; server: ServerCopy }
  /** An edit of the server's copy has had no answer yet. */
  | { state: 'saving'; server: ServerCopy; write: PendingWrite }
  /** Submit has had no answer yet. */
  | { state: 'unconfirmed'; server: ServerCopy }
  /** It was submitted without changes that were made here. */
  | { state: 'overtaken'; server: ServerCopy };

/** Something that she must be told, kept with the draft in case the form is closed or the app is killed. */
export interface DraftNotice {
  kind: 'notSent' | 'refused' | 'unconfirmed' | 'changed' | 'filesLost' | 'overtaken' | 'photosRecovered';
  seen: boolean;
  /** The server's words for a refusal, whole and by field. */
  message?: string;
  fields?: Record<string, string>;
}

export interface Draft {
  format: typeof DRAFT_FORMAT;
  /** Made on this phone, or the server's id where the request began elsewhere. */
  id: string;
  loanId: string;
  /** Null until the user changes something. Such a draft is not stored. */
  editedAt: number | null;
  typed: TypedFields;
  /** Goes to the lender with the submit. */
  note: string;
  files: DraftFile[];
  /** By attachment id. `due`: the server may still have it. An upload can land late, so none is forgotten. */
  removals: Record<string, 'due' | 'done'>;
  sync: Sync;
  notice: DraftNotice | null;
}

export const blankDraft = (id: string, loanId: string): Draft => ({
  format: DRAFT_FORMAT,
  id,
  loanId,
  editedAt: null,
  typed: typedFrom({ payee_type: 'institution' }),
  note: '',
  files: [],
  removals: {},
  sync: { state: 'local' },
  notice: null,
});

export function copyOf(tranche: Tranche): ServerCopy {
  const { id, number, version, status, remark } = tranche;
  return { id, number, version, status, remark, fields: fieldsOf(tranche) };
}

export const fileOf = ({ id, file_name, mime, size_bytes }: Attachment): DraftFile => ({
  key: id,
  name: file_name,
  mime,
  size: size_bytes,
  onPhone: false,
  attachmentId: id,
  state: 'attached',
});

export const draftOf = (tranche: Tranche & { attachments?: Attachment[] }): Draft => ({
  ...blankDraft(tranche.id, tranche.loan_id),
  typed: typedFrom(tranche),
  files: tranche.attachments?.map(fileOf) ?? [],
  sync: { state: 'linked', server: copyOf(tranche) },
});

/** It holds edits to a request that the lender has seen. Those reach the request only with a Resubmit. */
export const isRevision = ({ sync }: Draft) => sync.server !== undefined && sync.server.status !== 'draft';

export const isUploaded = ({ state }: DraftFile) => state === 'staged' || state === 'attached';

export const dueRemovals = ({ removals }: Draft) =>
  Object.keys(removals).filter((id) => removals[id] === 'due');

export const unsentFields = ({ sync, typed }: Draft) =>
  changedFields(readTyped(typed), sync.server?.fields ?? fieldsOf({}));

/** Whether the server has something to be told or asked. Uploads go their own way. */
export function needsSync(draft: Draft): boolean {
  const { state } = draft.sync;
  if (draft.editedAt === null || state === 'overtaken') return false;
  if (state !== 'linked') return true;
  return !isRevision(draft) && unsentFields(draft).length + dueRemovals(draft).length > 0;
}
