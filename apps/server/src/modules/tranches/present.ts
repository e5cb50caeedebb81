import type { Attachment, Tranche, TrancheDetail, TrancheEvent } from '@edloan/domain/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import type { Caller } from '../../platform/http/api';
import { customers } from '../customers/tables';
import { attachments, trancheEvents, type TrancheRow } from './tables';

type Viewer = Pick<Caller, 'role'>;
type AttachmentRow = typeof attachments.$inferSelect;

export function presentRequest({ serial, author_id, dismissed_by, ...row }: TrancheRow): Tranche {
  return {
    ...row,
    disbursed_amount: row.status === 'disbursed' ? row.amount : null,
    created_at: row.created_at.toISOString(),
    updated_at: row.updated_at.toISOString(),
  };
}

export function presentAttachment({ serial, kind, ...row }: AttachmentRow): Attachment {
  return { ...row, uploaded_at: row.uploaded_at.toISOString() };
}

/** Staff see which colleague made a move. To a borrower they are all the lender. */
export async function timelineOf(db: Db, trancheId: string, viewer: Viewer): Promise<TrancheEvent[]> {
  const rows = await db
    .select({ event: trancheEvents, name: customers.name })
    .from(trancheEvents)
    .leftJoin(customers, eq(customers.id, trancheEvents.actor))
    .where(eq(trancheEvents.tranche_id, trancheId))
    .orderBy(trancheEvents.serial);
  return rows.map(({ event: { serial, ...event }, name }) => ({
    ...event,
    actor_name: viewer.role === 'staff' ? name : null,
    at: event.at.toISOString(),
  }));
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
  return {
    ...presentRequest(tranche),
    attachments: await attachmentsOf(db, tranche.id),
    proofs: tranche.status === 'disbursed' ? await attachmentsOf(db, tranche.id, 'proof') : [],
    events: await timelineOf(db, tranche.id, viewer),
  };
}
