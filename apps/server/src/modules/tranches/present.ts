import type { Attachment, Tranche, TrancheDetail, TrancheEvent } from '@edloan/domain/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { attachments, trancheEvents, type TrancheRow } from './tables';

export function presentRequest({ serial, author_id, dismissed_by, ...row }: TrancheRow): Tranche {
  return { ...row, created_at: row.created_at.toISOString(), updated_at: row.updated_at.toISOString() };
}

export function presentAttachment({ serial, kind, ...row }: typeof attachments.$inferSelect): Attachment {
  return { ...row, uploaded_at: row.uploaded_at.toISOString() };
}

export async function timelineOf(db: Db, requestId: string): Promise<TrancheEvent[]> {
  const rows = await db
    .select()
    .from(trancheEvents)
    .where(eq(trancheEvents.tranche_id, requestId))
    .orderBy(trancheEvents.serial);
  return rows.map(({ serial, sent, ...row }) => ({ ...row, at: row.at.toISOString() }));
}

export async function attachmentsOf(db: Db, requestId: string): Promise<Attachment[]> {
  const rows = await db
    .select()
    .from(attachments)
    .where(and(eq(attachments.tranche_id, requestId), eq(attachments.kind, 'document')))
    .orderBy(attachments.serial);
  return rows.map(presentAttachment);
}

export async function detailOf(db: Db, request: TrancheRow): Promise<TrancheDetail> {
  return {
    ...presentRequest(request),
    attachments: await attachmentsOf(db, request.id),
    events: await timelineOf(db, request.id),
  };
}
