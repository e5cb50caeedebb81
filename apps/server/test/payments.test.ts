import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startApp } from './support/app';
import { inboxOf, loanOf, postEvent, rowsOf } from './support/requests';

// ₹6 lakh at 12%, interest only: ₹6,000 on 5 Nov, 5 Dec and 5 Jan, the last of them yesterday.
let app, staff, user, loanId;
beforeAll(async () => {
  app = await startApp();
  staff = await app.newUser({ role: 'staff' });
});
afterAll(() => app.stop());
beforeEach(async () => {
  user = await app.newUser();
  loanId = await app.addLoan(user, { repayment_mode: 'simple_interest', moratorium_end: '2028-06-30' });
  await post('disbursement', '2026-10-05', 600_000, { reference: 'UTR1' });
});
const post = (...event: [string, string, number, object?]) => postEvent(staff, loanId, ...event);

test('a part payment goes to the oldest instalment, and the rest is overdue', async () => {
  await post('credit', '2026-12-20', 8500.5);
  expect((await rowsOf(user, loanId)).slice(0, 4)).toMatchObject([
    { status: 'paid', paid_on: '2026-12-20' },
    { status: 'overdue', paid_amount: 2500_50 },
    { status: 'overdue', paid_amount: 0 },
    { status: 'due' },
  ]);
  const next_due = { due_date: '2027-02-05', amount: 6000_00 };
  expect(await loanOf(user, loanId)).toMatchObject({
    overdue_amount: 9499_50,
    overdue_since: '2026-12-05',
    next_due,
  });
  expect((await inboxOf(user))[0]).toMatchObject({
    title: 'Payment received',
    body: expect.stringContaining('₹8,500.50'),
  });
});

test('an advance nets off the next instalments', async () => {
  await post('credit', '2026-11-05', 25_000);
  const next_due = { due_date: '2027-03-05', amount: 5000_00 };
  expect(await loanOf(user, loanId)).toMatchObject({ overdue_amount: 0, advance: 7000_00, next_due });
});

test('a bounce undoes its payment, once, and a charge is owed apart', async () => {
  await post('credit', '2027-01-05', 18_000, { reference: 'NACH1' });
  expect((await post('debit', '2027-01-06', 17_000, { reverses: 'NACH1' })).body.fields).toHaveProperty(
    'amount',
  );
  await post('debit', '2027-01-06', 18_000, { reverses: 'NACH1' });
  expect(
    (await post('debit', '2027-01-06', 18_000, { reverses: 'nach1', reference: 'R2' })).body.message,
  ).toMatch(/already cancelled/);
  await post('charge', '2027-01-06', 472);
  expect(await loanOf(user, loanId)).toMatchObject({
    overdue_amount: 18_000_00,
    unpaid_charges: 472_00,
    outstanding_principal: 600_000_00,
  });
});

test('a back-dated payout pays its days on the first row not yet due, and can be cancelled until then', async () => {
  const before = await rowsOf(user, loanId);
  await post('disbursement', '2026-12-20', 100_000, { reference: 'UTR2' });
  const after = await rowsOf(user, loanId);
  expect(after.slice(0, 3)).toEqual(before.slice(0, 3));
  // 47 days on ₹1 lakh is ₹1,545.21.
  expect(after.slice(3, 5)).toMatchObject([{ amount: 7545_00 }, { amount: 7000_00 }]);
  expect((await post('credit', '2027-01-06', 600_000, { reverses: 'UTR1' })).body.code).toBe(
    'already_billed',
  );
  await post('credit', '2027-01-06', 100_000, { reverses: 'UTR2' });
  expect(await rowsOf(user, loanId)).toEqual(before);
});

test('a future date, a payout with no UTR and a reference reused for another amount are refused', async () => {
  expect((await post('credit', '2027-01-07', 1)).body.fields).toHaveProperty('date');
  expect((await post('disbursement', '2027-01-06', 1, { reference: '' })).body.fields).toHaveProperty(
    'reference',
  );
  expect((await post('credit', '2027-01-06', 1, { reference: 'utr1' })).body.code).toBe('reference_taken');
  expect((await user.get(`/loans/${loanId}/account-events`)).body.items).toHaveLength(1);
});
