import type { Page } from '@playwright/test';
import { BORROWER, expect, expectAccessible, signIn, STAFF, test } from './support';
import { button, submitRequest } from './support/requests';
import { publishStatement } from './support/statements';

/** She starts with one loan, and nothing unread. */
const MEERA = '10000003';

const alertsTab = (page: Page) => page.getByRole('tab', { name: /Alerts/ });
const toggle = (page: Page, name: string) => page.getByRole('switch', { name });

test('new alerts raise the badge, and a tap marks one read and opens what it is about', async ({
  page,
  demo,
}) => {
  await signIn(page, MEERA);
  const [borrower, staff] = [await demo.api(MEERA), await demo.api(STAFF)];
  const [loan] = (await borrower.get('/loans')).items;
  await borrower.post('/alerts/read', {});
  await alertsTab(page).click();

  const request = await submitRequest(borrower);
  await publishStatement(staff, loan.id);
  await staff.post('/staff/account-events', {
    loan_id: loan.id,
    kind: 'charge',
    amount: 590_00,
    date: loan.as_of,
  });
  await expect(alertsTab(page)).toHaveAccessibleName(/3 unread/);
  await expect(button(page, /^Charge ₹590/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Request TR-\d+ submitted ₹1,50,000/).click();
  await expect(page).toHaveURL(`/app/tranche/${request.id}`);
  await page.goBack();
  await expect(alertsTab(page)).toHaveAccessibleName(/2 unread/);

  await button(page, /^New statement/).click();
  await expect(page.getByRole('group', { name: /Page 1/ })).toBeInViewport();
  await button(page, 'Close').click();

  await button(page, /^Charge ₹590/).click();
  await expect(page.getByRole('heading', { name: 'Charge' })).toBeInViewport();
  await expect(page.getByRole('main').getByText('Unpaid charges')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Open the loan').click();
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/alerts');
  await expect(alertsTab(page)).not.toHaveAccessibleName(/unread/);
});

test('alerts are marked read singly or all at once, and older ones load on scrolling', async ({
  page,
  demo,
}) => {
  const [borrower, staff] = [await demo.api(MEERA), await demo.api(STAFF)];
  const [loan] = (await borrower.get('/loans')).items;
  await borrower.post('/alerts/read', {});
  for (let rupees = 1; rupees <= 51; rupees += 1) {
    await staff.post('/staff/account-events', {
      loan_id: loan.id,
      kind: 'charge',
      amount: rupees * 100,
      date: loan.as_of,
    });
  }
  await signIn(page, MEERA);
  await alertsTab(page).click();

  await button(page, 'Mark as read: Charge').first().click();
  await expect(alertsTab(page)).toHaveAccessibleName(/50 unread/);
  await button(page, 'Mark all as read').click();
  await expect(button(page, 'Mark as read: Charge')).toHaveCount(0);
  expect((await borrower.get('/alerts')).unread_count).toBe(0);

  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /^Charge ₹1 on/)).toBeAttached({ timeout: 1000 });
  }).toPass();
});

test('settings are saved through quick taps, undo no other device, and say so if one fails', async ({
  page,
  demo,
}) => {
  const borrower = await demo.api(BORROWER);
  await borrower.put('/alert-prefs', { due_days: [3], activity: true, tranche: true });
  await signIn(page, BORROWER);
  await alertsTab(page).click();
  await button(page, 'Alert settings').click();
  await expect(page.getByText('In a browser, reminders reach your inbox only')).toBeVisible();
  await expectAccessible(page);

  for (const name of ['1 day before', '3 days before', '7 days before', 'Account activity'])
    await toggle(page, name).click();
  await expect
    .poll(() => borrower.get('/alert-prefs'))
    .toMatchObject({ due_days: [1, 7], activity: false, tranche: true });
  await page.reload();
  await expect(toggle(page, '7 days before')).toBeChecked();
  await expect(toggle(page, '3 days before')).not.toBeChecked();

  // Another device changes two settings, and this one, unaware, a third.
  await borrower.put('/alert-prefs', { due_days: [1, 3, 7], activity: true, tranche: true });
  await toggle(page, '1 day before').click();
  await expect.poll(() => borrower.get('/alert-prefs')).toMatchObject({ due_days: [3, 7], activity: true });

  let cutOff;
  const wentBack = new Promise((resolve) => (cutOff = resolve));
  await page.route('**/alert-prefs', (call) => wentBack.then(() => call.abort()));
  await toggle(page, 'Tranche status').click();
  await button(page, 'Back').click();
  cutOff();
  await expect(page.getByRole('alert')).toContainText("We couldn't save your alert setting: Tranche status");
  await button(page, 'Alert settings').click();
  await expect(toggle(page, 'Tranche status')).toBeChecked();
  await page.unroute('**/alert-prefs');
  await page.getByRole('alert').getByRole('button', { name: 'Try again' }).click();
  await expect.poll(() => borrower.get('/alert-prefs')).toMatchObject({ tranche: false });
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('offline, an inbox that was never opened can be read, and what is read there stays read', async ({
  page,
  context,
  demo,
}) => {
  const [borrower, staff] = [await demo.api(MEERA), await demo.api(STAFF)];
  const [loan] = (await borrower.get('/loans')).items;
  await borrower.post('/alerts/read', {});
  const saved = page.waitForResponse((reply) => new URL(reply.url()).pathname === '/alerts');
  await signIn(page, MEERA);
  await (await saved).finished();
  // From here on, only the live feed can bring the alert.
  await page.route(
    (url) => url.pathname === '/alerts',
    (call) => call.abort(),
  );
  await staff.post('/staff/account-events', {
    loan_id: loan.id,
    kind: 'charge',
    amount: 590_00,
    date: loan.as_of,
  });
  await expect(alertsTab(page)).toHaveAccessibleName(/1 unread/);

  await context.setOffline(true);
  await alertsTab(page).click();
  await button(page, /^Charge ₹590/).click();
  await button(page, 'Back').click();
  await expect(button(page, /^Charge ₹590/)).toBeVisible();
  await expect(button(page, /^Mark as read/)).toHaveCount(0);
  await expect(alertsTab(page)).not.toHaveAccessibleName(/unread/);

  await page.unrouteAll();
  await context.setOffline(false);
  await expect.poll(async () => (await borrower.get('/alerts')).unread_count).toBe(0);
  await expect(button(page, /^Mark as read/)).toHaveCount(0);
});

test('an empty inbox says what will appear in it', async ({ page }) => {
  await signIn(page, '10000002');
  await alertsTab(page).click();
  await expect(page.getByRole('heading', { name: 'No alerts yet' })).toBeVisible();
});
