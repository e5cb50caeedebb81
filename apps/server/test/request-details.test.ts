import { compareSubmissions, LAKH } from '@edloan/domain';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { outbox } from '../src/modules/alerts/tables';
import { FIELDS, multipart, PDF, startApp } from './support/app';
import { APPROVED, decide, draft, inboxOf, loanOf, requestAt, submit } from './support/requests';

let app, staff, user, loanId;
beforeAll(async () => void (app = await startApp()));
afterAll(() => app.stop());
beforeEach(async () => {
  app.clock.set('2027-01-06T06:30:00Z');
  staff = await app.newUser({ role: 'staff', name: 'Priya Menon' });
  user = await app.newUser({ name: 'Asha Rao' });
  loanId = await app.addLoan(user);
});

const at = (statuses, fields = {}) => requestAt(user, staff, loanId, statuses, fields);
const RETURNED = ['under_review', 'returned'];
const DISBURSED = [...APPROVED, 'disbursed'];

test('a request gets its number at the first submit, and keeps it', async () => {
  expect((await draft(user, loanId)).number).toBeNull();
  const [returned, other] = [await at(RETURNED), await at([])];
  expect(returned.number).toMatch(/^TR-\d{4}$/);
  expect(other.number).not.toBe(returned.number);
  expect((await submit(user, returned)).body.number).toBe(returned.number);
  expect((await loanOf(user, loanId)).open_requests).toMatchObject([
    { number: returned.number },
    { number: other.number },
  ]);
  expect((await inboxOf(user))[0].title).toBe(`Request ${returned.number} submitted`);
});

describe('the payee', () => {
  test.each([
    [{ payee_name: '.' }],
    [{ payee_name: '\u200b' }],
    [{ payee_account_ref: '\u200b' }],
    [{ payee_account_ref: 'DE89 3704 0044 0532 0131 00' }],
    [{ payee_bank_code: 'SBIN000123' }],
  ])('%j can wait in a draft, but is refused at submit', async (fields) => {
    const { status, body } = await submit(user, await draft(user, loanId, fields));
    expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(fields)]);
  });

  test("is offered again from all of the borrower's loans, once each, and from nobody else's", async () => {
    const [parent, sibling] = [await app.newUser(), await app.newUser()];
    const shared = await app.addLoan(user, {}, { co_applicant_id: parent.id });
    const siblings = await app.addLoan(sibling, {}, { co_applicant_id: parent.id });
    await at([], { payee_name: 'Maple Housing', payee_account_ref: '7' });
    await requestAt(user, staff, shared, [], { payee_reference: 'Autumn' });
    await requestAt(user, staff, shared, [], { payee_bank_code: 'royc cat2', payee_reference: 'Winter' });
    await requestAt(sibling, staff, siblings, [], { payee_name: 'Hill College' });
    await draft(user, shared, { payee_name: 'Half typed' });

    const lakeshore = {
      payee_name: FIELDS.payee_name,
      payee_bank_code: 'ROYCCAT2',
      payee_reference: 'Winter',
    };
    const offered = async (who) => (await who.get(`/loans/${shared}/payees`)).body.items;
    expect(await offered(user)).toMatchObject([lakeshore, { payee_name: 'Maple Housing' }]);
    expect(await offered(parent)).toMatchObject([lakeshore]);
  });
});

test('the timeline has her note and a copy of each submit, and names staff only to staff', async () => {
  const { id, version } = await at(RETURNED);
  const edited = (await user.put(`/tranches/${id}`, { payee_account_ref: 'OTHER-9', version })).body;
  await user.post(`/tranches/${id}/attachments`, multipart(PDF, 'new.pdf'));
  const note = 'The university changed its bank.';
  const sent = await user.post(`/tranches/${id}/submit`, {
    declaration: true,
    version: edited.version,
    note,
  });
  expect(sent.body).toMatchObject({ remark: null, events: [{ note: null }, {}, {}, { note }] });
  expect(JSON.stringify(sent.body)).not.toContain('Priya');

  const { events } = (await staff.get(`/tranches/${id}`)).body;
  expect(events.map((event) => event.actor_name)).toEqual([
    'Asha Rao',
    'Priya Menon',
    'Priya Menon',
    'Asha Rao',
  ]);
  expect(events[0].sent).toMatchObject({ ...FIELDS, files: [] });
  expect(compareSubmissions(events[0].sent, events[3].sent)).toMatchObject({
    fields: ['payee_account_ref'],
    addedFiles: [{ file_name: 'new.pdf' }],
    removedFiles: [],
  });
});

test('an officer is not told which colleague decided on his own loan', async () => {
  const officer = await app.newUser({ role: 'staff' });
  const hisLoan = await app.addLoan(user, {}, { co_applicant_id: officer.id });
  const { id } = await requestAt(user, staff, hisLoan, RETURNED);
  const { body } = await officer.get(`/tranches/${id}`);
  expect(body.events.map((event) => event.actor_name)).toEqual([null, null, null]);
});

