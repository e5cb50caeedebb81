import { standingEvents, type Posting } from './account-events';
import type { Day } from '../money/days';
import {
  buildSchedule,
  NOTHING_FIXED,
  maturityDate,
  type Disbursement,
  type FixedRows,
  type ScheduleRow,
} from './schedule';
import type { Terms } from './terms';

/** What a schedule must remember besides its terms and events. */
export interface ScheduleMemory extends FixedRows {
  /** Back-dated disbursements, each with the day that it was recorded. */
  recorded_late: readonly (readonly [reference: string, day: Day])[];
}

/** A loan is its terms plus its events, which are only ever appended. */
export interface Account<Event extends Posting = Posting> {
  terms: Terms;
  events: readonly Event[];
  memory: ScheduleMemory;
  closed_on: Day | null;
}

export const BLANK_MEMORY: ScheduleMemory = { ...NOTHING_FIXED, recorded_late: [] };

export function openAccount<Event extends Posting = Posting>(terms: Terms): Account<Event> {
  return { terms, events: [], memory: BLANK_MEMORY, closed_on: null };
}

export function disbursementsOf(account: Account): (Disbursement & { reference: string })[] {
  return standingEvents(account.events)
    .filter((event) => event.kind === 'disbursement')
    .map(({ reference, date, amount }) => {
      const recorded = account.memory.recorded_late.find(([late]) => late === reference);
      return { reference, date, amount, counts_from: recorded?.[1] ?? date };
    });
}

export function scheduleOf(account: Account): readonly ScheduleRow[] {
  if (account.closed_on !== null) return account.memory.rows;
  return buildSchedule(account.terms, disbursementsOf(account), account.memory);
}

export function maturityOf(account: Account): Day | null {
  return maturityDate(account.terms, disbursementsOf(account), account.memory);
}
