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
  await app.importEvents(loanId, ['disbursement', '2026-10-05', 600_000, 'UTR1']);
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

test('a back-dated payout pays its days on the first row not yet due; any payout can be cancelled', async () => {
  const before = await rowsOf(user, loanId);
  await post('disbursement', '2026-12-20', 100_000, { reference: 'UTR2' });
  const after = await rowsOf(user, loanId);
  expect(after.slice(0, 3)).toEqual(before.slice(0, 3));
  // 47 days on ₹1 lakh is ₹1,545.21.
  expect(after.slice(3, 5)).toMatchObject([{ amount: 7545_00 }, { amount: 7000_00 }]);
  await post('credit', '2027-01-06', 100_000, { reverses: 'UTR2' });
  expect(await rowsOf(user, loanId)).toEqual(before);
  await post('correction', '2027-01-06', 600_000, { reverses: 'UTR1' });
  expect(await loanOf(user, loanId)).toMatchObject({ status: 'sanctioned', overdue_amount: 0 });
});

test('a future date, a payout with no UTR and a reference reused for another amount are refused', async () => {
  expect((await post('credit', '2027-01-07', 1)).body.fields).toHaveProperty('date');
  expect((await post('disbursement', '2027-01-06', 1, { reference: '' })).body.fields).toHaveProperty(
    'reference',
  );
  expect((await post('disbursement', '2027-01-06', 1, { reference: 'utr1' })).body.code).toBe(
    'reference_taken',
  );
  expect((await user.get(`/loans/${loanId}/account-events`)).body.items).toHaveLength(1);
});

test('a repeat is told as one, and what may be the same money is held until `same_as` answers', async () => {
  await app.importEvents(loanId, ['credit', '2027-01-05', 6000, 'NACH1']);
  expect((await post('credit', '2027-01-05', 6000, { reference: 'nach1' })).body).toMatchObject({
    repeat: true,
    source: 'import',
  });
  const typed = (more = {}) => post('credit', '2027-01-06', 6000, { reference: 'CASH', ...more });
  expect(await typed()).toMatchObject({ status: 409, body: { code: 'same_money', same_as: 'NACH1' } });
  expect((await typed({ same_as: 'NACH1' })).body.repeat).toBe(true);
  expect((await loanOf(user, loanId)).overdue_amount).toBe(12_000_00);
  expect((await typed({ same_as: 'new' })).body.repeat).toBe(false);
  expect((await loanOf(user, loanId)).overdue_amount).toBe(6000_00);
});

test('the activity lists a taken-over entry once, marks what is cancelled, and names officers only to staff', async () => {
  await post('credit', '2027-01-04', 5000, { reference: 'P1' });
  await app.importEvents(loanId, ['credit', '2027-01-05', 6000, 'P1']);
  await post('debit', '2027-01-06', 6000);
  const listed = async (reader) => (await reader.get(`/loans/${loanId}/account-events`)).body.items;
  expect(await listed(user)).toMatchObject([
    { meaning: 'bounce', reverses: 'P1', posted_by: null, source: null },
    { amount: 6000_00, cancelled_by: { meaning: 'bounce', date: '2027-01-06' } },
    { meaning: 'payout' },
  ]);
  expect((await listed(staff))[0]).toMatchObject({
    source: 'staff',
    posted_by: (await app.customerRow(staff.id)).name,
  });
});

test('a new rate stays in the history, and tells her its effect once', async () => {
  const changes = [{ effective_from: '2027-01-05', annual_rate: '13' }];
  for (let night = 0; night < 2; night++) await app.importFacts(loanId, { changes });
  expect((await user.get(`/loans/${loanId}/changes`)).body.items).toMatchObject([
    { opening: true, effective_from: '2026-10-05', annual_rate: '12' },
    { opening: false, effective_from: '2027-01-05', annual_rate: '13', tenure_months: null },
  ]);
  expect((await loanOf(user, loanId)).annual_rate).toBe('13');
  // ₹6 lakh over the 100 rows after study is ₹9,519 a month at 12%, and ₹9,855 at 13%.
  expect((await inboxOf(user)).map(({ body }) => body)).toEqual([
    expect.stringMatching(
      /From 5 Jan 2027, the rate is 13% a year.*from ₹6,000 to ₹6,500.*from ₹9,519 to ₹9,855.*stays on 5 Oct 2036/,
    ),
  ]);
});

test("a new rate's alert leaves out what the same night's prepayment did", async () => {
  const events = [
    { kind: 'prepayment', reference: 'PRE', date: '2027-01-05', amount: 300_000_00, narration: '' },
  ];
  await app.importFacts(loanId, { events, changes: [{ effective_from: '2027-01-05', annual_rate: '13' }] });
  // Half the loan is left: ₹3,000 a month at 12%, and ₹3,250 at 13%.
  expect((await inboxOf(user))[0].body).toMatch(/from ₹3,000 to ₹3,250.*from ₹4,760 to ₹4,928/);
});

test("only staff see how the lender's balance differed", async () => {
  await app.importFacts(loanId, { balance: { as_of: '2027-01-05', unpaid_charges: 590_00 } });
  expect(await loanOf(user, loanId)).toMatchObject({ unpaid_charges: 590_00, lender_difference: null });
  expect((await loanOf(staff, loanId)).lender_difference).toMatchObject({
    theirs: { unpaid_charges: 590_00 },
    ours: { unpaid_charges: 0 },
  });
});
