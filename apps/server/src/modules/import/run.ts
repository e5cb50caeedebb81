import type { Clock } from '../../platform/clock';
import type { InBatch } from '../../platform/database/bulk';
import type { Place } from './history';
import type { Counts, FileKind, Problem } from './report';

/** What the steps of one import share. */
export interface Run {
  inBatch: InBatch;
  clock: Clock;
  dryRun: boolean;
  /** A dry run on a database with no tables, from which nothing can be read. */
  bookIsEmpty: boolean;
  places: Partial<Record<FileKind, Place>>;
  counts: Record<FileKind, Counts>;
  refuse(problem: Problem): void;
  note(problem: Problem): void;
  /** Customers whose rows were refused, to explain the loans that needed them. */
  refusedCustomers: Set<string>;
  /** Customers that a dry run would have added, whose loans must pass as they would have. */
  unwrittenCustomers: Set<string>;
}
