import { cpSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { filesUnder } from './stale';

const fromRoot = (file: string) => path.join(import.meta.dirname, '..', file);

const SOURCE = fromRoot('apps/server/src');
const MIGRATIONS = fromRoot('apps/server/migrations');

export const SERVER_INPUTS = [
  SOURCE,
  MIGRATIONS,
  fromRoot('packages/domain/src'),
  fromRoot('package-lock.json'),
  import.meta.filename,
];

/** Writes `cli.js`, the workers and the migrations into one flat folder, as platform/paths.ts expects. */
export async function bundleServer(folder: string, moreEntries: string[] = []) {
  const workers = filesUnder(SOURCE).filter((file) => file.endsWith('.worker.ts'));
  const { metafile } = await build({
    entryPoints: [path.join(SOURCE, 'cli.ts'), ...workers, ...moreEntries],
    outdir: folder,
    entryNames: '[name]',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    metafile: true,
  });
  const undeclared = Object.keys(metafile.inputs).find((file) => file.includes('node_modules/'));
  if (undeclared)
    throw new Error(`The server imports ${undeclared}, which is not in the root's dependencies.`);

  cpSync(MIGRATIONS, path.join(folder, 'migrations'), { recursive: true });
}
