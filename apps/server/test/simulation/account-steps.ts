// These answer as the steps in request-steps.ts do.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { importBook } from '../../src/modules/import/import-book';
import { canPayOut, disbursed, isBilled, openRequests, plusDays, record, standing } from './model';
import { RATES } from './world';

function someEvent({ chance, today, unique }, kind, amount) {
  return {
    kind,
    amount,
    reference: unique('REF'),
    date: plusDays(today(), chance.pick([0, 0, 0, -1, -9, -45])),
  };
}

function somePayment(world, { seen: { card } }) {
  const due = card.overdue_amount + (card.next_due?.amount ?? 0) || 100;
  const amount = world.chance.pick([due, due, due + card.unpaid_charges, world.chance.between(1, 2 * due)]);
  return someEvent(world, 'credit', amount);
}

/** Often for an open request's amount, as when the lender's system reports a payout before the queue does. */
function somePayout(world, loan) {
  const request = world.chance.oneIn(2) ? openRequests(loan).at(-1) : undefined;
  return someEvent(
    world,
    'disbursement',
    request?.amount ?? world.chance.between(1, loan.terms.sanctioned_amount / 5),
  );
}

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

const rupees = (paise) => (paise === null ? null : (paise / 100).toFixed(2));

/** Imports the loan's row, with its recent events over again as a lender's export would hold them. */
async function runImport({ app, folder }, loan, { terms = loan.terms, closed = loan.closedOn, events = [] }) {
  const files = {
    loans: [
      {
        loan_number: loan.number,
        customer_id: loan.parties[0].customerId,
        product: 'student_international',
        security: 'unsecured',
        ...terms,
        sanctioned_amount: rupees(terms.sanctioned_amount),
        partial_amount: rupees(terms.partial_amount),
        status: closed ? 'closed' : 'active',
      },
    ],
    events: [...loan.events.slice(-3), ...events].map(({ reference, kind, date, amount, reverses }) => {
      return { loan_number: loan.number, reference, kind, date, amount: rupees(amount), reverses };
    }),
  };
  const problems = [];
  const options = { onProblem: ({ cause }) => problems.push(cause) };
  for (const [kind, rows] of Object.entries(files)) {
    if (rows.length === 0) continue;
    options[kind] = path.join(folder, `${kind}.csv`);
    writeFileSync(options[kind], [Object.keys(rows[0]), ...rows.map(Object.values)].join('\n'));
  }
  await importBook({ pool: app.db.$client }, app.clock, options);
  return problems;
}

function importStep(plan) {
  return async (world, loan) => {
    const change = plan(world, loan);
    if (!change) return undefined;
    const { isValid = true, terms, closed, events = [] } = change;
    const problems = await runImport(world, loan, change);
    assert.equal(problems.length === 0, isValid, `the import of ${JSON.stringify(change)} said: ${problems}`);
    if (!isValid || !(terms || closed || events.length > 0)) return null;
    for (const event of events) record(loan, event, world.today());
    return Object.assign(loan, terms && { terms }, closed && { closedOn: world.today() });
  };
}

export const importAgain = importStep(() => ({}));

export const importTerms = importStep(({ chance }, loan) => {
  const change = chance.pick([
    { annual_rate: chance.pick(RATES) },
    { annual_rate: chance.pick(RATES) },
    { due_day: chance.between(1, 31) },
    { sanctioned_amount: chance.between(5, 15) * 2000 * Math.ceil(loan.terms.sanctioned_amount / 20_000) },
  ]);
  const terms = { ...loan.terms, ...change };
  return { terms, isValid: terms.sanctioned_amount >= disbursed(loan) };
});

export const importEvents = importStep((world, loan) => {
  // A bare loan's first import is its history, which raises no alerts.
  if (loan.events.length === 0) return undefined;
  const payout = somePayout(world, loan);
  const events = [somePayment(world, loan), payout];
  return { events, isValid: canPayOut(loan, payout.amount, world.today()) };
});

export const importClosing = importStep(({ chance, today }, loan) => {
  const isOver = loan.seen.maturity < today() || chance.oneIn(5);
  return !loan.closedOn && loan.seen.rows.length > 0 && isOver ? { closed: true } : undefined;
});
