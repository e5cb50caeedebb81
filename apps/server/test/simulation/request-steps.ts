// Each step gives something truthy if it changed the loan, null if it was refused or changed nothing, and
// undefined if the loan had nothing for it to act on.
import assert from 'node:assert/strict';
import { voidRequest } from '../../src/modules/tranches/moves';
import { FIELDS } from '../support/app';
import {
  canApprove,
  canPayOut,
  canSubmit,
  isClaimed,
  limitOf,
  lookalikes,
  moved,
  OPEN,
  plusDays,
  record,
  STAFF_MOVES,
  liveEvents,
} from './model';

const EDITABLE = ['draft', 'returned'];

/** Mostly a request that the step suits; sometimes any. */
function choose({ chance }, loan, statuses) {
  const suited = loan.requests.filter((request) => statuses.includes(request.status));
  const among = suited.length > 0 && chance.oneIn(8) ? loan.requests : suited.slice(-4);
  return among.length > 0 ? chance.pick(among) : undefined;
}

function someFields({ chance, today }, loan) {
  const nearLimit = Math.max(limitOf(loan) + chance.between(-1, 1), 1);
  const share = chance.between(1, loan.terms.sanctioned_amount / chance.pick([4, 20, 10_000]));
  return {
    amount: chance.oneIn(8) ? nearLimit : share,
    needed_by: plusDays(today(), chance.between(-3, 90)),
  };
}

/** Who acts and with which version, and the refusal that this alone would earn. */
function approach({ chance }, request, user, allowed: boolean) {
  const version = request.version - (chance.oneIn(12) ? 1 : 0);
  if (request.status === 'draft' && user !== request.author) return { version, refusal: 404 };
  return { version, refusal: allowed && version === request.version ? null : 409 };
}

function borrowerStep(statuses, act) {
  return async (world, loan) => {
    const request = choose(world, loan, statuses);
    if (!request) return undefined;
    const user = world.chance.oneIn(4) ? world.chance.pick(loan.parties) : request.author;
    const { version, refusal } = approach(world, request, user, statuses.includes(request.status));
    const send = (method, action, body, status = 200) =>
      world.write(
        loan,
        user,
        method,
        `/tranches/${request.id}${action}`,
        { ...body, version },
        refusal ?? status,
      );
    return act({ world, loan, request, send });
  };
}

export async function draft(world, loan) {
  const author = world.chance.pick(loan.parties);
  const fields = someFields(world, loan);
  const drafts = loan.requests.filter((request) => request.status === 'draft');
  if (drafts.length >= 4) {
    await world.write(loan, drafts[0].author, 'delete', `/tranches/${drafts[0].id}`, {}, 200);
    return loan.requests.splice(loan.requests.indexOf(drafts[0]), 1);
  }
  const { id } = await world.write(
    loan,
    author,
    'post',
    `/loans/${loan.id}/tranches`,
    { ...FIELDS, ...fields },
    201,
  );
  return loan.requests.push({ id, author, ...fields, status: 'draft', version: 1, moves: [] });
}

export const edit = borrowerStep(EDITABLE, async ({ world, loan, request, send }) => {
  const fields = someFields(world, loan);
  return (await send('put', '', fields)) && Object.assign(request, fields, { version: request.version + 1 });
});

export const submit = borrowerStep(EDITABLE, async ({ world, loan, request, send }) => {
  const status = canSubmit(loan, request, world.today()) ? 200 : 422;
  const sent = await send('post', '/submit', { declaration: true }, status);
  if (!sent) return null;
  request.number ??= sent.number;
  request.submittedOn ??= world.today();
  assert.equal(sent.number, request.number, 'a resubmit changed the number');
  return moved(request, 'submitted');
});

export const cancel = borrowerStep(
  ['submitted'],
  async ({ request, send }) => (await send('post', '/cancel', {})) && moved(request, 'cancelled'),
);

