import { CRORE, DAY_MS, LAKH, RUPEE } from '@edloan/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { removeOldDocuments } from '../src/modules/documents/expiry';
import { printJobFor } from '../src/modules/documents/print-job';
import { writeAmendment } from '../src/modules/loans/write';
import { lockLoan, OPERATOR, findLoan } from '../src/modules/loans/access';
import { openWorkerPool } from '../src/platform/worker-pool';
import { multipart, PDF, startApp, type TestApp, type TestUser } from './support/app';
import { pagesOf } from './support/pdf-text';

let app: TestApp;
let staff: TestUser;
beforeAll(async () => {
  app = await startApp();
  staff = await app.newUser({ role: 'staff' });
});
afterAll(() => app.stop());

const SCHEDULE = { kind: 'amortisation' };
const EMI = 28_694 * RUPEE;
const statement = (period_from: string, period_to: string) => ({ kind: 'statement', period_from, period_to });

/** ₹20 lakh at 12% over 120 months unless told, paid out on a due day, so that the first month is whole. */
async function drawnLoan({ name = 'Asha Verma', amount = 20 * LAKH, terms = {}, details = {} } = {}) {
  const user = await app.newUser({ name });
  const id = await app.addLoan(user, { sanctioned_amount: amount, ...terms }, details);
  const load = (amendment: object) =>
    app.db.transaction(async (tx) =>
      writeAmendment(
        tx,
        await lockLoan(tx, OPERATOR, id, 'decide'),
        { source: 'import', ...amendment },
        app.clock.now(),
      ),
    );
  let count = 0;
  const post = (kind: string, date: string, amount: number, more = {}) =>
    load({
      events: [{ kind, date, amount, reference: `R${++count}`, narration: '', reverses: null, ...more }],
    });
  await post('disbursement', '2026-09-05', amount, { reference: 'UTR1' });
  const ask = (body: object, headers = {}) => user.post(`/loans/${id}/documents`, body, headers);
  async function read(body: object) {
    const made = await ask(body);
    expect(made.status, made.body.message).toBe(201);
    return pagesOf((await user.get(`/documents/${made.body.id}/file`)).bytes);
  }
  return { id, user, load, post, ask, read };
}

/** Two instalments and ₹2 lakh prepaid, one charge waived and one cancelled, and the lender's balance ₹1,000 higher. */
async function eventfulLoan() {
  const parent = await app.addCustomer({ name: 'Mohan Verma' });
  const loan = await drawnLoan({ details: { co_applicant_id: parent.id } });
  await loan.post('credit', '2026-10-05', EMI, { reference: 'MANDATE', narration: 'October' });
  await loan.post('prepayment', '2026-10-05', 2 * LAKH);
  await loan.post('charge', '2026-10-10', 500 * RUPEE);
  await loan.post('waiver', '2026-10-11', 500 * RUPEE);
  await loan.post('charge', '2026-10-12', 700 * RUPEE, { reference: 'FEE' });
  await loan.post('correction', '2026-10-13', 700 * RUPEE, { reverses: 'FEE' });
  await loan.post('credit', '2026-11-05', EMI, { reference: 'MANDATE', narration: 'November' });
  await loan.load({ balance: { as_of: '2026-11-30', outstanding_principal: 17_81_525 * RUPEE } });
  return loan;
}

