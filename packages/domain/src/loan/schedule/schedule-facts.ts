import { compareDays, type Day } from '../../money/days';
import { asPaise, type Paise } from '../../money/money';
import type { TermChange } from '../facts/changes';
import { movesBalance, type Lowers } from '../facts/events';
import { adjustmentsOf, type Adjustment, type GivenRows, type LoanFacts } from '../facts/facts';
import { journalOf, type Journal } from '../facts/journal';
import type { ScheduleTerms } from '../facts/terms';

/** A payout or a prepayment. */
export interface Movement {
  date: Day;
  /** Above zero for a payout, and below it for a prepayment. */
  amount: Paise;
  /** The first row due after this day takes it in. It is later than `date` where staff back-dated it. */
  counts_from: Day;
  lowers: Lowers | null;
  /** Whether release 0.1 knew of it when it fixed its rows. */
  legacy: boolean;
}

/** The facts that shape a schedule. The phone gets these, so a preview is the same fold with one more. */
export interface ScheduleFacts {
  terms: ScheduleTerms;
  changes: readonly TermChange[];
  movements: readonly Movement[];
  /** They count for nothing, but given rows that show one are no longer right. */
  cancelled_movements: readonly Movement[];
  given_rows: GivenRows | null;
  adjustments: readonly Pick<Adjustment, 'date' | 'principal' | 'capitalised'>[];
  closing: { on: Day; legacy: boolean } | null;
}

/** Within a day, money goes out before any comes back. */
export const inCountingOrder = (a: Movement, b: Movement): number =>
  compareDays(a.counts_from, b.counts_from) || b.amount - a.amount;

/** The day of a loan's first payout. Terms dated on or before it are the opening ones. */
export const openingDayOf = (movements: readonly Movement[]): Day | null =>
  movements.map(({ date }) => date).sort()[0] ?? null;

export function scheduleFactsOf(facts: LoanFacts, journal: Journal = journalOf(facts.events)): ScheduleFacts {
  const movements: Movement[] = [];
  const cancelled_movements: Movement[] = [];
  for (const event of journal.entries) {
    if (!movesBalance(event)) continue;
    const cancelledBy = journal.cancelledBy.get(event);
    const isPayout = event.kind === 'disbursement';
    (cancelledBy ? cancelled_movements : movements).push({
      date: event.date,
      amount: isPayout ? event.amount : asPaise(-event.amount),
      counts_from: event.counts_from ?? event.date,
      lowers: isPayout ? null : (event.lowers ?? 'tenure'),
      legacy: Boolean(event.legacy) && !cancelledBy?.legacy,
    });
  }
  const { terms, changes, given_rows, closing } = facts;
  return {
    terms,
    changes,
    movements,
    cancelled_movements,
    given_rows,
    adjustments: adjustmentsOf(facts).filter((adjustment) => adjustment.principal !== 0),
    closing: closing && { on: closing.on, legacy: closing.reported === null },
  };
}
