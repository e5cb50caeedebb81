import { earlierDay, type Day } from '../../money/days';
import type { WaitingMovement } from '../schedule/intake';
import type { DatedAmount } from '../schedule/interest';
import type { ScheduleRow } from '../schedule/rows';
import type { Movement } from '../schedule/schedule-facts';

/** Rows that we did not work out, set beside the loan's other facts. */
export interface Reading {
  rows: ScheduleRow[];
  /** Whether they are the lender's, so that ours in their place are estimates. */
  isLenders: boolean;
  /** The place of the row that shows each movement. */
  shownIn: Map<Movement, number>;
  /** The rows that are prepayments, as movements, by their place. */
  prepaymentRows: Map<number, WaitingMovement>;
  /** Prepayments that pay one of those rows, and so lower no balance of their own. */
  surplus: DatedAmount[];
  /** The rows due after this day are out of date. Null if they all hold. */
  reworkFrom: Day | null;
  /** The date of the first change of terms that the rows do not show. */
  unshownChange?: Day;
  /** The first row whose balance falls with no prepayment to account for it. */
  unexplainedFall: ScheduleRow | null;
}

export function reworkFrom(reading: Pick<Reading, 'reworkFrom'>, day: Day): void {
  reading.reworkFrom = earlierDay(reading.reworkFrom ?? day, day);
}
