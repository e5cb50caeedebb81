import { addDays, formatDay, TRANCHE_STATUS_NAMES } from '@edloan/domain';
import type { Page } from '@playwright/test';
import { BORROWER, type Demo, expect, expectAccessible, signIn, STAFF, test } from './support';
import {
  button,
  currentStep,
  decide,
  decideOnScreen,
  field,
  loseReplies,
  screen,
  submitRequest,
  timelineSteps,
} from './support/requests';

/** ₹6,00,000 drawn of ₹10,00,000, simple interest at 10.75%, and no requests. */
const MEERA = '10000003';
const CO_APPLICANT = '10000004';

async function openRequest(page: Page, customer: string, id: string) {
  await signIn(page, customer);
  await page.goto(`/app/tranche/${id}`);
  await expect(currentStep(page)).toBeVisible();
}

async function withRequest(demo: Demo, attachment?: string) {
  const [borrower, staff] = [await demo.api(MEERA), await demo.api(STAFF)];
  const request = await submitRequest(borrower, {}, attachment);
  return { borrower, staff, request, today: addDays(request.needed_by, -6) };
}

const alertsTab = (page: Page) => page.getByRole('navigation', { name: 'Main' }).getByLabel(/^Alerts/);

test('a return needs a remark, alerts the borrower, and she edits and resubmits', async ({
  demo,
  page,
  newPage,
}) => {
  const { borrower, request } = await withRequest(demo);
  const officer = await newPage();
  await signIn(page, MEERA);
  await signIn(officer, STAFF);
  await button(officer, /Meera Nair/).click();
  await button(officer, 'Start review').click();

  await button(officer, 'Return').click();
  await button(officer, 'Return request').click();
  await expect(officer.getByText('A remark is required to return a request')).toBeVisible();
  expect((await borrower.get(`/tranches/${request.id}`)).status).toBe('under_review');
  await field(officer, 'Remark').fill('The invoice says ₹1,40,000.');
  await button(officer, 'Return request').click();
  await expect(currentStep(officer)).toContainText('Returned');

  await alertsTab(page).click();
  await button(page, /Request TR-\d+ returned.*The invoice says ₹1,40,000\./).click();
  await expect(screen(page)).toContainText('Waiting for you');
  await expect(currentStep(page)).toContainText(/Returned.*by the lender.*The invoice says ₹1,40,000\./);

  await button(page, 'Edit and resubmit').click();
  await expect(field(page, 'Amount')).toHaveValue('1,50,000');
  await expect(screen(page)).toContainText('The invoice says ₹1,40,000.');
  await field(page, 'Amount').fill('1,40,000');
  await page.getByRole('checkbox').click();
  await button(page, 'Resubmit').click();
  await expect(currentStep(page)).toContainText(/Resubmitted.*by you/);
  expect(await borrower.get(`/tranches/${request.id}`)).toMatchObject({
    status: 'submitted',
    amount: 1_40_000_00,
  });
});

test('Disbursed with a UTR raises the disbursed amount, and the timeline shows all steps', async ({
  demo,
  page,
  newPage,
  context,
}) => {
  const { request, today } = await withRequest(demo);
  const officer = await newPage();
  await signIn(officer, STAFF);
  await button(officer, /Meera Nair/).click();
  await button(officer, 'Start review').click();
  await decideOnScreen(officer, 'Approve', 'Approve request');
  await decideOnScreen(officer, 'Mark disbursed', 'Record the payout', { UTR: 'HDFCR52027010600417' });

  await signIn(page, MEERA);
  await expect(screen(page)).toContainText('Disbursed₹7,50,000');
  await page.goto(`/app/tranche/${request.id}`);
  await expect(timelineSteps(page)).toHaveText([
    /^Submitted.*\d:\d\d [ap]m · by you/,
    /^Under review.*by the lender/,
    /^Approved.*by the lender/,
    /^Disbursed.*by the lender/,
  ]);
  await expect(screen(page)).toContainText(`Paid out on ${formatDay(today)}`);
  // 6,00,000 for a month and 1,50,000 for 18 days, at 10.75%; then 7,50,000 for a month.
  await expect(currentStep(page)).toContainText(`₹6,170Due ${formatDay(addDays(today, 18))}`);
  await expect(currentStep(page)).toContainText('The instalment after it₹6,719');

  await expect(page.getByText('HDFCR52027010600417', { exact: true })).toBeInViewport();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy UTR').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('HDFCR52027010600417');
});

