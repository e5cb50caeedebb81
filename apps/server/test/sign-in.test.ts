import { DAY_MS, MINUTE_MS } from '@edloan/domain';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { clearOldSignIns } from '../src/modules/auth/expiry';
import { addStaff, liftLock, removeStaff } from '../src/modules/auth/operator';
import { randomCode } from '../src/modules/auth/codes';
import { networkOf } from '../src/platform/rate-limit';
import { startApp } from './support/app';

let app, customer, sent, channels;
let nextCode = () => '123456';
beforeAll(async () => {
  const sender = {
    send: async (to, code) => (sent.push({ mobile: to.mobile, code }), { channels, confirmed: true }),
  };
  app = await startApp({ sender, newCode: () => nextCode() });
});
afterAll(() => app.stop());
beforeEach(async () => {
  [sent, channels, nextCode] = [[], ['mobile'], () => '123456'];
  app.clock.set('2027-01-06T06:30:00Z');
  customer = await app.addCustomer();
});

const identify = (identifier = customer.customer_id) => app.visitor.post('/auth/identify', { identifier });
const challenge = async (identifier?: string) => (await identify(identifier)).body.challenge_id;
const verify = (challenge_id, code) => app.visitor.post('/auth/verify', { challenge_id, code });

describe('finding the customer', () => {
  test('an unknown identifier gets 404 and no code is sent', async () => {
    const { status, body } = await identify('9999999999');
    expect([status, body.message, sent]).toEqual([404, 'No customer record found; contact support.', []]);
  });

  test('a mobile, an e-mail and an ID work as people type them', async () => {
    await app.addCustomer({ customer_id: '000200000001', mobile: '9876543210', email: 'asha@example.org' });
    channels = ['mobile', 'email'];
    for (const typed of [
      '+91 98765-43210',
      '09876543210',
      '919876543210',
      ' ASHA@Example.org ',
      '000200000001',
    ]) {
      app.clock.advance(30_000);
      expect((await identify(typed)).body.sent_to, typed).toEqual(['••••••3210', 'a•••@example.org']);
    }
    expect((await identify('200000001')).status).toBe(404);
    expect((await identify('hello')).status).toBe(422);
  });

  test('a mobile of another country works as people type it, and gets the code', async () => {
    await app.addCustomer({ mobile: '+4915123456789' });
    for (const typed of ['+49 151 23456789', '0049 151 2345-6789', '+49 (0)151 23456789']) {
      app.clock.advance(30_000);
      expect((await identify(typed)).body.sent_to, typed).toEqual(['••••••6789']);
    }
    expect(sent.map(({ mobile }) => mobile)).toEqual(Array(3).fill('+4915123456789'));
    expect((await identify('+49 151 23456780')).status).toBe(404);
  });

  test('someone with only an e-mail signs in by it', async () => {
    await app.addCustomer({ mobile: null, email: 'lena@example.org' });
    channels = ['email'];
    const { challenge_id, sent_to } = (await identify('Lena@example.org')).body;
    expect(sent_to).toEqual(['l•••@example.org']);
    const { body } = await verify(challenge_id, '123456');
    expect(body.customer).toMatchObject({ mobile: null, email: 'l•••@example.org' });
  });

  test('when the readings find two customers, nothing is sent and nobody is named', async () => {
    await app.addCustomer({ customer_id: '9000000102', name: 'Elder' });
    await app.addCustomer({ mobile: '9000000102', name: 'Younger' });
    const { status, body } = await identify('9000000102');
    expect([status, sent]).toEqual([409, []]);
    expect(JSON.stringify(body)).not.toMatch(/Elder|Younger/);
  });
});

describe('the code', () => {
  test('is six random digits, works once, and is stored only hashed, like the token', async () => {
    nextCode = randomCode;
    const id = await challenge();
    const [{ code }] = sent;
    const waiting = JSON.stringify(await app.db.execute(sql`select * from sign_in_codes`));
    const { body } = await verify(id, code);
    expect(code).toMatch(/^\d{6}$/);
    expect(body).toMatchObject({ role: 'borrower', customer: { id: customer.id } });
    expect((await verify(id, code)).status).toBe(422);
    const stored = waiting + JSON.stringify(await app.db.execute(sql`select * from sessions`));
    for (const secret of [`"${code}"`, id, body.token]) expect(stored).not.toContain(secret);
  });

  test('lasts five minutes', async () => {
    const first = await challenge();
    app.clock.advance(5 * MINUTE_MS);
    expect((await verify(first, '123456')).body.code).toBe('code_expired');
    const second = await challenge();
    app.clock.advance(5 * MINUTE_MS - 1);
    expect((await verify(second, '123 456')).status).toBe(200);
  });

  test('can be sent again after 30 s, which ends the old one', async () => {
    const first = await challenge();
    app.clock.advance(29_000);
    expect(await identify()).toMatchObject({ status: 429, body: { retry_after_seconds: 1 } });
    app.clock.advance(1000);
    const second = await challenge();
    expect((await verify(first, '123456')).status).toBe(422);
    expect((await verify(second, '123456')).status).toBe(200);
  });

  test('if no channel takes it, the user is told and the one before still works', async () => {
    const first = await challenge();
    app.clock.advance(30_000);
    channels = [];
    expect(await identify()).toMatchObject({ status: 503, body: { code: 'code_not_sent' } });
    expect((await verify(first, '123456')).status).toBe(200);
  });

  test('is sent to one customer at most 20 times an hour', async () => {
    for (let count = 0; count < 21; count++) {
      expect((await identify()).status).toBe(count < 20 ? 200 : 429);
      app.clock.advance(30_000);
    }
  });
});

