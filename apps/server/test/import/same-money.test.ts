import { describe, expect, test } from 'vitest';
import { hasPostgres } from '../support/postgres';
import { postEvent } from '../support/requests';
import { BOOK, events, lines, loans, tally, useBook } from './book';

const rupees = (amount: number) => amount * 100;
const answered = (...rows: string[]) => lines('loan_number,reference,kind,date,amount,same_as', ...rows);

describe.skipIf(!hasPostgres)('money that may have been told before', () => {
  const book = useBook();

  test("next month's debit under one mandate number is a new payment, with a note", async () => {
    await book.load(BOOK);
    const { counts, notes } = await book.load({ events: events('L1,P2,credit,2027-01-05,28694,,') });
    expect([counts.events, notes]).toEqual([
      tally(1),
      [expect.stringContaining('line 2: Taken as a new event')],
    ]);
    expect((await book.loan()).overdue_amount).toBe(0);
  });

  test.each([
    [
      'a cheque presented again after a bounce',
      [
        'L1,CHQ,credit,2027-01-02,28694,,',
        'L1,B,debit,2027-01-03,28694,,CHQ',
        'L1,CHQ,credit,2027-01-05,28694,,',
      ],
      { overdue_amount: 0, advance: 0 },
    ],
    [
      'a payout entered afresh after its cancellation',
      [
        'L1,U2,disbursement,2026-01-04,100000,,',
        'L1,X,correction,2027-01-04,100000,,U2',
        'L1,U2,disbursement,2027-01-04,100000,,',
      ],
      { disbursed_amount: rupees(21_00_000) },
    ],
  ])('%s counts once, a night at a time and when all are sent again', async (_, rows, figures) => {
    await book.load(BOOK);
    for (const row of rows)
      expect((await book.load({ events: events(row) })).counts.events).toEqual(tally(1));
    expect((await book.load({ events: events(...rows) })).counts.events).toEqual(tally(0, 0, 3));
    expect(await book.loan()).toMatchObject(figures);
  });

  test.each([
    ['CASH', tally(0, 1, 1), 0],
    ['new', tally(1, 0, 1), rupees(28_694)],
  ])('a row like a staff entry is held alone, until same_as says %s', async (answer, outcome, advance) => {
    await book.load(BOOK);
    const staff = await book.app().newUser({ role: 'staff' });
    await postEvent(staff, (await book.loan()).id, 'credit', '2027-01-04', 28_694, { reference: 'CASH' });
    const file = (same_as: string) =>
      answered(`L1,V77,credit,2027-01-05,28694,${same_as}`, 'L1,U2,disbursement,2027-01-06,1000,');

    const held = await book.load({ events: file('') });
    expect(held).toMatchObject({
      refused: 1,
      counts: { events: tally(1, 0, 0, 1) },
      problems: [
        expect.stringMatching(
          /^events, line 2: .*same money as CASH .*same_as set to CASH if it is, or to new/,
        ),
      ],
    });
    expect(await book.loan()).toMatchObject({
      advance: 0,
      disbursed_amount: rupees(20_01_000),
      payments_counted_to: '2026-12-05',
    });

    expect(await book.load({ events: file(answer) })).toMatchObject({
      refused: 0,
      counts: { events: outcome },
    });
    expect(await book.loan()).toMatchObject({
      overdue_amount: 0,
      advance,
      payments_counted_to: '2027-01-05',
    });
    expect((await book.load({ events: file('') })).counts.events).toEqual(tally(0, 0, 2));
  });

  test.each([
    ['its answer', () => ({ events: answered('L1,v77,credit,2027-01-04,100,new') })],
    ["the lender's overdue amount", () => ({ loans: loans({ as_of: '2027-01-05', overdue_amount: '0' }) })],
  ])('a held row keeps its loan behind through later nights, until %s comes', async (_, settling) => {
    await book.load(BOOK);
    const staff = await book.app().newUser({ role: 'staff' });
    await postEvent(staff, (await book.loan()).id, 'credit', '2027-01-04', 100, { reference: 'CASH' });
    expect((await book.load({ events: events('L1,V77,credit,2027-01-04,100,,') })).refused).toBe(1);

    const nextNight = await book.load({ events: events('L1,V78,credit,2027-01-05,500,,') });
    expect(nextNight.notes).toEqual([
      expect.stringContaining('V77 of 4 Jan 2027 was held by an earlier import'),
    ]);
    expect((await book.loan()).payments_counted_to).toBe('2026-12-05');

    expect((await book.load(settling())).notes).toEqual([]);
    expect((await book.loan()).payments_counted_to).toBe('2027-01-05');
  });

  test("the file's amount and date replace a staff entry's, with a note", async () => {
    await book.load(BOOK);
    const staff = await book.app().newUser({ role: 'staff' });
    await postEvent(staff, (await book.loan()).id, 'credit', '2027-01-04', 26_894, { reference: 'P3' });
    const { counts, notes } = await book.load({ events: events('L1,P3,credit,2027-01-05,28694,,') });
    expect([counts.events, notes]).toEqual([
      tally(0, 1),
      [expect.stringContaining('now reads ₹28,694 on 5 Jan 2027')],
    ]);
    expect(await book.loan()).toMatchObject({ overdue_amount: 0, advance: 0 });
  });
});
