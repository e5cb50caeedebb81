import {
  availableLimit,
  balancesOf,
  positionOn,
  rowProgressOf,
  type Day,
  type LoanFacts,
  type RowProgress,
  type ScheduleRow,
} from '@edloan/domain';
import type { Instalment, Loan, Schedule } from '@edloan/domain/contract';
import { factsOf, partiesOf, requestsOf, type LoanRecord } from './records';

function lenderDifference({ balances }: LoanFacts): Loan['lender_difference'] {
  const latest = balances.findLast((balance) => balance.adjustment !== null);
  return latest?.adjustment ? { as_of: latest.as_of, theirs: latest, ours: latest.adjustment.ours } : null;
}

export function presentLoan(loan: LoanRecord, viewerId: string, today: Day): Loan {
  const position = positionOn(factsOf(loan), today);
  const { facts, terms } = position;
  const balances = balancesOf(position);
  const { open_requests, returned_requests } = requestsOf(loan, viewerId);
  const { sanctioned_amount } = loan;
  const { status, disbursed_amount } = balances;
  const isFedByImports = facts.events.some((event) => event.source === 'import');
  return {
    id: loan.id,
    customer_id: loan.customer_id,
    loan_number: loan.loan_number,
    borrower_name: loan.borrower_name,
    co_applicant_id: loan.co_applicant_id,
    product: loan.product,
    security: loan.security,
    collateral_note: loan.collateral_note,
    sanctioned_amount,
    annual_rate: terms.annual_rate,
    tenure_months: terms.tenure_months,
    repayment_mode: terms.repayment_mode,
    due_day: terms.due_day,
    moratorium_end: terms.moratorium_end,
    partial_amount: terms.partial_amount,
    day_count: terms.day_count,
    first_due_date: terms.first_due_date,
    draw_until: loan.draw_until,
    draw_hold: loan.draw_hold,
    payments_counted_to: isFedByImports ? (loan.payments_counted_to ?? loan.book_counted_to) : null,
    lender_difference: partiesOf(loan).includes(viewerId) ? null : lenderDifference(facts),
    available_limit: availableLimit({ status, sanctioned_amount, disbursed_amount, open_requests }),
    open_requests,
    returned_requests,
    as_of: today,
    revision: loan.revision,
    updated_at: loan.updated_at.toISOString(),
    ...balances,
  };
}

function presentRow(loanId: string, row: ScheduleRow, progress: RowProgress): Instalment {
  return {
    // Rows are worked out, not stored, so an id is the loan's with the row's number for its last digits.
    id: loanId.slice(0, -4) + row.seq.toString(16).padStart(4, '0'),
    loan_id: loanId,
    seq: row.seq,
    due_date: row.due_date,
    amount: row.amount,
    interest: row.interest,
    principal: row.principal,
    closing_balance: row.closing_balance,
    kind: row.kind,
    disbursed: row.disbursed,
    prepaid: row.prepaid,
    deferred: row.deferred,
    joined: row.capitalised,
    adjusted: row.adjusted,
    emi: row.emi,
    annual_rate: row.annual_rate,
    estimated: row.estimated,
    status: progress.status,
    paid_amount: progress.paid_amount,
    paid_on: progress.paid_on,
    left_to_pay: progress.left_to_pay,
  };
}

export function presentSchedule(loan: LoanRecord, today: Day): Schedule {
  const position = positionOn(factsOf(loan), today);
  const { schedule, journal, plan } = position;
  const { facts } = plan;
  return {
    items: rowProgressOf(position).flatMap((progress, index) => {
      const row = schedule.rows[index];
      return row ? presentRow(loan.id, row, progress) : [];
    }),
    next_cursor: null,
    facts: {
      ...facts,
      changes: [...facts.changes],
      movements: [...facts.movements],
      cancelled_movements: [...facts.cancelled_movements],
      adjustments: [...facts.adjustments],
    },
    disbursements: journal.live
      .filter((event) => event.kind === 'disbursement')
      .map(({ reference, date, amount, counts_from }) => ({
        reference,
        date,
        amount,
        counts_from: counts_from ?? date,
      })),
    held_due_date: facts.changes.findLast((change) => change.held_due_date)?.held_due_date ?? null,
    prepayments: schedule.rows.filter((row) => row.kind === 'prepayment').map((row) => row.seq),
    as_of: today,
    revision: loan.revision,
  };
}
