import { describe, expect, test } from 'vitest';
import { hasPostgres } from '../support/postgres';
import { BOOK, events, loans, tally, useBook } from './book';

const rupees = (amount: number) => amount * 100;
const JANUARY = events('L1,P3,credit,2027-01-05,28694,,');
const balance = (figures: Record<string, string>) => loans({ as_of: '2027-01-05', ...figures });

describe.skipIf(!hasPostgres)("the lender's balance", () => {
  const book = useBook();

  test("a principal that differs is reported and stands, and the night's payment loads", async () => {
    await book.load(BOOK);
    const files = {
      loans: balance({ outstanding_principal: '1973759', overdue_amount: '0' }),
      events: JANUARY,
    };
    expect(await book.load(files)).toMatchObject({
      counts: { loans: tally(0, 1), events: tally(1) },
      differences: 1,
      problems: [
        expect.stringMatching(
          /^loans, line 2: On 5 Jan 2027 your outstanding_principal is ₹19,73,759 and ours was ₹19,73,656\. /,
        ),
      ],
    });
    expect(await book.loan()).toMatchObject({ outstanding_principal: rupees(19_73_759), overdue_amount: 0 });

    const before = await book.versions();
    expect(await book.load(files)).toMatchObject({ differences: 0, problems: [] });
    expect(await book.versions()).toEqual(before);
  });

  test('a payment that was missing is not counted twice when it comes', async () => {
    await book.load(BOOK);
    const { problems } = await book.load({
      loans: balance({ overdue_amount: '0', unpaid_charges: '590', advance: '0' }),
    });
    expect(problems).toEqual([
      expect.stringContaining(
        'your overdue_amount is ₹0 and ours was ₹28,694; your unpaid_charges is ₹590 and ours was ₹0.',
      ),
    ]);
    const theirs = {
      outstanding_principal: rupees(19_73_656),
      overdue_amount: 0,
      unpaid_charges: rupees(590),
      advance: 0,
    };
    expect(await book.loan()).toMatchObject(theirs);
    await book.load({ events: JANUARY });
    expect(await book.loan()).toMatchObject(theirs);
  });

  test('one that agrees within ₹10 writes nothing', async () => {
    await book.load({ ...BOOK });
    const before = await book.versions();
    const agreeing = balance({ outstanding_principal: '1982535', overdue_amount: '28690', advance: '0' });
    expect(await book.load({ loans: agreeing })).toMatchObject({ differences: 0, problems: [] });
    expect(await book.versions()).toEqual(before);
  });

  test('any figure needs its date', async () => {
    const { problems } = await book.load({ ...BOOK, loans: loans({ advance: '0' }) });
    expect(problems).toEqual([expect.stringContaining('column as_of: The advance needs the date')]);
  });

  test('a loan says up to when its payments are counted, and stays behind while its rows do not load', async () => {
    const countedTo = async () =>
      [await book.loan(), await book.loan('L2')].map((loan) => loan.payments_counted_to);
    await book.load({
      ...BOOK,
      loans: loans({}, { loan_number: 'L2' }),
      events: `${BOOK.events}L2,U,disbursement,2026-10-05,5000,,\n`,
    });
    expect(await countedTo()).toEqual(['2026-12-05', '2026-12-05']);
    await book.load({ events: `${JANUARY}L2,P,credit,2027-01-04,5OO,,\n` });
    expect(await countedTo()).toEqual(['2027-01-05', '2026-12-05']);
    await book.load({ events: events('L2,P,credit,2027-01-04,500,,') });
    expect(await countedTo()).toEqual(['2027-01-05', '2027-01-05']);
  });
});
