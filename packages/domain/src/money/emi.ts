import { divideHalfUp, multiplyDivide, roundIfClear } from './decimal';
import { inRupees, RUPEE, type Paise } from './money';
import { RATE_SCALE } from './rate';

const MONTHLY_SCALE = 12 * RATE_SCALE;

/** P·r·(1+r)^n / ((1+r)^n − 1) to the nearest rupee, exactly. */
export function exactEmi(principal: Paise, millionths: number, months: number): Paise {
  if (millionths === 0) return inRupees(multiplyDivide(principal, 1, months * RUPEE));
  const rate = millionths / MONTHLY_SCALE;
  const rupees = ((principal / RUPEE) * rate) / -Math.expm1(-months * Math.log1p(rate));
  const rounded = roundIfClear(rupees, rupees);
  return rounded === null ? wholeNumberEmi(principal, millionths, months) : inRupees(rounded);
}

function wholeNumberEmi(principal: Paise, millionths: number, months: number): Paise {
  const common = greatestCommonDivisor(millionths, MONTHLY_SCALE);
  const rise = BigInt(millionths / common);
  const base = BigInt(MONTHLY_SCALE / common);
  const grown = (base + rise) ** BigInt(months);
  const divisor = base * (grown - base ** BigInt(months)) * BigInt(RUPEE);
  return inRupees(Number(divideHalfUp(BigInt(principal) * rise * grown, divisor)));
}

/** A whole month's interest, to the rupee. */
export function monthInterest(balance: Paise, millionths: number): Paise {
  return inRupees(multiplyDivide(balance, millionths, MONTHLY_SCALE * RUPEE));
}

/** Interest by actual days, to the rupee. `rateDays` is the sum of each day's rate. */
export function daysInterest(balance: Paise, rateDays: number): Paise {
  return inRupees(multiplyDivide(balance, rateDays, 365 * RATE_SCALE * RUPEE));
}

/** An amount, and what it earns on: a rate for a whole month, and the sum of each other day's rate. */
export interface Earning {
  amount: Paise;
  monthRate: number;
  rateDays: number;
}

const weightOf = ({ monthRate, rateDays }: Earning) => 365 * monthRate + 12 * rateDays;
const WEIGHT_OF_A_RUPEE = 365 * MONTHLY_SCALE * RUPEE;

/** Months and days together, rounded once to the rupee, and never below zero. */
export function mixedInterest(earnings: readonly Earning[]): Paise {
  let sum = 0;
  let size = 0;
  for (const earning of earnings) {
    const rupees = (earning.amount * weightOf(earning)) / WEIGHT_OF_A_RUPEE;
    sum += rupees;
    size += Math.abs(rupees);
  }
  return inRupees(Math.max(roundIfClear(sum, size) ?? wholeNumberRupees(earnings), 0));
}

function wholeNumberRupees(earnings: readonly Earning[]): number {
  const weighted = earnings.reduce((total, each) => total + BigInt(each.amount) * BigInt(weightOf(each)), 0n);
  return Number(divideHalfUp(weighted, BigInt(WEIGHT_OF_A_RUPEE)));
}

function greatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestCommonDivisor(b, a % b);
}
