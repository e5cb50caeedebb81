import { HEADERS } from '@edloan/domain';
import { Platform } from 'react-native';

import { api, ApiError } from '@/shared/lib/api';
import { deviceId } from '@/shared/lib/device/deviceId';
import { beginSession } from '@/shared/lib/session/state';

import { type PendingCode, pendingCode, setPendingCode, stillWorks } from './pendingCode';
import { signInDeviceId } from './signInDeviceId';

const asThisDevice = () => ({ headers: { [HEADERS.deviceId]: signInDeviceId() } });

export async function sendCode(identifier: string): Promise<void> {
  const challenge = await api.post(
    '/auth/identify',
    (contract) => contract.challengeReply,
    { identifier },
    asThisDevice(),
  );
  const sentAt = Date.now();
  setPendingCode({
    identifier,
    challengeId: challenge.challenge_id,
    sentTo: challenge.sent_to,
    unconfirmed: !challenge.confirmed,
    sentAt,
    resendAt: sentAt + challenge.resend_in_seconds * 1000,
    expiresAt: sentAt + challenge.expires_in_seconds * 1000,
  });
}

/** Where no new code can be had yet, going back and sending again leads on to the one that is on its way. */
export async function sendCodeUnlessWaiting(identifier: string): Promise<void> {
  try {
    await sendCode(identifier);
  } catch (error) {
    const pending = pendingCode.getState();
    const waiting = stillWorks(pending) && pending.identifier === identifier;
    if (!(waiting && error instanceof ApiError && error.status === 429)) throw error;
  }
}

export async function verifyCode(pending: PendingCode, code: string): Promise<void> {
  const device = { device_id: deviceId(), platform: Platform.OS };
  const body = { challenge_id: pending.challengeId, code, device };
  beginSession(await api.post('/auth/verify', (contract) => contract.sessionReply, body, asThisDevice()));
  setPendingCode(undefined);
}
