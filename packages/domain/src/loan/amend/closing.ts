import { laterDay, type Day } from '../../money/days';
import { sumOf } from '../../money/money';
import { isPayment } from '../facts/events';
import type { Closing, LoanFacts } from '../facts/facts';
import { journalOf } from '../facts/journal';
import { payoffOf, positionOn } from '../position';
import { isMonthly } from '../schedule/rows';
import { BALANCE_TOLERANCE } from './lender-balance';

const latestOf = (events: readonly { date: Day }[]) =>
  events
    .map(({ date }) => date)
    .sort()
    .at(-1);

/** The last payment closed the loan if it left nothing to pay, or was plainly more than an instalment. */
function closingPaymentDay(facts: LoanFacts, reportedOn: Day): Day | null {
  const payments = journalOf(facts.events).live.filter(
    (event) => isPayment(event) && event.date <= reportedOn,
  );
  const day = latestOf(payments);
  if (!day) return null;
  const position = positionOn({ ...facts, closing: null }, day);
  const rows = position.schedule.rows.filter(isMonthly);
  const instalment = rows.findLast((row) => row.due_date <= day) ?? rows[0];
  const paid = sumOf(payments, (event) => (event.date === day ? event.amount : 0));
  return payoffOf(position) <= BALANCE_TOLERANCE || paid > 1.5 * (instalment?.amount ?? 0) ? day : null;
}

/** A closing is dated by the payment that closed the loan, else by the lender's `as_of`, else by its import. */
export function datedClosing(facts: LoanFacts, reported: NonNullable<Closing['reported']>): Closing {
  const day = closingPaymentDay(facts, reported.on) ?? reported.as_of ?? reported.on;
  const lastPayout = latestOf(journalOf(facts.events).live.filter((event) => event.kind === 'disbursement'));
  return { on: laterDay(day, lastPayout ?? day), reported };
}
