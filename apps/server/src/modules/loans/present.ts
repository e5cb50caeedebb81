import { availableLimit, disbursementsOf, instalmentsOf, standingOf, type Day } from '@edloan/domain';
import type { Instalment, Loan, Schedule } from '@edloan/domain/contract';
import { accountOf, requestsOf, type LoanRecord } from './records';

export function presentLoan(loan: LoanRecord, viewerId: string, today: Day): Loan {
  const account = accountOf(loan);
  const details = {
    id: loan.id,
    customer_id: loan.customer_id,
    loan_number: loan.loan_number,
    borrower_name: loan.borrower_name,
    co_applicant_id: loan.co_applicant_id,
    product: loan.product,
    security: loan.security,
    collateral_note: loan.collateral_note,
    available_limit: 0,
    as_of: today,
    revision: loan.revision,
    updated_at: loan.updated_at.toISOString(),
  };
  // Spreading these takes as long as working them out.
  const shown = Object.assign(details, account.terms, standingOf(account, today), requestsOf(loan, viewerId));
  shown.available_limit = availableLimit(shown);
  return shown;
}

export function presentSchedule(loan: LoanRecord, today: Day): Schedule {
  const account = accountOf(loan);
  // Rows are worked out, not stored, so an id is the loan's with the row's number for its last digits.
  const idStem = loan.id.slice(0, -4);
  const items = instalmentsOf(account, today, (row, progress): Instalment => ({
    id: idStem + row.seq.toString(16).padStart(4, '0'),
    loan_id: loan.id,
    seq: row.seq,
    due_date: row.due_date,
    amount: row.amount,
    interest: row.interest,
    principal: row.principal,
    closing_balance: row.closing_balance,
    joined: row.joined,
    status: progress.status,
    paid_amount: progress.paid_amount,
    paid_on: progress.paid_on,
    left_to_pay: progress.left_to_pay,
  }));
  return {
    items,
    next_cursor: null,
    disbursements: disbursementsOf(account),
    held_due_date: account.memory.held_due_date,
    prepayments: [...account.memory.prepayments],
    as_of: today,
    revision: loan.revision,
  };
}
