import { describe, expect, test } from 'vitest';
import { hasPostgres } from '../support/postgres';
import { BOOK, events, HISTORY, instalments, lines, loans, tally, useBook } from './book';

const rupees = (amount: number) => amount * 100;

describe.skipIf(!hasPostgres)('what an import does to a loan', () => {
  const book = useBook();
  const later = async (...rows: string[]) => {
    await book.load(BOOK);
    expect((await book.load({ events: events(...rows) })).problems).toEqual([]);
    return book.loan();
  };

  test('a first import replays the whole history', async () => {
    const { counts } = await book.load(BOOK);
    expect(counts).toEqual({ customers: tally(2), loans: tally(1), events: tally(3) });
    expect(await book.loan()).toMatchObject({
      status: 'active',
      disbursed_amount: rupees(20_00_000),
      outstanding_principal: rupees(19_82_525),
      overdue_amount: rupees(28_694),
      next_due: { due_date: '2027-02-05', amount: rupees(28_694) },
    });
    const rows = await book.schedule();
    expect(rows).toHaveLength(120);
    expect(rows[119].amount).toBe(rupees(28_746));
  });

  test('a part payment goes to interest first', async () => {
    expect(await later('L1,P3,credit,2027-01-05,20000,,')).toMatchObject({
      overdue_amount: rupees(8694),
      outstanding_principal: rupees(19_82_525 - (20_000 - 19_825)),
    });
  });

  test('an advance is set against the next instalment', async () => {
    expect(await later('L1,P3,credit,2027-01-05,38694.50,,')).toMatchObject({
      overdue_amount: 0,
      advance: rupees(10_000.5),
      next_due: { amount: rupees(18_693.5) },
    });
  });

  test('a bounce undoes its payment, and a charge stays out of the principal', async () => {
    const loan = await later('L1,C1,charge,2026-12-07,590,,', 'L1,B1,debit,2026-12-07,28694,,p2');
    expect(loan).toMatchObject({
      overdue_amount: rupees(2 * 28_694),
      unpaid_charges: rupees(590),
      outstanding_principal: rupees(19_91_306),
    });
  });

  test('a disbursement counts from its own date, whichever night it comes', async () => {
    await later('L1,UTR2,disbursement,2026-12-20,100000,,');
    // 19,82,525 × 1% + 1,00,000 × 12% × 16 ÷ 365
    expect((await book.schedule())[2].interest).toBe(rupees(20_351));
  });

  test('a prepayment lowers the principal at once, and the next instalment is still due', async () => {
    const loan = await later('L1,P3,credit,2027-01-05,28694,,', 'L1,PRE,prepayment,2027-01-05,500000,,');
    expect(loan).toMatchObject({
      outstanding_principal: rupees(14_73_656),
      advance: 0,
      next_due: { due_date: '2027-02-05', amount: rupees(28_694) },
    });
    // 14,73,656 at 1% a month takes 72.4 EMIs of 28,694.
    expect(await book.schedule()).toHaveLength(3 + 73);
  });

  test('a prepayment that lowers the EMI keeps the tenure', async () => {
    await book.load(BOOK);
    const file = lines(
      'loan_number,reference,kind,date,amount,lowers',
      'L1,P3,credit,2027-01-05,28694,',
      'L1,PRE,Prepayment,2027-01-05,500000,EMI',
    );
    await book.load({ events: file });
    // The formula on 14,73,656 over the 117 months left.
    expect((await book.loan()).emi).toBe(rupees(21_425));
    expect(await book.schedule()).toHaveLength(120);
  });

  test.each([
    [
      'a payout dated last year',
      'L1,X,disbursement,2025-12-20,500000,,',
      'L1,X2,correction,2027-01-06,500000,,X',
    ],
    ['a mistyped payment', 'L1,X,credit,2027-01-05,286940,,', 'L1,X2,correction,2027-01-06,286940,,X'],
    [
      'a payment whose bounce names nothing',
      'L1,X,credit,2027-01-05,28694,,',
      'L1,X2,debit,2027-01-06,28694,,',
    ],
  ])('%s is undone without a trace in the figures', async (_, mistake, undoing) => {
    await book.load(BOOK);
    const before = await book.schedule();
    await book.load({ events: events(mistake) });
    expect(await book.schedule()).not.toEqual(before);
    expect((await book.load({ events: events(undoing) })).problems).toEqual([]);
    expect(await book.schedule()).toEqual(before);
    expect(await book.loan()).toMatchObject({
      overdue_amount: rupees(28_694),
      unpaid_charges: 0,
      advance: 0,
    });
  });

  test('a waiver goes to charges first, and is no interest paid', async () => {
    const loan = await later('L1,C1,charge,2027-01-05,590,,', 'L1,W1,waiver,2027-01-06,1590,,');
    expect(loan).toMatchObject({
      unpaid_charges: 0,
      overdue_amount: rupees(27_694),
      interest_paid: rupees(20_000 + 19_913),
    });
  });

  test('a new rate applies from the first row not yet due', async () => {
    await book.load(BOOK);
    const { revision } = await book.loan();
    expect((await book.load({ loans: loans({ annual_rate: '13%' }) })).counts.loans).toEqual(tally(0, 1));
    const [, , third, fourth] = await book.schedule();
    expect([third.interest, fourth.interest]).toEqual([rupees(19_825), rupees(21_381)]);
    expect((await book.loan()).revision).toBe(revision + 1);
  });

  test("today's product limits do not bind", async () => {
    const old = { sanctioned_amount: '20000000', annual_rate: '8.5', tenure_months: '240' };
    expect((await book.load({ ...BOOK, loans: loans(old) })).problems).toEqual([]);
    expect(await book.schedule()).toHaveLength(240);
  });

  describe("the lender's own instalments", () => {
    const ROWS = [
      'L1,1,2026-11-05,28694,20000,8694,1991306',
      'L1,2,2026-11-20,991306,0,991306,1000000',
      'L1,3,2026-12-05,15000,15000,0,1000000',
      'L1,4,2027-02-05,1020000,20000,1000000,0',
    ];
    const PREPAID = events(
      ...HISTORY.slice(0, 2),
      'L1,PRE,credit,2026-11-20,991306,,',
      'L1,P2,credit,2026-12-05,15000,,',
    );
    const checked = loans({ outstanding_principal: '1000000', as_of: '2026-12-31' });

    test('bring in a prepayment, and cure a failed balance check', async () => {
      const files = { ...BOOK, loans: checked, events: PREPAID };
      expect((await book.load(files)).problems).toEqual([
        expect.stringMatching(
          /^loans, line 2, column outstanding_principal: .*₹10,00,000 and ours is ₹19,82,525.*its own instalments/,
        ),
      ]);
      expect(await book.loanNumbers()).toEqual([]);

      const cured = { ...files, instalments: instalments(...ROWS.toReversed()) };
      expect((await book.load(cured)).counts.instalments).toEqual(tally(4));
      expect(await book.loan()).toMatchObject({
        outstanding_principal: rupees(10_00_000),
        overdue_amount: 0,
        advance: 0,
      });
      expect((await book.schedule()).map((row: { status: string }) => row.status)).toEqual([
        'paid',
        'paid',
        'paid',
        'due',
      ]);

      const before = await book.versions();
      book.app().clock.set('2027-03-01T06:30:00Z');
      expect((await book.load(cured)).counts.instalments).toEqual(tally(0, 0, 4));
      expect(await book.versions()).toEqual(before);
    });

    test('replace the whole of a stored schedule', async () => {
      await book.load(BOOK);
      expect((await book.load({ instalments: instalments(...ROWS) })).counts.instalments).toEqual(
        tally(0, 4),
      );
      expect(await book.schedule()).toHaveLength(4);
    });

    test('come back when a payout that reworked them is cancelled', async () => {
      await book.load({ ...BOOK, events: PREPAID, instalments: instalments(...ROWS) });
      const before = await book.schedule();
      await book.load({
        events: events('L1,X,disbursement,2026-12-20,1,,'),
        instalments: instalments(...ROWS),
      });
      expect((await book.schedule()).at(-1).estimated).toBe(true);
      await book.load({ events: events('L1,X2,correction,2027-01-06,1,,X') });
      expect(await book.schedule()).toEqual(before);
    });

    test.each([
      [
        'do not repay the loan',
        ROWS.slice(0, 3),
        'line 4, column principal: The instalments repay only ₹10,00,000',
      ],
      ['lack a row', ROWS.toSpliced(2, 1), 'line 4, column seq: Instalment 3 is missing'],
      [
        'do not add up',
        ROWS.with(2, 'L1,3,2026-12-05,150000,15000,0,1000000'),
        'line 4, column amount: The instalment is more',
      ],
    ])('are refused if they %s', async (_, rows, message) => {
      await book.load(BOOK);
      const { problems } = await book.load({ instalments: instalments(...rows) });
      expect(problems).toEqual([expect.stringContaining(`instalments, ${message}`)]);
      expect(await book.schedule()).toHaveLength(120);
    });
  });

  test.each([
    ['1982535', '2026-12-31', null],
    ['1982514.99', '2026-12-31', 'outstanding_principal'],
    ['1991306', '2026-12-04', null],
    ['1982525', '', 'as_of'],
    ['1982525', '2027-01-07', 'as_of'],
  ])('a balance of %s on "%s" is faulted in: %s', async (outstanding_principal, as_of, column) => {
    const { problems } = await book.load({ ...BOOK, loans: loans({ outstanding_principal, as_of }) });
    expect(problems).toEqual(column ? [expect.stringContaining(`column ${column}:`)] : []);
  });

  test('a closed loan owes nothing, and only a stated status opens it again', async () => {
    await book.load(BOOK);
    const closing = loans({ status: 'Closed', outstanding_principal: '0', as_of: '2027-01-05' });
    expect((await book.load({ loans: closing })).counts.loans).toEqual(tally(0, 1));
    const closed = { status: 'closed', outstanding_principal: 0, overdue_amount: 0, next_due: null };
    expect(await book.loan()).toMatchObject(closed);
    expect((await book.schedule()).at(-1)).toMatchObject({
      due_date: '2027-01-05',
      closing_balance: 0,
      status: 'settled',
    });

    expect((await book.load({ loans: loans({ status: '' }) })).counts.loans).toEqual(tally(0, 0, 1));
    book.app().clock.set('2027-01-07T06:30:00Z');
    const { problems } = await book.load({ events: events('L1,UTR2,disbursement,2027-01-07,1000,,') });
    book.app().clock.set('2027-01-06T06:30:00Z');
    expect(problems).toEqual([expect.stringContaining('This loan is closed')]);

    await book.load({ loans: loans({ status: 'active' }) });
    expect(await book.loan()).toMatchObject({ status: 'active', outstanding_principal: rupees(19_82_525) });
  });

  test('a loan paid off early ends its schedule on nothing', async () => {
    await book.load(BOOK);
    // 19,82,525, and a month's interest on it less the 16 days to 5 January: 19,825 − 10,428.
    const payoff = events('L1,LAST,credit,2026-12-20,1991922,,');
    await book.load({ loans: loans({ status: 'closed' }), events: payoff });
    expect((await book.schedule()).slice(2)).toMatchObject([
      { due_date: '2026-12-20', amount: rupees(19_91_922), closing_balance: 0, status: 'paid' },
    ]);
  });

  test('a closed loan ends the same whether its history comes with it or after it', async () => {
    const files = { customers: BOOK.customers, loans: loans({ status: 'closed' }) };
    await book.load({ ...files, events: BOOK.events });
    const [together] = (await book.contents()).loans;
    await book.empty();
    await book.load(files);
    expect((await book.load({ events: BOOK.events })).problems).toEqual([]);
    expect((await book.contents()).loans).toEqual([{ ...together, loan: { ...together.loan, revision: 1 } }]);
  });

  describe('alerts', () => {
    test('come from later imports only, to both parties', async () => {
      await book.load({ ...BOOK, loans: loans({ co_applicant_id: '20000002' }) });
      expect(await book.alerts()).toEqual([]);
      await book.load({ events: events(...HISTORY, 'L1,P3,credit,2027-01-05,28694,,') });
      expect([await book.alerts(), await book.alerts('20000002')]).toEqual([
        ['Payment received'],
        ['Payment received'],
      ]);
    });

    test('skip the past of a loan that was loaded without events', async () => {
      await book.load({ customers: BOOK.customers, loans: BOOK.loans });
      await book.load({ events: events(...HISTORY, 'L1,C1,charge,2027-01-06,590,,') });
      expect(await book.alerts()).toEqual(['Charge']);
    });
  });
});
