import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { signOut } from '@/shared/lib/session';
import { customerStore, DRAFT_PREFIX, saveFile } from '@/shared/lib/storage';

import {
  BORROWER,
  currentPath,
  openApp,
  openAppAs,
  phone,
  press,
  setAppState,
  setOnline,
  signIn,
  withDemo,
} from './support';

const demo = withDemo();
const card = async () => (await screen.findAllByText(/4821/))[0];
const ended = () => screen.findByText('Your session has ended');
const savedText = () => JSON.stringify([...phone.stores.values()].map(({ values }) => [...values]));

function letPass(minutes: number) {
  const now = Date.now();
  const realStart = performance.now();
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => Math.round(now + minutes * 60_000 + performance.now() - realStart));
}

async function openDashboard() {
  await openAppAs(demo, BORROWER);
  await card();
  await waitFor(() => expect(savedText()).toContain('fetched-ahead/'));
}

async function lockWhileOffline() {
  await openDashboard();
  setOnline(false);
  setAppState('background');
  letPass(15);
  setAppState('active');
  await ended();
}

test('a borrower signs in with a code and reaches their dashboard', async () => {
  openApp(demo);
  await press('Sign in');
  await signIn('meera@example.org');
  expect((await screen.findAllByText(/1307/))[0]).toBeOnTheScreen();
  expect(screen.queryByText(/4821/)).toBeNull();
  expect(currentPath()).toBe('/loans');
});

test('saved data is under AES-256, with its key and the token in the keychain alone', async () => {
  await openDashboard();
  const [store, another] = phone.stores.values();
  const { token } = await demo.session(BORROWER);
  expect(another).toBeUndefined();
  expect(store.encryptionType).toBe('AES-256');
  expect(Buffer.byteLength(store.encryptionKey)).toBe(32);
  expect([...phone.keychain.values()]).toEqual(expect.arrayContaining([store.encryptionKey, token]));
  expect(savedText()).toContain('EDU2025004821');
  expect(savedText()).not.toContain(token);
});

test('restarted offline, the dashboard paints from saved data; 15 idle minutes later it is locked', async () => {
  await openDashboard();
  setOnline(false);
  letPass(13);
  openApp(demo);
  expect(await card()).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();

  letPass(2);
  openApp(demo);
  await ended();
  expect(screen.queryByText(/4821/)).toBeNull();
  expect(phone.keychain.has('session-token')).toBe(false);
});

test.each(['touchStart', 'change', 'click'])('a %s keeps the session alive', async (event) => {
  await openDashboard();
  letPass(10);
  fireEvent(screen.getByTestId('activity-surface'), event);
  letPass(10);
  openApp(demo);
  expect(await card()).toBeOnTheScreen();
});

test('setting the clock back locks the app', async () => {
  await openDashboard();
  letPass(-60);
  expect(await ended()).toBeOnTheScreen();
});

test("locked and offline, saved data opens read-only behind the phone's own unlock", async () => {
  await lockWhileOffline();
  phone.unlockSucceeds = false;
  await press('Read saved data');
  await ended();
  expect(screen.queryByText(/4821/)).toBeNull();

  phone.unlockSucceeds = true;
  await press('Read saved data');
  await card();
  phone.calls = [];
  setOnline(true);
  await screen.findByText('You are reading saved data');
  expect(screen.getByRole('button', { name: 'Request tranche' })).toBeDisabled();
  expect(phone.calls.filter((call) => call !== 'POST /devices/check-in')).toEqual([]);

  await press('Sign in');
  await signIn(BORROWER);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Request tranche' })).toBeEnabled());
});

test('a phone with no lock of its own offers no saved data', async () => {
  phone.hasLock = false;
  await lockWhileOffline();
  await screen.findByText('Signing in needs a connection.');
  expect(screen.queryByText('Read saved data')).toBeNull();
});

test('loans are hidden from the app switcher, and Welcome is not', async () => {
  await openDashboard();
  const protection = Platform.OS === 'ios' ? 'blursInSwitcher' : 'blocksCapture';
  expect(phone[protection]).toBe(true);
  await signOut();
  await screen.findByRole('button', { name: 'Sign in' });
  expect(phone[protection]).toBe(false);
});

test('sign-out warns of drafts, then leaves no token, key, data or file, offline too', async () => {
  await lockWhileOffline();
  customerStore.set(`${DRAFT_PREFIX}1`, {});
  const picked = new File(Paths.cache, 'invoice.pdf');
  picked.write('%PDF-1.4');
  await saveFile(picked.uri, { name: 'invoice.pdf', mime: 'application/pdf' });
  const shelves = new Directory(Paths.document, 'customers');
  expect(shelves.list()).toHaveLength(1);

  await press('Sign out of this device');
  await screen.findByText(/So will 1 draft that you have not sent/);
  await press('Sign out');
  await waitFor(() => expect(shelves.list()).toEqual([]));
  await waitFor(() =>
    expect([...phone.keychain.keys()].sort()).toEqual(['device-id', 'unreported-sign-outs']),
  );
  expect([...phone.stores.values()].flatMap(({ values }) => [...values])).toEqual([]);
});

test('when the phone is full, the cache gives way to a draft and never the reverse', async () => {
  await openDashboard();
  phone.room = 2000;
  expect(customerStore.set(`${DRAFT_PREFIX}1`, { payee: 'Lakeshore' })).toBe(true);
  expect(savedText()).not.toContain('EDU2025004821');
  expect(customerStore.set(`${DRAFT_PREFIX}1`, { payee: 'x'.repeat(2000) })).toBe(false);

  openApp(demo);
  await card();
  expect(customerStore.get(`${DRAFT_PREFIX}1`)).toEqual({ payee: 'Lakeshore' });
});
