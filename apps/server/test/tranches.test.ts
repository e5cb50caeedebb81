import { DAY_MS, LAKH, TRANCHE_STATUSES } from '@edloan/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { writeAmendment } from '../src/modules/loans/write';
import { lockLoan, OPERATOR } from '../src/modules/loans/access';
import { voidRequest } from '../src/modules/tranches/moves';
import { FIELDS, startApp } from './support/app';
import { APPROVED, decide, draft, inboxOf, loanOf, postEvent, requestAt, submit } from './support/requests';

let app, staff, user, parent, loanId;
beforeAll(async () => void (app = await startApp()));
afterAll(() => app.stop());
beforeEach(async () => {
  app.clock.set('2027-01-06T06:30:00Z');
  [staff, user, parent] = [await app.newUser({ role: 'staff' }), await app.newUser(), await app.newUser()];
  loanId = await app.addLoan(user, {}, { co_applicant_id: parent.id });
  await postEvent(staff, loanId, 'disbursement', '2027-01-05', 600_000);
});

const at = (statuses, fields = {}) => requestAt(user, staff, loanId, statuses, fields);
const trySubmit = async (fields, headers = {}) => submit(user, await draft(user, loanId, fields), headers);

describe('submitting', () => {
  test('is held to the limit, to the paisa, counting open requests', async () => {
    const over = await trySubmit({ amount: 5 * LAKH });
    expect(over).toMatchObject({
      status: 422,
      body: { fields: { amount: 'Exceeds available limit of ₹4,00,000' } },
    });
    await at([], { amount: 3 * LAKH });
    expect((await trySubmit({ amount: LAKH + 1 })).body.message).toBe('Exceeds available limit of ₹1,00,000');
    expect((await trySubmit({ amount: LAKH })).status).toBe(200);
    expect((await trySubmit({ amount: 1 })).body.message).toBe('Exceeds available limit of ₹0');
  });

  test('allows three open requests; a cancelled or returned one holds nothing', async () => {
    const returned = await at(['under_review', 'returned']);
    const [first] = [await at([]), await at(['under_review']), await at(APPROVED)];
    expect((await submit(user, returned)).body.code).toBe('too_many_open');
    await user.post(`/tranches/${first.id}/cancel`, { version: first.version });
    expect((await loanOf(user, loanId)).available_limit).toBe(2 * LAKH);
    expect((await submit(user, returned)).body).toMatchObject({ status: 'submitted', remark: null });
  });

  test("judges the needed-by date in the device's zone", async () => {
    app.clock.set('2027-01-06T20:00:00Z');
    user = await app.signIn(user.customerId);
    const fields = { needed_by: '2027-01-06' };
    expect((await trySubmit(fields)).body.fields).toEqual({
      needed_by: 'Needed-by date must be today or later',
    });
    expect((await trySubmit(fields, { 'x-time-zone': 'America/Toronto' })).status).toBe(200);
  });

  test('names every missing field, and needs the declaration', async () => {
    const blank = (await user.post(`/loans/${loanId}/tranches`, {})).body;
    expect(Object.keys((await submit(user, blank)).body.fields)).toEqual(Object.keys(FIELDS));
    const { id, version } = await draft(user, loanId);
    const { body } = await user.post(`/tranches/${id}/submit`, { declaration: false, version });
    expect(body.fields).toEqual({ declaration: 'Tick the declaration to submit' });
  });

  test('is refused on a closed loan', async () => {
    await app.db.transaction(async (tx) =>
      writeAmendment(
        tx,
        await lockLoan(tx, OPERATOR, loanId, 'decide'),
        { source: 'import', closed: true },
        app.clock.now(),
      ),
    );
    expect((await trySubmit({})).body.code).toBe('loan_closed');
  });

  test("stores the server's exchange rate while it is a week old or less", async () => {
    await staff.put('/staff/fx-rate', { currency: 'cad', rate: '61.50' });
    const fee = { fee_currency: 'CAD', fee_foreign_amount: '1,600.00', fx_rate: '99' };
    expect((await trySubmit(fee)).body).toMatchObject({ fx_rate: '61.5', fee_foreign_amount: '1600' });
    app.clock.advance(7 * DAY_MS + 1);
    user = await app.signIn(user.customerId);
    expect((await user.get('/fx-rate?currency=CAD')).status).toBe(404);
    expect((await trySubmit(fee)).body).toMatchObject({ status: 'submitted', fx_rate: null });
  });
});

