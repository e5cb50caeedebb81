import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';

// The build writes every chunk, worker and asset folder straight into dist/.
const thisFile = fileURLToPath(import.meta.url);
const fromSource = thisFile.endsWith('.ts');
const beside = (relative: string) => path.join(path.dirname(thisFile), relative);

export const migrationsFolder = beside(fromSource ? '../../migrations' : 'migrations');
export const webFolder = beside(fromSource ? '../../../mobile/dist/web' : 'web');

/** Starts `<name>.worker.ts`, wherever under `src` it is. */
export function startWorker(name: string, options: WorkerOptions = {}): Worker {
  if (!fromSource) return new Worker(beside(`${name}.worker.js`), options);

  const source = readdirSync(beside('..'), { recursive: true, encoding: 'utf8' }).find(
    (file) => path.basename(file) === `${name}.worker.ts`,
  );
  if (!source) throw new Error(`There is no ${name}.worker.ts under ${beside('..')}.`);
  // A worker does not inherit its parent's TypeScript loader.
  const loader = JSON.stringify(import.meta.resolve('tsx/esm/api'));
  const entry = JSON.stringify(pathToFileURL(beside(`../${source}`)));
  const boot = `import(${loader}).then((tsx) => { tsx.register(); return import(${entry}); });`;
  return new Worker(boot, { ...options, eval: true, execArgv: [] });
}
