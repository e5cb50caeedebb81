import { DAY_MS } from '@edloan/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { setRate } from '../src/modules/fx/rates';
import { startApp } from './support/app';

let app, staff, user;
beforeAll(async () => {
  app = await startApp();
  [staff, user] = [await app.newUser({ role: 'staff' }), await app.newUser()];
});
afterAll(() => app.stop());

const put = (currency, rate, more = {}) => staff.put('/staff/fx-rate', { currency, rate, ...more });
const rateOf = async (currency) => (await user.get(`/fx-rate?currency=${currency}`)).body.rate;

test('a rate over 10% from the last goes live only once it is confirmed', async () => {
  await put('EUR', '102.60');
  for (const slip of ['10260', '10.26', '112.87', '92.33'])
    expect(await put('EUR', slip)).toMatchObject({ status: 409, body: { code: 'rate_far_off' } });
  expect(await rateOf('EUR')).toBe('102.6');
  expect((await put('EUR', '112.85')).status).toBe(200);
  expect((await put('EUR', '90', { confirm: true })).status).toBe(200);
  expect(await rateOf('EUR')).toBe('90');
});

test('a first rate is questioned if no currency is worth that', async () => {
  expect([(await put('GBP', '11850')).status, (await put('KWD', '291.40')).status]).toEqual([409, 200]);
});

test.each(['UDS', 'INR', 'DEM', 'XXX'])('%s gets no rate', async (code) => {
  expect((await put(code, '1', { confirm: true })).body.fields).toHaveProperty('currency');
});

test('every currency that has been set is listed, and says whether its rate is still used', async () => {
  await put('chf', '108.2');
  await setRate(app.db, 'SEK', '9.1', new Date(app.clock.now() - 8 * DAY_MS));
  await setRate(app.db, 'UDS', '88', app.clock.now());
  const { items } = (await user.get('/fx-rates')).body;
  expect(items.filter(({ currency }) => ['CHF', 'SEK', 'UDS'].includes(currency))).toMatchObject([
    { currency: 'CHF', rate: '108.2', fresh: true },
    { currency: 'SEK', rate: '9.1', fresh: false },
  ]);
});
