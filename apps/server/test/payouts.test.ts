import { LAKH } from '@edloan/domain';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { loans } from '../src/modules/loans/tables';
import { startApp } from './support/app';
import {
  APPROVED,
  decide,
  draft,
  inboxOf,
  loanOf,
  postEvent,
  requestAt,
  rowsOf,
  submit,
} from './support/requests';

let app, staff, user, loanId;
beforeAll(async () => void (app = await startApp()));
afterAll(() => app.stop());
beforeEach(async () => {
  app.clock.set('2027-01-06T06:30:00Z');
  [staff, user] = [await app.newUser({ role: 'staff' }), await app.newUser()];
  loanId = await app.addLoan(user);
  await app.importEvents(loanId, ['disbursement', '2027-01-05', 600_000, 'FIRST']);
});

const at = (statuses, fields = {}) => requestAt(user, staff, loanId, statuses, fields);
const payOut = (request, utr, more = {}) =>
  decide(staff, request, 'disbursed', { utr, disbursed_on: '2027-01-06', ...more });
const filePays = (rupees, reference, date = '2027-01-06') =>
  app.importEvents(loanId, ['disbursement', date, rupees, reference]);
const disbursed = async () => (await loanOf(user, loanId)).disbursed_amount;
const setTerms = (terms) => app.db.update(loans).set(terms).where(eq(loans.id, loanId));

async function exported(request, status = 'approved') {
  const rows = parse((await staff.get(`/staff/tranches/export?status=${status}`)).bytes, { columns: true });
  return rows.find((row) => row.number === request.number);
}

describe('Mark disbursed', () => {
  test('moves the balance, the limit and the schedule', async () => {
    await payOut(await at(APPROVED, { amount: 4 * LAKH }), 'N1');
    expect(await loanOf(user, loanId)).toMatchObject({
      disbursed_amount: 10 * LAKH,
      outstanding_principal: 10 * LAKH,
      available_limit: 0,
    });
    // 6,000 for the month on 6 lakh, and 3,945 for 30 days on 4 lakh; then the published EMI of 10 lakh.
    expect((await rowsOf(user, loanId)).slice(0, 2)).toMatchObject([
      { interest: 9945_00 },
      { amount: 14_347_00 },
    ]);
  });

  test('takes the amount really paid, with a remark if it is over 10% away', async () => {
    const [near, far] = [await at(APPROVED), await at(APPROVED)];
    expect((await payOut(near, 'N1', { disbursed_amount: 1_10_000_00 })).body).toMatchObject({
      amount: LAKH,
      disbursed_amount: 1_10_000_00,
    });
    expect((await inboxOf(user))[0].body).toMatch(/^₹1,10,000 to .* You asked for ₹1,00,000\. UTR N1\./);

    const less = { disbursed_amount: 89_999_99 };
    expect((await payOut(far, 'N2', less)).body.fields.remark).toMatch(/^₹89,999\.99 is more than 10% away/);
    await payOut(far, 'N2', { ...less, remark: 'A scholarship covered the rest' });
    expect((await loanOf(user, loanId)).available_limit).toBe(2_00_000_01);
  });

  test('takes no date before the first submit', async () => {
    const { body } = await payOut(await at(APPROVED), 'N1', { disbursed_on: '2027-01-05' });
    expect(body.fields).toEqual({
      disbursed_on: 'The date cannot be before the request was first submitted, on 6 Jan 2027',
    });
  });

  test('links to a payout that no request has, with its date and amount, and only once', async () => {
    const [first, second] = [await at(APPROVED), await at(APPROVED)];
    await filePays(100_690, 'WIRE/77', '2027-01-05');
    expect((await payOut(first, 'wire/77')).body).toMatchObject({
      utr: 'WIRE/77',
      disbursed_on: '2027-01-05',
      disbursed_amount: 1_00_690_00,
    });
    expect((await payOut(second, 'WIRE/77')).body.fields.utr).toContain(first.number);
    expect((await payOut(second, 'FIRST')).body.fields.remark).toMatch(/^₹6,00,000 is more than 10% away/);
    expect(await disbursed()).toBe(7_00_690_00);
  });

  test('asks whether a like payout in the file is the same money, and takes either answer', async () => {
    const [first, second, third] = [await at(APPROVED), await at(APPROVED), await at(APPROVED)];
    await filePays(100_690, 'V-1');
    await filePays(100_700, 'V-2');
    expect(await payOut(first, 'UTR1')).toMatchObject({
      status: 409,
      body: { code: 'same_money', same_as: 'V-1' },
    });
    expect((await payOut(first, 'UTR1', { same_as: 'V-9' })).status).toBe(422);
    expect((await payOut(first, 'UTR1', { same_as: 'V-1' })).body.disbursed_amount).toBe(1_00_690_00);
    expect((await payOut(second, 'UTR2')).body.same_as).toBe('V-2');
    expect((await payOut(second, 'UTR2', { same_as: 'V-1' })).status).toBe(422);
    expect((await payOut(third, 'UTR3', { same_as: 'new' })).body.utr).toBe('UTR3');
    expect(await disbursed()).toBe(9_01_390_00);
  });

  test('asks about a like payout since the approval, however late the request is marked', async () => {
    const approved = await at(APPROVED);
    await filePays(100_000, 'BEFORE', '2027-01-05');
    await filePays(100_690, 'V-1');
    app.clock.set('2027-01-14T06:30:00Z');
    [staff, user] = [await app.signIn(staff.customerId), await app.signIn(user.customerId)];
    const today = { disbursed_on: '2027-01-14' };
    expect(await payOut(approved, 'UTR1', today)).toMatchObject({ status: 409, body: { same_as: 'V-1' } });
    expect((await payOut(approved, 'UTR1', { ...today, same_as: 'V-1' })).body.disbursed_on).toBe(
      '2027-01-06',
    );
    expect(await disbursed()).toBe(8_00_690_00);
  });

  test('that would pass the sanctioned amount changes nothing', async () => {
    const approved = await at(APPROVED, { amount: 4 * LAKH });
    const { body } = await payOut(approved, 'N2', { disbursed_amount: 4 * LAKH + 1 });
    expect([body.code, Object.keys(body.fields)]).toEqual(['over_sanction', ['disbursed_amount']]);
    expect((await staff.get(`/tranches/${approved.id}`)).body).toEqual(approved);
  });
});

