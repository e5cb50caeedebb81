import type { StatementPeriod } from '@edloan/domain';
import type { LoanDocument } from '@edloan/domain/contract';
import { onlyRow, type Db } from '../../platform/database/database';
import { documents } from './tables';

export function presentDocument({
  serial,
  size_bytes,
  generated_at,
  ...document
}: typeof documents.$inferSelect): LoanDocument {
  return { ...document, generated_at: generated_at.toISOString() };
}

type NewDocument = Omit<typeof documents.$inferInsert, 'kind'>;

export async function recordDocument(
  tx: Db,
  period: StatementPeriod | null,
  document: NewDocument,
): Promise<LoanDocument> {
  const row = { ...document, ...period, kind: period ? 'statement' : 'amortisation' } as const;
  return presentDocument(onlyRow(await tx.insert(documents).values(row).returning()));
}

/** In the file store. */
export const FOLDER = 'documents';
