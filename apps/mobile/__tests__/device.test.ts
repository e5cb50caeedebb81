import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { signOut } from '@/shared/lib/session';
import { lockSession } from '@/shared/lib/session/state';
import { customerStore } from '@/shared/lib/storage';
import { openedFiles } from '@/shared/lib/storage/vault';

import {
  BORROWER,
  closeApp,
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
const onIos = Platform.OS === 'ios';
const card = async () => (await screen.findAllByText(/4821/))[0];

async function openDashboard() {
  await openAppAs(demo, BORROWER);
  await card();
}

test('signed out, the app survives leaving to fetch a code, and saves under a new key after it', async () => {
  await openDashboard();
  const [store] = phone.stores.values();
  const oldKey = store.encryptionKey;
  await signOut();
  setAppState('background');
  setAppState('active');

  await openDashboard();
  expect(store).toMatchObject({ encryptionType: 'AES-256' });
  expect(store.encryptionKey).not.toBe(oldKey);
  expect([...phone.keychain.values()]).toContain(store.encryptionKey);
  expect(store.values.size).toBeGreaterThan(0);
});

test('a backup restored to a new phone, without its keychain, starts afresh', async () => {
  await openDashboard();
  closeApp();
  const backup = [...phone.stores].map(([id, store]) => [id, { ...store, values: new Map(store.values) }]);
  await signOut();
  openedFiles.clear();
  phone.stores = new Map(backup);

  await openAppAs(demo, BORROWER);
  expect(await card()).toBeOnTheScreen();
});

test('a keystore that fails at launch leads to Sign-in, and loses nothing', async () => {
  await openDashboard();
  customerStore.set('note', 'kept');
  phone.keystoreFailsOn = () => true;
  openApp(demo);
  await screen.findByRole('button', { name: 'Sign in' });

  phone.keystoreFailsOn = () => false;
  openApp(demo);
  await card();
  expect(customerStore.get('note')).toBe('kept');
});

test('a keystore that cannot write does not hold off the lock, and is named at sign-in', async () => {
  await openDashboard();
  phone.keystoreFailsOn = (name) => name === 'session-token';
  lockSession();
  await screen.findByText('Your session has ended');
  expect(phone.keychain.has('session-token')).toBe(false);

  void signIn('10000003').catch(() => undefined);
  expect(await screen.findByText(/secure storage is not working/)).toBeOnTheScreen();
});

test('a network that Android has not validated is online if our server answers', async () => {
  await openDashboard();
  setOnline(false);
  await screen.findAllByText('You are offline');
  phone.passesGoogleCheck = false;
  setOnline(true);
  await waitFor(() => expect(screen.queryAllByText('You are offline').length).toBe(0));
  expect(screen.getByRole('button', { name: 'Request tranche' })).toBeEnabled();
});

if (onIos) {
  test("sign-out erases the document picker's own copy", async () => {
    await openDashboard();
    const inbox = new Directory(Paths.document.parentDirectory, 'tmp', 'app.edloan.borrower-Inbox');
    inbox.create({ intermediates: true });
    new File(inbox, 'invoice.pdf').write('%PDF-1.4');
    await signOut();
    expect(inbox.list()).toEqual([]);
  });

  test('an open dialog is covered in the app switcher', async () => {
    await openAppAs(demo, BORROWER, '/profile');
    await press('Sign out');
    expect(screen.queryByTestId('switcher-cover')).toBeNull();
    setAppState('inactive');
    expect(screen.getByTestId('switcher-cover')).toBeOnTheScreen();
  });

  test('the swipe back starts only at the edge', async () => {
    await openDashboard();
    await press(/Outstanding principal/);
    await screen.findByRole('tab', { name: 'Schedule' });
    const stacked = screen.UNSAFE_root.findAll(({ type, props }) => type === 'RNSScreen' && props.screenId);
    expect(new Set(stacked.map(({ props }) => props.fullScreenSwipeEnabled))).toEqual(new Set(['false']));
  });
}
