import { describe, expect, test } from 'vitest';
import { hasPostgres } from '../support/postgres';
import { APPROVED, decide, draft, requestAt, submit } from '../support/requests';
import { BOOK, changes, loans, tally, useBook } from './book';

const rupees = (amount: number) => amount * 100;
const RESET = changes('L1,2027-01-01,13,,');

describe.skipIf(!hasPostgres)('changes of terms', () => {
  const book = useBook();
  const history = async () =>
    (await (await book.user()).get(`/loans/${(await book.loan()).id}/changes`)).body.items;

  test.each(['2026-12-20', '2027-01-01', '2027-01-06'])(
    'a new rate counts from its date when imported on %s',
    async (night) => {
      book.app().clock.set(`${night}T06:30:00Z`);
      await book.load(BOOK);
      const { counts, problems } = await book.load({ loans: loans({ annual_rate: '13' }), changes: RESET });
      expect([counts.changes, problems]).toEqual([tally(1), []]);

      book.app().clock.set('2027-01-06T06:30:00Z');
      const [, second, third, fourth] = await book.schedule();
      // 19,82,525 × 1%, and 1% a year more for four days. Then the formula on 19,82,525 at 13% over 118 months.
      expect([second.interest, third.interest, fourth.amount]).toEqual([19_913, 20_043, 29_847].map(rupees));
      expect((await book.loan()).annual_rate).toBe('13');
      expect(await book.alerts()).toEqual(['New interest rate']);
      expect(await book.query("select subject from outbox where channel = 'email'")).toEqual([
        { subject: 'New interest rate' },
      ]);
      expect(
        (await history()).filter((change: { annual_rate: string }) => change.annual_rate === '13'),
      ).toHaveLength(1);
    },
  );

  test('a first import takes its opening terms from the changes, and alerts nobody', async () => {
    const file = changes('L1,2026-10-01,12,,', 'L1,2027-01-01,13,,');
    const { notes } = await book.load({ ...BOOK, loans: loans({ annual_rate: '13' }), changes: file });
    expect((await book.schedule()).slice(0, 3)).toMatchObject(
      [20_000, 19_913, 20_043].map((interest) => ({ interest: rupees(interest) })),
    );
    expect([notes, await book.alerts()]).toEqual([[], []]);
  });

  test('a first import with no opening change says what it took', async () => {
    const { notes } = await book.load({ ...BOOK, changes: RESET });
    expect(notes).toEqual([expect.stringMatching(/^changes, line 2: .*taken as the opening terms/)]);
  });

  test('a known date with other values is an update, and a row that sets nothing is left', async () => {
    await book.load({ ...BOOK, changes: changes('L1,2027-01-01,31,,') });
    const { counts, notes } = await book.load({ changes: changes('L1,2027-01-01,13,,', 'L1,2027-02-01,,,') });
    expect([counts.changes, notes]).toEqual([
      tally(0, 1, 1),
      [expect.stringContaining('line 3: The row changes no term')],
    ]);
    expect((await book.schedule())[2].interest).toBe(rupees(20_043));
  });

  test("the lender's own EMI stands, with a note if it leaves a balloon", async () => {
    await book.load(BOOK);
    const { notes } = await book.load({ changes: changes('L1,2027-01-05,,,25000') });
    expect((await book.schedule())[3].amount).toBe(rupees(25_000));
    expect(notes).toEqual([
      expect.stringContaining('changes, line 2, column emi: This EMI leaves a last instalment'),
    ]);
  });

  test.each([
    [{ changes: changes('L1,2026-11-01,12.5,,', 'L1,2027-01-06,,2,') }, 'changes, line 3'],
    [{ loans: loans({ tenure_months: '2' }) }, 'loans, line 2'],
  ])('a tenure that leaves no instalment skips the loan (%#)', async (files, place) => {
    await book.load(BOOK);
    const before = await book.versions();
    expect((await book.load(files)).problems).toEqual([
      expect.stringContaining(`${place}, column tenure_months: A tenure of 2`),
    ]);
    expect(await book.versions()).toEqual(before);
  });

  test('the day count and the first due date shape the schedule, and stay when a file lacks them', async () => {
    await book.load({ ...BOOK, loans: loans({ day_count: 'Actual/365', first_due_date: '2026-12-05' }) });
    // 20,00,000 × 12% × 61 ÷ 365
    expect((await book.schedule())[0]).toMatchObject({ due_date: '2026-12-05', interest: rupees(40_110) });
    expect((await book.load({ loans: loans() })).counts.loans).toEqual(tally(0, 0, 1));
  });

  test.each([
    ['draw_hold', 'Mark sheet awaited', 'Mark sheet awaited'],
    ['draw_until', '2027-01-05', '5 Jan 2027'],
  ])('%s stops requests until an empty cell lifts it', async (column, value, reason) => {
    await book.load(BOOK);
    const [asha, staff, { id }] = [
      await book.user(),
      await book.app().newUser({ role: 'staff' }),
      await book.loan(),
    ];
    const reviewed = await requestAt(asha, staff, id, APPROVED.slice(0, 1));
    const drafted = await draft(asha, id);
    await book.load({ loans: loans({ [column]: value }) });
    await book.load({ loans: loans() });
    for (const reply of [await submit(asha, drafted), await decide(staff, reviewed, 'approved')])
      expect(reply.body.message).toContain(reason);
    await book.load({ loans: loans({ [column]: '' }) });
    expect((await submit(asha, drafted)).status).toBe(200);
  });
});
