import type { Db } from '../../platform/database/database';
import type { Row } from './files/layouts';
import { digestOfRow, findSuperseded, readLastSet, recordSet, UNDONE_NOTE, type Said } from './history';
import type { LoanFile, LoanGroups } from './loan-groups';
import type { PlannedLoan } from './plan-loan';
import { readGroup } from './rows';
import type { Run } from './run';
import type { StagedFiles } from './stage';
import { digestOf, linesOf, type PackedRows } from './staged-rows';

/** One loan's rows in each file, before they are read. */
export type PackedLoan = Partial<Record<LoanFile, PackedRows>> & { key: string };

const saidOfLoan = (key: string, row: Row<'loans'>): Said => [key, digestOfRow(row)];
const keyOfChange = (key: string, row: Row<'changes'>) => `${key} ${row.effective_from}`;
const saidOfChange = (key: string, row: Row<'changes'>): Said => [keyOfChange(key, row), digestOfRow(row)];

/** Reads the loans' rows, less those of a schedule that is word for word the one stored, or that a later file replaced. */
async function readGroups(
  run: Run,
  tx: Db,
  staged: StagedFiles,
  packed: PackedLoan[],
): Promise<LoanGroups[]> {
  const keys = run.bookIsEmpty ? [] : packed.flatMap(({ key, instalments }) => (instalments ? key : []));
  const lastSet = await readLastSet(tx, 'instalments', keys);
  const position = run.places.instalments?.position ?? Infinity;

  return packed.map(({ key, loans, changes, events, instalments }) => {
    const groups: LoanGroups = {
      key,
      loans: readGroup(staged.loans, loans),
      changes: readGroup(staged.changes, changes),
      events: readGroup(staged.events, events),
    };
    if (!staged.instalments || !instalments) return groups;
    const scheduleDigest = digestOf(staged.instalments, instalments);
    const last = lastSet.get(key);
    if (last?.digest !== scheduleDigest && (last?.file_position ?? 0) <= position)
      return { ...groups, scheduleDigest, instalments: readGroup(staged.instalments, instalments) };
    const lines = linesOf(instalments);
    run.counts.instalments.left += lines.length;
    if (last?.digest !== scheduleDigest)
      run.note({ file: staged.instalments.file, line: lines[0], cause: UNDONE_NOTE });
    return groups;
  });
}

/** What the files say of these loans that is still worth hearing: nothing that would undo a later import. */
export async function readCurrentGroups(
  run: Run,
  tx: Db,
  staged: StagedFiles,
  packed: PackedLoan[],
): Promise<LoanGroups[]> {
  const batch = await readGroups(run, tx, staged, packed);
  const oldLoans = await findSuperseded(run, tx, 'loans', () =>
    batch.flatMap(({ key, loans }) => loans?.rows.map((row) => saidOfLoan(key, row)) ?? []),
  );
  const oldChanges = await findSuperseded(run, tx, 'changes', () =>
    batch.flatMap(({ key, changes }) => changes?.rows.map((row) => saidOfChange(key, row)) ?? []),
  );
  for (const { key, loans, changes } of batch) {
    if (loans && oldLoans.has(key)) {
      loans.notes.push({ file: loans.file, line: loans.line, cause: UNDONE_NOTE });
      loans.rows = [];
    }
    if (changes && oldChanges.size > 0) {
      const isOld = (row: Row<'changes'>) => oldChanges.has(keyOfChange(key, row));
      for (const { line } of changes.rows.filter(isOld))
        changes.notes.push({ file: changes.file, line, cause: UNDONE_NOTE });
      changes.rows = changes.rows.filter((row) => !isOld(row));
    }
  }
  return batch;
}

export async function recordLoansSet(run: Run, tx: Db, planned: PlannedLoan[]): Promise<void> {
  const loans = planned.flatMap(({ groups: { key, loans }, counts }) =>
    loans?.rows[0] && counts.loans.added + counts.loans.changed > 0 ? [saidOfLoan(key, loans.rows[0])] : [],
  );
  const changes = planned.flatMap(({ groups, newChanges }) =>
    newChanges.map((row) => saidOfChange(groups.key, row)),
  );
  const schedules = planned.flatMap(({ groups: { key, scheduleDigest } }): Said[] =>
    scheduleDigest ? [[key, scheduleDigest]] : [],
  );
  await recordSet(run, tx, 'loans', loans);
  await recordSet(run, tx, 'changes', changes);
  await recordSet(run, tx, 'instalments', schedules);
}
