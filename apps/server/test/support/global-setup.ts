import { canStartPostgres, POSTGRES_CURE, startPostgres } from './postgres';
import { reportMissing } from './programs';
import { makeTestBuild } from './test-build';

/** Starts the cluster that `createTestDatabase` uses. Workers learn of it through the environment. */
export default async function setup() {
  await makeTestBuild();
  if (!canStartPostgres) {
    const what = process.env.TEST_DATABASE_URL ? 'a PostgreSQL of their own to restart' : 'PostgreSQL';
    return reportMissing(what, POSTGRES_CURE);
  }
  if (process.env.TEST_DATABASE_URL) return;
  const cluster = await startPostgres({ fsync: 'off', max_connections: 300 });
  process.env.TEST_DATABASE_URL = cluster.url;
  return cluster.stop;
}
