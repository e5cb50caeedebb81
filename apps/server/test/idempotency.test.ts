import { createHash } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { forgetOldKeys } from '../src/platform/http/idempotency';
import { idempotencyKeys } from '../src/platform/tables';
import { startApp } from './support/app';

let app, staff;
beforeAll(async () => {
  app = await startApp();
  staff = await app.newUser({ role: 'staff' });
});
afterAll(() => app.stop());

const ID = '0b0f6f0e-6d0c-4c57-9d5c-0d6f6d0c4c57';
const AT = '2027-01-05T10:00:00.000Z';
const FORM = {
  amount: 10_000_000,
  purpose: 'tuition',
  payee_type: 'institution',
  payee_name: 'Lakeshore University',
  payee_account_ref: 'LSU-448120',
  needed_by: '2030-01-20',
};
/** Replies as version 0.1.0 stored them. */
const OLD_REQUEST = {
  ...{ id: ID, loan_id: ID, ...FORM, fee_currency: null, fee_foreign_amount: null, fx_rate: null },
  ...{ status: 'submitted', remark: null, utr: null, disbursed_on: null, version: 2 },
  ...{ created_at: AT, updated_at: AT, attachments: [], events: [] },
};
const POSTING = { loan_id: ID, kind: 'credit', amount: 500_000, date: '2027-01-05', reference: 'UPI1' };
const OLD_EVENT = { id: ID, ...POSTING, narration: '', reverses: null, at: AT };
const PAYOUT = { status: 'disbursed', version: 4, remark: 'Sent', utr: 'N1', disbursed_on: '2027-01-05' };

/** Stores a key with the fingerprint that version 0.1.0 gave it. */
function storeKey(key, url, body, reply, created_at = app.clock.now()) {
  const fingerprint = createHash('sha256')
    .update(JSON.stringify(['POST', url, body]))
    .digest('base64url');
  return app.db
    .insert(idempotencyKeys)
    .values({ customer_id: staff.id, key, fingerprint, reply, created_at });
}

test.each([
  [`/loans/${ID}/tranches`, FORM, 201, OLD_REQUEST],
  [`/tranches/${ID}/submit`, { declaration: true, version: 1 }, 200, OLD_REQUEST],
  [`/staff/tranches/${ID}/status`, PAYOUT, 200, OLD_REQUEST],
  ['/staff/account-events', POSTING, 201, OLD_EVENT],
])('a retry of POST %s across an upgrade gets the reply of that time', async (url, body, status, reply) => {
  await storeKey(url, url, body, reply);
  const again = await staff.post(url, body, { 'idempotency-key': url });
  expect([again.status, again.body]).toEqual([status, reply]);
});

test('a key is forgotten after 90 days', async () => {
  const daysAgo = (days) => new Date(app.clock.now().getTime() - days * 86_400_000);
  await storeKey('old', '/', {}, {}, daysAgo(91));
  await storeKey('recent', '/', {}, {}, daysAgo(89));
  await forgetOldKeys(app.services);
  const keys = (await app.db.select().from(idempotencyKeys)).map((row) => row.key);
  expect(keys).toContain('recent');
  expect(keys).not.toContain('old');
});
