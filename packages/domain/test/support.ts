import { amendAccount, openAccount } from '../src';

export const SEEDED = { seed: 20270106, numRuns: 300 };

export const termsWith = (terms = {}) => ({
  sanctioned_amount: 10_000_000_00,
  annual_rate: '12',
  tenure_months: 12,
  repayment_mode: 'full_emi',
  due_day: 5,
  moratorium_end: null,
  partial_amount: null,
  ...terms,
});

export const payout = (date, rupees) => ({ date, counts_from: date, amount: rupees * 100 });

export const event = (kind, date, rupees, more = {}) => ({
  kind,
  date,
  amount: Math.round(rupees * 100),
  reference: `${kind} ${date}`,
  reverses: null,
  ...more,
});

export const amend = (account, today, amendment) => amendAccount(account, amendment, today).account;
export const loanWith = (terms, today, events, more = {}) =>
  amend(openAccount(termsWith(terms)), today, { events, ...more });
