import { addMonths, monthOf } from '../../money/days';
import { multiplyDivide } from '../../money/decimal';
import { asPaise, RUPEE, sumOf, type Paise } from '../../money/money';
import { termsOn, type Timeline } from '../facts/changes';
import type { PrintedRow } from '../facts/facts';
import { periodInterest, type DatedAmount } from '../schedule/interest';
import type { ScheduleRow } from '../schedule/rows';
import { PRINT_TOLERANCE, printedDeferral } from './printed-rows';

/** Day counts alone can put a month's interest a tenth above what a row asks for, with nothing deferred. */
const DAY_COUNT_MARGIN = 1.1;

/** What we reckon that a study row defers, where it prints no deferral. */
export function estimateDeferral(
  row: PrintedRow,
  before: PrintedRow | undefined,
  movements: readonly DatedAmount[],
  timeline: Timeline,
): Paise {
  if (row.principal > 0 || printedDeferral(row) > PRINT_TOLERANCE) return 0;
  const start = before?.due_date ?? addMonths(row.due_date, -1);
  const terms = termsOn(timeline, row.due_date);
  const period = { start, due: row.due_date, month: monthOf(row.due_date), isBroken: false, terms };
  const interest = periodInterest(before?.closing_balance ?? 0, movements, period);
  const margin = row.amount === terms.partial_amount ? 1 : DAY_COUNT_MARGIN;
  return interest > row.amount * margin ? asPaise(interest - row.amount) : 0;
}

/**
 * Some lenders print only the interest that a study row asks for, and the rest first shows where it is capitalised.
 * This shares that amount out among the rows that ran it up, in proportion to our estimate for each.
 */
export function shareUnprintedInterest(
  rows: readonly ScheduleRow[],
  estimates: ReadonlyMap<ScheduleRow, Paise>,
): void {
  let printed = 0;
  let pending: [ScheduleRow, Paise][] = [];
  for (const row of rows) {
    printed += row.deferred;
    const estimate = estimates.get(row);
    if (estimate) pending.push([row, estimate]);
    if (row.capitalised === 0) continue;

    let estimated = sumOf(pending, ([, amount]) => amount);
    const unprinted = Math.max(row.capitalised - printed, 0);
    // Far more than the rows could have run up is something else that the lender added to the loan.
    let left = unprinted > 2 * estimated ? estimated : unprinted;
    for (const [each, amount] of pending) {
      const share =
        amount === estimated ? left : Math.min(multiplyDivide(left, amount, estimated * RUPEE) * RUPEE, left);
      each.deferred += share;
      left -= share;
      estimated -= amount;
    }
    printed = Math.max(printed - row.capitalised, 0);
    pending = [];
  }
}