describe('drafts', () => {
  test.each([
    [{ amount: 0 }, 'amount'],
    [{ amount: 10.5 }, 'amount'],
    [{ amount: '500000' }, 'amount'],
    [{ purpose: 'project' }, 'purpose'],
    [{ needed_by: '2027-02-30' }, 'needed_by'],
    [{ payee_name: 'a\0b' }, 'payee_name'],
    [{ payee_name: '\ud800' }, 'payee_name'],
    [{ payee_account_ref: 'x'.repeat(201) }, 'payee_account_ref'],
    [{ fee_foreign_amount: '12,50' }, 'fee_foreign_amount'],
  ])('%j is refused at its field, and nothing is saved', async (fields, field) => {
    const { status, body } = await user.post(`/loans/${loanId}/tranches`, { ...FIELDS, ...fields });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    expect((await user.get(`/loans/${loanId}/tranches`)).body.items).toEqual([]);
  });

  test('are private to their author, who may have twenty', async () => {
    const { id } = await draft(user, loanId);
    for (const other of [parent, staff]) {
      expect((await other.get(`/tranches/${id}`)).status).toBe(404);
      expect((await other.get(`/loans/${loanId}/tranches`)).body.items).toEqual([]);
    }
    expect((await staff.get('/staff/tranches?status=draft')).body.items).toEqual([]);
    for (let count = 1; count < 20; count++) await draft(user, loanId);
    expect((await user.post(`/loans/${loanId}/tranches`, FIELDS)).body.code).toBe('too_many_drafts');
    expect((await user.delete(`/tranches/${id}`)).status).toBe(200);
    await draft(user, loanId);
  });

  test('an edit keeps the fields that it leaves out, and needs the current version', async () => {
    const { id } = await draft(user, loanId);
    const edited = await user.put(`/tranches/${id}`, {
      amount: 5,
      payee_name: null,
      version: 1,
      status: 'approved',
    });
    expect(edited.body).toMatchObject({
      ...FIELDS,
      amount: 5,
      payee_name: null,
      version: 2,
      status: 'draft',
    });
    expect((await user.put(`/tranches/${id}`, { amount: 6, version: 1 })).status).toBe(409);
  });
});

