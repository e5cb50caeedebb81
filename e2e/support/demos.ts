import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { webFolder } from '../../apps/server/src/platform/paths';
import { fromSource, startServer } from '../../apps/server/test/support/process';
import { demoApi } from './api';
import { sessionsOn } from './sessions';

// Optimising the database's WebAssembly costs more CPU than it saves in a demo that lives for minutes.
const QUICK_START = '--liftoff-only';

function demoAt(url: string) {
  if (!existsSync(path.join(webFolder, 'index.html'))) {
    throw new Error('The web app has not been built. Run: npm run export:web -w apps/mobile');
  }
  // An earlier demo may have had this port.
  sessionsOn(url).clear();
  return {
    url,
    /** An API client signed in as this customer. */
    api: (identifier: string) => demoApi(url, identifier),
  };
}

export type Demo = ReturnType<typeof demoAt>;

/** One worker's demos, each started when it is first wanted. */
export function openDemos() {
  let command: Awaited<ReturnType<typeof startServer>> | undefined;
  let shared: Demo | undefined;
  let host: ReturnType<typeof fork> | undefined;
  return {
    /** `edloan demo` itself, for tests that change nothing. */
    async shared(): Promise<Demo> {
      command ??= await startServer(
        'demo',
        {},
        { ...fromSource, nodeArgs: [QUICK_START, ...fromSource.nodeArgs] },
      );
      return (shared ??= demoAt(command.url));
    },
    /** The sample book afresh. It ends the last such demo. */
    async fresh(): Promise<Demo> {
      const options = { execArgv: [QUICK_START, '--import', 'tsx'], env: { PATH: process.env.PATH } };
      host ??= fork(path.join(import.meta.dirname, 'demo-host.ts'), options);
      host.send('again');
      const [url] = await once(host, 'message');
      return demoAt(url);
    },
    async stop() {
      host?.kill('SIGKILL');
      await command?.kill();
    },
  };
}
