import { DAY_MS } from '@edloan/domain';
import { and, eq, inArray, lt } from 'drizzle-orm';
import { discardFiles } from '../../platform/http/stored-file';
import type { Services } from '../../platform/services';
import { documents } from './tables';

const GENERATED_LIFE_MS = 30 * DAY_MS;
const BATCH_SIZE = 500;

/** Removes one batch of old generated PDFs, which can be made again, and says whether more may be left. */
export async function removeOldDocuments({ db, files, clock }: Services): Promise<boolean> {
  const madeBefore = new Date(clock.now().getTime() - GENERATED_LIFE_MS);
  const old = db
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.published, false), lt(documents.generated_at, madeBefore)))
    .limit(BATCH_SIZE);
  const removed = await db
    .delete(documents)
    .where(inArray(documents.id, old))
    .returning({ key: documents.file_key });
  await discardFiles(
    files,
    removed.map(({ key }) => key),
  );
  return removed.length === BATCH_SIZE;
}
