import path from 'node:path';
import { launch } from './programs';

type Env = Record<string, string | undefined>;

/** How to run `edloan`: Node's arguments, and the folder to run it in. */
export interface Installation {
  nodeArgs: string[];
  cwd: string;
}

export const fromSource: Installation = {
  nodeArgs: ['--import', 'tsx', 'apps/server/src/cli.ts'],
  cwd: path.join(import.meta.dirname, '../../../..'),
};

/** Made by each suite's global setup: see test-build.ts. */
export const fromTestBuild: Installation = { ...fromSource, nodeArgs: ['apps/server/dist/cli.js'] };

/** The developer's own settings are not passed on: a test must never reach their database or mail server. */
export function launchCli(args: string[], env: Env = {}, { nodeArgs, cwd } = fromTestBuild) {
  const { PATH, HOME, TMPDIR, TZ } = process.env;
  return launch(process.execPath, [...nodeArgs, ...args], { cwd, env: { PATH, HOME, TMPDIR, TZ, ...env } });
}

/** Runs a command to its end. `output` is stdout and stderr together. */
export async function runCli(args: string[], env: Env = {}, installation = fromTestBuild) {
  const cli = launchCli(args, env, installation);
  return { status: await cli.ended, ...cli.printed };
}

/** Starts `edloan demo` or `edloan serve`, on a free port unless `env` names one. */
export async function startServer(command: 'demo' | 'serve', env: Env = {}, installation = fromTestBuild) {
  const cli = launchCli([command], { PORT: '0', ...env }, installation);
  const url = await cli.until(() => {
    const address = /https?:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(cli.printed.stdout);
    if (!address) throw new Error('It has printed no address.');
    return address[0];
  });
  return {
    url,
    pid: cli.pid,
    /** Asks it to finish, and gives its exit status. */
    stop: () => cli.end('SIGTERM'),
    kill: () => cli.end('SIGKILL'),
    output: () => cli.printed.output,
  };
}
