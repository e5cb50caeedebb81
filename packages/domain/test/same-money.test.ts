import { expect, test } from 'vitest';
import { LAKH_OUT, SIMPLE } from './loans';
import { amend, balancesOn, entered, event, imported, loanWith, rowsOf } from './support';

const TODAY = '2027-03-20';
const pay = (date, rupees, reference = 'M1', more = {}) =>
  event('credit', date, rupees, { reference, ...more });
const bare = loanWith(SIMPLE, TODAY, [LAKH_OUT]);
const loan = amend(bare, TODAY, { events: [pay('2027-02-05', 1000)] });
const results = (facts, ...events) => imported(facts, TODAY, { events }).outcomes.map(({ result }) => result);

test('the same reference, kind, amount and date is a repeat, in any letter case and within one file', () => {
  expect(imported(loan, TODAY, { events: [pay('2027-02-05', 1000, 'm1')] }).changed).toBe(false);
  expect(results(bare, pay('2027-02-05', 1000), pay('2027-02-05', 1000))).toEqual(['added', 'repeat']);
  expect(entered(loan, TODAY, pay('2027-02-05', 1000)).outcomes).toEqual([{ result: 'repeat', entry: 1 }]);
});

test('one UTR is paid out once, on any date, and never for another amount', () => {
  expect(results(loan, { ...LAKH_OUT, date: '2027-03-01' })).toEqual(['repeat']);
  expect(() => results(loan, { ...LAKH_OUT, date: '2027-03-01', amount: 1 })).toThrow('already used');
});

test('a known reference with another amount is refused on the same date', () => {
  expect(() => results(loan, pay('2027-02-05', 999))).toThrow('already used by M1');
});

test("next month's debit under one mandate number is a new payment, with a note", () => {
  const { facts, notes } = imported(loan, TODAY, { events: [pay('2027-03-05', 1000)] });
  expect(balancesOn(facts, TODAY).overdue_amount).toBe(0);
  expect(notes).toHaveLength(1);
});

test('within five days it is held until `same_as` answers', () => {
  expect(results(loan, pay('2027-02-10', 1000))).toEqual(['held']);
  expect(results(loan, pay('2027-02-11', 1000))).toEqual(['added']);
  expect(results(loan, pay('2027-02-10', 1000, 'M1', { same_as: 'M1' }))).toEqual(['repeat']);
  expect(results(loan, pay('2027-02-10', 1000, 'M1', { same_as: 'NEW' }))).toEqual(['added']);
  expect(() => results(loan, pay('2027-02-10', 1000, 'X', { same_as: 'M9' }))).toThrow(
    'no event of this kind',
  );
});

test('a cheque presented again after its bounce counts, in one file or over three nights', () => {
  const story = [
    pay('2027-02-05', 1000),
    event('debit', '2027-02-07', 1000, { reverses: 'M1' }),
    pay('2027-02-09', 1000),
  ];
  const nightly = story.reduce((facts, each) => amend(facts, TODAY, { events: [each] }), bare);
  for (const facts of [nightly, amend(bare, TODAY, { events: story })]) {
    expect(balancesOn(facts, '2027-02-09').overdue_amount).toBe(0);
    expect(results(facts, ...story)).toEqual(['repeat', 'repeat', 'repeat']);
  }
});

test("the file takes over a staff entry with its reference, at the file's date and amount", () => {
  const typed = entered(bare, TODAY, event('disbursement', '2027-02-10', 93_000, { reference: 'W1' })).facts;
  const wire = event('disbursement', '2027-02-01', 93_645, { reference: 'W1' });
  const { facts, outcomes, notes } = imported(typed, TODAY, { events: [wire] });
  expect([outcomes, notes.length]).toEqual([[{ result: 'took_over', entry: 1 }], 1]);
  expect(rowsOf(facts)).toEqual(rowsOf(amend(bare, TODAY, { events: [wire] })));
  expect(results(facts, wire)).toEqual(['repeat']);
});

test('a staff entry and an imported one that look alike hold the second, whichever that is', () => {
  const typed = event('disbursement', '2027-03-18', 93_000, { reference: 'BANK-UTR' });
  const voucher = event('disbursement', '2027-03-19', 93_645, { reference: 'VOUCHER' });
  const staffFirst = entered(bare, TODAY, typed).facts;
  expect(results(staffFirst, voucher, pay('2027-02-05', 1000))).toEqual(['held', 'added']);
  expect(entered(amend(bare, TODAY, { events: [voucher] }), TODAY, typed).outcomes[0].result).toBe('held');
  const answered = amend(staffFirst, TODAY, { events: [{ ...voucher, same_as: 'bank-utr' }] });
  expect(balancesOn(answered, TODAY).disbursed_amount).toBe(193_645_00);
  expect(results(answered, voucher)).toEqual(['repeat']);
});

test('a staff entry that was put right as a mistake does not swallow the true payment', () => {
  const mistyped = entered(bare, TODAY, pay('2027-02-05', 100)).facts;
  const undone = entered(mistyped, TODAY, event('correction', TODAY, 100, { reverses: 'M1' })).facts;
  expect(balancesOn(amend(undone, TODAY, { events: [pay('2027-02-05', 1000)] }), TODAY).interest_paid).toBe(
    1000_00,
  );
});

test('staff can bounce an earlier one of several payments under one reference', () => {
  const two = amend(loan, TODAY, { events: [pay('2027-03-05', 1000)] });
  const bounce = (more) =>
    entered(two, TODAY, event('debit', TODAY, 1000, { reverses: 'M1', ...more })).facts;
  expect(balancesOn(bounce({}), '2027-02-06').overdue_amount).toBe(0);
  expect(balancesOn(bounce({ cancels: 1 }), '2027-02-06').overdue_amount).toBe(1000_00);
});

test("a prepayment that staff entered is not doubled by the file's payment for it", () => {
  const today = '2026-01-20';
  const lent = loanWith({}, today, [event('disbursement', '2026-01-05', 10_00_000)]);
  const { facts } = entered(lent, today, event('prepayment', today, 1_00_000, { reference: 'NEFT7' }));
  const told = event('credit', today, 1_00_000, { reference: 'NEFT7' });
  expect(imported(facts, today, { events: [told] }).outcomes).toMatchObject([{ result: 'held' }]);

  const answered = imported(facts, today, { events: [{ ...told, same_as: 'NEFT7' }] });
  expect(balancesOn(answered.facts, today)).toMatchObject({
    outstanding_principal: 10_00_000_00,
    advance: 1_00_000_00,
  });
  expect(imported(answered.facts, today, { events: [told] }).changed).toBe(false);
});
