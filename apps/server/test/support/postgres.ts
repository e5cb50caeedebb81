import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import which from 'which';
import { freePorts, launch } from './programs';

export const POSTGRES_CURE =
  'Install PostgreSQL 15 or later, or name the folder that holds initdb in POSTGRES_BIN.';

/** Debian keeps the server's programs off the PATH, in a folder for each version. */
const DEBIAN = '/usr/lib/postgresql';
const debianFolders = (existsSync(DEBIAN) ? readdirSync(DEBIAN) : [])
  .sort((a, b) => Number(b) - Number(a))
  .map((version) => path.join(DEBIAN, version, 'bin'));
const initdb = which.sync('initdb', {
  path: process.env.POSTGRES_BIN || [process.env.PATH, ...debianFolders].join(path.delimiter),
  nothrow: true,
});

/** The folder of PostgreSQL's programs. Tests that call `startPostgres` are skipped without it. */
export const postgresBin = initdb && path.dirname(realpathSync(initdb));
export const canStartPostgres = Boolean(postgresBin);
/** Tests that call `createTestDatabase` are skipped without this. */
export const hasPostgres = canStartPostgres || Boolean(process.env.TEST_DATABASE_URL);

export async function execute(url: string, sql: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** PostgreSQL and PgBouncer refuse to run as root. */
export function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway cluster on loopback, with PostgreSQL's default settings except those given. */
export async function startPostgres(settings: Record<string, string | number> = {}) {
  if (!postgresBin) throw new Error(`PostgreSQL was not found. ${POSTGRES_CURE}`);
  const folder = await mkdtemp(path.join(tmpdir(), 'edloan-postgres-'));
  const user = unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  await promisify(execFile)(
    path.join(postgresBin, 'initdb'),
    ['-D', folder, '-U', 'postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync'],
    options,
  );

  const [port] = await freePorts(1);
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  });
  async function start() {
    const args = ['-D', folder, ...flags.flatMap(([name, value]) => ['-c', `${name}=${value}`])];
    const started = launch(path.join(postgresBin!, 'postgres'), args, options);
    await started.until(() => execute(url, 'select 1'));
    return started;
  }
  let server = await start();

  return {
    url,
    /** Stops as a crash would, with no checkpoint, runs `whileDown`, and comes back on the same port. */
    async restart(whileDown?: () => Promise<unknown>) {
      await server.end('SIGQUIT');
      try {
        await whileDown?.();
      } finally {
        server = await start();
      }
    },
    async stop() {
      await server.end('SIGQUIT');
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** An empty database, on the run's shared cluster unless another is given. */
export async function createTestDatabase(cluster = process.env.TEST_DATABASE_URL) {
  if (!cluster) throw new Error(`There is no PostgreSQL for this test. ${POSTGRES_CURE}`);
  const name = `edloan_test_${randomUUID().replaceAll('-', '')}`;
  await execute(cluster, `create database ${name}`);
  const url = new URL(cluster);
  url.pathname = name;
  return { url: url.href, drop: () => execute(cluster, `drop database if exists ${name} with (force)`) };
}
