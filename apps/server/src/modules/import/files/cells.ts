import {
  MAX_REFERENCE_LENGTH,
  parseCustomerId,
  parseEmail,
  parseRate,
  parseRupees,
  type Day,
  type Paise,
} from '@edloan/domain';
import { textInput } from '@edloan/domain/contract';
import { isLandline, parseAnyMobile } from '../../customers/mobiles';
import { CellError } from '../report';
import { readDate, type DateOrder } from './dates';

export interface CellContext {
  order: DateOrder;
  /** Says that part of the cell was passed over. The words follow the cell's text. */
  note(cause: string): void;
}

/** Reads a cell that is not empty, or throws a CellError. */
export type CellReader<Value> = (text: string, context: CellContext) => Value;

const SCIENTIFIC = /^\d(?:[.,]\d+E\+?|E\+)\d+$/i;

function refuse(cause: string): never {
  throw new CellError(cause);
}

/** Letter case, spaces and punctuation never tell two names apart. */
export const plainName = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export function freeText(maxLength: number): CellReader<string> {
  const schema = textInput(maxLength);
  return (text) => {
    const { data, error } = schema.safeParse(text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text);
    return data ?? refuse(`cannot be stored. ${error?.issues[0]?.message}`);
  };
}

/** Takes off what exports add to keep a spreadsheet from reading an ID as a number: '007 or ="007". */
function identifier(text: string): string {
  if (SCIENTIFIC.test(text)) {
    refuse('has lost its digits to a spreadsheet. Export it again, with this column formatted as text');
  }
  return /^['=]/.test(text) ? text.replace(/^'|^="(.*)"$/, '$1') : text;
}

const digits = (text: string) => identifier(text).replace(/^(\d+)\.0+$/, '$1');

export const customerId: CellReader<string> = (text) =>
  (/\./.test(digits(text)) ? null : parseCustomerId(digits(text))) ??
  refuse(
    'is not an ID of 8 to 12 digits. If a spreadsheet dropped its leading zeros, format the column as text',
  );

/** An area code set apart, as in 080-23456789, whose digits alone would pass for a mobile's. */
const AREA_CODE = /^\(?0\d{2,4}\)?[ -]/;

/** The first mobile in the cell. Null where it holds only numbers that take no SMS. */
export const mobile: CellReader<string | null> = (text, { note }) => {
  const mobiles = text.split(/ *[,;/\n] */).flatMap((part) => {
    const number = digits(part);
    const found = AREA_CODE.test(number) && isLandline(number) ? null : parseAnyMobile(number);
    if (found || !number || isLandline(number)) return found ?? [];
    refuse('is not a mobile. Write an Indian one as 10 digits, and any other with + and its country code');
  });
  if (mobiles.length === 0) note('is a landline, or lacks its + and country code, so it was left out');
  if (mobiles.length > 1) note('holds several mobiles. The first was taken');
  return mobiles[0] ?? null;
};

export const email: CellReader<string> = (text, { note }) => {
  const whole = parseEmail(text);
  if (whole) return whole;
  const [first, ...others] = (text.match(/[^\s,;/|]+/g) ?? []).map(parseEmail);
  if (!first || others.includes(null)) refuse('is not an e-mail address');
  if (others.length > 0) note('holds several addresses. The first was taken');
  return first;
};

// Outside ASCII, PostgreSQL and JavaScript disagree on upper case, and look-alike letters would split a loan in two.
const LOAN_NUMBER = /^[!-~](?:[ -~]{0,62}[!-~])?$/;

export const loanNumber: CellReader<string> = (text) => {
  const number = digits(text);
  return LOAN_NUMBER.test(number)
    ? number
    : refuse('is not a loan number: up to 64 Latin letters, digits and signs');
};

const referenceText = freeText(MAX_REFERENCE_LENGTH);
export const reference: CellReader<string> = (text, context) =>
  referenceText(identifier(text), context) || refuse('is not a reference');

export const rupees = (text: string): Paise => {
  if (SCIENTIFIC.test(text))
    refuse('may have been rounded by a spreadsheet. Format the column as a plain number');
  if (/(?<![\d,])[1-9]\d{0,2}\.\d{3}(?!\d)/.test(text)) {
    refuse('may use its point for thousands. Write rupees like 12,34,567.50, with at most two decimals');
  }
  return parseRupees(text) ?? refuse('is not an amount. Write rupees like 12,34,567.50');
};

const MINUS = /^((?:₹|rs\.?|inr) ?)?[-−](.+)$|^\((.+)\)$|^(.*\d) ?[-−]$/i;

export type Sign = '-' | '+' | 'Dr' | 'Cr';

/** An amount with a minus or brackets, a plus, or a ledger's Dr or Cr. */
export function signedRupees(text: string): { size: Paise; sign: Sign | null } {
  if (/^\d[\d,.]*$/.test(text)) return { size: rupees(text), sign: null };
  if (MINUS.test(text)) return { size: rupees(text.replace(MINUS, '$1$2$3$4')), sign: '-' };
  if (text[0] === '+') return { size: rupees(text.slice(1)), sign: '+' };
  const [, unsigned = text, side] = /^(.*\d) ?([cd])r\.?$/i.exec(text) ?? [];
  return { size: rupees(unsigned), sign: side ? (/c/i.test(side) ? 'Cr' : 'Dr') : null };
}

/** A negative principal is a lender's way to print deferred interest. It repays nothing, and the balance shows the rise. */
export const principal: CellReader<Paise> = (text) => {
  const { size, sign } = signedRupees(text);
  return sign === '-' ? 0 : size;
};

const AMOUNT_READERS: CellReader<unknown>[] = [rupees, signedRupees, principal];
export const readsAmounts = (read: CellReader<unknown>): boolean => AMOUNT_READERS.includes(read);

export const rate: CellReader<string> = (text) => {
  const percent =
    parseRate(text.replace(/\s?p\.?a\.?$/i, '')) ??
    refuse('is not a yearly rate. Write it like 11.5 or 11.5%');
  if (percent.startsWith('0.') && !text.includes('%')) {
    refuse('may be a fraction or a percentage. Write it with a percent sign, like 11.5%');
  }
  return percent;
};

export const wholeNumber: CellReader<number> = (text) =>
  /^\d{1,9}(?:\.0+)?$/.test(text) ? Number(text) : refuse('is not a whole number');

export const date: CellReader<Day> = (text, { order }) => readDate(text, order);

export function oneOf<Option extends string>(
  options: readonly Option[],
  otherNames: Record<string, NoInfer<Option>> = {},
): CellReader<Option> {
  const named = [...options.map((option) => [option, option] as const), ...Object.entries(otherNames)];
  const byName = new Map([...named, ...named.map(([name, option]) => [plainName(name), option] as const)]);
  return (text) =>
    byName.get(text) ?? byName.get(plainName(text)) ?? refuse(`is not one of: ${options.join(', ')}`);
}
