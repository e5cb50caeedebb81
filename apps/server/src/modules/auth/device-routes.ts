import { SESSION_IDLE_MS } from '@edloan/domain';
import {
  deviceBody,
  deviceListReply,
  deviceReply,
  doneReply,
  idParams,
  type Device,
} from '@edloan/domain/contract';
import { and, desc, eq, ne } from 'drizzle-orm';
import { DONE, type Api, type Caller } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import { wholeList } from '../../platform/http/paging';
import { notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Activity } from './activity';
import { sessions } from './tables';

/** A device is a live session, described by the phone that holds it. */
export function deviceRoutes(api: Api, services: Services, activity: Activity): void {
  const { db, clock } = services;
  const ownedBy = (caller: Caller) => eq(sessions.customer_id, caller.id);

  function present(row: typeof sessions.$inferSelect, caller: Caller): Device {
    const { id, customer_id, device_id, platform, push_token } = row;
    const last_seen = new Date(activity.lastSeen(id, row.last_seen)).toISOString();
    return { id, customer_id, device_id, platform, push_token, last_seen, current: id === caller.sessionId };
  }

  api.get(
    '/devices',
    { schema: { summary: 'The devices signed in', response: { 200: deviceListReply } } },
    async ({ caller }) => {
      const rows = await db.select().from(sessions).where(ownedBy(caller)).orderBy(desc(sessions.last_seen));
      const idleSince = clock.now().getTime() - SESSION_IDLE_MS;
      const live = rows.filter((row) => activity.lastSeen(row.id, row.last_seen) > idleSince);
      return wholeList(live.map((row) => present(row, caller)));
    },
  );

  api.post(
    '/devices',
    {
      schema: { summary: "Describe this session's device", body: deviceBody, response: { 201: deviceReply } },
    },
    async (request, reply) => {
      const { caller, body } = request;
      const device = await writeOnce(services, request, async (tx) => {
        const earlier = and(
          ownedBy(caller),
          eq(sessions.device_id, body.device_id),
          ne(sessions.id, caller.sessionId),
        );
        await tx.delete(sessions).where(earlier);
        const [row] = await tx
          .update(sessions)
          .set(body)
          .where(eq(sessions.id, caller.sessionId))
          .returning();
        if (!row) throw notFound();
        return present(row, caller);
      });
      return reply.code(201).send(device);
    },
  );

  api.delete(
    '/devices/:id',
    { schema: { summary: 'Sign a device out', params: idParams, response: { 200: doneReply } } },
    (request) =>
      writeOnce(services, request, async (tx) => {
        const theirs = and(ownedBy(request.caller), eq(sessions.id, request.params.id));
        const ended = await tx.delete(sessions).where(theirs).returning({ id: sessions.id });
        if (ended.length === 0) throw notFound();
        return DONE;
      }),
  );
}
