import { symlinkSync } from 'node:fs';
import path from 'node:path';
import { bundleServer, SERVER_INPUTS } from '../../../../scripts/server-bundle';
import { remakeIfStale } from '../../../../scripts/stale';

export const TEST_BUILD = path.join(import.meta.dirname, '../../dist');
const DEMO_HOST = path.join(import.meta.dirname, 'demo-host.ts');

/**
 * Bundles the server as the package does, but without waiting for the web app. Tests start it about a hundred
 * times, and a bundle starts in a third of the time that the source takes.
 */
export const makeTestBuild = () =>
  remakeIfStale(TEST_BUILD, [...SERVER_INPUTS, DEMO_HOST, import.meta.filename], async () => {
    await bundleServer(TEST_BUILD, [DEMO_HOST]);
    symlinkSync('../../../dist/web', path.join(TEST_BUILD, 'web'));
  });
