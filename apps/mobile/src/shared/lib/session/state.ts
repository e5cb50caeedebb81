import { MINUTE_MS, SESSION_IDLE_MS } from '@edloan/domain';
import type { Customer, SignedIn } from '@edloan/domain/contract';
import { createStore } from 'zustand';

import { customerStore, destroyStore, dropCache, openStoreOf, storeOwner } from '../storage/customerStore';
import { fileShelf } from '../storage/fileShelf';
import { secrets } from '../storage/secrets';
import { openVault } from '../storage/vault';
import { heldCustomers, unreportedSignOuts } from './customerLists';

/**
 * - `signedOut`: nothing is held. `erasedBecause` is the server's reason, where the user did not ask for it.
 * - `locked`: the session ran out. The token is gone; drafts and saved data wait for the same customer.
 * - `readOnly`: locked, with the saved data opened by the phone's own unlock.
 */
export type Session =
  | { state: 'signedOut'; customer?: undefined; token?: undefined; erasedBecause?: string }
  | { state: 'locked' | 'readOnly'; customer: Customer; token?: undefined }
  | { state: 'active'; customer: Customer; token: string };

const TOKEN = 'session-token';
const OWNER = 'session-owner';
const CUSTOMER = 'session/customer';
const LAST_TOUCH = 'session/last-touch';

export const session = createStore<Session>(() => ({ state: 'signedOut' }));
/** The customer as the server last gave them. It is apart from `session`, whose every change cancels all calls. */
export const latestCustomer = createStore<Customer | undefined>(() => undefined);
let lifetime = new AbortController();
let lastTouch = 0;

export const showsLoans = ({ state }: Session) => state === 'active' || state === 'readOnly';
/** Aborts at the next change of session, so that work begun in one cannot land in another. */
export const sessionSignal = (): AbortSignal => lifetime.signal;
export const lastTouchAt = () => lastTouch;

function become(next: Session) {
  lifetime.abort();
  lifetime = new AbortController();
  latestCustomer.setState(next.customer, true);
  session.setState(next, true);
}

export function updateCustomer(customer: Customer): void {
  if (session.getState().customer?.id !== customer.id) return;
  customerStore.set(CUSTOMER, customer);
  latestCustomer.setState(customer, true);
}

function hasIdledOut(): boolean {
  const idle = Date.now() - lastTouch;
  // Setting the clock back must not hold the lock off.
  return idle >= SESSION_IDLE_MS || idle < -MINUTE_MS;
}

export function recordTouch(): void {
  lockIfIdle();
  const previous = lastTouch;
  lastTouch = Date.now();
  // At most one write a second, however fast the finger moves.
  const newSecond = Math.floor(previous / 1000) !== Math.floor(lastTouch / 1000);
  if (newSecond && session.getState().state === 'active') customerStore.set(LAST_TOUCH, lastTouch);
}

/** Picks up where the last run of the app stopped. Synchronous, so the first screen drawn is the right one. */
export function restoreSession(): void {
  const owner = secrets.get(OWNER);
  if (owner) {
    openStoreOf(owner);
    heldCustomers.add(owner);
  }
  const customer = owner ? customerStore.get<Customer>(CUSTOMER) : undefined;
  const token = secrets.get(TOKEN);
  lastTouch = customerStore.get<number>(LAST_TOUCH) ?? 0;

  if (customer && token && !hasIdledOut()) return become({ state: 'active', customer, token });
  if (token) secrets.remove(TOKEN);
  become(customer ? { state: 'locked', customer } : { state: 'signedOut' });
}

export function beginSession({ token, customer }: SignedIn): void {
  if (storeOwner() !== customer.id) {
    // The last customer's drafts and files stay in their own store, in case they come back.
    dropCache();
    customerStore.names('session/').forEach(customerStore.remove);
  }
  openStoreOf(customer.id);
  heldCustomers.add(customer.id);
  unreportedSignOuts.remove(customer.id);
  secrets.set(OWNER, customer.id);
  secrets.set(TOKEN, token);
  lastTouch = Date.now();
  customerStore.set(CUSTOMER, customer);
  customerStore.set(LAST_TOUCH, lastTouch);
  become({ state: 'active', customer, token });
}

export function lockSession(): void {
  const current = session.getState();
  if (!current.customer || current.state === 'locked') return;
  secrets.remove(TOKEN);
  become({ state: 'locked', customer: latestCustomer.getState() ?? current.customer });
}

export function lockIfIdle(): void {
  if (hasIdledOut()) lockSession();
}

export function openReadOnly(): void {
  const current = session.getState();
  if (current.state !== 'locked') return;
  lastTouch = Date.now();
  become({ state: 'readOnly', customer: current.customer });
}

/** Erases all that the phone holds of the customer. It needs no network. */
export async function eraseSession(erasedBecause?: string): Promise<void> {
  const owner = storeOwner();
  const filesErased = owner && fileShelf.clear(owner);
  secrets.remove(TOKEN);
  secrets.remove(OWNER);
  destroyStore();
  become({ state: 'signedOut', erasedBecause });
  await filesErased;
  if (owner && owner !== storeOwner()) heldCustomers.remove(owner);
}

/** Erases a customer at the server's word, whether they are the present one or left drafts here earlier. */
export async function eraseCustomer(customerId: string, reason: string): Promise<void> {
  if (customerId === storeOwner()) return eraseSession(reason);
  openVault(customerId).destroy();
  await fileShelf.clear(customerId);
  heldCustomers.remove(customerId);
}