describe('moves', () => {
  test.each([
    [[], ['under_review']],
    [['under_review'], ['returned', 'approved', 'rejected']],
    [['under_review', 'returned'], []],
    [['under_review', 'rejected'], []],
    [APPROVED, ['disbursed']],
    [[...APPROVED, 'disbursed'], []],
  ])('after %j staff can make only %j', async (path, allowed) => {
    const request = await at(path);
    for (const status of TRANCHE_STATUSES.filter((each) => !allowed.includes(each))) {
      const more = { remark: 'x', utr: 'U1', disbursed_on: '2027-01-06' };
      expect((await decide(staff, request, status, more)).status, status).toBe(409);
    }
    expect((await (path.length ? staff : user).get(`/tranches/${request.id}`)).body).toEqual(request);
  });

  test('a borrower can cancel only while Submitted, and edit or delete no open request', async () => {
    const { id, version } = await at(['under_review']);
    expect((await user.post(`/tranches/${id}/cancel`, { version })).status).toBe(409);
    expect((await user.put(`/tranches/${id}`, { amount: 1, version })).status).toBe(409);
    expect((await user.delete(`/tranches/${id}`)).status).toBe(409);
  });

  test('each needs its remark, reason, UTR or date', async () => {
    const review = await at(['under_review']);
    expect((await decide(staff, review, 'returned', { remark: '  ' })).body.fields).toHaveProperty('remark');
    expect((await decide(staff, review, 'rejected')).body.fields).toHaveProperty('remark');
    const approved = (await decide(staff, review, 'approved')).body;
    const { body } = await decide(staff, approved, 'disbursed', { disbursed_on: '2027-01-07' });
    expect(Object.keys(body.fields)).toEqual(['utr', 'disbursed_on']);
  });

  test('nobody approves a payee that they have not seen', async () => {
    const seen = await at(['under_review']);
    const returned = (await decide(staff, seen, 'returned', { remark: 'Check the payee' })).body;
    const edited = (
      await parent.put(`/tranches/${seen.id}`, { payee_name: 'Other', version: returned.version })
    ).body;
    await decide(staff, (await submit(parent, edited)).body, 'under_review');
    expect((await decide(staff, seen, 'approved')).body.code).toBe('stale_version');
    const { items } = (await user.get(`/tranches/${seen.id}/events`)).body;
    expect(items.map((event) => `${event.actor_role} ${event.to_status}`)).toEqual([
      'borrower submitted',
      'lender under_review',
      'lender returned',
      'co_applicant submitted',
      'lender under_review',
    ]);
    for (const party of [user, parent]) {
      expect((await inboxOf(party)).filter((alert) => alert.ref_id === seen.id)).toHaveLength(5);
    }
  });

  test('a Returned request stays on a dashboard until that customer dismisses it', async () => {
    const { id } = await at(['under_review', 'returned']);
    await user.post(`/tranches/${id}/dismiss`);
    expect((await loanOf(user, loanId)).returned_requests).toEqual([]);
    expect((await loanOf(parent, loanId)).returned_requests).toMatchObject([{ id, remark: 'A remark' }]);
  });

  test('the operator voids an approved request, and only that', async () => {
    const end = ({ id }) =>
      app.db.transaction((tx) => voidRequest(tx, id, 'The wire came back', app.clock.now()));
    await expect(end(await at([]))).rejects.toThrow('This request is Submitted');
    await end(await at(APPROVED));
    expect((await loanOf(user, loanId)).available_limit).toBe(3 * LAKH);
    expect((await inboxOf(user))[0].body).toContain('The wire came back');
  });

  test('the queue is soonest needed-by first', async () => {
    const ids = [
      (await at([], { needed_by: '2027-01-09' })).id,
      (await at([], { needed_by: '2027-01-08' })).id,
    ];
    const { items } = (await staff.get('/staff/tranches?status=submitted')).body;
    expect(items.map((item) => item.id).filter((id) => ids.includes(id))).toEqual([ids[1], ids[0]]);
    expect((await staff.get('/staff/tranches?status=')).body).toEqual(
      (await staff.get('/staff/tranches')).body,
    );
  });
});

describe('an Idempotency-Key', () => {
  const key = { 'idempotency-key': 'k1' };

  test('gets the first answer again, and 409 with another body', async () => {
    const create = (who, fields) => who.post(`/loans/${loanId}/tranches`, fields, key);
    const first = await create(user, FIELDS);
    expect(await create(user, FIELDS)).toMatchObject({ status: 201, body: first.body });
    expect((await create(user, { ...FIELDS, amount: 1 })).status).toBe(409);
    expect((await create(parent, FIELDS)).body.id).not.toBe(first.body.id);
    expect((await user.get(`/loans/${loanId}/tranches`)).body.items).toHaveLength(1);
  });

  test('is not spent by a refusal', async () => {
    expect((await trySubmit({ amount: 5 * LAKH }, key)).status).toBe(422);
    expect((await trySubmit({}, key)).status).toBe(200);
  });
});
