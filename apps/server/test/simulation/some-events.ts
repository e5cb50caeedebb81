import { openRequests, plusDays } from './model';

export function someEvent({ chance, today, unique }, kind, amount) {
  return {
    kind,
    amount,
    reference: unique('REF'),
    date: plusDays(today(), chance.pick([0, 0, 0, -1, -9, -45])),
  };
}

export function somePayment(world, { seen: { card } }) {
  const due = card.overdue_amount + (card.next_due?.amount ?? 0) || 100;
  const amount = world.chance.pick([due, due, due + card.unpaid_charges, world.chance.between(1, 2 * due)]);
  return someEvent(world, 'credit', amount);
}

/** Often for an open request's amount, as when the lender's system reports a payout before the queue does. */
export function somePayout(world, loan) {
  const request = world.chance.oneIn(2) ? openRequests(loan).at(-1) : undefined;
  return someEvent(
    world,
    'disbursement',
    request?.amount ?? world.chance.between(1, loan.terms.sanctioned_amount / 5),
  );
}