test("a fee's currency must be a real one at submit, though a draft keeps a mistyped one", async () => {
  const submitIn = async (fee_currency) => submit(user, await draft(user, loanId, { fee_currency }));
  expect((await submitIn('UDS')).body.fields).toEqual({
    fee_currency: 'UDS is not a currency code. Check it against the invoice',
  });
  expect([(await submitIn('chf')).status, (await submitIn('INR')).status]).toEqual([200, 200]);
});

test("the lender's four answers go out as news, with no amount, payee or remark", async () => {
  const [returned, rejected, paid] = [
    await at(RETURNED),
    await at(['under_review', 'rejected']),
    await at(DISBURSED),
  ];
  const queued = await app.db.select().from(outbox).where(eq(outbox.customer_id, user.id));
  expect(queued.map((message) => message.subject).sort()).toEqual([
    `Request ${returned.number} returned`,
    `Request ${rejected.number} rejected`,
    `Request ${paid.number} approved`,
    `Request ${paid.number} disbursed`,
  ]);
  expect(queued.map((message) => message.text).join()).not.toMatch(/₹|00,000|Lakeshore|A remark|UTR-/);
});

test('an old Returned request is on the first page, and paging misses none', async () => {
  const returned = await at(RETURNED);
  for (let count = 0; count < 51; count++) {
    const { id, version } = await at([]);
    await user.post(`/tranches/${id}/cancel`, { version });
  }
  const page = async (query) => (await user.get(`/loans/${loanId}/tranches?${query}`)).body;
  const first = await page('order=unfinished_first');
  const second = await page(`order=unfinished_first&cursor=${first.next_cursor}`);
  expect(first.items[0].id).toBe(returned.id);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(52);
  expect((await page(`cursor=${(await page('')).next_cursor}`)).items).toMatchObject([
    {},
    { id: returned.id },
  ]);
});

describe('proof of payment', () => {
  const prove = ({ id }) => staff.post(`/staff/tranches/${id}/proof`, multipart(PDF, 'advice.pdf'));

  test('is for a Disbursed request; she hears of it and opens it, and only staff can withdraw it', async () => {
    expect((await prove(await at(APPROVED))).status).toBe(409);
    const paid = await at(DISBURSED);
    const { status, body: proof } = await prove(paid);
    expect(status).toBe(201);
    expect((await user.get(`/tranches/${paid.id}`)).body).toMatchObject({ proofs: [proof], attachments: [] });
    expect((await inboxOf(user))[0].title).toBe(`Proof of payment for request ${paid.number}`);
    expect((await user.get(`/attachments/${proof.id}/file`)).bytes).toEqual(PDF);
    expect((await (await app.newUser()).get(`/attachments/${proof.id}/file`)).status).toBe(404);

    expect((await user.delete(`/attachments/${proof.id}`)).status).toBe(409);
    expect((await staff.delete(`/staff/proofs/${proof.id}`)).status).toBe(200);
    expect((await user.get(`/attachments/${proof.id}/file`)).status).toBe(404);
    expect((await inboxOf(user))[0].title).toBe(`Request ${paid.number} disbursed`);
  });

  test("withdrawing cannot take a borrower's own file", async () => {
    const { id } = await at(RETURNED);
    const invoice = (await user.post(`/tranches/${id}/attachments`, multipart(PDF))).body;
    expect((await staff.delete(`/staff/proofs/${invoice.id}`)).status).toBe(404);
  });
});

describe("the payment team's file", () => {
  async function exported(query = '') {
    const rows = parse((await staff.get(`/staff/tranches/export?${query}`)).bytes, { columns: true });
    return rows.filter((row) => row.customer_id === user.customerId);
  }

  test('has each Approved request with all that a wire needs, and no cell that a spreadsheet would run', async () => {
    const wire = { payee_bank_code: 'ROYCCAT2', fee_currency: 'CAD', fee_foreign_amount: '15000' };
    const hostile = {
      payee_name: '=HYPERLINK("x"),\nUniversité',
      payee_account_ref: '+1;=2',
      payee_reference: '@me',
    };
    const approved = await at(APPROVED, { ...wire, ...hostile, amount: 2 * LAKH + 50 });
    await at([]);
    expect(await exported()).toMatchObject([
      {
        ...wire,
        number: approved.number,
        loan_number: (await loanOf(user, loanId)).loan_number,
        amount: '200000.50',
        approved_at: '2027-01-06T06:30:00.000Z',
        borrower_name: 'Asha Rao',
        payee_name: `'=HYPERLINK("x"),\nUniversité`,
        payee_account_ref: "'+1;=2",
        payee_reference: "'@me",
      },
    ]);
    expect(await exported('status=submitted')).toMatchObject([{ approved_at: '' }]);
    expect((await staff.get('/staff/tranches/export?status=draft')).status).toBe(422);
  });

  test('since goes by the day of approval in India', async () => {
    app.clock.set('2027-01-06T18:25:00Z');
    [staff, user] = [await app.signIn(staff.customerId), await app.signIn(user.customerId)];
    const [late] = [await at(['under_review']), await at(APPROVED)];
    app.clock.set('2027-01-06T18:30:00Z');
    await decide(staff, late, 'approved');
    expect(await exported('since=2027-01-06')).toHaveLength(2);
    expect(await exported('since=2027-01-07')).toMatchObject([{ number: late.number }]);
  });
});
