import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { demoAt, type Demo } from './demos';
import { closeDemo, openDemo } from './hosted-demos';

interface TestFixtures {
  /** `test.use({ readOnly: true })` fails a test in which the app changes anything on the server. */
  readOnly: boolean;
  /** A demo of the test's own. */
  demo: Demo;
  /** Opens another phone, with storage of its own. */
  newPage: () => Promise<Page>;
  /** What will fail the test at its end. A test that provokes a fault on purpose takes it out. */
  faults: string[];
}

const CHANGES_DEMO = /^(POST|PUT|PATCH|DELETE) \/(loans|tranches|attachments|staff|alert|auth\/logout)/;

export const test = base.extend<TestFixtures>({
  readOnly: [false, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async demo({}, use) {
    const url = await openDemo();
    await use(demoAt(url));
    await closeDemo(url);
  },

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
