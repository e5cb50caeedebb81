import { parseScaled } from './decimal';

/** A whole number of paise. The brand keeps out counts, rates and rupees; zero is zero in any unit. */
export type Paise = (number & { readonly brand: 'Paise' }) | 0;

/** Marks the result of arithmetic on amounts, which the compiler sees as a plain number. */
export const asPaise = (amount: number): Paise => amount as Paise;

export const RUPEE = 100;
export const LAKH = 100_000 * RUPEE;
export const CRORE = 100 * LAKH;
/** Far above any loan, and low enough that sums of amounts stay exact. */
export const MAX_AMOUNT = 10_000 * CRORE;

/** A whole number of rupees as an amount: `inRupees(5_00_000)`. */
export const inRupees = (rupees: number): Paise => asPaise(rupees * RUPEE);

/** Reads rupees as people type or paste them: `5,00,000`, `500000.50`, `₹ 5,000`, `Rs. 5000/-`. */
export function parseRupees(text: string): Paise | null {
  const paise = parseScaled(text.trim().replace(/^(?:₹|rs\.?|inr)|(?:\/-|inr)$/gi, ''), 2);
  return paise !== null && paise <= MAX_AMOUNT ? asPaise(paise) : null;
}

function split(amount: Paise): { rupees: number; paise: number } {
  const size = Math.abs(amount);
  return { rupees: Math.floor(size / RUPEE), paise: size % RUPEE };
}

function groupIndian(whole: number): string {
  return String(whole).replace(/\B(?=(?:\d{2})*\d{3}$)/g, ',');
}

/** `12,34,567`, with paise only where there are some. No symbol and no sign. */
export function formatFigure(amount: Paise): string {
  const { rupees, paise } = split(amount);
  return groupIndian(rupees) + (paise ? `.${String(paise).padStart(2, '0')}` : '');
}

export function formatRupees(amount: Paise): string {
  return `${amount < 0 ? '-' : ''}₹${formatFigure(amount)}`;
}

export type AmountWords = Record<
  'crore' | 'lakh' | 'thousand' | 'rupee' | 'rupees' | 'paisa' | 'paise' | 'and' | 'minus',
  string
>;

/** `5 lakh 20 thousand rupees`: for screen readers, and to echo a typed amount. */
export function spokenRupees(amount: Paise, words: AmountWords): string {
  const { rupees, paise } = split(amount);
  const groups: [count: number, name: string][] = [
    [Math.floor(rupees / 10_000_000), ` ${words.crore}`],
    [Math.floor(rupees / 100_000) % 100, ` ${words.lakh}`],
    [Math.floor(rupees / 1000) % 100, ` ${words.thousand}`],
    [rupees % 1000, ''],
  ];
  const parts = groups.filter(([count]) => count > 0).map(([count, name]) => groupIndian(count) + name);
  const whole = `${parts.join(' ') || 0} ${rupees === 1 ? words.rupee : words.rupees}`;
  const rest = paise ? ` ${words.and} ${paise} ${paise === 1 ? words.paisa : words.paise}` : '';
  return `${amount < 0 ? `${words.minus} ` : ''}${whole}${rest}`;
}

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => Paise): Paise {
  let total = 0;
  for (const item of items) total += amountOf(item);
  return asPaise(total);
}
