import { z } from 'zod';
import { PRODUCTS, SECURITIES } from '../loan/products';
import { DAY_COUNTS, LOAN_STATUSES, REPAYMENT_MODES } from '../loan/facts/terms';
import { day, id, listOf, pageQuery, paise, textInput, timestamp } from './fields';
import { requestBrief } from './tranches';

const dueAmount = z.object({ due_date: day, amount: paise });

const balanceFigures = z.object({
  outstanding_principal: paise,
  overdue_amount: paise,
  unpaid_charges: paise,
  advance: paise,
});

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
  day_count: z.enum(DAY_COUNTS),
  first_due_date: day.nullable(),
  draw_until: day.nullable().describe('The last day on which a tranche can be requested or approved'),
  draw_hold: z.string().nullable().describe("The lender's reason for allowing no tranche just now"),
  status: z.enum(LOAN_STATUSES),
  disbursed_amount: paise,
  outstanding_principal: paise,
  principal_paid: paise,
  principal_settled: paise
    .optional()
    .describe('The part of that which no payment covered when the loan closed'),
  interest_paid: paise,
  overdue_amount: paise,
  overdue_since: day.nullable(),
  next_due: dueAmount.nullable(),
  advance: paise,
  unpaid_charges: paise,
  deferred_interest: paise,
  deferred_joins_on: day.nullable().describe('When deferred interest is next capitalised'),
  deferred_joined: paise.describe('The interest capitalised so far'),
  first_emi: dueAmount.nullable(),
  emi: paise.nullable().describe("Today's. Null in the study period, and once no row is to come"),
  last_instalment: dueAmount.nullable(),
  instalments_left: z.int(),
  payoff_amount: paise.describe(
    'An estimate of all that would be owed if the whole balance were prepaid today',
  ),
  payments_counted_to: day
    .nullable()
    .describe('Where imports bring the payments: the last day that they cover'),
  lender_difference: z
    .object({ as_of: day, theirs: balanceFigures.partial(), ours: balanceFigures })
    .nullable()
    .describe("For staff: the lender's latest balance that differed from ours, and has been adopted"),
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

export const termChangeReply = z.object({
  effective_from: day.nullable().describe('Null where it applies from the start'),
  dated: z.boolean().describe('False where the loans file made the change, from the first row not yet due'),
  opening: z.boolean().describe('Whether these are the terms that the loan began with'),
  annual_rate: z.string().nullable(),
  tenure_months: z.int().nullable(),
  repayment_mode: z.enum(REPAYMENT_MODES).nullable(),
  moratorium_end: day.nullable(),
  partial_amount: paise.nullable(),
  emi: paise.nullable(),
  due_day: z.int().nullable(),
  day_count: z.enum(DAY_COUNTS).nullable(),
  at: timestamp.describe('When it was recorded'),
});
export type TermChangeReply = z.infer<typeof termChangeReply>;
export const termChangeListReply = listOf(termChangeReply);

export const loanSearchQuery = pageQuery.extend({
  q: textInput(100)
    .default('')
    .describe(
      "The start or end of a loan's number, a request's number, or a party's name, ID, mobile or e-mail",
    ),
});
export const loanSearchReply = listOf(loanReply.extend({ borrower_customer_id: z.string() }));
export type FoundLoan = z.infer<typeof loanSearchReply>['items'][number];
