// These answer as the steps in request-steps.ts do.
import assert from 'node:assert/strict';
import { surplusOf } from './check-schedule';
import {
  addReset,
  disbursed,
  LONG_AGO,
  MOVEMENTS,
  notYetDue,
  plusDays,
  rateOn,
  record,
  reshape,
  liveEvents,
} from './model';
import { runImport } from './run-import';
import { MODES } from './world';

/** `plan` gives the night's files, and `onLoaded`, which brings the model up to date once they have loaded. */
function importStep(plan) {
  return async (world, loan) => {
    const planned = plan(world, loan);
    if (!planned) return undefined;
    const { isValid = true, differences = 0, onLoaded, ...night } = planned;
    const result = await runImport(world, loan, night);
    const said = `the import of ${JSON.stringify(night)} said: ${result.problems}`;
    assert.deepEqual([result.refused === 0, result.differences], [isValid, differences], said);
    if (!isValid || !onLoaded) return null;
    loan.terms = night.terms ?? loan.terms;
    onLoaded();
    return night;
  };
}

/** One that the loan has never had, so that the loans file cannot be taken to be repeating it. */
function newRate(world, loan) {
  const rate = world.chance.between(1001, 2499);
  const isKnown = loan.resets.some((reset) => reset.rate === rate);
  return isKnown || rate === Math.round(loan.firstTerms.annual_rate * 100) ? newRate(world, loan) : rate;
}

const latestTenure = (loan) =>
  Math.max(loan.terms.tenure_months, ...loan.resets.map(({ months = 0 }) => months));

export const importAgain = importStep(() => ({}));

/** The loans file alone says so, and it applies from the first row not yet due. */
export const importTerms = importStep((world, loan) => {
  const { chance, today } = world;
  if (loan.closedOn) return undefined;
  const does = chance.pick(['rate', 'rate', loan.staysPlain ? 'rate' : 'due day', 'sanction']);
  if (does === 'sanction') {
    const sanctioned_amount = chance.between(5, 15) * 2000 * Math.ceil(loan.terms.sanctioned_amount / 20_000);
    return {
      terms: { ...loan.terms, sanctioned_amount },
      isValid: sanctioned_amount >= disbursed(loan),
      onLoaded() {},
    };
  }
  if (does === 'due day') {
    return {
      terms: { ...loan.terms, due_day: chance.between(1, 31) },
      onLoaded: () => (loan.isPlain = false),
    };
  }
  const rate = newRate(world, loan);
  const monthly = loan.seen.rows.filter(({ kind }) => kind !== 'prepayment');
  const since = [
    ...monthly.map((row) => row.due_date),
    ...loan.resets.flatMap((reset) => (reset.rate ? reset.from : [])),
  ];
  const from = [LONG_AGO, ...since.filter((day) => day <= today())].sort().at(-1);
  return {
    terms: { ...loan.terms, annual_rate: String(rate / 100) },
    onLoaded: () => addReset(loan, { from, rate }, today()),
  };
});

/** A new tenure, mode and study period in the loans file, always leaving some EMIs. */
export const importRestructuring = importStep(({ chance, today }, loan) => {
  const moratorium_end = plusDays(today(), chance.between(-60, 120));
  const hasRoom = loan.seen.maturity && loan.seen.maturity > plusDays(moratorium_end, 200);
  if (loan.closedOn || loan.staysPlain || !hasRoom) return undefined;
  const terms = {
    ...loan.terms,
    tenure_months: latestTenure(loan) + chance.between(0, 6),
    repayment_mode: chance.pick(MODES),
    moratorium_end,
    partial_amount: chance.pick([10, 2000]) * 100,
  };
  return { terms, onLoaded: () => (loan.isPlain = false) };
});

/** A dated change, in the past or the future: a rate, a longer tenure or the lender's own EMI. */
export const importChange = importStep((world, loan) => {
  const { chance, today } = world;
  const from = plusDays(today(), chance.pick([0, chance.between(-70, 40)]));
  const { maturity, card } = loan.seen;
  if (loan.closedOn || !maturity || loan.resets.some((reset) => reset.from === from)) return undefined;
  const isLatest = maturity > plusDays(from, 70) && loan.resets.every((reset) => reset.from < from);
  const reset = chance.pick([
    { rate: newRate(world, loan) },
    { rate: newRate(world, loan) },
    isLatest && { months: latestTenure(loan) + chance.between(1, 6) },
    card.emi && { emi: Math.ceil((card.emi * chance.between(90, 130)) / 10_000) * 100 },
  ]);
  if (!reset) return undefined;
  const { rate, months, emi } = reset;
  return {
    changes: [{ effective_from: from, annual_rate: rate && rate / 100, tenure_months: months, emi }],
    onLoaded: () => addReset(loan, { from, ...reset }, today()),
  };
});

