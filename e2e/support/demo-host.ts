// A child process that answers each message with the address of a new demo. Emptying its one database takes a
// fraction of the time that starting `edloan demo` does.
import { sql } from 'drizzle-orm';
import { buildDemo } from '../../apps/server/src/demo/build-demo';
import { openMemoryDatabase } from '../../apps/server/src/demo/stand-in';
import type { Api } from '../../apps/server/src/platform/http/api';
import { readDemoSettings } from '../../apps/server/src/platform/settings';

const opening = openMemoryDatabase();
let demo: Api | undefined;

process.on('disconnect', () => process.exit());
process.on('message', async () => {
  const database = await opening;
  demo?.server.closeAllConnections();
  await demo?.close();
  await database.db.execute(sql`
    do $$ begin
      execute (select 'truncate ' || string_agg(tablename, ', ') from pg_tables where schemaname = 'public');
    end $$`);
  demo = await buildDemo(database, readDemoSettings({}), { checkReplies: true, logger: { level: 'error' } });
  process.send?.(await demo.listen({ host: '127.0.0.1', port: 0 }));
});
