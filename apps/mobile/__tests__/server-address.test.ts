import { screen } from '@testing-library/react-native';

import { openApp, phone } from './support';

afterEach(() => void delete process.env.EXPO_PUBLIC_METRO_API_URL);

test("a development build compiled with no address takes Metro's", async () => {
  process.env.EXPO_PUBLIC_METRO_API_URL = 'http://127.0.0.1:9';
  phone.online = false;
  openApp({});
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('a release build', () => {
  beforeEach(() => void (globalThis.__DEV__ = false));
  afterEach(() => void (globalThis.__DEV__ = true));

  test('refuses a plain-http server, and sends it nothing', async () => {
    openApp({ url: 'http://127.0.0.1:9' }, '/sign-in');
    expect(await screen.findByText(/address is not https/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Customer ID, mobile or e-mail')).toBeNull();
    expect(phone.calls).toEqual([]);
  });

  test('says so when it was built with no address', async () => {
    process.env.EXPO_PUBLIC_METRO_API_URL = 'https://127.0.0.1:9';
    openApp({});
    expect(await screen.findByText(/built without a server address/)).toBeOnTheScreen();
  });

  test('starts with an https address', async () => {
    phone.online = false;
    openApp({ url: 'https://127.0.0.1:9' });
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
