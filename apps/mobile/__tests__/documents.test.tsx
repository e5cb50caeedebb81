import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { BORROWER, openApp, openAppAs, phone, press, setOnline, withDemo } from './support';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const demo = withDemo();
const shownPdf = async () => (await waitFor(() => screen.UNSAFE_getByType('Pdf' as never))).props;

test('the viewer and the share sheet get a local file, which opens offline after a restart', async () => {
  const [loan] = (await (await demo.api(BORROWER)).get('/loans')).items;
  const documents = `/loans/${loan.id}?tab=documents`;
  await openAppAs(demo, BORROWER, documents);
  await press('Get schedule');

  const { source, trustAllCerts, onPressLink } = await shownPdf();
  expect(source.uri).toMatch(/^file:.*\/Amortisation_schedule_\w+\.pdf$/);
  expect(String.fromCharCode(...new File(source.uri).bytesSync().slice(0, 5))).toBe('%PDF-');
  expect([trustAllCerts, onPressLink]).toEqual([false, undefined]);
  const leftOutOfBackups = [...phone.notBackedUp].some((folder) => source.uri.startsWith(folder));
  expect(leftOutOfBackups).toBe(Platform.OS === 'ios');
  await press('Save or share');
  expect(shareAsync).toHaveBeenCalledWith(
    source.uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );

  setOnline(false);
  openApp(demo, documents);
  await press(/Made /);
  expect((await shownPdf()).source).toEqual(source);
});

test('a loan with nothing on its account offers no statement', async () => {
  const { items } = await (await demo.api('10000006')).get('/loans');
  const undrawn = items.find((loan) => loan.disbursed_amount === 0);
  await openAppAs(demo, '10000006', `/loans/${undrawn.id}?tab=documents`);
  await screen.findByText(/^Statements and the amortisation schedule start with/);
  expect(screen.queryByText('Get statement')).toBeNull();
});

test('with notifications refused, the settings say so until they are allowed', async () => {
  phone.allowsNotifications = false;
  await openAppAs(demo, BORROWER, '/alerts');
  await screen.findAllByText(/^Request TR-\d+ under review$/);
  await press('Alert settings');
  await screen.findByText('Notifications are turned off');

  phone.allowsNotifications = true;
  await press('Check again');
  await waitFor(() => expect(screen.queryByText('Notifications are turned off')).not.toBeOnTheScreen());
});
