import { z } from 'zod';
import {
  EVENT_KINDS,
  EVENT_MEANINGS,
  EVENT_SOURCES,
  LOWERS,
  MAX_NARRATION_LENGTH,
  MAX_REFERENCE_LENGTH,
} from '../loan/facts/events';
import { amountInput, choice, day, id, listOf, paise, textInput, timestamp } from './fields';

export const accountEventReply = z.object({
  id,
  loan_id: id,
  entry: z.int().describe('Its number on the loan'),
  kind: z.enum(EVENT_KINDS),
  meaning: z
    .enum(EVENT_MEANINGS)
    .describe('What it is to a reader: a debit that cancels a payment is a bounce'),
  amount: paise,
  date: day,
  reference: z.string(),
  narration: z.string(),
  reverses: z.string().nullable().describe('The reference of the event that it cancels'),
  lowers: z.enum(LOWERS).nullable(),
  cancelled_by: z
    .object({ meaning: z.enum(EVENT_MEANINGS), date: day })
    .nullable()
    .describe('Set where it counts for nothing'),
  source: z.enum(EVENT_SOURCES).nullable().describe('For staff'),
  posted_by: z.string().nullable().describe('For staff: the colleague who entered it'),
  at: timestamp.describe('When it was recorded'),
});
export type AccountEvent = z.infer<typeof accountEventReply>;
export const accountEventListReply = listOf(accountEventReply);

export const postedEventReply = accountEventReply.extend({
  repeat: z.boolean().describe('The loan had this event already, and nothing has changed'),
});
export type PostedEvent = z.infer<typeof postedEventReply>;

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
    cancels: z
      .int32()
      .nonnegative()
      .nullish()
      .describe('Its `entry`, where several events share that reference'),
    lowers: choice(LOWERS).nullish().describe('For a prepayment; `tenure` unless given'),
    same_as: textInput(MAX_REFERENCE_LENGTH)
      .nullish()
      .describe('After a 409 `same_money`: the reference of the same money, or `new`'),
  })
  .refine((event) => event.kind !== 'disbursement' || Boolean(event.reference), {
    path: ['reference'],
    message: 'Enter the UTR of the payout',
  });
export type AccountEventBody = z.infer<typeof accountEventBody>;