test('cancelling a Submitted request asks first, and restores the limit', async ({ demo, page }) => {
  const { borrower, request } = await withRequest(demo);
  await signIn(page, MEERA);
  await page.goto(`/app/loans/${request.loan_id}?tab=tranches`);
  await expect(screen(page)).toContainText('Available to request₹2,50,000');
  await button(page, /Coastal University.*Submitted.*6 days left/).click();

  await button(page, 'Cancel request').click();
  await expect(page.getByRole('dialog')).toContainText('₹1,50,000 will not be paid to Coastal University');
  await expectAccessible(page);
  await button(page, 'Keep the request').click();
  expect((await borrower.get(`/tranches/${request.id}`)).status).toBe('submitted');

  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel it').click();
  await expect(timelineSteps(page)).toHaveText([/^Submitted/, /^Cancelled.*by you/]);
  await button(page, 'Back').click();
  await expect(screen(page)).toContainText('Available to request₹4,00,000');
  await expect(button(page, /Coastal University.*Cancelled/)).toBeVisible();
});

test('a cancel whose reply is lost is retried under the same key, and one that is too late says so', async ({
  demo,
  page,
}) => {
  const { borrower, staff, request } = await withRequest(demo);
  await openRequest(page, MEERA, request.id);
  const keys = new Set();
  page.on('request', (call) => call.url().endsWith('/cancel') && keys.add(call.headers()['idempotency-key']));
  const mend = await loseReplies(page, '**/cancel');
  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel it').click();
  await expect(page.getByRole('dialog')).toContainText('It is safe to try again');
  await mend();
  await button(page, 'Yes, cancel it').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(timelineSteps(page)).toHaveText([/^Submitted/, /^Cancelled/]);
  expect([...keys]).toEqual([expect.any(String)]);

  const second = await submitRequest(borrower);
  await page.goto(`/app/tranche/${second.id}`);
  await button(page, 'Cancel request').click();
  await decide(staff, second.id, ['under_review']);
  await button(page, 'Yes, cancel it').click();
  await expect(page.getByRole('alert')).toContainText('It is now Under review');
  await expect(currentStep(page)).toContainText('Under review');
  await expect(button(page, 'Cancel request')).toBeHidden();
});

test('a decision and an account event reach the timeline, the card and the badge with no refresh', async ({
  demo,
  page,
}) => {
  const { borrower, staff, request, today } = await withRequest(demo);
  await borrower.post('/alerts/read', {});
  await signIn(page, MEERA);
  await expect(button(page, /₹1,50,000.*Submitted/)).toBeVisible();
  await expect(alertsTab(page)).toHaveAccessibleName('Alerts');

  await decide(staff, request.id, ['under_review']);
  await expect(button(page, /₹1,50,000.*Under review/)).toBeVisible();
  await expect(alertsTab(page)).toHaveAccessibleName('Alerts, 1 unread');

  await staff.post('/staff/account-events', {
    loan_id: request.loan_id,
    kind: 'charge',
    amount: 590_00,
    date: today,
  });
  await expect(screen(page)).toContainText('Unpaid charges₹590');
  await expect(alertsTab(page)).toHaveAccessibleName('Alerts, 2 unread');

  await button(page, /₹1,50,000.*Under review/).click();
  await expect(timelineSteps(page)).toHaveText([
    /^Submitted/,
    /^Under review/,
    /^ApprovedNext/,
    /^DisbursedThen/,
  ]);
  await decide(staff, request.id, ['approved', 'disbursed'], { utr: 'WIRE-1', disbursed_on: today });
  await expect(currentStep(page)).toContainText(/^Disbursed.*₹6,719/);

  const cameBack = { kind: 'credit', amount: 1_50_000_00, date: today, reverses: 'WIRE-1' };
  await staff.post('/staff/account-events', { loan_id: request.loan_id, ...cameBack });
  await expect(screen(page)).toContainText(`This payout was cancelled on ${formatDay(today)}`);
  await expect(currentStep(page)).toContainText(/^Payout cancelled/);
  await page.goto(`/app/loans/${request.loan_id}?tab=tranches`);
  await expect(button(page, /Coastal University/)).toContainText(/Payout cancelledCancelled on/);
});

test('a timeline never opened is there offline, and catches up when the connection returns', async ({
  demo,
  page,
  context,
}) => {
  const { staff, request } = await withRequest(demo, 'invoice.pdf');
  const fetchedAhead = page.waitForResponse(`**/tranches/${request.id}`);
  await signIn(page, MEERA);
  await (await fetchedAhead).finished();
  await context.setOffline(true);
  await expect(page.getByText('You are offline').first()).toBeVisible();

  await button(page, /₹1,50,000.*Submitted/).click();
  await expect(currentStep(page)).toContainText(/^Submitted.*by you/);
  await expect(screen(page)).toContainText('You are offline');
  await expect(button(page, 'Cancel request')).toBeDisabled();
  await expect(button(page, /invoice\.pdf/)).toBeDisabled();
  await expectAccessible(page);

  await decide(staff, request.id, ['under_review', 'approved']);
  await expect(currentStep(page)).toContainText('Submitted');
  await context.setOffline(false);
  await expect(timelineSteps(page)).toHaveText([
    /^Submitted/,
    /^Under review/,
    /^Approved.*by the lender/,
    /^Disbursed/,
  ]);
  await expect(screen(page)).not.toContainText('You are offline');
});

