import type { ErrorReply } from '@edloan/domain/contract';

import { i18n } from '../i18n';

/**
 * - `offline`: no reply from our server. A captive portal's or a proxy's page counts as none.
 * - `timeout`: no reply in time, or a transfer that stalled.
 * - `refused`: our server said no, and `message` says why.
 * - `outdated`: our server answered, in a way that only a newer app can read.
 * - `cancelled`: the caller gave up, or the session ended first.
 */
export type FailureKind = 'offline' | 'timeout' | 'refused' | 'outdated' | 'cancelled';

/** Every failure of a call. Its `message` is fit to show. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: FailureKind;
  readonly status?: number;
  readonly code?: string;
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds?: number;
  /** On a 401: why this device must erase the customer's data. */
  readonly erase?: string;
  /** The reference of an entry that may be the same money as the one refused. */
  readonly sameAs?: string;

  constructor(failure: Exclude<FailureKind, 'refused'> | (ErrorReply & { status: number })) {
    super(typeof failure === 'string' ? i18n.t(`common:errors.${failure}`) : failure.message);
    const refusal = typeof failure === 'string' ? undefined : failure;
    this.kind = typeof failure === 'string' ? failure : 'refused';
    this.status = refusal?.status;
    this.code = refusal?.code;
    this.fields = refusal?.fields ?? {};
    this.retryAfterSeconds = refusal?.retry_after_seconds;
    this.erase = refusal?.erase;
    this.sameAs = refusal?.same_as;
  }

  /** The write may have gone through: repeat it only with the same idempotency key. */
  get outcomeUnknown(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}
