import type { LoanRecord } from './records';

/** What a loan has besides its facts. The latest word on each stands, and no figure depends on it. */
export type LoanDetails = Pick<
  LoanRecord,
  | 'loan_number'
  | 'customer_id'
  | 'co_applicant_id'
  | 'product'
  | 'security'
  | 'collateral_note'
  | 'draw_until'
  | 'draw_hold'
>;

export const detailsOf = (loan: LoanDetails): LoanDetails => ({
  loan_number: loan.loan_number,
  customer_id: loan.customer_id,
  co_applicant_id: loan.co_applicant_id,
  product: loan.product,
  security: loan.security,
  collateral_note: loan.collateral_note,
  draw_until: loan.draw_until,
  draw_hold: loan.draw_hold,
});
