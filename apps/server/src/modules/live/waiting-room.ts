import { LIVE_WAIT_MS } from '@edloan/domain/contract';
import { retryLater } from '../../platform/refusal';

const MOST_FOR_A_CUSTOMER = 20;
const MOST_FOR_A_SERVER = 20_000;

/** The live calls that this server is holding open. */
export function openWaitingRoom() {
  const byCustomer = new Map<string, Set<() => void>>();
  let size = 0;

  return {
    /** `woken` resolves at news for the customer, when the wait is up, or on `leave`. */
    enter(customerId: string): { woken: Promise<void>; leave: () => void } {
      const waiting = byCustomer.get(customerId) ?? new Set();
      if (waiting.size >= MOST_FOR_A_CUSTOMER || size >= MOST_FOR_A_SERVER) {
        throw retryLater('rate_limited', 'Too many live connections', LIVE_WAIT_MS);
      }
      let wake: () => void;
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const timer = setTimeout(leave, LIVE_WAIT_MS);
      function leave() {
        if (!waiting.delete(leave)) return;
        if (waiting.size === 0) byCustomer.delete(customerId);
        size--;
        clearTimeout(timer);
        wake();
      }
      byCustomer.set(customerId, waiting.add(leave));
      size++;
      return { woken, leave };
    },

    /** Null wakes everyone. */
    wake(customerId: string | null): void {
      for (const id of customerId === null ? [...byCustomer.keys()] : [customerId]) {
        for (const leave of byCustomer.get(id) ?? []) leave();
      }
    },
  };
}
