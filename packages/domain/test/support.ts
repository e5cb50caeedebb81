import { amendLoan, balancesOf, newLoan, positionOn, rowProgressOf, scheduleOf } from '../src';

export const SEEDED = { seed: 20270106, numRuns: 300 };

export const termsWith = (terms = {}) => ({
  sanctioned_amount: 10_000_000_00,
  annual_rate: '12',
  tenure_months: 12,
  repayment_mode: 'full_emi',
  due_day: 5,
  moratorium_end: null,
  partial_amount: null,
  day_count: 'monthly',
  first_due_date: null,
  ...terms,
});

export const payout = (date, rupees) => ({ date, counts_from: date, amount: rupees * 100 });

export const event = (kind, date, rupees, more = {}) => ({
  kind,
  date,
  amount: Math.round(rupees * 100),
  reference: `${kind} ${date}`,
  ...more,
});

export const imported = (facts, today, amendment) =>
  amendLoan(facts, { source: 'import', ...amendment }, today);
export const amend = (facts, today, amendment) => imported(facts, today, amendment).facts;
export const entered = (facts, today, told) => amendLoan(facts, { source: 'staff', events: [told] }, today);
export const loanWith = (terms, today, events, more = {}) =>
  amend(newLoan(termsWith(terms)), today, { events, ...more });

export const rowsOf = (facts) => scheduleOf(facts).rows;
export const balancesOn = (facts, today) => balancesOf(positionOn(facts, today));
export function instalmentsOn(facts, today) {
  const position = positionOn(facts, today);
  return rowProgressOf(position).map((progress, index) => ({
    ...position.schedule.rows[index],
    ...progress,
  }));
}

/** The rows for these terms and payouts alone. */
export const rowsFor = (terms, payouts) =>
  rowsOf(
    loanWith(
      { ...terms, sanctioned_amount: 1e13 },
      '2199-01-01',
      payouts.map(({ date, amount }) => event('disbursement', date, amount / 100)),
    ),
  );

/** The first rows of one column, in rupees. */
export const column = (facts, name, count) =>
  rowsOf(facts)
    .slice(0, count)
    .map((row) => (typeof row[name] === 'number' && name !== 'seq' ? row[name] / 100 : row[name]));

/** A lender's schedule from [due date, instalment, interest, principal, balance], in rupees. */
export const printedRows = (table) =>
  table.map(([due_date, amount, interest, principal, balance], index) => ({
    seq: index + 1,
    due_date,
    amount: amount * 100,
    interest: interest * 100,
    principal: principal * 100,
    closing_balance: balance * 100,
  }));
