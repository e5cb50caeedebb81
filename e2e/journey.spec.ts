import { readFile } from 'node:fs/promises';
import { addDays, formatDay, formatRupees } from '@edloan/domain';
import type { Page } from '@playwright/test';
import { canStartPostgres } from '../apps/server/test/support/postgres';
import { apiClient, expect, pdfFile, signIn, test as base } from './support';
import { startLender } from './support/lender';
import { button, currentStep, decideOnScreen, field, screen, timelineSteps } from './support/requests';
import { sessionsOn } from './support/sessions';

const test = base.extend<{ lender: Awaited<ReturnType<typeof startLender>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async lender({}, use) {
    const lender = await startLender();
    await use(lender);
    await lender.stop();
  },
  baseURL: ({ lender }, use) => use(lender.url),
});

test.skip(!canStartPostgres, 'PostgreSQL was not found');
test.setTimeout(240_000);

/** ₹4,80,000 is approved, and the exchange rate then moves. */
const TRANCHE = 4_83_300_00;
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const keepPicture = (page: Page, name: string) =>
  page.screenshot({ path: test.info().outputPath(`${name}.png`) });

test('on a real server: sign in, read the schedule, request a tranche and follow it to Disbursed', async ({
  lender,
  page,
  newPage,
}) => {
  await signIn(page, lender.borrower.id, lender.borrower.readCode);
  const api = apiClient(lender.url, sessionsOn(lender.url).get(lender.borrower.id)!.verify.token);
  const [loan] = (await api.get('/loans')).items;
  const rows = async () => (await api.get(`/loans/${loan.id}/instalments`)).items;
  const rowsBefore = await rows();
  const nextRow = rowsBefore.findIndex((row: { due_date: string }) => row.due_date > loan.as_of);
  const outstanding = (paise: number) =>
    button(page, new RegExp(`Outstanding principal\\s*${formatRupees(paise)}`));

  await test.step('she reads the schedule', async () => {
    await expect(outstanding(loan.outstanding_principal)).toBeVisible();
    await keepPicture(page, '1-dashboard');
    await outstanding(loan.outstanding_principal).click();
    await tab(page, 'Schedule').click();
    await expect(screen(page)).toContainText(formatDay(rowsBefore[nextRow].due_date));
    await expect(screen(page)).toContainText(formatRupees(rowsBefore[nextRow].closing_balance));
    await keepPicture(page, '2-schedule');
  });

  await test.step('she submits a request with a 2 MB PDF', async () => {
    await tab(page, 'Tranches').click();
    await button(page, 'Request tranche').click();
    await field(page, 'Amount').fill('5,00,000');
    await page.getByRole('radio', { name: 'Tuition' }).click();
    await page.getByLabel('Needed by').fill(addDays(loan.as_of, 6));
    await page.getByRole('radio', { name: 'Institution' }).click();
    await field(page, 'Payee name').fill('Coastal University');
    await field(page, 'Payee account reference').fill('CU-2210');
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Files').last().click(),
    ]);
    await chooser.setFiles(await pdfFile('invoice.pdf', 2 * 1024 * 1024));
    await expect(screen(page)).toContainText('Uploaded');
    await page.getByRole('checkbox').click();
    await button(page, 'Submit').click();
    await expect(currentStep(page)).toContainText(/^Submitted.*by you/);
    await keepPicture(page, '3-submitted');
  });

  const officer = await newPage();
  await test.step('staff return it', async () => {
    await signIn(officer, lender.officer.id, lender.officer.readCode);
    await button(officer, /₹5,00,000.*Submitted/).click();
    await expect(button(officer, /invoice\.pdf.*2(\.0)? MB/)).toBeVisible();
    await button(officer, 'Start review').click();
    await decideOnScreen(officer, 'Return', 'Return request', { Remark: 'The invoice is for ₹4,80,000.' });
    await keepPicture(officer, '4-staff');
  });

  await test.step('she edits and resubmits', async () => {
    await expect(currentStep(page)).toContainText(/^Returned.*The invoice is for ₹4,80,000\./);
    await keepPicture(page, '5-returned');
    await button(page, 'Edit and resubmit').click();
    await field(page, 'Amount').fill('4,80,000');
    await page.getByRole('checkbox').click();
    await button(page, 'Resubmit').click();
    await expect(currentStep(page)).toContainText(/^Resubmitted/);
  });

  await test.step('staff see what changed, approve it and export it', async () => {
    await button(officer, 'Refresh').click();
    await button(officer, 'Start review').click();
    await expect(screen(officer)).toContainText('Amount₹4,80,000Was ₹5,00,000');
    await decideOnScreen(officer, 'Approve', 'Approve request');
    await button(officer, 'Back').click();
    await button(officer, 'Export approved').click();
    const [saved] = await Promise.all([
      officer.waitForEvent('download'),
      button(officer, 'Save or share').click(),
    ]);
    expect(await readFile(await saved.path(), 'utf8')).toContain(`TR-1001,${loan.loan_number},480000,`);
    await button(officer, 'Close').click();
  });

  await test.step('the file brings a payout first, and staff link the request to it and add proof', async () => {
    await lender.importEvents(
      'loan_number,reference,kind,date,amount',
      `${loan.loan_number},SBINR52027010600042,disbursement,${loan.as_of},483300`,
    );
    await button(officer, /TR-1001/).click();
    await button(officer, 'Mark disbursed').click();
    await field(officer, 'UTR').fill('WIRE-9');
    await button(officer, 'Record the payout').click();
    await expect(officer.getByRole('dialog')).toContainText(/Is this the same money.*₹4,83,300/);
    await button(officer, 'The same money: use that payout').click();
    const [chooser] = await Promise.all([
      officer.waitForEvent('filechooser'),
      button(officer, 'Add proof of payment').click(),
    ]);
    await chooser.setFiles(await pdfFile('advice.pdf', 20_000));
    await expect(button(page, /advice\.pdf/)).toBeVisible();
    await expect(screen(page)).toContainText('Asked for₹4,80,000Paid out₹4,83,300');
  });

  await test.step('the timeline has every step, and the balance, limit and schedule have moved', async () => {
    await expect(timelineSteps(page)).toHaveText([
      /^Submitted.*by you/,
      /^Under review.*by the lender/,
      /^Returned.*The invoice is for ₹4,80,000\./,
      /^Resubmitted.*by you/,
      /^Under review/,
      /^Approved/,
      /^Disbursed/,
    ]);
    await expect(page.getByText('SBINR52027010600042', { exact: true })).toBeInViewport();
    await keepPicture(page, '6-disbursed');

    await button(page, 'Back').click();
    await expect(screen(page)).toContainText(
      `Available to request${formatRupees(loan.available_limit - TRANCHE)}`,
    );
    await keepPicture(page, '7-tranches');

    const rowsAfter = await rows();
    expect(rowsAfter.slice(0, nextRow)).toEqual(rowsBefore.slice(0, nextRow));
    expect(rowsAfter.at(-1)).toMatchObject({ due_date: rowsBefore.at(-1).due_date, closing_balance: 0 });
    expect(rowsAfter[nextRow].closing_balance).toBeGreaterThan(rowsBefore[nextRow].closing_balance);
    await tab(page, 'Schedule').click();
    await expect(screen(page)).toContainText(formatRupees(rowsAfter[nextRow].closing_balance));
    await keepPicture(page, '8-schedule');

    await button(page, 'Back').click();
    await expect(outstanding(loan.outstanding_principal + TRANCHE)).toBeVisible();
    await keepPicture(page, '9-dashboard');
  });
});
