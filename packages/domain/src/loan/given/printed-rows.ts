import { asPaise, RUPEE, type Paise } from '../../money/money';
import type { PrintedRow } from '../facts/facts';
import type { WaitingMovement } from '../schedule/intake';
import type { ScheduleRow } from '../schedule/rows';

/** A lender's printed columns can be this far out through rounding. */
export const PRINT_TOLERANCE = RUPEE;

/** The interest that a row prints but does not ask for. */
export const printedDeferral = (row: PrintedRow): Paise => asPaise(row.interest + row.principal - row.amount);

export const prepaymentOfRow = ({ due_date, principal }: PrintedRow): WaitingMovement => ({
  date: due_date,
  counts_from: due_date,
  amount: asPaise(-principal),
  lowers: 'tenure',
  legacy: false,
  isPrepaymentRow: true,
});

/** Rows print no EMI, and one that takes in a fact asks for an odd amount. The amount that repeats is the EMI. */
export function inferEmis(rows: readonly ScheduleRow[]): void {
  const emiRows = rows.filter((row) => row.kind === 'emi');
  const isLevel = emiRows.map(
    ({ amount, principal }, index) =>
      principal > 0 && (amount === emiRows[index - 1]?.amount || amount === emiRows[index + 1]?.amount),
  );
  const endsLoan = rows.at(-1)?.closing_balance === 0;

  function emiOf(row: ScheduleRow, index: number): Paise | null {
    if (isLevel[index]) return row.amount;
    if (endsLoan && index >= emiRows.length - 2) return emiRows[index - 1]?.emi ?? row.amount;
    // A row of interest alone has no EMI of its own, so it takes that of the first row that has.
    if (isLevel[index + 1] || row.principal === 0)
      return emiRows[isLevel.indexOf(true, index)]?.amount ?? null;
    return row.amount;
  }
  emiRows.forEach((row, index) => (row.emi ??= emiOf(row, index)));
}
