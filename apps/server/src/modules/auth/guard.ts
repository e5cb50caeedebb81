import { INDIA_ZONE, SESSION_IDLE_MS } from '@edloan/domain';
import { HEADERS } from '@edloan/domain/contract';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { isImpossiblyLate, isTimeZone } from '../../platform/clock';
import { anyOfKeys, batchLookups } from '../../platform/database/batch';
import { sha256 } from '../../platform/digest';
import type { Api } from '../../platform/http/api';
import { forbidden, signInAgain } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { changePreferences } from '../customers/preferences';
import { customers } from '../customers/tables';
import type { Activity } from './activity';
import { eraseReasonOf } from './devices';
import { sessions } from './tables';

function idleMsOf(request: FastifyRequest): number {
  const given = Number(request.headers[HEADERS.idle] ?? NaN);
  if (given >= 0) return given;
  return request.routeOptions.config.background ? Infinity : 0;
}

/** Makes every route need a session unless it says that it is public, and every /staff/ route the staff role. */
export function guardRoutes(api: Api, { db, clock }: Services, activity: Activity): void {
  const byToken = db
    .select({
      token_hash: sessions.token_hash,
      sessionId: sessions.id,
      last_seen: sessions.last_seen,
      signed_out: sessions.signed_out,
      id: customers.id,
      role: customers.role,
      time_zone: customers.time_zone,
    })
    .from(sessions)
    .innerJoin(customers, eq(customers.id, sessions.customer_id))
    .where(eq(sessions.token_hash, anyOfKeys('text')))
    .prepare('sessions_by_token');
  const findSession = batchLookups(byToken, (session, hash) => session.token_hash === hash);

  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    const { config, url } = request.routeOptions;
    if (config.public || url === undefined) return;
    const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const [session] = token ? await findSession(sha256(token)) : [];
    if (!session || session.signed_out) throw signInAgain(session && eraseReasonOf(session));

    const { id, role, sessionId } = session;
    const now = clock.now();
    const lastSeen = activity.lastSeen(sessionId, session.last_seen);
    if (now.getTime() - lastSeen >= SESSION_IDLE_MS || isImpossiblyLate(lastSeen, now)) throw signInAgain();
    const touched = now.getTime() - idleMsOf(request);
    if (touched > lastSeen) activity.note(sessionId, touched);
    if (url.startsWith('/staff/') && role !== 'staff') throw forbidden('Only staff can do this');

    const given = request.headers[HEADERS.timeZone];
    const zone = typeof given === 'string' && isTimeZone(given) ? given : null;
    if (zone && zone !== session.time_zone) await changePreferences(db, id, { time_zone: zone });
    request.caller = { id, role, sessionId, zone: zone ?? INDIA_ZONE };
  });
}
