export const MAX_NAME_LENGTH = 200;
export const IDENTIFIER_HELP =
  'Enter your customer ID (8 to 12 digits), mobile or e-mail. Start a mobile outside India with + and its country code';

const withoutSeparators = (text: string) =>
  text.replace(/[\s().\u2010-\u2015\u200e\u200f\u202a-\u202e-]/g, '');

/** A customer ID is text: its leading zeros count. */
export function parseCustomerId(text: string): string | null {
  const digits = withoutSeparators(text);
  return /^\d{8,12}$/.test(digits) ? digits : null;
}

/** The ten digits of an Indian mobile, written with or without 0, 91 or +91. */
export function parseMobile(text: string): string | null {
  return /^(?:\+91|0091|91)?0?([6-9]\d{9})$/.exec(withoutSeparators(text))?.[1] ?? null;
}

/** Only the shape of a number in another country, as `+14165550123`. The server knows which are real. */
function readForeignNumber(text: string): string | null {
  const digits = /^(?:\+|00)(?!91)([1-9]\d{6,15})$/.exec(withoutSeparators(text))?.[1];
  return digits ? `+${digits}` : null;
}

export function parseEmail(text: string): string | null {
  const email = text.trim().toLowerCase();
  const wellFormed = /^[^\s\p{C}@,;:<>()"\\]+@(?:[a-z0-9-]+\.)+[a-z0-9-]{2,}$/u;
  return email.length <= 254 && wellFormed.test(email) ? email : null;
}

/** Every way to read what was typed at sign-in: ten digits can be a mobile or a customer ID. */
export interface IdentifierReadings {
  customerId: string | null;
  mobile: string | null;
  email: string | null;
}

export function readIdentifier(text: string): IdentifierReadings | null {
  const readings = {
    customerId: parseCustomerId(text),
    mobile: parseMobile(text) ?? readForeignNumber(text),
    email: parseEmail(text),
  };
  return Object.values(readings).some((reading) => reading !== null) ? readings : null;
}

export const maskMobile = (mobile: string): string => `••••••${mobile.slice(-4)}`;
export const maskEmail = (email: string): string =>
  `${[...email][0]}•••${email.slice(email.lastIndexOf('@'))}`;
