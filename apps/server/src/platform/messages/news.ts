import type { Settings } from '../settings';
import type { Channel, Send } from './channels';
import { mailSender } from './mail';
import { smsSender } from './sms';
import { fillTemplate } from './template';

/** A channel that the lender has not set up for news is left out. */
export type NewsSenders = Partial<Record<Channel, Send>>;

/** Sends news in the lender's name: signed in a mail, and inside the registered template in an SMS. */
export function createNewsSenders({
  smtp,
  sms,
  lenderName,
  supportContact,
}: Pick<Settings, 'smtp' | 'sms' | 'lenderName' | 'supportContact'>): NewsSenders {
  const senders: NewsSenders = {};
  if (smtp) {
    const send = mailSender(smtp);
    const signature = supportContact ? `${lenderName}\nQuestions? Contact ${supportContact}` : lenderName;
    senders.email = (to, { subject, text }) => send(to, { subject, text: `${text}\n\n${signature}\n` });
  }
  if (sms?.alertText) {
    const [send, template] = [smsSender(sms), sms.alertText];
    senders.mobile = (to, { subject, text }) =>
      send(to, { subject, text: fillTemplate(template, { subject, text }) });
  }
  return senders;
}
