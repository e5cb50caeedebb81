import { tellServerOfSignOut } from '../api/client';
import { useObserved } from '../observable';
import { DRAFT_PREFIX, useStoredValues } from '../storage/customerStore';
import { eraseSession, session } from './state';

/** Erases the token, cache, files, drafts and reminders at once, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  const { token } = session.get();
  if (token) tellServerOfSignOut(token);
  await eraseSession();
}

export function useSession() {
  const { state, customer } = useObserved(session);
  return { state, customer, role: customer?.role, signOut };
}

/** How many unsent drafts signing out would erase. */
export const useDraftCount = (): number => useStoredValues(DRAFT_PREFIX).length;

/** For a feature that holds a customer's data in memory: runs at each lock and sign-out. */
export const onSessionEnd = (forget: () => void) =>
  session.subscribe((_now, before) => {
    if (before.state !== 'signedOut') forget();
  });
