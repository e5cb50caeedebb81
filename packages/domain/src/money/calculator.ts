import { parseScaled } from './decimal';
import { exactEmi } from './emi';
import { asPaise, formatRupees, inRupees, parseRupees, type Paise } from './money';
import { parseRate, rateMillionths } from './rate';
import type { FieldProblems } from '../rule-error';

export const CALCULATOR_LIMITS = {
  principal: { min: inRupees(10_000), max: inRupees(10_00_00_000) },
  annualRate: { min: 10, max: 25 },
  months: { min: 1, max: 204 },
} as const;

export interface QuoteTerms {
  principal: Paise;
  annualRate: string;
  months: number;
}

export interface Quote extends QuoteTerms {
  emi: Paise;
  totalInterest: Paise;
  totalRepayment: Paise;
}

export const WORKED_EXAMPLE: QuoteTerms = { principal: inRupees(20_00_000), annualRate: '12', months: 120 };

/** The totals are EMI × months. A real loan's last instalment differs, so its screens add up its own rows. */
export function quoteEmi(terms: QuoteTerms): Quote {
  const emi = exactEmi(terms.principal, rateMillionths(terms.annualRate), terms.months);
  const totalRepayment = asPaise(emi * terms.months);
  return { ...terms, emi, totalRepayment, totalInterest: asPaise(totalRepayment - terms.principal) };
}

const within = (value: number, range: { min: number; max: number }) =>
  value >= range.min && value <= range.max;

/** A quote from the calculator's fields as typed, or what is wrong with them. */
export function quoteTyped(typed: Record<keyof QuoteTerms, string>): {
  quote: Quote | null;
  problems: FieldProblems<keyof QuoteTerms>;
} {
  const limits = CALCULATOR_LIMITS;
  const principal = parseRupees(typed.principal) ?? 0;
  const annualRate = parseRate(typed.annualRate) ?? '0';
  const months = parseScaled(typed.months, 0) ?? 0;
  const problems: FieldProblems<keyof QuoteTerms> = {};
  if (!within(principal, limits.principal)) {
    problems.principal = `Enter an amount from ${formatRupees(limits.principal.min)} to ${formatRupees(limits.principal.max)}`;
  }
  if (!within(Number(annualRate), limits.annualRate)) {
    problems.annualRate = `Enter a rate from ${limits.annualRate.min}% to ${limits.annualRate.max}%`;
  }
  if (!within(months, limits.months)) {
    problems.months = `Enter whole months from ${limits.months.min} to ${limits.months.max}`;
  }
  return {
    quote: Object.keys(problems).length ? null : quoteEmi({ principal, annualRate, months }),
    problems,
  };
}
