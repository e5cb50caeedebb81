import { z } from 'zod';
import { LOWERS } from '../loan/facts/events';
import { DAY_COUNTS, REPAYMENT_MODES } from '../loan/facts/terms';
import { INSTALMENT_STATUSES } from '../loan/figures';
import { ROW_KINDS } from '../loan/schedule/rows';
import { day, id, listOf, paise } from './fields';

const printedRow = z.object({
  seq: z.int(),
  due_date: day,
  amount: paise,
  interest: paise,
  principal: paise,
  closing_balance: paise,
});

export const instalmentReply = printedRow.extend({
  id,
  loan_id: id,
  kind: z.enum(ROW_KINDS),
  disbursed: paise.describe('Paid out in its period'),
  prepaid: paise.describe('Prepaid in its period'),
  deferred: paise.describe('Interest that it earns but does not ask for'),
  joined: paise.describe('Deferred interest that is capitalised with this row'),
  adjusted: paise.describe("What the lender's balance moved the principal by"),
  emi: paise.nullable().describe('The EMI in force. Null in the study period'),
  annual_rate: z.string().describe('In force on the last day of its period'),
  estimated: z.boolean().describe("Our arithmetic, until the lender's own rows arrive"),
  status: z.enum(INSTALMENT_STATUSES),
  paid_amount: paise,
  paid_on: day.nullable(),
  left_to_pay: paise.describe('Net of any advance that is waiting for this row'),
});
export type Instalment = z.infer<typeof instalmentReply>;

const terms = z.object({
  annual_rate: z.string(),
  tenure_months: z.int(),
  repayment_mode: z.enum(REPAYMENT_MODES),
  due_day: z.int(),
  moratorium_end: day,
  partial_amount: paise,
  day_count: z.enum(DAY_COUNTS),
  first_due_date: day,
});

const movement = z.object({
  date: day,
  amount: paise.describe('Above zero for a payout, and below it for a prepayment'),
  counts_from: day,
  lowers: z.enum(LOWERS).nullable(),
  legacy: z.boolean(),
});

const givenRows = z.object({
  rows: z.array(
    printedRow.extend({
      emi: paise.nullable().optional(),
      capitalised: paise.optional(),
      capitalised_on: day.nullable().optional(),
    }),
  ),
  legacy: z
    .object({
      prepayment_seqs: z.array(z.int()),
      unprinted: z.object({ seq: z.int(), amount: paise }).nullable(),
    })
    .nullable(),
});

const scheduleFacts = z.object({
  terms: terms.extend({
    moratorium_end: day.nullable(),
    partial_amount: paise.nullable(),
    first_due_date: day.nullable(),
  }),
  changes: z.array(
    terms
      .extend({ emi: paise, noticed_on: day, held_due_date: day })
      .partial()
      .extend({ effective_from: day.nullable() }),
  ),
  movements: z.array(movement),
  cancelled_movements: z.array(movement),
  given_rows: givenRows.nullable(),
  adjustments: z.array(z.object({ date: day, principal: paise, capitalised: paise })),
  closing: z.object({ on: day, legacy: z.boolean() }).nullable(),
});

export const scheduleReply = listOf(instalmentReply).extend({
  facts: scheduleFacts.describe(
    'All that the rows are worked out from, so that the app can preview one more fact',
  ),
  disbursements: z.array(z.object({ reference: z.string(), date: day, amount: paise, counts_from: day })),
  held_due_date: day.nullable().describe('Set where a row kept its date through a change of due day'),
  prepayments: z.array(z.int()).describe('The seq of each row that is a prepayment'),
  as_of: day,
  revision: z.int(),
});
export type Schedule = z.infer<typeof scheduleReply>;
