import { describe, expect, test } from 'vitest';
import {
  amendAccount,
  buildStatement,
  disbursementsOf,
  instalmentsOf,
  previewTranche,
  scheduleOf,
  standingOf,
} from '../src';
import { amend, event, loanWith, termsWith } from './support';

const SIMPLE = { repayment_mode: 'simple_interest', moratorium_end: '2027-06-30', tenure_months: 24 };
const PARTIAL = {
  ...SIMPLE,
  repayment_mode: 'partial_interest',
  partial_amount: 400_00,
  moratorium_end: '2027-03-31',
};
const LAKH_OUT = event('disbursement', '2027-01-05', 100_000);
const column = (account, name, count) =>
  scheduleOf(account)
    .slice(0, count)
    .map((row) => (name === 'due_date' ? row[name] : row[name] / 100));

describe('payments', () => {
  test('an instalment is due on its day and overdue the next', () => {
    const loan = loanWith(SIMPLE, '2027-01-05', [LAKH_OUT]);
    expect(standingOf(loan, '2027-02-05')).toMatchObject({
      overdue_amount: 0,
      next_due: { due_date: '2027-02-05' },
    });
    expect(standingOf(loan, '2027-02-06')).toMatchObject({
      overdue_amount: 1000_00,
      next_due: { due_date: '2027-03-05' },
    });
  });

  test('money goes to interest, then principal, then charges', () => {
    // The EMI is ₹8,885, of which ₹1,000 is interest.
    const after = (rupees) =>
      standingOf(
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
    const first = (today) => instalmentsOf(loan, today, (_, progress) => progress)[0];
    expect(first('2027-02-04')).toEqual({ status: 'due', paid_amount: 0, paid_on: null, left_to_pay: 0 });
    expect(first('2027-02-05')).toMatchObject({ status: 'paid', paid_on: '2027-02-05' });
  });

  test('deferred interest joins the principal at the start of the first EMI period', () => {
    const loan = loanWith(PARTIAL, '2027-01-05', [LAKH_OUT]);
    expect(standingOf(loan, '2027-03-04')).toMatchObject({
      outstanding_principal: 100_000_00,
      deferred_interest: 600_00,
      deferred_joins_on: '2027-03-05',
    });
    expect(standingOf(loan, '2027-03-05')).toMatchObject({
      outstanding_principal: 101_200_00,
      deferred_interest: 0,
      deferred_joined: 1200_00,
    });
  });
});

describe('new terms', () => {
  const loan = loanWith(SIMPLE, '2027-01-05', [LAKH_OUT]);
  const withTerms = (today, terms, before = loan) =>
    amend(before, today, { terms: termsWith({ ...SIMPLE, ...terms }) });

  test('a new rate applies from the first row not yet due', () => {
    expect(column(withTerms('2027-03-05', { annual_rate: '18' }), 'amount', 4)).toEqual([
      1000, 1000, 1500, 1500,
    ]);
  });

  test('a new rate sets the EMI again', () => {
    // ₹92,115 is left after the first of twelve rows; over 11 months at 24% that is ₹9,412.
    const changed = amend(loanWith({}, '2027-01-05', [LAKH_OUT]), '2027-02-10', {
      terms: termsWith({ annual_rate: '24' }),
    });
    expect(column(changed, 'amount', 3)).toEqual([8885, 9412, 9412]);
  });

  test('a new due day bills no month twice, and makes nothing overdue', () => {
    const later = withTerms('2027-02-10', { due_day: 20 });
    expect(column(later, 'due_date', 3)).toEqual(['2027-02-05', '2027-03-20', '2027-04-20']);
    const earlier = withTerms('2027-03-10', { due_day: 1 }, later);
    expect(column(earlier, 'due_date', 3)).toEqual(['2027-02-05', '2027-03-20', '2027-04-01']);
    expect(scheduleOf(earlier)).toHaveLength(24);
  });

  test('a new due day in the last month does not reopen the loan to payouts', () => {
    const changed = withTerms('2029-01-05', { due_day: 20 });
    expect(standingOf(changed, '2029-01-05').maturity_date).toBe('2029-01-05');
  });

  test('a loan that comes to us closed billed nothing after its last payment', () => {
    const closed = loanWith(SIMPLE, '2030-01-01', [LAKH_OUT, event('credit', '2027-02-20', 101_500)], {
      closed: true,
    });
    expect(column(closed, 'due_date', 9)).toEqual(['2027-02-05', '2027-03-05']);
    expect(amendAccount(closed, { closed: true }, '2030-02-01').changed).toBe(false);
  });

  test('a closed loan gains no row from a later entry or a new due day', () => {
    const closedOn = (today, account) => amend(account, today, { closed: true });
    const young = loanWith(SIMPLE, '2027-01-05', [LAKH_OUT]);
    const backDated = amend(young, '2027-01-10', { events: [event('disbursement', '2026-11-20', 5000)] });
    const credit = { events: [event('credit', '2027-02-01', 1)] };
    expect(scheduleOf(amend(closedOn('2027-01-20', backDated), '2027-02-01', credit))).toEqual([]);
    expect(scheduleOf(amend(closedOn('2027-01-20', backDated), '2027-02-01', { closed: false }))).toEqual(
      scheduleOf(backDated),
    );

    const newDueDay = { terms: termsWith({ ...SIMPLE, due_day: 1 }) };
    const older = amend(closedOn('2027-03-04', young), '2027-04-01', newDueDay);
    expect(column(older, 'due_date', 9)).toEqual(['2027-02-05']);
  });

  test('the study period must leave an EMI, and the sanction must cover what is out', () => {
    expect(() => withTerms('2027-02-01', { moratorium_end: '2029-01-05' })).toThrow(
      'must end before the last due date',
    );
    expect(() => withTerms('2027-02-01', { sanctioned_amount: 99_999_00 })).toThrow(
      '₹1,00,000 already disbursed',
    );
  });

  test('nothing is paid out from maturity on, even back-dated', () => {
    const late = (date) => () => amend(loan, '2029-01-05', { events: [event('disbursement', date, 1)] });
    expect(late('2029-01-05')).toThrow('on or after');
    expect(late('2028-12-01')).toThrow('on or after');
  });
});

describe("the lender's own rows", () => {
  const rowsOf = (table) =>
    table.map(([due_date, amount, interest, principal, balance], index) => ({
      seq: index + 1,
      due_date,
      amount: amount * 100,
      interest: interest * 100,
      principal: principal * 100,
      closing_balance: balance * 100,
    }));
  const WITH_PREPAYMENT = rowsOf([
    ['2027-02-05', 26_000, 1000, 25_000, 75_000],
    ['2027-03-02', 45_000, 0, 45_000, 30_000],
    ['2027-03-05', 10_700, 700, 10_000, 20_000],
    ['2027-04-05', 10_200, 200, 10_000, 10_000],
    ['2027-05-05', 10_100, 100, 10_000, 0],
  ]);
  const events = [LAKH_OUT, event('credit', '2027-02-05', 26_000), event('credit', '2027-03-02', 45_000)];
  const loan = loanWith({ tenure_months: 4 }, '2027-03-03', events, { lenderRows: WITH_PREPAYMENT });

  test('replace ours, take the payments, and change nothing when given again', () => {
    expect(scheduleOf(loan)).toMatchObject(WITH_PREPAYMENT);
    expect(standingOf(loan, '2027-03-03')).toMatchObject({
      outstanding_principal: 30_000_00,
      next_due: { amount: 10_700_00 },
    });
    expect(amendAccount(loan, { events, lenderRows: WITH_PREPAYMENT }, '2027-04-10').changed).toBe(false);
  });

  test('are reworked from the first row not yet due by a later payout, to the same maturity', () => {
    const rows = scheduleOf(
      amend(loan, '2027-03-03', { events: [event('disbursement', '2027-03-03', 30_000)] }),
    );
    expect(rows.slice(0, 2)).toMatchObject(WITH_PREPAYMENT.slice(0, 2));
    // ₹60,000 over three months at 12% is ₹20,401 a month.
    expect(rows.slice(2)).toMatchObject([
      { due_date: '2027-03-05', interest: 320_00 },
      { amount: 20_401_00 },
      { due_date: '2027-05-05', closing_balance: 0 },
    ]);
  });

  test('that repay more than was paid out show deferred interest joining the loan', () => {
    const lenderRows = rowsOf([
      ['2027-02-05', 400, 400, 0, 100_000],
      ['2027-03-05', 400, 400, 0, 100_000],
      ['2027-04-05', 102_212, 1012, 101_200, 0],
    ]);
    const partial = loanWith(PARTIAL, '2027-03-10', [LAKH_OUT], { lenderRows });
    expect(['2027-03-04', '2027-03-05'].map((day) => standingOf(partial, day).outstanding_principal)).toEqual(
      [100_000_00, 101_200_00],
    );
    expect(buildStatement(partial, { period_from: '2027-01-01', period_to: '2027-04-05' }).closing).toBe(
      103_012_00,
    );
  });

  // Four study months. The first defers ₹600; the others ₹600 each, or ₹700 once ₹10,000 more is out.
  describe.each([
    ['in full', 1000, 0],
    ['only where it joins', 400, 0],
    ['as a balance that rises', 400, 600],
  ])('that print deferred interest %s', (_, interest, rise) => {
    const terms = { ...PARTIAL, moratorium_end: '2027-05-31' };
    const lenderRows = rowsOf([
      ...[1, 2, 3, 4].map((seq) => [`2027-0${seq + 1}-05`, 400, interest, 0, 100_000 + rise * seq]),
      ['2027-06-05', 103_424, 1024, 102_400, 0],
    ]);
    const before = loanWith(terms, '2027-02-05', [LAKH_OUT], { lenderRows });
    const after = amend(before, '2027-02-05', { events: [event('disbursement', '2027-02-05', 10_000)] });
    const repaid = (rows) => rows.reduce((sum, row) => sum + row.principal, 0) / 100;
    // Interest that has joined earns ₹6 a month.
    const owed = 110_000 + 600 + 3 * (rise ? 706 : 700);

    test('keep it through a later payout, as its preview said', () => {
      const schedule = {
        ...before.memory,
        items: scheduleOf(before),
        disbursements: disbursementsOf(before),
      };
      expect(repaid(scheduleOf(after))).toBe(owed);
      expect(repaid(previewTranche(before.terms, schedule, 10_000_00, '2027-02-05').rows)).toBe(owed);
    });

    test('keep it as more rows fall due', () => {
      const later = amend(after, '2027-04-10', { events: [event('credit', '2027-04-10', 1200)] });
      expect(repaid(scheduleOf(later))).toBe(owed);
    });
  });

  test('that are older than a payout are refused, though their deferred interest would cover it', () => {
    const lenderRows = rowsOf([
      ['2027-02-05', 400, 1000, 0, 100_000],
      ['2027-03-05', 400, 1000, 0, 100_000],
      ['2027-04-05', 102_212, 1012, 101_200, 0],
    ]);
    const events = [LAKH_OUT, event('disbursement', '2027-01-10', 1000)];
    expect(() => loanWith(PARTIAL, '2027-01-10', events, { lenderRows })).toThrow(
      'leaves out ₹1,000 of the ₹1,01,000',
    );
  });

  test('that do not repay the loan are refused', () => {
    expect(() => loanWith({}, '2027-03-03', events, { lenderRows: WITH_PREPAYMENT.slice(0, 4) })).toThrow(
      'repay only ₹90,000 of the ₹1,00,000',
    );
  });
});

describe('a statement', () => {
  const events = [
    LAKH_OUT,
    event('credit', '2027-02-05', 1000),
    event('credit', '2027-03-05', 1000, { reference: 'NACH2' }),
    event('debit', '2027-03-08', 1000, { reverses: 'NACH2' }),
    event('charge', '2027-03-08', 472),
  ];
  const loan = loanWith(SIMPLE, '2027-04-30', events);

  test('adds up, and counts no bounced payment as interest paid', () => {
    expect(buildStatement(loan, { period_from: '2027-02-01', period_to: '2027-03-31' })).toMatchObject({
      opening: 100_000_00,
      totals: { disbursement: 0, interest: 2000_00, charge: 472_00, debit: 1000_00, credit: 2000_00 },
      closing: 101_472_00,
      interestPaid: 1000_00,
    });
  });

  test('of a closed loan ends on nothing, as the loan does', () => {
    const closed = amend(loan, '2027-04-30', {
      closed: true,
      events: [event('credit', '2027-04-30', 102_000)],
    });
    expect(buildStatement(closed, { period_from: '2027-04-01', period_to: '2027-12-31' }).closing).toBe(0);
    expect(standingOf(closed, '2027-12-31')).toMatchObject({
      status: 'closed',
      outstanding_principal: 0,
      overdue_amount: 0,
      next_due: null,
    });
    expect(instalmentsOf(closed, '2027-12-31', (_, { status }) => status)).toEqual(['paid', 'paid', 'paid']);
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
