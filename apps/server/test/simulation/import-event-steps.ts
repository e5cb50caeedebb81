// These answer as the steps in request-steps.ts do.
import assert from 'node:assert/strict';
import {
  approved,
  canPayOut,
  isClaimed,
  lookalikes,
  moved,
  plusDays,
  record,
  liveEvents,
  takeOver,
} from './model';
import { runImport } from './run-import';
import { someCancellation, someChargeOrWaiver, somePayment, somePayout, somePrepayment } from './some-events';

async function load(world, loan, event, outcome: 'loads' | 'held' | 'refused') {
  const { problems } = await runImport(world, loan, { events: [event] });
  const got = problems.length === 0 ? 'loads' : /same money/.test(problems[0]) ? 'held' : 'refused';
  assert.equal(got, outcome, `the import of ${JSON.stringify(event)} said: ${problems}`);
  return got === 'loads';
}

function complete(request, payout) {
  request.payout = payout;
  return moved(request, 'disbursed');
}

/** A payout that names no request completes the one Approved request of exactly its amount. */
function completeIfAwaited(loan, event) {
  const fits = ({ amount, approvedOn }) => amount === event.amount && approvedOn <= event.date;
  const waiting = event.kind === 'disbursement' && !isClaimed(loan, event) ? approved(loan).filter(fits) : [];
  return waiting.length === 1 ? complete(waiting[0], event) : event;
}

function importStep(someEvent) {
  return async (world, loan) => {
    // A bare loan's first import is its history, which raises no alerts.
    const told = loan.events.length > 0 && someEvent(world, loan, 'import');
    if (!told) return undefined;
    const { isValid = true, ...event } = told;
    const isDoubtful = lookalikes(loan, event, 'import').length > 0;
    if (isDoubtful) await load(world, loan, event, 'held');
    const answered = { ...event, same_as: isDoubtful ? 'new' : null };
    if (!(await load(world, loan, answered, isValid ? 'loads' : 'refused'))) return null;
    return completeIfAwaited(loan, record(loan, event, 'import', world.today()));
  };
}

export const importPayment = importStep(somePayment);
export const importChargeOrWaiver = importStep(someChargeOrWaiver);
export const importPayout = importStep(somePayout);
export const importPrepayment = importStep(somePrepayment);
export const importCancellation = importStep(someCancellation);

/** The file pays an Approved request by its number, at what the fee came to. */
export async function importRequestPayout(world, loan) {
  const [request] = approved(loan);
  if (!request || loan.events.length === 0 || loan.closedOn) return undefined;
  const amount = Math.ceil((request.amount * world.chance.between(80, 110)) / 100);
  const event = { kind: 'disbursement', reference: world.unique('UTR'), date: world.today(), amount };
  const outcome = canPayOut(loan, amount, event.date) ? 'loads' : 'refused';
  if (!(await load(world, loan, { ...event, request: request.number }, outcome))) return null;
  return complete(request, record(loan, event, 'import', world.today()));
}

/** The file brings what staff have entered, a little different: under the same reference, or under the bank's. */
export async function importStaffEntry(world, loan) {
  const { chance, today } = world;
  const entry = liveEvents(loan, 'credit', 'charge', 'disbursement').findLast(
    ({ source, wasRestored }) => source === 'staff' && !wasRestored,
  );
  if (!entry || loan.closedOn) return undefined;
  const isPayout = entry.kind === 'disbursement';
  const date = [plusDays(entry.date, chance.between(-2, 2)), today()].sort()[0];
  if (isPayout && !canPayOut(loan, 0, date)) return undefined;
  const told = {
    kind: entry.kind,
    date,
    // A lender does not restate a payout that its own rows may show.
    amount:
      isPayout && !loan.hasLenderRows
        ? Math.ceil((entry.amount * chance.between(97, 100)) / 100)
        : entry.amount,
    reference: chance.oneIn(2) ? entry.reference : world.unique('BANK'),
  };
  const isRenamed = told.reference !== entry.reference;
  if (isRenamed) await load(world, loan, told, 'held');
  await load(world, loan, { ...told, same_as: isRenamed ? entry.reference : null }, 'loads');
  takeOver(loan, entry, told);
  return completeIfAwaited(loan, entry);
}
