export const CHANNELS = ['mobile', 'email'] as const;
export type Channel = (typeof CHANNELS)[number];

export const SERVICE_NAMES: Record<Channel, string> = { mobile: 'SMS gateway', email: 'mail server' };

/** An SMS carries the text alone. */
export interface Message {
  subject: string;
  text: string;
}

/**
 * A refused message was certainly not taken. An unknown one got no answer, and may have arrived. The cause is fit
 * for the log: it is a code, since a server's own words often quote the recipient.
 */
export type Delivery = { outcome: 'accepted' } | { outcome: 'refused' | 'unknown'; cause: string };

/** Sends one message to one address or mobile, and never throws. */
export type Send = (to: string, message: Message) => Promise<Delivery>;

/** How long a mail server or gateway may stay silent. */
export const SEND_TIMEOUT_MS = 20_000;
