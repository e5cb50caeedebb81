import { expect, test } from 'vitest';
import { positionOn } from '../src';
import { LAKH_OUT, SIMPLE, tenYearLoan } from './loans';
import { amend, balancesOn, column, entered, event, imported, loanWith, rowsOf, termsWith } from './support';

const loan = loanWith(SIMPLE, '2027-01-05', [LAKH_OUT]);
const filed = (today, terms, before = loan, more = {}) =>
  amend(before, today, { terms: termsWith({ ...SIMPLE, ...terms }), ...more });

test("a loans file's new rate applies from the first row not yet due", () => {
  expect(column(filed('2027-03-05', { annual_rate: '18' }), 'amount', 4)).toEqual([1000, 1000, 1500, 1500]);
});

test('a new rate sets the EMI again', () => {
  // ₹92,115 is left after the first of twelve rows; over 11 months at 24% that is ₹9,412.
  const changed = amend(loanWith({}, '2027-01-05', [LAKH_OUT]), '2027-02-10', {
    terms: termsWith({ annual_rate: '24' }),
  });
  expect(column(changed, 'amount', 3)).toEqual([8885, 9412, 9412]);
});

test('a dated change to the same value replaces the undated one, whichever side of it the date is', () => {
  const undated = filed('2027-03-25', { annual_rate: '18' });
  for (const effective_from of ['2027-02-20', '2027-03-20']) {
    const changes = [{ effective_from, annual_rate: '18' }];
    expect(rowsOf(amend(undated, '2027-03-26', { changes }))).toEqual(
      rowsOf(amend(loan, '2027-03-26', { changes })),
    );
  }
});

test('a loans file that repeats its last value, or gives the one in force, changes no term', () => {
  const changes = [{ effective_from: '2027-03-01', annual_rate: '18' }];
  const reset = amend(loan, '2027-03-02', { changes });
  expect(imported(reset, '2027-04-10', { terms: termsWith(SIMPLE), changes }).changed).toBe(false);
  expect(filed('2027-03-02', { annual_rate: '18' }, loan, { changes }).changes).toEqual(changes);
});

test('a loan shows the terms in force today, and a change may be dated ahead or be updated', () => {
  const ahead = amend(loan, '2027-02-01', { changes: [{ effective_from: '2027-04-05', annual_rate: '18' }] });
  expect(['2027-04-04', '2027-04-05'].map((day) => positionOn(ahead, day).terms.annual_rate)).toEqual([
    '12',
    '18',
  ]);
  const updated = amend(ahead, '2027-02-02', {
    changes: [{ effective_from: '2027-04-05', annual_rate: '15' }],
  });
  expect(column(updated, 'amount', 4)).toEqual([1000, 1000, 1000, 1250]);
});

test("an update that leaves out one of its date's terms says so", () => {
  const reset = amend(loan, '2027-02-01', { changes: [{ effective_from: '2027-04-05', annual_rate: '18' }] });
  const { notes } = imported(reset, '2027-02-02', {
    changes: [{ effective_from: '2027-04-05', tenure_months: 30 }],
  });
  expect(notes).toMatchObject([{ message: expect.stringContaining('annual_rate no longer applies') }]);
});

test('a first import with later changes and no opening terms says what it took for those', () => {
  const later = { effective_from: '2027-02-01', annual_rate: '12' };
  const notesOf = (changes) =>
    imported(loanWith(SIMPLE, '2027-03-01', []), '2027-03-01', { events: [LAKH_OUT], changes }).notes;
  expect(notesOf([later])).toMatchObject([{ message: expect.stringContaining('opening terms') }]);
  expect(notesOf([{ effective_from: '2027-01-05', annual_rate: '11' }, later])).toEqual([]);
});

test("a lender's EMI that leaves a large last row is noted", () => {
  const { notes } = imported(tenYearLoan(0), '2027-01-06', {
    changes: [{ effective_from: '2026-10-01', annual_rate: '13', emi: 28_694_00 }],
  });
  expect(notes).toMatchObject([{ subject: { field: 'emi' } }]);
});

test('a new due day bills no month twice, and makes nothing overdue', () => {
  const later = filed('2027-02-10', { due_day: 20 });
  expect(column(later, 'due_date', 3)).toEqual(['2027-02-05', '2027-03-20', '2027-04-20']);
  const earlier = filed('2027-03-10', { due_day: 1 }, later);
  expect(column(earlier, 'due_date', 3)).toEqual(['2027-02-05', '2027-03-20', '2027-04-01']);
  expect(rowsOf(earlier)).toHaveLength(24);
  expect(column(filed('2027-01-25', { due_day: 20 }), 'due_date', 2)).toEqual(['2027-02-05', '2027-03-20']);
});

test('a new due day in the last month does not reopen the loan to payouts', () => {
  expect(balancesOn(filed('2029-01-05', { due_day: 20 }), '2029-01-05').maturity_date).toBe('2029-01-05');
});

test('a tenure must leave a row after its date', () => {
  const cut = (tenure_months) => amend(tenYearLoan(0), '2028-01-10', { terms: termsWith({ tenure_months }) });
  expect(() => cut(12)).toThrow('leave no instalment');
  expect(() => cut(24)).toThrow('leave no instalment');
  expect(rowsOf(cut(25))).toHaveLength(25);
});

test("a shortened schedule's count of rows, given as the tenure, is no change", () => {
  const prepaid = tenYearLoan(11, '2026-12-21', [event('prepayment', '2026-12-20', 500_000)]);
  expect(amend(prepaid, '2027-01-06', { terms: termsWith({ tenure_months: 78 }) }).changes).toEqual([]);
});

test('the study period must leave an EMI, the sanction cover what is out, and the first due date be a due day', () => {
  expect(() => filed('2027-02-01', { moratorium_end: '2029-01-05' })).toThrow(
    'must end before the last due date',
  );
  expect(() => filed('2027-02-01', { sanctioned_amount: 99_999_00 })).toThrow('₹1,00,000 already disbursed');
  expect(() => loanWith({ first_due_date: '2027-03-06' }, '2027-01-05', [])).toThrow(
    "the loan's due day is 5",
  );
});

test('nothing is paid out from maturity on, nor by staff once that has passed', () => {
  expect(() => amend(loan, '2029-01-05', { events: [event('disbursement', '2029-01-05', 1)] })).toThrow(
    'on or after',
  );
  expect(() => entered(loan, '2029-01-05', event('disbursement', '2028-12-01', 1))).toThrow('on or after');
});
