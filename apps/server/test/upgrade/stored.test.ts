import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { hasPostgres } from '../support/postgres';
import {
  LAST_DAY,
  lastAnswers,
  released,
  upgradeBook,
  type Answer,
  type UpgradedBook,
} from './released-book';

/** The lender's rows printed only the interest that they asked for, and 0.1.0 left the rest out until it joined. */
const UNDERSTATED = ['ROWS-DEFERRAL-UNPRINTED', 'ROWS-UNPRINTED-REWORKED'];
const isClosed = ({ loan }: Answer) => loan.status === 'closed';

/** A statement's balance at the end of each day that has a line. */
const dailyBalances = ({ lines }: Pick<Answer['statement'], 'lines'>) =>
  Object.fromEntries(lines.map(({ date, balance }) => [date, balance]));

describe.skipIf(!hasPostgres)('a database that 0.1.0 wrote', () => {
  let book: UpgradedBook;
  beforeAll(async () => void (book = await upgradeBook()));
  afterAll(() => book.stop());

  describe("a borrower's session goes on", () => {
    const call = (url: string, payload?: object, headers = {}) =>
      book.app.api.inject({
        method: payload ? 'POST' : 'GET',
        url,
        payload,
        headers: { authorization: `Bearer ${released.token}`, ...headers },
      });

    test('with her requests, timelines, alerts, settings, activity and documents', async () => {
      const added = new Set<string>();
      // A timeline now also tells of a cancelled payout.
      const isOld = (item: { kind?: string; id: string }) =>
        item.kind !== 'payout_cancelled' || !added.add(item.id);
      for (const [url, reply] of Object.entries(released.calls)) {
        const { body } = await call(url);
        const known = JSON.parse(body, (_, value) => (Array.isArray(value) ? value.filter(isOld) : value));
        expect.soft(known, url).toMatchObject(reply);
      }
      expect(added.size).toBe(1);
    });

    test('with every attachment', async () => {
      const attachments = await book.query('select id, file_key from attachments');
      expect(attachments).toHaveLength(9);
      for (const { id, file_key } of attachments) {
        const bytes = Buffer.from(released.files[file_key]!, 'latin1');
        await book.app.services.files.put(file_key, {
          content: [bytes],
          size: bytes.length,
          mime: 'application/pdf',
        });
        expect((await call(`/attachments/${id}/file`)).rawPayload).toEqual(bytes);
      }
    });

    test('and a submit that she sends again gets its first answer', async () => {
      const { url, body, key, reply } = released.retry;
      expect((await call(url, body, { 'idempotency-key': key })).json()).toEqual(reply);
    });
  });

  describe.each(Object.entries(released.days))('on %s', (day, answers) => {
    beforeAll(() => book.goTo(day));

    test('open loans have the same figures, rows and statements', async () => {
      for (const [number, was] of Object.entries(answers).filter(([, was]) => !isClosed(was))) {
        const loan = await book.loan(number);
        const putRight = UNDERSTATED.includes(number)
          ? loan.deferred_interest - was.loan.deferred_interest
          : 0;
        expect.soft(loan, number).toMatchObject({
          ...was.loan,
          deferred_interest: was.loan.deferred_interest + putRight,
        });
        expect.soft(await book.schedule(number), number).toMatchObject(was.schedule);

        const statement = await book.statement(number, was.statement);
        expect.soft(statement.closing, number).toBe(was.statement.closing + putRight);
        expect.soft(statement.interestPaid, number).toBe(was.statement.interestPaid);
        if (UNDERSTATED.includes(number)) continue;
        expect.soft(statement.opening, number).toBe(was.statement.opening);
        expect.soft(dailyBalances(statement), number).toEqual(dailyBalances(was.statement));
      }
    });

    test('closed loans keep their rows, gain a closing row, and still owe nothing', async () => {
      for (const [number, was] of Object.entries(answers).filter(([, was]) => isClosed(was))) {
        const rows = await book.rows(number);
        const closing = rows.pop()!;
        const uncovered = (seq: number) => number === 'CLOSED-UNPAID' && seq > 4;
        expect(rows, number).toMatchObject(
          was.schedule.items.map((row) =>
            uncovered(row.seq) ? { ...row, status: 'settled', paid_amount: 0, paid_on: null } : row,
          ),
        );
        const balance = rows.at(-1)?.closing_balance ?? was.loan.disbursed_amount;
        expect(closing).toMatchObject({
          kind: 'closing',
          principal: balance + closing.joined,
          closing_balance: 0,
        });
        expect(await book.loan(number), number).toMatchObject({
          ...was.loan,
          interest_paid: was.loan.interest_paid + Math.min(closing.interest, closing.paid_amount),
          principal_paid: was.loan.principal_paid + closing.joined,
          deferred_joined: was.loan.deferred_joined + closing.joined,
        });
        const { opening, closing: owed } = was.statement;
        expect(await book.statement(number, was.statement), number).toMatchObject({ opening, closing: owed });
      }
    });
  });

  test('deferred interest that no row printed is what the same loan shows where its rows print it', async () => {
    await book.goTo(LAST_DAY);
    const printed = lastAnswers['ROWS-DEFERRAL-PRINTED']!.loan.deferred_interest;
    const { deferred_interest } = await book.loan('ROWS-DEFERRAL-UNPRINTED');
    expect(Math.abs(deferred_interest / printed - 1)).toBeLessThan(0.01);
  });

  test.each(UNDERSTATED)('%s defers just what is then capitalised', async (number) => {
    await book.goTo('2027-03-04');
    const lastStudyRow = (await book.rows(number)).find((row) => row.due_date === '2027-03-05')!;
    const { joined } = lastAnswers[number]!.schedule.items.find((row) => row.joined > 0)!;
    expect((await book.loan(number)).deferred_interest + lastStudyRow.deferred).toBe(joined);
  });
});
