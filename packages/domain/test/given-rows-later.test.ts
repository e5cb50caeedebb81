import { expect, test } from 'vitest';
import { addMonths, amendLoan, balancesOf, newLoan, positionOn, scheduleOf } from '../src';
import { event, termsWith } from './support';

const TERMS = termsWith({ sanctioned_amount: 20_00_000_00 });
const PAYOUT = event('disbursement', '2025-12-05', 12_00_000);
const amend = (facts, amendment, today) => amendLoan(facts, { source: 'import', ...amendment }, today).facts;
const printed = (rows) =>
  rows.map(({ seq, due_date, amount, interest, principal, closing_balance }) => {
    return { seq, due_date, amount, interest, principal, closing_balance };
  });
const printedRows = (terms, events = [PAYOUT]) =>
  printed(scheduleOf(amend(newLoan({ ...TERMS, ...terms }), { events }, '2026-06-30')).rows);
const equalPrincipalRows = (count) =>
  Array.from({ length: count }, (_, index) => {
    const principal = PAYOUT.amount / count;
    const interest = ((count - index) * principal) / 100;
    const row = { seq: index + 1, due_date: addMonths('2026-01-05', index), amount: principal + interest };
    return { ...row, interest, principal, closing_balance: (count - 1 - index) * principal };
  });

test('a rate that the rows do not show leaves the interest that they had deferred before it', () => {
  const terms = { repayment_mode: 'partial_interest', partial_amount: 2000_00, moratorium_end: '2026-06-30' };
  const lenderRows = printedRows(terms).map((row) =>
    row.principal ? row : { ...row, interest: row.amount },
  );
  const loan = amend(newLoan({ ...TERMS, ...terms }), { events: [PAYOUT], lenderRows }, '2026-03-10');
  const raised = amend(
    loan,
    { changes: [{ effective_from: '2026-03-10', annual_rate: '18' }] },
    '2026-03-10',
  );
  // Three months of ₹12,000, less the ₹2,000 asked for.
  expect(balancesOf(positionOn(raised, '2026-03-10')).deferred_interest).toBe(30_000_00);
});

test("the first EMI of a lender's rows is not the odd amount of the row after it", () => {
  const terms = { repayment_mode: 'simple_interest', moratorium_end: '2026-02-28' };
  const events = [PAYOUT, event('disbursement', '2026-03-20', 3_00_000)];
  const loan = amend(
    newLoan({ ...TERMS, ...terms }),
    { events, lenderRows: printedRows(terms, events) },
    '2026-06-30',
  );
  // ₹12,00,000 at 1% a month over ten months.
  expect(balancesOf(positionOn(loan, '2026-06-30')).first_emi?.amount).toBe(1_26_698_00);
});

test("a prepayment among a lender's rows of interest alone does not take that interest for the EMI", () => {
  const lenderRows = printedRows({ repayment_mode: 'simple_interest', moratorium_end: '2026-04-30' });
  const events = [PAYOUT, event('prepayment', '2026-03-10', 1000)];
  const { rows } = scheduleOf(amend(newLoan(TERMS), { events, lenderRows }, '2026-03-10'));
  expect(rows.at(-1).amount).toBeLessThanOrEqual(lenderRows.at(-2).amount);
});

test('a prepayment keeps the EMI that release 0.1 was about to set for a new rate', () => {
  const fixed = printedRows({}).slice(0, 2);
  const rows = fixed.map((row, index) => ({ ...row, emi: index === 0 ? row.amount : null }));
  const stored = {
    ...newLoan({ ...TERMS, annual_rate: '15' }),
    events: [{ ...PAYOUT, entry: 0, source: 'import', legacy: true }],
    given_rows: { rows, legacy: { prepayment_seqs: [], unprinted: null } },
  };
  const prepaid = amend(stored, { events: [event('prepayment', '2026-02-10', 3_00_000)] }, '2026-02-10');
  expect(scheduleOf(prepaid).rows[3].amount).toBe(scheduleOf(stored).rows[3].amount);
  expect(scheduleOf(prepaid).rows).toHaveLength(9);
});

test('a new tenure leaves the rows that showed an earlier one', () => {
  const changes = [{ effective_from: '2026-01-10', tenure_months: 24 }];
  const ours = printed(scheduleOf(amend(newLoan(TERMS), { events: [PAYOUT], changes }, '2026-06-10')).rows);
  const lenderRows = ours.map((row) => ({ ...row, interest: row.interest + 50, amount: row.amount + 50 }));
  const loan = amend(newLoan(TERMS), { events: [PAYOUT], changes, lenderRows }, '2026-06-10');
  const longer = amend(
    loan,
    { changes: [{ effective_from: '2026-06-10', tenure_months: 36 }] },
    '2026-06-10',
  );
  expect(printed(scheduleOf(longer).rows.slice(0, 6))).toEqual(lenderRows.slice(0, 6));
});

test('a tenure that the rows do not show leaves the rows reworked before it as they were', () => {
  // Equal principal, so any one of its early instalments would clear the loan before its last row.
  const lenderRows = equalPrincipalRows(24);
  const changes = [{ effective_from: '2026-02-05', annual_rate: '18' }];
  const loan = amend(
    newLoan({ ...TERMS, tenure_months: 24 }),
    { events: [PAYOUT], lenderRows, changes },
    '2026-06-10',
  );
  const longer = amend(
    loan,
    { changes: [{ effective_from: '2026-06-10', tenure_months: 36 }] },
    '2026-06-10',
  );
  // ₹11 lakh over the 22 rows that the lender had left, at 1.5% a month.
  expect(scheduleOf(longer).rows[2].amount).toBe(59_074_00);
  expect(scheduleOf(longer).rows.slice(0, 6)).toEqual(scheduleOf(loan).rows.slice(0, 6));
});

