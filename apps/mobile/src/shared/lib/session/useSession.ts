import { useStore } from 'zustand';

import { api } from '../api/client';
import { reachable } from '../api/connection';
import { DRAFT_PREFIX, useStoredValues } from '../storage/customerStore';
import { unreportedSignOuts } from './customerLists';
import { eraseSession, latestCustomer, session } from './state';

/** Erases the token, cache, files, drafts and reminders at once, whether or not the server can be told. */
export async function signOut(): Promise<void> {
  const { token, customer } = session.getState();
  if (token) {
    const caller = { headers: { authorization: `Bearer ${token}` } };
    api.post('/auth/logout', (contract) => contract.doneReply, {}, { caller }).catch(() => undefined);
  }
  // A locked or offline app cannot make that call, so the next check-in reports it too.
  if (customer) unreportedSignOuts.add(customer.id);
  await eraseSession();
}

export function useSession() {
  const { state } = useStore(session);
  const customer = useStore(latestCustomer);
  return { state, customer, role: customer?.role, signOut };
}

/** False when nothing can be sent: offline, or reading saved data with no session. */
export function useOnline(): boolean {
  const connected = useStore(reachable);
  return useStore(session).state !== 'readOnly' && connected;
}

/** How many unsent drafts signing out would erase. */
export const useDraftCount = (): number => useStoredValues(DRAFT_PREFIX).length;

/** For a feature that holds a customer's data in memory: runs at each lock and sign-out. */
export const onSessionEnd = (forget: () => void) =>
  session.subscribe((_now, before) => {
    if (before.state !== 'signedOut') forget();
  });