/** A new UTR with what was really paid, or the UTR of a payout that the loan has, in the other letter case. */
function somePayout({ chance, today, unique }, loan, request, hasRemark: boolean) {
  const payouts = liveEvents(loan, 'disbursement');
  const twin = payouts.find((event) => event.amount === request.amount);
  const known = chance.oneIn(10) ? payouts.at(-1) : chance.oneIn(5) ? undefined : twin;
  const date = plusDays(today(), loan.staysPlain ? 0 : chance.pick([0, 0, 0, -1, -3, -40, 1]));
  const paid = chance.oneIn(2) ? undefined : Math.ceil((request.amount * chance.between(80, 120)) / 100);
  const amount = known?.amount ?? paid ?? request.amount;
  const isExplained = hasRemark || Math.abs(amount - request.amount) * 10 <= request.amount;
  const isWellFormed = isExplained && date <= today() && date >= request.submittedOn;
  const utr = known?.reference.toLowerCase() ?? unique('UTR');
  const event = { kind: 'disbursement', reference: utr, date, amount };
  const isSinceApproval = (other) =>
    !isClaimed(loan, other) &&
    other.date >= request.approvedOn &&
    lookalikes(loan, { ...event, date: other.date }, 'staff').includes(other);
  const hasTwin = lookalikes(loan, event, 'staff').length > 0 || payouts.some(isSinceApproval);
  return {
    known,
    event,
    body: { utr, disbursed_on: date, disbursed_amount: paid },
    isDoubtful: !known && isWellFormed && hasTwin,
    fits: isWellFormed && (known ? !isClaimed(loan, known) : canPayOut(loan, amount, today())),
  };
}

export async function decide(world, loan) {
  const { chance, staff, today } = world;
  const request = choose(world, loan, OPEN);
  if (!request) return undefined;
  const allowed = STAFF_MOVES[request.status] ?? [];
  const anyStatus = chance.pick([...OPEN, 'returned', 'rejected', 'disbursed', 'cancelled']);
  const status = allowed.length === 0 || chance.oneIn(10) ? anyStatus : chance.pick([allowed[0], ...allowed]);
  const { version, refusal } = approach(world, request, staff, allowed.includes(status));
  const hasRemark = !chance.oneIn(5);
  const payout = status === 'disbursed' ? somePayout(world, loan, request, hasRemark) : null;
  const isValid =
    {
      disbursed: payout?.fits,
      approved: canApprove(loan, request, today()),
      returned: hasRemark,
      rejected: hasRemark,
    }[status] ?? true;

  const body = { status, version, remark: hasRemark ? 'See the invoice' : ' ', ...payout?.body };
  const send = (more, expected: number) =>
    world.write(
      loan,
      staff,
      'post',
      `/staff/tranches/${request.id}/status`,
      { ...body, ...more },
      refusal ?? expected,
    );
  if (payout?.isDoubtful) await send({}, 409);
  if (!(await send(payout?.isDoubtful && { same_as: 'new' }, isValid ? 200 : 422))) return null;
  if (status === 'approved') request.approvedOn = today();
  if (payout) request.payout = payout.known ?? record(loan, payout.event, 'staff', today());
  return moved(request, status);
}

export async function voidPayment(world, loan) {
  const request = choose(world, loan, ['approved']);
  if (!request) return undefined;
  const { db, clock } = world.app;
  const attempt = db.transaction((tx) => voidRequest(tx, request.id, 'The wire came back', clock.now()));
  if (request.status === 'approved') return (await attempt) && moved(request, 'rejected');
  await assert.rejects(attempt, { name: 'Refusal' });
  return null;
}

/** An old write again under its key: as it was, or to another address. */
export async function retry({ chance }, loan) {
  if (loan.sent.length === 0) return undefined;
  const { user, method, url, body, headers, status, reply } = chance.pick(
    loan.sent.slice(-chance.pick([1, 50])),
  );
  if (chance.oneIn(4)) {
    const misused = await user.put(
      '/alert-prefs',
      { due_days: [], activity: false, tranche: false },
      headers,
    );
    assert.equal(misused.body.code, 'key_reused');
  } else {
    const again = await user[method](url, body, headers);
    assert.deepEqual([again.status, again.body], [status, reply]);
  }
  return null;
}
