import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'apps/mobile/src') } },
  test: {
    include: ['{packages,apps}/*/test/**/*.test.ts'],
    // Many tests start a database or a server, on machines that are busy with the other suites.
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
