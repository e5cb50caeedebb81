import type { ApiError } from './ApiError';

/** On whose behalf one call is made. The session supplies it, so the client need know nothing of sessions. */
export interface Caller {
  headers: Record<string, string | number>;
  /** Cancels the call, so that its reply cannot land in another session. */
  signal?: AbortSignal;
  onReply?(): void;
  onFailure?(failure: ApiError): void;
}

/** Asked before each call. It throws an ApiError to keep the call from being made. */
export let currentCaller = (): Caller => ({ headers: {} });

export function identifyCallsWith(identify: () => Caller): void {
  currentCaller = identify;
}
