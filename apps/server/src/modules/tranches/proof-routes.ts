import { MAX_ATTACHMENTS } from '@edloan/domain';
import { attachmentReply, doneReply, idParams } from '@edloan/domain/contract';
import { and, eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/database';
import { DONE, type Api } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import { discardFiles, storeThenRecord } from '../../platform/files/stored-files';
import { readUpload } from '../../platform/uploads/upload';
import { spendAllowance } from '../../platform/rate-limit';
import { notFound, Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { raiseAlerts } from '../alerts/raise';
import { markChanged } from '../loans/revision';
import { findRequest, lockRequest, wrongState, type LockedRequest } from './access';
import { proofAlert, removeProofAlerts } from './alerts';
import { presentAttachment } from './present';
import { attachments, tranches } from './tables';

const isProof = eq(attachments.kind, 'proof');
const countProofs = (tx: Db, trancheId: string) =>
  tx.$count(attachments, and(eq(attachments.tranche_id, trancheId), isProof));

/** A new version tells a phone that its saved copy of the request has fallen behind. */
async function markProofsChanged(tx: Db, { loan, tranche }: LockedRequest, now: Date) {
  await tx
    .update(tranches)
    .set({ version: tranche.version + 1, updated_at: now })
    .where(eq(tranches.id, tranche.id));
  await markChanged(tx, loan);
}

/** Proof that a request was paid, such as a bank's advice. It is downloaded as any attachment is. */
export function proofRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.post(
    '/staff/tranches/:id/proof',
    {
      schema: {
        summary: 'Add proof of a payout: a PDF, JPEG or PNG, sent as the multipart field "file"',
        params: idParams,
        response: { 201: attachmentReply },
      },
    },
    async (request, reply) => {
      const { caller } = request;
      const { id: tranche_id } = await findRequest(db, caller, request.params.id, 'decide');
      await spendAllowance(db, 'uploads', caller.id, clock.now());
      const upload = await readUpload(request);

      const record = (file_key: string) => async (tx: Db, now: Date) => {
        const locked = await lockRequest(tx, caller, tranche_id, 'decide');
        if (locked.tranche.status !== 'disbursed')
          throw wrongState(locked.tranche, 'it has no payout to prove');
        if ((await countProofs(tx, tranche_id)) >= MAX_ATTACHMENTS)
          throw new Refusal('too_many_files', `A payout can have at most ${MAX_ATTACHMENTS} proofs`);

        const file = { file_key, file_name: upload.name, mime: upload.mime, size_bytes: upload.size };
        const row = { ...file, tranche_id, kind: 'proof', uploaded_at: now } as const;
        const proof = onlyRow(await tx.insert(attachments).values(row).returning());
        await raiseAlerts(tx, [proofAlert(locked.loan, locked.tranche)], now);
        await markProofsChanged(tx, locked, now);
        return presentAttachment(proof);
      };
      const proof = await storeThenRecord(services, { ...upload, folder: 'attachments' }, (key) =>
        writeOnce(services, request, record(key), upload.digest),
      );
      return reply.code(201).send(proof);
    },
  );

  api.delete(
    '/staff/proofs/:id',
    {
      schema: {
        summary: 'Withdraw a proof that was added by mistake',
        params: idParams,
        response: { 200: doneReply },
      },
    },
    async (request) => {
      const fileKey = await writeOnce(services, request, async (tx, now) => {
        const thisProof = and(eq(attachments.id, request.params.id), isProof);
        const [proof] = await tx.select().from(attachments).where(thisProof);
        if (!proof) throw notFound();
        const locked = await lockRequest(tx, request.caller, proof.tranche_id, 'decide');
        await tx.delete(attachments).where(thisProof);
        if ((await countProofs(tx, proof.tranche_id)) === 0)
          await removeProofAlerts(tx, locked.loan, locked.tranche);
        await markProofsChanged(tx, locked, now);
        return proof.file_key;
      });
      await discardFiles(services, [fileKey]);
      return DONE;
    },
  );
}
