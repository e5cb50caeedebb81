import { describe, expect, test } from 'vitest';
import { buildStatement, previewTranche, scheduleFactsOf, sumOf } from '../src';
import { LAKH_OUT, PARTIAL, tenYearLoan } from './loans';
import { amend, balancesOn, entered, event, imported, loanWith, printedRows, rowsOf } from './support';

const printed = (rows) =>
  rows.map(({ seq, due_date, amount, interest, principal, closing_balance }) => ({
    seq,
    due_date,
    amount,
    interest,
    principal,
    closing_balance,
  }));
const firstEstimate = (facts) => rowsOf(facts).find((row) => row.estimated)?.seq ?? null;

describe('a prepayment as a row of its own', () => {
  const ROWS = printedRows([
    ['2027-02-05', 26_000, 1000, 25_000, 75_000],
    ['2027-03-02', 45_000, 0, 45_000, 30_000],
    ['2027-03-05', 10_700, 700, 10_000, 20_000],
    ['2027-04-05', 10_200, 200, 10_000, 10_000],
    ['2027-05-05', 10_100, 100, 10_000, 0],
  ]);
  const paidBy = (kind) => [
    LAKH_OUT,
    event('credit', '2027-02-05', 26_000),
    event(kind, '2027-03-02', 45_000),
  ];
  const loanPaidBy = (kind) =>
    loanWith({ tenure_months: 4 }, '2027-03-03', paidBy(kind), { lenderRows: ROWS });

  test.each(['credit', 'prepayment'])('is paid by a %s, once', (kind) => {
    const loan = loanPaidBy(kind);
    expect(printed(rowsOf(loan))).toEqual(ROWS);
    expect(balancesOn(loan, '2027-03-03')).toMatchObject({
      outstanding_principal: 30_000_00,
      advance: 0,
      next_due: { amount: 10_700_00 },
    });
    expect(imported(loan, '2027-04-10', { events: paidBy(kind), lenderRows: ROWS }).changed).toBe(false);
  });

  test.each(['credit', 'prepayment'])('paid by a %s stays a row when a payout reworks its period', (kind) => {
    const loan = amend(loanPaidBy(kind), '2027-03-03', {
      events: [event('disbursement', '2027-03-03', 30_000)],
    });
    // ₹750 for the month, less three days on ₹45,000, plus two on ₹30,000. ₹60,000 over three months is ₹20,401 a month.
    expect(rowsOf(loan).slice(1)).toMatchObject([
      { ...ROWS[1], estimated: false },
      { due_date: '2027-03-05', interest: 725_00, estimated: true },
      { amount: 20_401_00 },
      { due_date: '2027-05-05', closing_balance: 0 },
    ]);
    expect(balancesOn(loan, '2027-03-03')).toMatchObject({ outstanding_principal: 60_000_00, advance: 0 });
  });

  test('rows that do not repay the loan are refused', () => {
    expect(() => loanWith({}, '2027-03-03', paidBy('credit'), { lenderRows: ROWS.slice(0, 4) })).toThrow(
      'repay only ₹90,000 of the ₹1,00,000',
    );
  });
});

