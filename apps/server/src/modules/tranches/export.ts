import { formatFigure, indiaMidnight, type Day, type Paise, type TrancheStatus } from '@edloan/domain';
import { stringify } from 'csv-stringify/sync';
import { and, eq, gte, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { customers } from '../customers/tables';
import { loans } from '../loans/tables';
import { trancheEvents, tranches } from './tables';

export interface ExportFilter {
  status: TrancheStatus;
  /** Only requests that reached the status on this business date or later. */
  since?: Day;
}

// Payment teams' scripts read these by name, and some by position: add new ones at the end.
const COLUMNS = [
  'number',
  'loan_number',
  'amount',
  'approved_at',
  'status',
  'needed_by',
  'customer_id',
  'borrower_name',
  'purpose',
  'payee_type',
  'payee_name',
  'payee_account_ref',
  'payee_bank_code',
  'payee_reference',
  'fee_currency',
  'fee_foreign_amount',
  'fx_rate',
  'remark',
  'utr',
  'disbursed_on',
];

const rupees = (amount: Paise | null) => (amount === null ? null : formatFigure(amount).replaceAll(',', ''));

const lastMovedTo = (status: TrancheStatus): SQL<Date | null> =>
  sql`(select max(at) from tranche_events where tranche_id = ${tranches.id} and to_status = ${status})`.mapWith(
    trancheEvents.at,
  );

/** The payment team's file: a row for each request, soonest needed-by first. */
export async function exportRequests(db: Db, { status, since }: ExportFilter): Promise<string> {
  const rows = await db
    .select({
      tranche: tranches,
      approvedAt: lastMovedTo('approved'),
      loan_number: loans.loan_number,
      customer_id: customers.customer_id,
      borrower_name: customers.name,
    })
    .from(tranches)
    .innerJoin(loans, eq(loans.id, tranches.loan_id))
    .innerJoin(customers, eq(customers.id, loans.customer_id))
    .where(
      and(
        eq(tranches.status, status),
        ne(tranches.status, 'draft'),
        since ? gte(lastMovedTo(status), new Date(indiaMidnight(since)).toISOString()) : undefined,
      ),
    )
    .orderBy(tranches.needed_by, tranches.serial);

  const records = rows.map(({ tranche, approvedAt, ...borrower }) => ({
    ...tranche,
    ...borrower,
    amount: rupees(tranche.amount),
    approved_at: approvedAt?.toISOString(),
  }));
  // A payee's name is a borrower's own text, and a spreadsheet would run one that starts with "=".
  return stringify(records, {
    header: true,
    columns: COLUMNS,
    escape_formulas: true,
    quoted_match: /[;\t\r]/,
  });
}
