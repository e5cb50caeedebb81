import { MINUTE_MS } from '@edloan/domain';

import { api } from '../api/client';
import { reachable } from '../api/connection';
import { inForeground } from '../device/foreground';
import { lastTouchReported } from './caller';
import { lastTouchAt, lockIfIdle, recordTouch, session, updateCustomer } from './state';

let reporting = false;

/** Any call tells the server of the last touch. Where none has for a minute, one is made for the purpose. */
export function noteActivity(): void {
  recordTouch();
  const overdue = lastTouchAt() - lastTouchReported() > MINUTE_MS;
  if (!overdue || reporting || !reachable.getState() || session.getState().state !== 'active') return;
  reporting = true;
  api
    .get('/me', (contract) => contract.customerReply)
    .then(updateCustomer)
    .catch(() => undefined)
    .finally(() => (reporting = false));
}

/** Reads the clock instead of counting down, since timers stand still while the app is suspended. */
export function watchIdleTime(): () => void {
  const timer = setInterval(lockIfIdle, 1000);
  const stop = inForeground.subscribe(lockIfIdle);
  return () => {
    clearInterval(timer);
    stop();
  };
}
