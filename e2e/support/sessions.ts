export const BORROWER = '10000001';
export const STAFF = '90000001';
export const DEMO_CODE = '123456';

/** The server's two answers to one sign-in. */
export interface Session {
  identify: unknown;
  verify: { token: string };
}

const byServer = new Map<string, Map<string, Session>>();

/**
 * A server's sessions, by identifier. It sends a customer one code in 30 s, so
 * each signs in once, and the browser and the API client share that session.
 */
export function sessionsOn(origin: string) {
  if (!byServer.has(origin)) byServer.set(origin, new Map());
  return byServer.get(origin)!;
}
