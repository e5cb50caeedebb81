import { api } from '../api/client';
import { reachable } from '../api/connection';
import { deviceId } from '../device/deviceId';
import { inForeground } from '../device/foreground';
import { heldCustomers, unreportedSignOuts } from './customerLists';
import { eraseCustomer, session, sessionSignal } from './state';

const EVERY_MS = 20_000;

/** With no token: reports sign-outs, and asks whether anyone whose data is here has had this device signed out. */
async function checkIn(): Promise<void> {
  const { token, customer } = session.getState();
  // A live session hears through its own calls.
  const holds = heldCustomers.all().filter((id) => !(token && id === customer.id));
  const signed_out = unreportedSignOuts.all();
  if (holds.length + signed_out.length === 0) return;

  const body = { device_id: deviceId(), holds, signed_out };
  // Cancelled by a sign-in, after which an order to erase would be out of date.
  const caller = { headers: {}, signal: sessionSignal() };
  const { erase } = await api.post('/devices/check-in', (contract) => contract.checkInReply, body, {
    caller,
  });
  signed_out.forEach(unreportedSignOuts.remove);
  await Promise.all(erase.map(({ customer_id, reason }) => eraseCustomer(customer_id, reason)));
}

/** Checks in at each chance of contact while the app is in front. Returns its own stop. */
export function keepCheckingIn(): () => void {
  function attempt() {
    // One that fails is made again at the next chance.
    if (inForeground.getState() && reachable.getState()) checkIn().catch(() => undefined);
  }
  const timer = setInterval(attempt, EVERY_MS);
  const stops = [session, inForeground, reachable].map((store) => store.subscribe(attempt));
  attempt();
  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}
