import type { SmsSettings } from '../settings';
import { SEND_TIMEOUT_MS, type Delivery, type Send } from './channels';
import { fillTemplate } from './template';

/** The ASCII characters that an SMS's 7-bit alphabet has. Any other, such as Hindi or ₹, needs UCS-2. */
const SEVEN_BIT_TEXT = /^[\n\r -_a-~]*$/;
/** These come once the call may have reached the gateway. Any other fault is a failure to connect. */
const NO_ANSWER = ['TimeoutError', 'ECONNRESET', 'UND_ERR_SOCKET'];
/** A proxy in front of the gateway had no answer from it either. */
const GATEWAY_TIMEOUT = 504;

function failure(error: Error & { code?: unknown }): Delivery {
  if (error.cause instanceof Error) return failure(error.cause);
  const cause = typeof error.code === 'string' ? error.code : error.name;
  return { outcome: NO_ANSWER.includes(cause) ? 'unknown' : 'refused', cause };
}

export function smsSender({ url, accepted = '' }: Pick<SmsSettings, 'url' | 'accepted'>): Send {
  async function call(to: string, text: string): Promise<Delivery> {
    const values = { to, text, coding: SEVEN_BIT_TEXT.test(text) ? '0' : '2' };
    const reply = await fetch(fillTemplate(url, values, encodeURIComponent), {
      redirect: 'manual',
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
    });
    const answer = await reply.text();
    if (!reply.ok) {
      const outcome = reply.status === GATEWAY_TIMEOUT ? 'unknown' : 'refused';
      return { outcome, cause: `status ${reply.status}` };
    }
    return answer.includes(accepted)
      ? { outcome: 'accepted' }
      : { outcome: 'refused', cause: 'its answer does not hold SMS_ACCEPTED' };
  }
  return (to, { text }) => call(to, text).catch(failure);
}
