import type { Day } from '../../money/days';
import { asPaise, type Paise } from '../../money/money';
import type { LoanEvent } from '../facts/events';
import type { Adjustment } from '../facts/facts';
import type { ScheduleRow } from '../schedule/rows';

/** What is owed at the end of a day, and where the money received by then has gone. The totals are in paise. */
export class Ledger {
  /** How many rows have fallen due. */
  fallenCount = 0;
  /** The day that each covered row was covered. Rows are covered in order, so its length counts them. */
  readonly coveredOn: Day[] = [];
  /** Applied to the first row that is not covered. */
  partCovered = 0;

  disbursed = 0;
  capitalised = 0;
  /** Overdue principal included. */
  principal = 0;
  deferred = 0;
  /** Of the rows that have fallen due. */
  unpaidInterest = 0;
  unpaidRows = 0;
  charges = 0;
  /** Received before it was due. */
  paidAhead = 0;
  /** Waived or credited before it was due. It covers rows as a payment does, but never counts as paid. */
  creditedAhead = 0;
  /** Deferred interest that the lender's balance counts as principal. */
  reclassified = 0;

  interestPaid = 0;
  principalPaid = 0;
  /** Principal that was covered by something other than a payment. */
  principalCredited = 0;
  /** How much each lender's balance changed all that is owed. */
  readonly adjusted: { date: Day; amount: Paise }[] = [];

  constructor(private readonly rows: readonly ScheduleRow[]) {}

  get advance(): Paise {
    return asPaise(this.paidAhead + this.creditedAhead);
  }

  get outstandingPrincipal(): Paise {
    return asPaise(Math.max(this.principal + this.reclassified, 0));
  }

  get deferredInterest(): Paise {
    return asPaise(Math.max(this.deferred - this.reclassified, 0));
  }

  /** A statement's balance. Below zero, the lender owes it. */
  get totalOwed(): Paise {
    return asPaise(this.principal + this.deferred + this.unpaidInterest + this.charges - this.advance);
  }

  billRowsDueBy(day: Day): void {
    for (let row; (row = this.rows[this.fallenCount]) && row.due_date <= day;) {
      this.fallenCount++;
      this.unpaidRows += row.amount;
      this.unpaidInterest += row.amount - row.principal;
      this.deferred += row.deferred;
      this.principal += row.rounding;
      this.spendAdvance(row.due_date);
    }
  }

  capitalise(amount: Paise): void {
    this.capitalised += amount;
    this.principal += amount;
    this.deferred -= Math.min(amount, Math.max(this.deferred, 0));
    this.reclassified = Math.max(this.reclassified - amount, 0);
  }

  post({ kind, amount, date }: Pick<LoanEvent, 'kind' | 'amount' | 'date'>): void {
    if (kind === 'credit') {
      this.paidAhead += amount;
    } else if (kind === 'disbursement') {
      this.disbursed += amount;
      this.principal += amount;
    } else if (kind === 'prepayment') {
      this.principal -= amount;
      this.principalPaid += amount;
    } else if (kind === 'waiver') {
      const ofCharges = Math.min(amount, this.charges);
      this.charges -= ofCharges;
      this.creditedAhead += amount - ofCharges;
    } else {
      // A correction never counts by itself, so it does not come here.
      kind satisfies 'charge' | 'debit' | 'correction';
      this.charges += amount;
    }
    this.spendAdvance(date);
  }

  /** Money meant for the principal that lowered no balance becomes an ordinary payment. */
  returnSurplus(amount: Paise, day: Day): void {
    this.principal += amount;
    this.principalPaid = Math.max(this.principalPaid - amount, 0);
    this.post({ kind: 'credit', amount, date: day });
  }

  /** Moves what is unpaid of the rows, without a payment. */
  adjustOverdue(difference: Paise, day: Day): void {
    if (difference > 0) this.charges += this.uncover(difference);
    else this.creditedAhead += this.cover(-difference, day, false);
  }

  adjust(adjustment: Adjustment): void {
    const before = this.totalOwed;
    this.adjustOverdue(adjustment.overdue, adjustment.date);
    this.charges += adjustment.charges;
    this.creditedAhead += adjustment.advance;
    // A later cancellation can leave less than the balance takes away. The rest then goes to the other side.
    if (this.charges < 0) [this.creditedAhead, this.charges] = [this.creditedAhead - this.charges, 0];
    if (this.creditedAhead < 0)
      [this.paidAhead, this.creditedAhead] = [this.paidAhead + this.creditedAhead, 0];
    if (this.paidAhead < 0)
      [this.charges, this.paidAhead] = [this.charges + this.uncover(-this.paidAhead), 0];

    const deferred = Math.max(this.deferred, 0);
    const capitalised = Math.min(adjustment.capitalised, deferred);
    this.principal += adjustment.principal;
    this.capitalised += capitalised;
    this.deferred -= capitalised;
    this.reclassified = Math.min(
      Math.max(this.reclassified + adjustment.reclassified, 0),
      deferred - capitalised,
    );
    this.adjusted.push({ date: adjustment.date, amount: asPaise(this.totalOwed - before) });
  }

  /** The oldest instalment due first, then charges. */
  private spendAdvance(day: Day): void {
    if (this.creditedAhead > 0)
      this.creditedAhead = this.payCharges(this.cover(this.creditedAhead, day, false));
    this.paidAhead = this.payCharges(this.cover(this.paidAhead, day, true));
  }

  private payCharges(money: number): number {
    const spent = Math.min(money, this.charges);
    this.charges -= spent;
    return money - spent;
  }

  /** Applies money to the rows that have fallen due, interest before principal, and gives what is left. */
  private cover(money: number, day: Day, isPayment: boolean): number {
    let left = money;
    for (let row; this.coveredOn.length < this.fallenCount && (row = this.rows[this.coveredOn.length]);) {
      const spent = Math.min(left, row.amount - this.partCovered);
      const interest = Math.min(spent, Math.max(row.amount - row.principal - this.partCovered, 0));
      this.unpaidRows -= spent;
      this.unpaidInterest -= interest;
      this.principal -= spent - interest;
      if (isPayment) this.interestPaid += interest;
      if (isPayment) this.principalPaid += spent - interest;
      else this.principalCredited += spent - interest;
      left -= spent;
      this.partCovered += spent;
      if (this.partCovered < row.amount) break;
      this.coveredOn.push(day);
      this.partCovered = 0;
    }
    return left;
  }

  /** Takes cover off the latest rows, and gives what could not be taken. */
  private uncover(money: number): number {
    let left = money;
    while (left > 0 && (this.partCovered > 0 || this.coveredOn.length > 0)) {
      const isPartCovered = this.partCovered > 0;
      if (!isPartCovered) this.coveredOn.pop();
      const row = this.rows[this.coveredOn.length];
      if (!row) break;
      const covered = isPartCovered ? this.partCovered : row.amount;
      const taken = Math.min(left, covered);
      const principal = Math.min(taken, Math.max(covered - (row.amount - row.principal), 0));
      this.unpaidRows += taken;
      this.unpaidInterest += taken - principal;
      this.principal += principal;
      this.interestPaid = Math.max(this.interestPaid - (taken - principal), 0);
      this.principalPaid = Math.max(this.principalPaid - principal, 0);
      this.partCovered = covered - taken;
      left -= taken;
    }
    return left;
  }
}