test('the limit by address takes an IPv6 /64 as one, and an IPv4 address however it is written', () => {
  const addresses = [
    '2001:db8:1:2::1',
    '2001:db8:1:2:a::',
    '2001:db8:1:3::1',
    '192.0.2.1',
    '::ffff:192.0.2.1',
    '192.0.2.2',
  ];
  const networks = addresses.map(networkOf);
  expect(networks.map((network) => networks.indexOf(network))).toEqual([0, 0, 2, 3, 3, 5]);
});

describe('wrong tries', () => {
  async function failFiveTimes() {
    const id = await challenge();
    for (let count = 0; count < 4; count++) expect((await verify(id, '000000')).status).toBe(422);
    return verify(id, '000000');
  }

  test('count across resends and identifiers, and the fifth locks for 15 minutes', async () => {
    const first = await challenge();
    for (let count = 0; count < 3; count++) await verify(first, '000000');
    app.clock.advance(30_000);
    const second = await challenge(customer.mobile);
    expect((await verify(second, '000000')).body.message).toBe('That code is wrong. 1 try left');
    expect(await verify(second, '000000')).toMatchObject({ status: 423, body: { retry_after_seconds: 900 } });
    expect((await verify(second, '123456')).status).toBe(423);
    app.clock.advance(15 * MINUTE_MS - 1);
    expect((await identify()).status).toBe(423);
    app.clock.advance(1);
    expect((await verify(await challenge(), '123456')).status).toBe(200);
  });

  test('made all at once are each counted', async () => {
    const id = await challenge();
    const replies = await Promise.all(Array.from({ length: 12 }, () => verify(id, '000000')));
    expect(replies.filter((reply) => reply.status === 422)).toHaveLength(4);
  });

  test('twenty in a day lock until midnight in India, or until the operator unlocks', async () => {
    for (let round = 0; round < 4; round++) {
      expect((await failFiveTimes()).status).toBe(423);
      app.clock.advance(15 * MINUTE_MS);
    }
    expect((await identify()).body.retry_after_seconds).toBe(11 * 3600);
    await liftLock(app.db, customer.customer_id);
    expect((await verify(await challenge(), '123456')).status).toBe(200);
  });
});

describe.each([
  ['a year', 365 * DAY_MS],
  ['five hours', 300 * MINUTE_MS],
])('once a clock that was %s ahead is put right', (_, error) => {
  beforeEach(() => app.clock.advance(error));
  const putRight = () => app.clock.set('2027-01-06T06:30:00Z');

  test('a lock, a wait and a spent allowance from then hold nobody up', async () => {
    for (let count = 0; count < 19; count++) await app.signIn(customer.customer_id);
    const id = await challenge();
    for (let count = 0; count < 5; count++) await verify(id, '000000');
    expect((await identify()).status).toBe(423);
    putRight();
    expect((await verify(await challenge(), '123456')).status).toBe(200);
  });

  test('a session and a code from then are dead, and stay so when that time comes', async () => {
    const user = await app.signIn(customer.customer_id);
    const id = await challenge();
    const statuses = async () => [(await user.get('/me')).status, (await verify(id, '123456')).status];
    putRight();
    expect(await statuses()).toEqual([401, 422]);
    await clearOldSignIns(app.db, app.clock.now());
    app.clock.advance(error);
    expect(await statuses()).toEqual([401, 422]);
  });
});

describe('a session', () => {
  test('ends after 15 idle minutes, and lasts while it is used', async () => {
    const user = await app.signIn(customer.customer_id);
    for (let round = 0; round < 3; round++) {
      app.clock.advance(15 * MINUTE_MS - 1);
      expect((await user.get('/me')).status).toBe(200);
    }
    app.clock.advance(15 * MINUTE_MS);
    expect((await user.get('/me')).status).toBe(401);
  });

  test('is not kept alive by polling or the live feed', async () => {
    const user = await app.signIn(customer.customer_id);
    app.clock.advance(10 * MINUTE_MS);
    expect((await user.get('/live')).status).toBe(200);
    expect((await user.get('/loans', undefined, { 'x-idle-ms': 9 * MINUTE_MS })).status).toBe(200);
    app.clock.advance(6 * MINUTE_MS - 1);
    expect((await user.get('/live')).status).toBe(200);
    app.clock.advance(1);
    expect((await user.get('/live')).status).toBe(401);
  });

  test('ends at sign-out', async () => {
    const user = await app.signIn(customer.customer_id);
    await user.post('/auth/logout', undefined, { 'content-type': 'application/json' });
    const { status, body } = await user.get('/me');
    expect([status, body.erase]).toEqual([401, undefined]);
  });

  test('of staff ends when they are removed, and they cannot sign in again', async () => {
    await addStaff(
      app.db,
      { customer_id: '90000009', name: 'Officer', mobile: '9000090009', email: null },
      app.clock.now(),
    );
    const staff = await app.signIn('90000009');
    expect((await staff.get('/staff/tranches')).status).toBe(200);
    await removeStaff(app.db, '90000009');
    expect(await staff.get('/staff/tranches')).toMatchObject({
      status: 401,
      body: { erase: 'staff_account_changed' },
    });
    expect((await identify('90000009')).status).toBe(404);
  });
});
