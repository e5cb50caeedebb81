import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Db } from './database';

/** A command may work for as long as it needs. A server must answer a phone, which waits 10 s. */
export type Patience = 'command' | 'server';

const POOL_SIZE = 10;
/** PostgreSQL ends a statement that takes longer, such as one that waits for a lock. */
const STATEMENT_MS = 5000;
/** We end a connection that is in use for longer, since a database that hangs ends nothing. */
const HOLD_MS = 7000;

const TIMEOUTS: Record<Patience, pg.PoolConfig> = {
  command: { idle_in_transaction_session_timeout: 120_000 },
  // The second frees the loans that a server had locked when its machine vanished.
  server: { statement_timeout: STATEMENT_MS, idle_in_transaction_session_timeout: 2 * HOLD_MS },
};

const ignore = () => undefined;

/** Not pg's `query_timeout`: that keeps the connection, and its half-done transaction would pass to the next user. */
function limitHolding(pool: pg.Pool): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) =>
    timers.set(
      client,
      setTimeout(() => void client.end(), HOLD_MS),
    ),
  );
  pool.on('release', (_, client) => clearTimeout(timers.get(client)));
}

export function openPool(config: pg.ClientConfig, patience: Patience): pg.Pool {
  const pool = new pg.Pool({ ...config, ...TIMEOUTS[patience], max: POOL_SIZE });
  // A lost connection fails the query that was using it; unheard, it would also end the process.
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  if (patience === 'server') limitHolding(pool);
  return pool;
}

/** Drizzle never gives a connection back if BEGIN fails on it, so transactions take and return their own. */
export function databaseOn(pool: pg.Pool): Db {
  const db: Db = drizzle(pool);
  const onClient = new WeakMap<pg.PoolClient, Db>();
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const own = onClient.get(client) ?? drizzle(client);
      onClient.set(client, own);
      return await own.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}
