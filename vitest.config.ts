import { availableParallelism } from 'node:os';
import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // These only end a test that hangs. A busy machine must not fail one that is merely slow.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    // Those tests mostly wait, so two cores can carry more than the default of one worker.
    maxWorkers: Math.max(3, availableParallelism() - 1),
    // No test mocks a module, so a worker loads the server once for all its files.
    isolate: false,
    projects: [
      { extends: true, test: { name: 'domain', include: ['packages/*/test/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/test/**/*.test.ts'],
          globalSetup: 'apps/server/test/support/global-setup.ts',
        },
      },
      {
        extends: true,
        resolve: { alias: { '@': path.join(import.meta.dirname, 'apps/mobile/src') } },
        test: { name: 'mobile', include: ['apps/mobile/test/**/*.test.ts'] },
      },
    ],
  },
});