describe('the amortisation schedule', () => {
  test('prints the worked example, row by row, with its totals', async () => {
    const loan = await drawnLoan();
    await loan.post('credit', '2026-10-05', EMI);
    const text = (await loan.read(SCHEDULE)).join(' ');

    expect(text).toContain(
      '₹20,00,000 paid out on 5 Sep 2026 1 5 Oct 2026 ₹28,694 ₹20,000 ₹8,694 ₹19,91,306 Paid',
    );
    expect(text).toContain('2 5 Nov 2026 ₹28,694 ₹19,913 ₹8,781 ₹19,82,525 Overdue');
    expect(text).toMatch(/120 5 Sep 2036 ₹28,746 \S+ \S+ ₹0 Due/);
    expect(text).toContain('Total ₹34,43,332 ₹14,43,332 ₹20,00,000');
  });

  test('has all 204 rows of a ₹10 crore loan, under a header on each numbered page', async () => {
    const loan = await drawnLoan({ amount: 10 * CRORE, terms: { tenure_months: 204 } });
    const pages = await loan.read(SCHEDULE);

    expect(pages.length).toBeGreaterThan(3);
    pages.forEach((page, index) => {
      expect(page).toContain('No. Due date Instalment Interest Principal Balance Status');
      expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
    });
    const numbers = [...pages.join(' ').matchAll(/(\d+) 5 \w{3} \d{4} ₹/g)].map((row) => Number(row[1]));
    expect(numbers).toEqual(Array.from({ length: 204 }, (_, index) => index + 1));
    expect(pages[0]).toContain('Sanctioned ₹10,00,00,000');
  });

  test('explains deferred interest where it joins the principal', async () => {
    const terms = {
      repayment_mode: 'partial_interest',
      partial_amount: 5000 * RUPEE,
      moratorium_end: '2027-03-05',
    };
    const text = (await (await drawnLoan({ terms })).read(SCHEDULE)).join(' ');
    // Six months of ₹20,000, less ₹5,000 paid in each.
    expect(text).toContain(
      '6 5 Mar 2027 ₹5,000 ₹5,000 ₹0 ₹15,000 ₹20,00,000 Due + ₹90,000 of deferred interest joins the principal 7 5 Apr 2027',
    );
    expect(text).toContain('₹20,00,000 paid out + ₹90,000 of capitalised interest = ₹20,90,000 of principal');
  });

  test("shows a prepayment and the lender's adjustment, marks estimates, and adds up", async () => {
    const text = (await (await eventfulLoan()).read(SCHEDULE)).join(' ');
    expect(text).toContain(
      "₹19,91,306 Paid − ₹2,00,000 prepaid on 5 Oct 2026 2 5 Nov 2026 ₹28,694 ₹17,913 ₹10,781 ₹17,80,525 Paid + ₹1,000 to agree with the lender's balance 3* 5 Dec 2026",
    );
    expect(text).toContain('₹20,00,000 paid out − ₹2,00,000 prepaid + ₹1,000 of adjustments = ₹18,01,000');
    expect(text).toContain('* An estimate');
  });

  test('ends a closed loan on its closing row', async () => {
    const loan = await drawnLoan();
    await loan.post('credit', '2026-10-05', EMI);
    await loan.load({ closed: true, balance: { as_of: '2026-10-05' } });
    expect((await loan.read(SCHEDULE))[0]).toMatch(
      /The loan closed\..* ₹0 Settled Total ₹20,20,000 ₹20,000 ₹20,00,000/,
    );
  });
});

