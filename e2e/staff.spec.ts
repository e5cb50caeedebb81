import { addDays, formatDay } from '@edloan/domain';
import type { Page } from '@playwright/test';
import { BORROWER, expect, expectAccessible, pdfFile, signIn, STAFF, test } from './support';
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

const MEERA = '10000003';
const MEERAS_LOAN = 'EDU2026001307';

const queued = (page: Page) => button(page, /₹/);
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

async function openTool(page: Page, tool: string) {
  await signIn(page, STAFF);
  await button(page, 'Find a loan').click();
  await field(page, 'Loan, borrower or request').fill(MEERA);
  await button(page, new RegExp(MEERAS_LOAN)).click();
  await button(page, tool).click();
}

async function postEvent(page: Page, asks: string) {
  await button(page, 'Review and post').click();
  await expect(page.getByRole('dialog')).toContainText(asks);
  await button(page, 'Post').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('in the sample book', () => {
  test.use({ readOnly: true });

  test('the queue lists open requests soonest first, and filters by status', async ({ page }) => {
    await signIn(page, STAFF);
    await expect(queued(page)).toHaveText([
      /Sahyadri.*₹60,00,000.*Approved.*3 days left/,
      /Ananya Rao.*₹2,40,000.*Under review.*6 days left/,
      /Sahyadri.*₹25,00,000.*Submitted.*21 days left/,
    ]);
    await expectAccessible(page);
    await choose(page, 'Returned');
    await expect(queued(page)).toHaveText([/रोहन राव.*₹2,75,000.*Returned/]);
  });

  test('a request shows its borrower, limit, history and number, and each decision asks for what it needs', async ({
    demo,
    page,
  }) => {
    const [loan] = (await (await demo.api(BORROWER)).get('/loans')).items;
    await signIn(page, STAFF);
    await button(page, /Ananya Rao/).click();
    await expect(screen(page)).toContainText(
      'Sanctioned₹45,00,000Disbursed₹23,00,000In open requests₹2,40,000Available limit₹19,60,000',
    );
    await expect(screen(page)).toContainText('LSU-STUDENT-448120');
    await expect(screen(page)).toContainText(`Request ${loan.open_requests[0].number}`);
    await expect(timelineSteps(page)).toHaveText([
      /by Ananya Rao/,
      /^Under review.*by you/,
      /^Approved/,
      /^Disbursed/,
    ]);
    await expectAccessible(page);

    await button(page, 'Reject').click();
    await button(page, 'Reject request').click();
    await expect(page.getByRole('alert')).toHaveText('A reason is required to reject a request');
    await expectAccessible(page);
    await field(page, 'Reason').fill('Half written');
    await button(page, 'Close').click();
    await button(page, 'Approve').click();
    await expect(field(page, 'Remark (optional)')).toHaveValue('');
    await button(page, 'Close').click();
    await button(page, 'Reject').click();
    await expect(field(page, 'Reason')).toHaveValue('Half written');
    await button(page, 'Close').click();

    await button(page, 'Back').click();
    await button(page, /₹60,00,000/).click();
    await button(page, 'Mark disbursed').click();
    await page.getByLabel('Paid out on').fill(addDays(loan.as_of, 1));
    await button(page, 'Record the payout').click();
    await expect(page.getByRole('alert')).toHaveText([
      'The UTR is required to mark a request disbursed',
      'The date cannot be in the future',
    ]);
    await expectAccessible(page);
  });

  test('a loan is found by the start of its number or by a customer ID', async ({ page }) => {
    await signIn(page, STAFF);
    await button(page, 'Find a loan').click();
    const found = button(page, /Customer \d+/);
    await field(page, 'Loan, borrower or request').fill('ins');
    await expect(found).toHaveText([/Sahyadri/]);
    await field(page, 'Loan, borrower or request').fill('nothing');
    await expect(screen(page)).toContainText('No loan matches');
    await field(page, 'Loan, borrower or request').fill('10000004');
    await expect(found).toHaveText([/Ananya Rao/, /रोहन राव/]);
    await expectAccessible(page);

    await found.last().click();
    await expect(screen(page)).toContainText(/Overdue.*Bounce charge.*Payment bounced/);
    await expectAccessible(page);
  });
});

test('one tap starts a review, a link to a far larger payout is questioned, and Back shows nothing stale', async ({
  demo,
  page,
}) => {
  const borrower = await demo.api(MEERA);
  const { id, loan_id } = await submitRequest(borrower, {}, 'invoice.pdf');
  const [earlier] = (await borrower.get(`/loans/${loan_id}/instalments`)).disbursements;
  await signIn(page, STAFF);
  await button(page, /Meera Nair/).click();
  await button(page, /invoice\.pdf/).click();
  await expect(page.getByRole('document', { name: 'invoice.pdf' })).toContainText('Fee invoice');
  await button(page, 'Close').click();

  await button(page, 'Start review').click();
  await expect(currentStep(page)).toContainText('Under review');
  // A colleague approves it while this officer looks at the loan.
  await button(page, 'Open the loan').click();
  await expect(button(page, 'Post an event')).toBeVisible();
  await decide(await demo.api(STAFF), id, ['approved']);
  await button(page, 'Back').click();
  await button(page, 'Mark disbursed').click();
  await field(page, 'UTR').fill(earlier.reference);
  await button(page, 'Record the payout').click();
  await expect(field(page, 'Remark')).toHaveAccessibleDescription(/₹6,00,000 is more than 10% away/);
  await field(page, 'UTR').fill('WIRE-77');
  await button(page, 'Record the payout').click();
  await expect(screen(page)).toContainText('Disbursed₹7,50,000');

  await button(page, 'Back').click();
  await expect(queued(page)).toHaveCount(3);
  await choose(page, 'Disbursed');
  await expect(button(page, /Meera Nair/)).toBeVisible();
});

test('an approval of a stale version is refused, and the new payee is shown', async ({ demo, page }) => {
  const [borrower, staff] = [await demo.api(MEERA), await demo.api(STAFF)];
  const { id } = await submitRequest(borrower);
  await decide(staff, id, ['under_review']);
  await signIn(page, STAFF);
  await button(page, /Meera Nair/).click();
  await button(page, 'Approve').click();

  const returned = await decide(staff, id, ['returned'], { remark: 'Check the payee.' });
  const edited = await borrower.put(`/tranches/${id}`, {
    payee_name: 'Someone Else',
    version: returned.version,
  });
  await borrower.post(`/tranches/${id}/submit`, { declaration: true, version: edited.version });
  await decide(staff, id, ['under_review']);
  // The screen behind the sheet learns of the change, as it does when the app comes back to the front.
  await page.context().setOffline(true);
  await expect(page.getByText('You are offline').first()).toBeAttached();
  await page.context().setOffline(false);

  await expect(page.getByRole('dialog')).toContainText('₹1,50,000 to Coastal University');
  await button(page, 'Approve request').click();
  await expect(page.getByRole('alert')).toContainText('This request changed');
  await expect(screen(page)).toContainText('To Someone Else');
  await expect(screen(page)).toContainText('PayeeSomeone ElseWas Coastal University');
  expect((await staff.get(`/tranches/${id}`)).status).toBe('under_review');
  await expectAccessible(page);

  await decideOnScreen(page, 'Approve', 'Approve request');
  await expect(currentStep(page)).toContainText('Approved');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('300 requests are paged, virtualised and in order on a desktop', async ({ demo, page }) => {
  test.slow();
  // A loan holds three open requests at most, so these are cancelled ones.
  const borrower = await demo.api(MEERA);
  const [{ as_of: today }] = (await borrower.get('/loans')).items;
  for (let place = 300; place >= 1; place -= 1) {
    const { id, version } = await submitRequest(borrower, {
      amount: place * 100,
      needed_by: addDays(today, place),
    });
    await borrower.post(`/tranches/${id}/cancel`, { version });
  }

  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(page, STAFF);
  await choose(page, 'Cancelled');
  await expect(queued(page).nth(1)).toContainText(/₹1\D/);
  expect(await queued(page).count()).toBeLessThanOrEqual(50);

  await page.mouse.move(640, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(button(page, /₹300\D/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  const drawn = (await queued(page).allTextContents()).map((text) => Number(/₹([\d,]+)/.exec(text)![1]));
  expect(drawn.length).toBeLessThan(200);
  expect(drawn.slice(-20)).toEqual(Array.from({ length: 20 }, (_, index) => 281 + index));
  await button(page, /₹300\D/).click();
  await expect(currentStep(page)).toContainText('Cancelled');
});

test('each kind of account event is posted in plain words, after a question', async ({ demo, page }) => {
  const borrower = await demo.api(MEERA);
  await openTool(page, 'Post an event');
  await field(page, 'Amount').fill('five');
  await button(page, 'Review and post').click();
  await expect(page.getByRole('alert')).toHaveText('Enter the amount in rupees, such as 5,000');
  await expectAccessible(page);

  const today = await page.getByLabel('Date', { exact: true }).inputValue();
  await page.getByLabel('Date', { exact: true }).fill(addDays(today, -365));
  await expect(screen(page)).toContainText('That is 365 days ago. Check the month and the year');
  await page.getByLabel('Date', { exact: true }).fill(today);

  await field(page, 'Amount').fill('₹ 1,234.50');
  await field(page, 'Reference (optional)').fill('UPI-9');
  await postEvent(page, 'Payment received: ₹1,234.50');
  await expect(screen(page)).toContainText('Posted: Payment received, ₹1,234.50, reference UPI-9.');

  await field(page, 'Amount').fill('1234.50');
  await field(page, 'Reference (optional)').fill('UPI-9');
  await postEvent(page, 'Payment received: ₹1,234.50');
  await expect(screen(page)).toContainText('Already there, so nothing was posted');

  for (const [answer, outcome] of [
    ['The same money', 'Already there'],
    ['Other money', 'Posted'],
  ]) {
    await field(page, 'Amount').fill('1234.50');
    await page.getByLabel('Date', { exact: true }).fill(addDays(today, -1));
    await field(page, 'Reference (optional)').fill('UPI-9');
    await button(page, 'Review and post').click();
    await button(page, 'Post').click();
    await expect(page.getByRole('dialog')).toContainText('This may be the same money as UPI-9');
    await button(page, new RegExp(`^${answer}`)).click();
    await expect(screen(page).getByRole('status')).toContainText(outcome);
  }

  await choose(page, 'Payment bounced');
  await button(page, 'Review and post').click();
  await expect(page.getByRole('alert')).toHaveText('Choose the entry that this undoes');
  await button(page, 'Choose from the activity').click();
  await expectAccessible(page);
  await button(page, /UPI-9/).last().click();
  await postEvent(page, 'Payment bounced: ₹1,234.50');

  await choose(page, 'Charge');
  await field(page, 'Amount').fill('590');
  await field(page, 'Reference (optional)').fill('FEE-1');
  await postEvent(page, 'Charge: ₹590');

  await choose(page, 'Cancel a mistake');
  await button(page, 'Choose from the activity').click();
  await expect(button(page.getByRole('dialog'), /^Payment received.*UPI-9/)).toHaveCount(1);
  await button(page, /FEE-1/).click();
  await postEvent(page, 'Entry cancelled: ₹590');

  await choose(page, 'Money paid out');
  await field(page, 'Amount').fill('4,00,001');
  await field(page, 'UTR').fill('WIRE-5');
  await postEvent(page, 'Money paid out: ₹4,00,001');
  await expect(page.getByRole('alert')).toContainText('sanctioned');
  await field(page, 'Amount').fill('50000');
  await postEvent(page, 'Money paid out: ₹50,000');

  await choose(page, 'Prepayment');
  await field(page, 'Amount').fill('10000');
  await choose(page, 'The EMI');
  await postEvent(page, 'It brings down the EMI');

  await button(page, 'Back').click();
  await expect(screen(page)).toContainText(
    /Disbursed₹6,50,000.*principal₹6,40,000Next due.*charges₹0Paid in advance₹1,234\.50/,
  );
  await expect(screen(page)).toContainText(/FEE-1Posted by Priya Menon[^₹]+Cancelled on/);
  const [loan] = (await borrower.get('/loans')).items;
  expect((await borrower.get(`/loans/${loan.id}/account-events`)).items.slice(0, 7)).toMatchObject([
    { kind: 'prepayment', amount: 10_000_00, lowers: 'emi' },
    { kind: 'disbursement', amount: 50_000_00, reference: 'WIRE-5', date: loan.as_of },
    { kind: 'correction', amount: 590_00, reverses: 'FEE-1' },
    { kind: 'charge', amount: 590_00 },
    { kind: 'debit', amount: 1_234_50, reverses: 'UPI-9' },
    { kind: 'credit', amount: 1_234_50, cancelled_by: null },
    { kind: 'credit', amount: 1_234_50, cancelled_by: { meaning: 'bounce' } },
  ]);
});

test('an event whose reply is lost is posted once, even if it is edited after a reload', async ({
  demo,
  page,
}) => {
  await openTool(page, 'Post an event');
  const mend = await loseReplies(page, '**/staff/account-events');
  await choose(page, 'Charge');
  await field(page, 'Amount').fill('590');
  await postEvent(page, '₹590');
  await expect(page.getByRole('alert')).toContainText('It is safe to try again');
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('Leave without sending?');
  await button(page, 'Stay').click();
  await page.getByRole('tab', { name: 'Queue' }).click();
  await button(page, 'Stay').click();
  await expect(field(page, 'Amount')).toHaveValue('590');
  await expect(page).toHaveURL(/\/post$/);
  await mend();

  await page.reload();
  await choose(page, 'Charge');
  await field(page, 'Amount').fill('600');
  await postEvent(page, '₹600');
  await expect(page.getByRole('alert')).toContainText('Your earlier try went through');
  expect((await (await demo.api(MEERA)).get('/loans')).items[0].unpaid_charges).toBe(590_00);

  await field(page, 'Amount').fill('1');
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(page).not.toHaveURL(/\/post$/);
});

test('a published statement reaches the borrower, until it is withdrawn', async ({ demo, page }) => {
  const borrower = await demo.api(MEERA);
  const [loan] = (await borrower.get('/loans')).items;
  const period = { period_from: addDays(loan.as_of, -90), period_to: loan.as_of };
  const attach = async (name: string, file: Awaited<ReturnType<typeof pdfFile>>) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, name).click()]);
    await chooser.setFiles(file);
    await expect(screen(page)).toContainText(file.name);
  };
  await openTool(page, 'Publish a statement');
  await page.getByLabel('From', { exact: true }).fill(addDays(loan.as_of, -400));
  await page.getByLabel('To', { exact: true }).fill(period.period_to);
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toHaveText([
    'A statement can cover at most 12 months',
    "Choose the statement's PDF",
  ]);
  await expectAccessible(page);

  await page.getByLabel('From', { exact: true }).fill(period.period_from);
  await attach('Choose a PDF', {
    name: 'notes.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('Only text'),
  });
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('PDF');

  await attach('Choose another PDF', await pdfFile('statement.pdf', 50_000));
  await button(page, 'Publish').click();
  await expect(screen(page)).toContainText(`Published the statement for ${formatDay(period.period_from)}`);
  expect((await borrower.get(`/loans/${loan.id}/documents`)).items).toMatchObject([
    { ...period, published: true },
  ]);

  await button(page, /^Withdraw the statement for/).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await expect(screen(page)).toContainText('Withdrew the statement');
  expect((await borrower.get(`/loans/${loan.id}/documents`)).items).toEqual([]);
});

test('an exchange rate is set, and borrowers get it', async ({ demo, page }) => {
  await signIn(page, STAFF);
  await button(page, 'Exchange rates').click();
  await button(page, /^SGD.*No rate yet/).click();
  await field(page, 'Rupees for one unit').fill('0');
  await button(page, 'Set rate').click();
  await expect(page.getByRole('alert')).toHaveText('Enter the rate in rupees, such as 83.25');
  await expectAccessible(page);

  await field(page, 'Rupees for one unit').fill('66.25');
  await button(page, 'Set rate').click();
  await button(page, 'Yes, set this rate').click();
  await button(page, /^SGD.*₹66\.25/).click();
  await field(page, 'Rupees for one unit').fill('6625');
  await button(page, 'Set rate').click();
  await expect(page.getByRole('dialog')).toContainText('far from its last rate, ₹66.25');
  await button(page, 'Change it').click();
  expect(await (await demo.api(MEERA)).get('/fx-rate?currency=SGD')).toMatchObject({ rate: '66.25' });
});
