import { z } from 'zod';
import { MAX_REFERENCE_LENGTH } from '../loan/facts/events';
import { ATTACHMENT_TYPES } from '../tranche/attachments';
import { parseForeignAmount } from '../money/fx';
import { SENT_STATUSES, TRANCHE_STATUSES } from '../tranche/tranche-moves';
import {
  compactCode,
  MAX_BANK_CODE_LENGTH,
  MAX_PAYEE_LENGTH,
  MAX_PAYEE_REFERENCE_LENGTH,
  PAYEE_TYPES,
  withoutInvisibles,
} from '../tranche/payee';
import { problemMessage } from '../tranche/problems';
import { MAX_REMARK_LENGTH, PURPOSES } from '../tranche/tranche-rules';
import {
  amountInput,
  choice,
  day,
  id,
  listOf,
  pageQuery,
  paise,
  parsedText,
  textInput,
  timestamp,
  version,
} from './fields';
import { currency } from './fx';

const MAX_FILE_CHANGES = 200;

const status = z.enum(TRANCHE_STATUSES);

/** A draft may lack any field. In an edit, one left out stays as it is and null clears it. */
export const requestFieldsBody = z.object({
  amount: amountInput.nullish(),
  purpose: choice(PURPOSES).nullish(),
  payee_type: choice(PAYEE_TYPES).nullish(),
  payee_name: textInput(MAX_PAYEE_LENGTH).nullish(),
  payee_account_ref: textInput(MAX_PAYEE_LENGTH).overwrite(withoutInvisibles).nullish(),
  payee_bank_code: textInput(MAX_BANK_CODE_LENGTH).overwrite(compactCode).nullish().describe('IFSC or SWIFT'),
  payee_reference: textInput(MAX_PAYEE_REFERENCE_LENGTH)
    .overwrite(withoutInvisibles)
    .nullish()
    .describe('What the payment must quote, such as a student number'),
  fee_currency: currency.nullish(),
  fee_foreign_amount: parsedText(parseForeignAmount, 'Enter the fee as a number, such as 12500.50').nullish(),
  needed_by: day.nullish(),
});
export type RequestFieldsBody = z.infer<typeof requestFieldsBody>;

export const editRequestBody = requestFieldsBody.extend({ version });
export const versionBody = z.object({ version });
const attachmentIds = z.array(id.toLowerCase()).max(MAX_FILE_CHANGES).optional();
export const submitBody = z.object({
  declaration: z.literal(true, problemMessage({ code: 'declaration_missing' })),
  version,
  note: textInput(MAX_REMARK_LENGTH).nullish().describe('A word to the lender, shown in the timeline'),
  changes: z
    .object({
      fields: requestFieldsBody.optional(),
      attach: attachmentIds.describe(
        'Files that the request must have: staged ones, or ones that it has already',
      ),
      detach: attachmentIds.describe('Files to take off, if the request has them'),
    })
    .optional()
    .describe('Edits that take effect with the submit, or not at all'),
});
export type SubmitBody = z.infer<typeof submitBody>;

export const decisionBody = z.object({
  status: choice(TRANCHE_STATUSES),
  version,
  remark: textInput(MAX_REMARK_LENGTH).nullish(),
  utr: textInput(MAX_REFERENCE_LENGTH).nullish(),
  disbursed_on: day.nullish(),
  disbursed_amount: amountInput.nullish().describe('What was really paid; by default what was asked for'),
  same_as: textInput(MAX_REFERENCE_LENGTH)
    .nullish()
    .describe('The answer to a 409 same_money: the reference of the same payout, or "new"'),
});
export type DecisionBody = z.infer<typeof decisionBody>;

