import { divideHalfUp, multiplyDivide } from './decimal';
import { RUPEE, type Paise } from './money';
import { RATE_SCALE } from './rate';

const MONTHLY_SCALE = 12 * RATE_SCALE;

/** The float formula below is good to a few parts in 10^16, so this leaves a wide margin. */
const FLOAT_DOUBT = 1e-11;

/** P·r·(1+r)^n / ((1+r)^n − 1) to the nearest rupee, exactly. */
export function exactEmi(principal: Paise, millionths: number, months: number): Paise {
  if (millionths === 0) return multiplyDivide(principal, 1, months * RUPEE) * RUPEE;
  // Floats round wrongly only beside a half rupee. Whole numbers take 100 times as long, so they decide only there.
  const rate = millionths / MONTHLY_SCALE;
  const rupees = ((principal / RUPEE) * rate) / -Math.expm1(-months * Math.log1p(rate));
  const isClear = Math.abs((rupees % 1) - 0.5) > rupees * FLOAT_DOUBT;
  return isClear ? Math.round(rupees) * RUPEE : wholeNumberEmi(principal, millionths, months);
}

function wholeNumberEmi(principal: Paise, millionths: number, months: number): Paise {
  const common = greatestCommonDivisor(millionths, MONTHLY_SCALE);
  const rise = BigInt(millionths / common);
  const base = BigInt(MONTHLY_SCALE / common);
  const grown = (base + rise) ** BigInt(months);
  const divisor = base * (grown - base ** BigInt(months)) * BigInt(RUPEE);
  return Number(divideHalfUp(BigInt(principal) * rise * grown, divisor)) * RUPEE;
}

/** A whole month's interest, to the rupee. */
export function monthInterest(balance: Paise, millionths: number): Paise {
  return multiplyDivide(balance, millionths, MONTHLY_SCALE * RUPEE) * RUPEE;
}

/** Interest by actual days, to the rupee. `rateDays` is the sum of each day's rate. */
export function daysInterest(balance: Paise, rateDays: number): Paise {
  return multiplyDivide(balance, rateDays, 365 * RATE_SCALE * RUPEE) * RUPEE;
}

/** Whole months (Σ paise × rate) and days (Σ paise × rate × days) together, rounded once, and never below zero. */
export function mixedInterest(months: bigint, days: bigint): Paise {
  const weighted = months * 365n + days * 12n;
  return weighted > 0n ? Number(divideHalfUp(weighted, BigInt(365 * MONTHLY_SCALE * RUPEE))) * RUPEE : 0;
}

function greatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestCommonDivisor(b, a % b);
}
