import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { events, lines } from '../import/book';
import { hasPostgres } from '../support/postgres';
import { lastAnswers, released, upgradeBook, type UpgradedBook } from './released-book';

const ACTIVE = Object.keys(lastAnswers).filter((number) => lastAnswers[number]!.loan.status === 'active');
const PREPAID = 50_000_00;

const toRupee = (paise: number) => Math.round(paise / 100) * 100;

/** These run in order, each on the book that the one before has left. */
describe.skipIf(!hasPostgres)('after the upgrade', () => {
  let book: UpgradedBook;
  beforeAll(async () => void (book = await upgradeBook()));
  afterAll(() => book.stop());

  async function readAll() {
    const read = async (number: string) => ({
      number,
      loan: await book.loan(number),
      rows: await book.rows(number),
    });
    return Promise.all(ACTIVE.map(read));
  }
  const fallenBy = <Row extends { due_date: string }>(rows: Row[], day: string) =>
    rows.filter((row) => row.due_date <= day);

  test('the old files change nothing', async () => {
    const versions = () =>
      book.query(
        ['customers', 'loans', 'account_events', 'loan_changes', 'given_schedules', 'alerts', 'tranches']
          .map((table) => `select '${table}', ctid::text, xmin::text from ${table}`)
          .join(' union all '),
      );
    const before = await versions();
    const { counts, problems } = await book.load(released.imports);
    expect(problems).toEqual([]);
    for (const count of Object.values(counts)) expect(count).toMatchObject({ added: 0, changed: 0 });
    expect(await versions()).toEqual(before);
  });

  test('a new rate leaves the past alone, and earns from its date', async () => {
    await book.goTo('2027-01-08');
    const before = await readAll();
    const changes = lines(
      'loan_number,effective_from,annual_rate',
      ...ACTIVE.map((n) => `${n},2027-01-08,15`),
    );
    expect((await book.load({ changes })).problems).toEqual([]);

    for (const [index, { number, loan, rows }] of (await readAll()).entries()) {
      const was = before[index]!;
      const fallen = fallenBy(was.rows, '2027-01-08');
      expect.soft(rows.slice(0, fallen.length), number).toEqual(fallen);
      const { outstanding_principal, overdue_amount, deferred_interest } = was.loan;
      expect
        .soft(loan, number)
        .toMatchObject({ annual_rate: '15', outstanding_principal, overdue_amount, deferred_interest });
      expect.soft(rows.at(-1)!.due_date, number).toBe(was.rows.at(-1)!.due_date);

      const [opening, whole] = rows.slice(fallen.length);
      expect.soft(whole!.interest, number).toBe(toRupee((opening!.closing_balance * 0.15) / 12));
      const first = rows.findIndex((row, place) => place > fallen.length && row.kind === 'emi');
      const balance = rows[first - 1]!.closing_balance + rows[first]!.joined;
      const emi = (balance * 0.0125) / (1 - 1.0125 ** (first - rows.length));
      expect.soft(Math.abs(rows[first]!.amount - emi), number).toBeLessThanOrEqual(100);
    }
  });

  test('a prepayment lowers the principal at once, and its correction brings every figure back', async () => {
    await book.goTo('2027-02-10');
    const before = await readAll();
    const prepayments = ACTIVE.map((number) => `${number},PRE-1,prepayment,2027-02-10,${PREPAID / 100},,`);
    expect((await book.load({ events: events(...prepayments) })).problems).toEqual([]);

    for (const [index, { number, loan, rows }] of (await readAll()).entries()) {
      const was = before[index]!;
      expect.soft(loan, number).toMatchObject({
        outstanding_principal: was.loan.outstanding_principal - PREPAID,
        payoff_amount: was.loan.payoff_amount - PREPAID,
        overdue_amount: was.loan.overdue_amount,
        emi: was.loan.emi,
      });
      expect.soft(fallenBy(rows, '2027-02-10'), number).toEqual(fallenBy(was.rows, '2027-02-10'));
      if (loan.emi) expect.soft(rows.length, number).toBeLessThan(was.rows.length);
    }

    const corrections = ACTIVE.map(
      (number) => `${number},UNDO-1,correction,2027-02-10,${PREPAID / 100},,PRE-1`,
    );
    expect((await book.load({ events: events(...corrections) })).problems).toEqual([]);
    for (const [index, { number, loan, rows }] of (await readAll()).entries()) {
      const { revision, updated_at, payments_counted_to, ...figures } = before[index]!.loan;
      expect.soft(loan, number).toMatchObject(figures);
      expect.soft(rows, number).toEqual(before[index]!.rows);
    }
  });

  const correct = (number: string, reverses: string, rupees: number) =>
    book.staff().post('/staff/account-events', {
      loan_id: lastAnswers[number]!.loan.id,
      kind: 'correction',
      date: '2027-02-10',
      amount: rupees * 100,
      reverses,
    });

  test('a correction undoes a stored payment, and a stored debit that named nothing', async () => {
    const { overdue_amount } = await book.loan('PLAIN');
    expect((await correct('PLAIN', 'P-2026-12-07', 33_214)).status).toBe(201);
    expect((await book.loan('PLAIN')).overdue_amount).toBe(overdue_amount + 33_214_00);

    expect((await book.loan('BARE-DEBIT')).unpaid_charges).toBe(33_214_00);
    expect((await correct('BARE-DEBIT', 'RET-12', 33_214)).status).toBe(201);
    expect((await book.loan('BARE-DEBIT')).unpaid_charges).toBe(0);
  });

  test('correcting stored payouts that were billed leaves the loan that never had them', async () => {
    const payouts = { 'UTR-STAFF': 200_000, 'UTR-FILE': 150_000, 'UTR-UNBILLED': 100_000 };
    for (const [utr, rupees] of Object.entries(payouts)) {
      expect((await correct('LATE-PAYOUTS', utr, rupees)).status).toBe(201);
    }
    const billed = async (number: string) =>
      (await book.rows(number)).map((row) => [row.due_date, row.interest, row.principal]);
    expect(await billed('LATE-PAYOUTS')).toEqual(await billed('PLAIN'));
  });

  test('a request that was approved before it is paid out', async () => {
    const staff = book.staff();
    const [{ id, version, amount }] = (await staff.get('/staff/tranches?status=approved')).body.items;
    const { disbursed_amount } = await book.loan('REQUESTS');
    const paid = { status: 'disbursed', version, utr: 'UTR-NEW', disbursed_on: '2027-02-10' };
    expect((await staff.post(`/staff/tranches/${id}/status`, paid)).status).toBe(200);
    expect((await book.loan('REQUESTS')).disbursed_amount).toBe(disbursed_amount + amount);
  });
});
