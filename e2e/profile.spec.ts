import type { Page } from '@playwright/test';
import { apiClient, BORROWER, DEMO_CODE, expect, expectAccessible, signIn, test } from './support';
import { button } from './support/requests';

async function openProfile(page: Page) {
  await signIn(page, BORROWER);
  await page.getByRole('tab', { name: 'Profile' }).click();
}

test('the profile shows the customer ID and masked contacts, and signs out after a question', async ({
  page,
  demo,
}) => {
  await openProfile(page);
  for (const text of ['10000001', '••••••0001', 'a•••@example.org', 'This device']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(page.getByRole('heading', { name: 'Support' })).toBeVisible();
  await expectAccessible(page);

  const session = await demo.api(BORROWER);
  await button(page, 'Sign out').click();
  // A question does not outlive its screen.
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goForward();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/app/welcome');
  await expect(() => expect(session.get('/me')).rejects.toThrow('401')).toPass();
});

test('another device is listed, and signing it out ends its session alone', async ({ page, demo }) => {
  await signIn(page, BORROWER);
  const visitor = apiClient(demo.url);
  let challenge_id;
  // The server sends a customer one code in 30 s.
  await expect(async () => {
    ({ challenge_id } = await visitor.post('/auth/identify', { identifier: BORROWER }));
  }).toPass();
  const other = apiClient(
    demo.url,
    (await visitor.post('/auth/verify', { challenge_id, code: DEMO_CODE })).token,
  );
  await other.post('/devices', { device_id: 'lost-phone', platform: 'android' });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, /^End session on Android device/).click();
  await expectAccessible(page);
  await button(page, 'Sign it out').click();

  await expect(page.getByText('Android device')).toHaveCount(0);
  await expect(page.getByText('This device')).toBeVisible();
  await expect(other.get('/me')).rejects.toThrow('401');
});
