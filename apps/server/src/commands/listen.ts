import type { Database } from '../platform/database/database';
import type { Api } from '../platform/http/api';

const GRACE_MS = 10_000;

/** Requests are not logged, since what people type can be in an address. Faults are. */
export const LOGGER = { level: 'warn' };

/** Listens until SIGINT or SIGTERM, then lets the calls in hand finish. Gives the address. */
export async function listenUntilStopped(
  api: Api,
  database: Database,
  at: { host: string; port: number },
): Promise<string> {
  const address = await api.listen(at);
  const stop = async () => {
    setTimeout(() => process.exit(0), GRACE_MS).unref();
    await api.close();
    await database.close();
    process.exit(0);
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);
  return address;
}
