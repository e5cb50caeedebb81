import { addDays, formatDay, type Day } from '../money/days';
import { formatRupees, RUPEE, sumOf, type Paise } from '../money/money';
import { RuleError } from '../rule-error';
import {
  buildSchedule,
  deferredBy,
  type Disbursement,
  type FixedRows,
  type RowFigures,
  type ScheduleRow,
} from './schedule';
import type { ScheduleTerms } from './terms';

export const MAX_LENDER_ROWS = 1200;

function refuse(row: RowFigures, field: keyof RowFigures, message: string): never {
  throw new RuleError('bad_instalments', message, { seq: row.seq, field });
}

function checkRow(row: RowFigures, previous: RowFigures | undefined): void {
  if (row.principal > row.amount) refuse(row, 'principal', 'The principal is more than the instalment');
  if (row.amount > row.interest + row.principal + RUPEE) {
    refuse(row, 'amount', 'The instalment is more than its interest and principal together');
  }
  if (!previous) return;
  if (row.seq === previous.seq) refuse(row, 'seq', `Instalment ${row.seq} is given twice`);
  if (row.due_date < previous.due_date) {
    refuse(
      row,
      'due_date',
      `It is due before instalment ${previous.seq}, on ${formatDay(previous.due_date)}`,
    );
  }
  // A lender's printed columns can be a rupee out through rounding.
  if (row.closing_balance + row.principal < previous.closing_balance - RUPEE) {
    const before = formatRupees(previous.closing_balance);
    refuse(row, 'closing_balance', `The balance falls from ${before} by more than this row's principal`);
  }
}

/** A lender may bill a new payout a row late, but no later. */
const PAYOUT_LAG_DAYS = 45;

/** Rows printed before a payout can still repay more than was disbursed, by their deferred interest. */
function checkPayoutsShown(rows: readonly RowFigures[], disbursed: Paise, today: Day): void {
  const shownBy = addDays(today, PAYOUT_LAG_DAYS);
  let repaid = 0;
  for (const [index, row] of rows.entries()) {
    repaid += row.principal;
    const missing = disbursed - repaid - row.closing_balance;
    if (row.due_date > shownBy && missing > (index + 1) * RUPEE) {
      const shortfall = `${formatRupees(missing)} of the ${formatRupees(disbursed)} disbursed`;
      refuse(
        row,
        'closing_balance',
        `The balance leaves out ${shortfall}. Export the rows again if they are older than a payout`,
      );
    }
  }
}

/** Checks the lender's own schedule, and finds where deferred interest joined the principal in it. */
export function adoptLenderRows(
  given: readonly RowFigures[],
  disbursements: readonly Disbursement[],
  today: Day,
): ScheduleRow[] {
  const rows = [...given].sort((a, b) => a.seq - b.seq);
  const last = rows.at(-1);
  if (!last) return [];
  if (rows.length > MAX_LENDER_ROWS)
    refuse(last, 'seq', `A loan can have at most ${MAX_LENDER_ROWS} instalments`);
  rows.forEach((row, index) => checkRow(row, rows[index - 1]));

  const disbursed = sumOf(disbursements, (each) => each.amount);
  if (disbursed === 0) refuse(last, 'seq', 'The loan has instalments but no disbursement');
  let repaid = sumOf(rows, (row) => row.principal);
  if (repaid < disbursed) {
    const shortfall = `${formatRupees(repaid)} of the ${formatRupees(disbursed)} disbursed`;
    refuse(last, 'principal', `The instalments repay only ${shortfall}`);
  }
  if (last.closing_balance !== 0)
    refuse(last, 'closing_balance', 'The last instalment must clear the balance');
  if (disbursements.some((each) => each.date >= last.due_date)) {
    refuse(last, 'due_date', 'The instalments end before the last disbursement');
  }
  checkPayoutsShown(rows, disbursed, today);

  // Walking back from the end keeps the running total from ever falling, whatever day the lender counts a payout from.
  const joinedBy: number[] = [];
  let joined = repaid - disbursed;
  for (const [index, row] of [...rows.entries()].reverse()) {
    const paidOut = sumOf(disbursements, (each) => (each.date < row.due_date ? each.amount : 0));
    joined = Math.min(joined, Math.max(row.closing_balance + repaid - paidOut, 0));
    joinedBy[index] = joined;
    repaid -= row.principal;
  }

  return rows.map(({ seq, due_date, amount, interest, principal, closing_balance }, index) => {
    const joined = (joinedBy[index] ?? 0) - (joinedBy[index - 1] ?? 0);
    // An EMI row starts its period with the interest joined; a study row adds its own when it falls due.
    const day = (principal > 0 && rows[index - 1]?.due_date) || due_date;
    const joined_on = joined > 0 ? day : null;
    return { seq, due_date, amount, interest, principal, closing_balance, joined, joined_on, emi: null };
  });
}

/**
 * Some lenders print only the interest that a study row asks for, and the rest first shows where it joins.
 * Before that row is reworked away, this finds the part of it that the first `keptCount` rows have run up.
 */
export function unprintedInterest(
  terms: ScheduleTerms,
  disbursements: readonly Disbursement[],
  fixed: FixedRows,
  keptCount: number,
): FixedRows['unprinted'] {
  const kept = fixed.rows.slice(0, keptCount);
  const last = kept.at(-1);
  const ahead = fixed.rows.slice(keptCount);
  const joining = ahead.find((row) => row.joined > 0);
  if (!last || !joining || kept.some((row) => deferredBy(row) > RUPEE)) return fixed.unprinted;

  const ours = buildSchedule(terms, disbursements, { ...fixed, rows: kept }).slice(keptCount);
  const stillToDefer = ahead
    .filter((row) => row.seq <= joining.seq && row.principal === 0)
    .map((row, index) => Math.max((ours[index]?.interest ?? 0) - row.amount, 0));
  const printed = Math.max(
    sumOf(kept, (row) => deferredBy(row) - row.joined),
    0,
  );
  const amount = joining.joined - printed - sumOf(stillToDefer, (each) => each);
  return amount > 0 ? { seq: last.seq, amount } : undefined;
}
