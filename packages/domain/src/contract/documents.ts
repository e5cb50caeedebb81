import { z } from 'zod';
import { DOCUMENT_KINDS } from '../loan/statement-period';
import { choice, day, id, listOf, pageQuery, timestamp } from './fields';

export const documentBody = z.object({
  kind: choice(DOCUMENT_KINDS),
  period_from: day.nullish().describe('Required for a statement'),
  period_to: day.nullish().describe('Required for a statement'),
});
export type DocumentBody = z.infer<typeof documentBody>;

/** The text parts that go with `file` when staff publish a statement. */
export const publishFields = z.object({ loan_id: id, period_from: day, period_to: day });

export const documentListQuery = pageQuery.extend({
  published: choice(['true', 'false'])
    .optional()
    .describe('Only those that staff uploaded, or only the rest'),
});

export const documentReply = z.object({
  id,
  loan_id: id,
  kind: z.enum(DOCUMENT_KINDS),
  period_from: day.nullable(),
  period_to: day.nullable(),
  file_key: z.string(),
  published: z.boolean().describe('Uploaded by staff, not generated'),
  generated_at: timestamp,
});
export type LoanDocument = z.infer<typeof documentReply>;
export const documentListReply = listOf(documentReply);