describe('a statement', () => {
  test('adds up from its opening to its closing balance, which opens the next', async () => {
    const loan = await drawnLoan();
    await loan.post('credit', '2026-10-05', EMI);
    await loan.post('credit', '2026-11-05', EMI, { reference: 'NOV', narration: 'NACH' });
    await loan.post('credit', '2026-12-05', EMI, { reference: 'DEC' });
    await loan.post('debit', '2026-12-07', EMI, { reverses: 'DEC' });
    await loan.post('charge', '2026-12-07', 59_050);
    const [page] = await loan.read(statement('2026-11-01', '2026-12-31'));

    for (const line of [
      '1 Nov 2026 to 31 Dec 2026',
      'Opening balance ₹19,91,306',
      '+ Money paid out ₹0',
      '+ Interest fallen due ₹39,738',
      '+ Charges ₹590.50',
      '+ Bounced payments and other debits ₹28,694',
      '− Payments and other credits ₹57,388',
      '= Closing balance ₹20,02,940.50',
      'Interest paid in this period ₹19,913',
      '5 Nov 2026 Payment received · NACH · Ref. NOV ₹28,694 ₹19,82,525',
      'Totals and closing balance ₹69,022.50 ₹57,388 ₹20,02,940.50',
    ]) {
      expect(page).toContain(line);
    }
    const [next] = await loan.read(statement('2027-01-01', '2027-01-04'));
    expect(next).toContain('Opening balance ₹20,02,940.50 There were no entries in this period.');
  });

  test('names both parties, and has every kind of entry in its lines and its totals', async () => {
    const [page] = await (await eventfulLoan()).read(statement('2026-10-01', '2026-11-30'));
    for (const line of [
      'Borrower Asha Verma',
      'Co-applicant Mohan Verma',
      '+ Interest fallen due ₹37,913 + Charges ₹1,200 − Payments and other credits ₹57,388',
      "− Prepayments ₹2,00,000 − Waivers ₹500 − Corrections ₹700 + Adjustments to the lender's balance ₹1,000",
      '= Closing balance ₹17,81,525',
      'Interest rate on 30 Nov 2026 12% a year EMI on 30 Nov 2026 ₹28,694',
      // ₹17,81,525 at 1% a month takes 97.5 payments of ₹28,694.
      'Instalments after 30 Nov 2026 98',
      'Interest paid in this period ₹37,913 Principal paid in this period ₹2,19,475',
      'October · Ref. MANDATE',
      'November · Ref. MANDATE',
      'Totals and closing balance ₹40,113 ₹2,58,588 ₹17,81,525',
    ]) {
      expect(page).toContain(line);
    }
  });

  test('keeps every word of long narrations, and repeats its header', async () => {
    const loan = await drawnLoan();
    const narration = `${'a long remark\n'.repeat(15)}${'W'.repeat(80)} end`;
    for (let count = 0; count < 12; count += 1) await loan.post('charge', '2026-12-01', RUPEE, { narration });
    const pages = await loan.read(statement('2026-12-01', '2026-12-31'));

    expect(pages.length).toBeGreaterThan(1);
    for (const page of pages) expect(page).toContain('Date Details Debit Credit Balance');
    expect(pages.join('').replaceAll(' ', '').split(narration.replace(/\s/g, ''))).toHaveLength(13);
  });

  test('prints Devanagari and accented names, and an accent spoils no later document', async () => {
    const [mixed] = await (
      await drawnLoan({ name: 'रोहन राव/Zoe\u0308 Ýves/किरण' })
    ).read(statement('2026-12-01', '2026-12-31'));
    // Shaped text has the vowel sign ि before its consonant, even in a word that starts in Latin.
    expect(mixed!.replaceAll(' ', '')).toContain('रोहनराव/ZoëÝves/िकरण');
    const [plain] = await (await drawnLoan({ name: 'Yash' })).read(SCHEDULE);
    expect(plain).toContain('Borrower Yash');
  });

  test('lists at most 1,000 entries, and says to shorten the period', async () => {
    const loan = await drawnLoan();
    const events = Array.from({ length: 1001 }, (_, index) => ({
      reference: `FEE${index}`,
      kind: 'charge' as const,
      date: index ? '2026-12-02' : '2026-12-01',
      amount: RUPEE,
      narration: '',
      reverses: null,
    }));
    await loan.load({ events });

    expect(await loan.ask(statement('2026-12-01', '2026-12-31'))).toMatchObject({
      status: 422,
      body: { fields: { period_to: expect.stringContaining('these dates have 1001') } },
    });
    expect((await loan.ask(statement('2026-12-02', '2026-12-31'))).status).toBe(201);
  });

  test.each([
    ['2025-12-01', '2026-12-31', 'period_to', 'A statement can cover at most 12 months'],
    ['2026-12-01', '2027-01-07', 'period_to', 'The end date cannot be in the future'],
    ['2026-12-02', '2026-12-01', 'period_from', 'The start date must be on or before the end date'],
    [null, '2026-12-01', 'period_from', 'Give the start date of the statement'],
  ])('from %s to %s is refused', async (from, to, field, message) => {
    const refused = await (await drawnLoan()).ask(statement(from!, to));
    expect(refused).toMatchObject({ status: 422, body: { fields: { [field]: message } } });
  });
});

