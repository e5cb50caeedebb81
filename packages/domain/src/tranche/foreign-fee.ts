import type { Paise } from '../money/money';

/** Much of Europe writes twelve thousand five hundred as `12.500`, while a dinar does have three decimals. */
const POINT_BEFORE_THREE_DIGITS = /^\s*[$£€]?\s*([1-9]\d{0,2})\.(\d{3})\s*$/;

/** The two things that a typed fee may mean, each written so that it can mean nothing else. Null if it is plain. */
export function feeReadings(text: string): { thousands: string; decimal: string } | null {
  const [, whole, digits] = POINT_BEFORE_THREE_DIGITS.exec(text) ?? [];
  if (!whole || !digits) return null;
  const fraction = digits.endsWith('0') ? digits.slice(0, 2) : `${digits}0`;
  return { thousands: `${whole},${digits}`, decimal: `${whole}.${fraction}` };
}

/** More than a moving rate and a bank's charges explain. */
const FAR_APART = 1.25;

export const isFeeFarFromAmount = (feeInRupees: Paise, amount: Paise): boolean =>
  Math.max(feeInRupees, amount) > Math.min(feeInRupees, amount) * FAR_APART;
