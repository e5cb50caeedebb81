import type { Day } from '../../money/days';
import type { Paise } from '../../money/money';
import type { LoanEvent } from '../facts/events';
import type { Adjustment } from '../facts/facts';
import type { LoanSchedule } from '../schedule/schedule';
import { Ledger } from './ledger';

/** The order of things within a day. Rows that fall due come before them all. */
const TURNS = {
  capitalised: 0,
  disbursement: 1,
  charge: 2,
  debit: 2,
  waiver: 3,
  credit: 4,
  prepayment: 4,
  correction: 4,
  surplus: 5,
  adjustment: 6,
} as const;

type Step =
  | Pick<LoanEvent, 'kind' | 'date' | 'amount'>
  | { kind: 'capitalised'; date: Day; amount: Paise }
  | { kind: 'surplus'; date: Day; amount: Paise }
  | { kind: 'adjustment'; date: Day; adjustment: Adjustment };

/** Replays the events that count over the schedule, to the end of a day. */
export function replay(
  { rows, surplus }: LoanSchedule,
  events: readonly LoanEvent[],
  adjustments: readonly Adjustment[],
  through: Day,
): Ledger {
  const steps: Step[] = [...events];
  for (const { capitalised, capitalised_on } of rows) {
    if (capitalised_on !== null)
      steps.push({ kind: 'capitalised', date: capitalised_on, amount: capitalised });
  }
  for (const { date, amount } of surplus) steps.push({ kind: 'surplus', date, amount });
  for (const adjustment of adjustments) steps.push({ kind: 'adjustment', date: adjustment.date, adjustment });
  steps.sort((a, b) => (a.date === b.date ? TURNS[a.kind] - TURNS[b.kind] : a.date < b.date ? -1 : 1));

  const ledger = new Ledger(rows);
  for (const step of steps) {
    if (step.date > through) break;
    ledger.billRowsDueBy(step.date);
    if (step.kind === 'adjustment') ledger.adjust(step.adjustment);
    else if (step.kind === 'capitalised') ledger.capitalise(step.amount);
    else if (step.kind === 'surplus') ledger.returnSurplus(step.amount, step.date);
    else ledger.post(step);
  }
  ledger.billRowsDueBy(through);
  return ledger;
}
