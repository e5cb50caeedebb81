// Installs the dependencies unless they already match the lock file.
// Plain JavaScript, because on a fresh clone there is nothing yet to run TypeScript with.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const packagesIn = (lockFile) => JSON.parse(readFileSync(lockFile, 'utf8')).packages;

const record = 'node_modules/.package-lock.json';
const installed = existsSync(record) ? packagesIn(record) : undefined;
const upToDate = Object.entries(packagesIn('package-lock.json')).every(
  ([folder, { version, optional, devOptional }]) =>
    folder === '' || optional || devOptional || installed?.[folder]?.version === version,
);

if (!upToDate) {
  console.error('Installing dependencies…');
  // No dependency needs its install script, and our own `prepare` would bring us back here.
  execSync(`npm ${installed ? 'install' : 'ci'} --ignore-scripts --include=dev --loglevel=error`, {
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
