import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { makeTestBuild, TEST_BUILD } from '../../apps/server/test/support/test-build';
import { closeDemo, openDemo } from './hosted-demos';

/** Starts the host of a suite's demos, and gives the way to stop it. Workers learn of it through the environment. */
export default async function setup({ workers }: { workers: number }) {
  await makeTestBuild();
  const host = fork(path.join(TEST_BUILD, 'demo-host.js'), {
    // Optimising the database's WebAssembly costs more CPU than it saves in a run of minutes.
    execArgv: ['--liftoff-only'],
    env: { PATH: process.env.PATH },
  });
  const ended = once(host, 'exit');
  const [url] = await Promise.race([once(host, 'message'), ended]);
  if (typeof url !== 'string') throw new Error('The host of the demos did not start.');
  process.env.DEMO_HOST_URL = url;
  // A new database takes seconds to make, which would otherwise count against the first tests' time.
  const demos = await Promise.all(Array.from({ length: workers }, openDemo));
  await Promise.all(demos.map(closeDemo));
  return async () => {
    host.kill();
    await ended;
  };
}
