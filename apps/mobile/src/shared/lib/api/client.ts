import { HEADERS } from '@edloan/domain';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { deviceZone } from '../display/time';
import { serverAddress } from './address';
import { ApiError } from './ApiError';
import { type Caller, currentCaller } from './caller';
import { reachable, recheckConnection } from './connection';
import { loadWire, schemaOf, type Shape, type Wire } from './loadWire';

const CALL_TIMEOUT_MS = 10_000;

export interface CallOptions {
  params?: Record<string, string | number | null | undefined>;
  /** Makes a write safe to repeat, so it is also retried when its reply is lost. */
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeout?: number;
  headers?: Record<string, string>;
  /** For a call that is not the session's. */
  caller?: Caller;
}

/** One exchange with the server. `read` throws an ApiError on a reply that it cannot use. */
export async function exchange<Reply>(
  {
    idempotencyKey,
    signal,
    caller = currentCaller(),
    timeout = CALL_TIMEOUT_MS,
    ...request
  }: CallOptions & Omit<AxiosRequestConfig, 'signal'>,
  read: (reply: AxiosResponse<unknown>, wire: Wire) => Reply,
): Promise<Reply> {
  const wire = await loadWire();
  const call = new AbortController();
  const abort = () => call.abort();
  const stoppers = [caller.signal, signal].filter((stopper) => stopper !== undefined);
  for (const stopper of stoppers) stopper.addEventListener('abort', abort);
  if (stoppers.some(({ aborted }) => aborted)) abort();

  const deadline = Date.now() + (timeout || Infinity);
  const headers = {
    ...request.headers,
    ...caller.headers,
    ...(idempotencyKey && { [HEADERS.idempotencyKey]: idempotencyKey }),
    [HEADERS.timeZone]: deviceZone(),
  };

  try {
    const sent = { ...request, baseURL: serverAddress(), headers, timeout, signal: call.signal };
    const reply = read(await wire.http(sent), wire);
    if (call.signal.aborted) throw new ApiError('cancelled');
    caller.onReply?.();
    if (!reachable.getState()) recheckConnection();
    return reply;
  } catch (error) {
    if (call.signal.aborted) throw new ApiError('cancelled');
    const failure = wire.explain(error, Date.now() >= deadline);
    caller.onFailure?.(failure);
    if (failure.kind === 'offline' && reachable.getState()) recheckConnection();
    throw failure;
  } finally {
    for (const stopper of stoppers) stopper.removeEventListener('abort', abort);
  }
}

/** JSON that the app cannot read comes from a server that has moved on. Anything else is not from our server. */
export const readAs =
  <Reply>(shape: Shape<Reply>) =>
  ({ data, headers }: AxiosResponse<unknown>, wire: Wire): Reply => {
    const reply = wire.readReply(schemaOf(shape, wire), data);
    if (reply !== undefined) return reply;
    const isJson = typeof data === 'object' && /json/.test(String(headers['content-type']));
    throw new ApiError(isJson ? 'outdated' : 'offline');
  };

const withoutBody =
  (method: 'get' | 'delete') =>
  <Reply>(url: string, shape: Shape<Reply>, options?: CallOptions) =>
    exchange({ method, url, ...options }, readAs(shape));

const withBody =
  (method: 'post' | 'put' | 'patch') =>
  <Reply>(url: string, shape: Shape<Reply>, body: object = {}, options?: CallOptions) =>
    exchange({ method, url, data: body, ...options }, readAs(shape));

/** Each call names the contract's shape for its reply, and fails with an ApiError. */
export const api = {
  get: withoutBody('get'),
  delete: withoutBody('delete'),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
};
