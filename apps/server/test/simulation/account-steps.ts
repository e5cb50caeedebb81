// These answer as the steps in request-steps.ts do.
import { canPayOut, isBilled, record, standing } from './model';
import { someEvent, somePayment, somePayout } from './some-events';

async function post(world, loan, event, isValid = true) {
  const body = { loan_id: loan.id, ...event };
  const posted = await world.write(
    loan,
    world.staff,
    'post',
    '/staff/account-events',
    body,
    isValid ? 201 : 422,
  );
  if (posted) record(loan, event, world.today());
  return posted;
}

export const pay = (world, loan) => post(world, loan, somePayment(world, loan));

export const charge = (world, loan) =>
  post(
    world,
    loan,
    someEvent(world, world.chance.pick(['charge', 'debit']), world.chance.between(1, 100_000)),
  );

export function payOut(world, loan) {
  const payout = somePayout(world, loan);
  return post(world, loan, payout, canPayOut(loan, payout.amount, world.today()));
}

/** Bounces a payment, or cancels a charge or a payout. */
export async function reverse(world, loan) {
  const target = loan.events.length > 0 && world.chance.pick(loan.events.slice(-6));
  if (!target) return undefined;
  const amount = target.amount + (world.chance.oneIn(10) ? 1 : 0);
  const event = {
    ...someEvent(world, target.kind === 'credit' ? 'debit' : 'credit', amount),
    reverses: target.reference,
  };
  const isValid =
    standing(loan, target.kind).includes(target) &&
    amount === target.amount &&
    event.date >= target.date &&
    !(target.kind === 'disbursement' && isBilled(loan, target, world.today()));
  return post(world, loan, event, isValid);
}
