import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { migrationsFolder } from '../paths';
import { Refusal } from '../refusal';

const MIGRATION_LOCK = 7_001;

/** How a database's tables compare with this version's. */
export type SchemaState = 'empty' | 'behind' | 'current';

/** Drizzle tells migrations apart by when they were written. */
async function lastApplied(client: pg.Client): Promise<number> {
  const table = 'drizzle.__drizzle_migrations';
  const known = await client.query('select from to_regclass($1) as found where found is not null', [table]);
  if (known.rowCount === 0) return 0;
  const { rows } = await client.query<{ last: string | null }>(
    `select max(created_at) as last from ${table}`,
  );
  return Number(rows[0]?.last ?? 0);
}

async function readState(client: pg.Client): Promise<SchemaState> {
  const applied = await lastApplied(client);
  const ours = Math.max(...readMigrationFiles({ migrationsFolder }).map((file) => file.folderMillis));
  if (applied > ours) {
    throw new Refusal(
      'database_newer',
      'The database was upgraded by a newer version of edloan. Install that version, or restore the backup from before the upgrade.',
    );
  }
  return applied === ours ? 'current' : applied === 0 ? 'empty' : 'behind';
}

/** Refuses a database that is newer than this version and, if asked, migrates an older one. Processes take turns. */
export async function prepareSchema(config: pg.ClientConfig, mayMigrate: boolean): Promise<SchemaState> {
  const client = new pg.Client(config);
  // A lost connection fails the query that was using it; unheard, it would also end the process.
  client.on('error', () => undefined);
  try {
    await client.connect();
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    const state = await readState(client);
    if (!mayMigrate || state === 'current') return state;
    await migrate(drizzle(client), { migrationsFolder });
    return 'current';
  } finally {
    await client.end();
  }
}
