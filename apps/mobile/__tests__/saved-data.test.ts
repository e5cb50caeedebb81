import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { router } from 'expo-router';

import { formatTimestamp } from '@/shared/lib/display/time';
import { queryClient, queryKeys } from '@/shared/lib/queries';
import { customerStore } from '@/shared/lib/storage';

import { BORROWER, closeApp, openApp, openAppAs, phone, setOnline, STAFF, withDemo } from './support';

const demo = withDemo();
const shown = async (text: string | RegExp) => (await screen.findAllByText(text))[0];
const goTo = (address: string) => act(() => router.navigate(address));
const openTab = async (name: string) => fireEvent.press(await screen.findByRole('tab', { name }));
const untilFetchedAhead = () => waitFor(() => expect(customerStore.names('fetched-ahead/')).not.toEqual([]));
const firstLoan = async () => (await (await demo.api(BORROWER)).get('/loans')).items[0];

/** Jest lays nothing out, so the schedule's ruler is told its sizes. */
async function scheduleRows() {
  await openTab('Schedule');
  const ruler = await screen.findByTestId('schedule-ruler', { includeHiddenElements: true });
  for (const view of ruler.findAll((node) => node.type === 'View' && node.props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390, height: 60 } } });
  }
  return screen.findAllByLabelText(/^Instalment \d+,/);
}

/** No crash, no figure worked out from nothing, and no catalogue key in place of words. */
function expectSoundText() {
  expect(screen.queryByText(/Something went wrong|NaN|undefined|\b[a-z]+[.:][a-z_]+\.\w|on_hold/)).toBeNull();
}

describe('what 0.1.0 saved', () => {
  // The released app's own store, after a co-applicant on two loans had opened each screen.
  const released = JSON.parse(
    gunzipSync(readFileSync(path.join(__dirname, 'fixtures/store-0.1.0.json.gz'))).toString(),
  );
  const [loan] = released['v1/cache/["saved","loans"]'].data;

  test('opens offline after the upgrade, on every screen', async () => {
    const { id } = released['v1/session/customer'];
    const entries = Object.entries({ ...released, 'v1/session/last-touch': Date.now() });
    const values = new Map(entries.map(([name, value]) => [name, JSON.stringify(value)]));
    phone.stores.set(`customer.${id}`, { encryptionKey: 'key', encryptionType: 'AES-256', values });
    phone.keychain = new Map([
      ['session-owner', id],
      ['session-token', 'token'],
      [`vault-key.${id}`, 'key'],
    ]);
    phone.online = false;
    openApp(demo);

    await shown('₹23,00,000');
    await shown(/7754/);
    expectSoundText();
    expect(customerStore.names('cache/')).toHaveLength(
      Object.keys(released).filter((name) => name.includes('/cache/')).length,
    );

    goTo(`/loans/${loan.id}`);
    await shown(/Flat in Pune/);
    expectSoundText();
    expect((await scheduleRows())[0]).toHaveAccessibleName(/5 thousand rupees/);
    expectSoundText();
    await openTab('Tranches');
    await shown('₹11,00,000');
    expectSoundText();
    for (const [address, text] of [
      [`/tranche/${loan.open_requests[0].id}`, /LSU-STUDENT-448120/],
      [`/pay/${loan.id}`, /EDU2025004821/],
      ['/alerts', released['v1/cache/["saved","alerts"]'].data.pages[0].items[0].title],
    ]) {
      goTo(address);
      await shown(text);
      expectSoundText();
    }
  });
});

test('a saved query that no longer fits its shape is thrown away, and the rest stay', async () => {
  await openAppAs(demo, BORROWER);
  await untilFetchedAhead();
  closeApp();
  const [name] = customerStore.names('cache/["saved","schedule"');
  const saved = customerStore.get(name);
  customerStore.set(name, { ...saved, data: { items: [{ seq: 'one' }] } });
  phone.online = false;

  openApp(demo);
  await waitFor(() => expect(customerStore.get(name)).toBeUndefined());
  expect(queryClient.getQueryData(saved.queryKey)).toBeUndefined();
  expect(await shown(/4821/)).toBeOnTheScreen();
});

describe('a newer server', () => {
  const CHOICES =
    /^(\w*status|kind|meaning|product|security|repayment_mode|day_count|lowers|purpose|payee_type|actor_role|mime)$/;
  const withNewValues = (_path, body) => ({
    ...JSON.parse(JSON.stringify(body), (key, value) => (CHOICES.test(key) && value ? 'on_hold' : value)),
    added_since: 1,
  });

  test("its new kinds and statuses show by name on a borrower's screens", async () => {
    const { id, open_requests } = await firstLoan();
    phone.alterReply = withNewValues;
    await openAppAs(demo, BORROWER);
    await shown('₹23,00,000');
    await shown('On hold');
    expectSoundText();

    goTo(`/loans/${id}`);
    await shown(/Flat in Pune/);
    await untilFetchedAhead();
    expectSoundText();
    expect((await scheduleRows())[0]).toHaveAccessibleName(/On hold/);
    await openTab('Tranches');
    await shown('₹11,00,000');
    expectSoundText();
    goTo(`/tranche/${open_requests[0].id}`);
    await screen.findByLabelText('Timeline');
    expectSoundText();
    goTo('/alerts');
    await shown('Mark all as read');
    expectSoundText();
    expect(screen.queryByText(/offline|reach the server/)).toBeNull();
  });

  test("and on an officer's", async () => {
    const { id, open_requests } = await firstLoan();
    phone.alterReply = withNewValues;
    await openAppAs(demo, STAFF);
    await shown('On hold');
    goTo(`/queue/request/${open_requests[0].id}`);
    await screen.findByLabelText('Timeline');
    expectSoundText();
    goTo(`/queue/loan/${id}`);
    await shown(/^Instalment \d+$/);
    expectSoundText();
  });

  test('a reply that lacks what the app needs asks for an update, and leaves the saved figures', async () => {
    await openAppAs(demo, BORROWER);
    await untilFetchedAhead();
    phone.alterReply = (url, body) => (url === '/loans' ? { loans: body.items } : body);
    openApp(demo);
    await shown('Update the app to refresh this');
    expect(await shown('₹23,00,000')).toBeOnTheScreen();
    expect(screen.queryByText('You are offline')).toBeNull();
  });
});

test('a schedule whose fetch failed is dated by its own time, and fetched again unasked', async () => {
  const { id, as_of } = await firstLoan();
  await openAppAs(demo, BORROWER, `/loans/${id}?tab=schedule`);
  await untilFetchedAhead();
  const schedule = () => queryClient.getQueryState(queryKeys.schedule(id));
  const yesterday = Date.now() - 24 * 60 * 60 * 1000;
  const { revision } = queryClient.setQueryData(queryKeys.schedule(id), schedule().data, {
    updatedAt: yesterday,
  });

  phone.alterReply = (url, body) => {
    if (url.endsWith('/instalments')) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return body;
  };
  await (
    await demo.api(STAFF)
  ).post('/staff/account-events', { loan_id: id, kind: 'credit', amount: 500_000, date: as_of });
  await shown("We couldn't refresh this");
  setOnline(false);
  await shown('You are offline');
  expect(screen.getByText(`Last updated ${formatTimestamp(yesterday)}`)).toBeOnTheScreen();

  setOnline(true);
  await shown("We couldn't refresh this");
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  phone.alterReply = (_url, body) => body;
  await waitFor(() => expect(schedule().data.revision).toBeGreaterThan(revision));
  await waitFor(() => expect(screen.queryByText(/^Last updated/)).not.toBeOnTheScreen());
});
