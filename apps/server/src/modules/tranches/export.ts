import {
  checkApproval,
  describeKnown,
  formatFigure,
  indiaMidnight,
  journalOf,
  mayHavePaid,
  payoutFields,
  problemMessage,
  unclaimedPayouts,
  type Day,
  type Journal,
  type Paise,
  type TrancheStatus,
} from '@edloan/domain';
import { stringify } from 'csv-stringify/sync';
import { and, eq, gte, ne } from 'drizzle-orm';
import { businessDay } from '../../platform/clock';
import { isAnyOf } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { presentLoan } from '../loans/present';
import { selectLoans, type LoanRecord } from '../loans/records';
import { loans } from '../loans/tables';
import { requestsToMatch, type RequestToMatch } from './imported-payouts';
import { tranches } from './tables';
import { lastMovedTo } from './timeline';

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
  'warning',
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
  'disbursed_amount',
  'payout_cancelled_on',
];

/** How many requests have their loans in memory at once. */
const BATCH_SIZE = 200;

const rupees = (amount: Paise | null) => (amount === null ? null : formatFigure(amount).replaceAll(',', ''));

/** Why an Approved request should not simply be paid: it may have been already, or its loan has changed since. */
function warningFor(id: string, requests: RequestToMatch[], loan: LoanRecord, journal: Journal, today: Day) {
  const tranche = requests.find((each) => each.id === id && each.status === 'approved');
  if (!tranche) return null;
  const payout = unclaimedPayouts(journal, requests).find((each) => mayHavePaid(each, tranche));
  if (payout) return `It may have been paid already, by ${describeKnown(payout)}`;
  const block = checkApproval(tranche, presentLoan(loan, loan.customer_id, today), today);
  return block && problemMessage(block);
}

function selectRequests(db: Db, { status, since }: ExportFilter) {
  return db
    .select({ tranche: tranches, approvedAt: lastMovedTo('approved') })
    .from(tranches)
    .where(
      and(
        eq(tranches.status, status),
        ne(tranches.status, 'draft'),
        since ? gte(lastMovedTo(status), new Date(indiaMidnight(since)).toISOString()) : undefined,
      ),
    )
    .orderBy(tranches.needed_by, tranches.serial);
}

async function recordsOf(db: Db, rows: Awaited<ReturnType<typeof selectRequests>>, today: Day) {
  const loanIds = rows.map(({ tranche }) => tranche.loan_id);
  const found = await selectLoans(db).where(isAnyOf(loans.id, loanIds));
  const loansById = new Map(found.map((loan) => [loan.id, loan]));
  const requests = await requestsToMatch(db, loanIds);

  return rows.flatMap(({ tranche, approvedAt }) => {
    const loan = loansById.get(tranche.loan_id);
    if (!loan) return [];
    const journal = journalOf(loan.readAppended().events);
    const payout = payoutFields(tranche, journal);
    return {
      ...tranche,
      ...payout,
      loan_number: loan.loan_number,
      customer_id: loan.borrower_customer_id,
      borrower_name: loan.borrower_name,
      amount: rupees(tranche.amount),
      disbursed_amount: rupees(payout.disbursed_amount),
      approved_at: approvedAt?.toISOString(),
      warning: warningFor(tranche.id, requests.get(loan.id) ?? [], loan, journal, today),
    };
  });
}

/** The payment team's file, from one moment of the book: a row for each request, soonest needed-by first. */
export async function exportRequests(db: Db, filter: ExportFilter, now: Date): Promise<string> {
  const records = await db.transaction(
    async (tx) => {
      const rows = await selectRequests(tx, filter);
      const all = [];
      for (let start = 0; start < rows.length; start += BATCH_SIZE)
        all.push(...(await recordsOf(tx, rows.slice(start, start + BATCH_SIZE), businessDay(now))));
      return all;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  // A payee's name is a borrower's own text. A spreadsheet would run a cell that starts with "=", and some would
  // start a new cell at a semicolon or a tab.
  return stringify(records, {
    header: true,
    columns: COLUMNS,
    escape_formulas: true,
    quoted_match: /[;\t\r]/,
  });
}
