import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// The build writes every chunk, worker and asset folder straight into dist/.
const thisFile = fileURLToPath(import.meta.url);
const fromSource = thisFile.endsWith('.ts');
const beside = (relative: string) => path.join(path.dirname(thisFile), relative);

export const migrationsFolder = beside(fromSource ? '../../migrations' : 'migrations');
export const webFolder = beside(fromSource ? '../../../mobile/dist/web' : 'web');

/** How to start `<name>.worker.ts`, wherever under `src` it is. */
export function workerEntry(name: string): { filename: string; execArgv?: string[] } {
  if (!fromSource) return { filename: beside(`${name}.worker.js`) };

  const source = readdirSync(beside('..'), { recursive: true, encoding: 'utf8' }).find(
    (file) => path.basename(file) === `${name}.worker.ts`,
  );
  if (!source) throw new Error(`There is no ${name}.worker.ts under ${beside('..')}.`);
  // A worker does not inherit its parent's TypeScript loader.
  const loader = `import { register } from ${JSON.stringify(import.meta.resolve('tsx/esm/api'))}; register();`;
  return {
    filename: beside(`../${source}`),
    execArgv: ['--import', `data:text/javascript,${encodeURIComponent(loader)}`],
  };
}