/**
 * The lender's own rows: those fallen due, and the rest in equal parts of principal. They show a prepayment of today,
 * as a row of its own that a credit pays, or as a fall in the balance.
 */
export const importRows = importStep(({ chance, today, unique }, loan) => {
  const day = today();
  const rows = loan.seen.rows.filter((row) => row.due_date <= day);
  const ahead = loan.seen.rows.slice(rows.length);
  const last = rows.at(-1);
  const isPlain =
    surplusOf(loan, loan.seen.rows) === 0 &&
    loan.seen.rows.every((row) => row.deferred === 0 && row.amount > 0) &&
    ahead.every((row) => row.kind === 'emi') &&
    liveEvents(loan, ...MOVEMENTS).every(({ billedAfter }) => billedAfter < last?.due_date);
  const isQuiet =
    !loan.closedOn &&
    !loan.staysPlain &&
    !loan.hasLenderBalance &&
    loan.resets.every(({ from }) => from < last?.due_date);
  let balance = notYetDue(loan, day);
  if (!last || !isPlain || !isQuiet || last.due_date === day || balance < 100_000) return undefined;

  const amount = chance.between(1000, balance / 2);
  const kind = chance.pick(['credit', 'prepayment']);
  const print = (due_date, principal, interest) => {
    const printed = { due_date, principal, interest, amount: principal + interest };
    rows.push({ ...printed, seq: rows.length + 1, closing_balance: (balance -= principal) });
  };
  if (kind === 'credit') print(day, amount, 0);
  else balance -= amount;
  for (const [index, { due_date }] of ahead.entries()) {
    print(
      due_date,
      Math.ceil(balance / (ahead.length - index)),
      Math.ceil((balance * rateOn(loan, day)) / 120_000),
    );
  }
  const event = { kind, amount, date: day, reference: unique('REF'), same_as: 'new' };
  return {
    rows,
    events: [event],
    onLoaded() {
      record(loan, event, 'import', day);
      Object.assign(loan, { isPlain: false, hasLenderRows: true });
    },
  };
});

/** The lender's balance for today: ours to within ₹10, or with one figure further off. */
export const importBalance = importStep(({ chance, today }, loan) => {
  const { card, rows } = loan.seen;
  const day = today();
  if (loan.closedOn || notYetDue(loan, day) < 500_000) return undefined;
  const dueToday = rows.find((row) => row.due_date === day)?.left_to_pay ?? 0;
  const { outstanding_principal, unpaid_charges, advance } = card;
  const balance = {
    as_of: day,
    outstanding_principal,
    overdue_amount: card.overdue_amount + dueToday,
    unpaid_charges,
    advance,
  };
  const figure = chance.pick([
    'outstanding_principal',
    'outstanding_principal',
    'unpaid_charges',
    'overdue_amount',
  ]);
  if (loan.staysPlain || chance.oneIn(3))
    return { balance: { ...balance, [figure]: balance[figure] + chance.between(0, 1000) } };

  const sign = { outstanding_principal: chance.pick([1, -1]), unpaid_charges: 1, overdue_amount: -1 }[figure];
  const theirs = { ...balance, [figure]: balance[figure] + sign * chance.between(1001, 200_000) };
  if (theirs[figure] < 0) return undefined;
  return {
    balance: theirs,
    differences: 1,
    onLoaded() {
      Object.assign(loan, { isPlain: false, hasLenderBalance: true, balanceToShow: theirs });
      reshape(loan, day);
    },
  };
});

export const importClosing = importStep(({ chance, today }, loan) => {
  const turn = (closedOn) => () => {
    loan.closedOn = closedOn;
    reshape(loan, LONG_AGO);
  };
  if (loan.closedOn) return chance.oneIn(3) ? { closed: false, onLoaded: turn(null) } : undefined;
  const isOver = loan.seen.maturity < today() || chance.oneIn(4);
  return loan.seen.rows.length > 0 && isOver ? { closed: true, onLoaded: turn(today()) } : undefined;
});
