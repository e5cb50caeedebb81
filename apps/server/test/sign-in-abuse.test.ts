import { MINUTE_MS } from '@edloan/domain';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { liftLock } from '../src/modules/auth/operator';
import { startApp } from './support/app';

let app, customer;
beforeAll(async () => {
  app = await startApp({}, { codesPerHour: 520 });
  await app.db.execute(sql`
    insert into customers (customer_id, name, mobile, type, created_at)
    select 40000000 + n, 'Student', 9700000000 + n, 'student', now() from generate_series(0, 599) as n`);
});
afterAll(() => app.stop());
beforeEach(async () => {
  app.clock.advance(24 * 60 * MINUTE_MS);
  customer = await app.addCustomer();
});

/** These addresses are only text in the header that a proxy on this machine would add. */
function device(id?: string, address = '192.0.2.1') {
  const headers = { 'x-forwarded-for': address, ...(id && { 'x-device-id': id }) };
  const identify = (identifier = customer.customer_id) =>
    app.visitor.post('/auth/identify', { identifier }, headers);
  const verify = ({ body: { challenge_id } }, code = '123456') =>
    app.visitor.post('/auth/verify', { challenge_id, code }, headers);
  async function failFiveTimes() {
    const sent = await identify();
    for (let count = 0; count < 4; count++) await verify(sent, '000000');
    return verify(sent, '000000');
  }
  return { identify, verify, failFiveTimes, signIn: async () => verify(await identify()) };
}

async function knownDevice(id = 'her-phone') {
  const phone = device(id);
  expect((await phone.signIn()).status).toBe(200);
  return phone;
}

const students = (count: number, from = 0) =>
  Array.from({ length: count }, (_, index) => String(40_000_000 + from + index));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

async function inBatches(items, call) {
  const replies = [];
  for (let at = 0; at < items.length; at += 20)
    replies.push(...(await Promise.all(items.slice(at, at + 20).map(call))));
  return replies;
}

describe('a device on which she has signed in', () => {
  test('is not locked out by a stranger, whatever device ids he makes up', async () => {
    const phone = await knownDevice();
    const waiting = await phone.identify();
    expect((await device('made-up').failFiveTimes()).status).toBe(423);
    expect((await device('made-up-too').identify()).status).toBe(423);
    expect((await device().identify()).status).toBe(423);
    expect((await phone.verify(waiting)).status).toBe(200);
    expect((await phone.signIn()).status).toBe(200);
  });

  test('gets a code when a stranger has had all 20 of the hour, and has just asked', async () => {
    const phone = await knownDevice();
    for (let count = 1; count < 20; count++) {
      app.clock.advance(30_000);
      expect((await device(`made-up-${count}`).identify()).status).toBe(200);
    }
    expect((await phone.signIn()).status).toBe(200);
    app.clock.advance(30_000);
    expect((await device('made-up').identify()).body.message).toMatch(/^Too many codes sent/);
  });

  test('has a lock of its own, which leaves her other devices alone and which the operator can lift', async () => {
    const [phone, tablet] = [await knownDevice(), await knownDevice('her-tablet')];
    expect((await phone.failFiveTimes()).status).toBe(423);
    expect((await tablet.signIn()).status).toBe(200);
    expect((await phone.identify()).status).toBe(423);
    await liftLock(app.db, customer.customer_id);
    expect((await phone.signIn()).status).toBe(200);
  });

  test("is a stranger's to another customer", async () => {
    const phone = await knownDevice();
    customer = await app.addCustomer();
    await device().failFiveTimes();
    expect((await phone.identify()).status).toBe(423);
  });

  test('stays known after her own sign-out, and not after one from another device', async () => {
    const bearer = ({ body }) => ({ authorization: `Bearer ${body.token}` });
    const [kept, lost] = [device('kept'), device('lost')];
    await lost.signIn();
    const session = bearer(await kept.signIn());
    const { items } = (await app.visitor.get('/devices', undefined, session)).body;
    await app.visitor.delete(`/devices/${items.find((each) => !each.current).id}`, undefined, session);
    await app.visitor.post('/auth/logout', undefined, session);
    await device().failFiveTimes();
    expect([(await kept.identify()).status, (await lost.identify()).status]).toEqual([200, 423]);
  });

  test('does not give one customer endless codes, however many she has', async () => {
    const phones = [];
    for (const id of ['a', 'b', 'c', 'd']) phones.push(await knownDevice(id));
    for (let count = 0; count < 60; count++) await phones[count % 4].signIn();
    expect((await phones[0].identify()).status).toBe(429);
  });
});

test('typing her ID does not void the code that she awaits on a new phone', async () => {
  const phone = device('new-phone');
  const waiting = await phone.identify();
  for (const stranger of [device(), device('made-up')]) {
    app.clock.advance(30_000);
    expect((await stranger.identify()).status).toBe(200);
  }
  expect((await phone.verify(waiting)).status).toBe(200);
});

test('400 students behind one address all get a code and can try it, though its look-ups run out', async () => {
  const phone = await knownDevice();
  const campus = device();
  const sent = await inBatches(students(400), (id) => campus.identify(id));
  const guesses = await inBatches(students(200, 1000), (id) => campus.identify(id));
  expect([countOf(sent, 200), countOf(guesses, 429)]).toEqual([400, 1]);
  expect(countOf(await inBatches(sent, (reply) => campus.verify(reply)), 200)).toBe(400);

  expect((await phone.signIn()).status).toBe(200);
  expect((await device(undefined, '192.0.2.2').identify()).status).toBe(200);
});

test('the whole service sends 500 codes a minute and CODES_PER_HOUR an hour, and known devices still get theirs', async () => {
  const phone = await knownDevice();
  const fromAnywhere = (id) => device(undefined, `198.51.100.${id % 200}`).identify(id);
  expect(countOf(await inBatches(students(520), fromAnywhere), 200)).toBe(499);
  expect((await phone.signIn()).status).toBe(200);

  app.clock.advance(MINUTE_MS);
  expect(countOf(await inBatches(students(40, 520), fromAnywhere), 200)).toBe(20);
  expect((await device().identify()).body.message).toBe(
    'Too many people are signing in just now. Try again in 59 minutes',
  );
  expect((await phone.signIn()).status).toBe(200);
});

test.each([
  ['this machine is believed as to the last address', '127.0.0.1', ['198.51.100.7, 192.0.2.9', '192.0.2.9']],
  ['another machine is not believed', '203.0.113.5', ['192.0.2.10', '192.0.2.11']],
])('with no setting, a proxy on %s', async (_, remoteAddress, forwarded) => {
  await app.db.execute(sql`delete from rate_limits`);
  for (const address of forwarded) {
    const call = {
      remoteAddress,
      headers: { 'x-forwarded-for': address },
      payload: { identifier: '99999999' },
    };
    await app.api.inject({ method: 'POST', url: '/auth/identify', ...call });
  }
  expect((await app.db.execute(sql`select count from rate_limits`)).rows).toEqual([{ count: 2 }]);
});
