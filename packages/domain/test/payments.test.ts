import { describe, expect, test } from 'vitest';
import { buildStatement, progressOf } from '../src';
import { LAKH_OUT, PARTIAL, SIMPLE, tenYearLoan } from './loans';
import { amend, balancesOn, column, entered, event, instalmentsOn, loanWith, rowsOf } from './support';

describe('payments', () => {
  test('an instalment is due on its day and overdue the next', () => {
    const loan = loanWith(SIMPLE, '2027-01-05', [LAKH_OUT]);
    expect(balancesOn(loan, '2027-02-05')).toMatchObject({
      overdue_amount: 0,
      next_due: { due_date: '2027-02-05' },
    });
    expect(balancesOn(loan, '2027-02-06')).toMatchObject({
      overdue_amount: 1000_00,
      next_due: { due_date: '2027-03-05' },
    });
  });

  test('money goes to interest, then principal, then charges', () => {
    const after = (rupees) =>
      balancesOn(
        loanWith({}, '2027-02-10', [
          LAKH_OUT,
          event('charge', '2027-01-20', 500),
          event('credit', '2027-02-10', rupees),
        ]),
        '2027-02-10',
      );
    expect(after(1500)).toMatchObject({
      outstanding_principal: 99_500_00,
      overdue_amount: 7385_00,
      unpaid_charges: 500_00,
    });
    expect(after(9000)).toMatchObject({
      outstanding_principal: 92_115_00,
      unpaid_charges: 385_00,
      advance: 0,
    });
    expect(after(9400)).toMatchObject({ unpaid_charges: 0, advance: 15_00, next_due: { amount: 8870_00 } });
  });

  test('an advance is applied on the day that the instalment falls due', () => {
    const loan = loanWith(SIMPLE, '2027-01-10', [LAKH_OUT, event('credit', '2027-01-10', 1000)]);
    expect(instalmentsOn(loan, '2027-02-04')[0]).toMatchObject({
      status: 'due',
      paid_amount: 0,
      left_to_pay: 0,
    });
    expect(instalmentsOn(loan, '2027-02-05')[0]).toMatchObject({ status: 'paid', paid_on: '2027-02-05' });
  });

  test('deferred interest is capitalised at the start of the first EMI period', () => {
    const loan = loanWith(PARTIAL, '2027-01-05', [LAKH_OUT]);
    expect(balancesOn(loan, '2027-03-04')).toMatchObject({
      outstanding_principal: 100_000_00,
      deferred_interest: 600_00,
      deferred_joins_on: '2027-03-05',
    });
    expect(balancesOn(loan, '2027-03-05')).toMatchObject({
      outstanding_principal: 101_200_00,
      deferred_interest: 0,
      deferred_joined: 1200_00,
    });
  });

  test('a waiver goes to charges first, and never counts as interest paid', () => {
    const events = [LAKH_OUT, event('charge', '2027-02-06', 300), event('waiver', '2027-02-07', 1500)];
    const loan = loanWith(SIMPLE, '2027-03-06', events);
    expect(balancesOn(loan, '2027-02-07')).toMatchObject({
      unpaid_charges: 0,
      overdue_amount: 0,
      advance: 200_00,
    });
    expect(balancesOn(loan, '2027-03-06')).toMatchObject({ overdue_amount: 800_00, interest_paid: 0 });
  });
});

