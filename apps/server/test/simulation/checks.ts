import assert from 'node:assert/strict';
import { buildStatement } from '@edloan/domain';
import { OPERATOR, findLoan } from '../../src/modules/loans/access';
import { factsOf } from '../../src/modules/loans/records';
import { booksOn } from '../lender/books';
import { checkSchedule, surplusOf } from './check-schedule';
import {
  balanceOn,
  disbursed,
  limitOf,
  LONG_AGO,
  openRequests,
  plusDays,
  rateOn,
  liveEvents,
  total,
} from './model';

const STORED = `
  with told as (select kind, title, ref_id from alerts where customer_id = any($2) and loan_id = $1)
  select
    (select count(*)::int from account_events where loan_id = $1) as events,
    (select count(*)::int from told where kind = 'activity' and title not like 'New %') as event_alerts,
    (select count(*)::int from told where title = 'New interest rate') as rate_alerts,
    (select count(*)::int from told where kind = 'due_reminder') as reminders,
    array(
      select concat_ws(' ', id, status, version, amount,
        (select reference from account_events where loan_id = $1 and coalesce(replaces, position) = payout_entry
          order by position desc limit 1),
        (select string_agg(to_status, '>' order by serial) from tranche_events where tranche_id = tranches.id),
        (select count(*) from told where ref_id = tranches.id))
      from tranches where loan_id = $1 order by serial) as requests,
    (select md5(string_agg(tranches::text, '' order by serial)) from tranches where loan_id = $1) as digest`;

/** Each move has its event and its alerts, and each account event and reminder reached each party once. */
function checkTrail(loan, { digest, ...stored }) {
  const readers = loan.parties.length;
  const describe = ({ id, status, version, amount, payout, moves }) =>
    [id, status, version, amount, payout?.reference, moves.join('>'), String(moves.length * readers)]
      .filter(Boolean)
      .join(' ');
  assert.deepEqual(stored, {
    events: loan.events.length + loan.takeovers,
    event_alerts: loan.alerts.events * readers,
    rate_alerts: loan.alerts.rates * readers,
    reminders: loan.reminders.size * readers,
    requests: loan.requests.map(describe),
  });
}

function checkLimit(loan, card) {
  const ids = (requests) => requests.map(({ id }) => id).sort();
  assert.deepEqual(ids(card.open_requests), ids(openRequests(loan)));
  assert.ok(card.open_requests.length <= 3, 'more than three requests are open');
  assert.ok(card.disbursed_amount <= card.sanctioned_amount, 'more is paid out than was sanctioned');
  assert.deepEqual(
    [card.status, card.disbursed_amount, card.available_limit],
    [loan.closedOn ? 'closed' : disbursed(loan) ? 'active' : 'sanctioned', disbursed(loan), limitOf(loan)],
  );
}

/** Replays the loan's events over its rows in the stand-in lender's books. */
function checkBooks(loan, card, rows, today) {
  const bills = rows.map((row, index) => ({
    principal: row.principal,
    deferred: row.deferred,
    due: row.due_date,
    interest: row.amount - row.principal,
    capitalised: rows[index + 1]?.joined ?? 0,
  }));
  const postings = liveEvents(loan, 'disbursement', 'prepayment', 'credit', 'debit', 'charge', 'waiver').map(
    ({ kind, date, amount }) => ({ kind: kind === 'debit' ? 'charge' : kind, date, amount }),
  );
  const { principal, overdue, charges, advance, deferred, nextDue } = booksOn(today, bills, postings);
  assert.deepEqual(
    [
      card.outstanding_principal,
      card.overdue_amount,
      card.unpaid_charges,
      card.advance,
      card.deferred_interest,
      card.next_due,
    ],
    [principal, overdue, charges, advance, deferred, nextDue],
  );
}

function checkLenderBalance({ as_of, ...theirs }, card, rows) {
  const overdue_amount = total(
    rows.filter((row) => row.due_date <= as_of),
    (row) => row.left_to_pay,
  );
  const { outstanding_principal, unpaid_charges, advance } = card;
  const ours = { outstanding_principal, overdue_amount, unpaid_charges, advance };
  for (const [name, figure] of Object.entries(theirs))
    assert.ok(
      Math.abs(ours[name] - figure) <= 1000,
      `${name} is ${ours[name]}, and the lender's is ${figure}`,
    );
}

