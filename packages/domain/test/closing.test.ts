import { expect, test } from 'vitest';
import { event, loanWith, rowsOf } from './support';

const LENT = event('disbursement', '2026-01-05', 20_00_000);
const closedWith = (today, ...events) =>
  loanWith({ tenure_months: 120 }, today, [LENT, ...events], { closed: true });

test('a mandate collected after the payoff does not move the closing', () => {
  // Fifteen days' interest on ₹20,00,000 comes off a whole month's: ₹20,000 − ₹10,521 for the other sixteen.
  const loan = closedWith(
    '2026-02-10',
    event('credit', '2026-01-20', 20_09_479),
    event('credit', '2026-02-05', 28_694),
  );
  expect(rowsOf(loan)).toMatchObject([{ due_date: '2026-01-20', amount: 20_09_479_00 }]);
});

test('arrears that were paid long before a loan was written off did not close it', () => {
  const rows = rowsOf(closedWith('2027-01-10', event('credit', '2026-04-20', 3 * 28_694)));
  expect(rows).toHaveLength(13);
  expect(rows.at(-1).due_date).toBe('2027-01-10');
});

test('a settlement for less than the balance closes it on its own day', () => {
  expect(closedWith('2027-01-10', event('credit', '2026-04-20', 12_00_000)).closing.on).toBe('2026-04-20');
});
