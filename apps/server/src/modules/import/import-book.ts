import pLimit from 'p-limit';
import type { Clock } from '../../platform/clock';
import { batchesOn } from '../../platform/database/bulk';
import type { Postgres } from '../../platform/database/postgres';
import { Refusal } from '../../platform/refusal';
import { readCountedTo } from '../loans/payment-feed';
import { Coverage } from './coverage';
import type { DateOrder } from './files/dates';
import { findSource, type Source } from './files/open';
import { placeFiles } from './history';
import { loadCustomers } from './load-customers';
import { loadLoans } from './load-loans';
import { LOAN_FILES } from './loan-groups';
import type { PackedLoan } from './loan-history';
import { FILE_KINDS, type Counts, type FileKind, type Problem } from './report';
import { readGroup } from './rows';
import type { Run } from './run';
import { Spill } from './spill';
import { stageFile, type StagedFiles } from './stage';
import { takePart } from './staged-rows';

export interface ImportOptions extends Partial<Record<FileKind, string>> {
  dates?: DateOrder;
  /** Of the files that are text. UTF-8 unless given. */
  encoding?: string;
  /** Applies a file that was imported before as if it were new, over what later imports have set. */
  again?: boolean;
  dryRun?: boolean;
  /** Hears why a row was refused or held, and of each balance that differs. */
  onProblem?(problem: Problem): void;
  /** Hears what is worth saying but is no fault. */
  onNote?(note: Problem): void;
  /** Hears that another import holds the database, before this one waits for it. */
  onWait?(): void;
  onProgress?(step: 'reading' | 'customers' | 'loans', share: number): void;
}

export interface ImportResult {
  /** For each file that was given. */
  counts: Partial<Record<FileKind, Counts>>;
  /** With the rows that were held. */
  refused: number;
  /** Loans whose balance in the file differed from ours, and replaced it. */
  differences: number;
}

const IMPORT_LOCK = 7_002;
const PART_BYTES = 1024 * 1024;
/** Small enough that a borrower's request never waits long behind a batch's locks. */
const LOANS_PER_BATCH = 200;
const CUSTOMERS_PER_BATCH = 1000;
/** PostgreSQL writes some batches while the next is worked out. */
const BATCHES_AT_ONCE = 3;
const ROWS_WORTH_ANALYSING = 50_000;

function* slices<Item>(items: Item[], size: number): Generator<[slice: Item[], shareDone: number]> {
  for (let start = 0; start < items.length; start += size) {
    yield [items.slice(start, start + size), Math.min((start + size) / items.length, 1)];
  }
}

function* customerBatches(
  run: Run,
  { customers }: StagedFiles,
  parts: number,
  advance: (share: number) => void,
) {
  for (let part = 0; part < parts; part++) {
    for (const [slice, done] of slices([...takePart(customers, part).values()], CUSTOMERS_PER_BATCH)) {
      yield () =>
        loadCustomers(
          run,
          slice.flatMap((rows) => readGroup(customers, rows) ?? []),
        );
      advance((part + done) / parts);
    }
  }
}

function* loanBatches(run: Run, staged: StagedFiles, parts: number, advance: (share: number) => void) {
  for (let part = 0; part < parts; part++) {
    const byKey = new Map<string, PackedLoan>();
    for (const kind of LOAN_FILES) {
      for (const [key, rows] of takePart(staged[kind], part))
        byKey.set(key, { ...byKey.get(key), key, [kind]: rows });
    }
    for (const [slice, done] of slices([...byKey.values()], LOANS_PER_BATCH)) {
      yield () => loadLoans(run, staged, slice);
      advance((part + done) / parts);
    }
  }
}

/** A failure closes the shared generator, so no further batch starts; those under way finish first. */
async function runBatches(batches: Generator<() => Promise<void>>): Promise<void> {
  const workers = Array.from({ length: BATCHES_AT_ONCE }, async () => {
    for (const batch of batches) await batch();
  });
  await Promise.allSettled(workers);
  await Promise.all(workers);
}

