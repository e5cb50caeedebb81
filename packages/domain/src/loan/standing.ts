import { disbursementsOf, maturityOf, scheduleOf, type Account } from './account';
import type { Day } from '../money/days';
import { sumOf, type Paise } from '../money/money';
import { settle, type Settlement } from './payments';
import { deferredBy, type RowFigures, type ScheduleRow } from './schedule';
import { inStudyPeriod, studyEnd, type LoanStatus, type ScheduleTerms } from './terms';

export const INSTALMENT_STATUSES = ['due', 'paid', 'overdue'] as const;
export type InstalmentStatus = (typeof INSTALMENT_STATUSES)[number];

export interface DueAmount {
  due_date: Day;
  amount: Paise;
}

/** Where a loan stands on a day. It is worked out on reading, so no job has to have run. */
export interface Standing {
  status: LoanStatus;
  disbursed_amount: Paise;
  outstanding_principal: Paise;
  principal_paid: Paise;
  interest_paid: Paise;
  /** Instalments past their date; charges are apart. */
  overdue_amount: Paise;
  overdue_since: Day | null;
  next_due: DueAmount | null;
  advance: Paise;
  unpaid_charges: Paise;
  /** Deferred so far and still to join the principal, and when it will. */
  deferred_interest: Paise;
  deferred_joins_on: Day | null;
  deferred_joined: Paise;
  /** When full EMIs begin, or began, after a study period. */
  first_emi: DueAmount | null;
  maturity_date: Day | null;
}

export interface RowProgress {
  status: InstalmentStatus;
  paid_amount: Paise;
  paid_on: Day | null;
  /** Still to pay, net of any advance that is waiting for this row. */
  left_to_pay: Paise;
}

export function firstEmiOf(terms: ScheduleTerms, rows: readonly (RowFigures & { emi?: Paise | null })[]) {
  const row =
    studyEnd(terms) === null ? undefined : rows.find((each) => !inStudyPeriod(terms, each.due_date));
  return row ? { due_date: row.due_date, amount: row.emi ?? row.amount } : null;
}

/** Calls `visit` with each row's progress, oldest first, until it answers true. */
function walkRows(
  rows: readonly ScheduleRow[],
  settled: Settlement,
  today: Day,
  visit: (row: ScheduleRow, progress: RowProgress) => boolean,
): void {
  let advance = settled.advance;
  rows.some((row, index) => {
    const paid_on = settled.coveredOn[index];
    if (paid_on) return visit(row, { status: 'paid', paid_amount: row.amount, paid_on, left_to_pay: 0 });
    const paid_amount = index === settled.coveredOn.length ? settled.partPaid : 0;
    const ahead = Math.min(advance, row.amount - paid_amount);
    advance -= ahead;
    const status = row.due_date < today ? 'overdue' : 'due';
    return visit(row, { status, paid_amount, paid_on: null, left_to_pay: row.amount - paid_amount - ahead });
  });
}

function settleAccount(account: Account, rows: readonly ScheduleRow[], today: Day): Settlement {
  const settled = settle(rows, account.events, today);
  const closedOn = account.closed_on;
  if (closedOn === null) return settled;
  const coveredOn = rows.map((_, index) => settled.coveredOn[index] ?? closedOn);
  return { ...settled, coveredOn, partPaid: 0, unpaidCharges: 0, advance: 0 };
}

/** Every row of the schedule with how far it is paid, in the shape that `present` gives it. */
export function instalmentsOf<Shown>(
  account: Account,
  today: Day,
  present: (row: ScheduleRow, progress: RowProgress) => Shown,
): Shown[] {
  const rows = scheduleOf(account);
  const shown: Shown[] = [];
  walkRows(rows, settleAccount(account, rows, today), today, (row, progress) => {
    shown.push(present(row, progress));
    return false;
  });
  return shown;
}

export function standingOf(account: Account, today: Day): Standing {
  const rows = scheduleOf(account);
  const settled = settleAccount(account, rows, today);
  const closed = account.closed_on !== null;
  const disbursed = sumOf(disbursementsOf(account), (each) => (each.date <= today ? each.amount : 0));
  const joined = sumOf(rows, (row) => (row.joined_on !== null && row.joined_on <= today ? row.joined : 0));
  const deferred = sumOf(rows.slice(0, settled.fallenCount), deferredBy) - joined;
  const principalPaid = closed ? disbursed + joined : settled.principalPaid;

  const standing: Standing = {
    status: closed ? 'closed' : disbursed > 0 ? 'active' : 'sanctioned',
    disbursed_amount: disbursed,
    outstanding_principal: Math.max(disbursed + joined - principalPaid, 0),
    principal_paid: principalPaid,
    interest_paid: settled.interestPaid,
    overdue_amount: 0,
    overdue_since: null,
    next_due: null,
    advance: settled.advance,
    unpaid_charges: settled.unpaidCharges,
    deferred_interest: closed ? 0 : Math.max(deferred, 0),
    deferred_joins_on: rows.find((row) => row.joined_on !== null && row.joined_on > today)?.joined_on ?? null,
    deferred_joined: joined,
    first_emi: firstEmiOf(account.terms, rows),
    maturity_date: maturityOf(account),
  };
  walkRows(rows, settled, today, (row, { status, left_to_pay }) => {
    if (status === 'overdue') {
      standing.overdue_amount += left_to_pay;
      standing.overdue_since ??= row.due_date;
    } else if (left_to_pay > 0) {
      standing.next_due = { due_date: row.due_date, amount: left_to_pay };
    }
    return standing.next_due !== null;
  });
  return standing;
}
