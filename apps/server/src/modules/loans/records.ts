import { isOpen, loanEnding, OPEN_STATUSES, type Day, type LoanFacts } from '@edloan/domain';
import type { RequestBrief } from '@edloan/domain/contract';
import { eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { customers } from '../customers/tables';
import { appendedFacts, latestSchedulePosition } from './fact-columns';
import { loanNumberKey, loans } from './tables';

type LiveRequest = RequestBrief & { dismissed_by: string[] };

const LIVE_STATUSES = sql.raw([...OPEN_STATUSES, 'returned'].map((status) => `'${status}'`).join(', '));

const OTHER_NUMBERS = sql<string[]>`array(
  select other.loan_number from loans other
  where other.id <> ${loans.id} and (other.customer_id in (${loans.customer_id}, ${loans.co_applicant_id})
    or other.co_applicant_id in (${loans.customer_id}, ${loans.co_applicant_id})))`;

/**
 * Loans with all that their figures need, in one statement and so from one moment. Only an alert needs the
 * numbers of the parties' other loans, and a list of all of one customer's would read each of them for each.
 */
export function selectLoans(db: Db, { withOtherNumbers = true } = {}) {
  return db
    .select({
      ...getTableColumns(loans),
      borrower_name: customers.name,
      borrower_customer_id: customers.customer_id,
      other_numbers: withOtherNumbers ? OTHER_NUMBERS : sql<string[]>`'{}'::text[]`,
      readAppended: appendedFacts,
      schedule_position: latestSchedulePosition,
      book_counted_to: sql<Day | null>`(select counted_to::text from payment_feed)`,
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
export type LoanParties = Pick<
  LoanRecord,
  'id' | 'loan_number' | 'customer_id' | 'co_applicant_id' | 'other_numbers'
>;

/** `loan ending 4821`, for an alert. */
export const loanName = (loan: LoanParties): string =>
  `loan ending ${loanEnding(loan.loan_number, loan.other_numbers)}`;

export const hasParty = (customerId: string | SQL) =>
  or(eq(loans.customer_id, customerId), eq(loans.co_applicant_id, customerId));

export function partiesOf(loan: Pick<LoanParties, 'customer_id' | 'co_applicant_id'>): string[] {
  return loan.co_applicant_id === null ? [loan.customer_id] : [loan.customer_id, loan.co_applicant_id];
}

export function factsOf(loan: LoanRecord): LoanFacts {
  const { closed_on } = loan;
  const { events, changes, given_rows } = loan.readAppended();
  return {
    terms: {
      sanctioned_amount: loan.sanctioned_amount,
      annual_rate: loan.annual_rate,
      tenure_months: loan.tenure_months,
      repayment_mode: loan.repayment_mode,
      due_day: loan.due_day,
      moratorium_end: loan.moratorium_end,
      partial_amount: loan.partial_amount,
      day_count: loan.day_count,
      first_due_date: loan.first_due_date,
    },
    filed_terms: loan.filed_terms,
    changes,
    events,
    given_rows,
    balances: loan.lender_balances ?? [],
    closing: closed_on === null ? null : { on: closed_on, reported: loan.closing_reported },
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

/** The loans with these upper-case numbers, as they stand, without a lock. */
export const readLoans = (db: Db, numberKeys: string[]): Promise<LoanRecord[]> =>
  selectLoans(db).where(isAnyOf(loanNumberKey, numberKeys));

/** `lockLoan` for many. Every writer of several loans takes them in id order, so none waits in a circle. */
export async function lockLoans(tx: Db, numberKeys: string[]): Promise<LoanRecord[]> {
  const locked = await tx
    .select({ id: loans.id })
    .from(loans)
    .where(isAnyOf(loanNumberKey, numberKeys))
    .orderBy(loans.id)
    .for('no key update');
  const ids = locked.map(({ id }) => id);
  return ids.length > 0 ? selectLoans(tx).where(isAnyOf(loans.id, ids)) : [];
}
