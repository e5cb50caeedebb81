import { setImmediate } from 'node:timers/promises';
import { RuleError } from '@edloan/domain';
import type { Db } from '../../platform/database/database';
import { lockLoans, readLoans, type LoanRecord } from '../loans/records';
import { writeLoans } from '../loans/write';
import { completeRequests, requestsToMatch } from '../tranches/imported-payouts';
import { UNDONE_NOTE } from './history';
import { locate, presentIn, type LoanGroups } from './loan-groups';
import { readCurrentGroups, recordLoansSet, type PackedLoan } from './loan-history';
import { findParties, readNamed } from './parties';
import { planLoan, type PlannedLoan } from './plan-loan';
import { reportLoaded, reportSkipped } from './report-loan';
import type { Problem } from './report';
import type { Run } from './run';
import type { StagedFiles } from './stage';

const LOANS_BETWEEN_PAUSES = 8;
const NO_FIGURES = { outstanding_principal: null, overdue_amount: null, unpaid_charges: null, advance: null };

/** What the database holds that a batch's rows are about. */
async function readBook(run: Run, tx: Db, batch: LoanGroups[]) {
  const named = await readNamed(
    tx,
    batch.flatMap((groups) => groups.loans?.rows ?? []),
  );
  const keys = batch.map(({ key }) => key);
  const found = keys.length > 0 ? await (run.dryRun ? readLoans : lockLoans)(tx, keys) : [];
  const loans = new Map(found.map((loan) => [loan.loan_number.toUpperCase(), loan]));
  const withPayouts = batch.filter(({ events }) => events?.rows.some((row) => row.kind === 'disbursement'));
  const requests = await requestsToMatch(
    tx,
    withPayouts.flatMap(({ key }) => loans.get(key)?.id ?? []),
  );
  return { named, loans, requests };
}

type Book = Awaited<ReturnType<typeof readBook>>;

/** Undefined where the loan is neither stored nor in the loans file. Throws a RuleError. */
function plan(run: Run, groups: LoanGroups, book: Book, now: Date): PlannedLoan | undefined {
  const stored = book.loans.get(groups.key);
  const requests = (stored && book.requests.get(stored.id)) ?? [];
  const row = groups.loans?.rows[0];
  if (!row) return stored && planLoan(groups, { stored }, requests, now);

  const parties = findParties(run, row, stored, book.named);
  const planned = planLoan(groups, { row, parties, stored }, requests, now);
  const overtakenAt = run.places.loans?.overtakenAt;
  const isOvertaken = stored && overtakenAt && stored.updated_at >= overtakenAt;
  if (!isOvertaken || !planned.difference) return planned;
  // An old file's balance knows nothing of what was back-dated since, and would undo it.
  groups.loans?.notes.push(locate(groups, {}, UNDONE_NOTE));
  return planLoan(groups, { row: { ...row, ...NO_FIGURES }, parties, stored }, requests, now);
}

/** One loan's plan, or why it is skipped. */
function tryLoan(run: Run, groups: LoanGroups, book: Book, now: Date): PlannedLoan | Problem[] {
  const problems = presentIn(groups).flatMap((group) => group.problems);
  if (problems.length > 0) return problems;
  try {
    const planned = plan(run, groups, book, now);
    if (planned) return planned;
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return [locate(groups, error.subject, error.message)];
  }
  const cause = 'There is no such loan. Import it with --loans';
  return presentIn(groups).map(({ file, line }) => ({ file, line, column: 'loan_number', cause }));
}

async function planBatch(run: Run, told: LoanGroups[], book: Book, now: Date) {
  const planned: PlannedLoan[] = [];
  const skippedWithEvents: LoanRecord[] = [];
  for (const [index, groups] of told.entries()) {
    // The other batches need this thread to send each of their statements, and PostgreSQL would wait for it.
    if (index % LOANS_BETWEEN_PAUSES === 0) await setImmediate();
    const stored = book.loans.get(groups.key);
    const result = tryLoan(run, groups, book, now);
    if (Array.isArray(result)) {
      reportSkipped(run, groups, result);
      if (stored && groups.events) skippedWithEvents.push(stored);
    } else {
      reportLoaded(run, result);
      planned.push(result);
    }
  }
  return { planned, skippedWithEvents };
}

/** Adds and amends a batch of loans in one transaction, so that each ends up wholly old or wholly new. */
export function loadLoans(run: Run, staged: StagedFiles, packed: PackedLoan[]): Promise<void> {
  return run.inBatch(async (batch) => {
    const { tx } = batch;
    const told = (await readCurrentGroups(run, tx, staged, packed)).filter(
      (groups) => presentIn(groups).length > 0,
    );
    const book = await readBook(run, tx, run.bookIsEmpty ? [] : told);

    const now = run.clock.now();
    const { planned, skippedWithEvents } = await run.inTurn(() => planBatch(run, told, book, now));

    if (run.dryRun) return;
    await writeLoans(
      batch,
      planned.map(({ write }) => write),
      now,
    );
    await completeRequests(tx, planned, now);
    await recordLoansSet(run, tx, planned);
    for (const note of await run.coverage.take(batch, planned, skippedWithEvents)) run.note(note);
  });
}
