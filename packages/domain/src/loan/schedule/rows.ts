import type { Day } from '../../money/days';
import type { Paise } from '../../money/money';
import type { PrintedRow } from '../facts/facts';

/** A `prepayment` row is one that the lender printed between the monthly ones. */
export const ROW_KINDS = ['study', 'emi', 'prepayment', 'closing'] as const;
export type RowKind = (typeof ROW_KINDS)[number];

/** closing_balance = the row before's + disbursed + capitalised + adjusted + rounding − prepaid − principal */
export interface ScheduleRow extends PrintedRow {
  kind: RowKind;
  disbursed: Paise;
  prepaid: Paise;
  /** Interest that this row earns but does not ask for. */
  deferred: Paise;
  /** Deferred interest that becomes principal with this row, and the day that it does. */
  capitalised: Paise;
  capitalised_on: Day | null;
  /** What the lender's balance moved the principal by. */
  adjusted: Paise;
  /** What a lender's printed columns fail to add up by: a rupee at most. */
  rounding: Paise;
  /** The EMI in force. Null in the study period. */
  emi: Paise | null;
  annual_rate: string;
  /** Our arithmetic, where the lender's own has the last word and has yet to arrive. */
  estimated: boolean;
}

export interface DueAmount {
  due_date: Day;
  amount: Paise;
}

export const isMonthly = ({ kind }: Pick<ScheduleRow, 'kind'>): boolean => kind === 'study' || kind === 'emi';

/** A row with these printed columns and nothing else happening in it. */
export function plainRow(printed: PrintedRow, kind: RowKind, annual_rate: string): ScheduleRow {
  return {
    seq: printed.seq,
    due_date: printed.due_date,
    amount: printed.amount,
    interest: printed.interest,
    principal: printed.principal,
    closing_balance: printed.closing_balance,
    kind,
    disbursed: 0,
    prepaid: 0,
    deferred: 0,
    capitalised: 0,
    capitalised_on: null,
    adjusted: 0,
    rounding: 0,
    emi: null,
    annual_rate,
    estimated: false,
  };
}

const keptSamples: object[] = [];

/**
 * Once a field has held an amount above ₹2.15 crore, V8 boxes that field in every row, and converts each of the
 * lender's rows as it is first read. It leaves alone a field that it has seen hold null, for as long as that row
 * lives. This takes a third off the work of a book that has one large loan in it.
 */
function keepUnboxed(sample: object): void {
  for (const name of Object.keys(sample)) Object.assign(sample, { [name]: null });
  keptSamples.push(sample);
}
keepUnboxed(plainRow({} as PrintedRow, 'emi', '0'));

/** The rows that have fallen due: those due on or before `day`. */
export function rowsDueBy<Row extends Pick<PrintedRow, 'due_date'>>(rows: readonly Row[], day: Day): Row[] {
  const firstAhead = rows.findIndex((row) => row.due_date > day);
  return rows.slice(0, firstAhead < 0 ? rows.length : firstAhead);
}

/** The row whose interest and principal first include a payout or a prepayment. */
export function rowTakingIn<Row extends Pick<PrintedRow, 'due_date'>>(
  rows: readonly Row[],
  { counts_from }: { counts_from: Day },
): Row | undefined {
  return rows.find((row) => row.due_date > counts_from);
}

/** When full EMIs begin, or began, after a study period. */
export function firstEmiOf(
  rows: readonly Pick<ScheduleRow, 'kind' | 'due_date' | 'emi' | 'amount'>[],
): DueAmount | null {
  const lastStudyRow = rows.findLastIndex((row) => row.kind === 'study');
  const row = rows.find((each, index) => index > lastStudyRow && each.kind === 'emi');
  return row ? { due_date: row.due_date, amount: row.emi ?? row.amount } : null;
}
