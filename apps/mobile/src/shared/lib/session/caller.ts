import { HEADERS } from '@edloan/domain';

import { ApiError } from '../api/ApiError';
import type { Caller } from '../api/caller';
import { eraseSession, lastTouchAt, lockIfIdle, lockSession, session, sessionSignal } from './state';

let touchReported = 0;
/** The latest touch that the server is known to have heard of. */
export const lastTouchReported = () => touchReported;

/** What the session adds to a call, and what it learns from the answer. */
export function sessionCaller(): Caller {
  lockIfIdle();
  const { state, token } = session.getState();
  if (state === 'readOnly') throw new ApiError('offline');

  const touch = lastTouchAt();
  return {
    headers: token
      ? { authorization: `Bearer ${token}`, [HEADERS.idle]: Math.max(0, Date.now() - touch) }
      : {},
    signal: sessionSignal(),
    onReply() {
      if (token) touchReported = Math.max(touchReported, touch);
    },
    onFailure({ status, erase }) {
      if (status !== 401) return;
      if (erase) void eraseSession(erase);
      else lockSession();
    },
  };
}
