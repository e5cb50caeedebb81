import { z } from 'zod';
import { EVENT_KINDS, MAX_NARRATION_LENGTH, MAX_REFERENCE_LENGTH } from '../loan/account-events';
import { PRODUCTS, SECURITIES } from '../loan/products';
import { INSTALMENT_STATUSES } from '../loan/standing';
import { LOAN_STATUSES, REPAYMENT_MODES } from '../loan/terms';
import { amountInput, choice, day, id, listOf, pageQuery, paise, textInput, timestamp } from './fields';
import { requestBrief } from './tranches';

const dueAmount = z.object({ due_date: day, amount: paise });

export const loanReply = z.object({
  id,
  customer_id: id,
  loan_number: z.string(),
  borrower_name: z.string(),
  co_applicant_id: id.nullable(),
  product: z.enum(PRODUCTS),
  security: z.enum(SECURITIES),
  collateral_note: z.string().nullable(),
  sanctioned_amount: paise,
  annual_rate: z.string(),
  tenure_months: z.int(),
  repayment_mode: z.enum(REPAYMENT_MODES),
  due_day: z.int(),
  moratorium_end: day.nullable(),
  partial_amount: paise.nullable(),
  status: z.enum(LOAN_STATUSES),
  disbursed_amount: paise,
  outstanding_principal: paise,
  principal_paid: paise,
  interest_paid: paise,
  overdue_amount: paise,
  overdue_since: day.nullable(),
  next_due: dueAmount.nullable(),
  advance: paise,
  unpaid_charges: paise,
  deferred_interest: paise,
  deferred_joins_on: day.nullable(),
  deferred_joined: paise,
  first_emi: dueAmount.nullable(),
  maturity_date: day.nullable(),
  available_limit: paise,
  open_requests: z.array(requestBrief),
  returned_requests: z.array(requestBrief).describe('Returned, and not dismissed by the caller'),
  as_of: day.describe('The business date that the figures are for'),
  revision: z.int().describe('Rises with every change to the loan and every move of its requests'),
  updated_at: timestamp,
});
export type Loan = z.infer<typeof loanReply>;
export const loanListReply = listOf(loanReply);

export const instalmentReply = z.object({
  id,
  loan_id: id,
  seq: z.int(),
  due_date: day,
  amount: paise,
  interest: paise,
  principal: paise,
  closing_balance: paise,
  joined: paise.describe('Deferred interest that joins the principal with this row'),
  status: z.enum(INSTALMENT_STATUSES),
  paid_amount: paise,
  paid_on: day.nullable(),
  left_to_pay: paise.describe('Net of any advance that is waiting for this row'),
});
export type Instalment = z.infer<typeof instalmentReply>;

export const scheduleReply = listOf(instalmentReply).extend({
  disbursements: z.array(z.object({ reference: z.string(), date: day, amount: paise, counts_from: day })),
  held_due_date: day.nullable().describe('Set where a row kept its date through a change of due day'),
  prepayments: z.array(z.int()).describe('The seq of each row that is a prepayment'),
  as_of: day,
  revision: z.int(),
});
export type Schedule = z.infer<typeof scheduleReply>;

export const accountEventReply = z.object({
  id,
  loan_id: id,
  kind: z.enum(EVENT_KINDS),
  amount: paise,
  date: day,
  reference: z.string(),
  narration: z.string(),
  reverses: z.string().nullable(),
  at: timestamp.describe('When it was recorded'),
});
export type AccountEvent = z.infer<typeof accountEventReply>;
export const accountEventListReply = listOf(accountEventReply);

export const accountEventBody = z
  .object({
    loan_id: id,
    kind: choice(EVENT_KINDS),
    amount: amountInput,
    date: day,
    reference: textInput(MAX_REFERENCE_LENGTH)
      .nullish()
      .describe("A disbursement's UTR; otherwise made if left out"),
    narration: textInput(MAX_NARRATION_LENGTH).nullish(),
    reverses: textInput(MAX_REFERENCE_LENGTH)
      .nullish()
      .describe('The reference of the event that this cancels'),
  })
  .refine((event) => event.kind !== 'disbursement' || Boolean(event.reference), {
    path: ['reference'],
    message: 'Enter the UTR of the payout',
  });
export type AccountEventBody = z.infer<typeof accountEventBody>;

export const loanSearchQuery = pageQuery.extend({
  q: textInput(100)
    .default('')
    .describe(
      "The start or end of a loan's number, a request's number, or a party's name, ID, mobile or e-mail",
    ),
});
export const loanSearchReply = listOf(loanReply.extend({ borrower_customer_id: z.string() }));
export type FoundLoan = z.infer<typeof loanSearchReply>['items'][number];
