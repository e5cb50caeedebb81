import { describe, expect, test } from 'vitest';
import { hasPostgres } from '../support/postgres';
import { ASHA, BOOK, customers, events, HISTORY, lines, loans, RAVI, tally, useBook } from './book';

describe.skipIf(!hasPostgres)('rows and keys', () => {
  const book = useBook();

  test('running an import again writes nothing, also on a later day', async () => {
    await book.load(BOOK);
    const before = await book.versions();
    book.app().clock.set('2027-04-01T06:30:00Z');
    const { counts } = await book.load(BOOK);
    expect(counts).toEqual({ customers: tally(0, 0, 2), loans: tally(0, 0, 1), events: tally(0, 0, 3) });
    expect(await book.versions()).toEqual(before);
  });

  test('a row left out deletes nothing, and a loan number matches in any letter case', async () => {
    await book.load(BOOK);
    const { counts } = await book.load({
      customers: customers(ASHA),
      loans: loans({ loan_number: 'l1' }),
      events: events('l1,P3,credit,2027-01-05,28694,,', 'L1,p1,credit,2026-11-05,28694,,'),
    });
    expect(counts).toEqual({ customers: tally(0, 0, 1), loans: tally(0, 0, 1), events: tally(1, 0, 1) });
    const stored = await book.contents();
    expect(stored.customers).toHaveLength(2);
    expect(stored.loans).toMatchObject([{ loan: { loan_number: 'L1' }, events: { length: 4 } }]);
  });

  test('an absent column keeps what is stored, and an empty one clears it', async () => {
    await book.load({ ...BOOK, loans: loans({ co_applicant_id: '20000002', collateral_note: 'A flat' }) });
    await book.load({
      customers: lines('customer_id,name,mobile,type', '20000001,Asha Iyer,9800000001,student'),
      loans: loans(),
    });
    expect((await book.contents()).customers[0]).toMatchObject({
      name: 'Asha Iyer',
      email: 'asha@example.org',
    });
    expect(await book.loan()).toMatchObject({
      collateral_note: 'A flat',
      co_applicant_id: expect.any(String),
    });

    await book.load({ loans: loans({ co_applicant_id: '', collateral_note: '' }) });
    expect(await book.loan()).toMatchObject({ collateral_note: null, co_applicant_id: null });
    expect((await (await book.user('20000002')).get('/loans')).body.items).toEqual([]);
  });

  test.each([
    ['name', '20000001,Asha Iyer,9800000001,asha@example.org,student', 200],
    ['mobile', '20000001,Asha Rao,9800000009,asha@example.org,student', 401],
    ['e-mail', '20000001,Asha Rao,9800000001,,student', 401],
  ])('after a new %s (%s) the session answers %i', async (_, row, status) => {
    await book.load(BOOK);
    const [asha, ravi] = [await book.user(), await book.user('20000002')];
    expect((await book.load({ customers: customers(row, RAVI) })).counts.customers).toEqual(tally(0, 1, 1));
    expect([(await asha.get('/me')).status, (await ravi.get('/me')).status]).toEqual([status, 200]);
  });

  test('an exact repeat is left', async () => {
    const { counts } = await book.load({
      customers: customers(ASHA, ASHA),
      loans: loans({}, {}),
      events: events(...HISTORY, ...HISTORY),
    });
    expect(counts).toEqual({ customers: tally(1, 0, 1), loans: tally(1, 0, 1), events: tally(3, 0, 3) });
  });

  const SECOND = { loan_number: 'L2', customer_id: '20000002' };
  const withEvent = (row: string) => ({ events: events(...HISTORY, row) });
  const withLoan = (change: Record<string, string>) => ({ loans: loans(change, SECOND) });

  test.each([
    [withEvent('L1,P3,credit,2027-01-05,5OO,,'), 'events, line 5, column amount: "5OO" is not an amount'],
    [
      withEvent('L1,P3,credit,2027-01-07,5,,'),
      'events, line 5, column date: The date cannot be in the future',
    ],
    [withEvent('L1,P3,refund,2027-01-05,5,,'), 'events, line 5, column kind: "refund" is not one of'],
    [withEvent('L1,,credit,2027-01-05,5,,'), 'events, line 5, column reference: It is empty'],
    [withEvent('L1,B1,debit,2027-01-05,5,,P9'), 'events, line 5, column reverses: This loan has no event'],
    [withEvent('L1,U2,disbursement,2027-01-05,1000001,,'), 'events, line 5, column amount: Only ₹10,00,000'],
    [
      withEvent('L1,p1,credit,2026-11-05,28000,,'),
      'events, line 5, column reference: This reference is already used by P1',
    ],
    [withLoan({ due_day: '32' }), 'loans, line 2, column due_day: The due day must be from 1 to 31'],
    [withLoan({ tenure_months: '99999' }), 'loans, line 2, column tenure_months: The tenure must be'],
    [withLoan({ repayment_mode: 'simple_interest' }), 'loans, line 2, column moratorium_end:'],
    [
      withLoan({ customer_id: '20000009' }),
      'loans, line 2, column customer_id: There is no customer 20000009',
    ],
    [
      withLoan({ co_applicant_id: '20000001' }),
      'loans, line 2, column co_applicant_id: The borrower cannot also',
    ],
    [
      { loans: loans({}, SECOND, { annual_rate: '13' }) },
      'loans, line 4, column annual_rate: Line 2 has the same',
    ],
  ])('a bad row skips its own loan and no other (%#)', async (files, message) => {
    const { problems, counts } = await book.load({ ...BOOK, loans: loans({}, SECOND), ...files });
    expect(problems).toEqual([expect.stringContaining(message)]);
    expect(problems[0]).toMatch(/Loan L1 was skipped$/);
    expect(counts.events?.added).toBe(0);
    expect(await book.loanNumbers()).toEqual(['L2']);
  });

  test('a known reference with another amount leaves the loan wholly as it was', async () => {
    await book.load(BOOK);
    const before = await book.contents();
    const { problems, counts } = await book.load({
      loans: loans({ annual_rate: '13' }),
      events: events('L1,P3,credit,2027-01-05,28694,,', 'L1,P2,credit,2026-12-05,28000,,'),
    });
    expect(problems).toEqual([
      expect.stringContaining('events, line 3, column reference: This reference is already used by P2'),
    ]);
    expect(counts).toEqual({ loans: tally(0, 0, 0, 1), events: tally(0, 0, 0, 2) });
    expect(await book.contents()).toEqual(before);
  });

  test("a bad customer row skips a new customer's loans, but not a known one's", async () => {
    await book.load({ customers: customers(RAVI) });
    const { problems } = await book.load({
      customers: customers('20000001,Asha Rao,12345,,student', '20000002,Ravi Rao,9800000002,ravi@,student'),
      loans: loans({}, SECOND),
    });
    expect(problems).toEqual([
      expect.stringContaining('customers, line 2, column mobile: "12345" is not a mobile'),
      'customers, line 3, column email: "ravi@" is not an e-mail address',
      'loans, line 2, column customer_id: Customer 20000001 is new, and their row was refused. Loan L1 was skipped',
    ]);
    expect(await book.loanNumbers()).toEqual(['L2']);
  });

  test('a row whose loan cannot be told is reported, and the rest loads', async () => {
    const strays = [
      '1.23457E+11,X,credit,2027-01-05,5,,',
      ',Y,credit,2027-01-05,5,,',
      'L9,Z,credit,2027-01-05,5,,',
    ];
    const { problems, counts } = await book.load({ ...BOOK, events: events(...strays, ...HISTORY) });
    expect(problems).toEqual([
      expect.stringContaining('events, line 2, column loan_number: "1.23457E+11" has lost its digits'),
      'events, line 3, column loan_number: It is empty',
      expect.stringContaining('events, line 4, column loan_number: There is no such loan'),
    ]);
    expect(counts.events).toEqual(tally(3, 0, 0, 3));
  });

  test('keys that have lost their leading zeros are refused, not added again', async () => {
    const files = (zeros: string) => ({
      customers: customers(`${zeros}20000003,A College,9800000003,,institution`),
      loans: loans(
        { loan_number: `${zeros}77`, customer_id: '0020000003' },
        { customer_id: `${zeros}20000003` },
        SECOND,
      ),
      events: events(`L2,${zeros}123,disbursement,2026-10-05,5000,,`),
    });
    await book.load({ customers: customers(RAVI) });
    await book.load(files('00'));
    const before = await book.contents();
    const { problems } = await book.load(files(''));
    expect(problems.map((problem) => /^(.*): This looks like (\d+)/.exec(problem)?.slice(1))).toEqual([
      ['customers, line 2, column customer_id', '0020000003'],
      ['loans, line 2, column loan_number', '0077'],
      ['loans, line 3, column customer_id', '0020000003'],
      ['events, line 2, column reference', '00123'],
    ]);
    expect(await book.contents()).toEqual(before);
    // Someone else may really have the shorter ID.
    const other = await book.load({ customers: customers('20000003,Mira Das,9800000004,,student') });
    expect(other.counts.customers).toEqual(tally(1));
  });

  test('a dry run reports what the real one does, and writes nothing', async () => {
    await book.load({ customers: customers(RAVI), loans: loans(SECOND) });
    const before = await book.versions();
    const files = {
      customers: customers(ASHA, '20000002,Ravi Iyer,9800000002,,student', '20000003,Mira Das,1,,student'),
      loans: loans({}, { ...SECOND, annual_rate: '13' }, { loan_number: 'L3', customer_id: '20000003' }),
      events: BOOK.events,
    };
    const dry = await book.load(files, { dryRun: true });
    expect(dry.counts).toEqual({ customers: tally(1, 1, 0, 1), loans: tally(1, 1, 0, 1), events: tally(3) });
    expect(await book.versions()).toEqual(before);
    expect(await book.load(files)).toEqual(dry);
  });
});
