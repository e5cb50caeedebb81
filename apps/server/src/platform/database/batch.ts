import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';

/**
 * The `keys` of a batched statement, to follow `=`. The subquery hides their number from the planner, which would
 * otherwise plan the statement afresh on every call.
 */
export const anyOfKeys = (type: 'uuid' | 'text'): SQL =>
  sql`any((select ${sql.placeholder('keys')}::${sql.raw(type)}[])::${sql.raw(type)}[])`;

/** Few enough that PostgreSQL works on some while the server answers others. */
const KEYS_FOR_A_STATEMENT = 10;

/**
 * Answers the look-ups of one turn of the event loop together: under load a round trip to the database
 * costs more than the work. Nothing is kept from one statement to the next, so no answer is stale.
 */
export function batchLookups<Row>(
  statement: { execute(values: { keys: readonly string[] }): Promise<Row[]> },
  answers: (row: Row, key: string) => boolean,
): (key: string) => Promise<Row[]> {
  const loader = new DataLoader<string, Row[]>(
    async (keys) => {
      const rows = await statement.execute({ keys });
      return keys.map((key) => rows.filter((row) => answers(row, key)));
    },
    { cache: false, maxBatchSize: KEYS_FOR_A_STATEMENT, batchScheduleFn: setImmediate },
  );
  return (key) => loader.load(key);
}
