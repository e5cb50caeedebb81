import { isDay, type TrancheStatus } from '@edloan/domain';
import { exportRequests } from '../modules/tranches/export';
import { openPostgres } from '../platform/database/postgres';
import { Refusal } from '../platform/refusal';
import { readDatabaseUrl } from '../platform/settings';

export async function runExport({ status, since }: { status: TrancheStatus; since?: string }): Promise<void> {
  if (since !== undefined && !isDay(since))
    throw new Refusal('invalid', '--since must be a real date as YYYY-MM-DD, such as 2027-01-06');

  const database = await openPostgres(readDatabaseUrl(process.env), { migrate: false });
  try {
    if (database.schema !== 'current') {
      throw new Refusal(
        'old_database',
        'The database is not yet at this version, and an export changes nothing. Start `edloan serve` first.',
      );
    }
    process.stdout.write(await exportRequests(database.db, { status, since }, new Date()));
  } finally {
    await database.close();
  }
}
