import { documentFileName, statementPeriodProblems, type StatementPeriod } from '@edloan/domain';
import {
  documentBody,
  documentListQuery,
  documentListReply,
  documentReply,
  idParams,
  type DocumentBody,
} from '@edloan/domain/contract';
import { and, desc, eq, lt } from 'drizzle-orm';
import { businessDay } from '../../platform/clock';
import type { Db } from '../../platform/database/database';
import { storeThenRecord } from '../../platform/files/stored-files';
import type { Api } from '../../platform/http/api';
import { sendStoredFile } from '../../platform/http/download';
import { writeOnce } from '../../platform/http/idempotency';
import { PAGE_SIZE, pageOf, readSerialCursor } from '../../platform/http/paging';
import { notFound, Refusal, refuseIfProblems } from '../../platform/refusal';
import { spendAllowance } from '../../platform/rate-limit';
import type { Services } from '../../platform/services';
import { openWorkerPool } from '../../platform/worker-pool';
import { findLoan } from '../loans/access';
import { removeSurplusDocuments } from './expiry';
import { printJobFor, type PrintJob } from './print-job';
import { FOLDER, presentDocument, recordDocument } from './records';
import { documents } from './tables';

const missing = (field: keyof StatementPeriod, message: string) =>
  new Refusal('invalid', message, { fields: { [field]: message } });

function periodOf({ kind, period_from, period_to }: DocumentBody, now: Date): StatementPeriod | null {
  if (kind !== 'statement') return null;
  if (!period_from) throw missing('period_from', 'Give the start date of the statement');
  if (!period_to) throw missing('period_to', 'Give the end date of the statement');
  const period = { period_from, period_to };
  refuseIfProblems(statementPeriodProblems(period, businessDay(now)));
  return period;
}

export function documentRoutes(api: Api, services: Services): void {
  const { db, files, clock } = services;
  const printer = openWorkerPool<PrintJob, Uint8Array>('pdf', 'documents');
  api.addHook('onClose', printer.close);

  api.get(
    '/loans/:id/documents',
    {
      schema: {
        summary: "A loan's documents, newest first",
        params: idParams,
        querystring: documentListQuery,
        response: { 200: documentListReply },
      },
    },
    async ({ caller, params, query }) => {
      const loan = await findLoan(db, caller, params.id);
      const after = readSerialCursor(query.cursor);
      const rows = await db
        .select()
        .from(documents)
        .where(
          and(
            eq(documents.loan_id, loan.id),
            query.published && eq(documents.published, query.published === 'true'),
            after === undefined ? undefined : lt(documents.serial, after),
          ),
        )
        .orderBy(desc(documents.serial))
        .limit(PAGE_SIZE + 1);
      return pageOf(rows, (row) => row.serial, presentDocument);
    },
  );

  api.post(
    '/loans/:id/documents',
    {
      schema: {
        summary: 'Make a statement or the amortisation schedule as a PDF',
        params: idParams,
        body: documentBody,
        response: { 201: documentReply },
      },
    },
    async (request, reply) => {
      const now = clock.now();
      const loan = await findLoan(db, request.caller, request.params.id);
      const period = periodOf(request.body, now);
      await spendAllowance(db, 'documents', request.caller.id, now);
      const bytes = await printer.run(request.caller.id, await printJobFor(services, loan, period, now));

      const row = { loan_id: loan.id, size_bytes: bytes.length, published: false, generated_at: now };
      const record = (file_key: string) => (tx: Db) => recordDocument(tx, period, { ...row, file_key });
      const file = { content: [Buffer.from(bytes)], size: bytes.length, mime: 'application/pdf' };
      const document = await storeThenRecord(services, { ...file, folder: FOLDER, extension: 'pdf' }, (key) =>
        writeOnce(services, request, record(key)),
      );
      await removeSurplusDocuments(services, loan.id);
      return reply.code(201).send(document);
    },
  );

  api.get(
    '/documents/:id/file',
    { schema: { summary: 'Download a document', params: idParams } },
    async ({ caller, params }, reply) => {
      const [row] = await db.select().from(documents).where(eq(documents.id, params.id));
      if (!row) throw notFound();
      await findLoan(db, caller, row.loan_id);
      return sendStoredFile(reply, files, {
        ...row,
        file_name: documentFileName(presentDocument(row)),
        mime: 'application/pdf',
      });
    },
  );
}
