import { readdirSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { expect, test } from 'vitest';

const appFolder = path.join(import.meta.dirname, '..');
const LATER = /^(zod|axios|@edloan\/domain\/contract)$/;

test("the web build's first download imports neither axios nor the contract's schemas", async () => {
  const routes = readdirSync(path.join(appFolder, 'app'), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.tsx'))
    .map((name) => `app/${name}`);
  const offenders = [];

  const { metafile } = await build({
    absWorkingDir: appFolder,
    entryPoints: routes,
    outdir: 'unwritten',
    write: false,
    bundle: true,
    metafile: true,
    // In Metro's order.
    resolveExtensions: ['.web.ts', '.ts', '.web.tsx', '.tsx', '.json'],
    loader: { '.css': 'empty', '.png': 'empty' },
    plugins: [
      {
        name: 'follow only the static imports of our own files',
        setup: ({ onResolve }) =>
          onResolve({ filter: /./ }, ({ path: name, importer, kind }) => {
            if (LATER.test(name)) offenders.push(`${path.relative(appFolder, importer)} imports ${name}`);
            if (kind === 'dynamic-import' || !/^(\.|@\/)/.test(name)) return { external: true };
          }),
      },
    ],
  });

  expect(Object.keys(metafile.inputs)).toContain('src/features/loans/dashboard/DashboardScreen.tsx');
  expect(offenders).toEqual([]);
});
