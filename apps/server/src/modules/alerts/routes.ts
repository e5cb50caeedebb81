import {
  alertListReply,
  alertPrefs,
  alertPrefsReply,
  markReadBody,
  pageQuery,
  unreadReply,
} from '@edloan/domain/contract';
import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import { announceChange } from '../../platform/changes';
import { onlyRow } from '../../platform/database/database';
import type { Api } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import { PAGE_SIZE, pageOf, readSerialCursor } from '../../platform/http/paging';
import type { Services } from '../../platform/services';
import { changePreferences } from '../customers/preferences';
import { customers } from '../customers/tables';
import { presentAlert, unreadOf } from './inbox';
import { alerts } from './tables';

export function alertRoutes(api: Api, services: Services): void {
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
        .where(and(eq(alerts.customer_id, caller.id), after ? lt(alerts.serial, after) : undefined))
        .orderBy(desc(alerts.serial))
        .limit(PAGE_SIZE + 1);
      return {
        ...pageOf(rows, (row) => row.serial, presentAlert),
        unread_count: await db.$count(alerts, unreadOf(caller.id)),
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
          .where(and(unreadOf(caller.id), body.ids && inArray(alerts.id, body.ids)));
        await announceChange(tx, [caller.id]);
        return { unread_count: await tx.$count(alerts, unreadOf(caller.id)) };
      }),
  );

  api.get(
    '/alert-prefs',
    { schema: { summary: 'Alert settings', response: { 200: alertPrefsReply } } },
    async ({ caller }) =>
      onlyRow(
        await db
          .select({
            customer_id: customers.id,
            due_days: customers.remind_days,
            activity: customers.alert_on_activity,
            tranche: customers.alert_on_tranche,
          })
          .from(customers)
          .where(eq(customers.id, caller.id)),
      ),
  );

  api.put(
    '/alert-prefs',
    { schema: { summary: 'Change alert settings', body: alertPrefs, response: { 200: alertPrefsReply } } },
    (request) =>
      writeOnce(services, request, async (tx) => {
        const { caller, body } = request;
        const settings = {
          remind_days: body.due_days,
          alert_on_activity: body.activity,
          alert_on_tranche: body.tranche,
        };
        await changePreferences(tx, caller.id, settings);
        return { customer_id: caller.id, ...body };
      }),
  );
}