test('a decision made while only the live feed is cut shows once it is back', async ({ demo, page }) => {
  const { staff, request } = await withRequest(demo);
  await openRequest(page, MEERA, request.id);
  await page.route('**/live*', (call) => call.abort());
  const cut = page.waitForEvent('requestfailed', (call) => call.url().includes('/live'));
  // This ends the call that was already waiting.
  await decide(staff, request.id, ['under_review']);
  await cut;
  await expect(currentStep(page)).toContainText('Under review');

  await decide(staff, request.id, ['rejected'], { remark: 'The course is not covered.' });
  await page.unroute('**/live*');
  await expect(currentStep(page)).toContainText(/^Rejected.*The course is not covered\./);
});

test("a co-applicant's moves are named as theirs, and the borrower's as hers", async ({
  demo,
  page,
  newPage,
}) => {
  const request = await submitRequest(await demo.api(CO_APPLICANT));
  await openRequest(page, BORROWER, request.id);
  await expect(currentStep(page)).toContainText('by your co-applicant');
  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel it').click();
  await expect(currentStep(page)).toContainText(/^Cancelled.*by you$/);

  const parent = await newPage();
  await openRequest(parent, CO_APPLICANT, request.id);
  await expect(timelineSteps(parent)).toHaveText([/^Submitted.*by you$/, /^Cancelled.*by Ananya Rao$/]);
});

test('an attachment opens in the app', async ({ demo, page, context }) => {
  const { request } = await withRequest(demo, 'invoice.pdf');
  await openRequest(page, MEERA, request.id);
  const fetched = page.waitForResponse(`**/attachments/${request.attachments[0].id}/file`);
  await button(page, /invoice\.pdf.*20 KB/).click();
  expect((await fetched).status()).toBe(200);
  await expect(page.getByRole('document', { name: 'invoice.pdf' })).toContainText('Fee invoice');
  expect(context.pages()).toHaveLength(1);
});

test.describe('in the sample book', () => {
  test.use({ readOnly: true });

  const STANDINGS = [
    ['submitted', '20000001', /Waiting for the lender.*21 days left/],
    ['under_review', BORROWER, /Waiting for the lender.*6 days left.*CAD 3,900/],
    ['returned', '10000005', /Waiting for you.*9 days left.*Please attach this semester's fee invoice\./],
    ['approved', '20000001', /Waiting for the lender.*3 days left/],
    ['disbursed', BORROWER, /Paid out on.*Full EMI/],
    ['rejected', '10000005', /The lender rejected this request.*A vehicle is not an education cost/],
    ['cancelled', BORROWER, /This request was cancelled/],
  ] as const;

  for (const [status, customer, says] of STANDINGS) {
    const name = TRANCHE_STATUS_NAMES[status];
    test(`${name} is listed, says where it stands, and is accessible`, async ({ demo, page }) => {
      const [loan] = (await (await demo.api(customer)).get('/loans')).items;
      await signIn(page, customer);
      await page.goto(`/app/loans/${loan.id}?tab=tranches`);
      await expect(button(page, new RegExp(name))).toBeVisible();
      await expectAccessible(page);

      await button(page, new RegExp(name)).click();
      await expect(screen(page)).toContainText(says);
      await expectAccessible(page);
    });
  }

  test("a loan with no requests says so, and another customer's request does not open", async ({
    demo,
    page,
  }) => {
    const [loan] = (await (await demo.api(MEERA)).get('/loans')).items;
    const [othersLoan] = (await (await demo.api(BORROWER)).get('/loans')).items;
    await signIn(page, MEERA);
    await page.goto(`/app/loans/${loan.id}?tab=tranches`);
    await expect(screen(page)).toContainText(/No requests yet.*₹6,00,000/);
    await expectAccessible(page);

    await page.goto(`/app/tranche/${othersLoan.open_requests[0].id}`);
    await expect(page.getByRole('alert')).toContainText("We couldn't load this");
    await expect(screen(page)).not.toContainText('Lakeshore');
    await expectAccessible(page);
  });
});