describe('making documents', () => {
  test('a loan with nothing disbursed is told why it has none', async () => {
    const user = await app.newUser();
    const id = await app.addLoan(user);
    for (const body of [SCHEDULE, statement('2026-12-01', '2026-12-31')]) {
      const refused = await user.post(`/loans/${id}/documents`, body);
      expect(refused).toMatchObject({ status: 422, body: { code: 'no_schedule' } });
    }
  });

  test('a repeat under one key makes one document, which only the parties and staff can reach', async () => {
    const loan = await drawnLoan();
    const ask = () => loan.ask(statement('2025-04-01', '2026-03-31'), { 'idempotency-key': 'once' });
    const { body: document } = await ask();
    expect((await ask()).body).toEqual(document);
    expect((await loan.user.get(`/loans/${loan.id}/documents`)).body.items).toEqual([document]);

    const file = `/documents/${document.id}/file`;
    expect((await staff.get(file)).headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment; filename="Statement 1 Apr 2025 to 31 Mar 2026.pdf"',
    });
    const stranger = await app.newUser();
    expect((await stranger.get(file)).status).toBe(404);
    expect((await stranger.get(`/loans/${loan.id}/documents`)).status).toBe(404);
    expect((await stranger.post(`/loans/${loan.id}/documents`, SCHEDULE)).status).toBe(404);
  });

  test("only a loan's newest 50 are kept", async () => {
    const { id, user, ask } = await drawnLoan({ terms: { tenure_months: 1 } });
    const made = [];
    for (let count = 0; count < 51; count += 1) made.push((await ask(SCHEDULE)).body);
    expect((await user.get(`/loans/${id}/documents`)).body.items).toEqual(made.slice(1).reverse());
    await expect(app.services.files.read(made[0].file_key)).rejects.toThrow();
  });

  test('users take turns at the printer, each up to a limit, and it outlives a fault', async () => {
    const record = await findLoan(app.db, OPERATOR, (await drawnLoan({ terms: { tenure_months: 2 } })).id);
    const job = await printJobFor(app.services, record, null, app.clock.now());
    const printer = openWorkerPool('pdf', 'documents');
    const finished: string[] = [];
    const print = (user: string, asked: object = job) =>
      printer.run(user, asked).then(() => finished.push(user));
    const greedy = [print('greedy', {}), ...Array.from({ length: 16 }, () => print('greedy'))];
    const [other, faulty, ...rest] = await Promise.allSettled([print('other'), ...greedy]);
    await printer.close();

    expect(faulty).toMatchObject({ reason: { name: 'TypeError' } });
    expect(rest.pop()).toMatchObject({
      reason: { message: expect.stringContaining('16 documents waiting') },
    });
    expect([other!.status, ...finished]).toEqual(['fulfilled', 'other', ...Array(15).fill('greedy')]);
  });
});

