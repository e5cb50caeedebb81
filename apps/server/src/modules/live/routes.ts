import { liveQuery, liveReply } from '@edloan/domain/contract';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { LIVE_CHANNEL } from '../../platform/changes';
import { businessDay } from '../../platform/clock';
import { anyOfKeys, batchLookups } from '../../platform/database/batch';
import type { Api, Caller } from '../../platform/http/api';
import { PAGE_SIZE } from '../../platform/http/paging';
import { signInAgain } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { inboxOf, presentAlert, unreadOf } from '../alerts/inbox';
import { alerts } from '../alerts/tables';
import { eraseReasonOf } from '../auth/devices';
import { sessions } from '../auth/tables';
import { isPartyToLoan } from '../loans/party';
import { openWaitingRoom } from './waiting-room';

const SESSION_CUSTOMER = sql`sessions.customer_id`;

/**
 * A long poll. Its cursor sums up the caller's state, so a phone that was away catches up on its next call,
 * whichever server takes it, and no server keeps a queue.
 */
export async function liveRoute(api: Api, { db, clock, listen }: Services): Promise<void> {
  const room = openWaitingRoom();
  await listen(LIVE_CHANNEL, room.wake);
  api.addHook('preClose', async () => room.wake(null));

  const bySession = db
    .select({
      id: sessions.id,
      signed_out: sessions.signed_out,
      lastAlert:
        sql`(select coalesce(max(serial), 0) from alerts where customer_id = sessions.customer_id)`.mapWith(
          Number,
        ),
      unread:
        sql`(select count(*) from ${alerts} where ${unreadOf(SESSION_CUSTOMER, isPartyToLoan)})`.mapWith(
          Number,
        ),
      loans: sql<string | null>`(
        select left(md5(string_agg(loans.id || ' ' || revision, ' ' order by loans.id)), 16) from loans
        where sessions.customer_id in (customer_id, co_applicant_id))`,
    })
    .from(sessions)
    .where(eq(sessions.id, anyOfKeys('uuid')))
    .prepare('live_state');
  // An import, or a restart of the database, wakes a great many at once.
  const stateOfSession = batchLookups(bySession, (state, id) => state.id === id);

  async function readState(caller: Caller) {
    const [state] = await stateOfSession(caller.sessionId);
    // The device may have been signed out while it waited.
    if (!state || state.signed_out) throw signInAgain(state && eraseReasonOf(state));
    return {
      ...state,
      cursor: [state.lastAlert, state.unread, state.loans, businessDay(clock.now())].join('.'),
    };
  }

  api.get(
    '/live',
    {
      config: { background: true },
      schema: {
        summary: "Wait for a change to the caller's loans, requests or alerts",
        querystring: liveQuery,
        response: { 200: liveReply },
      },
    },
    async ({ caller, query }, reply) => {
      // In the room before reading, so that news in between is not missed.
      const { woken, leave } = room.enter(caller.id);
      reply.raw.once('close', leave);
      let state = await readState(caller);
      if (state.cursor === query.cursor) {
        await woken;
        if (!reply.raw.closed) state = await readState(caller);
      }
      leave();

      const seen = Number(/^\d{1,15}(?=\.)/.exec(query.cursor ?? '')?.[0] ?? state.lastAlert);
      const unseen = and(
        inboxOf(caller.id, isPartyToLoan),
        gt(alerts.serial, seen),
        sql`${alerts.serial} <= ${state.lastAlert}`,
      );
      const rows =
        seen < state.lastAlert
          ? await db.select().from(alerts).where(unseen).orderBy(desc(alerts.serial)).limit(PAGE_SIZE)
          : [];
      return { cursor: state.cursor, unread_count: state.unread, alerts: rows.reverse().map(presentAlert) };
    },
  );
}
