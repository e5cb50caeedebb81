// Prints the lock file with each package's tarball address on the given registry. The lock file names no registry,
// so npm would fetch and parse every package's whole history to find the address, which is most of an install's time.
import { readFileSync } from 'node:fs';

const registry = process.argv[2].replace(/\/$/, '');
const lock = JSON.parse(readFileSync('package-lock.json', 'utf8'));

for (const [folder, entry] of Object.entries(lock.packages)) {
  if (!entry.integrity) continue;
  const name = entry.name ?? folder.split('node_modules/').at(-1);
  entry.resolved ??= `${registry}/${name}/-/${name.split('/').at(-1)}-${entry.version}.tgz`;
}
console.log(JSON.stringify(lock));
