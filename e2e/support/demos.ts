import { existsSync } from 'node:fs';
import path from 'node:path';
import { demoApi } from './api';
import { sessionsOn } from './sessions';

const WEB_APP = path.join(import.meta.dirname, '../../dist/web/index.html');

export function demoAt(url: string) {
  if (!existsSync(WEB_APP)) throw new Error('The web app has not been built. Run: npm run build');
  // An earlier demo may have had this port.
  sessionsOn(url).clear();
  return {
    url,
    /** An API client signed in as this customer. */
    api: (identifier: string) => demoApi(url, identifier),
  };
}

export type Demo = ReturnType<typeof demoAt>;
