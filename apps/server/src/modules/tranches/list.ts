import { TRANCHE_STATUSES, whoActsNext } from '@edloan/domain';
import type { trancheListQuery } from '@edloan/domain/contract';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { PAGE_SIZE, pageOf, readCursor } from '../../platform/http/paging';
import type { Actor } from '../loans/access';
import { visibleTo } from './access';
import { journalsFor, presentRequest } from './present';
import { tranches } from './tables';

const UNFINISHED = TRANCHE_STATUSES.filter((status) => whoActsNext(status) !== null);
const listCursor = z.tuple([z.boolean(), z.int()]);

/** With `unfinished_first`, a request that still needs someone is never pages away behind newer ones. */
export async function pageOfRequests(
  db: Db,
  viewer: Actor,
  loanId: string,
  { order, cursor }: z.infer<typeof trancheListQuery>,
) {
  const ahead = sql<boolean>`(${inArray(tranches.status, order === 'unfinished_first' ? UNFINISHED : [])} is true)`;
  const after = readCursor(cursor, listCursor);
  const rows = await db
    .select({ tranche: tranches, ahead })
    .from(tranches)
    .where(
      and(
        eq(tranches.loan_id, loanId),
        visibleTo(viewer),
        after && sql`(${ahead}, ${tranches.serial}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(ahead), desc(tranches.serial))
    .limit(PAGE_SIZE + 1);
  const journals = await journalsFor(
    db,
    rows.map((row) => row.tranche),
  );
  return pageOf(
    rows,
    (row) => [row.ahead, row.tranche.serial],
    (row) => presentRequest(row.tranche, journals.get(row.tranche.loan_id)),
  );
}
