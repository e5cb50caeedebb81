import { LAKH } from '@edloan/domain';
import { describe, expect, test } from 'vitest';
import { hasPostgres } from '../support/postgres';
import { APPROVED, decide, requestAt } from '../support/requests';
import { BOOK, events, lines, tally, useBook } from './book';

const payouts = (...rows: string[]) => ({
  events: lines('loan_number,reference,kind,date,amount,request', ...rows),
});

describe.skipIf(!hasPostgres)('a payout of a tranche request', () => {
  const book = useBook();

  /** A request for ₹1,00,000 on a loan with ₹20,00,000 of its ₹30,00,000 drawn. */
  async function approved() {
    await book.load(BOOK);
    const staff = await book.app().newUser({ role: 'staff' });
    const tranche = await requestAt(await book.user(), staff, (await book.loan()).id, APPROVED);
    return {
      staff,
      tranche,
      now: async () => (await (await book.user()).get(`/tranches/${tranche.id}`)).body,
    };
  }
  const drawn = (rupees: number) => ({
    disbursed_amount: 20 * LAKH + rupees * 100,
    available_limit: 10 * LAKH - rupees * 100,
  });

  test('completes the request that it names, once, at the amount paid', async () => {
    const { tranche, now } = await approved();
    const file = payouts(`L1,V77,disbursement,2027-01-06,100645,${tranche.number}`);
    const before = await book.versions();
    await book.load(file, { dryRun: true });
    expect([(await now()).status, await book.versions()]).toEqual(['approved', before]);

    expect(await book.load(file)).toMatchObject({ refused: 0, notes: [] });
    const paid = await now();
    expect(paid).toMatchObject({
      status: 'disbursed',
      utr: 'V77',
      amount: LAKH,
      disbursed_amount: 1_00_645_00,
    });
    expect(await book.loan()).toMatchObject(drawn(1_00_645));
    await book.load(file);
    expect(await now()).toEqual(paid);
  });

  test("is the payout that staff entered under the bank's UTR, and its amount stands", async () => {
    const { staff, tranche, now } = await approved();
    await decide(staff, tranche, 'disbursed', { utr: 'UTR9', disbursed_on: '2027-01-06' });
    const { counts } = await book.load(payouts(`L1,V77,disbursement,2027-01-06,100645,${tranche.number}`));
    expect(counts.events).toEqual(tally(0, 1));
    expect(await now()).toMatchObject({ status: 'disbursed', disbursed_amount: 1_00_645_00 });
    expect(await book.loan()).toMatchObject(drawn(1_00_645));
  });

  test('with no request column, is held beside that entry and never doubled', async () => {
    const { staff, tranche } = await approved();
    await decide(staff, tranche, 'disbursed', { utr: 'UTR9', disbursed_on: '2027-01-06' });
    const { problems } = await book.load({ events: events('L1,V77,disbursement,2027-01-06,100645,,') });
    expect(problems).toEqual([expect.stringContaining('same money as UTR9')]);
    expect(await book.loan()).toMatchObject(drawn(1_00_000));
  });

  test('with no request column, completes the one request of exactly its amount', async () => {
    const { now } = await approved();
    await book.load({ events: events('L1,V77,disbursement,2027-01-06,100000,,') });
    expect(await now()).toMatchObject({ status: 'disbursed', utr: 'V77' });
  });

  test('that names no request of the loan loads, with a note', async () => {
    const { now } = await approved();
    const { notes, counts } = await book.load(payouts('L1,V77,disbursement,2027-01-06,5000,OPS/17'));
    expect([counts.events, notes]).toEqual([
      tally(1),
      [expect.stringContaining('line 2: This loan has no request OPS/17')],
    ]);
    expect((await now()).status).toBe('approved');
  });

  test('leaves the request Approved when its loan is skipped', async () => {
    const { tranche, now } = await approved();
    await book.load(
      payouts(`L1,V77,disbursement,2027-01-06,100645,${tranche.number}`, 'L1,P3,credit,2027-01-07,5,'),
    );
    expect((await now()).status).toBe('approved');
  });
});
