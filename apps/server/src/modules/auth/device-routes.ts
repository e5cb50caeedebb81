import {
  checkInBody,
  checkInReply,
  deviceBody,
  deviceListReply,
  deviceReply,
  doneReply,
  idParams,
  type Device,
} from '@edloan/domain/contract';
import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import { DONE, type Api, type Caller } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import { wholeList } from '../../platform/http/paging';
import { notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Activity } from './activity';
import { dropEarlierSessions, eraseReasonOf } from './devices';
import { signOutDevices } from './sign-out';
import { sessions, type SessionRow } from './tables';

/** A device is listed from sign-in to sign-out, idle or not, since it holds the customer's data all that time. */
export function deviceRoutes(api: Api, services: Services, activity: Activity): void {
  const { db } = services;
  const ownedBy = (caller: Caller) => and(eq(sessions.customer_id, caller.id), isNull(sessions.signed_out));

  function present(row: SessionRow, caller: Caller): Device {
    const { id, customer_id, device_id, platform, push_token } = row;
    const last_seen = new Date(activity.lastSeen(id, row.last_seen)).toISOString();
    return { id, customer_id, device_id, platform, push_token, last_seen, current: id === caller.sessionId };
  }

  api.get(
    '/devices',
    { schema: { summary: 'The devices signed in', response: { 200: deviceListReply } } },
    async ({ caller }) => {
      const rows = await db.select().from(sessions).where(ownedBy(caller)).orderBy(desc(sessions.last_seen));
      return wholeList(rows.map((row) => present(row, caller)));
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
        const [row] = await tx
          .update(sessions)
          .set(body)
          .where(eq(sessions.id, caller.sessionId))
          .returning();
        if (!row) throw notFound();
        await dropEarlierSessions(tx, row);
        return present(row, caller);
      });
      return reply.code(201).send(device);
    },
  );

  api.delete(
    '/devices/:id',
    {
      schema: {
        summary: "Sign a device out, and have it erase the customer's data",
        params: idParams,
        response: { 200: doneReply },
      },
    },
    (request) =>
      writeOnce(services, request, async (tx) => {
        const theirs = and(ownedBy(request.caller), eq(sessions.id, request.params.id));
        const reason = request.params.id === request.caller.sessionId ? 'by_user' : 'signed_out_elsewhere';
        if ((await signOutDevices(tx, theirs, reason)) === 0) throw notFound();
        return DONE;
      }),
  );

  // A locked or signed-out device has no token. It is known by two random ids: its own and the customer's.
  api.post(
    '/devices/check-in',
    {
      config: { public: true },
      schema: {
        summary: 'Report sign-outs made with no session, and learn whose data to erase',
        body: checkInBody,
        response: { 200: checkInReply },
      },
    },
    async ({ body }) => {
      const onDevice = (customerIds: string[]) =>
        and(eq(sessions.device_id, body.device_id), inArray(sessions.customer_id, customerIds));
      if (body.signed_out.length > 0) await signOutDevices(db, onDevice(body.signed_out), 'by_user');
      const rows = await db.select().from(sessions).where(onDevice(body.holds));
      const erase = rows.flatMap((row) => {
        const reason = eraseReasonOf(row);
        return reason ? [{ customer_id: row.customer_id, reason }] : [];
      });
      return { erase };
    },
  );
}
