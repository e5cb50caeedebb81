import { formatDay } from '../../money/days';
import { asPaise, formatRupees, sumOf } from '../../money/money';
import { RuleError } from '../../rule-error';
import type { GivenRows, PrintedRow } from '../facts/facts';
import { PRINT_TOLERANCE } from '../given/printed-rows';
import type { Plan } from '../schedule/schedule';
import type { Note } from './amendment';

export const MAX_LENDER_ROWS = 1200;
const COLUMNS = ['seq', 'due_date', 'amount', 'interest', 'principal', 'closing_balance'] as const;

function refuse(row: PrintedRow, field: keyof PrintedRow, message: string): never {
  throw new RuleError('bad_instalments', message, { seq: row.seq, field });
}

function checkRow(row: PrintedRow, previous: PrintedRow | undefined): void {
  if (row.principal > row.amount) refuse(row, 'principal', 'The principal is more than the instalment');
  if (row.amount > row.interest + row.principal + PRINT_TOLERANCE) {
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
}

/** The told rows in order, or null where they are those already held. */
export function admitLenderRows(held: GivenRows | null, told: readonly PrintedRow[]): PrintedRow[] | null {
  const rows = [...told].sort((a, b) => a.seq - b.seq);
  const last = rows.at(-1);
  const isHeld = (row: PrintedRow, index: number) =>
    COLUMNS.every((name) => row[name] === held?.rows[index]?.[name]);
  if (!last || (rows.length === held?.rows.length && rows.every(isHeld))) return null;
  if (rows.length > MAX_LENDER_ROWS)
    refuse(last, 'seq', `A loan can have at most ${MAX_LENDER_ROWS} instalments`);
  rows.forEach((row, index) => checkRow(row, rows[index - 1]));
  return rows.map(({ seq, due_date, amount, interest, principal, closing_balance }) => {
    return { seq, due_date, amount, interest, principal, closing_balance };
  });
}

/** New rows must be a whole schedule of this loan, though they may have been printed before its latest facts. */
export function checkLenderRows({ facts, given }: Plan): Note[] {
  const last = given?.rows.at(-1);
  if (!given || !last) return [];
  const payouts = facts.movements.filter(({ amount }) => amount > 0);
  if (payouts.length === 0) refuse(last, 'seq', 'The loan has instalments but no disbursement');

  const disbursed = sumOf(payouts, ({ amount }) => amount);
  const repaid = sumOf(given.rows, (row) => asPaise(row.principal + row.prepaid));
  const showsNoPayout = !given.rows.some((row) => row.disbursed > 0);
  if (repaid < disbursed && (last.closing_balance > 0 || showsNoPayout)) {
    refuse(
      last,
      'principal',
      `The instalments repay only ${formatRupees(repaid)} of the ${formatRupees(disbursed)} disbursed`,
    );
  }
  if (last.closing_balance !== 0)
    refuse(last, 'closing_balance', 'The last instalment must clear the balance');
  if (given.unexplainedFall) {
    const message =
      "The balance falls by more than this row's principal, and the loan has no prepayment for the rest";
    refuse(given.unexplainedFall, 'closing_balance', message);
  }
  if (given.reworkFrom === null || given.reworkFrom >= last.due_date) return [];
  const message = `These instalments do not show what happened on ${formatDay(given.reworkFrom)}, so the later ones are worked out afresh and shown as estimates`;
  return [{ message, subject: { seq: given.rows[0]?.seq } }];
}
