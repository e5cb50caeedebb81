import { BORROWER, expect, expectAccessible, signIn, test, untilFetchedAhead } from './support';
import {
  expectNothingCutOff,
  EVENTFUL,
  INSTITUTION,
  loanCard,
  openLoan,
  OVERDUE,
  postEvent,
  region,
  setTextSize,
  SIMPLE_INTEREST,
  tab,
  THREE_LOANS,
} from './support/loans';
import { button, field } from './support/requests';

const balances = (page) => region(page, 'Where the loan stands');
const picture = (page, name) => page.getByRole('img', { name });
const balanceLine = (page) => picture(page, 'Balance over time').locator('path').first();

test.describe('the sample book', () => {
  test.use({ readOnly: true });

  test('during study it shows the terms, what is drawn, the limit as a sum and the deferred interest', async ({
    page,
  }) => {
    await openLoan(page, BORROWER, 'Summary');
    await expect(region(page, 'Loan terms')).toHaveText(
      /11\.5% a year.*204 months17 years.*SecuritySecured.*CollateralFlat in Pune/,
    );
    await expect(picture(page, '51% of the loan drawn')).toBeVisible();
    await expect(region(page, 'What you can still draw')).toContainText(
      'Sanctioned₹45,00,000− Disbursed₹23,00,000− Open requests₹2,40,000= Available₹19,60,000',
    );
    await expect(region(page, 'How you repay')).toHaveText(
      /While you study.*up to ₹5,000.*deferred so far₹[\d,]+.*joins your principal.*Full EMIs from \d.*Monthly EMI₹[\d,]+.*Last instalment on/,
    );
    await expect(balanceLine(page)).toBeAttached();
    await expectAccessible(page);
  });

  test('after study it shows what is repaid, explains the deferred interest that joined, and the advance', async ({
    page,
  }) => {
    await openLoan(page, THREE_LOANS, 'Summary', '3390');
    await expect(picture(page, /% of principal repaid/)).toBeVisible();
    await expect(balances(page)).toHaveText(
      /of interest deferred while you studied.*Paid in advance₹10,000\.50/,
    );
  });

  test("after new rates and a prepayment it shows today's EMI, the real end and each rate; a prepayment can be tried offline", async ({
    page,
    context,
  }) => {
    await openLoan(page, EVENTFUL, 'Summary', '4471/2024');
    // The formula on about ₹12,37,000 at 11.75% over the 57 months that the prepayment left.
    await expect(balances(page)).toContainText('Monthly EMI₹28,423at 11.75% a year');
    await expect(region(page, 'How you repay')).toContainText('3 years 3 months before the tenure ends');
    await expect(region(page, 'Rate and terms over time')).toHaveText(
      /down from 12\.5% to 11\.75%Now.*up from 12% to 12\.5%.*Began at 12%/,
    );
    await expect(region(page, 'What you can still draw')).toHaveCount(0);
    await expect(region(page, 'Recent activity')).toHaveText(
      /Entry cancelled₹2,869.*Payment received₹2,869[^₹]*Cancelled on/,
    );

    await context.setOffline(true);
    await button(page, 'What if I prepay?').click();
    await field(page, 'Amount to prepay today').fill('500000');
    // ₹7,20,729 at 11.75% takes 30 EMIs of ₹28,423 where 56 were left, or 56 of ₹16,781.
    await expect(region(page, 'Keep the EMI, finish sooner')).toContainText('Time saved26 months');
    await expect(region(page, 'Keep the end date, lower the EMI')).toContainText('New EMI₹16,781');
    await expectAccessible(page);
    await field(page, 'Amount to prepay today').fill('5000000');
    await expect(page.getByRole('alert')).toHaveText('The most that you can prepay today is ₹12,20,729');
    await expect(page.getByText('Interest saved')).toHaveCount(0);
  });

  test('each chart can be read as figures', async ({ page }) => {
    await openLoan(page, THREE_LOANS, 'Summary', '0542');
    await expect(picture(page, '100% of principal repaid')).toBeVisible();
    await button(page, 'Show as figures: Balance over time').click();
    await expect(region(page, 'Balance over time')).toHaveText(/at ₹1,50,000.*End of \d{4}₹0Show as a chart/);

    await button(page, 'Show as figures: Principal and interest by year').click();
    const years = region(page, 'Principal and interest by year');
    const principals = [...(await years.textContent())!.matchAll(/Principal₹([\d,]+)/g)];
    expect(principals.reduce((sum, [, figure]) => sum + Number(figure.replaceAll(',', '')), 0)).toBe(150000);
    await expectAccessible(page);
  });

  test('charts are fetched after the dashboard, and so are there offline', async ({ page, context }) => {
    const fetched = page.waitForEvent('requestfinished', (call) => /\/plots-\w+\.js/.test(call.url()));
    await signIn(page, BORROWER);
    await Promise.all([fetched, untilFetchedAhead(page)]);
    await context.setOffline(true);
    await loanCard(page).getByRole('button').first().click();
    await expect(balanceLine(page)).toBeAttached();
    await expect(button(page, 'Request tranche')).toBeDisabled();
  });

  test('charts that cannot be downloaded give way to their figures', async ({ page }) => {
    await page.route('**/plots-*.js', (call) => call.abort());
    await openLoan(page, BORROWER, 'Summary');
    await expect(region(page, 'Balance over time')).toContainText(/End of \d{4}₹23,00,000/);
  });

  test('a swipe changes tab, and a slanting scroll does not', async ({ page, context }) => {
    await openLoan(page, BORROWER, 'Summary');
    const screen = await context.newCDPSession(page);
    const drag = async (across, down) => {
      const touch = (type, ...touchPoints) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
      await touch('touchStart', { x: 200, y: 500 });
      await touch('touchMove', { x: 200 + across, y: 500 + down });
      await touch('touchEnd');
    };
    const current = page.getByRole('tablist', { name: 'Loan sections' }).getByRole('tab', { selected: true });
    await drag(-80, -200);
    await drag(-150, 0);
    await expect(current).toHaveText('Schedule');
    await drag(150, 0);
    await expect(current).toHaveText('Summary');
  });

  test('under another tab it takes no focus, and it comes back where it was scrolled to', async ({
    page,
  }) => {
    await openLoan(page, BORROWER, 'Summary');
    const prepay = page.locator('button', { hasText: 'What if I prepay?' });
    await prepay.scrollIntoViewIfNeeded();
    await tab(page, 'Calculator').click();
    await expect(prepay).toBeHidden();
    await tab(page, 'Loans').click();
    await expect(prepay).toBeInViewport();
  });

  test("another customer's loan is not found", async ({ page, demo }) => {
    const [theirs] = (await (await demo.api(OVERDUE)).get('/loans')).items;
    await signIn(page, BORROWER);
    await page.goto(`/app/loans/${theirs.id}`);
    await expect(page.getByText("We couldn't find this loan")).toBeVisible();
    await expect(tab(page, 'Summary')).toHaveCount(0);
    await button(page, 'See your loans').click();
    await expect(loanCard(page, '4821')).toBeVisible();
  });

  test('the ₹10 crore summary fits 320 wide, with text at 200% too', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openLoan(page, INSTITUTION, 'Summary');
    await expect(balanceLine(page)).toBeAttached();
    await expectNothingCutOff(page);
    await setTextSize(page, 200);
    await expectNothingCutOff(page);
  });
});

test('a charge and a bounced payment show in the figures and in the activity', async ({ page, demo }) => {
  await openLoan(page, SIMPLE_INTEREST, 'Summary');
  await postEvent(demo, SIMPLE_INTEREST, { kind: 'credit', amount: 1_000_00, reference: 'CHQ-1' });
  await expect(balances(page)).toHaveText(/Next due₹4,375.*Paid in advance₹1,000/);

  await postEvent(demo, SIMPLE_INTEREST, { kind: 'debit', amount: 1_000_00, reverses: 'CHQ-1' });
  await postEvent(demo, SIMPLE_INTEREST, { kind: 'charge', amount: 590_50, narration: 'Cheque return fee' });
  await expect(balances(page)).toHaveText(/₹6,00,000.*Next due₹5,375.*Unpaid charges₹590\.50/);
  const activity = region(page, 'Recent activity');
  await expect(activity).toHaveText(
    /Charge₹590\.50.*Cheque return fee.*Payment bounced₹1,000.*Payment received₹1,000[^₹]*Bounced on/,
  );

  await expect(activity).not.toContainText('Money paid out');
  await button(page, 'Show earlier activity').click();
  await expect(activity).toContainText('Money paid out₹6,00,000');
});
