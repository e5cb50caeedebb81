import assert from 'node:assert/strict';
import { buildStatement } from '@edloan/domain';
import { OPERATOR, findLoan } from '../../src/modules/loans/access';
import { factsOf } from '../../src/modules/loans/records';
import {
  balanceOn,
  disbursed,
  limitOf,
  monthInterest,
  openRequests,
  plusDays,
  spend,
  standing,
  total,
} from './model';

const STORED = `
  with told as (select kind, ref_id from alerts where customer_id = any($2) and loan_id = $1)
  select
    (select count(*)::int from account_events where loan_id = $1) as events,
    (select count(*)::int from told where kind = 'activity') as activity_alerts,
    (select count(*)::int from told where kind = 'due_reminder') as reminders,
    array(
      select concat_ws(' ', id, status, version, amount, utr,
        (select string_agg(to_status, '>' order by serial) from tranche_events where tranche_id = tranches.id),
        (select count(*) from told where ref_id = tranches.id))
      from tranches where loan_id = $1 order by serial) as requests,
    (select md5(string_agg(tranches::text, '' order by serial)) from tranches where loan_id = $1) as digest`;

/** Each move has its event and its alerts, and each account event and reminder reached each party once. */
function checkTrail(loan, { digest, ...stored }) {
  const readers = loan.parties.length;
  const describe = ({ id, status, version, amount, utr, moves }) =>
    [id, status, version, amount, utr, moves.join('>'), String(moves.length * readers)]
      .filter(Boolean)
      .join(' ');
  assert.deepEqual(stored, {
    events: loan.events.length,
    activity_alerts: loan.events.length * readers,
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

const printed = (row) =>
  [row.seq, row.due_date, row.amount, row.interest, row.principal, row.closing_balance].join();

function checkSchedule(loan, rows, today) {
  const fallen = loan.seen.rows.filter((row) => row.due_date <= today);
  assert.deepEqual(rows.slice(0, fallen.length).map(printed), fallen.map(printed), 'a fallen-due row moved');
  const payouts = standing(loan, 'disbursement');
  let before = { due_date: '', closing_balance: 0 };
  for (const [index, row] of rows.entries()) {
    const taken = total(
      payouts.filter(({ billedAfter: day }) => day >= before.due_date && day < row.due_date),
    );
    const opening = before.closing_balance + row.joined;
    assert.ok(row.seq === index + 1 && row.due_date > before.due_date, `row ${row.seq} is out of order`);
    assert.ok(
      Math.min(row.amount, row.interest, row.principal, row.closing_balance) >= 0,
      'a negative figure',
    );
    assert.equal(row.closing_balance, opening + taken - row.principal, `row ${row.seq}'s balance`);
    if (row.due_date > today && !taken) {
      assert.equal(row.interest, monthInterest(loan, opening), `row ${row.seq}'s interest`);
    }
    before = row;
  }
  if (loan.closedOn) return assert.equal(rows.length, fallen.length, 'a closed loan has another row');
  assert.ok(rows.length <= loan.terms.tenure_months + loan.prepayments, 'the schedule outruns the tenure');
  assert.equal(
    total(rows),
    disbursed(loan) + total(rows, (row) => row.interest),
    'the rows do not repay the loan',
  );
}

/** Gives the interest that has been asked for and not paid. */
function checkDues(loan, card, rows, today) {
  const { advance, charges, toRows } = spend(loan, rows, today);
  const due = { overdue_amount: 0, next_due: null, advance, unpaid_charges: charges };
  let [billed, principalPaid, interestOwed] = [0, 0, 0];
  for (const row of rows) {
    const coveredBy = (money) => Math.min(Math.max(money - billed, 0), row.amount);
    const [paid, left] = [coveredBy(toRows), row.amount - coveredBy(toRows + advance)];
    billed += row.amount;
    assert.deepEqual([row.seq, row.paid_amount, row.left_to_pay], [row.seq, paid, left]);
    if (row.amount > 0)
      assert.equal(row.status, paid === row.amount ? 'paid' : row.due_date < today ? 'overdue' : 'due');
    if (row.due_date < today) due.overdue_amount += left;
    else if (left > 0) due.next_due ??= { due_date: row.due_date, amount: left };
    principalPaid += Math.max(paid - (row.amount - row.principal), 0);
    if (row.due_date <= today) interestOwed += Math.max(row.amount - row.principal - paid, 0);
  }
  const { overdue_amount, next_due, unpaid_charges } = card;
  assert.deepEqual({ overdue_amount, next_due, advance: card.advance, unpaid_charges }, due);
  assert.equal(card.outstanding_principal, disbursed(loan) + card.deferred_joined - principalPaid);
  return interestOwed;
}

function checkStatement(loan, account, rows, period) {
  const { opening, closing, totals } = buildStatement(account, period);
  const expected = [plusDays(period.period_from, -1), period.period_to].map((day) =>
    balanceOn(loan, rows, day),
  );
  assert.deepEqual([opening, closing], expected, `the statement from ${period.period_from}`);
  const { credit, ...owed } = totals;
  assert.equal(closing, opening + total(Object.values(owed), Number) - credit);
  return closing;
}

/** Makes the check that follows every step, which leaves what it saw in `loan.seen`. */
export function checker({ app, chance, today }) {
  return async (loan) => {
    const [day, reader] = [today(), chance.pick(loan.parties)];
    const partyIds = loan.parties.map(({ id }) => id);
    const [dashboard, schedule, record, stored] = await Promise.all([
      reader.get('/loans'),
      reader.get(`/loans/${loan.id}/instalments`),
      findLoan(app.db, OPERATOR, loan.id),
      app.db.$client.query({ name: 'stored', text: STORED, values: [loan.id, partyIds] }),
    ]);
    assert.deepEqual([dashboard.status, schedule.status], [200, 200]);
    const [[card], rows, [trail]] = [dashboard.body.items, schedule.body.items, stored.rows];

    checkTrail(loan, trail);
    checkLimit(loan, card);
    checkSchedule(loan, rows, day);
    const period = { period_from: plusDays(day, -chance.between(0, 364)), period_to: day };
    const closing = checkStatement(loan, factsOf(record), rows, period);
    if (loan.closedOn) {
      assert.deepEqual([card.outstanding_principal, card.overdue_amount, card.next_due], [0, 0, null]);
    } else {
      const owed = checkDues(loan, card, rows, day) + card.deferred_interest + card.unpaid_charges;
      assert.equal(closing, card.outstanding_principal + owed - card.advance, 'statement against dashboard');
    }
    const digest = JSON.stringify([{ ...record, remind_at: null, remind_planned_at: null }, trail.digest]);
    loan.seen = { rows, maturity: card.maturity_date, digest, card };
  };
}
