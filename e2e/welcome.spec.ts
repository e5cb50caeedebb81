import { expect, expectAccessible, test } from './support';
import { goOfflineOnceLoaded } from './support/offline';

test.use({ readOnly: true });
test.beforeEach(({ page }) => page.goto('/app/'));

test('a visitor reads the facts of the three products and the worked example', async ({ page }) => {
  await expect(page.getByRole('main')).toMatchAriaSnapshot(`
    - heading "International student loan"
    - text: /₹1.25 crore · up to 17 years.*tuition, travel, accommodation, living.*full EMIs, simple interest or partial interest.*APR 10% to 25%.*within 3 days/
    - heading "Domestic education loan"
    - text: /₹1.25 crore · up to 15 years.*with or without collateral.*APR 10% to 25%.*within 3 days/
    - heading "Institution loan"
    - text: /₹10 crore · up to 15 years.*receivables-financing.*APR 11% to 25%/
    - region "A worked example": Principal ₹20,00,000 Tenure 120 months Annual rate 12% Monthly EMI ₹28,694 Total interest ₹14,43,280 Total repayment ₹34,43,280
  `);
  await expectAccessible(page);
});

test('Sign in opens the sign-in screen', async ({ page }) => {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('textbox', { name: 'Customer ID, mobile or e-mail' })).toBeVisible();
});

test('offline, the calculator opens, calculates and leads back', async ({ page }) => {
  const openCalculator = page.getByRole('button', { name: 'EMI calculator' });
  await expect(openCalculator).toBeVisible();
  await goOfflineOnceLoaded(page);

  await openCalculator.click();
  await page.getByRole('textbox', { name: 'Principal' }).fill('1000000');
  await expect(page.getByRole('region', { name: 'Result' })).toContainText('Monthly EMI₹14,347');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'International student loan' })).toBeVisible();
});