test('a payout and a prepayment that one row shows are both cancelled, and neither becomes interest', () => {
  const later = [event('disbursement', '2026-02-10', 3_00_000), event('prepayment', '2026-02-20', 50_000)];
  const events = [PAYOUT, ...later];
  const loan = amend(newLoan(TERMS), { events, lenderRows: printedRows({}, events) }, '2026-06-30');
  const corrections = later.map(({ reference, amount }) => {
    return {
      kind: 'correction',
      date: '2026-06-30',
      amount,
      reference: `undo ${reference}`,
      reverses: reference,
    };
  });
  expect(printed(scheduleOf(amend(loan, { events: corrections }, '2026-06-30')).rows)).toEqual(
    printedRows({}),
  );
});

test('rows that a low EMI leaves without principal still show an earlier end of study', () => {
  const terms = { ...TERMS, repayment_mode: 'simple_interest', moratorium_end: '2026-03-31' };
  const changes = [
    { effective_from: '2026-01-10', moratorium_end: '2026-01-31' },
    { effective_from: '2026-05-10', emi: 1000_00 },
  ];
  const loan = amend(newLoan(terms), { events: [PAYOUT], changes }, '2026-06-30');
  const lenderRows = printed(scheduleOf(loan).rows);
  expect(scheduleOf(amend(loan, { lenderRows }, '2026-06-30')).rows[1].estimated).toBe(false);
});

test.each([
  ['a month longer', 13, []],
  ['a month shorter', 11, []],
  ['longer, before a prepayment that the rows show', 24, [event('prepayment', '2026-04-10', 1000)]],
])('rows as many as the old tenure do not show one that is %s', (_, tenure_months, prepayments) => {
  const events = [PAYOUT, ...prepayments];
  const changes = [{ effective_from: '2026-03-10', tenure_months }];
  const lenderRows = printedRows({}, events);
  const { rows } = scheduleOf(amend(newLoan(TERMS), { events, lenderRows, changes }, '2026-06-30'));
  expect(rows).toHaveLength(tenure_months);
  expect(rows.findIndex((row) => row.estimated)).toBe(3);
});

test("rows that a later EMI of the lender's has shortened still show the tenure before it", () => {
  const changes = [
    { effective_from: '2026-01-10', tenure_months: 36 },
    { effective_from: '2026-05-10', emi: 60_000_00 },
  ];
  const loan = amend(newLoan(TERMS), { events: [PAYOUT], changes }, '2026-06-30');
  const lenderRows = printed(scheduleOf(loan).rows);
  expect(lenderRows.length).toBeLessThan(30);
  const { rows } = scheduleOf(amend(loan, { lenderRows }, '2026-06-30'));
  expect(rows.filter((row) => row.estimated)).toEqual([]);
});

test('a prepayment is found in its row, though staff back-dated a payout to before it', () => {
  const events = [
    PAYOUT,
    event('prepayment', '2026-02-20', 5_00_000),
    event('disbursement', '2026-03-05', 2000),
  ];
  const backDated = { source: 'staff', events: [event('disbursement', '2026-02-01', 1_00_000)] };
  const loan = amend(amend(newLoan(TERMS), { events }, '2026-03-10'), backDated, '2026-03-10');
  const lenderRows = printed(scheduleOf(loan).rows);
  const { rows } = scheduleOf(amend(loan, { lenderRows }, '2026-03-10'));
  expect(rows.slice(2, 4)).toMatchObject([
    { prepaid: 5_00_000_00, disbursed: 0, estimated: false },
    { prepaid: 0, disbursed: 1_02_000_00, estimated: false },
  ]);
});

test('rows whose interest is the new rate, to the rupee, show it, though the old rate is nearer', () => {
  const terms = { ...TERMS, annual_rate: '12' };
  const changes = [{ effective_from: '2026-01-05', annual_rate: '12.5' }];
  // At either rate, ₹1,000 earns ₹10 a month.
  const lenderRows = Array.from({ length: 12 }, (_, index) => {
    const principal = index === 11 ? 1000_00 : 0;
    const row = { seq: index + 1, due_date: addMonths('2026-01-05', index), amount: principal + 10_00 };
    return { ...row, interest: 10_00, principal, closing_balance: 1000_00 - principal };
  });
  const events = [event('disbursement', '2025-12-05', 1000)];
  const { rows } = scheduleOf(amend(newLoan(terms), { events, changes, lenderRows }, '2026-06-30'));
  expect(printed(rows)).toEqual(lenderRows);
});

test("falling instalments that only pass near a lender's EMI do not show it", () => {
  const changes = [{ effective_from: '2026-02-10', emi: 1_09_000_50 }];
  const lenderRows = equalPrincipalRows(12);
  expect(lenderRows[3].amount).toBe(1_09_000_00);
  const { rows } = scheduleOf(amend(newLoan(TERMS), { events: [PAYOUT], changes, lenderRows }, '2026-06-30'));
  expect(rows[2]).toMatchObject({ amount: 1_09_000_50, estimated: true });
});
