import { expect, type Page } from '@playwright/test';
import { addDays } from '@edloan/domain';
import type { Api } from './api';
import { makePdf } from './pdf';

/** ₹1,50,000 of tuition on the customer's first loan, unless `fields` says otherwise. */
export async function submitRequest(borrower: Api, fields: object = {}, attachment?: string) {
  const [loan] = (await borrower.get('/loans')).items;
  const { id } = await borrower.post(`/loans/${loan.id}/tranches`, {
    amount: 1_50_000_00,
    purpose: 'tuition',
    payee_type: 'institution',
    payee_name: 'Coastal University',
    payee_account_ref: 'CU-2210',
    needed_by: addDays(loan.as_of, 6),
    ...fields,
  });
  if (attachment) {
    const form = new FormData();
    form.append('file', new Blob([await makePdf(20_000)], { type: 'application/pdf' }), attachment);
    await borrower.post(`/tranches/${id}/attachments`, form);
  }
  const { version } = await borrower.get(`/tranches/${id}`);
  return borrower.post(`/tranches/${id}/submit`, { declaration: true, version });
}

/** Makes each of these moves in turn, as staff. The last one carries the details. */
export async function decide(staff: Api, id: string, moves: string[], details: object = {}) {
  let request = await staff.get(`/tranches/${id}`);
  for (const [index, status] of moves.entries()) {
    const more = index === moves.length - 1 && details;
    request = await staff.post(`/staff/tranches/${id}/status`, { status, version: request.version, ...more });
  }
  return request;
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
/** The screen on top: those under it stay in the page. */
export const screen = (page: Page) => page.getByRole('main');
export const timelineSteps = (page: Page) =>
  page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
export const currentStep = (page: Page) => timelineSteps(page).and(page.locator('[aria-current]'));

/** Makes a decision that has a sheet, on the staff screen of a request. */
export async function decideOnScreen(
  page: Page,
  action: string,
  confirm: string,
  typed: Record<string, string> = {},
) {
  await button(page, action).click();
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await button(page, confirm).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Lets the calls reach the server but loses their replies, until the returned function is called. */
export async function loseReplies(page: Page, route: string) {
  await page.route(route, async (call) => {
    await call.fetch();
    await call.abort();
  });
  return () => page.unroute(route);
}
