import { formatScaled, parseScaled } from './decimal';
import { RuleError } from '../rule-error';

const RATE_PLACES = 4;
/** Rates are worked with in millionths: 11.5% is 115,000. */
export const RATE_SCALE = 1_000_000;

/** Reads a yearly percentage such as `11.50 %` into its plain text, `11.5`. */
export function parseRate(text: string): string | null {
  const millionths = parseScaled(text.replace(/%\s*$/, ''), RATE_PLACES);
  return millionths !== null && millionths <= RATE_SCALE ? formatScaled(millionths, RATE_PLACES) : null;
}

// An old loan has dozens of rates, all read again for each dashboard, and a whole book has a few hundred.
const knownRates = new Map<string, number>();

export function rateMillionths(annualRate: string): number {
  const known = knownRates.get(annualRate);
  if (known !== undefined) return known;
  const millionths = parseScaled(annualRate, RATE_PLACES);
  if (millionths === null) {
    throw new RuleError('bad_rate', 'The rate must be a percentage, such as 11.5', { field: 'annual_rate' });
  }
  knownRates.set(annualRate, millionths);
  return millionths;
}
