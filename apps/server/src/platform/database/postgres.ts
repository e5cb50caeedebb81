import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Database } from './database';
import { prepareSchema, type SchemaState } from './migrations';
import { databaseOn, openPool, type TimeoutProfile } from './pool';

const CONNECT_MS = 5000;
const RECONNECT_MS = 500;

export interface Postgres extends Database {
  pool: pg.Pool;
  /** Always `current`, unless it was opened without migrating. */
  schema: SchemaState;
}

interface PostgresOptions {
  timeouts?: TimeoutProfile;
  migrate?: boolean;
}

const ignore = () => undefined;

/** Connects and applies the migrations. Several processes may start at once. */
export async function openPostgres(
  url: string,
  { timeouts = 'command', migrate = true }: PostgresOptions = {},
): Promise<Postgres> {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_MS,
    // The system's own delay is hours, for which a listener would not know that its database had vanished.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const schema = await prepareSchema(config, migrate);
  const pool = openPool(config, timeouts);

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
    schema,
    listen,
    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}
