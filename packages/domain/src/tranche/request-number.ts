/** Numbers are given in order from here, at a request's first submit. */
export const FIRST_REQUEST_NUMBER = 1001;

/** The letters keep a spreadsheet from taking it for a quantity. */
export const formatRequestNumber = (count: number | string): string => `TR-${count}`;

/** `TR-1042`, also from `tr 1042`, `#1042` or `1042`; null for anything else. */
export function parseRequestNumber(text: string): string | null {
  const digits = /^(?:TR|#)?[\s\u2010-\u2015-]*(\d{1,12})$/i.exec(text.trim())?.[1];
  return digits ? formatRequestNumber(digits) : null;
}
