import { RuleError } from '@edloan/domain';
import { lockLoans, readLoans, type LoanRecord } from '../loans/records';
import { writeLoans } from '../loans/write';
import type { Row } from './files/layouts';
import { UNDONE_NOTE } from './history';
import { locate, presentIn, type LoanGroups } from './loan-groups';
import { readCurrentGroups, recordLoansSet, type PackedLoan } from './loan-history';
import { findParties, readNamed, type Named } from './parties';
import { planLoan, type PlannedLoan } from './plan-loan';
import { reportLoaded, reportSkipped } from './report-loan';
import type { Problem } from './report';
import type { Run } from './run';
import type { StagedFiles } from './stage';

const NO_FIGURES = { outstanding_principal: null, overdue_amount: null, unpaid_charges: null, advance: null };

function planWithRow(
  run: Run,
  groups: LoanGroups,
  row: Row<'loans'>,
  stored: LoanRecord | undefined,
  named: Named,
  now: Date,
) {
  const parties = findParties(run, row, stored, named);
  const planned = planLoan(groups, { row, parties, stored }, now);
  const overtakenAt = run.places.loans?.overtakenAt;
  if (!planned.write.amended.difference || !stored || !overtakenAt || stored.updated_at < overtakenAt)
    return planned;
  // An old file's balance knows nothing of what was back-dated since, and would undo it.
  groups.loans?.notes.push(locate(groups, {}, UNDONE_NOTE));
  return planLoan(groups, { row: { ...row, ...NO_FIGURES }, parties, stored }, now);
}

/** One loan's plan, or why it is skipped. */
function tryLoan(
  run: Run,
  groups: LoanGroups,
  stored: LoanRecord | undefined,
  named: Named,
  now: Date,
): PlannedLoan | Problem[] {
  const problems = presentIn(groups).flatMap((group) => group.problems);
  if (problems.length > 0) return problems;
  const row = groups.loans?.rows[0];
  try {
    if (row) return planWithRow(run, groups, row, stored, named, now);
    if (stored) return planLoan(groups, { stored }, now);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return [locate(groups, error.subject, error.message)];
  }
  const cause = 'There is no such loan. Import it with --loans';
  return presentIn(groups).map(({ file, line }) => ({ file, line, column: 'loan_number', cause }));
}

/** Adds and amends a batch of loans in one transaction, so that each ends up wholly old or wholly new. */
export function loadLoans(run: Run, staged: StagedFiles, packed: PackedLoan[]): Promise<void> {
  return run.inBatch(async (batch) => {
    const { tx } = batch;
    const told = (await readCurrentGroups(run, tx, staged, packed)).filter(
      (groups) => presentIn(groups).length > 0,
    );
    const toRead = run.bookIsEmpty ? [] : told;
    const named = await readNamed(
      tx,
      toRead.flatMap((groups) => groups.loans?.rows ?? []),
    );
    const keys = toRead.map(({ key }) => key);
    const found = keys.length > 0 ? await (run.dryRun ? readLoans : lockLoans)(tx, keys) : [];
    const storedByKey = new Map(found.map((loan) => [loan.loan_number.toUpperCase(), loan]));

    const now = run.clock.now();
    const planned: PlannedLoan[] = [];
    const skippedWithEvents: LoanRecord[] = [];
    for (const groups of told) {
      const stored = storedByKey.get(groups.key);
      const result = tryLoan(run, groups, stored, named, now);
      if (Array.isArray(result)) {
        reportSkipped(run, groups, result);
        if (stored && groups.events) skippedWithEvents.push(stored);
      } else {
        reportLoaded(run, result);
        planned.push(result);
      }
    }

    if (run.dryRun) return;
    await writeLoans(
      batch,
      planned.map(({ write }) => write),
      now,
    );
    await recordLoansSet(run, tx, planned);
    await run.coverage.take(tx, planned, skippedWithEvents);
  });
}
