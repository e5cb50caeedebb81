import type { Page } from '@playwright/test';

/** For a page that has not yet heard from the server: its other screens arrive just after the first is drawn. */
export async function goOfflineOnceLoaded(page: Page) {
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => /\/parts-\w+\.js$/.test(name)),
  );
  await page.context().setOffline(true);
}
