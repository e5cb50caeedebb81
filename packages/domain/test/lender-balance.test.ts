import { expect, test } from 'vitest';
import { buildStatement } from '../src';
import { LAKH_OUT, PARTIAL, tenYearLoan } from './loans';
import { amend, balancesOn, event, imported, loanWith, rowsOf } from './support';

// After eleven rows ₹18,99,439 is left, and after twelve ₹18,89,739.
const TODAY = '2027-01-06';
const JANUARY = event('credit', '2027-01-05', 28_694, { reference: 'NACH12' });
const balance = (rupees, more = {}) => ({
  as_of: '2027-01-05',
  outstanding_principal: rupees * 100,
  ...more,
});

test('within ₹10 nothing happens', () => {
  expect(imported(tenYearLoan(12), TODAY, { balance: balance(1_889_749) })).toMatchObject({
    changed: false,
    difference: null,
  });
});

test('on a first import, a principal that differs refuses the loan with both figures', () => {
  expect(() => tenYearLoan(12, TODAY, [], { balance: balance(1_889_842) })).toThrow(
    '₹18,89,842 and ours is ₹18,89,739',
  );
});

test("later, the payment loads and the lender's principal stands, with estimates at the same EMI", () => {
  const { facts, difference } = imported(tenYearLoan(11), TODAY, {
    events: [JANUARY],
    balance: balance(1_889_842),
  });
  expect(difference.ours.outstanding_principal).toBe(1_889_739_00);
  expect(balancesOn(facts, TODAY)).toMatchObject({ outstanding_principal: 1_889_842_00, overdue_amount: 0 });
  expect(rowsOf(facts).slice(11, 13)).toMatchObject([
    { estimated: false },
    { estimated: true, amount: 28_694_00, interest: 18_898_00, adjusted: 103_00 },
  ]);
  const { lines, closing } = buildStatement(facts, { period_from: '2027-01-01', period_to: TODAY });
  expect([lines.filter(({ kind }) => kind === 'adjustment').map(({ change }) => change), closing]).toEqual([
    [103_00],
    1_889_842_00,
  ]);
  expect(imported(facts, TODAY, { balance: balance(1_889_842) }).changed).toBe(false);
});

test('a missing payment that arrives after the balance is not counted twice', () => {
  const trusted = amend(tenYearLoan(11), TODAY, { balance: balance(1_889_739, { overdue_amount: 0 }) });
  expect(balancesOn(trusted, TODAY)).toMatchObject({
    outstanding_principal: 1_889_739_00,
    overdue_amount: 0,
  });
  expect(rowsOf(trusted).some((row) => row.estimated)).toBe(false);
  expect(balancesOn(amend(trusted, TODAY, { events: [JANUARY] }), TODAY)).toEqual(
    balancesOn(tenYearLoan(12), TODAY),
  );
});

test('a later bounce still takes effect', () => {
  const trusted = amend(tenYearLoan(12), TODAY, { balance: balance(1_889_842, { overdue_amount: 0 }) });
  const bounced = amend(trusted, '2027-01-08', {
    events: [event('debit', '2027-01-08', 28_694, { reverses: 'NACH12' })],
  });
  expect(balancesOn(bounced, '2027-01-08')).toMatchObject({
    overdue_amount: 28_694_00,
    outstanding_principal: 1_899_542_00,
  });
});

test('more overdue uncovers the latest rows, and charges and the advance are set', () => {
  const facts = amend(tenYearLoan(12), TODAY, {
    balance: { as_of: '2027-01-05', overdue_amount: 30_000_00, unpaid_charges: 590_00 },
  });
  expect(balancesOn(facts, TODAY)).toMatchObject({
    overdue_amount: 30_000_00,
    overdue_since: '2026-12-05',
    unpaid_charges: 590_00,
  });
});

test('a lower principal uses up the advance, unless the file gives the advance', () => {
  const ahead = tenYearLoan(12, TODAY, [event('credit', '2027-01-05', 500_000)]);
  const after = (more) => balancesOn(amend(ahead, TODAY, { balance: balance(1_389_739, more) }), TODAY);
  expect(after({})).toMatchObject({
    outstanding_principal: 1_389_739_00,
    advance: 0,
    next_due: { due_date: '2027-02-05', amount: 28_694_00 },
  });
  expect(after({ advance: 500_000_00 })).toMatchObject({
    outstanding_principal: 1_389_739_00,
    advance: 500_000_00,
  });
});

test('a higher principal uses up deferred interest, which is not capitalised a second time', () => {
  const loan = loanWith(PARTIAL, '2027-02-06', [LAKH_OUT, event('credit', '2027-02-05', 400)]);
  const facts = amend(loan, '2027-02-06', {
    balance: { as_of: '2027-02-05', outstanding_principal: 100_600_00 },
  });
  expect(balancesOn(facts, '2027-02-06')).toMatchObject({
    outstanding_principal: 100_600_00,
    deferred_interest: 0,
  });
  expect(balancesOn(facts, '2027-03-05').outstanding_principal).toBe(101_200_00);
  expect(rowsOf(facts)).toEqual(rowsOf(loan));
});

test('a balance that a late file has explained does not swallow what is back-dated after the next', () => {
  const paid = { overdue_amount: 0 };
  let loan = amend(tenYearLoan(11), TODAY, { balance: balance(1_889_739, paid) });
  loan = amend(loan, '2027-01-07', {
    events: [JANUARY],
    balance: balance(1_889_739, { ...paid, as_of: TODAY }),
  });
  loan = amend(loan, '2027-01-10', { events: [event('prepayment', '2027-01-05', 1_00_000)] });
  expect(balancesOn(loan, '2027-01-10').outstanding_principal).toBe(1_789_739_00);
});

test('a balance that ours cannot be brought to is reported again, and recorded once', () => {
  const beyondBilled = { balance: { as_of: TODAY, overdue_amount: 5_00_000_00 } };
  const again = imported(amend(tenYearLoan(11), TODAY, beyondBilled), TODAY, beyondBilled);
  expect(again).toMatchObject({ changed: false, difference: { theirs: beyondBilled.balance } });
});
