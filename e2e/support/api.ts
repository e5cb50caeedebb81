import { DEMO_CODE, sessionsOn } from './sessions';

/** Each call gives the parsed reply, and throws on any status but success. A `FormData` body goes as multipart. */
export function apiClient(origin: string, token?: string) {
  const call = (method: string) => async (route: string, body?: object) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(origin + route, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${route} answered ${reply.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
  return { token, get: call('GET'), post: call('POST'), put: call('PUT'), delete: call('DELETE') };
}

export type Api = ReturnType<typeof apiClient>;

export async function demoApi(origin: string, identifier: string): Promise<Api> {
  const sessions = sessionsOn(origin);
  if (!sessions.has(identifier)) {
    const visitor = apiClient(origin);
    const identify = await visitor.post('/auth/identify', { identifier });
    const verify = await visitor.post('/auth/verify', {
      challenge_id: identify.challenge_id,
      code: DEMO_CODE,
    });
    sessions.set(identifier, { identify, verify });
  }
  return apiClient(origin, sessions.get(identifier)!.verify.token);
}
