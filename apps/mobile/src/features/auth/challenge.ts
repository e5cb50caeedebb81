import { type Challenge, challengeReply, sessionReply } from '@edloan/domain/contract';
import { createStore } from 'zustand';

import { api, ApiError } from '@/shared/lib/api';
import { beginSession } from '@/shared/lib/session/state';

export interface SentCode extends Challenge {
  identifier: string;
  sentAt: number;
}

/** The code that the user is waiting for. It stays in memory, out of the address bar. */
export const sentCode = createStore<SentCode | undefined>(() => undefined);

export async function sendCode(identifier: string): Promise<void> {
  const challenge = await api.post('/auth/identify', challengeReply, { identifier });
  sentCode.setState({ ...challenge, identifier, sentAt: Date.now() }, true);
}

/** Going back and sending again too soon leads on to the code that is already on its way. */
export async function sendCodeUnlessWaiting(identifier: string): Promise<void> {
  try {
    await sendCode(identifier);
  } catch (error) {
    const sent = sentCode.getState();
    const waiting = sent?.identifier === identifier && Date.now() < resendOpensAt(sent);
    if (!(waiting && error instanceof ApiError && error.status === 429)) throw error;
  }
}

export const resendOpensAt = (sent: SentCode) => sent.sentAt + sent.resend_in_seconds * 1000;

export async function verifyCode({ challenge_id }: SentCode, code: string): Promise<void> {
  beginSession(await api.post('/auth/verify', sessionReply, { challenge_id, code }));
  sentCode.setState(undefined);
}
