import { createHash, randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../src/app';
import { standInServices } from '../src/demo/stand-in';
import { migrationsFolder } from '../src/platform/paths';
import { fakeClock } from './support/app';

test('the requests of 0.1.0 get their numbers, keep their payouts, and show what they last sent', async () => {
  const [asha, loan, paid, draft, returned, edited] = Array.from({ length: 6 }, () => randomUUID());
  const [sentAt, answeredAt, later] = ['01:00', '02:00', '03:00'].map((time) => `'2027-01-05 ${time}Z'`);
  const request = (id, status, updatedAt, payout = 'null, null') => `(
    '${id}', '${loan}', '${asha}', 5000000, 'tuition', 'institution', 'Lakeshore', '44', '2027-02-01',
    '${status}', ${sentAt}, ${updatedAt}, ${payout})`;
  const moves = (id, answer) => `
    ('${id}', 'draft', 'submitted', 'borrower', ${sentAt}), ('${id}', 'submitted', '${answer}', 'lender', ${answeredAt})`;

  const client = await PGlite.create();
  const [first, ...rest] = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql.join('\n'));
  await client.exec(`${first};
    insert into customers (id, customer_id, name, mobile, type, created_at)
      values ('${asha}', '20000001', 'Asha', '9800000001', 'student', now());
    insert into sessions (token_hash, customer_id, device_id, last_seen)
      values ('${createHash('sha256').update('hers').digest('base64url')}', '${asha}', 'phone', '2027-01-06 06:25Z');
    insert into loans (id, loan_number, customer_id, product, security, sanctioned_amount, annual_rate, tenure_months,
        repayment_mode, due_day, schedule_memory, created_at, updated_at)
      values ('${loan}', 'L1', '${asha}', 'student_domestic', 'unsecured', 100000000, 12, 120, 'full_emi', 5,
        '{"rows":[],"prepayments":[],"recorded_late":[]}', now(), now());
    insert into account_events (loan_id, position, reference, kind, date, amount, narration, at) values
      ('${loan}', 0, 'N1', 'disbursement', '2027-01-05', 9000000, '', now()),
      ('${loan}', 1, 'N2', 'disbursement', '2027-01-05', 5000000, '', now());
    insert into tranches (id, loan_id, author_id, amount, purpose, payee_type, payee_name, payee_account_ref,
        needed_by, status, created_at, updated_at, utr, disbursed_on) values
      ${request(paid, 'disbursed', answeredAt, "'N2', '2027-01-05'")}, ${request(draft, 'draft', sentAt)},
      ${request(returned, 'returned', answeredAt)}, ${request(edited, 'returned', later)};
    insert into tranche_events (tranche_id, from_status, to_status, actor_role, at) values
      ${moves(paid, 'disbursed')}, ${moves(returned, 'returned')}, ${moves(edited, 'returned')};`);
  for (const migration of rest) await client.exec(migration);

  const database = { db: drizzle(client), listen: async () => undefined };
  const services = standInServices(database, fakeClock('2027-01-06T06:30:00Z'), {});
  const api = await buildApp(services, { checkReplies: true });
  onTestFinished(() => api.close().then(() => client.close()));
  const call = async (url, payload?) =>
    (
      await api.inject({
        method: payload ? 'POST' : 'GET',
        url,
        payload,
        headers: { authorization: 'Bearer hers' },
      })
    ).json();

  expect(await call(`/tranches/${paid}`)).toMatchObject({
    number: 'TR-1001',
    utr: 'N2',
    disbursed_on: '2027-01-05',
    disbursed_amount: 5000000,
  });
  expect(await call(`/tranches/${returned}`)).toMatchObject({
    number: 'TR-1002',
    events: [{ sent: { amount: 5000000, payee_account_ref: '44', files: [] } }, { sent: null }],
  });
  // Its edits have overwritten what it sent, so no copy is made up.
  expect(await call(`/tranches/${edited}`)).toMatchObject({
    number: 'TR-1003',
    events: [{ sent: null }, {}],
  });
  expect((await call(`/tranches/${draft}/submit`, { declaration: true, version: 1 })).number).toBe('TR-1004');
});
