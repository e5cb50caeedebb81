import { setTimeout as sleep } from 'node:timers/promises';
import type { Settings } from '../settings';
import { CHANNELS, SERVICE_NAMES, type Channel, type Delivery } from './channels';
import { mailSender } from './mail';
import { smsSender } from './sms';
import { fillTemplate } from './template';

export interface SentCode {
  /**
   * The channels that accepted the code or, failing any, those that have not answered, since it may yet arrive by
   * them. None means that it was certainly not sent.
   */
  channels: Channel[];
  /** Whether a channel accepted it. */
  confirmed: boolean;
}

export interface CodeSender {
  /** It never throws. */
  send(to: Record<Channel, string | null>, code: string): Promise<SentCode>;
}

/** The app waits 10 s for a call, and the user should hear from us before that. A slow channel carries on. */
const ANSWER_MS = 6_000;
/** How long a channel that has accepted waits for the other. */
const GRACE_MS = 750;

const pause = (ms: number) => sleep(ms, undefined, { ref: false });

export function createCodeSender(
  { smtp, sms, lenderName }: Pick<Settings, 'smtp' | 'sms' | 'lenderName'>,
  log: { warn(message: string): void },
): CodeSender {
  const subject = `Your ${lenderName} sign-in code`;
  const mailText = `{code} is your ${lenderName} sign-in code.\n\nDo not share it. We will never ask you for it.\n`;
  const ways = {
    mobile: sms && { send: smsSender(sms), template: sms.text },
    email: smtp && { send: mailSender(smtp), template: mailText },
  };

  return {
    async send(to, code) {
      const outcomes = new Map<Channel, Delivery['outcome']>();
      let answer: () => void;
      const answered = new Promise<void>((resolve) => (answer = resolve));
      const attempts = CHANNELS.map(async (channel) => {
        const [way, recipient] = [ways[channel], to[channel]];
        if (!way || !recipient) return;
        outcomes.set(channel, 'unknown');
        const delivery = await way.send(recipient, { subject, text: fillTemplate(way.template, { code }) });
        outcomes.set(channel, delivery.outcome);
        if (delivery.outcome === 'accepted') return void pause(GRACE_MS).then(answer);
        const fault = delivery.outcome === 'refused' ? 'did not take' : 'gave no answer to';
        log.warn(`The ${SERVICE_NAMES[channel]} ${fault} a sign-in code (${delivery.cause}).`);
      });
      await Promise.race([Promise.all(attempts), answered, pause(ANSWER_MS)]);

      const channelsThat = (outcome: Delivery['outcome']) =>
        CHANNELS.filter((channel) => outcomes.get(channel) === outcome);
      const accepted = channelsThat('accepted');
      const confirmed = accepted.length > 0;
      return { channels: confirmed ? accepted : channelsThat('unknown'), confirmed };
    },
  };
}
