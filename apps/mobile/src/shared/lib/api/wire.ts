// All of the API client that needs axios or zod. It is reached only through loadWire.
import { HEADERS } from '@edloan/domain';
import { errorReply } from '@edloan/domain/contract';
import axios, { type AxiosError, type AxiosResponse, isAxiosError } from 'axios';
import axiosRetry from 'axios-retry';

import { ApiError } from './ApiError';
import { reachable } from './connection';

export * as contract from '@edloan/domain/contract';
export { readReply } from './readReply';

const GATEWAY_FAULTS = [502, 503, 504];

const timedOut = (error: AxiosError) => error.code === 'ETIMEDOUT';

function isWorthRepeating(error: AxiosError): boolean {
  const { config, response } = error;
  const harmless = config?.method === 'get' || config?.headers.has(HEADERS.idempotencyKey) === true;
  const passing = response ? GATEWAY_FAULTS.includes(response.status) : !timedOut(error);
  return harmless && passing && !config?.signal?.aborted && reachable.getState();
}

export const http = axios.create({ transitional: { clarifyTimeoutError: true } });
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

export function explain(error: unknown, outOfTime: boolean): ApiError {
  if (error instanceof ApiError) return error;
  // Android reports a call that runs out of time as a plain network error.
  if (isAxiosError(error) && (timedOut(error) || (outOfTime && !error.response)))
    return new ApiError('timeout');
  return (isAxiosError(error) && error.response && refusalIn(error.response)) || new ApiError('offline');
}
