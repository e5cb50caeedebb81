import { isOpen, OPEN_STATUSES, type Account, type Posting } from '@edloan/domain';
import type { RequestBrief } from '@edloan/domain/contract';
import { eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { customers } from '../customers/tables';
import { readMemory } from '../ledger/stored-memory';
import { loans } from './tables';

type LiveRequest = RequestBrief & { dismissed_by: string[] };

const LIVE_STATUSES = sql.raw([...OPEN_STATUSES, 'returned'].map((status) => `'${status}'`).join(', '));

/** Loans with all that their figures need, in one statement and so from one moment. */
export function selectLoans(db: Db) {
  return db
    .select({
      ...getTableColumns(loans),
      borrower_name: customers.name,
      borrower_customer_id: customers.customer_id,
      events: sql<Posting[] | null>`(
        select json_agg(event) from (
          select reference, kind, date, amount, reverses from account_events
          where loan_id = ${loans.id} order by position
        ) event)`,
      requests: sql<LiveRequest[] | null>`(
        select json_agg(request) from (
          select id, number, status, amount, purpose, payee_name, payee_account_ref, needed_by, remark, version, dismissed_by
          from tranches where loan_id = ${loans.id} and status in (${LIVE_STATUSES}) order by needed_by, serial
        ) request)`,
    })
    .from(loans)
    .innerJoin(customers, eq(customers.id, loans.customer_id));
}

export type LoanRecord = Awaited<ReturnType<typeof selectLoans>>[number];
export type LoanParties = Pick<LoanRecord, 'id' | 'loan_number' | 'customer_id' | 'co_applicant_id'>;

export const hasParty = (customerId: string | SQL) =>
  or(eq(loans.customer_id, customerId), eq(loans.co_applicant_id, customerId));

export function partiesOf(loan: Pick<LoanParties, 'customer_id' | 'co_applicant_id'>): string[] {
  return loan.co_applicant_id === null ? [loan.customer_id] : [loan.customer_id, loan.co_applicant_id];
}

export function accountOf(loan: LoanRecord): Account {
  const {
    sanctioned_amount,
    annual_rate,
    tenure_months,
    repayment_mode,
    due_day,
    moratorium_end,
    partial_amount,
  } = loan;
  return {
    terms: {
      sanctioned_amount,
      annual_rate,
      tenure_months,
      repayment_mode,
      due_day,
      moratorium_end,
      partial_amount,
    },
    events: loan.events ?? [],
    memory: readMemory(loan.schedule_memory),
    closed_on: loan.closed_on,
  };
}

export function requestsOf(loan: LoanRecord, viewerId: string) {
  const open: RequestBrief[] = [];
  const returned: RequestBrief[] = [];
  for (const { dismissed_by, ...request } of loan.requests ?? []) {
    if (isOpen(request.status)) open.push(request);
    else if (!dismissed_by.includes(viewerId)) returned.push(request);
  }
  return { open_requests: open, returned_requests: returned };
}
