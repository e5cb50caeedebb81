import {
  parseCustomerId,
  parseEmail,
  parseMobile,
  parseRate,
  parseRupees,
  MAX_REFERENCE_LENGTH,
} from '@edloan/domain';
import { textInput } from '@edloan/domain/contract';
import { CellError } from '../report';
import { readDate, type DateOrder } from './dates';

/** Reads a cell that is not empty, or throws a CellError. */
export type CellReader<Value> = (text: string, order: DateOrder) => Value;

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

export const mobile: CellReader<string> = (text) =>
  parseMobile(digits(text)) ?? refuse('is not a 10-digit Indian mobile');

export const email: CellReader<string> = (text) => parseEmail(text) ?? refuse('is not an e-mail address');

// Outside ASCII, PostgreSQL and JavaScript disagree on upper case, and look-alike letters would split a loan in two.
const LOAN_NUMBER = /^[!-~](?:[ -~]{0,62}[!-~])?$/;

export const loanNumber: CellReader<string> = (text) => {
  const number = digits(text);
  return LOAN_NUMBER.test(number)
    ? number
    : refuse('is not a loan number: up to 64 Latin letters, digits and signs');
};

const referenceText = freeText(MAX_REFERENCE_LENGTH);
export const reference: CellReader<string> = (text, order) =>
  referenceText(identifier(text), order) || refuse('is not a reference');

export const rupees: CellReader<number> = (text) => {
  if (SCIENTIFIC.test(text))
    refuse('may have been rounded by a spreadsheet. Format the column as a plain number');
  if (/(?<![\d,])[1-9]\d{0,2}\.\d{3}(?!\d)/.test(text)) {
    refuse('may use its point for thousands. Write rupees like 12,34,567.50, with at most two decimals');
  }
  return parseRupees(text) ?? refuse('is not an amount. Write rupees like 12,34,567.50, with no sign');
};

/** A negative principal is a lender's way to print deferred interest. It repays nothing, and the balance shows the rise. */
export const principal: CellReader<number> = (text, order) => {
  const unsigned = text.replace(/^[-−](.+)$|^\((.+)\)$/, '$1$2');
  const amount = rupees(unsigned, order);
  return unsigned === text ? amount : 0;
};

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

export const date: CellReader<string> = readDate;

export function oneOf<Option extends string>(
  options: readonly Option[],
  otherNames: Record<string, NoInfer<Option>> = {},
): CellReader<Option> {
  const named = [...options.map((option) => [option, option] as const), ...Object.entries(otherNames)];
  const byName = new Map([...named, ...named.map(([name, option]) => [plainName(name), option] as const)]);
  return (text) =>
    byName.get(text) ?? byName.get(plainName(text)) ?? refuse(`is not one of: ${options.join(', ')}`);
}
