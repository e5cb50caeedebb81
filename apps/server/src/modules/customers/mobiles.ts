import { parseMobile } from '@edloan/domain';
import parsePhoneNumber from 'libphonenumber-js/max';

/** A number with no country code is Indian. The whole text must be the number. */
const parse = (text: string) => parsePhoneNumber(text.trim(), { defaultCountry: 'IN', extract: false });

/**
 * A mobile of any country in the form that is stored: ten digits for India, and `+14165550123` for the rest. India
 * opens new ranges faster than the library learns of them, so its mobiles go by their first digit alone.
 */
export function parseAnyMobile(text: string): string | null {
  const indian = parseMobile(text);
  if (indian) return indian;
  const number = parse(text);
  const takesSms = ['MOBILE', 'FIXED_LINE_OR_MOBILE'].includes(number?.getType() ?? '');
  return number && takesSms && number.country !== 'IN' && !number.ext ? number.number : null;
}

/** Whether this is a real telephone number that takes no SMS, such as an office's. */
export function isLandline(text: string): boolean {
  const type = parse(text)?.getType();
  return type !== undefined && type !== 'MOBILE' && type !== 'FIXED_LINE_OR_MOBILE';
}
