import { fileProblem } from '@edloan/domain';
import { attachmentFields, attachmentReply, doneReply, idParams } from '@edloan/domain/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { DONE, type Api } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import { notFound, Refusal, refuseIfProblems } from '../../platform/refusal';
import { discardFiles, storeThenRecord } from '../../platform/files/stored-files';
import { sendStoredFile } from '../../platform/http/download';
import { readUpload, refuseFile } from '../../platform/uploads/upload';
import { spendAllowance } from '../../platform/rate-limit';
import type { Services } from '../../platform/services';
import { checkEditable, findRequest, lockRequest } from './access';
import { attachmentsOf, presentAttachment } from './present';
import { makeRoomToStage } from './staging';
import { attachments } from './tables';

async function findAttachment(db: Db, id: string) {
  const [row] = await db.select().from(attachments).where(eq(attachments.id, id));
  if (!row || row.kind === 'staged') throw notFound();
  return row;
}

function readFields(fields: unknown) {
  const issues = attachmentFields.safeParse(fields).error?.issues ?? [];
  refuseIfProblems(Object.fromEntries(issues.map(({ path, message }) => [path[0], message])));
  const { id, staged } = attachmentFields.parse(fields);
  return { id, kind: staged === 'true' ? 'staged' : 'document' } as const;
}

async function checkRoom(tx: Db, trancheId: string): Promise<void> {
  const problem = fileProblem({}, (await attachmentsOf(tx, trancheId)).length);
  if (problem) throw refuseFile(problem);
}

export function attachmentRoutes(api: Api, services: Services): void {
  const { db, files, clock } = services;

  api.post(
    '/tranches/:id/attachments',
    {
      schema: {
        summary: 'Attach a PDF, JPEG or PNG, sent as the multipart field "file"',
        description:
          'The optional field "id" is a UUID for the attachment. With "staged" set to true, the file is held back until a submit names it in changes.attach.',
        params: idParams,
        response: { 201: attachmentReply },
      },
    },
    async (request, reply) => {
      const { caller } = request;
      const { id: tranche_id } = await findRequest(db, caller, request.params.id, 'borrow');
      await spendAllowance(db, 'uploads', caller.id, clock.now());
      const upload = await readUpload(request);
      const { id, kind } = readFields(upload.fields);

      const record = (file_key: string) => async (tx: Db, now: Date) => {
        checkEditable((await lockRequest(tx, caller, tranche_id, 'borrow')).tranche);
        await (kind === 'staged' ? makeRoomToStage : checkRoom)(tx, tranche_id);
        const row = {
          id,
          kind,
          tranche_id,
          file_key,
          file_name: upload.name,
          mime: upload.mime,
          size_bytes: upload.size,
          uploaded_at: now,
        };
        const [saved] = await tx.insert(attachments).values(row).onConflictDoNothing().returning();
        if (!saved) throw new Refusal('id_taken', 'An attachment with this id exists already');
        return presentAttachment(saved);
      };
      const attachment = await storeThenRecord(services, { ...upload, folder: 'attachments' }, (key) =>
        writeOnce(services, request, record(key), upload.digest),
      );
      return reply.code(201).send(attachment);
    },
  );

  api.get(
    '/attachments/:id/file',
    { schema: { summary: 'Download an attachment', params: idParams } },
    async ({ caller, params }, reply) => {
      const attachment = await findAttachment(db, params.id);
      await findRequest(db, caller, attachment.tranche_id);
      return sendStoredFile(reply, files, attachment);
    },
  );

  api.delete(
    '/attachments/:id',
    { schema: { summary: 'Remove an attachment', params: idParams, response: { 200: doneReply } } },
    async (request) => {
      const fileKey = await writeOnce(services, request, async (tx) => {
        const { id, tranche_id, file_key } = await findAttachment(tx, request.params.id);
        checkEditable((await lockRequest(tx, request.caller, tranche_id, 'borrow')).tranche);
        await tx.delete(attachments).where(eq(attachments.id, id));
        return file_key;
      });
      await discardFiles(services, [fileKey]);
      return DONE;
    },
  );
}