export const trancheReply = z.object({
  id,
  loan_id: id,
  number: z.string().nullable().describe('Such as TR-1042, from its first submit'),
  amount: paise.nullable(),
  purpose: z.enum(PURPOSES).nullable(),
  payee_type: z.enum(PAYEE_TYPES).nullable(),
  payee_name: z.string().nullable(),
  payee_account_ref: z.string().nullable(),
  payee_bank_code: z.string().nullable(),
  payee_reference: z.string().nullable(),
  fee_currency: z.string().nullable(),
  fee_foreign_amount: z.string().nullable(),
  fx_rate: z.string().nullable(),
  needed_by: day.nullable(),
  status,
  remark: z.string().nullable(),
  utr: z.string().nullable(),
  disbursed_on: day.nullable(),
  disbursed_amount: paise.nullable().describe('What was really paid; `amount` stays what was asked for'),
  payout_cancelled_on: day
    .nullable()
    .describe('Set while its payout stands cancelled; the status stays disbursed'),
  version: z.int(),
  created_at: timestamp,
  updated_at: timestamp,
});
export type Tranche = z.infer<typeof trancheReply>;
export const trancheListReply = listOf(trancheReply);
export const trancheListQuery = pageQuery.extend({
  order: choice(['newest_first', 'unfinished_first']).default('newest_first'),
});

/** A request as the dashboard shows it. */
export const requestBrief = trancheReply
  .pick({
    id: true,
    number: true,
    status: true,
    purpose: true,
    payee_name: true,
    payee_account_ref: true,
    needed_by: true,
    remark: true,
    version: true,
  })
  .extend({ amount: paise });
export type RequestBrief = z.infer<typeof requestBrief>;

/** Someone that an earlier request named, as the latest such request had them. */
export const payeeReply = trancheReply
  .pick({
    payee_type: true,
    payee_name: true,
    payee_account_ref: true,
    payee_bank_code: true,
    payee_reference: true,
    purpose: true,
    fee_currency: true,
  })
  .extend({ last_status: status });
export type Payee = z.infer<typeof payeeReply>;
export const payeeListReply = listOf(payeeReply);

/** The text parts of an upload. */
export const attachmentFields = z.object({
  id: id.optional(),
  staged: choice(['true', 'false']).optional(),
});

export const attachmentReply = z.object({
  id,
  tranche_id: id,
  file_key: z.string(),
  file_name: z.string(),
  mime: z.enum(ATTACHMENT_TYPES),
  size_bytes: z.int(),
  uploaded_at: timestamp,
});
export type Attachment = z.infer<typeof attachmentReply>;

const submission = trancheReply
  .pick({
    amount: true,
    purpose: true,
    payee_type: true,
    payee_name: true,
    payee_account_ref: true,
    payee_bank_code: true,
    payee_reference: true,
    fee_currency: true,
    fee_foreign_amount: true,
    needed_by: true,
  })
  .extend({ files: z.array(attachmentReply.pick({ id: true, file_name: true })) });

export const trancheEventReply = z.object({
  id,
  tranche_id: id,
  kind: z.enum(['move', 'payout_cancelled']),
  from_status: status,
  to_status: status,
  actor: id.nullable().describe("Null for the operator's command and for an import"),
  actor_role: z.enum(['borrower', 'co_applicant', 'lender']),
  actor_name: z.string().nullable().describe('For staff only'),
  note: z.string().nullable(),
  sent: submission.nullable().describe('A copy of what a submit sent'),
  at: timestamp,
});
export type TrancheEvent = z.infer<typeof trancheEventReply>;
export const trancheEventListReply = listOf(trancheEventReply);

export const trancheDetailReply = trancheReply.extend({
  attachments: z.array(attachmentReply),
  proofs: z.array(attachmentReply).describe("The lender's proof of the payout"),
  events: z.array(trancheEventReply),
});
export type TrancheDetail = z.infer<typeof trancheDetailReply>;

export const queueQuery = pageQuery.extend({
  status: z
    .preprocess((text) => text || undefined, choice(TRANCHE_STATUSES).optional())
    .describe('Blank or left out: every open request'),
});
export const exportQuery = z.object({
  status: choice(SENT_STATUSES).default('approved'),
  since: day.optional().describe('Only requests that reached the status on this date or later'),
});
export const queueReply = listOf(
  trancheReply.extend({
    loan_number: z.string(),
    borrower_name: z.string(),
    borrower_customer_id: z.string(),
  }),
);