describe('a prepayment', () => {
  const prepay = (date, rupees, more = {}) => event('prepayment', date, rupees, more);

  test('lowers the outstanding principal on its date, and leaves the next instalment due', () => {
    // ₹18,99,439 is left after eleven rows.
    const loan = tenYearLoan(11, '2026-12-21', [prepay('2026-12-20', 500_000)]);
    expect(balancesOn(loan, '2026-12-19').outstanding_principal).toBe(1_899_439_00);
    expect(balancesOn(loan, '2026-12-20')).toMatchObject({
      outstanding_principal: 1_399_439_00,
      next_due: { due_date: '2027-01-05', amount: 31_064_00 },
      emi: 28_694_00,
      last_instalment: { due_date: '2032-08-05', amount: 6350_00 },
    });
  });

  test('above the balance not yet due is refused, and of all of it ends the schedule', () => {
    expect(() => tenYearLoan(11, '2026-12-21', [prepay('2026-12-20', 1_899_439.01)])).toThrow('₹18,99,439');
    // A month's ₹18,994.39, less 16 days' ₹9,991.57.
    const repaid = tenYearLoan(11, '2026-12-21', [prepay('2026-12-20', 1_899_439)]);
    expect(rowsOf(repaid).at(-1)).toMatchObject({
      seq: 12,
      amount: 9003_00,
      principal: 0,
      closing_balance: 0,
    });
    expect(balancesOn(tenYearLoan(11), '2026-12-20').payoff_amount).toBe(1_908_442_00);
  });

  test('that staff back-date past a due date raises no row that has fallen due', () => {
    const before = tenYearLoan(12);
    const { facts } = entered(before, '2027-01-06', prepay('2026-12-20', 500_000));
    expect(column(facts, 'amount', 12)).toEqual(column(before, 'amount', 12));
    // ₹18,89,739 is left after twelve rows. A month on it is ₹18,897.39, less 47 days on ₹5 lakh, ₹7,726.03.
    expect(rowsOf(facts)[12].interest).toBe(11_171_00);
    expect(balancesOn(facts, '2027-01-06')).toMatchObject({
      outstanding_principal: 1_389_739_00,
      overdue_amount: 0,
    });
  });

  test('whose payout is then cancelled becomes an advance, and is not lost', () => {
    const loan = loanWith({}, '2027-01-20', [LAKH_OUT, prepay('2027-01-10', 40_000)]);
    const undone = amend(loan, '2027-01-20', {
      events: [event('correction', '2027-01-20', 100_000, { reverses: 'UTR1' })],
    });
    expect(balancesOn(undone, '2027-01-20')).toMatchObject({ outstanding_principal: 0, advance: 40_000_00 });
  });
});

describe('cancelling', () => {
  const paid = loanWith(SIMPLE, '2027-02-05', [
    LAKH_OUT,
    event('credit', '2027-02-05', 1000, { reference: 'P1' }),
  ]);
  const overdueAfter = (...events) => balancesOn(amend(paid, '2027-02-20', { events }), '2027-02-20');

  test('a debit that names nothing bounces a payment of its amount up to ten days before', () => {
    expect(overdueAfter(event('debit', '2027-02-15', 1000))).toMatchObject({
      overdue_amount: 1000_00,
      unpaid_charges: 0,
    });
    expect(overdueAfter(event('debit', '2027-02-16', 1000))).toMatchObject({
      overdue_amount: 0,
      unpaid_charges: 1000_00,
    });
  });

  test('a correction of a bounce brings the payment back', () => {
    const bounce = event('debit', '2027-02-07', 1000, { reference: 'R1', reverses: 'p1' });
    expect(overdueAfter(bounce).overdue_amount).toBe(1000_00);
    expect(
      overdueAfter(bounce, event('correction', '2027-02-08', 1000, { reverses: 'R1' })).overdue_amount,
    ).toBe(0);
  });

  test('is for the whole amount, once, and not before the event', () => {
    const cancel = (date, rupees, reference = 'C1') =>
      event('correction', date, rupees, { reference, reverses: 'P1' });
    expect(() => overdueAfter(cancel('2027-02-07', 900))).toThrow('whole ₹1,000');
    expect(() => overdueAfter(cancel('2027-02-04', 1000))).toThrow('before its own date');
    expect(() => overdueAfter(cancel('2027-02-07', 1000), cancel('2027-02-08', 1000, 'C2'))).toThrow(
      'already cancelled',
    );
  });

  test('a second cancellation is refused, though it is dated before the first', () => {
    const bounce = (date, reference) => event('debit', date, 1000, { reference, reverses: 'P1' });
    const byFile = amend(paid, '2027-02-20', { events: [bounce('2027-02-18', 'R1')] });
    const byStaff = entered(paid, '2027-02-20', bounce('2027-02-18', 'R1')).facts;
    for (const loan of [byFile, byStaff]) {
      expect(() => amend(loan, '2027-02-20', { events: [bounce('2027-02-06', 'R0')] })).toThrow(
        'already cancelled',
      );
    }
  });

  test("a payout imported with last year's date is undone, and entered afresh under its UTR", () => {
    const mistyped = loanWith({}, '2027-01-06', [{ ...LAKH_OUT, date: '2026-01-05' }]);
    expect(balancesOn(mistyped, '2027-01-06').overdue_amount).toBeGreaterThan(100_000_00);
    const mended = amend(mistyped, '2027-01-06', {
      events: [LAKH_OUT, event('correction', '2027-01-06', 100_000, { reverses: 'UTR1' })],
    });
    expect(rowsOf(mended)).toEqual(rowsOf(loanWith({}, '2027-01-06', [LAKH_OUT])));
  });

  test('a first payout that staff back-date bills nothing in the past, and pays its days on the first row', () => {
    const { facts } = entered(loanWith(SIMPLE, '2027-01-06', []), '2027-01-06', {
      ...LAKH_OUT,
      date: '2026-11-05',
    });
    // 92 days on ₹1 lakh is ₹3,024.66.
    expect(rowsOf(facts)[0]).toMatchObject({ due_date: '2027-02-05', amount: 3025_00 });
    expect(balancesOn(facts, '2027-01-06').overdue_amount).toBe(0);
  });
});

