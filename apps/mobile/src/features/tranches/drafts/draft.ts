import type { RequestFields, TrancheStatus } from '@edloan/domain';
import type { Attachment, Tranche } from '@edloan/domain/contract';

import type { StoredFile } from '@/shared/lib/storage';

import { changedFields, fieldsOf, readTyped, type TypedFields, typedFrom } from './typedFields';

/** Drafts outlive an update of the app. To change their shape, raise this and convert the old ones on reading. */
export const DRAFT_FORMAT = 1;

/** Its `key` is also the idempotency key of its upload. */
export interface DraftFile extends StoredFile {
  /** False for one that was attached on another device. */
  onPhone: boolean;
  /** An upload was begun, so the server may hold it even with no `attachmentId`. */
  tried: boolean;
  attachmentId: string | null;
}

/** The request as the server last showed it. */
export interface ServerCopy {
  id: string;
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

export interface Draft {
  format: typeof DRAFT_FORMAT;
  /** Made on this phone, or the server's id where the request began elsewhere. */
  id: string;
  loanId: string;
  /** Null until the user changes something. Such a draft is not stored. */
  editedAt: number | null;
  typed: TypedFields;
  files: DraftFile[];
  /** Removed here, and perhaps still on the server. */
  removedFiles: DraftFile[];
  server: ServerCopy | null;
  pending: PendingWrite | null;
  /** Submit was sent, and no answer came. */
  unconfirmed: boolean;
}

export const blankDraft = (id: string, loanId: string): Draft => ({
  format: DRAFT_FORMAT,
  id,
  loanId,
  editedAt: null,
  typed: typedFrom({ payee_type: 'institution' }),
  files: [],
  removedFiles: [],
  server: null,
  pending: null,
  unconfirmed: false,
});

export function copyOf(request: Tranche): ServerCopy {
  const { id, version, status, remark } = request;
  return { id, version, status, remark, fields: fieldsOf(request) };
}

export const fileOf = ({ id, file_name, mime, size_bytes }: Attachment): DraftFile => ({
  key: id,
  name: file_name,
  mime,
  size: size_bytes,
  onPhone: false,
  tried: true,
  attachmentId: id,
});

export const draftOf = (request: Tranche & { attachments?: Attachment[] }): Draft => ({
  ...blankDraft(request.id, request.loan_id),
  typed: typedFrom(request),
  files: request.attachments?.map(fileOf) ?? [],
  server: copyOf(request),
});

export const unsentFields = ({ server, typed }: Draft) =>
  server ? changedFields(readTyped(typed).fields, server.fields) : [];

export const unsentFiles = ({ files }: Pick<Draft, 'files'>) => files.filter((file) => !file.attachmentId);
