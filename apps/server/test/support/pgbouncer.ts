import { chmodSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { execute, unprivilegedUser } from './postgres';
import { findServerProgram, freePorts, launch, reportMissing } from './programs';

const program = findServerProgram('pgbouncer');

export const hasPgBouncer = Boolean(program);
if (!hasPgBouncer) reportMissing('PgBouncer', 'Install it.');

/** A real PgBouncer in front of a database, with its default settings and so in session mode. */
export async function startPgBouncer(databaseUrl: string, folder: string) {
  const { hostname, port: databasePort, username, password, pathname } = new URL(databaseUrl);
  const [port] = await freePorts(1);
  const login = `user=${username}${password && ` password=${decodeURIComponent(password)}`}`;
  const config = path.join(folder, 'pgbouncer.ini');
  writeFileSync(
    config,
    `[databases]
pooled = host=${hostname} port=${databasePort || 5432} dbname=${pathname.slice(1)} ${login}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
`,
  );
  chmodSync(folder, 0o755);
  const bouncer = launch(program!, [config], unprivilegedUser());
  const url = `postgres://${username}@127.0.0.1:${port}/pooled`;
  await bouncer.until(() => execute(url, 'select 1'));
  return { url, stop: () => bouncer.end('SIGKILL') };
}