describe('closing', () => {
  test('ends the schedule on the day of the payment that closed it, with the whole balance', () => {
    const loan = tenYearLoan(11, '2027-01-06', [event('credit', '2026-12-20', 1_908_442)], { closed: true });
    expect(instalmentsOn(loan, '2027-01-06').slice(11)).toMatchObject([
      {
        kind: 'closing',
        due_date: '2026-12-20',
        interest: 9003_00,
        principal: 1_899_439_00,
        closing_balance: 0,
        status: 'paid',
      },
    ]);
    expect(balancesOn(loan, '2027-01-06')).toMatchObject({
      status: 'closed',
      outstanding_principal: 0,
      next_due: null,
      payoff_amount: 0,
    });
  });

  test('with no such payment is dated by the lender, and what is not covered shows as settled', () => {
    const loan = tenYearLoan(10, '2027-01-06', [], { closed: true, balance: { as_of: '2026-12-31' } });
    expect(
      instalmentsOn(loan, '2027-01-06')
        .slice(9)
        .map((row) => [row.due_date, row.status]),
    ).toEqual([
      ['2026-11-05', 'paid'],
      ['2026-12-05', 'settled'],
      ['2026-12-31', 'settled'],
    ]);
    expect(buildStatement(loan, { period_from: '2026-12-01', period_to: '2027-01-06' }).closing).toBe(0);
    // Ten rows repaid ₹90,957 of the ₹20 lakh.
    expect(progressOf(balancesOn(loan, '2027-01-06'))).toMatchObject({ part: 90_957_00, percent: 4 });
    expect(() => entered(loan, '2027-01-06', event('credit', '2027-01-06', 1))).toThrow('closed');
  });
});

describe('a statement', () => {
  const loan = loanWith(SIMPLE, '2027-04-30', [
    LAKH_OUT,
    event('credit', '2027-02-05', 1000),
    event('credit', '2027-03-05', 1000, { reference: 'NACH2' }),
    event('debit', '2027-03-08', 1000, { reverses: 'NACH2' }),
    event('charge', '2027-03-08', 472),
    event('waiver', '2027-03-09', 72),
    event('prepayment', '2027-03-20', 10_000),
  ]);

  test('adds up, and counts no bounced payment as interest paid', () => {
    expect(buildStatement(loan, { period_from: '2027-02-01', period_to: '2027-03-31' })).toMatchObject({
      opening: 100_000_00,
      totals: {
        interest: 2000_00,
        charge: 472_00,
        debit: 1000_00,
        credit: -2000_00,
        waiver: -72_00,
        prepayment: -10_000_00,
      },
      closing: 91_400_00,
      interestPaid: 1000_00,
      principalPaid: 10_000_00,
      instalmentsLeft: 22,
    });
  });

  test('of a closed loan is not changed by a later entry', () => {
    const closed = amend(loan, '2027-04-30', { closed: true });
    const later = amend(closed, '2027-06-10', { events: [event('credit', '2027-06-10', 10)] });
    const april = { period_from: '2027-04-01', period_to: '2027-04-30' };
    expect(buildStatement(later, april)).toEqual(buildStatement(closed, april));
    const { opening, lines } = buildStatement(later, { period_from: '2027-05-01', period_to: '2027-06-30' });
    expect([opening, ...lines.map((line) => line.balance)]).toEqual([0, -10_00, 0]);
  });
});
