import { isEditable } from '@edloan/domain';

import type { StoredFile } from '@/shared/lib/storage';

import {
  type Draft,
  DRAFT_FORMAT,
  type DraftFile,
  type PendingWrite,
  type ServerCopy,
  type Sync,
} from './draft';
import { fieldsOf, type TypedFields, typedFrom } from './typedFields';

type Format1File = StoredFile & { onPhone: boolean; tried: boolean; attachmentId: string | null };

interface Format1 extends Pick<Draft, 'id' | 'loanId' | 'editedAt'> {
  format: 1;
  /** Like its `server.fields`, this lacks the bank code and the reference. */
  typed: Partial<TypedFields>;
  files: Format1File[];
  removedFiles: Format1File[];
  server: Omit<ServerCopy, 'number'> | null;
  pending: PendingWrite | null;
  unconfirmed: boolean;
}

export type StoredDraft = Draft | Format1;

/** A pending write is kept to the letter, or the server would not know it for a repeat. */
function syncOf({ server: copy, pending: write, unconfirmed }: Format1): Sync {
  if (!copy) return write ? { state: 'creating', write } : { state: 'local' };
  const server = { ...copy, number: null, fields: fieldsOf(copy.fields) };
  if (!isEditable(server.status)) return { state: 'overtaken', server };
  if (unconfirmed) return { state: 'unconfirmed', server };
  // A Returned request now changes only at Resubmit.
  return write && server.status === 'draft'
    ? { state: 'saving', server, write }
    : { state: 'linked', server };
}

/** With its key as its id, an unanswered upload is repeated under the idempotency key that it first had. */
const upgradeFile = ({ tried, attachmentId, ...file }: Format1File): DraftFile => ({
  ...file,
  attachmentId: attachmentId ?? file.key,
  state: attachmentId ? 'attached' : 'waiting',
});

function fromFormat1(old: Format1): Draft {
  const sync = syncOf(old);
  const removedIds = old.removedFiles.flatMap(({ attachmentId }) => attachmentId ?? []);
  return {
    format: DRAFT_FORMAT,
    id: old.id,
    loanId: old.loanId,
    editedAt: old.editedAt,
    typed: { ...typedFrom({}), ...old.typed },
    note: '',
    files: old.files.map(upgradeFile),
    removals: Object.fromEntries(removedIds.map((id) => [id, 'due'])),
    sync,
    notice: sync.state === 'overtaken' ? { kind: 'overtaken', seen: true } : null,
  };
}

/** A stored draft in today's format. One written by a later release is left alone. */
export function upgradeDraft(stored: StoredDraft | undefined): Draft | undefined {
  if (stored?.format === 1) return fromFormat1(stored);
  return stored?.format === DRAFT_FORMAT ? stored : undefined;
}
