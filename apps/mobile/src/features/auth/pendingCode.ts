import { createStore } from 'zustand';

import { session } from '@/shared/lib/session/state';
import { secrets } from '@/shared/lib/storage/secrets';

export interface PendingCode {
  identifier: string;
  challengeId: string;
  sentTo: string[];
  /** No gateway has said that it took the code. */
  unconfirmed: boolean;
  sentAt: number;
  resendAt: number;
  expiresAt: number;
}

const NAME = 'pending-code';

/** The code that the user is waiting for. It is saved, since a phone may end the app while she reads her SMS. */
export const pendingCode = createStore<PendingCode | undefined>(() => undefined);

export function setPendingCode(pending: PendingCode | undefined): void {
  if (pending) secrets.set(NAME, JSON.stringify(pending));
  else if (secrets.get(NAME)) secrets.remove(NAME);
  pendingCode.setState(pending, true);
}

export const stillWorks = (pending: PendingCode | undefined): pending is PendingCode =>
  pending !== undefined && Date.now() < pending.expiresAt;

export function restorePendingCode(): void {
  const text = secrets.get(NAME);
  const saved = text ? (JSON.parse(text) as PendingCode) : undefined;
  setPendingCode(stillWorks(saved) ? saved : undefined);
}

/** What she typed to ask for a code is erased with the rest. Returns its own stop. */
export const forgetCodeAtSignOut = (): (() => void) =>
  session.subscribe(({ state }, before) => {
    if (state === 'signedOut' && before.state !== 'signedOut') setPendingCode(undefined);
  });