describe('rows printed after a prepayment', () => {
  const PREPAID = event('prepayment', '2026-06-05', 500_000, { reference: 'PRE' });
  const RATE = { effective_from: '2026-10-05', annual_rate: '12.5' };
  const rows = printed(rowsOf(tenYearLoan(0, '2027-01-06', [PREPAID])));
  const loan = tenYearLoan(0, '2027-01-06', [PREPAID], { lenderRows: rows });

  test('hold as they are, and are refused without that prepayment', () => {
    expect([printed(rowsOf(loan)), firstEstimate(loan)]).toEqual([rows, null]);
    expect(() => tenYearLoan(0, '2027-01-06', [], { lenderRows: rows })).toThrow('no prepayment');
  });

  test('come back when a payout of ₹1 is cancelled', () => {
    const paidOut = entered(
      loan,
      '2027-01-06',
      event('disbursement', '2027-01-06', 1, { reference: 'ONE' }),
    ).facts;
    expect([rowsOf(paidOut).length, firstEstimate(paidOut)]).toEqual([120, 13]);
    expect(
      rowsOf(entered(paidOut, '2027-01-06', event('correction', '2027-01-06', 1, { reverses: 'ONE' })).facts),
    ).toEqual(rowsOf(loan));
  });

  test('are reworked by a rate that they do not show, to the same end, until new rows do', () => {
    const reset = amend(loan, '2027-01-06', { changes: [RATE] });
    expect([rowsOf(reset).length, firstEstimate(reset), rowsOf(reset)[9].amount]).toEqual([
      77, 10, 28_800_00,
    ]);
    expect(firstEstimate(amend(reset, '2027-01-07', { lenderRows: printed(rowsOf(reset)) }))).toBeNull();
  });

  test('are reworked when the prepayment that they show is cancelled', () => {
    const undone = amend(loan, '2027-01-06', {
      events: [event('debit', '2026-06-08', 500_000, { reverses: 'PRE' })],
    });
    expect(printed(rowsOf(undone))).toEqual(printed(rowsOf(tenYearLoan(0))));
  });
});

test('a cancelled payout that the rows show is not taken for capitalised interest', () => {
  const second = event('disbursement', '2026-11-12', 400_000, { reference: 'UTR2' });
  const loan = tenYearLoan(0, '2027-01-06', [second], {
    lenderRows: printed(rowsOf(tenYearLoan(0, '2027-01-06', [second]))),
  });
  const undone = amend(loan, '2027-01-06', {
    events: [event('correction', '2027-01-06', 400_000, { reverses: 'UTR2' })],
  });
  expect(printed(rowsOf(undone))).toEqual(printed(rowsOf(tenYearLoan(0))));
});

// Four study months. The first defers ₹600; the others ₹600 each, or ₹700 once ₹10,000 more is out.
describe.each([
  ['in full', 1000, 0],
  ['only where it is capitalised', 400, 0],
  ['as a balance that rises', 400, 600],
])('rows that print deferred interest %s', (_, interest, rise) => {
  const terms = { ...PARTIAL, moratorium_end: '2027-05-31' };
  const lenderRows = printedRows([
    ...[1, 2, 3, 4].map((seq) => [`2027-0${seq + 1}-05`, 400, interest, 0, 100_000 + rise * seq]),
    ['2027-06-05', 103_424, 1024, 102_400, 0],
  ]);
  const before = loanWith(terms, '2027-02-05', [LAKH_OUT], { lenderRows });
  const payout = event('disbursement', '2027-02-05', 10_000);

  test('show it growing a row at a time, on the dashboard and the statement', () => {
    const { outstanding_principal, deferred_interest } = balancesOn(before, '2027-05-04');
    expect(outstanding_principal + deferred_interest).toBe(101_800_00);
    expect(balancesOn(before, '2027-05-05')).toMatchObject({
      outstanding_principal: 102_400_00,
      deferred_interest: 0,
    });
    expect(buildStatement(before, { period_from: '2027-01-01', period_to: '2027-05-04' }).closing).toBe(
      103_000_00,
    );
  });

  test('keep it through a later payout, as its preview said', () => {
    const rows = rowsOf(amend(before, '2027-02-05', { events: [payout] }));
    // Interest that has been capitalised earns ₹6 a month.
    expect(sumOf(rows, (row) => row.principal) / 100).toBe(110_000 + 600 + 3 * (rise ? 706 : 700));
    expect(previewTranche(scheduleFactsOf(before), 10_000_00, '2027-02-05').rows).toEqual(rows);
  });

  test('do not pass as current when they are older than a payout that their deferred interest would cover', () => {
    const small = event('disbursement', '2027-05-10', 2000);
    const { facts, notes } = imported(loanWith(terms, '2027-05-10', [LAKH_OUT, small]), '2027-05-10', {
      lenderRows,
    });
    expect([firstEstimate(facts), notes.length]).toEqual([5, 1]);
    expect(balancesOn(facts, '2027-05-10').outstanding_principal).toBe(104_400_00);
  });
});
