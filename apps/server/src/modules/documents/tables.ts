import { DOCUMENT_KINDS } from '@edloan/domain';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { day, instant, primaryId, serial } from '../../platform/database/columns';
import { fileKey } from '../../platform/files/tables';
import { loans } from '../loans/tables';

export const documents = pgTable(
  'documents',
  {
    id: primaryId(),
    serial: serial(),
    loan_id: uuid()
      .notNull()
      .references(() => loans.id),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    period_from: day(),
    period_to: day(),
    file_key: fileKey(),
    size_bytes: integer().notNull(),
    published: boolean().notNull(),
    generated_at: instant().notNull(),
  },
  (table) => [index().on(table.loan_id, table.serial), index().on(table.file_key)],
);
