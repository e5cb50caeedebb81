import { MAX_ATTACHMENTS } from '@edloan/domain';
import type { SubmitBody } from '@edloan/domain/contract';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import type { Caller } from '../../platform/http/api';
import { refuseFile } from '../../platform/uploads/upload';
import { Refusal } from '../../platform/refusal';
import { editRequest } from './drafts';
import { submitRequest } from './moves';
import { attachments } from './tables';

type Changes = NonNullable<SubmitBody['changes']>;

/** Gives the keys of the files that go: those detached, and those staged but not attached. */
async function changeFiles(tx: Db, trancheId: string, { attach = [], detach = [] }: Changes) {
  const files = await tx
    .select()
    .from(attachments)
    .where(and(eq(attachments.tranche_id, trancheId), ne(attachments.kind, 'proof')));
  const kept = files.filter(
    ({ id, kind }) => attach.includes(id) || (kind === 'document' && !detach.includes(id)),
  );
  if (!attach.every((id) => kept.some((file) => file.id === id))) {
    throw new Refusal('attachment_gone', 'One of the files is no longer here. Upload it again');
  }
  if (kept.length > MAX_ATTACHMENTS) throw refuseFile('too_many_files');

  const dropped = files.filter((file) => !kept.includes(file));
  const droppedIds = dropped.map(({ id }) => id);
  await tx.update(attachments).set({ kind: 'document' }).where(inArray(attachments.id, attach));
  await tx.delete(attachments).where(inArray(attachments.id, droppedIds));
  return dropped.map(({ file_key }) => file_key);
}

/**
 * Makes the changes that came with a submit, then submits. They share the transaction, so a refusal leaves the
 * request as it was. `droppedFiles` are to be removed from the store once it has committed.
 */
export async function submitWithChanges(tx: Db, caller: Caller, id: string, body: SubmitBody, now: Date) {
  const { changes, note } = body;
  if (!changes) return { tranche: await submitRequest(tx, caller, id, body, now), droppedFiles: [] };

  // The edit takes the lock, and checks the caller, the state and the version.
  const { version } = await editRequest(tx, caller, id, { ...changes.fields, version: body.version }, now);
  const droppedFiles = await changeFiles(tx, id, changes);
  return { tranche: await submitRequest(tx, caller, id, { version, note }, now), droppedFiles };
}