test('a cancelled payout shows in the timeline and on every list, until that is put right', async () => {
  const paid = (await payOut(await at(APPROVED), 'N1')).body;
  const correct = (reference, reverses) =>
    postEvent(staff, loanId, 'correction', '2027-01-06', 100_000, { reference, reverses });
  const cancelledOn = async () =>
    [
      (await user.get(`/tranches/${paid.id}`)).body,
      (await user.get(`/loans/${loanId}/tranches`)).body.items[0],
      (await staff.get('/staff/tranches?status=disbursed')).body.items.find(({ id }) => id === paid.id),
      await exported(paid, 'disbursed'),
    ].map((shown) => shown.payout_cancelled_on || null);
  const lastEvent = async () => (await user.get(`/tranches/${paid.id}/events`)).body.items.at(-1);

  await correct('C1', 'N1');
  expect(await cancelledOn()).toEqual(Array(4).fill('2027-01-06'));
  expect(await lastEvent()).toMatchObject({
    kind: 'payout_cancelled',
    actor_role: 'lender',
    actor_name: null,
  });
  expect((await payOut(await at(APPROVED), 'N1')).status).toBe(422);

  await correct('C2', 'C1');
  expect((await user.get(`/tranches/${paid.id}`)).body.payout_cancelled_on).toBeNull();
  expect(await lastEvent()).toMatchObject({ kind: 'move', to_status: 'disbursed' });
});

describe('the loan is checked at submit and again at approval', () => {
  test.each([
    [
      'draw_held',
      () => setTerms({ draw_hold: 'KYC is due' }),
      'The lender has put tranches on hold: KYC is due',
    ],
    [
      'draw_ended',
      () => setTerms({ draw_until: '2027-01-05' }),
      'The last day to draw on this loan was 5 Jan 2027',
    ],
    [
      'loan_closed',
      () => app.importFacts(loanId, { closed: true }),
      'This loan is closed, so it cannot take a request',
    ],
  ])('%s', async (code, change, message) => {
    const [waiting, approved] = [await at(['under_review']), await at(APPROVED)];
    await change();
    const refusal = { status: 422, body: { code, message } };
    expect(await submit(user, await draft(user, loanId))).toMatchObject(refusal);
    expect(await decide(staff, waiting, 'approved')).toMatchObject(refusal);
    expect((await exported(approved)).warning).toBe(message);
    expect((await decide(staff, waiting, 'rejected', { remark: 'Sorry' })).status).toBe(200);
  });

  test('draw_until itself is still open', async () => {
    await setTerms({ draw_until: '2027-01-06' });
    expect((await exported(await at(APPROVED))).warning).toBe('');
  });

  test('a limit that has shrunk approves only what still fits', async () => {
    const [first, second] = [await at(['under_review']), await at(['under_review'])];
    await filePays(250_000, 'DIRECT');
    expect((await decide(staff, first, 'approved')).status).toBe(200);
    expect((await decide(staff, second, 'approved')).body.message).toBe('Exceeds available limit of ₹50,000');
  });
});

test("the payment team's file warns of a request that the lender's file may have paid", async () => {
  const approved = await at(APPROVED);
  await filePays(100_690, 'V-1');
  expect((await exported(approved)).warning).toMatch(/^It may have been paid already, by V-1/);
});
