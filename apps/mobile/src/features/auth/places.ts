import { type Session, showsLoans } from '@/shared/lib/session/state';
import { customerStore } from '@/shared/lib/storage';

import { pendingCode, stillWorks } from './pendingCode';

/** A navigator's screens, reduced to what can be saved and opened again. */
export interface Place {
  index?: number;
  routes: { name: string; params?: object; state?: Place }[];
}

const PLACE = 'session/place';
export const TABS = '(tabs)';
/** In the order in which they lead to one another. */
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

/** Sign-in says why the user is there, if she did not choose to leave. */
function signInPlace(session: Session): Place {
  const choseToLeave = session.state === 'signedOut' && !session.erasedBecause;
  const last = stillWorks(pendingCode.getState()) ? 'code' : choseToLeave ? 'welcome' : 'sign-in';
  const index = SIGNED_OUT_ONLY.indexOf(last);
  return { index, routes: SIGNED_OUT_ONLY.slice(0, index + 1).map((name) => ({ name })) };
}

/** Where to send someone who is on a route that they may not open. */
export function takeNextPlace(session: Session): Place {
  if (session.state === 'signedOut' || session.state === 'locked') return signInPlace(session);

  const saved = customerStore.get<Place>(PLACE)?.routes ?? [];
  customerStore.remove(PLACE);
  const routes = saved.filter(({ name }) => mayOpen(name, session));
  if (routes[0]?.name !== TABS) {
    const home = session.customer.role === 'staff' ? 'queue' : 'loans';
    routes.unshift({ name: TABS, state: { routes: [{ name: home }] } });
  }
  return { index: routes.length - 1, routes };
}
