import { journalOf, payoutFields, type Journal } from '@edloan/domain';
import type { Attachment, Tranche, TrancheDetail } from '@edloan/domain/contract';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { selectLoans } from '../loans/records';
import { loans } from '../loans/tables';
import { attachments, type TrancheRow } from './tables';
import { timelineOf, type Viewer } from './timeline';

type AttachmentRow = typeof attachments.$inferSelect;

/** By loan id, for those of these requests that have a payout. */
export async function journalsFor(db: Db, rows: TrancheRow[]): Promise<Map<string, Journal>> {
  const ids = rows.flatMap((row) => (row.payout_entry === null ? [] : row.loan_id));
  const found = ids.length > 0 ? await selectLoans(db).where(isAnyOf(loans.id, ids)) : [];
  return new Map(found.map((loan) => [loan.id, journalOf(loan.readAppended().events)]));
}

/** A payout's reference, date and amount are the loan's facts, so a request reads them from its journal. */
export function presentRequest(tranche: TrancheRow, journal: Journal | undefined): Tranche {
  const { serial, author_id, dismissed_by, payout_entry, ...row } = tranche;
  return {
    ...row,
    ...payoutFields(tranche, journal),
    created_at: row.created_at.toISOString(),
    updated_at: row.updated_at.toISOString(),
  };
}

export function presentAttachment({ serial, kind, ...row }: AttachmentRow): Attachment {
  return { ...row, uploaded_at: row.uploaded_at.toISOString() };
}

export async function attachmentsOf(
  db: Db,
  trancheId: string,
  kind: AttachmentRow['kind'] = 'document',
): Promise<Attachment[]> {
  const rows = await db
    .select()
    .from(attachments)
    .where(and(eq(attachments.tranche_id, trancheId), eq(attachments.kind, kind)))
    .orderBy(attachments.serial);
  return rows.map(presentAttachment);
}

export async function detailOf(db: Db, tranche: TrancheRow, viewer: Viewer): Promise<TrancheDetail> {
  const journal = (await journalsFor(db, [tranche])).get(tranche.loan_id);
  return {
    ...presentRequest(tranche, journal),
    attachments: await attachmentsOf(db, tranche.id),
    proofs: tranche.status === 'disbursed' ? await attachmentsOf(db, tranche.id, 'proof') : [],
    events: await timelineOf(db, tranche, viewer, journal),
  };
}
