// These answer as the steps in request-steps.ts do.
import assert from 'node:assert/strict';
import { lookalikes, MOVEMENTS, record } from './model';
import { someCancellation, someChargeOrWaiver, somePayment, somePayout, somePrepayment } from './some-events';

const send = (world, loan, event, status: number) =>
  world.write(loan, world.staff, 'post', '/staff/account-events', { loan_id: loan.id, ...event }, status);

function staffStep(someEvent) {
  return async (world, loan) => {
    const told = someEvent(world, loan, 'staff');
    if (!told || (loan.staysPlain && MOVEMENTS.includes(told.kind) && told.date < world.today()))
      return undefined;
    const { isValid = true, ...event } = told;
    const isDoubtful = lookalikes(loan, event, 'staff').length > 0;
    if (isDoubtful) await send(world, loan, event, 409);
    const answered = { ...event, same_as: isDoubtful ? 'new' : undefined };
    if (!(await send(world, loan, answered, isValid && !loan.closedOn ? 201 : 422))) return null;
    return record(loan, event, 'staff', world.today());
  };
}

export const pay = staffStep(somePayment);
export const chargeOrWaive = staffStep(someChargeOrWaiver);
export const payOut = staffStep(somePayout);
export const prepay = staffStep(somePrepayment);
export const reverse = staffStep(someCancellation);

/** Staff key in what the loan already has: under its own reference, or under another and then own up to it. */
export async function enterAgain(world, loan) {
  const known = loan.events.findLast((event) => !event.target && !event.cancelledBy);
  if (!known) return undefined;
  const { kind, date, amount, reference } = known;
  let again = { kind, date, amount, reference };
  if (known.source === 'import' && world.chance.oneIn(2)) {
    again = { ...again, reference: world.unique('SLIP') };
    await send(world, loan, again, 409);
    again.same_as = reference;
  }
  assert.equal((await send(world, loan, again, 201)).repeat, true);
  return null;
}
