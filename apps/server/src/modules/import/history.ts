import { and, eq, gt, max, min, sql } from 'drizzle-orm';
import { isAnyOf } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { sha256 } from '../../platform/digest';
import type { Source } from './files/open';
import type { FileKind } from './report';
import type { Run } from './run';
import { importedFiles, importedRows } from './tables';

/** Where a file stands in the order of imports. One that came before keeps its old place. */
export interface Place {
  position: number;
  /** When the first import after it began, if there has been one. */
  overtakenAt: Date | null;
}

export const UNDONE_NOTE =
  'This file was imported before, and a later import has changed this since. It was left: --again applies it';

/** Gives each file its place. It is recorded before any row, so that an import that is killed keeps it. */
export async function placeFiles(run: Run, sources: Source[], again: boolean): Promise<void> {
  if (run.bookIsEmpty) return;
  await run.inBatch(async ({ tx }) => {
    const [latest] = await tx.select({ position: max(importedFiles.position) }).from(importedFiles);
    const next = (latest?.position ?? 0) + 1;
    for (const { kind, digest } of sources) {
      const [known] = await tx
        .select()
        .from(importedFiles)
        .where(and(eq(importedFiles.kind, kind), eq(importedFiles.digest, digest)));
      if (known && !again) {
        const [later] = await tx
          .select({ at: min(importedFiles.imported_at) })
          .from(importedFiles)
          .where(gt(importedFiles.position, known.position));
        run.places[kind] = { position: known.position, overtakenAt: later?.at ?? null };
        continue;
      }
      run.places[kind] = { position: next, overtakenAt: null };
      if (run.dryRun) continue;
      const set = { position: next, imported_at: run.clock.now() };
      await tx
        .insert(importedFiles)
        .values({ kind, digest, ...set })
        .onConflictDoUpdate({ target: [importedFiles.kind, importedFiles.digest], set });
    }
  });
}

export type LastSet = Map<string, { file_position: number; digest: string }>;

export async function readLastSet(tx: Db, kind: FileKind, keys: string[]): Promise<LastSet> {
  if (keys.length === 0) return new Map();
  const rows = await tx
    .select({ key: importedRows.key, file_position: importedRows.file_position, digest: importedRows.digest })
    .from(importedRows)
    .where(and(eq(importedRows.kind, kind), isAnyOf(importedRows.key, keys)));
  return new Map(rows.map((row) => [row.key, row]));
}

/** What a row says, however it is spelt and wherever it stands. */
export const digestOfRow = ({ line: _, ...values }: { line: number }): string =>
  sha256(JSON.stringify(values));

/** A key, and a digest of what a file says of it. */
export type Said = [key: string, digest: string];

/** Those of these keys that a later file than this one has set to something else. */
export async function findSuperseded(
  run: Run,
  tx: Db,
  kind: FileKind,
  said: () => Said[],
): Promise<Set<string>> {
  const place = run.places[kind];
  if (!place?.overtakenAt) return new Set();
  const digests = new Map(said());
  const lastSet = await readLastSet(tx, kind, [...digests.keys()]);
  const later = [...lastSet].filter(
    ([key, last]) => last.file_position > place.position && last.digest !== digests.get(key),
  );
  return new Set(later.map(([key]) => key));
}

/** Records, in the transaction that sets them, that this import's file has set these keys. */
export async function recordSet(run: Run, tx: Db, kind: FileKind, said: Said[]): Promise<void> {
  if (said.length === 0) return;
  const [keys, digests] = [said.map(([key]) => key), said.map(([, digest]) => digest)];
  await tx.execute(sql`
    insert into ${importedRows} (kind, key, file_position, digest)
    select ${kind}, key, ${run.places[kind]?.position}, digest
    from unnest(${sql.param(keys)}::text[], ${sql.param(digests)}::text[]) as said (key, digest)
    on conflict (kind, key) do update set file_position = excluded.file_position, digest = excluded.digest`);
}
