import { expect, test } from 'vitest';
import { changesOfTerms, marksByRow, nextToPay, scheduleFactsOf, totalsOf } from '../src';
import { event, instalmentsOn, loanWith } from './support';

// ₹20 lakh at 12% over ten years, due on the 5th from February: ₹28,694 a month.
function loanOn(today, events, more = {}) {
  const loan = loanWith(
    { tenure_months: 120 },
    today,
    [event('disbursement', '2027-01-05', 2000000), ...events],
    more,
  );
  return { rows: instalmentsOn(loan, today), facts: scheduleFactsOf(loan) };
}

test('each payout, prepayment and new rate marks the row whose period holds its date', () => {
  const { rows, facts } = loanOn(
    '2027-06-10',
    [event('disbursement', '2027-03-05', 100), event('prepayment', '2027-05-04', 500)],
    {
      changes: [
        { effective_from: '2027-05-01', annual_rate: '12.5' },
        { effective_from: '2027-09-05', tenure_months: 96 },
      ],
    },
  );
  const marks = [...marksByRow(rows, facts.movements, changesOfTerms(facts))].sort(([a], [b]) => a - b);
  expect(marks).toMatchObject([
    [1, { payouts: [{ date: '2027-01-05' }], prepayments: [], changes: [] }],
    [3, { payouts: [{ date: '2027-03-05' }], prepayments: [], changes: [] }],
    [4, { payouts: [], prepayments: [{ amount: -500_00 }], changes: [{ changed: ['rate'] }] }],
    [9, { payouts: [], prepayments: [], changes: [{ changed: ['tenure_months'] }] }],
  ]);
});

test('the opening rate, and a rate that is only told again, are no change', () => {
  const changes = [
    { effective_from: '2027-01-05', annual_rate: '11' },
    { effective_from: '2027-03-01', annual_rate: '11.00' },
    { effective_from: '2027-04-01', annual_rate: '10.5', emi: 27_000_00 },
  ];
  expect(changesOfTerms(loanOn('2027-06-10', [], { changes }).facts)).toMatchObject([
    {
      from: '2027-04-01',
      before: { rate: 110000 },
      after: { annual_rate: '10.5' },
      changed: ['rate', 'emi'],
    },
  ]);
});

test('next to pay passes over what is overdue, and what an advance covers', () => {
  expect(nextToPay(loanOn('2027-03-10', []).rows).due_date).toBe('2027-04-05');
  // Three instalments and ₹918 of the fourth.
  expect(nextToPay(loanOn('2027-02-10', [event('credit', '2027-02-05', 87000)]).rows)).toMatchObject({
    due_date: '2027-05-05',
    left_to_pay: 27_776_00,
  });
});

test('what a closing left uncovered is settled: neither paid, nor in advance, nor owed', () => {
  const { rows } = loanOn('2027-02-10', [event('credit', '2027-02-05', 2000000)], { closed: true });
  // A month's interest of ₹20,000 was never paid.
  expect(totalsOf(rows)).toMatchObject({ paid: 20_00_000_00, settled: 20_000_00, ahead: 0, left: 0 });
});
