import { existsSync } from 'node:fs';
import path from 'node:path';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { webFolder } from '../../apps/server/src/platform/paths';
import { fromSource, startServer } from '../../apps/server/test/support/process';
import { demoApi } from './api';
import { sessionsOn } from './sessions';

async function startDemo() {
  if (!existsSync(path.join(webFolder, 'index.html'))) {
    throw new Error('The web app has not been built. Run: npm run export:web -w apps/mobile');
  }
  // Optimising the database's WebAssembly takes a quarter of the CPU of a demo that lives for seconds.
  const nodeArgs = ['--liftoff-only', ...fromSource.nodeArgs];
  const server = await startServer('demo', {}, { ...fromSource, nodeArgs });
  // An earlier demo may have had this port.
  sessionsOn(server.url).clear();
  return {
    url: server.url,
    /** An API client signed in as this customer. */
    api: (identifier: string) => demoApi(server.url, identifier),
    stop: server.kill,
  };
}

export type Demo = Awaited<ReturnType<typeof startDemo>>;

interface TestFixtures {
  /** `test.use({ readOnly: true })` lets tests that change nothing share a demo, which saves its start-up. */
  readOnly: boolean;
  /** A running `edloan demo` that no other test has changed. */
  demo: Demo;
  /** Opens another phone, with storage of its own. */
  newPage: () => Promise<Page>;
  /** What will fail the test at its end. A test that provokes a fault on purpose takes it out. */
  faults: string[];
}

const CHANGES_DEMO = /^(POST|PUT|DELETE) \/(loans|tranches|attachments|staff|alert|auth\/logout)/;

export const test = base.extend<TestFixtures, { sharedDemo: () => Promise<Demo> }>({
  readOnly: [false, { option: true }],

  sharedDemo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      let demo: Demo | undefined;
      await use(async () => (demo ??= await startDemo()));
      await demo?.stop();
    },
    { scope: 'worker' },
  ],

  async demo({ readOnly, sharedDemo }, use) {
    const demo = await (readOnly ? sharedDemo() : startDemo());
    await use(demo);
    if (!readOnly) await demo.stop();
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
