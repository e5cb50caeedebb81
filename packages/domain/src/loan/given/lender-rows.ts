import { addDays, compareDays, dayInMonth, daysBetween, monthOf, type Day } from '../../money/days';
import { asPaise, sumOf, type Paise } from '../../money/money';
import type { TermSpan, Timeline } from '../facts/changes';
import type { PrintedRow } from '../facts/facts';
import { inStudyPeriod } from '../facts/terms';
import { TermsCursor } from '../schedule/periods';
import { isMonthly, plainRow, type ScheduleRow } from '../schedule/rows';
import type { Movement, ScheduleFacts } from '../schedule/schedule-facts';
import { explainJump } from './explain-jump';
import { prepaymentOfRow, inferEmis, PRINT_TOLERANCE, printedDeferral } from './printed-rows';
import { reworkFrom, type Reading } from './reading';
import { estimateDeferral, shareUnprintedInterest } from './unprinted-interest';

/** How far the date that a lender's rows give a movement may be from the event's own. */
const DATE_SLACK_DAYS = 45;
/** A lender may take a movement in a row late, but no later. */
const ROWS_TO_SHOW = 2;

const isNear = (movement: Movement, row: PrintedRow) =>
  Math.abs(daysBetween(movement.date, row.due_date)) <= DATE_SLACK_DAYS;

/** A row that is all principal is a prepayment, unless it is its month's only row and falls on the due day. */
function isPrepaymentRow(row: PrintedRow, all: readonly PrintedRow[], terms: TermSpan): boolean {
  if (row.interest > 0 || row.principal === 0 || terms.rate === 0) return false;
  const month = monthOf(row.due_date);
  return (
    row.due_date !== dayInMonth(month, terms.due_day) ||
    all.some((other) => other !== row && monthOf(other.due_date) === month)
  );
}

function rowOf(printed: PrintedRow, all: readonly PrintedRow[], cursor: TermsCursor): ScheduleRow {
  cursor.advance(printed.due_date);
  const { terms } = cursor;
  const isPrepayment = isPrepaymentRow(printed, all, terms);
  const isStudyRow = printed.principal === 0 && inStudyPeriod(terms, printed.due_date);
  const row = plainRow(
    printed,
    isPrepayment ? 'prepayment' : isStudyRow ? 'study' : 'emi',
    terms.annual_rate,
  );
  if (printedDeferral(printed) > PRINT_TOLERANCE) row.deferred = printedDeferral(printed);
  return row;
}

/** A prepayment event of the amount of a row that is all principal is the payment of that row. */
function matchPrepaymentRows(reading: Reading, facts: ScheduleFacts): void {
  reading.rows.forEach((row, index) => {
    if (row.kind !== 'prepayment') return;
    const pays = (movement: Movement) =>
      Math.abs(movement.amount + row.principal) <= PRINT_TOLERANCE &&
      isNear(movement, row) &&
      !reading.shownIn.has(movement);
    const payment = facts.movements.filter(pays).sort((a, b) => compareDays(a.date, b.date))[0];
    if (payment) {
      // It is shown whichever rows are reworked, since the row that it pays is kept.
      reading.shownIn.set(payment, -1);
      reading.surplus.push({ date: payment.date, amount: asPaise(-payment.amount) });
    }
    if (!payment && facts.cancelled_movements.some(pays)) reworkFrom(reading, addDays(row.due_date, -1));
    else reading.prepaymentRows.set(index, { ...prepaymentOfRow(row), lowers: payment?.lowers ?? 'tenure' });
  });
}

/** Printed deferrals that the rows never capitalise are not owed. */
function dropUncapitalised(rows: readonly ScheduleRow[]): void {
  let left = rows.reduce((deferred, row) => Math.max(deferred + row.deferred - row.capitalised, 0), 0);
  for (const row of left > 0 ? [...rows].reverse() : []) {
    const dropped = Math.min(left, row.deferred);
    row.deferred -= dropped;
    left -= dropped;
  }
}

/** Finds which payouts and prepayments the lender's rows show, and where they capitalise deferred interest. */
export function readLenderRows(
  printed: readonly PrintedRow[],
  facts: ScheduleFacts,
  timeline: Timeline,
): Reading {
  const cursor = new TermsCursor(timeline);
  const rows = printed.map((row) => rowOf(row, printed, cursor));
  const reading: Reading = {
    rows,
    isLenders: true,
    shownIn: new Map(),
    prepaymentRows: new Map(),
    surplus: [],
    reworkFrom: null,
    unexplainedFall: null,
  };
  matchPrepaymentRows(reading, facts);

  const estimates = new Map<ScheduleRow, Paise>();
  let unshown = facts.movements
    .filter((movement) => !reading.shownIn.has(movement))
    .sort((a, b) => compareDays(a.date, b.date) || b.amount - a.amount);
  const monthlyDates: Day[] = [];
  let deferred = 0;

  rows.forEach((row, index) => {
    const before = rows[index - 1];
    const jump = asPaise(row.closing_balance + row.principal - (before?.closing_balance ?? 0));
    const tooLongAgo = monthlyDates.at(-ROWS_TO_SHOW);
    if (isMonthly(row)) monthlyDates.push(row.due_date);
    let estimate = estimateDeferral(row, before, [], timeline);

    if (jump !== 0) {
      const mayShow = (movement: Movement) =>
        movement.date <= row.due_date
          ? !tooLongAgo || movement.counts_from >= tooLongAgo
          : isNear(movement, row);
      const candidates = unshown.filter(mayShow);
      const expected = asPaise(deferred + row.deferred + estimate);
      let found = explainJump(jump, candidates, expected, row.due_date);

      const tolerance = PRINT_TOLERANCE + expected / 10;
      const cancelled = facts.cancelled_movements.filter(mayShow).map(({ amount }) => amount);
      // The row may show any one of those since cancelled, or all of them.
      const withCancelled =
        found.doubt > tolerance &&
        [...cancelled, sumOf(cancelled, (amount) => amount)]
          .map((amount) => explainJump(asPaise(jump - amount), candidates, expected, row.due_date))
          .find(({ doubt }) => doubt <= tolerance);
      if (withCancelled || found.doubt === Infinity) reworkFrom(reading, addDays(row.due_date, -1));
      if (withCancelled) found = withCancelled;
      else if (found.doubt === Infinity) reading.unexplainedFall ??= row;

      for (const movement of found.movements) reading.shownIn.set(movement, index);
      unshown = unshown.filter((movement) => !reading.shownIn.has(movement));
      row.disbursed = sumOf(found.movements, ({ amount }) => asPaise(Math.max(amount, 0)));
      row.prepaid = sumOf(found.movements, ({ amount }) => asPaise(Math.max(-amount, 0)));
      if (found.rest <= PRINT_TOLERANCE) row.rounding = found.rest;
      else row.capitalised = found.rest;
      // An EMI row starts its period with the interest capitalised; a study row adds its own when it falls due.
      if (row.capitalised > 0) row.capitalised_on = (row.principal > 0 && before?.due_date) || row.due_date;
      estimate = estimateDeferral(row, before, found.movements, timeline);
    }
    if (estimate > 0) estimates.set(row, estimate);
    deferred = row.capitalised > 0 ? 0 : deferred + row.deferred + estimate;
  });

  for (const movement of unshown) reworkFrom(reading, movement.counts_from);
  shareUnprintedInterest(rows, estimates);
  dropUncapitalised(rows);
  inferEmis(rows);
  return reading;
}
