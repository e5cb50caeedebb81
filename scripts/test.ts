// Runs every suite, also after one has failed, and ends by saying what passed, failed or could not run.
import { hasKannel } from '../apps/server/test/support/kannel';
import { hasPgBouncer } from '../apps/server/test/support/pgbouncer';
import { canStartPostgres } from '../apps/server/test/support/postgres';
import { hasSeaweed } from '../apps/server/test/support/seaweed';
import { findChromium, installDebianPackage, succeeds } from './programs';

function provideBrowser(): boolean {
  if (
    findChromium() ||
    installDebianPackage('chromium-headless-shell') ||
    succeeds('playwright install chromium')
  )
    return true;
  console.error(
    'No browser could be found or installed. Put Chromium on the PATH, or name it in CHROMIUM_PATH.',
  );
  return false;
}

const suites = {
  'rules and server (Vitest)': () => succeeds('vitest run'),
  'app on the iOS and Android presets (Jest)': () => succeeds('npm test -w apps/mobile'),
  'app in a browser (Playwright)': () =>
    provideBrowser() && succeeds('tsx scripts/build.ts && playwright test'),
};

const summary = Object.entries(suites).map(([name, run]) => {
  console.log(`\n── ${name}\n`);
  const started = Date.now();
  const passed = run();
  if (!passed) process.exitCode = 1;
  return `${passed ? 'passed ' : 'FAILED '} ${name}, ${Math.round((Date.now() - started) / 1000)} s`;
});
const programs = {
  PostgreSQL: canStartPostgres,
  SeaweedFS: hasSeaweed,
  Kannel: hasKannel,
  PgBouncer: hasPgBouncer,
};
for (const [name, found] of Object.entries(programs)) {
  if (!found) summary.push(`NOT RUN the tests that start ${name}: see docs/development.md`);
}
console.log(`\n${summary.join('\n')}`);
