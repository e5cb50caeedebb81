import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { apiClient } from '../../../../e2e/support/api';
import { DEMO_CODE } from '../../../../e2e/support/sessions';
import { untilLogoutEnds } from './network';

/** Runs `edloan demo` as a child process for the tests of one file, or for each of them. */
export function withDemo({ forEachTest = false } = {}) {
  let server;
  const sessions = new Map();

  const demo = {
    url: '',
    /** The server's reply to this customer's sign-in. The app and `api` share it for as long as it lives. */
    async session(identifier: string) {
      await untilLogoutEnds();
      const alive = await apiClient(demo.url, sessions.get(identifier)?.token)
        .get('/me')
        .catch(() => false);
      if (!alive) {
        const visitor = apiClient(demo.url);
        const { challenge_id } = await visitor.post('/auth/identify', { identifier });
        sessions.set(identifier, await visitor.post('/auth/verify', { challenge_id, code: DEMO_CODE }));
      }
      return sessions.get(identifier);
    },
    /** An API client signed in as this customer. */
    api: async (identifier: string) => apiClient(demo.url, (await demo.session(identifier)).token),
  };

  (forEachTest ? beforeEach : beforeAll)(async () => {
    sessions.clear();
    server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/cli.ts', 'demo'], {
      cwd: path.join(__dirname, '../../../..'),
      env: { PATH: process.env.PATH, PORT: '0' },
    });
    demo.url = await new Promise((resolve, reject) => {
      let printed = '';
      const read = (chunk) => {
        printed += chunk;
        const address = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(printed);
        if (address) resolve(address[0]);
      };
      server.stdout.on('data', read);
      server.stderr.on('data', read);
      server.on('exit', () => reject(new Error(`The demo did not start:\n${printed}`)));
    });
  });

  (forEachTest ? afterEach : afterAll)(async () => {
    if (server.kill('SIGKILL')) await once(server, 'exit');
  });

  return demo;
}

export type Demo = ReturnType<typeof withDemo>;