/** Imports run one at a time. The lock ends with its connection, so a killed import leaves none behind. */
async function alone(
  pool: Postgres['pool'],
  onWait: ImportOptions['onWait'],
  work: () => Promise<void>,
): Promise<void> {
  const client = await pool.connect();
  try {
    const { rows } = await client.query('select pg_try_advisory_lock($1) as taken', [IMPORT_LOCK]);
    if (!rows[0].taken) {
      onWait?.();
      await client.query('select pg_advisory_lock($1)', [IMPORT_LOCK]);
    }
    await work();
    await client.query('select pg_advisory_unlock($1)', [IMPORT_LOCK]);
  } finally {
    client.release(true);
  }
}

/**
 * Loads or updates the loan book. Bad rows go to `onProblem` and the rest loads; a fault of a whole file throws an
 * ImportError before anything is written.
 */
export async function importBook(
  { pool, schema }: Pick<Postgres, 'pool' | 'schema'>,
  clock: Clock,
  options: ImportOptions,
): Promise<ImportResult> {
  if (schema === 'behind') {
    const message =
      'This database was written by an older release, and a dry run never migrates it. Nothing was changed. Upgrade it first with `edloan serve` or a real import, or try the files on an upgraded copy.';
    throw new Refusal('database_behind', message);
  }
  const sources: Source[] = [];
  for (const kind of FILE_KINDS) {
    const file = options[kind];
    if (file !== undefined) sources.push(await findSource(file, kind, options.encoding));
  }
  const weight = sources.reduce((sum, source) => sum + source.weight, 1);
  const customersWeight = sources.find(({ kind }) => kind === 'customers')?.weight ?? 0;
  const customerParts = Math.ceil((customersWeight + 1) / PART_BYTES);
  const loanParts = Math.ceil((weight - customersWeight) / PART_BYTES);

  const noRows = () => ({ added: 0, changed: 0, left: 0, refused: 0 });
  const run: Run = {
    inBatch: batchesOn(pool),
    inTurn: pLimit(1),
    clock,
    dryRun: options.dryRun ?? false,
    bookIsEmpty: schema === 'empty',
    places: {},
    differences: 0,
    coverage: new Coverage(),
    counts: {
      customers: noRows(),
      loans: noRows(),
      changes: noRows(),
      events: noRows(),
      instalments: noRows(),
    },
    refuse: (problem) => options.onProblem?.(problem),
    note: (note) => options.onNote?.(note),
    refusedCustomers: new Set(),
    unwrittenCustomers: new Set(),
  };
  const total = (outcome: keyof Counts) =>
    FILE_KINDS.reduce((sum, kind) => sum + run.counts[kind][outcome], 0);

  const spills: Spill[] = [];
  try {
    const staged: StagedFiles = {};
    let weightRead = 0;
    for (const source of sources) {
      const spill = new Spill(source.kind === 'customers' ? customerParts : loanParts);
      spills.push(spill);
      const advance = (share: number) =>
        options.onProgress?.('reading', (weightRead + share * source.weight) / weight);
      Object.assign(staged, {
        [source.kind]: await stageFile(run, source, spill, { dates: options.dates, advance }),
      });
      weightRead += source.weight;
    }

    const load = async () => {
      await placeFiles(run, sources, options.again ?? false);
      await runBatches(
        customerBatches(run, staged, customerParts, (share) => options.onProgress?.('customers', share)),
      );
      const bringsEvents = staged.events && !run.dryRun;
      if (bringsEvents) run.coverage.before = await run.inBatch(({ tx }) => readCountedTo(tx));
      await runBatches(loanBatches(run, staged, loanParts, (share) => options.onProgress?.('loans', share)));
      if (bringsEvents) await run.inBatch(({ tx }) => run.coverage.finish(tx));
    };
    await (run.dryRun ? load() : alone(pool, options.onWait, load));
  } finally {
    spills.forEach((spill) => spill.close());
  }
  // Until autovacuum came round, the server would plan its queries for the tables as they were.
  if (!run.dryRun && total('added') >= ROWS_WORTH_ANALYSING)
    await pool.query('analyze customers, loans, account_events, loan_changes, given_schedules');

  return {
    counts: Object.fromEntries(sources.map(({ kind }) => [kind, run.counts[kind]])),
    refused: total('refused'),
    differences: run.differences,
  };
}
