import { divideHalfUp, multiplyDivide } from './decimal';
import { RUPEE, type Paise } from './money';
import { RATE_SCALE } from './rate';

const MONTHLY_SCALE = 12 * RATE_SCALE;

/** P·r·(1+r)^n / ((1+r)^n − 1) to the nearest rupee, in whole numbers: floats miss it by a rupee either way. */
export function exactEmi(principal: Paise, millionths: number, months: number): Paise {
  if (millionths === 0) return multiplyDivide(principal, 1, months * RUPEE) * RUPEE;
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

/** A month on the balance plus days/365 on newer money (given as Σ paise × days), rounded once to the rupee. */
export function mixedInterest(balance: Paise, paiseDays: bigint, millionths: number): Paise {
  const weighted = (BigInt(balance) * 365n + paiseDays * 12n) * BigInt(millionths);
  return Number(divideHalfUp(weighted, BigInt(365 * MONTHLY_SCALE * RUPEE))) * RUPEE;
}

function greatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestCommonDivisor(b, a % b);
}
