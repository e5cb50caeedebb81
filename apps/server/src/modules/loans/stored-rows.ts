import type { Day, GivenRow, GivenRows, LegacyState, Paise, PrintedRow } from '@edloan/domain';

/**
 * The format of `given_schedules.rows`: a change to it needs a migration. It is the one that release 0.1 stored, so
 * the upgrade copies those rows untouched, and only they have the last three values.
 */
export type StoredRow = [
  seq: number,
  due_date: Day,
  amount: Paise,
  interest: Paise,
  principal: Paise,
  closing_balance: Paise,
  emi?: Paise | null,
  capitalised?: Paise,
  capitalised_on?: Day | null,
];

export const storeRow = (row: PrintedRow): StoredRow => [
  row.seq,
  row.due_date,
  row.amount,
  row.interest,
  row.principal,
  row.closing_balance,
];

function readRow(stored: StoredRow, isLegacy: boolean): GivenRow {
  const [seq, due_date, amount, interest, principal, closing_balance, emi, capitalised, capitalised_on] =
    stored;
  const printed = { seq, due_date, amount, interest, principal, closing_balance };
  return isLegacy ? { ...printed, emi, capitalised, capitalised_on } : printed;
}

export interface StoredSchedule {
  rows: StoredRow[];
  legacy: LegacyState | null;
}

export const readGiven = ({ rows, legacy }: StoredSchedule): GivenRows => ({
  rows: rows.map((row) => readRow(row, legacy !== null)),
  legacy,
});
