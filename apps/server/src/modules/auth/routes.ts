import {
  challengeReply,
  customerReply,
  doneReply,
  identifyBody,
  sessionReply,
  verifyBody,
} from '@edloan/domain/contract';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { onlyRow } from '../../platform/database/database';
import { DONE, type Api } from '../../platform/http/api';
import { networkOf, spendAllowance } from '../../platform/rate-limit';
import type { Services } from '../../platform/services';
import { presentCustomer } from '../customers/present';
import { customers } from '../customers/tables';
import { sendCode, verifyCode } from './sign-in';
import { sessions } from './tables';

export function authRoutes(api: Api, services: Services): void {
  const { db, clock } = services;
  const limited = {
    config: { public: true },
    preHandler: (request: FastifyRequest) => spendAllowance(db, 'signIn', networkOf(request.ip), clock.now()),
  };

  api.post(
    '/auth/identify',
    {
      ...limited,
      schema: { summary: 'Send a sign-in code', body: identifyBody, response: { 200: challengeReply } },
    },
    ({ body }) => sendCode(services, body.identifier),
  );

  api.post(
    '/auth/verify',
    {
      ...limited,
      schema: { summary: 'Trade a code for a session', body: verifyBody, response: { 200: sessionReply } },
    },
    ({ body }) => verifyCode(services, body.challenge_id, body.code),
  );

  api.post(
    '/auth/logout',
    { schema: { summary: 'End this session', response: { 200: doneReply } } },
    async ({ caller }) => {
      await db.delete(sessions).where(eq(sessions.id, caller.sessionId));
      return DONE;
    },
  );

  api.get(
    '/me',
    { schema: { summary: 'Who is signed in', response: { 200: customerReply } } },
    async ({ caller }) =>
      presentCustomer(onlyRow(await db.select().from(customers).where(eq(customers.id, caller.id)))),
  );
}
