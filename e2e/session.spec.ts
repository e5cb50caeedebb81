import type { Page } from '@playwright/test';
import {
  apiClient,
  BORROWER,
  DEMO_CODE,
  expect,
  expectAccessible,
  signIn,
  storedText,
  test,
  untilFetchedAhead,
} from './support';

const MINUTE = 60_000;
const card = (page: Page) => page.getByText('•••• 4821').first();
const ended = (page: Page) => page.getByText('Your session has ended');
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Unlike `signIn`, it loads no page, so the app keeps whatever it holds in memory. */
async function signInAgain(page: Page, identifier: string) {
  await page.getByRole('textbox', { name: 'Customer ID, mobile or e-mail' }).fill(identifier);
  await button(page, 'Send code').click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(DEMO_CODE);
}

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/app/welcome');
}

async function expectNothingStored(page: Page, besides: string[] = []) {
  const names = async () =>
    JSON.parse(await storedText(page))
      .flatMap(Object.keys)
      .sort();
  await expect.poll(names).toEqual(['edloan/browser-id', 'edloan/device-id', ...besides]);
}

const startsOfStoredFiles = (page: Page) =>
  page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('keyval-store'));
    const files = await result(database.transaction('keyval').objectStore('keyval').getAll());
    return files.map((bytes) => String.fromCharCode(...new Uint8Array(bytes, 0, 5)));
  });

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await signIn(page, BORROWER);
  await untilFetchedAhead(page);
});

test.describe(() => {
  test.use({ readOnly: true });

  test('the app locks after 15 idle minutes, offline too, and a touch or a key puts that off', async ({
    page,
    context,
  }) => {
    await context.setOffline(true);
    for (const [event, act] of Object.entries({
      wheel: () => page.mouse.wheel(0, 40),
      keydown: () => page.keyboard.press('Shift'),
      pointerdown: () => page.touchscreen.tap(4, 4),
    })) {
      await page.clock.fastForward(13 * MINUTE);
      await expect(card(page)).toBeVisible();
      // A wheel turn reaches the page after its call has returned, and the clock must not jump before then.
      const arrival = await page.evaluateHandle(
        (name) => ({
          done: new Promise((resolve) =>
            addEventListener(name, () => resolve(true), { capture: true, passive: true }),
          ),
        }),
        event,
      );
      await act();
      await arrival.evaluate(({ done }) => done);
    }
    await page.clock.fastForward(14 * MINUTE);
    await expect(card(page)).toBeVisible();
    await page.clock.fastForward(MINUTE);
    await expect(ended(page)).toBeVisible();
    await expect(page.getByText('4821')).toHaveCount(0);
    await expect(button(page, 'Read saved data')).toHaveCount(0);
    await expectAccessible(page);
  });

  test('neither a reload nor the Back button gets past the lock', async ({ page }) => {
    await card(page).click();
    await page.clock.fastForward(15 * MINUTE);
    await expect(ended(page)).toBeVisible();
    await page.goBack();
    await expect(page.getByText('4821')).toHaveCount(0);
    await page.goto('/app/loans');
    await expect(ended(page)).toBeVisible();
    expect(await storedText(page)).not.toContain('session-token');
  });

  test('background calls report the idle time, and a touch reaches the server', async ({ page }) => {
    const polled = page.waitForRequest((call) => Number(call.headers()['x-idle-ms']) >= 10 * MINUTE);
    await page.clock.fastForward(10 * MINUTE);
    await page.reload();
    await polled;

    await expect(card(page)).toBeVisible();
    await page.clock.fastForward(2 * MINUTE);
    const told = page.waitForRequest('**/me');
    await page.touchscreen.tap(4, 4);
    expect(Number((await told).headers()['x-idle-ms'])).toBeLessThan(MINUTE);
  });
});

test('after signing in again the user is back where they were', async ({ page }) => {
  await card(page).click();
  await expect(page).toHaveURL(/\/app\/loans\/.+/);
  const where = page.url();
  await page.clock.fastForward(15 * MINUTE);
  await expect(ended(page)).toBeVisible();

  await signInAgain(page, BORROWER);
  await expect(page).toHaveURL(where);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/loans');
});

test('a session that the server has ended leads to Sign-in, not to the cache', async ({ page, demo }) => {
  await (await demo.api(BORROWER)).post('/auth/logout', {});
  await page.reload();
  await expect(ended(page)).toBeVisible();
  await expect(page.getByText('4821')).toHaveCount(0);
});

test('another customer who signs in after a lock finds nothing of the first', async ({ page }) => {
  await card(page).click();
  await expect(page).toHaveURL(/\/app\/loans\/.+/);
  const firstLoan = page.url();
  await page.clock.fastForward(15 * MINUTE);

  await signInAgain(page, '10000003');
  await expect(page).toHaveURL('/app/loans');
  await expect(page.getByText('•••• 1307').first()).toBeVisible();
  expect(await storedText(page)).not.toMatch(/EDU2025004821|Ananya/);
  await page.goto(firstLoan);
  await expect(page.getByText(/could not find|couldn't find/i).first()).toBeVisible();
  await expect(page.getByText('4821')).toHaveCount(0);
});

test('sign-out ends the session, and a reply that arrives after it leaves no trace', async ({
  page,
  demo,
}) => {
  const { token } = await demo.api(BORROWER);
  const held = new Promise<() => Promise<void>>((hold) =>
    page.route(
      ({ pathname }) => pathname === '/loans',
      async (call) => {
        const response = await call.fetch();
        hold(() => call.fulfill({ response }));
      },
    ),
  );
  await button(page, 'Refresh').click();
  const deliver = await held;
  await signOut(page);
  await deliver();

  await expect(() => expect(apiClient(demo.url, token).get('/me')).rejects.toThrow('401')).toPass();
  await expectNothingStored(page);
});

test('a downloaded PDF is stored encrypted, and sign-out erases it with the rest, offline too', async ({
  page,
  context,
}) => {
  await card(page).click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await button(page, 'Get schedule').click();
  await expect(page).toHaveURL(/\/app\/viewer/);
  const [start, ...others] = await startsOfStoredFiles(page);
  expect([start?.length, others]).toEqual([5, []]);
  expect(start).not.toBe('%PDF-');

  await page.goBack();
  await context.setOffline(true);
  await signOut(page);
  await expectNothingStored(page, ['edloan/unreported-sign-outs']);
  await expect.poll(() => startsOfStoredFiles(page)).toEqual([]);
});

test('a locked app can be signed out of without a code', async ({ page }) => {
  await page.clock.fastForward(15 * MINUTE);
  await button(page, 'Sign out of this device').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(ended(page)).toBeHidden();
  await expectNothingStored(page);
});
