import { readFile } from 'node:fs/promises';
import { addDays, addMonths } from '@edloan/domain';
import type { Page } from '@playwright/test';
import { BORROWER, type Demo, expect, expectAccessible, signIn, STAFF, test } from './support';
import { button, submitRequest } from './support/requests';
import { publishStatement } from './support/statements';

async function openDocuments(page: Page, demo: Demo) {
  await signIn(page, BORROWER);
  const [loan] = (await (await demo.api(BORROWER)).get('/loans')).items;
  await page.goto(`/app/loans/${loan.id}?tab=documents`);
  return loan;
}

const sheet = (page: Page, number = 1) => page.getByRole('group', { name: new RegExp(`^Page ${number} of`) });

/** The page has this text, and there is ink on its picture. */
async function expectDrawn(page: Page, text: string | RegExp, number = 1) {
  // The PDF engine is large, and is slow to start on a busy machine.
  await expect(sheet(page, number)).toContainText(text, { timeout: 60_000 });
  const hasInk = await sheet(page, number)
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) =>
      canvas
        .getContext('2d')!
        .getImageData(0, 0, canvas.width, canvas.height)
        .data.some((level, index) => index % 4 === 0 && level < 100),
    );
  expect(hasInk).toBe(true);
}

test('a statement for 13 months is refused, and one for 3 months opens as a PDF', async ({ page, demo }) => {
  const { as_of: today } = await openDocuments(page, demo);
  await page.getByLabel('From', { exact: true }).fill(addDays(addMonths(today, -13), 1));
  await button(page, 'Get statement').click();
  await expect(page.getByText('A statement can cover at most 12 months')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Last 3 months' }).click();
  await button(page, 'Get statement').click();
  await expectDrawn(page, /Account statement.*Ananya Rao.*₹45,00,000/s);
  await expectAccessible(page);

  const [saved] = await Promise.all([page.waitForEvent('download'), button(page, 'Save or share').click()]);
  expect(saved.suggestedFilename()).toMatch(/^Statement .+ to .+\.pdf$/);
  expect((await readFile(await saved.path())).subarray(0, 5).toString()).toBe('%PDF-');
});

test('a downloaded schedule is listed once and opens offline, where downloads are disabled', async ({
  page,
  demo,
}) => {
  await openDocuments(page, demo);
  for (let time = 0; time < 2; time += 1) {
    await button(page, 'Get schedule').click();
    await expectDrawn(page, 'Amortisation schedule');
    await button(page, 'Close').click();
  }
  await page.reload();
  const downloaded = button(page, /^Amortisation schedule Made/);
  await expect(downloaded).toHaveCount(1);

  await page.context().setOffline(true);
  await expect(page.getByRole('main').getByText('You are offline')).toBeVisible();
  await expect(button(page, 'Get statement')).toBeDisabled();
  await expect(button(page, 'Get schedule')).toBeDisabled();
  await downloaded.click();
  await expectDrawn(page, 'Amortisation schedule');
  await sheet(page, 6).scrollIntoViewIfNeeded();
  await expectDrawn(page, /204 \d+ \w{3} \d{4}/, 6);
});

test('a download that fails says so, and trying again makes no second document', async ({ page, demo }) => {
  const loan = await openDocuments(page, demo);
  await page.route('**/documents/*/file', (call) => call.abort());
  await button(page, 'Get statement').click();
  await expect(page.getByRole('alert')).toContainText("We couldn't get this document");

  await page.unroute('**/documents/*/file');
  await button(page, 'Get statement').click();
  await expectDrawn(page, 'Account statement');
  expect((await (await demo.api(BORROWER)).get(`/loans/${loan.id}/documents`)).items).toHaveLength(1);
});

test('the viewer recovers when either part of its PDF engine fails to arrive', async ({ page, demo }) => {
  await openDocuments(page, demo);
  let fetches = 0;
  // The library comes first and then its worker: the first try at each is lost.
  await page.context().route('**/pdfjs-*.js', (call) => (++fetches % 2 ? call.abort() : call.continue()));
  await button(page, 'Get schedule').click();
  await button(page, 'Try again').click();
  await expect.poll(() => fetches).toBe(3);
  await button(page, 'Try again').click();
  await expectDrawn(page, 'Amortisation schedule');
});

test('a statement that staff publish appears without a refresh, opens, and is erased when withdrawn', async ({
  page,
  demo,
}) => {
  const loan = await openDocuments(page, demo);
  await expect(button(page, 'Get statement')).toBeVisible();
  const staff = await demo.api(STAFF);
  const { id } = await publishStatement(staff, loan.id);

  await expect(page.getByRole('heading', { name: 'From your lender' })).toBeVisible();
  await button(page, /1 Apr 2025 to 31 Mar 2026 Published/).click();
  await expectDrawn(page, 'Fee invoice');

  const keptFiles = () =>
    page.evaluate(() => Object.keys(sessionStorage).filter((name) => name.includes('seals/')));
  await page.goto('/app/profile');
  await expect(button(page, 'Sign out').first()).toBeVisible();
  expect(await keptFiles()).toHaveLength(1);
  await staff.delete(`/staff/documents/${id}`);
  await expect.poll(keptFiles).toEqual([]);
});

test('an attachment opens after a failed try, and viewing it again keeps no second copy', async ({
  page,
  demo,
}) => {
  await signIn(page, BORROWER);
  const { id } = await submitRequest(await demo.api(BORROWER), {}, 'invoice.pdf');
  await page.goto(`/app/tranche/${id}`);
  await page.route('**/attachments/*/file', (call) => call.abort());
  await button(page, /invoice\.pdf/).click();
  await expect(page.getByText("We couldn't open this file")).toBeVisible();
  await page.unroute('**/attachments/*/file');
  await button(page, 'Try again').click();
  await expectDrawn(page, 'Fee invoice');

  await button(page, 'Close').click();
  await button(page, /invoice\.pdf/).click();
  await expectDrawn(page, 'Fee invoice');
  const kept = await page.evaluate(() =>
    Object.keys(sessionStorage).filter((name) => name.includes('seals/')),
  );
  expect(kept).toHaveLength(1);
});
