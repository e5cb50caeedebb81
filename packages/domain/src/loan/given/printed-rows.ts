import { RUPEE, type Paise } from '../../money/money';
import type { PrintedRow } from '../facts/facts';
import type { WaitingMovement } from '../schedule/intake';
import type { ScheduleRow } from '../schedule/rows';

/** A lender's printed columns can be this far out through rounding. */
export const PRINT_TOLERANCE = RUPEE;

/** The interest that a row prints but does not ask for. */
export const printedDeferral = (row: PrintedRow): Paise => row.interest + row.principal - row.amount;

export const asOwnRow = ({ due_date, principal }: PrintedRow): WaitingMovement => ({
  date: due_date,
  counts_from: due_date,
  amount: -principal,
  lowers: 'tenure',
  legacy: false,
  isOwnRow: true,
});

/** Rows print no EMI, and one that takes in a fact asks for an odd amount. The amount that repeats is the EMI. */
export function inferEmis(rows: readonly ScheduleRow[]): void {
  const emiRows = rows.filter((row) => row.kind === 'emi');
  emiRows.forEach((row, index) => {
    const [before, after] = [emiRows[index - 1], emiRows[index + 1]];
    const repeats = row.amount === after?.amount || row.amount === before?.amount;
    const isNearEnd = index >= emiRows.length - 2 && rows.at(-1)?.closing_balance === 0;
    row.emi ??= repeats ? row.amount : ((isNearEnd ? before?.emi : after?.amount) ?? row.amount);
  });
}
