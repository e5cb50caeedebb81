import { expect, test } from 'vitest';
import {
  amountToPay,
  balancesOverTime,
  concernsOf,
  hasLimitToOffer,
  limitSumOf,
  mostPressingFirst,
  progressOf,
  splitOf,
  totalsByYear,
  totalsOf,
} from '../src';
import { event, instalmentsOn, loanWith, payout, rowsFor, termsWith } from './support';

const TODAY = '2027-03-10';
const loan = (name, more = {}) => ({
  name,
  status: 'active',
  as_of: TODAY,
  overdue_amount: 0,
  overdue_since: null,
  unpaid_charges: 0,
  next_due: null,
  returned_requests: [],
  ...more,
});
const dueOn = (due_date) => ({ next_due: { due_date, amount: 5000_00 } });
const overdueSince = (overdue_since) => ({ overdue_since, overdue_amount: 1 });

test('overdue money comes first, then returned requests, then what is due soon, the earliest of each first', () => {
  const loans = [
    loan('a', { ...dueOn('2027-03-15'), returned_requests: [{ needed_by: '2027-04-20' }] }),
    loan('b', { ...dueOn('2027-03-11'), ...overdueSince('2027-02-11') }),
    loan('c', { ...overdueSince('2027-01-31'), returned_requests: [{ needed_by: '2027-04-01' }] }),
  ];
  expect(concernsOf(loans, TODAY).map((each) => `${each.kind} ${each.loan.name}`)).toEqual([
    'overdue c',
    'overdue b',
    'returned c',
    'returned a',
    'due_soon b',
    'due_soon a',
  ]);
});

test('unpaid charges need her, by themselves or as part of what is overdue', () => {
  const kinds = (more) =>
    concernsOf([loan('a', { unpaid_charges: 2360_00, ...more })], TODAY).map((each) => each.kind);
  expect(kinds({})).toEqual(['charges']);
  expect(kinds(dueOn(TODAY))).toEqual(['charges', 'due_soon']);
  expect(kinds(overdueSince('2027-03-01'))).toEqual(['overdue']);
});

test('the one total to pay takes in the next instalment once it is near, or when nothing else is owed', () => {
  const late = { overdue_since: '2027-02-18', overdue_amount: 5104_00, unpaid_charges: 472_00 };
  const total = (more, today = TODAY) => amountToPay(loan('a', more), today).total;
  expect(total({ ...late, ...dueOn('2027-03-18') })).toBe(5576_00);
  expect(total({ ...late, ...dueOn('2027-03-18') }, '2027-03-11')).toBe(10576_00);
  expect(total(dueOn('2027-04-09'))).toBe(5000_00);
  expect(total({})).toBe(0);
});

test('an instalment is due soon from seven days before', () => {
  const daysTo = (date) => concernsOf([loan('a', dueOn(date))], TODAY).map((each) => each.days);
  expect(['2027-03-10', '2027-03-17', '2027-03-18'].map(daysTo)).toEqual([[0], [7], []]);
});

test('old saved figures count days from today, and a slow clock counts from the figures', () => {
  const daysOn = (today) => concernsOf([loan('a', dueOn('2027-03-15'))], today)[0].days;
  expect(['2027-03-13', '2027-03-16', '2020-01-01'].map(daysOn)).toEqual([2, -1, 5]);
});

test('loans with a concern lead, and a closed one is last even with a returned request', () => {
  const loans = [
    loan('closed', { status: 'closed', returned_requests: [{ needed_by: TODAY }] }),
    loan('undrawn', { status: 'sanctioned' }),
    loan('quiet'),
    loan('late', { ...overdueSince('2027-03-01'), ...dueOn(TODAY) }),
  ];
  expect(mostPressingFirst(loans, TODAY).map((each) => each.name)).toEqual([
    'late',
    'quiet',
    'undrawn',
    'closed',
  ]);
});

const student = {
  ...termsWith({
    sanctioned_amount: 10_00_000_00,
    repayment_mode: 'partial_interest',
    moratorium_end: TODAY,
  }),
  status: 'active',
  as_of: TODAY,
  disbursed_amount: 6_00_000_00,
  principal_paid: 0,
  outstanding_principal: 6_00_000_00,
};
const repaid = (principal_paid, outstanding_principal) =>
  progressOf({ ...student, as_of: '2027-03-11', principal_paid, outstanding_principal });

