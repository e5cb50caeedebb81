import { randomUUID } from 'node:crypto';
import { RuleError, type Role } from '@edloan/domain';
import { and, eq, gt, sql, sum } from 'drizzle-orm';
import { onlyRow, type Db } from '../database/database';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { NewFile } from './file-store';
import { storedFiles } from './tables';

export type Storage = Pick<Services, 'db' | 'files'>;

export interface FileToStore extends NewFile {
  folder: string;
  extension: string;
  /** Left out for a file that the server made. */
  uploader?: { id: string; role: Role };
}

const MB = 1024 * 1024;
const SHARE_DAYS = 30;
/** How much of what one user uploaded in the last `SHARE_DAYS` may be in the store. */
const SHARE_MB: Record<Role, number> = { borrower: 300, staff: 5000 };

/** Counts the new file too, which is listed already, so that uploads at the same moment cannot all slip under. */
async function checkShare(db: Db, { id, role }: { id: string; role: Role }): Promise<void> {
  const recent = gt(storedFiles.stored_at, sql`now() - make_interval(days => ${SHARE_DAYS})`);
  const { bytes } = onlyRow(
    await db
      .select({ bytes: sum(storedFiles.size_bytes).mapWith(Number) })
      .from(storedFiles)
      .where(and(eq(storedFiles.uploader_id, id), recent)),
  );
  if (bytes > SHARE_MB[role] * MB) {
    throw new Refusal(
      'no_room_for_files',
      `You can upload ${SHARE_MB[role]} MB of files in ${SHARE_DAYS} days, and this file would pass that. Remove files that you no longer need, or send a smaller one`,
    );
  }
}

/** Fails, and leaves the file, if a row still names it. */
export async function removeFile({ db, files }: Storage, key: string): Promise<void> {
  const [listed] = await db.delete(storedFiles).where(eq(storedFiles.key, key)).returning();
  if (!listed) return;
  await files.remove(key).catch(async (error: unknown) => {
    await db.insert(storedFiles).values({ ...listed, uploader_id: null });
    throw error;
  });
}

/** For files whose rows have been deleted and committed. The sweep takes any that cannot be removed now. */
export async function discardFiles(storage: Storage, keys: string[]): Promise<void> {
  await Promise.allSettled(keys.map((key) => removeFile(storage, key)));
}

async function storeFile({ db, files }: Storage, file: FileToStore): Promise<string> {
  const name = randomUUID();
  const key = `${file.folder}/${name.slice(0, 2)}/${name}.${file.extension}`;
  await db.insert(storedFiles).values({ key, uploader_id: file.uploader?.id, size_bytes: file.size });
  try {
    if (file.uploader) await checkShare(db, file.uploader);
    await files.put(key, file);
    return key;
  } catch (error) {
    // A store that gave no answer may hold the file, so it stays listed for the sweep, but in nobody's share.
    await db.update(storedFiles).set({ uploader_id: null }).where(eq(storedFiles.key, key));
    throw error;
  }
}

/** Stores a file, then has `record` write the row that names it, so that no row ever names a missing file. */
export async function storeThenRecord<Row extends { file_key: string }>(
  storage: Storage,
  file: FileToStore,
  record: (fileKey: string) => Promise<Row>,
): Promise<Row> {
  const key = await storeFile(storage, file);
  try {
    const row = await record(key);
    if (row.file_key !== key) await discardFiles(storage, [key]);
    return row;
  } catch (error) {
    // After any other fault the commit may have gone through, so the file is left to the sweep.
    if (error instanceof Refusal || error instanceof RuleError) await discardFiles(storage, [key]);
    throw error;
  }
}
