import { OPEN_STATUSES } from '@edloan/domain';
import {
  day,
  decisionBody,
  exportQuery,
  idParams,
  queueQuery,
  queueReply,
  trancheDetailReply,
} from '@edloan/domain/contract';
import contentDisposition from 'content-disposition';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { businessDay } from '../../platform/clock';
import type { Api } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import { PAGE_SIZE, pageOf, readCursor } from '../../platform/http/paging';
import type { Services } from '../../platform/services';
import { customers } from '../customers/tables';
import { loans } from '../loans/tables';
import { exportRequests } from './export';
import { decideRequest } from './moves';
import { detailOf, journalsFor, presentRequest } from './present';
import { tranches } from './tables';

const queueCursor = z.tuple([day, z.int()]);

export function queueRoutes(api: Api, services: Services): void {
  api.get(
    '/staff/tranches',
    {
      schema: {
        summary: 'The queue, soonest needed-by first',
        querystring: queueQuery,
        response: { 200: queueReply },
      },
    },
    async ({ query }) => {
      const { status, needed_by, serial } = tranches;
      const after = readCursor(query.cursor, queueCursor);
      const rows = await services.db
        .select({
          tranche: tranches,
          loan_number: loans.loan_number,
          borrower_name: customers.name,
          borrower_customer_id: customers.customer_id,
        })
        .from(tranches)
        .innerJoin(loans, eq(loans.id, tranches.loan_id))
        .innerJoin(customers, eq(customers.id, loans.customer_id))
        .where(
          and(
            query.status ? eq(status, query.status) : inArray(status, OPEN_STATUSES),
            ne(status, 'draft'),
            after && sql`(${needed_by}, ${serial}) > (${after[0]}, ${after[1]})`,
          ),
        )
        .orderBy(needed_by, serial)
        .limit(PAGE_SIZE + 1);
      const journals = await journalsFor(
        services.db,
        rows.map((row) => row.tranche),
      );
      return pageOf(
        rows,
        ({ tranche }) => [tranche.needed_by, tranche.serial],
        ({ tranche, ...borrower }) => ({
          ...presentRequest(tranche, journals.get(tranche.loan_id)),
          ...borrower,
        }),
      );
    },
  );

  api.get(
    '/staff/tranches/export',
    { schema: { summary: 'The CSV file that `edloan export requests` writes', querystring: exportQuery } },
    async ({ query }, reply) => {
      const file = await exportRequests(services.db, query, services.clock.now());
      const name = `requests-${query.status}-${businessDay(services.clock.now())}.csv`;
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', contentDisposition(name))
        .send(file);
    },
  );

  api.post(
    '/staff/tranches/:id/status',
    {
      schema: {
        summary: 'Decide on a request',
        params: idParams,
        body: decisionBody,
        response: { 200: trancheDetailReply },
      },
    },
    (request) =>
      writeOnce(services, request, async (tx, now) =>
        detailOf(
          tx,
          await decideRequest(tx, request.caller, request.params.id, request.body, now),
          request.caller,
        ),
      ),
  );
}
