import { expect, type Page } from '@playwright/test';
import { addDays, indiaDay } from '@edloan/domain';
import type { Demo } from './demos';
import { signIn } from './sign-in';

/** ₹6,00,000 drawn of ₹10,00,000, on simple interest, with no requests. */
export const MEERA = '10000003';
export const inDays = (count: number) => addDays(indiaDay(Date.now()), count);

type Upload = { name: string; mimeType: string; buffer: Buffer };

export function requestForm(page: Page) {
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const choice = (name: string) => page.getByRole('radio', { name, exact: true });
  const declaration = page.getByRole('checkbox', { name: /^I declare/ });
  const submitButton = button(/^(Submit|Resubmit)$/);
  return {
    field,
    button,
    choice,
    declaration,
    submitButton,
    date: page.getByLabel('Needed by', { exact: true }),
    /** The screens underneath stay in the page, hidden. */
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    async fill(amount = '1,50,000') {
      await field('Amount').fill(amount);
      await choice('Tuition').click();
      await choice('In 7 days').click();
      await field('Payee name').fill('Coastal Medical College');
      await field('Payee account reference').fill('CMC-2027-114');
    },
    async attach(files: Upload | Upload[], from = 'Files') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(from).click()]);
      await chooser.setFiles(files);
    },
    async submit() {
      await declaration.check();
      await submitButton.click();
    },
    /** Waits for the request's own screen, and gives its id. */
    async sentId() {
      await expect(page).toHaveURL(/\/tranche\/[\w-]+$/);
      return page.url().split('/').pop()!;
    },
  };
}

/** Signs in and opens a new request on the customer's first loan. */
export async function openRequestForm(page: Page, demo: Demo, customer = MEERA) {
  await signIn(page, customer);
  const api = await demo.api(customer);
  const [loan] = (await api.get('/loans')).items;
  const form = requestForm(page);
  await form.button('Request tranche').first().click();
  await expect(form.field('Amount')).toBeVisible();
  const requests = async () => (await api.get(`/loans/${loan.id}/tranches`)).items;
  return { form, api, loan, requests };
}
