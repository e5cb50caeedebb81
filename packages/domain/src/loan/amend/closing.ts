import { laterDay, type Day } from '../../money/days';
import { sumOf } from '../../money/money';
import { isPayment, type EventKind } from '../facts/events';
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

/** A mandate may be collected, or a fee paid, after the payment that closed the loan. */
const PAYMENT_DAYS_TRIED = 3;

/** The first of the last payments that left nothing to pay; else the last, if it went well beyond what was due. */
function closingPaymentDay(facts: LoanFacts, reportedOn: Day): Day | null {
  const { live } = journalOf(facts.events);
  const payments = live.filter((event) => isPayment(event) && event.date <= reportedOn);
  const days = [...new Set(payments.map(({ date }) => date))].sort().slice(-PAYMENT_DAYS_TRIED);
  const lastPayout = latestOf(live.filter((event) => event.kind === 'disbursement'));
  const positions = days
    .filter((day) => day >= (lastPayout ?? day))
    .map((day) => positionOn({ ...facts, closing: null }, day));
  const leftAtMost = (amount: number) => positions.find((position) => payoffOf(position) <= amount);
  const paidOff = leftAtMost(0) ?? leftAtMost(BALANCE_TOLERANCE);
  const last = positions.at(-1);
  if (paidOff || !last) return paidOff?.today ?? null;

  const rows = last.schedule.rows.filter(isMonthly);
  const instalment = rows.findLast((row) => row.due_date <= last.today) ?? rows[0];
  const paidAs = (kind: EventKind) =>
    sumOf(payments, (event) => (event.date === last.today && event.kind === kind ? event.amount : 0));
  const beyondDues = paidAs('prepayment') + Math.min(paidAs('credit'), last.ledger.advance);
  return beyondDues > (instalment?.amount ?? 0) ? last.today : null;
}

/** A closing is dated by the payment that closed the loan, else by the lender's `as_of`, else by its import. */
export function datedClosing(facts: LoanFacts, reported: NonNullable<Closing['reported']>): Closing {
  const day = closingPaymentDay(facts, reported.on) ?? reported.as_of ?? reported.on;
  const lastPayout = latestOf(journalOf(facts.events).live.filter((event) => event.kind === 'disbursement'));
  return { on: laterDay(day, lastPayout ?? day), reported };
}
