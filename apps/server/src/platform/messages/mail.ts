import { createTransport } from 'nodemailer';
import { isLoopback, type SmtpSettings } from '../settings';
import { SEND_TIMEOUT_MS, type Delivery, type Send } from './channels';

/** Mail leaves this machine only encrypted, unless the address itself says otherwise. */
function withTlsDefault(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (!url.searchParams.has('requireTLS') && !url.searchParams.has('ignoreTLS')) {
    url.searchParams.set(isLoopback(url.hostname) ? 'ignoreTLS' : 'requireTLS', 'true');
  }
  return url.href;
}

function failure({
  responseCode,
  code,
  name,
  syscall,
}: NodeJS.ErrnoException & { responseCode?: number }): Delivery {
  if (responseCode) return { outcome: 'refused', cause: `status ${responseCode}` };
  const silentOrCutOff = code === 'ETIMEDOUT' || code === 'ECONNECTION' || syscall === 'read';
  return { outcome: silentOrCutOff ? 'unknown' : 'refused', cause: code ?? name };
}

export function mailSender({ url, from }: SmtpSettings): Send {
  const transport = createTransport({
    url: withTlsDefault(url),
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  return (address, { subject, text }) =>
    transport
      // As an object the address is one recipient; as text it would be parsed as a list.
      .sendMail({ from, to: { name: '', address }, subject, text })
      .then((): Delivery => ({ outcome: 'accepted' }), failure);
}