test('the gauge shows what is drawn until the study period ends, then what is repaid, deferred interest included', () => {
  expect(progressOf(student)).toMatchObject({ measure: 'drawn', fraction: 0.6, percent: 60 });
  expect(repaid(2_00_000_00, 6_00_000_00)).toMatchObject({
    measure: 'repaid',
    whole: 8_00_000_00,
    percent: 25,
  });
  expect(progressOf({ ...student, repayment_mode: 'full_emi' }).measure).toBe('repaid');
});

test('no limit is offered on a loan that is repaid, matured, closed or all drawn, but a student whose fee came back has one', () => {
  const running = { ...student, as_of: '2027-03-11', maturity_date: '2030-01-05' };
  expect(hasLimitToOffer(running)).toBe(true);
  expect(hasLimitToOffer({ ...running, outstanding_principal: 0 })).toBe(false);
  expect(hasLimitToOffer({ ...running, as_of: '2030-01-05' })).toBe(false);
  expect(hasLimitToOffer({ ...running, status: 'closed' })).toBe(false);
  expect(hasLimitToOffer({ ...running, disbursed_amount: 10_00_000_00 })).toBe(false);
  expect(hasLimitToOffer({ ...running, outstanding_principal: 0, as_of: TODAY })).toBe(true);
});

test('the gauge reads 100 only when no paisa is left, and loses no percent to floats', () => {
  expect(
    [repaid(99_99_999_99, 1), repaid(29, 71), repaid(5, 0), repaid(0, 0)].map((each) => each.percent),
  ).toEqual([99, 29, 100, 0]);
});

test('the limit is a sum that never shows below zero', () => {
  const asking = (...amounts) =>
    limitSumOf({ ...student, open_requests: amounts.map((amount) => ({ amount })) });
  expect(asking(1_00_000_00, 50)).toEqual({ requested: 1_00_000_50, available: 2_99_999_50, excess: 0 });
  expect(asking(4_50_000_00)).toEqual({ requested: 4_50_000_00, available: 0, excess: 50_000_00 });
});

// ₹20 lakh at 12% over ten years: 119 instalments of ₹28,694 and a last of ₹28,746.
const TEN_YEARS = { tenure_months: 120 };
const totalsAfterPaying = (rupees) => {
  const events = [event('disbursement', '2027-01-05', 2000000), event('credit', TODAY, rupees)];
  return totalsOf(instalmentsOn(loanWith(TEN_YEARS, TODAY, events), TODAY));
};

test('a part payment counts as paid, and an advance stands apart from paid and left', () => {
  const total = 34_43_332_00;
  expect(totalsAfterPaying(30000.5)).toEqual({
    paid: 30_000_50,
    ahead: 0,
    left: 34_13_331_50,
    total,
    paidCount: 1,
    count: 120,
    settled: 0,
    prepaid: 0,
  });
  expect(totalsAfterPaying(100000)).toEqual({
    paid: 57_388_00,
    ahead: 42_612_00,
    left: 33_43_332_00,
    total,
    paidCount: 2,
    count: 120,
    settled: 0,
    prepaid: 0,
  });
});

test('each calendar year sums its own instalments', () => {
  const years = totalsByYear(rowsFor(termsWith(TEN_YEARS), [payout('2027-01-05', 2000000)]));
  expect(years.map((each) => each.total / 100)).toEqual([315634, ...Array(9).fill(344328), 28746]);
  expect(years.at(-1)).toEqual({
    year: 2037,
    total: 28_746_00,
    principal: 28_461_00,
    interest: 285_00,
    closing_balance: 0,
  });
});

// ₹1,000 of interest a month, ₹400 paid for two months; ₹1,200 then joins the one EMI, whose interest is ₹1,012.
const deferring = termsWith({
  tenure_months: 3,
  repayment_mode: 'partial_interest',
  moratorium_end: '2027-03-05',
  partial_amount: 400_00,
});

test('deferred interest is counted once, as principal', () => {
  const rows = rowsFor(deferring, [payout('2027-01-05', 100000)]);
  expect(splitOf(rows)).toEqual({ total: 1_03_012_00, principal: 1_01_200_00, interest: 1_812_00 });
});

test('the balance starts at the first payout', () => {
  const payouts = [payout('2027-01-05', 100000), payout('2027-02-05', 10), payout('2027-02-20', 20)];
  const rows = rowsFor(deferring, payouts);
  expect(balancesOverTime(rows, payouts).map(({ date, balance }) => [date, balance / 100])).toEqual([
    ['2027-01-05', 100000],
    ['2027-02-05', 100000],
    ['2027-03-05', 100030],
    ['2027-04-05', 0],
  ]);
});
