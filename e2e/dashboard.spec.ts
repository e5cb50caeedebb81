import { addDays } from '@edloan/domain';
import { BORROWER, expect, expectAccessible, signIn, test, untilFetchedAhead } from './support';
import {
  expectNothingCutOff,
  firstLoan,
  INSTITUTION,
  loanCard,
  OVERDUE,
  postEvent,
  region,
  setTextSize,
  shownDay,
  THREE_LOANS,
} from './support/loans';
import { button } from './support/requests';
import { goOfflineOnceLoaded } from './support/offline';

const PARENT = '10000004';
const attention = (page) => region(page, 'Needs your attention');

test.describe('the sample book', () => {
  test.use({ readOnly: true });

  test('a card shows number, product, sanctioned, disbursed, outstanding, next due, mode and status from one call', async ({
    page,
    demo,
  }) => {
    const due = shownDay(addDays((await firstLoan(demo, BORROWER)).as_of, 5));
    await page.route(/\/loans\/.+\/(instalments|tranches|account-events)/, (call) => call.abort());
    await signIn(page, BORROWER);

    await expect(loanCard(page)).toHaveCount(1);
    for (const text of [
      'International student loan•••• 4821 · Ananya Rao',
      /Outstanding principal₹23,00,000Deferred interest₹[\d,]+/,
      '51% of the loan drawnActive',
      'Sanctioned₹45,00,000',
      'Disbursed₹23,00,000',
      `Next due₹5,000on ${due}`,
      'Repayment modePartial interest',
      '₹2,40,000Under reviewAccommodation request',
    ]) {
      await expect(loanCard(page)).toContainText(text);
    }
    await expect(page.locator('body')).not.toContainText('EDU2025004821');
    await expect(button(page, 'Request tranche')).toBeEnabled();
    await expectAccessible(page);

    // Two taps that land before the next screen is drawn open it once.
    await loanCard(page)
      .getByRole('button', { name: /Under review/ })
      .evaluate((row: HTMLElement) => [row.click(), row.click()]);
    await expect(page).toHaveURL(/\/tranche\//);
    await button(page, 'Back').click();
    await expect(page).toHaveURL(/\/loans$/);
  });

  test('an overdue amount comes first, then a returned request with its remark, then what is due this week', async ({
    page,
  }) => {
    await signIn(page, PARENT);
    await expect(attention(page)).toHaveText(
      /^₹5,104 overdue.*12 days ago.*₹472 in charges\. Payments are counted up to .*7754.*Request TR-\d+ returned.*₹2,75,000.*this semester's fee invoice.*₹5,000 due in 5 days.*4821 · Ananya RaoHow to pay$/,
    );
    await expect(loanCard(page)).toHaveText([
      /7754 · रोहन राव.*Overdue₹5,104.*Next due₹5,104/,
      /4821 · Ananya Rao/,
    ]);
    await expectAccessible(page);
  });

  test('what is overdue leads to one total, the whole loan number and the ways to pay, offline too', async ({
    page,
  }) => {
    await signIn(page, OVERDUE);
    await untilFetchedAhead(page);
    await page.route('**/about', (call) => call.abort());
    await page.reload();
    await expect(loanCard(page)).toBeVisible();
    await goOfflineOnceLoaded(page);

    await button(page, /₹5,104 overdue/).click();
    await expect(region(page, 'Total to pay')).toHaveText(
      /^To pay now₹5,576Overdue since.*₹5,104Unpaid charges₹472/,
    );
    await expect(page.getByText(/^EDU\d+7754$/)).toBeVisible();
    await expect(region(page, 'Pay by UPI')).toContainText(
      'Pay ₹5,576 in a UPI appUPI IDedloan.demo@example',
    );
    await expect(page.getByText('IFSC DEMO0000001')).toBeVisible();
    await expectAccessible(page);
  });

  test('a loan paid in advance, one not yet disbursed and a closed one each say so, in that order', async ({
    page,
  }) => {
    await signIn(page, THREE_LOANS);
    await expect(page.getByText('Nothing needs your attention')).toBeVisible();
    await expect(loanCard(page)).toHaveText([
      /3390.*Paid in advance₹10,000\.50/,
      /9916.*₹0Nothing has been paid out yet[^₹]*tranche\.SanctionedSanctioned₹8,00,000Disbursed₹0/,
      /0542.*₹0This loan is closed.*Closed/,
    ]);
    await expect(button(loanCard(page, '3390'), 'Request tranche')).toHaveCount(0);
    await expect(button(loanCard(page, '9916'), 'Request tranche')).toBeEnabled();
    await expect(button(loanCard(page, '0542'), 'Request tranche')).toHaveCount(0);
    await expectAccessible(page);
  });

  test('a customer with no loans is told so', async ({ page }) => {
    await signIn(page, '10000002');
    await expect(page.getByText('No active loans linked to your profile.')).toBeVisible();
    await expectAccessible(page);
  });

  test('it shows loading, then an error that Try again recovers from', async ({ page }) => {
    let fail;
    const failing = new Promise((resolve) => (fail = resolve));
    await page.route(
      (url) => url.pathname === '/loans',
      async (call) => {
        await failing;
        await call.fulfill({ status: 500, json: { code: 'internal', message: 'The book is being updated' } });
      },
    );
    await signIn(page, BORROWER);
    await expect(page.getByRole('progressbar', { name: 'Loading your loans' })).toBeVisible();
    fail();
    await expect(page.getByText("We couldn't load your loans")).toBeVisible();
    await expectAccessible(page);

    await page.unrouteAll();
    await button(page, 'Try again').click({ timeout: 5000 });
    await expect(loanCard(page)).toContainText('₹23,00,000');
  });

  test('the ₹10 crore card fits 320 wide, with text at 200% too', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.route(/:\d+\/loans$/, async (call) => {
      const json = await (await call.fetch()).json();
      json.items[0].outstanding_principal = 10_09_87_786_39;
      await call.fulfill({ json });
    });
    await signIn(page, INSTITUTION);
    await expect(loanCard(page)).toContainText(/₹10,09,87,786\.39.*Sanctioned₹10,00,00,000/);
    await expectNothingCutOff(page);
    await setTextSize(page, 200);
    await expectNothingCutOff(page);
  });
});

