import type { Page } from '@playwright/test';
import { BORROWER, expect, expectAccessible, signIn, storedText, test, untilFetchedAhead } from './support';

const LAST_UPDATED = /Last updated \d+ \w{3} \d{4}, \d+:\d\d [ap]m/;
const card = (page: Page) => page.getByText('•••• 4821').first();
const request = (page: Page) => page.getByRole('button', { name: 'Request tranche' });
const refresh = (page: Page) => page.getByRole('button', { name: 'Refresh' }).click();
const loanList = ({ pathname }: URL) => pathname === '/loans';
const anyApiCall = ({ pathname }: URL) => !pathname.startsWith('/app/');

test.describe(() => {
  test.use({ readOnly: true });
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await signIn(page, BORROWER);
    await untilFetchedAhead(page);
  });

  test('in airplane mode the dashboard shows saved data with a banner, and Request is disabled', async ({
    page,
    context,
  }) => {
    await expect(request(page)).toBeEnabled();
    await context.setOffline(true);
    await expect(page.getByText('You are offline').first()).toBeVisible();
    await expect(page.getByText(LAST_UPDATED)).toBeVisible();
    await expect(card(page)).toBeVisible();
    await expect(request(page)).toBeDisabled();
    await expectAccessible(page);

    await context.setOffline(false);
    await expect(request(page)).toBeEnabled();
    await expect(page.getByText(LAST_UPDATED)).toBeHidden();
  });

  test('a schedule that was never opened is there offline, after a restart too', async ({ page, demo }) => {
    const api = await demo.api(BORROWER);
    const [loan] = (await api.get('/loans')).items;
    const { items } = await api.get(`/loans/${loan.id}/instalments`);
    const next = items.find((row: { status: string }) => row.status === 'due');

    await page.route(anyApiCall, (call) => call.abort());
    await page.reload();
    await card(page).click();
    await page.getByRole('tab', { name: 'Schedule' }).click();
    const interest = (next.interest / 100).toLocaleString('en-IN');
    await expect(page.getByText(`₹${interest}`).filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByText('You are offline').filter({ visible: true }).first()).toBeVisible();
  });

  test('after 10 s without an answer a banner dates the data, and nothing is disabled', async ({ page }) => {
    await page.route(loanList, () => undefined);
    await refresh(page);
    await expect(page.getByText('The server is slow to answer')).toBeVisible({ timeout: 30_000 });
    await expect(page.getByText(LAST_UPDATED)).toBeVisible();
    await expect(card(page)).toBeVisible();
    await expect(request(page)).toBeEnabled();

    await page.unroute(loanList);
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByText(LAST_UPDATED)).toBeHidden();
  });

  for (const status of [200, 401, 404]) {
    test(`a captive portal's page with status ${status} leaves no trace`, async ({ page }) => {
      await page.route(anyApiCall, (call) =>
        call.fulfill({ status, contentType: 'text/html', body: '<h1>Campus Wi-Fi</h1>' }),
      );
      await refresh(page);
      await expect(page.getByText('You are offline').first()).toBeVisible();
      await page.reload();
      await expect(card(page)).toBeVisible();
      expect(await storedText(page)).not.toContain('Campus');
    });
  }

  test('a read whose connection drops is tried again without a word', async ({ page }) => {
    await page.route(loanList, (call) => call.abort(), { times: 1 });
    const answered = page.waitForResponse((reply) => loanList(new URL(reply.url())));
    await refresh(page);
    expect((await answered).ok()).toBe(true);
    await expect(page.getByText(LAST_UPDATED)).toBeHidden();
  });

  test('a full store costs only the cache', async ({ page }) => {
    await page.evaluate(() => {
      for (const name of Object.keys(sessionStorage))
        if (name.includes('/cache/')) sessionStorage.removeItem(name);
      for (let size = 2 ** 22, count = 0; size > 0; count += 1) {
        try {
          sessionStorage.setItem(`filler${count}`, 'x'.repeat(size));
        } catch {
          size >>= 1;
        }
      }
    });
    await page.reload();
    await expect(card(page)).toBeVisible();
  });
});

test('a schedule is fetched again only when its loan has changed, which shows with no refresh', async ({
  page,
  context,
  demo,
}) => {
  let fetches = 0;
  page.on('request', (call) => void (fetches += Number(call.url().endsWith('/instalments'))));
  await signIn(page, BORROWER);
  await untilFetchedAhead(page);
  const listed = page.waitForResponse((reply) => loanList(new URL(reply.url())));
  await refresh(page);
  const [loan] = (await (await listed).json()).items;

  // Made while the phone is away, so the feed has to catch up.
  await context.setOffline(true);
  await expect(page.getByText(LAST_UPDATED)).toBeVisible();
  expect(fetches).toBe(1);
  const staff = await demo.api('90000001');
  const { id, version } = loan.open_requests[0];
  await staff.post(`/staff/tranches/${id}/status`, { status: 'returned', version, remark: 'Send the lease' });
  await context.setOffline(false);

  await expect(page.getByText(/Send the lease/).first()).toBeVisible();
  await expect.poll(() => fetches).toBe(2);
  const { unread_count } = await (await demo.api(BORROWER)).get('/alerts');
  await expect(page.getByRole('tab', { name: `Alerts, ${unread_count} unread` })).toBeVisible();
});
