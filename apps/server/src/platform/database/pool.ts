import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Db } from './database';

/** A command may work for as long as it needs. A server must answer a phone, which waits 10 s. */
export type TimeoutProfile = 'command' | 'server';

const POOL_SIZE = 10;
/** PostgreSQL ends a statement that takes longer, such as one that waits for a lock. */
const STATEMENT_MS = 5000;
/** We end a connection that is in use for longer, since a database that hangs ends nothing. */
const HOLD_MS = 7000;

/** Set by a statement on each new connection, since PgBouncer refuses them as start-up parameters. */
const SET_TIMEOUTS: Record<TimeoutProfile, string> = {
  command: 'set idle_in_transaction_session_timeout = 120000',
  // The second frees the loans that a server had locked when its machine vanished.
  server: `set statement_timeout = ${STATEMENT_MS}; set idle_in_transaction_session_timeout = ${2 * HOLD_MS}`,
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

/** The pool's own time limits do not cover this step, in which a pooler may be waiting for the database. */
async function prepareConnection(client: pg.ClientBase, profile: TimeoutProfile): Promise<void> {
  client.on('error', ignore);
  const setTimeouts = { text: SET_TIMEOUTS[profile], query_timeout: STATEMENT_MS };
  await client.query(setTimeouts);
}

export function openPool(config: pg.ClientConfig, profile: TimeoutProfile): pg.Pool {
  const onConnect = (client: pg.ClientBase) => prepareConnection(client, profile);
  const pool = new pg.Pool({ ...config, max: POOL_SIZE, onConnect });
  // A lost connection fails the query that was using it; unheard, it would also end the process.
  pool.on('error', ignore);
  if (profile === 'server') limitHolding(pool);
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
