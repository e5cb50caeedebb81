import { event, loanWith } from './support';

export const SIMPLE = { repayment_mode: 'simple_interest', moratorium_end: '2027-06-30', tenure_months: 24 };
export const PARTIAL = {
  ...SIMPLE,
  repayment_mode: 'partial_interest',
  partial_amount: 400_00,
  moratorium_end: '2027-03-31',
};
/** At 12%, ₹1,000 a month. Over twelve months the EMI is ₹8,885. */
export const LAKH_OUT = event('disbursement', '2027-01-05', 100_000, { reference: 'UTR1' });

/** The spec's example, a year in: ₹20 lakh at 12% over 120 months from 5 Jan 2026, with its first EMIs of ₹28,694 paid. */
export function tenYearLoan(paidCount, today = '2027-01-06', more = [], amendment = {}) {
  const payments = Array.from({ length: paidCount }, (_, index) => {
    const date = new Date(Date.UTC(2026, index + 1, 5)).toISOString().slice(0, 10);
    return event('credit', date, 28_694, { reference: `NACH${index + 1}` });
  });
  const payout = event('disbursement', '2026-01-05', 2_000_000, { reference: 'UTR1' });
  return loanWith({ tenure_months: 120 }, today, [payout, ...payments, ...more], amendment);
}
