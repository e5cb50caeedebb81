import {
  addDays,
  amendAccount,
  BLANK_MEMORY,
  checkTerms,
  indiaMidnight,
  REMINDER_DAYS,
  type Account,
  type Amendment,
  type Posting,
  type Terms,
} from '@edloan/domain';
import { eq } from 'drizzle-orm';
import { businessDay } from '../../platform/clock';
import { onlyRow, type Db } from '../../platform/database/database';
import { raiseAlerts } from '../alerts/raise';
import { activityAlert } from '../loans/alerts';
import { accountOf, type LoanRecord } from '../loans/records';
import { markChanged } from '../loans/revision';
import { loans } from '../loans/tables';
import { storeMemory } from './stored-memory';
import { accountEvents } from './tables';

export type NewEvent = Posting & { narration: string };
export type LoanDetails = Pick<
  LoanRecord,
  'loan_number' | 'customer_id' | 'co_applicant_id' | 'product' | 'security' | 'collateral_note'
>;

// 09:00 comes to the earliest zone on the day before it does in India.
const REMINDER_LEAD_DAYS = Math.max(...REMINDER_DAYS) + 1;

/** What an amendment would write. It touches no database, and throws a RuleError if a rule is broken. */
export function planAmendment(loanId: string, before: Account, amendment: Amendment<NewEvent>, now: Date) {
  const { account, added, changed, nextDueDate } = amendAccount(before, amendment, businessDay(now));
  return {
    account,
    changed,
    loanColumns: {
      ...account.terms,
      schedule_memory: storeMemory(account.memory),
      closed_on: account.closed_on,
      remind_at:
        nextDueDate === null ? null : new Date(indiaMidnight(addDays(nextDueDate, -REMINDER_LEAD_DAYS))),
      updated_at: now,
    },
    // The spread comes last because V8 is many times slower to add fields after one, and an import has millions.
    eventRows: added.map((event, index) => ({
      loan_id: loanId,
      position: before.events.length + index,
      at: now,
      ...event,
    })),
  };
}

/** Amends a loan that the transaction has locked, and tells its parties. */
export async function amendLoan(
  tx: Db,
  loan: LoanRecord,
  amendment: Amendment<NewEvent>,
  now: Date,
): Promise<void> {
  const { changed, loanColumns, eventRows } = planAmendment(loan.id, accountOf(loan), amendment, now);
  if (!changed) return;
  await tx.update(loans).set(loanColumns).where(eq(loans.id, loan.id));
  if (eventRows.length > 0) await tx.insert(accountEvents).values(eventRows);
  await raiseAlerts(
    tx,
    eventRows.map((event) => activityAlert(loan, event)),
    now,
  );
  await markChanged(tx, loan);
}

/** Adds a sanctioned loan with no events, and gives its id. */
export async function openLoan(tx: Db, details: LoanDetails, terms: Terms, now: Date): Promise<string> {
  checkTerms(terms);
  const row = {
    ...details,
    ...terms,
    schedule_memory: storeMemory(BLANK_MEMORY),
    created_at: now,
    updated_at: now,
  };
  return onlyRow(await tx.insert(loans).values(row).returning({ id: loans.id })).id;
}
