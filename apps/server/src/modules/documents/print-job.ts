import { RuleError, scheduleOf, type LoanEvent, type LoanFacts, type StatementPeriod } from '@edloan/domain';
import type { About, FoundLoan } from '@edloan/domain/contract';
import { and, between, eq } from 'drizzle-orm';
import { businessDay } from '../../platform/clock';
import { onlyRow, type Db } from '../../platform/database/database';
import { refuseIfProblems } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { customers } from '../customers/tables';
import { accountEvents } from '../loans/tables';
import { presentLoan } from '../loans/present';
import { factsOf, type LoanRecord } from '../loans/records';

/** PDFs are made one at a time, so a longer statement would keep everyone else waiting. */
export const MAX_STATEMENT_EVENTS = 1000;

/** All that goes on a PDF, as plain data for the worker thread. */
export interface PrintJob {
  about: About;
  loan: FoundLoan;
  coApplicantName: string | null;
  loanFacts: LoanFacts<LoanEvent & { narration?: string }>;
  /** A statement's range; null for the amortisation schedule. */
  period: StatementPeriod | null;
  at: Date;
}

/** By position, which is an event's place among the loan's facts. A reference may be used more than once. */
async function narrationsIn(db: Db, loanId: string, { period_from, period_to }: StatementPeriod) {
  const rows = await db
    .select({ position: accountEvents.position, narration: accountEvents.narration })
    .from(accountEvents)
    .where(and(eq(accountEvents.loan_id, loanId), between(accountEvents.date, period_from, period_to)));
  return new Map(rows.map(({ position, narration }) => [position, narration]));
}

async function nameOf(db: Db, customerId: string | null): Promise<string | null> {
  if (customerId === null) return null;
  return onlyRow(
    await db.select({ name: customers.name }).from(customers).where(eq(customers.id, customerId)),
  ).name;
}

/** Every figure comes from `record`, which was read at one moment. An event's narration never changes. */
export async function printJobFor(
  { db, about }: Services,
  record: LoanRecord,
  period: StatementPeriod | null,
  at: Date,
): Promise<PrintJob> {
  const facts = factsOf(record);
  // A fee can be charged before anything is paid out, and then there is a statement to give.
  if (period ? facts.events.length === 0 : scheduleOf(facts).rows.length === 0) {
    const what = period ? 'statement' : 'schedule';
    throw new RuleError('no_schedule', `Nothing has been disbursed on this loan, so it has no ${what} yet`);
  }
  const narrations = period && (await narrationsIn(db, record.id, period));
  if (narrations && narrations.size > MAX_STATEMENT_EVENTS) {
    refuseIfProblems({
      period_to: `A statement can list ${MAX_STATEMENT_EVENTS} entries, and these dates have ${narrations.size}. Choose a shorter period`,
    });
  }
  const events = facts.events.map((event, position) => ({ ...event, narration: narrations?.get(position) }));
  const loan = {
    ...presentLoan(record, record.customer_id, businessDay(at)),
    borrower_customer_id: record.borrower_customer_id,
  };
  const coApplicantName = await nameOf(db, record.co_applicant_id);
  return { about, loan, coApplicantName, loanFacts: { ...facts, events }, period, at };
}
