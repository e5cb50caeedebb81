import { errorReply, HEADERS } from '@edloan/domain/contract';
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';
import axiosRetry from 'axios-retry';
import type { ZodType } from 'zod';

import { deviceZone } from '../display/time';
import { serverAddress } from './address';
import { ApiError } from './ApiError';
import { type Caller, currentCaller } from './caller';
import { reachable, recheckConnection } from './connection';

const CALL_TIMEOUT_MS = 10_000;
const GATEWAY_FAULTS = [502, 503, 504];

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

const timedOut = (error: AxiosError) => error.code === 'ETIMEDOUT';

function isWorthRepeating(error: AxiosError): boolean {
  const { config, response } = error;
  const harmless = config?.method === 'get' || config?.headers.has(HEADERS.idempotencyKey) === true;
  const passing = response ? GATEWAY_FAULTS.includes(response.status) : !timedOut(error);
  return harmless && passing && !config?.signal?.aborted && reachable.getState();
}

const http = axios.create({ timeout: CALL_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });
// The tries share the one timeout.
axiosRetry(http, { retries: 2, retryDelay: axiosRetry.exponentialDelay, retryCondition: isWorthRepeating });

function refusalIn({ status, data }: AxiosResponse<unknown>): ApiError | undefined {
  try {
    const isBytes = data instanceof ArrayBuffer || ArrayBuffer.isView(data);
    const body: unknown = isBytes ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : data;
    return new ApiError({ ...errorReply.parse(body), status });
  } catch {
    return undefined;
  }
}

function explain(error: unknown, outOfTime: boolean): ApiError {
  // Android reports a call that runs out of time as a plain network error.
  if (isAxiosError(error) && (timedOut(error) || (outOfTime && !error.response)))
    return new ApiError('timeout');
  return (isAxiosError(error) && error.response && refusalIn(error.response)) || new ApiError('offline');
}

/** One exchange with the server. `read` throws on a reply that is not ours. */
export async function exchange<Reply>(
  {
    idempotencyKey,
    signal,
    caller = currentCaller(),
    ...request
  }: CallOptions & Omit<AxiosRequestConfig, 'signal'>,
  read: (reply: AxiosResponse<unknown>) => Reply,
): Promise<Reply> {
  const call = new AbortController();
  const abort = () => call.abort();
  const stoppers = [caller.signal, signal].filter((stopper) => stopper !== undefined);
  for (const stopper of stoppers) stopper.addEventListener('abort', abort);
  if (signal?.aborted) abort();

  const deadline = Date.now() + ((request.timeout ?? CALL_TIMEOUT_MS) || Infinity);
  const headers = {
    ...request.headers,
    ...caller.headers,
    ...(idempotencyKey && { [HEADERS.idempotencyKey]: idempotencyKey }),
    [HEADERS.timeZone]: deviceZone(),
  };

  try {
    const reply = read(await http({ ...request, baseURL: serverAddress(), headers, signal: call.signal }));
    if (call.signal.aborted) throw new ApiError('cancelled');
    caller.onReply?.();
    if (!reachable.getState()) recheckConnection();
    return reply;
  } catch (error) {
    if (call.signal.aborted) throw new ApiError('cancelled');
    const failure = explain(error, Date.now() >= deadline);
    caller.onFailure?.(failure);
    if (failure.kind === 'offline' && reachable.getState()) recheckConnection();
    throw failure;
  } finally {
    for (const stopper of stoppers) stopper.removeEventListener('abort', abort);
  }
}

const withoutBody =
  (method: 'get' | 'delete') =>
  <Reply>(url: string, shape: ZodType<Reply>, options?: CallOptions) =>
    exchange({ method, url, ...options }, ({ data }) => shape.parse(data));

const withBody =
  (method: 'post' | 'put' | 'patch') =>
  <Reply>(url: string, shape: ZodType<Reply>, body: object = {}, options?: CallOptions) =>
    exchange({ method, url, data: body, ...options }, ({ data }) => shape.parse(data));

/** Each call names the contract's shape for its reply, and fails with an ApiError. */
export const api = {
  get: withoutBody('get'),
  delete: withoutBody('delete'),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
};
