// These answer as the steps in request-steps.ts do.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { importBook } from '../../src/modules/import/import-book';
import { canPayOut, disbursed, monthInterest, plusDays, record, standing, total } from './model';
import { someEvent, somePayment, somePayout } from './some-events';
import { MODES, RATES } from './world';

const inRupees = (row, columns) =>
  Object.fromEntries(columns.map((name) => [name, row[name] === null ? null : (row[name] / 100).toFixed(2)]));

/** Imports the loan's row, with its recent events over again as a lender's export would hold them. */
async function runImport({ app, folder }, loan, change) {
  const { terms = loan.terms, closed = loan.closedOn, events = [], rows = [] } = change;
  const files = {
    loans: [
      {
        customer_id: loan.parties[0].customerId,
        product: 'student_international',
        security: 'unsecured',
        status: closed ? 'closed' : 'active',
        ...terms,
        ...inRupees(terms, ['sanctioned_amount', 'partial_amount']),
      },
    ],
    events: [...loan.events.slice(-3), ...events].map(({ reference, kind, date, reverses, ...event }) => {
      return { reference, kind, date, reverses, ...inRupees(event, ['amount']) };
    }),
    instalments: rows.map(({ due_date, ...row }, index) => {
      return {
        seq: index + 1,
        due_date,
        ...inRupees(row, ['amount', 'interest', 'principal', 'closing_balance']),
      };
    }),
  };
  const problems = [];
  const options = { onProblem: ({ cause }) => problems.push(cause) };
  for (const [kind, lines] of Object.entries(files)) {
    if (lines.length === 0) continue;
    const body = lines.map((line) => [loan.number, ...Object.values(line)]);
    options[kind] = path.join(folder, `${kind}.csv`);
    writeFileSync(options[kind], [['loan_number', ...Object.keys(lines[0])], ...body].join('\n'));
  }
  await importBook({ pool: app.db.$client }, app.clock, options);
  return problems;
}

function importStep(plan) {
  return async (world, loan) => {
    const change = plan(world, loan);
    if (!change) return undefined;
    const { isValid = true, terms, closed, events = [], rows } = change;
    const problems = await runImport(world, loan, change);
    assert.equal(problems.length === 0, isValid, `the import of ${JSON.stringify(change)} said: ${problems}`);
    if (!isValid || Object.keys(change).length === 0) return null;
    for (const event of events) record(loan, event, world.today());
    if (terms) loan.terms = terms;
    if (closed !== undefined) loan.closedOn = closed ? world.today() : null;
    if (rows) loan.prepayments++;
    return change;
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

/** A new tenure, mode and study period, always leaving some EMIs. */
export const importRestructuring = importStep(({ chance, today }, loan) => {
  const moratorium_end = plusDays(today(), chance.between(-60, 120));
  if (!loan.seen.maturity || loan.seen.maturity < plusDays(moratorium_end, 200)) return undefined;
  const tenure_months = loan.terms.tenure_months + chance.between(-1, 6);
  const study = {
    repayment_mode: chance.pick(MODES),
    moratorium_end,
    partial_amount: chance.pick([10, 2000]) * 100,
  };
  return { terms: { ...loan.terms, tenure_months, ...study } };
});

export const importEvents = importStep((world, loan) => {
  // A bare loan's first import is its history, which raises no alerts.
  if (loan.events.length === 0) return undefined;
  const payout = somePayout(world, loan);
  return {
    events: [somePayment(world, loan), payout],
    isValid: canPayOut(loan, payout.amount, world.today()),
  };
});

/** The lender's own rows: those fallen due, a prepayment today with its credit, and the rest in equal parts. */
export const importPrepayment = importStep((world, loan) => {
  const today = world.today();
  const rows = loan.seen.rows.filter((row) => row.due_date <= today);
  const ahead = loan.seen.rows.slice(rows.length);
  const last = rows.at(-1);
  const isPlain =
    total(rows, (row) => row.interest + row.principal - row.amount) === 0 &&
    standing(loan, 'disbursement').every((payout) => payout.billedAfter < last?.due_date);
  if (!last || !isPlain || ahead.length === 0 || last.due_date === today) return undefined;

  let balance = last.closing_balance;
  const repay = (due_date, principal, interest) =>
    rows.push({
      due_date,
      principal,
      interest,
      amount: principal + interest,
      closing_balance: (balance -= principal),
    });
  const prepaid = world.chance.between(1, Math.ceil(balance / 2));
  repay(today, prepaid, 0);
  for (const [index, { due_date }] of ahead.entries()) {
    repay(due_date, Math.ceil(balance / (ahead.length - index)), monthInterest(loan, balance));
  }
  return { rows, events: [{ ...someEvent(world, 'credit', prepaid), date: today }] };
});

export const importClosing = importStep(({ chance, today }, loan) => {
  if (loan.closedOn) return chance.oneIn(2) ? { closed: false } : undefined;
  const isOver = loan.seen.maturity < today() || chance.oneIn(5);
  return loan.seen.rows.length > 0 && isOver ? { closed: true } : undefined;
});
