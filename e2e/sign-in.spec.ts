import type { Page } from '@playwright/test';
import { BORROWER, DEMO_CODE, expect, expectAccessible, signIn, STAFF, test } from './support';

const identifier = (page: Page) => page.getByRole('textbox', { name: 'Customer ID, mobile or e-mail' });
const code = (page: Page) => page.getByRole('textbox', { name: '6-digit code' });

async function askForCode(page: Page, typed: string) {
  await page.goto('/app/sign-in');
  await identifier(page).fill(typed);
  await page.getByRole('button', { name: 'Send code' }).click();
}

test.describe(() => {
  test.use({ readOnly: true });

  test('an unregistered mobile is told "No customer record found", and gets no code', async ({ page }) => {
    const reply = page.waitForResponse('**/auth/identify');
    await askForCode(page, '9876500000');
    await expect(page.getByText('No customer record found; contact support.')).toBeVisible();
    expect((await reply).status()).toBe(404);
    await expect(code(page)).toBeHidden();
    await expect(identifier(page)).toHaveValue('9876500000');
    await expectAccessible(page);
  });

  test("the right code opens a dashboard of the borrower's loans only", async ({ page }) => {
    await signIn(page, BORROWER);
    await expect(page.getByText('•••• 4821').first()).toBeVisible();
    await expect(page.getByText(/1307|7754|3390|9916|0542|0073/)).toHaveCount(0);
    await expect(page.getByRole('tab')).toHaveText([/Loans/, /Alerts/, /Calculator/, /Profile/]);
    await expect(page.getByText('Demo with sample data')).toBeVisible();
  });

  test('the dashboard needs one request after the code', async ({ page }) => {
    const needed = /^\/(app\/|auth\/|loans$)/;
    await page.route(
      ({ pathname }) => !needed.test(pathname),
      () => undefined,
    );
    const lists: string[] = [];
    page.on('request', (call) => call.url().endsWith('/loans') && lists.push(call.url()));
    await signIn(page, BORROWER);
    await expect(page.getByText('•••• 4821').first()).toBeVisible();
    expect(lists.filter((url) => !url.includes('/app/'))).toHaveLength(1);
  });

  test('a new borrower with no loans sees the empty dashboard', async ({ page }) => {
    await signIn(page, '10000002');
    await expect(page.getByText('No active loans linked to your profile')).toBeVisible();
  });

  test('staff land on the queue, and a borrower cannot open it', async ({ page, newPage }) => {
    await signIn(page, STAFF);
    await expect(page).toHaveURL('/app/queue');
    await expect(page.getByRole('navigation').getByRole('tab').first()).toHaveText('Queue');
    await expect(page.getByRole('tab', { name: 'Loans' })).toHaveCount(0);

    const borrower = await newPage();
    await signIn(borrower, BORROWER);
    await borrower.goto('/app/queue');
    await expect(borrower).toHaveURL('/app/loans');
  });

  for (const [customer, home] of [
    [BORROWER, '/app/loans'],
    [STAFF, '/app/queue'],
  ] as const) {
    test(`signed in, a start with no address or an unknown one leads to ${home}`, async ({ page }) => {
      await signIn(page, customer);
      for (const path of ['/app/', '/app/nowhere']) {
        await page.goto(path);
        await expect(page).toHaveURL(home);
        await expect(page.getByRole('main')).toContainText('₹');
      }
    });
  }

  test('signed out, every other address leads to Welcome', async ({ page }) => {
    for (const path of [
      'loans',
      'loans/1',
      'queue',
      'profile',
      'request/1',
      'tranche/1',
      'viewer',
      'nowhere',
    ]) {
      await page.goto(`/app/${path}`);
      await expect(page).toHaveURL('/app/welcome');
    }
    await page.goto('/app/code');
    await expect(identifier(page)).toBeVisible();
  });

  test('the field says what it has detected, and what it needs', async ({ page }) => {
    await askForCode(page, '12345');
    await expect(page.getByText(/Enter your customer ID \(8 to 12 digits\)/)).toBeVisible();
    for (const [typed, kind] of [
      ['00123456', 'a customer ID'],
      ['+91 98765-43210', 'a mobile number'],
      ['+1 (416) 555-0123', 'a mobile number'],
      ['9876543210', 'a mobile number or a customer ID'],
      [' Ananya@Example.org', 'an e-mail address'],
    ] as const) {
      await identifier(page).fill(typed);
      await expect(page.getByText(`Looks like ${kind}`, { exact: true })).toBeVisible();
    }
    await expect(page.getByText(/This is a demo/)).toBeVisible();
  });
});

test('the code screen masks its destinations, opens resend after 30 s, and takes a pasted code', async ({
  page,
}) => {
  await page.clock.install();
  await askForCode(page, 'ANANYA@example.org ');
  await expect(page.getByText('••••••0001')).toBeVisible();
  await expect(page.getByText('a•••@example.org')).toBeVisible();
  await expect(page.getByRole('button', { name: /Resend code in \d+ s/ })).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(code(page)).toBeVisible();

  await page.reload();
  await expect(code(page)).toBeVisible();
  await page.clock.fastForward(30_000);
  await expect(page.getByRole('button', { name: 'Resend code', exact: true })).toBeEnabled();
  await code(page).fill('123 456');
  await expect(page).toHaveURL('/app/loans');
});

test('five wrong codes lock sign-in for 15 minutes, and end the code', async ({ page }) => {
  await page.clock.install();
  await askForCode(page, BORROWER);
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await code(page).fill('000000');
    await expect(page.getByText(`That code is wrong. ${left} left`)).toBeVisible();
  }
  await code(page).fill('000000');
  await expect(page.getByText('Too many wrong codes. Try again in 15 minutes')).toBeVisible();
  await expect(code(page)).toBeHidden();
  await expectAccessible(page);

  await page.clock.fastForward('15:00');
  await expect(page.getByText('That code no longer works')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Resend code', exact: true })).toBeEnabled();
  await expect(code(page)).toBeHidden();

  // The server's clock has not moved.
  await askForCode(page, 'ananya@example.org');
  await expect(page.getByText(/Too many wrong codes/)).toBeVisible();
});

test('a code that met no connection stays in the field, to be sent again', async ({ page, context }) => {
  await askForCode(page, BORROWER);
  await expect(code(page)).toBeVisible();
  await context.setOffline(true);
  await code(page).fill(DEMO_CODE);
  await expect(page.getByText(/We couldn't reach the server/)).toBeVisible();
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Verify' }).click();
  await expect(page).toHaveURL('/app/loans');
});
