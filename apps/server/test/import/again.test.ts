import { describe, expect, test } from 'vitest';
import { hasPostgres } from '../support/postgres';
import {
  BOOK,
  changes,
  customers,
  events,
  instalments,
  loans,
  RAVI,
  tally,
  useBook,
  type Contents,
} from './book';

const schedule = (interest: number) =>
  instalments(
    'L1,1,2026-11-05,28694,20000,8694,1991306',
    `L1,2,2027-12-05,${1991306 + interest},${interest},1991306,0`,
  );

describe.skipIf(!hasPostgres)('a file that was imported before', () => {
  const book = useBook();
  const figures = async () => {
    const { status, co_applicant_id, annual_rate, draw_hold, overdue_amount, last_instalment } =
      await book.loan();
    return { status, co_applicant_id, annual_rate, draw_hold, overdue_amount, last_instalment };
  };

  const NIGHTS: Record<string, [yesterday: Contents, today: Contents]> = {
    'reopen a closed loan': [{ loans: loans({ status: 'active' }) }, { loans: loans({ status: 'closed' }) }],
    'bring back a co-applicant': [
      { loans: loans({ co_applicant_id: '20000002' }) },
      { loans: loans({ co_applicant_id: '' }) },
    ],
    'lift a hold': [{ loans: loans({ draw_hold: '' }) }, { loans: loans({ draw_hold: 'Under review' }) }],
    'bring back the old rate': [
      { loans: loans({ annual_rate: '12.5' }) },
      { loans: loans({ annual_rate: '13' }) },
    ],
    'bring back a mistyped change': [
      { changes: changes('L1,2027-01-01,31,,') },
      { changes: changes('L1,2027-01-01,13,,') },
    ],
    'bring back the old schedule': [{ instalments: schedule(258_000) }, { instalments: schedule(259_000) }],
    'undo a back-dated payment with its balance': [
      { loans: loans({ as_of: '2027-01-05', overdue_amount: '28694' }) },
      { events: events('L1,P3,credit,2027-01-05,28694,,') },
    ],
  };

  test.each(Object.keys(NIGHTS))('does not %s, until --again', async (name) => {
    const [yesterday, today] = NIGHTS[name]!;
    await book.load(BOOK);
    expect((await book.load(yesterday)).problems).toEqual([]);
    const old = await figures();
    expect((await book.load(today)).problems).toEqual([]);
    expect(await figures()).not.toEqual(old);

    const before = await book.versions();
    const left = {
      refused: 0,
      differences: 0,
      notes: [expect.stringMatching(/, line 2: .*--again applies it$/)],
    };
    expect(await book.load(yesterday, { dryRun: true })).toMatchObject(left);
    expect(await book.load(yesterday)).toMatchObject(left);
    expect(await book.versions()).toEqual(before);

    await book.load(yesterday, { again: true });
    expect(await figures()).toEqual(old);
  });

  test('still loads the rows that were refused the first time', async () => {
    const file = { loans: loans({}, { loan_number: 'L2', customer_id: '20000002' }) };
    await book.load({ customers: BOOK.customers.replace(`${RAVI}\n`, ''), ...file });
    await book.load({ customers: customers(RAVI), loans: loans({ collateral_note: 'A flat' }) });
    expect((await book.load(file)).counts.loans).toEqual(tally(1, 0, 1));
  });

  test('the same schedule in a new file is left without a look at its loan', async () => {
    await book.load({ ...BOOK, instalments: schedule(258_000) });
    const before = await book.versions();
    const client = await book.postgres().pool.connect();
    await client.query('begin; lock table loans');
    const result = await book
      .load({ instalments: `Schedules at 7 Jan\n${schedule(258_000)}` })
      .finally(() => client.release(true));
    expect(result).toMatchObject({ counts: { instalments: tally(0, 0, 2) }, notes: [] });
    expect(await book.versions()).toEqual(before);
  });
});
