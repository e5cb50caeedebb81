import { expect, type Page } from '@playwright/test';

/** All that the page holds in sessionStorage and localStorage, names and values, as one text. */
export const storedText = (page: Page) =>
  page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }]));

/** Waits until the app has saved a first loan's schedule, requests and activity for offline use. */
export const untilFetchedAhead = (page: Page) =>
  expect.poll(() => storedText(page)).toContain('fetched-ahead/');
