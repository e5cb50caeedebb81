import { DAY_MS } from '@edloan/domain';
import { and, desc, eq, inArray, lt, type SQLWrapper } from 'drizzle-orm';
import { discardFiles, type Storage } from '../../platform/files/stored-files';
import type { Services } from '../../platform/services';
import { documents } from './tables';

// A generated PDF can be made again, so it is kept only for a while. A published one is kept until it is withdrawn.
const GENERATED_LIFE_MS = 30 * DAY_MS;
export const GENERATED_PER_LOAN = 50;
const BATCH_SIZE = 500;

const isGenerated = eq(documents.published, false);

async function removeDocuments(storage: Storage, ids: SQLWrapper): Promise<number> {
  const removed = await storage.db
    .delete(documents)
    .where(inArray(documents.id, ids))
    .returning({ key: documents.file_key });
  await discardFiles(
    storage,
    removed.map(({ key }) => key),
  );
  return removed.length;
}

/** Removes one batch of old generated PDFs, and says whether more may be left. */
export async function removeOldDocuments(services: Services): Promise<boolean> {
  const madeBefore = new Date(services.clock.now().getTime() - GENERATED_LIFE_MS);
  const old = services.db
    .select({ id: documents.id })
    .from(documents)
    .where(and(isGenerated, lt(documents.generated_at, madeBefore)))
    .limit(BATCH_SIZE);
  return (await removeDocuments(services, old)) === BATCH_SIZE;
}

/** Keeps a loan's newest generated PDFs, so that asking for statements cannot fill the store. */
export async function removeSurplusDocuments(storage: Storage, loanId: string): Promise<void> {
  const surplus = storage.db
    .select({ id: documents.id })
    .from(documents)
    .where(and(isGenerated, eq(documents.loan_id, loanId)))
    .orderBy(desc(documents.serial))
    .offset(GENERATED_PER_LOAN);
  await removeDocuments(storage, surplus);
}
