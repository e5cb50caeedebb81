import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { Role } from '@edloan/domain';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The signed-in user behind a request. */
export interface Caller {
  id: string;
  role: Role;
  sessionId: string;
  /** The device's zone, or India's. */
  zone: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Every other route needs a session. */
    public?: boolean;
    /** Calling it is no sign that the user is there. */
    background?: boolean;
  }
}

export const DONE = { ok: true } as const;
