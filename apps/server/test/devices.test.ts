import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@edloan/domain';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { clearOldSignIns } from '../src/modules/auth/expiry';
import { signOutEverywhere } from '../src/modules/auth/sign-out';
import { startApp } from './support/app';

let app, customer;
beforeAll(async () => (app = await startApp()));
afterAll(() => app.stop());
beforeEach(async () => (customer = await app.addCustomer()));

async function signInOn(device_id: string, platform = 'android', who = customer) {
  const user = await app.signIn(who.customer_id);
  const device = (await user.post('/devices', { device_id, platform })).body;
  return { ...user, device };
}
const listedBy = async (user) => (await user.get('/devices')).body.items.map((each) => each.device_id).sort();
const checkIn = async (device_id: string, news = {}) =>
  (await app.visitor.post('/devices/check-in', { device_id, holds: [customer.id], signed_out: [], ...news }))
    .body.erase;

test('a device that is signed out from another hears so on the live call that it has open', async () => {
  const [lost, laptop] = [await signInOn('lost'), await signInOn('laptop')];
  const waiting = lost.get(`/live?cursor=${(await lost.get('/live')).body.cursor}`);
  await sleep(100);
  await laptop.delete(`/devices/${lost.device.id}`);

  const erased = { status: 401, body: { code: 'signed_out', erase: 'signed_out_elsewhere' } };
  expect(await Promise.race([waiting, sleep(5000, 'still waiting', { ref: false })])).toMatchObject(erased);
  expect(await lost.get('/me')).toMatchObject(erased);
  expect(await listedBy(laptop)).toEqual(['laptop']);
  expect((await laptop.delete(`/devices/${lost.device.id}`)).status).toBe(404);
});

test('a phone that has been idle for a year is listed, and is told to erase when it next checks in', async () => {
  const lost = await signInOn('lost');
  await signInOn('closed-tab', 'web');
  await app.signIn(customer.customer_id);
  app.clock.advance(365 * DAY_MS);
  await clearOldSignIns(app.db, app.clock.now());
  expect((await lost.get('/me')).body.erase).toBeUndefined();
  expect(await checkIn('lost')).toEqual([]);

  const laptop = await signInOn('laptop');
  expect(await listedBy(laptop)).toEqual(['laptop', 'lost']);
  await laptop.delete(`/devices/${lost.device.id}`);
  app.clock.advance(365 * DAY_MS);
  await clearOldSignIns(app.db, app.clock.now());
  expect(await checkIn('lost')).toEqual([{ customer_id: customer.id, reason: 'signed_out_elsewhere' }]);
  expect(await checkIn('laptop')).toEqual([]);
});

test('signing in again leaves one entry for the device, and no order to erase', async () => {
  const [found, laptop] = [await signInOn('found'), await signInOn('laptop')];
  await laptop.delete(`/devices/${found.device.id}`);
  const { challenge_id } = (await app.visitor.post('/auth/identify', { identifier: customer.mobile })).body;
  const device = { device_id: 'found', platform: 'ios' };
  await app.visitor.post('/auth/verify', { challenge_id, code: '123456', device });
  expect(await checkIn('found')).toEqual([]);
  expect(await listedBy(laptop)).toEqual(['found', 'laptop']);
});

test('a sign-out made offline ends that session, and no other, when the device reports it', async () => {
  const brother = await signInOn('shared', 'android', await app.addCustomer());
  const [phone, laptop] = [await signInOn('shared'), await signInOn('laptop')];
  await checkIn('shared', { holds: [], signed_out: [customer.id] });
  expect((await phone.get('/me')).status).toBe(401);
  expect(await listedBy(laptop)).toEqual(['laptop']);
  expect(await listedBy(brother)).toEqual(['shared']);
});

test('a new mobile or e-mail has every device erase, and ends the code on its way', async () => {
  await signInOn('idle');
  app.clock.advance(20 * MINUTE_MS);
  const phone = await signInOn('phone');
  const { challenge_id } = (await app.visitor.post('/auth/identify', { identifier: customer.mobile })).body;
  await signOutEverywhere(app.db, [customer.id]);

  expect(await phone.get('/me')).toMatchObject({ status: 401, body: { erase: 'contact_changed' } });
  expect(await checkIn('idle')).toEqual([{ customer_id: customer.id, reason: 'contact_changed' }]);
  expect((await app.visitor.post('/auth/verify', { challenge_id, code: '123456' })).status).toBe(422);
});
