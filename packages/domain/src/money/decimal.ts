// "12,50" could mean twelve and a half, so a separator must be followed by a group that ends in three digits.
const DECIMAL = /^(\d*|[1-9]\d{0,2}(?:[,\s]\d{2,3})*[,\s]\d{3})(?:\.(\d*))?$/;

/** Reads decimal text as a whole number of 10^-places, with no float on the way. Null if it is not exactly that. */
export function parseScaled(text: string, places: number): number | null {
  const [, whole, fraction = ''] = DECIMAL.exec(text.trim()) ?? [];
  if (whole === undefined || whole + fraction === '' || /[1-9]/.test(fraction.slice(places))) return null;
  const scaled = Number(whole.replace(/\D/g, '') + fraction.slice(0, places).padEnd(places, '0'));
  return Number.isSafeInteger(scaled) ? scaled : null;
}

/** The shortest decimal text for a whole number of 10^-places. */
export function formatScaled(scaled: number, places: number): string {
  const digits = String(scaled).padStart(places + 1, '0');
  const fraction = digits.slice(-places).replace(/0+$/, '');
  return digits.slice(0, -places) + (fraction && `.${fraction}`);
}

export function divideHalfUp(numerator: bigint, denominator: bigint): bigint {
  return (2n * numerator + denominator) / (2n * denominator);
}

/** a × b ÷ divisor for whole numbers, rounded half up, and exact at any size. */
export function multiplyDivide(a: number, b: number, divisor: number): number {
  const doubled = 2 * a * b + divisor;
  // Below 2^53 the floor of a float division is exact, and far quicker than BigInt.
  return doubled <= Number.MAX_SAFE_INTEGER
    ? Math.floor(doubled / (2 * divisor))
    : Number(divideHalfUp(BigInt(a) * BigInt(b), BigInt(divisor)));
}

/** Floats are good to a few parts in 10^16 for each step, so this leaves a wide margin. */
const FLOAT_DOUBT = 1e-11;

/**
 * Rounds a float that stands for an exact value, where its error cannot matter: `scale` is the size of the largest
 * numbers that went into it. Null beside a half, where whole numbers must decide. They take 20 to 100 times as long.
 */
export function roundIfClear(value: number, scale: number): number | null {
  return Math.abs(value - Math.floor(value) - 0.5) > scale * FLOAT_DOUBT ? Math.round(value) : null;
}
