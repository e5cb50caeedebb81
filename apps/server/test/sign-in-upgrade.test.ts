import { createHash, randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../src/app';
import { standInServices } from '../src/demo/stand-in';
import { migrationsFolder } from '../src/platform/paths';
import { fakeClock } from './support/app';

const sha256 = (text) => createHash('sha256').update(text).digest('base64url');

test('the codes, locks and sessions of 0.1.0 carry over, and its devices are known ones', async () => {
  const [asha, ravi, challenge_id] = [randomUUID(), randomUUID(), randomUUID()];
  const client = await PGlite.create();
  const [first, ...later] = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql.join('\n'));
  await client.exec(`${first};
    insert into customers (id, customer_id, name, mobile, type, created_at) values
      ('${asha}', '20000001', 'Asha', '9800000001', 'student', now()),
      ('${ravi}', '20000002', 'Ravi', '9800000002', 'student', now());
    insert into sign_ins (customer_id, challenge_hash, code_hash, sent_at, locked_until) values
      ('${asha}', '${sha256(challenge_id)}', '${sha256(`${challenge_id}:654321`)}', '2027-01-06 06:29Z', null),
      ('${ravi}', 'spent', null, '2027-01-06 06:20Z', '2027-01-06 06:40Z');
    insert into sessions (token_hash, customer_id, device_id, last_seen) values
      ('${sha256('his-token')}', '${ravi}', 'his-phone', '2027-01-06 06:25Z');`);
  for (const migration of later) await client.exec(migration);

  const database = { db: drizzle(client), listen: async () => undefined };
  const api = await buildApp(standInServices(database, fakeClock('2027-01-06T06:30:00Z'), {}));
  onTestFinished(() => api.close().then(() => client.close()));
  const statusOf = async (url, payload, headers) =>
    (await api.inject({ method: payload ? 'POST' : 'GET', url, payload, headers })).statusCode;

  expect(await statusOf('/auth/verify', { challenge_id, code: '654321' })).toBe(200);
  expect(await statusOf('/me', undefined, { authorization: 'Bearer his-token' })).toBe(200);
  expect(await statusOf('/auth/identify', { identifier: '20000002' })).toBe(423);
  expect(await statusOf('/auth/identify', { identifier: '20000002' }, { 'x-device-id': 'his-phone' })).toBe(
    200,
  );
});
