import { alertListReply, markReadBody, pageQuery, unreadReply } from '@edloan/domain/contract';
import { and, desc, inArray, lt } from 'drizzle-orm';
import { announceChange } from '../../platform/changes';
import type { Api } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import { PAGE_SIZE, pageOf, readSerialCursor } from '../../platform/http/paging';
import type { Services } from '../../platform/services';
import { inboxOf, presentAlert, unreadOf, type PartyTest } from './inbox';
import { alerts } from './tables';

export function alertRoutes(api: Api, services: Services, isParty: PartyTest): void {
  const { db } = services;

  api.get(
    '/alerts',
    {
      schema: {
        summary: 'The inbox, newest first',
        querystring: pageQuery,
        response: { 200: alertListReply },
      },
    },
    async ({ caller, query }) => {
      const after = readSerialCursor(query.cursor);
      const rows = await db
        .select()
        .from(alerts)
        .where(and(inboxOf(caller.id, isParty), after ? lt(alerts.serial, after) : undefined))
        .orderBy(desc(alerts.serial))
        .limit(PAGE_SIZE + 1);
      return {
        ...pageOf(rows, (row) => row.serial, presentAlert),
        unread_count: await db.$count(alerts, unreadOf(caller.id, isParty)),
      };
    },
  );

  api.post(
    '/alerts/read',
    {
      schema: { summary: 'Mark alerts as read', body: markReadBody, response: { 200: unreadReply } },
      // Every field is optional, so the body is too.
      preValidation: async (request) => {
        if (request.body === undefined) request.body = {};
      },
    },
    (request) =>
      writeOnce(services, request, async (tx) => {
        const { caller, body } = request;
        await tx
          .update(alerts)
          .set({ read: true })
          .where(and(unreadOf(caller.id, isParty), body.ids && inArray(alerts.id, body.ids)));
        await announceChange(tx, [caller.id]);
        return { unread_count: await tx.$count(alerts, unreadOf(caller.id, isParty)) };
      }),
  );
}
