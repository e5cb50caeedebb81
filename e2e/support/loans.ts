import { expect, type Page } from '@playwright/test';
import { addDays } from '@edloan/domain';
import type { Demo } from './demos';
import { STAFF } from './sessions';
import { signIn } from './sign-in';

export const SIMPLE_INTEREST = '10000003';
export const OVERDUE = '10000005';
export const THREE_LOANS = '10000006';
export const EVENTFUL = '10000007';
export const INSTITUTION = '20000001';

export const loanCard = (page: Page, ending = '') =>
  page.getByRole('group', { name: new RegExp(`loan ending ${ending}`) });
export const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

/** Signs in and taps through to a loan: the first, or the one whose number ends so. */
export async function openLoan(page: Page, customer: string, tabName: string, ending = '') {
  await signIn(page, customer);
  await loanCard(page, ending).getByRole('button').first().click();
  await tab(page, tabName).click();
}

export const firstLoan = async (demo: Demo, customer: string) =>
  (await (await demo.api(customer)).get('/loans')).items[0];

/** Posts an account event on the customer's first loan, as staff. */
export async function postEvent(
  demo: Demo,
  customer: string,
  { daysAgo = 0, ...event }: Record<string, string | number>,
) {
  const loan = await firstLoan(demo, customer);
  const date = addDays(loan.as_of, -daysAgo);
  await (await demo.api(STAFF)).post('/staff/account-events', { loan_id: loan.id, date, ...event });
}

/** `5 Sep 2026`, worked out apart from the app's own formatter. */
export const shownDay = (day: string) => new Date(day).toUTCString().slice(5, 16).replace(/^0/, '');

export const setTextSize = (page: Page, percent: number) =>
  page.evaluate((size) => document.documentElement.style.setProperty('font-size', size), `${percent}%`);

/** No visible text passes the window's sides, and no amount is broken across lines. */
export async function expectNothingCutOff(page: Page) {
  const faults = () =>
    page.getByRole('main').evaluate((main) => {
      const found = [];
      const texts = document.createTreeWalker(main, NodeFilter.SHOW_TEXT);
      for (let node = texts.nextNode(); node; node = texts.nextNode()) {
        if (!node.parentElement?.checkVisibility({ visibilityProperty: true })) continue;
        for (const { 0: word, index } of node.textContent!.matchAll(/₹[\d,.]*\d|[^\s₹]+/g)) {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const { left, right } = range.getBoundingClientRect();
          const broken = word.startsWith('₹') && range.getClientRects().length > 1;
          if (broken || left < 0 || right > window.innerWidth) found.push(word);
        }
      }
      return found;
    });
  await expect.poll(faults).toEqual([]);
}
