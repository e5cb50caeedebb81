import { describe, expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../../src/platform/database/postgres';
import { BOOK, writeFiles } from '../import/book';
import { hasPgBouncer, startPgBouncer } from '../support/pgbouncer';
import { createTestDatabase, execute, hasPostgres } from '../support/postgres';
import { runCli } from '../support/process';
import { submit } from '../support/requests';
import { scratchFolder } from '../support/scratch';
import { openSite } from '../support/site';

async function emptyDatabase() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  return url;
}

describe.skipIf(!hasPostgres || !hasPgBouncer)('behind a real PgBouncer in session mode', () => {
  async function pooledDatabase() {
    const bouncer = await startPgBouncer(await emptyDatabase(), scratchFolder());
    onTestFinished(async () => void (await bouncer.stop()));
    return bouncer.url;
  }

  test('an import migrates and loads, and a server takes a request and tells of it live', async () => {
    const DATABASE_URL = await pooledDatabase();
    const files = Object.entries(writeFiles(BOOK)).flatMap(([kind, file]) => [`--${kind}`, file]);
    const imported = await runCli(['import', ...files], { DATABASE_URL });
    expect(imported.status, imported.output).toBe(0);

    const site = await openSite(DATABASE_URL);
    onTestFinished(site.close);
    expect((await site.pool.query('select from loans')).rowCount).toBeGreaterThan(0);
    await site.serve();
    const { user, request } = await site.newBorrower();
    const { cursor } = (await user.get('/live')).body;
    const [waiting, started] = [user.get(`/live?cursor=${cursor}`), Date.now()];
    expect((await submit(user, request)).status).toBe(200);
    expect((await waiting).body.unread_count).toBe(1);
    expect(Date.now() - started).toBeLessThan(20_000);
  });

  test("a server's connection has its time limit, and passes it to no command", async () => {
    const url = await pooledDatabase();
    const limitFor = async (timeouts) => {
      const { pool, close } = await openPostgres(url, { timeouts });
      return (await pool.query('show statement_timeout').finally(close)).rows[0].statement_timeout;
    };
    expect([await limitFor('server'), await limitFor('command')]).toEqual(['5s', '0']);
  });
});

describe.skipIf(!hasPostgres)('opening a database', () => {
  test('without migrating tells how old it is, and changes nothing', async () => {
    const url = await emptyDatabase();
    const schemaOf = async (migrate) => {
      const { schema, close } = await openPostgres(url, { migrate });
      return close().then(() => schema);
    };
    expect([await schemaOf(false), await schemaOf(false)]).toEqual(['empty', 'empty']);
    expect([await schemaOf(true), await schemaOf(false)]).toEqual(['current', 'current']);
    await execute(url, 'delete from drizzle.__drizzle_migrations where id > 1');
    expect(await schemaOf(false)).toBe('behind');
  });

  test('that a newer version has migrated stops a server and a command', async () => {
    const DATABASE_URL = await emptyDatabase();
    await (await openPostgres(DATABASE_URL)).close();
    await execute(
      DATABASE_URL,
      `insert into drizzle.__drizzle_migrations (hash, created_at)
       select 'newer', max(created_at) + 1 from drizzle.__drizzle_migrations`,
    );
    const env = {
      DATABASE_URL,
      PORT: '0',
      FILES_URL: scratchFolder(),
      SMS_URL: 'http://127.0.0.1/{to}/{text}',
    };
    for (const result of await Promise.all([runCli(['serve'], env), runCli(['unlock', '12345678'], env)])) {
      expect(result).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('a newer version of edloan'),
      });
    }
  });
});
