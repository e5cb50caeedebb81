import type { Clock } from '../../platform/clock';
import type { InBatch } from '../../platform/database/bulk';
import type { Counts, FileKind, Problem } from './report';

/** What the steps of one import share. */
export interface Run {
  inBatch: InBatch;
  clock: Clock;
  dryRun: boolean;
  counts: Record<FileKind, Counts>;
  refuse(problem: Problem): void;
  note(problem: Problem): void;
  /** Customers whose rows were refused, to explain the loans that needed them. */
  refusedCustomers: Set<string>;
  /** Customers that a dry run would have added, whose loans must pass as they would have. */
  unwrittenCustomers: Set<string>;
}
