import { statementPeriodProblems } from '@edloan/domain';
import { documentReply, publishFields } from '@edloan/domain/contract';
import { businessDay } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import type { Api } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import { Refusal, refuseIfProblems } from '../../platform/refusal';
import { storeThenRecord } from '../../platform/files/stored-files';
import { readUpload } from '../../platform/uploads/upload';
import { spendAllowance } from '../../platform/rate-limit';
import type { Services } from '../../platform/services';
import { raiseAlerts } from '../alerts/raise';
import { statementAlert } from './alerts';
import { lockLoan } from '../loans/access';
import { markChanged } from '../loans/revision';
import { FOLDER, recordDocument } from './records';

const notPdf = () => new Refusal('wrong_file_type', 'A statement must be a PDF');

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
      const upload = await readUpload(request).catch((error: Refusal) => {
        throw error.reply?.code === 'wrong_file_type' ? notPdf() : error;
      });
      if (upload.mime !== 'application/pdf') throw notPdf();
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
}
