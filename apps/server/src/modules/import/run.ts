import type { LimitFunction } from 'p-limit';
import type { Clock } from '../../platform/clock';
import type { InBatch } from '../../platform/database/bulk';
import type { Coverage } from './coverage';
import type { Place } from './history';
import type { Counts, FileKind, Problem } from './report';

/** What the steps of one import share. */
export interface Run {
  inBatch: InBatch;
  /** Batches are worked out one at a time, so that PostgreSQL has the others meanwhile. */
  inTurn: LimitFunction;
  clock: Clock;
  dryRun: boolean;
  /** A dry run on a database with no tables, from which nothing can be read. */
  bookIsEmpty: boolean;
  places: Partial<Record<FileKind, Place>>;
  counts: Record<FileKind, Counts>;
  /** Loans whose balance in the file differed from ours. */
  differences: number;
  coverage: Coverage;
  refuse(problem: Problem): void;
  note(problem: Problem): void;
  /** Customers whose rows were refused, to explain the loans that needed them. */
  refusedCustomers: Set<string>;
  /** Customers that a dry run would have added or changed, whose loans must pass as they would have. */
  unwrittenCustomers: Set<string>;
}
