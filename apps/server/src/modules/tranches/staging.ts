import { DAY_MS, MAX_ATTACHMENTS } from '@edloan/domain';
import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { attachments } from './tables';

// A staged file is uploaded but not yet part of its request. Nobody is shown it until a submit attaches it.

const STAGED_LIFE_MS = 7 * DAY_MS;
/** Room for both parties to change their minds. The app uploads again any file that has been let go. */
const MAX_STAGED = 4 * MAX_ATTACHMENTS;

const isStaged = eq(attachments.kind, 'staged');

/** Lets the oldest go, so that abandoned edits neither pile up nor stand in the way of a new one. */
export async function makeRoomToStage(tx: Db, trancheId: string): Promise<void> {
  const oldest = tx
    .select({ id: attachments.id })
    .from(attachments)
    .where(and(eq(attachments.tranche_id, trancheId), isStaged))
    .orderBy(desc(attachments.serial))
    .offset(MAX_STAGED - 1);
  await tx.delete(attachments).where(inArray(attachments.id, oldest));
}

export async function expireStagedFiles(db: Db, now: Date): Promise<void> {
  const expired = lt(attachments.uploaded_at, new Date(now.getTime() - STAGED_LIFE_MS));
  await db.delete(attachments).where(and(isStaged, expired));
}
