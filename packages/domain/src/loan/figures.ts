import type { Day } from '../money/days';
import { asPaise, type Paise } from '../money/money';
import { studyEnd, type LoanStatus } from './facts/terms';
import { payoffOf, type LoanPosition } from './position';
import { firstEmiOf, isMonthly, type DueAmount } from './schedule/rows';

/** `settled` is a row of a closed loan that payments did not cover. */
export const INSTALMENT_STATUSES = ['due', 'paid', 'overdue', 'settled'] as const;
export type InstalmentStatus = (typeof INSTALMENT_STATUSES)[number];

export interface RowProgress {
  status: InstalmentStatus;
  paid_amount: Paise;
  paid_on: Day | null;
  /** Still to pay, net of any advance that is waiting for this row. */
  left_to_pay: Paise;
}

/** What the dashboard shows of a loan, under the API's names. */
export interface LoanBalances {
  status: LoanStatus;
  disbursed_amount: Paise;
  outstanding_principal: Paise;
  principal_paid: Paise;
  /** The part of that which no payment covered when the loan closed. */
  principal_settled: Paise;
  interest_paid: Paise;
  /** Instalments past their date; charges are apart. */
  overdue_amount: Paise;
  overdue_since: Day | null;
  next_due: DueAmount | null;
  advance: Paise;
  unpaid_charges: Paise;
  /** Deferred so far and still to be capitalised; the day that it will be; and all that has been. */
  deferred_interest: Paise;
  deferred_joins_on: Day | null;
  deferred_joined: Paise;
  /** When full EMIs begin, or began, after a study period. */
  first_emi: DueAmount | null;
  /** That of the coming row. Null in the study period, and once no row is to come. */
  emi: Paise | null;
  last_instalment: DueAmount | null;
  instalments_left: number;
  payoff_amount: Paise;
  maturity_date: Day | null;
}

/** How far each row of the schedule is paid, in the schedule's order. */
export function rowProgressOf({ facts, schedule, ledger, today }: LoanPosition): RowProgress[] {
  const { coveredOn } = ledger;
  let { advance } = ledger;
  return schedule.rows.map(({ amount, due_date }, index) => {
    const paid_on = coveredOn[index] ?? (amount === 0 && due_date <= today ? due_date : null);
    if (paid_on) return { status: 'paid', paid_amount: amount, paid_on, left_to_pay: 0 };
    const paid_amount = index === coveredOn.length ? asPaise(ledger.partCovered) : 0;
    if (facts.closing) return { status: 'settled', paid_amount, paid_on: null, left_to_pay: 0 };
    if (due_date < today)
      return { status: 'overdue', paid_amount, paid_on: null, left_to_pay: asPaise(amount - paid_amount) };
    const ahead = Math.min(advance, amount - paid_amount);
    advance -= ahead;
    return { status: 'due', paid_amount, paid_on: null, left_to_pay: asPaise(amount - paid_amount - ahead) };
  });
}

/** What is overdue, and the first instalment from today on that is not covered. */
function duesOf(position: LoanPosition) {
  const dues: Pick<LoanBalances, 'overdue_amount' | 'overdue_since' | 'next_due' | 'instalments_left'> = {
    overdue_amount: 0,
    overdue_since: null,
    next_due: null,
    instalments_left: 0,
  };
  rowProgressOf(position).forEach(({ status, left_to_pay }, index) => {
    const row = position.schedule.rows[index];
    if (!row || row.amount === 0 || status === 'paid' || status === 'settled') return;
    dues.instalments_left++;
    if (status === 'overdue') {
      dues.overdue_amount += left_to_pay;
      dues.overdue_since ??= row.due_date;
    } else if (left_to_pay > 0) {
      dues.next_due ??= { due_date: row.due_date, amount: left_to_pay };
    }
  });
  return dues;
}

export function balancesOf(position: LoanPosition): LoanBalances {
  const { facts, terms, schedule, ledger, today } = position;
  const { rows } = schedule;
  const isOpen = facts.closing === null;
  const { overdue_amount, overdue_since, next_due, instalments_left } = duesOf(position);
  const last = rows.findLast((row) => row.amount > 0);
  return {
    status: !isOpen ? 'closed' : ledger.disbursed > 0 ? 'active' : 'sanctioned',
    disbursed_amount: asPaise(ledger.disbursed),
    outstanding_principal: isOpen ? ledger.outstandingPrincipal : 0,
    principal_paid: asPaise(
      ledger.principalPaid + ledger.principalCredited + (isOpen ? 0 : ledger.outstandingPrincipal),
    ),
    principal_settled: isOpen ? 0 : ledger.outstandingPrincipal,
    interest_paid: asPaise(ledger.interestPaid),
    overdue_amount,
    overdue_since,
    next_due,
    advance: isOpen ? ledger.advance : 0,
    unpaid_charges: isOpen ? asPaise(ledger.charges) : 0,
    deferred_interest: isOpen ? ledger.deferredInterest : 0,
    deferred_joins_on:
      rows.find(({ capitalised_on: day }) => day !== null && day > today)?.capitalised_on ?? null,
    deferred_joined: asPaise(ledger.capitalised + ledger.reclassified),
    first_emi: studyEnd(terms) === null ? null : firstEmiOf(rows),
    emi: rows.find((row) => row.due_date >= today && isMonthly(row) && row.amount > 0)?.emi ?? null,
    last_instalment: last ? { due_date: last.due_date, amount: last.amount } : null,
    instalments_left,
    payoff_amount: payoffOf(position),
    maturity_date: schedule.maturity,
  };
}