describe('publishing a statement', () => {
  const form = (loan_id: string, bytes: Buffer = PDF, fields = {}) =>
    multipart(bytes, 'any.pdf', { loan_id, period_from: '2025-04-01', period_to: '2026-03-31', ...fields });

  test('lists it apart from generated ones, serves its bytes and alerts the borrower once', async () => {
    const { id, user, ask } = await drawnLoan();
    await ask(SCHEDULE);
    const before = (await user.get(`/loans/${id}`)).body.revision;
    const publish = () => staff.post('/staff/documents', form(id), { 'idempotency-key': id });
    const { status, body: document } = await publish();
    await publish();

    expect([status, document.kind, document.published]).toEqual([201, 'statement', true]);
    expect((await user.get(`/loans/${id}/documents?published=true`)).body.items).toEqual([document]);
    expect((await user.get(`/documents/${document.id}/file`)).bytes).toEqual(PDF);
    expect((await user.get(`/loans/${id}`)).body.revision).toBe(before + 1);
    const alerts = (await user.get('/alerts')).body.items.filter((alert) => alert.title === 'New statement');
    expect(alerts).toMatchObject([{ kind: 'activity', loan_id: id, ref_id: document.id }]);
  });

  test('withdrawing it takes away the file and its alert, and nothing else', async () => {
    const { id, user, ask } = await drawnLoan();
    const generated = (await ask(SCHEDULE)).body;
    const publish = async () => (await staff.post('/staff/documents', form(id))).body;
    const [kept, mistaken] = [await publish(), await publish()];
    const before = (await user.get(`/loans/${id}`)).body.revision;
    const withdraw = (document) => staff.delete(`/staff/documents/${document.id}`);

    expect((await withdraw(mistaken)).status).toBe(200);
    expect([(await withdraw(mistaken)).status, (await withdraw(generated)).status]).toEqual([404, 404]);
    expect((await user.get(`/loans/${id}/documents`)).body.items).toEqual([kept, generated]);
    expect((await user.get(`/documents/${mistaken.id}/file`)).status).toBe(404);
    await expect(app.services.files.read(mistaken.file_key)).rejects.toThrow();
    const alerts = (await user.get('/alerts')).body.items.filter((alert) => alert.title === 'New statement');
    expect(alerts).toMatchObject([{ ref_id: kept.id }]);
    expect((await user.get(`/loans/${id}`)).body.revision).toBe(before + 1);
  });

  test('an officer cannot withdraw one from a loan that he is party to', async () => {
    const officer = await app.newUser({ role: 'staff' });
    const { body } = await staff.post('/staff/documents', form(await app.addLoan(officer)));
    expect((await officer.delete(`/staff/documents/${body.id}`)).status).toBe(403);
  });

  test('keeps it when generated documents are removed, after 30 days', async () => {
    const { id, user, ask } = await drawnLoan();
    const made = (await ask(SCHEDULE)).body;
    const published = (await staff.post('/staff/documents', form(id))).body;
    async function leftAfter(ms: number) {
      const clock = { now: () => new Date(app.clock.now().getTime() + ms) };
      await removeOldDocuments({ ...app.services, clock });
      return (await user.get(`/loans/${id}/documents`)).body.items;
    }

    expect(await leftAfter(30 * DAY_MS)).toEqual([published, made]);
    expect(await leftAfter(30 * DAY_MS + 1)).toEqual([published]);
    await expect(app.services.files.read(made.file_key)).rejects.toThrow();
    expect((await user.get(`/documents/${published.id}/file`)).bytes).toEqual(PDF);
  });

  test('refuses borrowers, a party to the loan, other file types and bad fields', async () => {
    const { id, user } = await drawnLoan();
    const own = await app.addLoan(staff);
    const jpeg = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');
    const publish = (body: FormData) => staff.post('/staff/documents', body);

    expect((await user.post('/staff/documents', form(id))).status).toBe(403);
    expect((await publish(form(own))).status).toBe(403);
    for (const bytes of [jpeg, Buffer.from('<html>')]) {
      expect(await publish(form(id, bytes))).toMatchObject({
        status: 415,
        body: { message: 'A statement must be a PDF' },
      });
    }
    expect((await publish(form(id, PDF.subarray(0, 600)))).body.code).toBe('damaged_pdf');
    expect((await publish(form('nope'))).body.fields).toHaveProperty('loan_id');
    expect((await publish(form(id, PDF, { period_to: '2026-04-01' }))).body.fields).toHaveProperty(
      'period_to',
    );
    expect((await user.get(`/loans/${id}/documents`)).body.items).toEqual([]);
  });
});