test('Refresh brings a part payment, to the paisa; a bounce undoes it; charges need her until they are cleared', async ({
  page,
  demo,
}) => {
  await page.route('**/live*', () => undefined);
  await signIn(page, OVERDUE);
  await expect(attention(page)).toContainText('₹5,104 overdue');

  await postEvent(demo, OVERDUE, { kind: 'credit', amount: 2_000_25, reference: 'UPI-7' });
  await button(page, 'Refresh').click();
  await expect(attention(page)).toContainText('₹3,103.75 overdue');

  await postEvent(demo, OVERDUE, { kind: 'debit', amount: 2_000_25, reverses: 'UPI-7' });
  await button(page, 'Refresh').click();
  await expect(attention(page)).toContainText('₹5,104 overdue');

  await postEvent(demo, OVERDUE, { kind: 'credit', amount: 5_104_00, same_as: 'new' });
  await button(page, 'Refresh').click();
  await expect(attention(page)).not.toContainText('overdue');
  await expect(attention(page)).toContainText('₹472 in charges to pay');

  await postEvent(demo, OVERDUE, { kind: 'waiver', amount: 472_00 });
  await button(page, 'Refresh').click();
  await expect(attention(page)).not.toContainText('charges');
  await expect(loanCard(page)).not.toContainText(/Overdue|charges/);
});

test('a returned request opens for editing, and stays on top until it is dismissed', async ({ page }) => {
  await signIn(page, OVERDUE);
  await button(page, 'Edit and resubmit').click();
  await expect(page).toHaveURL(/\/request\/[\w-]+\?loan=/);
  await page.goto('/app/loans');

  await button(page, 'Dismiss').click();
  await expect(attention(page)).not.toContainText('returned to you');
  await page.reload();
  await expect(attention(page)).toHaveText(/^₹5,104 overdue[^“]*$/);
});
