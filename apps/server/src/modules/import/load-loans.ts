import { RuleError } from '@edloan/domain';
import { and, like } from 'drizzle-orm';
import { isAnyOf } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { customers } from '../customers/tables';
import type { LoanWrite } from '../loans/plan-write';
import { lockLoans, readLoans, type LoanRecord } from '../loans/records';
import { writeLoans } from '../loans/write';
import { loans } from '../loans/tables';
import { refuseColumn } from './checks';
import type { Row } from './files/layouts';
import { planLoan, type LoanGroups, type Parties } from './plan-loan';
import type { Outcome, Problem } from './report';
import { lostZeros, lostZerosCause } from './rows';
import type { Run } from './run';

export const LOAN_FILES = ['loans', 'events', 'instalments'] as const;

/** What the loans file's rows point at: their customers, and those customers' loans whose numbers start with 0. */
async function readNamed(tx: Db, rows: Row<'loans'>[]) {
  const named = rows.flatMap((row) => [row.customer_id, row.co_applicant_id ?? []]).flat();
  const people = named.length
    ? await tx
        .select({ id: customers.id, number: customers.customer_id })
        .from(customers)
        .where(isAnyOf(customers.customer_id, named))
    : [];
  const ids = new Map(people.map(({ id, number }) => [number, id]));
  const borrowers = rows.flatMap((row) => (/^\d+$/.test(row.loan_number) && ids.get(row.customer_id)) || []);
  const zeroLed = borrowers.length
    ? await tx
        .select({
          loan_number: loans.loan_number,
          customer_id: loans.customer_id,
          sanctioned: loans.sanctioned_amount,
        })
        .from(loans)
        .where(and(isAnyOf(loans.customer_id, borrowers), like(loans.loan_number, '0%')))
    : [];
  return { ids, zeroLed };
}

type Named = Awaited<ReturnType<typeof readNamed>>;

function findParties(
  run: Run,
  row: Row<'loans'>,
  stored: LoanRecord | undefined,
  { ids, zeroLed }: Named,
): Parties {
  function idOf(column: 'customer_id' | 'co_applicant_id', number: string): string {
    const id = ids.get(number) ?? (run.unwrittenCustomers.has(number) ? number : undefined);
    if (id) return id;
    if (run.refusedCustomers.has(number))
      refuseColumn(column, `Customer ${number} is new, and their row was refused`);
    refuseColumn(
      column,
      `There is no customer ${number}. Import them with --customers; an ID's leading zeros count`,
    );
  }
  if (stored && lostZeros(row.customer_id, stored.borrower_customer_id)) {
    refuseColumn('customer_id', lostZerosCause(stored.borrower_customer_id));
  }
  const customer_id = idOf('customer_id', row.customer_id);
  const kept = row.co_applicant_id === undefined ? (stored?.co_applicant_id ?? null) : null;
  const co_applicant_id = row.co_applicant_id ? idOf('co_applicant_id', row.co_applicant_id) : kept;
  if (co_applicant_id === customer_id)
    refuseColumn('co_applicant_id', 'The borrower cannot also be the co-applicant');

  const twin = zeroLed.find(
    (other) =>
      other.customer_id === customer_id &&
      other.sanctioned === row.sanctioned_amount &&
      lostZeros(row.loan_number, other.loan_number),
  );
  if (twin && !stored) refuseColumn('loan_number', lostZerosCause(twin.loan_number));
  return { customer_id, co_applicant_id };
}

const presentIn = (groups: LoanGroups) => LOAN_FILES.flatMap((kind) => groups[kind] ?? []);

/** Finds the row that a broken rule is about. */
function locate({ subject, message: cause }: RuleError, groups: LoanGroups): Problem[] {
  const { field: column, event: place = -1, seq } = subject;
  const { events, instalments } = groups;
  const event = events?.rows[place];
  if (events && event) return [{ file: events.file, line: event.line, column, cause }];
  const instalment = instalments?.rows.find((row) => row.seq === seq);
  if (instalments && instalment) return [{ file: instalments.file, line: instalment.line, column, cause }];
  return presentIn(groups)
    .slice(0, 1)
    .map(({ file, line }) => ({ file, line, column, cause }));
}

function refuseLoan(run: Run, groups: LoanGroups, problems: Problem[]): null {
  const skipped = `Loan ${presentIn(groups)[0]?.owner} was skipped`;
  for (const problem of problems) run.refuse({ ...problem, cause: `${problem.cause}. ${skipped}` });
  for (const kind of LOAN_FILES) run.counts[kind].refused += groups[kind]?.count ?? 0;
  return null;
}

/** Plans one loan and counts its rows. Null when there is nothing to write. */
function takeLoan(
  run: Run,
  groups: LoanGroups,
  stored: LoanRecord | undefined,
  named: Named,
  now: Date,
): LoanWrite | null {
  const problems = presentIn(groups).flatMap((group) => group.problems);
  if (problems.length > 0) return refuseLoan(run, groups, problems);
  const row = groups.loans?.rows[0];
  const source = row ?? stored;
  if (!source) {
    const cause = 'There is no such loan. Import it with --loans';
    return refuseLoan(
      run,
      groups,
      presentIn(groups).map(({ file, line }) => ({ file, line, column: 'loan_number', cause })),
    );
  }

  let planned;
  try {
    const parties = row
      ? findParties(run, row, stored, named)
      : { customer_id: source.customer_id, co_applicant_id: source.co_applicant_id ?? null };
    planned = planLoan(groups, source, stored, parties, now);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return refuseLoan(run, groups, locate(error, groups));
  }

  function count(
    kind: (typeof LOAN_FILES)[number],
    outcome: Outcome,
    rows = groups[kind]?.rows.length ?? 0,
  ): void {
    run.counts[kind][outcome] += rows;
    run.counts[kind].left += (groups[kind]?.count ?? 0) - rows;
  }
  count('loans', planned.loan);
  count('events', 'added', planned.eventsAdded);
  count('instalments', planned.instalments);
  return planned.write;
}

/** Adds and amends a batch of loans in one transaction, so that each ends up wholly old or wholly new. */
export function loadLoans(run: Run, batchOfLoans: LoanGroups[]): Promise<void> {
  return run.inBatch(async (batch) => {
    const named = await readNamed(
      batch.tx,
      batchOfLoans.flatMap((groups) => groups.loans?.rows ?? []),
    );
    const keys = batchOfLoans.map(({ key }) => key);
    const found = await (run.dryRun ? readLoans : lockLoans)(batch.tx, keys);
    const stored = new Map(found.map((loan) => [loan.loan_number.toUpperCase(), loan]));
    const now = run.clock.now();
    const writes = batchOfLoans.flatMap(
      (groups) => takeLoan(run, groups, stored.get(groups.key), named, now) ?? [],
    );
    if (!run.dryRun) await writeLoans(batch, writes, now);
  });
}
