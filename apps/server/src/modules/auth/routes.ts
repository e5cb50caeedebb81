import {
  challengeReply,
  customerReply,
  deviceIdInput,
  doneReply,
  HEADERS,
  identifyBody,
  sessionReply,
  verifyBody,
} from '@edloan/domain/contract';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { onlyRow } from '../../platform/database/database';
import { DONE, type Api } from '../../platform/http/api';
import { networkOf } from '../../platform/rate-limit';
import type { Services } from '../../platform/services';
import { presentCustomer } from '../customers/present';
import { customers } from '../customers/tables';
import type { Visitor } from './allowances';
import { sendCode } from './send-code';
import { signOutDevices } from './sign-out';
import { sessions } from './tables';
import { verifyCode } from './verify-code';

const visitorOf = (request: FastifyRequest): Visitor => ({
  network: networkOf(request.ip),
  deviceId: deviceIdInput.safeParse(request.headers[HEADERS.deviceId]).data ?? null,
});

export function authRoutes(api: Api, services: Services, codesPerHour?: number): void {
  const { db } = services;
  const config = { public: true };

  api.post(
    '/auth/identify',
    {
      config,
      schema: { summary: 'Send a sign-in code', body: identifyBody, response: { 200: challengeReply } },
    },
    (request) =>
      sendCode(services, { codesPerHour, log: api.log }, request.body.identifier, visitorOf(request)),
  );

  api.post(
    '/auth/verify',
    {
      config,
      schema: { summary: 'Trade a code for a session', body: verifyBody, response: { 200: sessionReply } },
    },
    (request) => verifyCode(services, request.body, visitorOf(request)),
  );

  api.post(
    '/auth/logout',
    { schema: { summary: 'End this session', response: { 200: doneReply } } },
    async ({ caller }) => {
      await signOutDevices(db, eq(sessions.id, caller.sessionId), 'by_user');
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