/** The schedule's progress must add up to the dashboard. Gives the interest that has been asked for and not paid. */
function checkProgress(card, rows, today) {
  const due = { overdue_amount: 0, next_due: null };
  let [advance, interestOwed, isBehind] = [card.advance, 0, false];
  for (const { seq, due_date, amount, principal, paid_amount, left_to_pay, status } of rows) {
    assert.ok(!(isBehind && paid_amount > 0), `row ${seq} is paid before an earlier one`);
    isBehind ||= paid_amount < amount;
    const ahead = due_date < today ? 0 : Math.min(advance, amount - paid_amount);
    advance -= ahead;
    assert.equal(left_to_pay, amount - paid_amount - ahead, `what is left of row ${seq}`);
    if (amount > 0)
      assert.equal(status, paid_amount === amount ? 'paid' : due_date < today ? 'overdue' : 'due');
    if (due_date < today) due.overdue_amount += left_to_pay;
    else if (left_to_pay > 0) due.next_due ??= { due_date, amount: left_to_pay };
    if (due_date <= today) interestOwed += Math.max(amount - principal - paid_amount, 0);
  }
  assert.deepEqual({ overdue_amount: card.overdue_amount, next_due: card.next_due }, due);
  return interestOwed;
}

function checkStatement(loan, record, rows, period) {
  const facts = factsOf(record);
  const { opening, closing, totals } = buildStatement(facts, period);
  const whole = loan.hasLenderBalance
    ? buildStatement(facts, { ...period, period_from: LONG_AGO }).lines
    : [];
  const expected = [plusDays(period.period_from, -1), period.period_to].map((day) => {
    const adjustments = whole.filter(({ kind, date }) => kind === 'adjustment' && date <= day);
    const isOver = record.closed_on && day >= record.closed_on;
    return isOver ? 0 : balanceOn(loan, rows, day) + total(adjustments, ({ change }) => change);
  });
  assert.deepEqual([opening, closing], expected, `the statement from ${period.period_from}`);
  assert.equal(closing, opening + total(Object.values(totals), Number));
  return closing;
}

function checkClosed(loan, card, rows, closedOn) {
  const { outstanding_principal, overdue_amount, unpaid_charges, payoff_amount, next_due } = card;
  assert.deepEqual(
    [outstanding_principal, overdue_amount, unpaid_charges, payoff_amount, next_due],
    [0, 0, 0, 0, null],
  );
  const days = [
    loan.closedOn,
    ...liveEvents(loan, 'credit', 'prepayment', 'disbursement').map(({ date }) => date),
  ];
  assert.ok(days.includes(closedOn) && closedOn <= loan.closedOn, `it closed on ${closedOn}`);
  for (const { due_date, status } of rows)
    assert.ok(due_date <= closedOn && ['paid', 'settled'].includes(status));
}

/** Gives `checkSchedule`'s answer. */
function checkFigures({ chance, today }, loan, { card, rows, record }) {
  const day = today();
  const wasCompared = checkSchedule(loan, rows, day);
  assert.equal(Math.round(card.annual_rate * 100), rateOn(loan, day), 'the rate in force');
  const period = { period_from: plusDays(day, -chance.between(0, 364)), period_to: day };
  const closing = checkStatement(loan, record, rows, period);
  if (loan.closedOn) {
    checkClosed(loan, card, rows, record.closed_on);
    return wasCompared;
  }
  if (loan.balanceToShow) checkLenderBalance(loan.balanceToShow, card, rows);
  if (!loan.hasLenderBalance && surplusOf(loan, rows) === 0) checkBooks(loan, card, rows, day);
  const owed = checkProgress(card, rows, day) + card.deferred_interest + card.unpaid_charges;
  assert.equal(closing, card.outstanding_principal + owed - card.advance, 'statement against dashboard');
  assert.ok(card.payoff_amount >= closing, 'the payoff is less than the statement');
  return wasCompared;
}

/** The check that follows every step. It leaves what it saw in `loan.seen`, and gives `checkSchedule`'s answer. */
export async function check(world, loan) {
  const { app, chance, today } = world;
  const reader = chance.pick(loan.parties);
  const partyIds = loan.parties.map(({ id }) => id);
  const [dashboard, record, stored] = await Promise.all([
    reader.get('/loans'),
    findLoan(app.db, OPERATOR, loan.id),
    app.db.$client.query({ name: 'stored', text: STORED, values: [loan.id, partyIds] }),
  ]);
  const [[card], [trail]] = [dashboard.body.items, stored.rows];
  checkTrail(loan, trail);
  checkLimit(loan, card);

  // The figures follow from the facts and the day, and most steps move neither.
  const basis = JSON.stringify([today(), factsOf(record)]);
  const isNew = basis !== loan.seen.basis || loan.reshapedFrom !== null;
  const rows = isNew ? (await reader.get(`/loans/${loan.id}/instalments`)).body.items : loan.seen.rows;
  const wasCompared = isNew && checkFigures(world, loan, { card, rows, record });

  const { remind_at, remind_planned_at, payments_counted_to, book_counted_to, ...lasting } = record;
  const digest = JSON.stringify([lasting, trail.digest]);
  const seen = { rows, maturity: card.maturity_date, digest, basis, card };
  Object.assign(loan, { seen, reshapedFrom: null, mayRaiseRows: false, balanceToShow: null });
  return wasCompared;
}
