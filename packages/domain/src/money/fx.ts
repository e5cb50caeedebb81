import { DAY_MS } from './days';
import { formatScaled, multiplyDivide, parseScaled } from './decimal';
import { asPaise, MAX_AMOUNT, RUPEE, type Paise } from './money';

export const FX_RATE_LIFE_MS = 7 * DAY_MS;
/** A currency seldom moves this far between two settings, and a slip of the finger nearly always does. */
const USUAL_MOVE = 0.1;
/** Well above the dearest currency, the Kuwaiti dinar. */
const HIGHEST_LIKELY_RATE = 500;

const FEE_PLACES = 3;
const FX_PLACES = 6;

function positiveDecimal(text: string, places: number): string | null {
  const scaled = parseScaled(text, places);
  return scaled ? formatScaled(scaled, places) : null;
}

/** A typed foreign fee, `$12,500.50` or `12500.5`, as plain decimal text. */
export const parseForeignAmount = (text: string) =>
  positiveDecimal(text.replace(/^\s*[$£€]/, ''), FEE_PLACES);
/** Rupees for one unit of a currency, as plain decimal text. */
export const parseFxRate = (text: string) => positiveDecimal(text, FX_PLACES);

/** Whether a new rate looks like a slip, and so must be confirmed. */
export const isRateFarOff = (rate: string, lastRate: string | undefined): boolean =>
  lastRate === undefined
    ? Number(rate) > HIGHEST_LIKELY_RATE
    : Math.abs(Number(rate) - Number(lastRate)) > USUAL_MOVE * Number(lastRate);

export const isRateFresh = (asOfMs: number, nowMs: number): boolean => nowMs - asOfMs <= FX_RATE_LIFE_MS;

/** A foreign fee in rupees, to the paisa. Only an estimate: the rupee amount of a request is what binds. */
export function estimateInRupees(foreignAmount: string, rate: string): Paise | null {
  const fee = parseScaled(foreignAmount, FEE_PLACES);
  const rupeesEach = parseScaled(rate, FX_PLACES);
  if (fee === null || rupeesEach === null) return null;
  const paise = multiplyDivide(fee, rupeesEach, 10 ** (FEE_PLACES + FX_PLACES) / RUPEE);
  return paise <= MAX_AMOUNT ? asPaise(paise) : null;
}
