// A program that opens and closes demos for a whole suite. `edloan demo` needs about ten seconds of CPU to make its
// database and play the sample book. Here a closed demo's database goes to the next, refilled from a copy of the book.
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import { buildDemo } from '../../src/demo/build-demo';
import { loadSampleBook } from '../../src/demo/sample-book';
import { openMemoryDatabase } from '../../src/demo/stand-in';
import { businessDay, systemClock } from '../../src/platform/clock';
import type { Database } from '../../src/platform/database/database';
import { readDemoSettings } from '../../src/platform/settings';

/** `%1$I` in the statement stands for the table. Foreign keys are not checked, so any order will do. */
const forEachTable = ({ db }: Database, statement: string) =>
  db.execute(
    sql.raw(`
      do $$ declare name text; begin
        set local session_replication_role = replica;
        for name in select tablename from pg_tables where schemaname = 'public' loop
          execute format('${statement}', name);
        end loop;
      end $$`),
  );

/** The sample book's dates count from today, so a copy is good for one day. */
const dayOfCopy = new Map<Database, string>();

async function refill(database: Database) {
  const today = businessDay(systemClock.now());
  await forEachTable(database, 'delete from %1$I');
  if (dayOfCopy.get(database) === today) {
    await forEachTable(database, 'insert into %1$I overriding system value select * from book_copy.%1$I');
    return;
  }
  await loadSampleBook({ db: database.db, clock: systemClock });
  await database.db.execute(sql`create schema if not exists book_copy`);
  await forEachTable(
    database,
    'drop table if exists book_copy.%1$I; create table book_copy.%1$I as table %1$I',
  );
  dayOfCopy.set(database, today);
}

function listen(app: Pick<FastifyInstance, 'server' | 'listen'>) {
  // Jest blocks for a minute or more while it transforms, and would then reuse a connection that had timed out.
  app.server.keepAliveTimeout = 0;
  return app.listen({ host: '127.0.0.1', port: 0 });
}

const idle: Database[] = [];
const closers = new Map<string, () => Promise<void>>();
const host = Fastify();

host.post('/open', async () => {
  const database = idle.pop() ?? (await openMemoryDatabase());
  await refill(database);
  const options = { checkReplies: true, logger: { level: 'error', stream: process.stderr } };
  const demo = await buildDemo(database, readDemoSettings({}), options);
  const url = await listen(demo);
  closers.set(url, async () => {
    closers.delete(url);
    const closed = demo.close();
    demo.server.closeAllConnections();
    await closed;
    idle.push(database);
  });
  return { url };
});

host.post<{ Body: { url: string } }>('/close', async ({ body }) => {
  await closers.get(body.url)?.();
  return {};
});

process.on('disconnect', () => process.exit());
process.send?.(await listen(host));
