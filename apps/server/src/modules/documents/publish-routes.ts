import { statementPeriodProblems } from '@edloan/domain';
import { documentReply, doneReply, idParams, publishFields } from '@edloan/domain/contract';
import { and, eq } from 'drizzle-orm';
import { businessDay } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { DONE, type Api } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import { notFound, Refusal, refuseIfProblems } from '../../platform/refusal';
import { discardFiles, storeThenRecord } from '../../platform/files/stored-files';
import { readUpload, refuseFile } from '../../platform/uploads/upload';
import { spendAllowance } from '../../platform/rate-limit';
import type { Services } from '../../platform/services';
import { raiseAlerts } from '../alerts/raise';
import { removeStatementAlerts, statementAlert } from './alerts';
import { lockLoan } from '../loans/access';
import { markChanged } from '../loans/revision';
import { FOLDER, recordDocument } from './records';
import { documents } from './tables';

/** The usual words are for a borrower's attachment. */
const FOR_STAFF: Record<string, string> = {
  wrong_file_type: 'A statement must be a PDF',
  password_protected_pdf:
    'This PDF needs a password, so the borrower cannot open it in the app. Publish a copy without one',
  too_complex_pdf: 'This PDF takes too much work to open. Print it to a new PDF, and publish that',
};

function rewordForStaff(error: unknown): never {
  const message = error instanceof Refusal && FOR_STAFF[error.reply.code];
  throw message ? new Refusal(error.reply.code, message) : error;
}

function readFields(fields: unknown, now: Date) {
  const { data, error } = publishFields.safeParse(fields);
  refuseIfProblems(
    data
      ? statementPeriodProblems(data, businessDay(now))
      : Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message])),
  );
  return publishFields.parse(fields);
}

export function publishRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  api.post(
    '/staff/documents',
    {
      schema: {
        summary:
          'Publish a statement: multipart, with "loan_id", "period_from", "period_to" and a PDF as "file"',
        response: { 201: documentReply },
      },
    },
    async (request, reply) => {
      await spendAllowance(db, 'uploads', request.caller.id, clock.now());
      const upload = await readUpload(request).catch(rewordForStaff);
      if (upload.mime !== 'application/pdf') rewordForStaff(refuseFile('wrong_file_type'));
      const { loan_id, ...period } = readFields(upload.fields, clock.now());

      const record = (file_key: string) => async (tx: Db, now: Date) => {
        const loan = await lockLoan(tx, request.caller, loan_id, 'decide');
        const row = { loan_id, file_key, size_bytes: upload.size, published: true, generated_at: now };
        const document = await recordDocument(tx, period, row);
        await raiseAlerts(tx, [statementAlert(loan, document.id, period)], now);
        await markChanged(tx, loan);
        return document;
      };
      const published = await storeThenRecord(services, { ...upload, folder: FOLDER }, (key) =>
        writeOnce(services, request, record(key), [upload.digest, loan_id, period]),
      );
      return reply.code(201).send(published);
    },
  );

  api.delete(
    '/staff/documents/:id',
    { schema: { summary: 'Withdraw a published statement', params: idParams, response: { 200: doneReply } } },
    async (request) => {
      const fileKey = await writeOnce(services, request, async (tx) => {
        const statement = and(eq(documents.id, request.params.id), eq(documents.published, true));
        const [document] = await tx.select().from(documents).where(statement);
        if (!document) throw notFound();
        const loan = await lockLoan(tx, request.caller, document.loan_id, 'decide');
        await tx.delete(documents).where(statement);
        await removeStatementAlerts(tx, loan, document.id);
        await markChanged(tx, loan);
        return document.file_key;
      });
      await discardFiles(services, [fileKey]);
      return DONE;
    },
  );
}
