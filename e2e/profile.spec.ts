import type { Page } from '@playwright/test';
import { BORROWER, expect, expectAccessible, signIn, storedText, test, untilFetchedAhead } from './support';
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

test('a device that is signed out from another leaves at once, erases her data and says why', async ({
  page,
  newPage,
}) => {
  const lost = await newPage();
  // By her e-mail, so that the two pages do not share a session.
  await signIn(lost, 'ananya@example.org');
  await untilFetchedAhead(lost);
  await openProfile(page);
  await button(page, /^Sign out Web browser/).click();
  await expectAccessible(page);
  await button(page, 'Sign it out').click();

  await expect(lost.getByText(/It was signed out from another of your devices/)).toBeVisible();
  await expectAccessible(lost);
  expect(await storedText(lost)).not.toMatch(/EDU2025004821|Ananya|session/);
  await expect(page.getByText('Web browser')).toHaveCount(1);
  await expect(page.getByText('This device')).toBeVisible();
});
