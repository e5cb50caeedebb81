import { setTimeout as sleep } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from './settings';

export type Channel = 'mobile' | 'email';

export interface CodeSender {
  /** Gives the channels that accepted the code, and never throws. */
  send(to: { mobile: string | null; email: string | null }, code: string): Promise<Channel[]>;
}

type Deliver = (recipient: string, code: string) => Promise<unknown>;

/** The app waits 10 s for a call, and the user should hear from us before that. */
const ANSWER_MS = 6_000;
/** How long a channel that has accepted waits for the other. */
const GRACE_MS = 750;
/** A slow channel carries on after the answer, since its copy of the code is still of use. */
const GIVE_UP_MS = 20_000;

function bySms({ url, text }: NonNullable<Settings['sms']>): Deliver {
  return async (mobile, code) => {
    const filled = url
      .replaceAll('{to}', encodeURIComponent(mobile))
      .replaceAll('{text}', encodeURIComponent(text.replaceAll('{code}', code)));
    const reply = await fetch(filled, { redirect: 'manual', signal: AbortSignal.timeout(GIVE_UP_MS) });
    await reply.body?.cancel();
    if (!reply.ok) throw Object.assign(new Error('Refused'), { responseCode: reply.status });
  };
}

/** A code leaves this machine only encrypted, unless the address itself says otherwise. */
function withTlsDefault(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (!url.searchParams.has('requireTLS') && !url.searchParams.has('ignoreTLS')) {
    url.searchParams.set(isLoopback(url.hostname) ? 'ignoreTLS' : 'requireTLS', 'true');
  }
  return url.href;
}

function byMail({ url, from }: NonNullable<Settings['smtp']>, lenderName: string): Deliver {
  const transport = createTransport({
    url: withTlsDefault(url),
    connectionTimeout: GIVE_UP_MS,
    greetingTimeout: GIVE_UP_MS,
    socketTimeout: GIVE_UP_MS,
  });
  return (email, code) =>
    transport.sendMail({
      from,
      // As an object the address is one recipient; as text it would be parsed as a list.
      to: { name: '', address: email },
      subject: `Your ${lenderName} sign-in code`,
      text: `${code} is your ${lenderName} sign-in code.\n\nDo not share it. We will never ask you for it.\n`,
    });
}

/** Codes only: a server's own words often quote the recipient. */
function causeOf(error: Error & { responseCode?: number; code?: unknown }): string {
  if (error.responseCode) return `status ${error.responseCode}`;
  if (error.cause instanceof Error) return causeOf(error.cause);
  return typeof error.code === 'string' ? error.code : error.name;
}

export function createCodeSender(
  settings: Pick<Settings, 'smtp' | 'sms' | 'lenderName'>,
  log: { warn(message: string): void },
): CodeSender {
  const channels = [
    { name: 'mobile', service: 'SMS gateway', deliver: settings.sms && bySms(settings.sms) },
    {
      name: 'email',
      service: 'mail server',
      deliver: settings.smtp && byMail(settings.smtp, settings.lenderName),
    },
  ] as const;

  return {
    async send(to, code) {
      const accepted = new Set<Channel>();
      const attempts = channels.flatMap(({ name, service, deliver }) => {
        const recipient = to[name];
        if (!deliver || !recipient) return [];
        const attempt = deliver(recipient, code).then(() => accepted.add(name));
        attempt.catch((error: Error) =>
          log.warn(`The ${service} did not take a sign-in code (${causeOf(error)}).`),
        );
        return [attempt];
      });
      const pause = (ms: number) => sleep(ms, undefined, { ref: false });
      await Promise.race([
        Promise.allSettled(attempts),
        Promise.any(attempts).then(
          () => pause(GRACE_MS),
          () => undefined,
        ),
        pause(ANSWER_MS),
      ]);
      return channels.map(({ name }) => name).filter((name) => accepted.has(name));
    },
  };
}
