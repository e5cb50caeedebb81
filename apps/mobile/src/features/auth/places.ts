import { type Session, showsLoans } from '@/shared/lib/session/state';
import { customerStore } from '@/shared/lib/storage';

/** A navigator's screens, reduced to what can be saved and opened again. */
export interface Place {
  index?: number;
  routes: { name: string; params?: object; state?: Place }[];
}

const PLACE = 'session/place';
const TABS = '(tabs)';
const SIGNED_OUT_ONLY = ['welcome', 'sign-in', 'code'];
const WRITES = /^request\//;

/** A route needs a session unless it is named here, so a new one is guarded from the start. */
export function mayOpen(route: string, session: Session): boolean {
  if (route === 'index') return false;
  if (route === 'emi') return true;
  if (SIGNED_OUT_ONLY.includes(route)) return !showsLoans(session);
  return session.state === 'active' || (session.state === 'readOnly' && !WRITES.test(route));
}

// A route that holds a navigator keeps the last link into it as params, which would be followed again.
const outline = ({ index, routes }: Place): Place => ({
  index,
  routes: routes.map(({ name, params, state }) =>
    state ? { name, state: outline(state) } : { name, params },
  ),
});

/** It is kept in the customer's own store, so nobody else is ever taken there. */
export function rememberPlace(place: Place): void {
  customerStore.set(PLACE, outline(place));
}

/** Where to send someone who is on a route that they may not open. */
export function takeNextPlace(session: Session): Place {
  if (session.state === 'signedOut') return { routes: [{ name: 'welcome' }] };
  if (session.state === 'locked') return { index: 1, routes: [{ name: 'welcome' }, { name: 'sign-in' }] };

  const saved = customerStore.get<Place>(PLACE)?.routes ?? [];
  customerStore.remove(PLACE);
  const routes = saved.filter(({ name }) => mayOpen(name, session));
  if (routes[0]?.name !== TABS) {
    const home = session.customer.role === 'staff' ? 'queue' : 'loans';
    routes.unshift({ name: TABS, state: { routes: [{ name: home }] } });
  }
  return { index: routes.length - 1, routes };
}
