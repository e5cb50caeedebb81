import { countrySpecs, isValidBIC, isValidIBAN } from 'ibantools';

export const PAYEE_TYPES = ['institution', 'borrower'] as const;
export type PayeeType = (typeof PAYEE_TYPES)[number];

export const MAX_PAYEE_LENGTH = 200;
export const MAX_BANK_CODE_LENGTH = 40;
/** What a SWIFT payment has room for: four lines of 35 characters. */
export const MAX_PAYEE_REFERENCE_LENGTH = 140;

// Zero-width spaces, direction marks and the Hangul fillers, which count as letters but draw nothing.
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/** Whether text says anything: it shows at least one letter or digit, in any script. */
export const isLegible = (text: string | null | undefined): boolean =>
  /[\p{L}\p{N}]/u.test((text ?? '').replace(INVISIBLE, ''));

/** A number copied from a web page or a PDF often brings characters that nobody can see. */
export const withoutInvisibles = (text: string): string => text.replace(INVISIBLE, '').trim();

/** A bank code or an account number as banks compare it. */
export const compactCode = (text: string): string =>
  withoutInvisibles(text).replace(/[\s-]/g, '').toUpperCase();

// The Reserve Bank's form: four letters for the bank, a zero, and six characters for the branch.
const IFSC = /^[A-Z]{4}0[A-Z0-9]{6}$/;

export function isBankCode(text: string): boolean {
  const code = compactCode(text);
  return IFSC.test(code) || isValidBIC(code);
}

const IBAN_LENGTH_SLIP = 2;

/**
 * The account field also takes numbers that have no fixed form. Text is taken for an IBAN when it says so, or when it
 * starts as one and has about the length of that country's.
 */
export function isMistypedIban(account: string): boolean {
  const [, label, iban, country] = /^(IBAN:?)?(([A-Z]{2})\d{2}[A-Z\d]+)$/.exec(compactCode(account)) ?? [];
  if (!iban || !country) return false;
  const length = countrySpecs[country]?.chars;
  const isMeant = label || (length && Math.abs(iban.length - length) <= IBAN_LENGTH_SLIP);
  return Boolean(isMeant) && !isValidIBAN(iban);
}
