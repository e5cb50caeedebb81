import { isPayment, laterDay, type Day } from '@edloan/domain';
import type { Batch } from '../../platform/database/bulk';
import type { Db } from '../../platform/database/database';
import { advanceCountedTo, setLoansCountedTo } from '../loans/payment-feed';
import type { LoanRecord } from '../loans/records';
import { trackHeldRows } from './held-rows';
import type { PlannedLoan } from './plan-loan';
import type { Problem } from './report';

/** Works out up to which day payments are counted, which an overdue notice tells the borrower. */
export class Coverage {
  /** The book's day before this import. */
  before: Day | null = null;
  /** The latest `as_of` or payment in this import's files. */
  #latest: Day | null = null;

  #see(day: Day): void {
    this.#latest = laterDay(this.#latest ?? day, day);
  }

  /**
   * Loans with events that did not load stay at the day that they had, until a later import takes theirs and no row
   * is held. Gives a note for each row that has been held since an earlier import.
   */
  async take(batch: Batch, planned: PlannedLoan[], skippedWithEvents: LoanRecord[]): Promise<Problem[]> {
    const { tx } = batch;
    // Before the book has a day, no loan can fall behind it.
    const unanswered = await trackHeldRows(
      batch,
      planned.filter(({ write }) => this.before || write.stored?.payments_counted_to),
    );
    const behind = skippedWithEvents.flatMap((loan) => (loan.payments_counted_to ? [] : loan.id));
    const caughtUp: string[] = [];
    for (const { groups, write, told, counts } of planned) {
      const asOf = groups.loans?.rows[0]?.as_of;
      if (asOf) this.#see(asOf);
      // A file of the morning's payouts says nothing of that day's payments.
      for (const event of told) if (isPayment(event)) this.#see(event.date);
      const wasBehind = Boolean(write.stored?.payments_counted_to);
      const hasHeldRow = counts.events.refused > 0 || unanswered.has(write.id);
      if (hasHeldRow && !wasBehind) behind.push(write.id);
      const isCounted = groups.events !== undefined || groups.loans?.rows[0]?.overdue_amount != null;
      if (wasBehind && !hasHeldRow && isCounted) caughtUp.push(write.id);
    }
    if (this.before) await setLoansCountedTo(tx, behind, this.before);
    await setLoansCountedTo(tx, caughtUp, null);
    return [...unanswered.values()].flat();
  }

  /** Moves the book's day on, once a file of events has loaded. */
  async finish(tx: Db): Promise<void> {
    const day = this.#latest;
    if (day && (!this.before || day > this.before)) await advanceCountedTo(tx, day);
  }
}
