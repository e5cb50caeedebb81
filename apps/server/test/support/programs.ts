import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import which from 'which';

/** Debian keeps servers in a folder that is only on root's PATH. */
export const findServerProgram = (name: string) =>
  which.sync(name, { path: `${process.env.PATH}:/usr/sbin`, nothrow: true });

export async function listenOnLoopback(server: Server, port = 0) {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** For programs that cannot pick their own. All are held at once, so they differ. */
export async function freePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer());
  const ports = await Promise.all(servers.map((server) => listenOnLoopback(server)));
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Starts a program that ends, at the latest, when this process does. */
export function launch(program: string, args: string[], options: SpawnOptions = {}) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const printed = { stdout: '', stderr: '', output: '' };
  for (const stream of ['stdout', 'stderr'] as const) {
    child[stream].setEncoding('utf8').on('data', (text) => {
      printed[stream] += text;
      printed.output += text;
    });
  }
  const abandon = () => child.kill();
  process.setMaxListeners(process.getMaxListeners() + 1).once('exit', abandon);
  let running = true;
  const ended = once(child, 'close')
    .then(([status]) => status as number | null)
    .finally(() => {
      running = false;
      process.off('exit', abandon).setMaxListeners(process.getMaxListeners() - 1);
    });

  return {
    pid: child.pid,
    printed,
    /** The exit status, or null after a signal that was not handled. */
    ended,
    end(signal: NodeJS.Signals) {
      child.kill(signal);
      return ended;
    },
    /** Tries `probe` until it stops throwing. Fails, with the program's output, if it ends or takes 90 s. */
    async until<Result>(probe: () => Result | Promise<Result>): Promise<Result> {
      const deadline = Date.now() + 90_000;
      for (;;) {
        try {
          return await probe();
        } catch (cause) {
          if (!running || Date.now() > deadline) {
            child.kill('SIGKILL');
            throw new Error(`${[program, ...args].join(' ')} did not come up:\n${printed.output}`, { cause });
          }
          await sleep(50);
        }
      }
    },
  };
}

/** A missing program is never passed over in silence, and in CI it is a failure. */
export function reportMissing(what: string, cure: string) {
  if (process.env.CI) throw new Error(`${what} was not found, and CI runs every test. ${cure}`);
  console.warn(`\nNOT RUN: the tests that need ${what}, which was not found. ${cure}\n`);
}
