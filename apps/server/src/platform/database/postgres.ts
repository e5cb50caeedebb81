import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { migrationsFolder } from '../paths';
import type { Database } from './database';
import { databaseOn, openPool, type Patience } from './pool';

const MIGRATION_LOCK = 7_001;
const CONNECT_MS = 5000;
const RECONNECT_MS = 500;

export interface Postgres extends Database {
  pool: pg.Pool;
}

const ignore = () => undefined;

/** Connects and applies the migrations. Several processes may start at once. */
export async function openPostgres(url: string, patience: Patience = 'command'): Promise<Postgres> {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_MS,
    // The system's own delay is hours, for which a listener would not know that its database had vanished.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  await applyMigrations(config);
  const pool = openPool(config, patience);

  const listeners = new Set<pg.Client>();
  let closed = false;

  async function listen(channel: string, hear: (payload: string | null) => void): Promise<void> {
    const client = new pg.Client({ ...config, query_timeout: CONNECT_MS });
    client.on('error', ignore);
    client.on('notification', ({ payload }) => hear(payload ?? null));
    listeners.add(client);
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      listeners.delete(client);
      await client.end();
      throw error;
    }
    client.once('end', async () => {
      listeners.delete(client);
      for (let back = false; !back && !closed;) {
        await sleep(RECONNECT_MS, undefined, { ref: false });
        back =
          !closed &&
          (await listen(channel, hear).then(
            () => true,
            () => false,
          ));
      }
      hear(null);
    });
  }

  return {
    db: databaseOn(pool),
    pool,
    listen,
    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}

async function applyMigrations(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config);
  client.on('error', ignore);
  try {
    await client.connect();
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
