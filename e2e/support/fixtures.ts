import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { openDemos, type Demo } from './demos';

interface TestFixtures {
  /** `test.use({ readOnly: true })` lets tests that change nothing share a demo, which saves its start-up. */
  readOnly: boolean;
  /** A running demo that no other test has changed. */
  demo: Demo;
  /** Opens another phone, with storage of its own. */
  newPage: () => Promise<Page>;
  /** What will fail the test at its end. A test that provokes a fault on purpose takes it out. */
  faults: string[];
}

const CHANGES_DEMO = /^(POST|PUT|PATCH|DELETE) \/(loans|tranches|attachments|staff|alert|auth\/logout)/;

export const test = base.extend<TestFixtures, { demos: ReturnType<typeof openDemos> }>({
  readOnly: [false, { option: true }],

  demos: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const demos = openDemos();
      await use(demos);
      await demos.stop();
    },
    { scope: 'worker' },
  ],

  demo: async ({ readOnly, demos }, use) => use(await (readOnly ? demos.shared() : demos.fresh())),

  baseURL: ({ demo }, use) => use(demo.url),

  async newPage({ browser }, use) {
    const pages: Page[] = [];
    await use(async () => {
      const page = await browser.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },

  faults: [
    async ({ browser, readOnly }, use) => {
      const faults: string[] = [];
      const watch = (context: BrowserContext) => {
        context.on('weberror', (event) => faults.push(`Page error: ${event.error().stack ?? event.error()}`));
        context.on('request', (request) => {
          const { hostname, pathname, href } = new URL(request.url());
          const call = `${request.method()} ${pathname}`;
          if (hostname && hostname !== '127.0.0.1') faults.push(`Request to another host: ${href}`);
          if (readOnly && CHANGES_DEMO.test(call)) faults.push(`Write in a read-only test: ${call}`);
        });
      };
      browser.on('context', watch);
      await use(faults);
      browser.off('context', watch);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
