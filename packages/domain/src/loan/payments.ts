import { standingEvents, type Posting } from './account-events';
import { compareDays, type Day } from '../money/days';
import type { Paise } from '../money/money';
import type { RowFigures } from './schedule';

/** Where the money received up to a day has gone. */
export interface Settlement {
  /** How many rows have fallen due. */
  fallenCount: number;
  /** The day that each covered row was covered. Rows are covered in order, so its length counts them. */
  coveredOn: Day[];
  /** Paid towards the first row that is not covered. */
  partPaid: Paise;
  interestPaid: Paise;
  principalPaid: Paise;
  unpaidCharges: Paise;
  advance: Paise;
}

/** Replays events in date order: the oldest instalment due (interest, then principal), then charges, then advance. */
export function settle(rows: readonly RowFigures[], events: readonly Posting[], through: Day): Settlement {
  const postings = standingEvents(events)
    .filter((event) => event.kind !== 'disbursement' && event.date <= through)
    .sort((a, b) => compareDays(a.date, b.date));
  const state: Settlement = {
    fallenCount: 0,
    coveredOn: [],
    partPaid: 0,
    interestPaid: 0,
    principalPaid: 0,
    unpaidCharges: 0,
    advance: 0,
  };

  for (let posted = 0; ;) {
    const nextDue = rows[state.fallenCount]?.due_date;
    const nextPosted = postings[posted]?.date;
    const day =
      nextDue !== undefined && (nextPosted === undefined || nextDue < nextPosted) ? nextDue : nextPosted;
    if (day === undefined || day > through) return state;

    while (rows[state.fallenCount]?.due_date === day) state.fallenCount++;
    for (let event = postings[posted]; event?.date === day; event = postings[++posted]) {
      if (event.kind === 'credit') state.advance += event.amount;
      else state.unpaidCharges += event.amount;
    }
    spendAdvance(state, rows, day);
  }
}

function spendAdvance(state: Settlement, rows: readonly RowFigures[], day: Day): void {
  for (let index = state.coveredOn.length; index < state.fallenCount; index++) {
    const row = rows[index];
    if (!row) break;
    const spent = Math.min(state.advance, row.amount - state.partPaid);
    const toInterest = Math.min(spent, Math.max(row.amount - row.principal - state.partPaid, 0));
    state.interestPaid += toInterest;
    state.principalPaid += spent - toInterest;
    state.advance -= spent;
    state.partPaid += spent;
    if (state.partPaid < row.amount) return;
    state.coveredOn.push(day);
    state.partPaid = 0;
  }
  const toCharges = Math.min(state.advance, state.unpaidCharges);
  state.unpaidCharges -= toCharges;
  state.advance -= toCharges;
}
