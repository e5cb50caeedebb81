import { randomBytes } from 'node:crypto';
import { referenceKey } from '@edloan/domain';
import {
  accountEventBody,
  accountEventListReply,
  accountEventReply,
  day,
  idParams,
  pageQuery,
  type AccountEvent,
} from '@edloan/domain/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { onlyRow } from '../../platform/database/database';
import type { Api } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import { PAGE_SIZE, pageOf, readCursor } from '../../platform/http/paging';
import type { Services } from '../../platform/services';
import { lockLoan, reachLoan } from '../loans/access';
import { amendLoan } from './ledger';
import { accountEvents } from './tables';

function presentEvent({ position, at, ...event }: typeof accountEvents.$inferSelect): AccountEvent {
  return { ...event, at: at.toISOString() };
}

const eventCursor = z.tuple([day, z.int32()]);

export function ledgerRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/loans/:id/account-events',
    {
      schema: {
        summary: "A loan's account activity, newest first",
        params: idParams,
        querystring: pageQuery,
        response: { 200: accountEventListReply },
      },
    },
    async ({ caller, params, query }) => {
      const loan = await reachLoan(db, caller, params.id);
      const after = readCursor(query.cursor, eventCursor);
      const { date, position } = accountEvents;
      const rows = await db
        .select()
        .from(accountEvents)
        .where(
          and(
            eq(accountEvents.loan_id, loan.id),
            after && sql`(${date}, ${position}) < (${after[0]}, ${after[1]})`,
          ),
        )
        .orderBy(desc(date), desc(position))
        .limit(PAGE_SIZE + 1);
      return pageOf(rows, (row) => [row.date, row.position], presentEvent);
    },
  );

  api.post(
    '/staff/account-events',
    {
      schema: {
        summary: 'Post a payment, bounce, charge or payout',
        body: accountEventBody,
        response: { 201: accountEventReply },
      },
    },
    async (request, reply) => {
      const { loan_id, kind, amount, date, narration, reverses } = request.body;
      const reference = request.body.reference || `POST-${randomBytes(6).toString('hex').toUpperCase()}`;
      const event = { kind, amount, date, reference, narration: narration ?? '', reverses: reverses || null };
      const posted = await writeOnce(services, request, async (tx, now) => {
        const loan = await lockLoan(tx, request.caller, loan_id, 'decide');
        await amendLoan(tx, loan, { events: [event] }, now);
        const before = loan.events ?? [];
        const repeatOf = before.findIndex(
          (known) => referenceKey(known.reference) === referenceKey(reference),
        );
        const itsRow = and(
          eq(accountEvents.loan_id, loan.id),
          eq(accountEvents.position, repeatOf < 0 ? before.length : repeatOf),
        );
        return presentEvent(onlyRow(await tx.select().from(accountEvents).where(itsRow)));
      });
      return reply.code(201).send(posted);
    },
  );
}
