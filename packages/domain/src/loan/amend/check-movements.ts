import { formatDay, type Day } from '../../money/days';
import { asPaise, formatRupees, sumOf } from '../../money/money';
import type { LoanEvent } from '../facts/events';
import type { LoanFacts } from '../facts/facts';
import type { Journal } from '../facts/journal';
import { scheduleOf } from '../position';
import { rowsDueBy } from '../schedule/rows';
import type { LoanSchedule, Plan } from '../schedule/schedule';
import type { Admitted } from './admit-events';
import { refuseEvent } from './amendment';
import { refuseTerm } from './check-terms';

/**
 * What staff enter never raises a row that has fallen due, so a back-dated payout pays its days on the first row not
 * yet due. So does a back-dated prepayment take its days off there, in the few cases where it would raise one.
 */
export function countsFromFor(event: LoanEvent, before: LoanFacts, today: Day): Day | null {
  if (event.date >= today) return null;
  if (event.kind === 'disbursement') return today;
  if (event.kind !== 'prepayment') return null;
  const billed = rowsDueBy(scheduleOf(before).rows, today);
  const { rows } = scheduleOf({ ...before, events: [...before.events, event] });
  return billed.some((row, index) => (rows[index]?.amount ?? 0) > row.amount) ? today : null;
}

export function checkPayouts(
  facts: LoanFacts,
  added: Admitted['added'],
  { live }: Journal,
  { maturity }: LoanSchedule,
): void {
  const payouts = new Set(live.filter((event) => event.kind === 'disbursement'));
  const fresh = added.filter(({ event }) => payouts.has(event));
  const sanctioned = facts.terms.sanctioned_amount;
  let disbursed = sumOf([...payouts], (event) => event.amount) - sumOf(fresh, ({ event }) => event.amount);
  if (disbursed > sanctioned) {
    const revival = added.find(({ event }) => event.kind === 'correction');
    if (revival)
      refuseEvent(
        revival.told,
        'reverses',
        'over_sanction',
        'Bringing this payout back would pass the sanctioned amount',
      );
    refuseTerm(
      'sanctioned_amount',
      `It is less than the ${formatRupees(asPaise(disbursed))} already disbursed`,
    );
  }
  for (const { event, told } of fresh) {
    if (maturity !== null && (event.counts_from ?? event.date) >= maturity) {
      const message = `Nothing can be paid out on or after the loan's last due date, ${formatDay(maturity)}`;
      refuseEvent(told, 'date', 'loan_matured', message);
    }
    if (disbursed + event.amount > sanctioned) {
      const message = `Only ${formatRupees(asPaise(sanctioned - disbursed))} of the sanctioned amount is left to pay out`;
      refuseEvent(told, 'amount', 'over_sanction', message);
    }
    disbursed += event.amount;
  }
}

export function checkPrepayments(
  added: Admitted['added'],
  { live }: Journal,
  plan: Plan,
  { rows, surplus }: LoanSchedule,
): void {
  const prepayments = new Set(live.filter((event) => event.kind === 'prepayment'));
  for (const { event, told } of added) {
    if (!prepayments.has(event)) continue;
    const excess = surplus.find((each) => each.date === event.date && !plan.given?.surplus.includes(each));
    if (excess && excess.amount <= event.amount) {
      const message = `A prepayment cannot be more than the balance not yet due, which was ${formatRupees(asPaise(event.amount - excess.amount))} on ${formatDay(event.date)}. Enter the rest as a payment`;
      refuseEvent(told, 'amount', 'over_balance', message);
    }
    const { counts_from } = event;
    // Its days would take off more interest than the row has, and the rest of that would be lost to the borrower.
    if (counts_from && rows.find((row) => row.due_date > counts_from)?.interest === 0) {
      refuseEvent(
        told,
        'date',
        'too_far_back',
        'This prepayment would change instalments that are already due. Import it instead',
      );
    }
  }
}
