// Each gives an event to tell, with `isValid` false where the loan must refuse it, or undefined if it has none.
import { canPayOut, notYetDue, openRequests, plusDays, liveEvents } from './model';

function someEvent({ chance, today, unique }, kind, amount) {
  return {
    kind,
    amount,
    reference: unique('REF'),
    date: plusDays(today(), chance.pick([0, 0, 0, -1, -9, -45])),
  };
}

/** A debit that names nothing is here always a charge, so no payment may have its amount. */
function unlike(loan, kinds, amount) {
  const isTaken = loan.events.some(
    (event) => kinds.includes(event.kind) && !event.target && event.amount === amount,
  );
  return isTaken ? unlike(loan, kinds, amount + 1) : amount;
}

export function somePayment(world, loan) {
  const { card } = loan.seen;
  const due = card.overdue_amount + (card.next_due?.amount ?? 0) || 100;
  const amount = world.chance.pick([due, due, due + card.unpaid_charges, world.chance.between(1, 2 * due)]);
  return someEvent(world, 'credit', unlike(loan, ['debit'], amount));
}

export function someChargeOrWaiver(world, loan) {
  const amount = unlike(loan, ['credit', 'prepayment'], world.chance.between(1, 300_000));
  return someEvent(world, world.chance.pick(['charge', 'charge', 'debit', 'waiver', 'waiver']), amount);
}

/** Often for an open request's amount, as when the lender's system reports a payout before the queue does. */
export function somePayout(world, loan, source) {
  const request = world.chance.oneIn(2) ? openRequests(loan).at(-1) : undefined;
  const amount = request?.amount ?? world.chance.between(1, loan.terms.sanctioned_amount / 5);
  const payout = someEvent(world, 'disbursement', amount);
  // A closed loan's history may still arrive.
  if (loan.closedOn && payout.date <= loan.closedOn) return undefined;
  return { ...payout, isValid: canPayOut(loan, amount, source === 'staff' ? world.today() : payout.date) };
}

/** A part of the balance not yet due, or all of it, or a paisa too much. */
export function somePrepayment(world, loan) {
  const { chance, today } = world;
  const most = notYetDue(loan, today());
  if (most < 100) return undefined;
  const isWhole = chance.oneIn(8) && !loan.hasLenderBalance;
  const amount = isWhole ? most + chance.between(0, 1) : chance.between(1, most / chance.pick([4, 40]));
  if (amount !== unlike(loan, ['debit'], amount)) return undefined;
  const event = {
    ...someEvent(world, 'prepayment', amount),
    lowers: chance.pick([undefined, 'tenure', 'emi']),
  };
  const wasLower = liveEvents(loan, 'disbursement').some(({ billedAfter }) => billedAfter >= event.date);
  return {
    ...event,
    date: isWhole || wasLower || loan.hasLenderBalance ? today() : event.date,
    isValid: amount <= most,
  };
}

/** Bounces a payment, credits a charge or a payout back, or corrects any of these or a bounce. */
export function someCancellation(world, loan) {
  const { chance } = world;
  const target = loan.events.length > 0 && chance.pick(loan.events.slice(-6));
  const isBounce = target?.kind === 'debit' && target.target;
  if (!target || target.wasRestored || (target.target && !isBounce)) return undefined;
  const byKind = { credit: 'debit', charge: 'credit', disbursement: 'credit' };
  const kind = chance.pick(['correction', byKind[target.kind] ?? 'correction']);
  const amount = target.amount + (chance.oneIn(10) ? 1 : 0);
  const event = { ...someEvent(world, kind, amount), reverses: target.reference };
  return { ...event, isValid: !target.cancelledBy && amount === target.amount && event.date >= target.date };
}
