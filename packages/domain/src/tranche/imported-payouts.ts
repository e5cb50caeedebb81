import type { Amended } from '../loan/amend/amend-loan';
import { NOT_THE_SAME, type Note, type ToldEvent } from '../loan/amend/amendment';
import { describeKnown, looksAlike } from '../loan/amend/same-money';
import { referenceKey, type LoanEvent } from '../loan/facts/events';
import { journalOf, type Journal } from '../loan/facts/journal';
import { compareDays, type Day } from '../money/days';
import type { Paise } from '../money/money';
import { findPayout, mayHavePaid, payoutOf, unclaimedPayouts, type PaidBy } from './payouts';
import { parseRequestNumber } from './request-number';
import { TRANCHE_STATUS_NAMES, type TrancheStatus } from './tranche-moves';

/** A row of the events file. `request` is its cell as it was written. */
export type ImportedEvent = ToldEvent & { request?: string | null };

export interface MatchableRequest extends PaidBy {
  number: string;
  status: TrancheStatus;
  amount: Paise;
  approved_on: Day | null;
}

export interface Completion<Tranche extends MatchableRequest = MatchableRequest> {
  tranche: Tranche;
  payout_entry: number;
}

/** The file's payouts, earliest first, each with its place among the rows. */
const payoutRows = (told: readonly ImportedEvent[]) =>
  told
    .flatMap((row, place) => (row.kind === 'disbursement' ? { row, place } : []))
    .sort((a, b) => compareDays(a.row.date, b.row.date));

function namedBy<Tranche extends MatchableRequest>({ request }: ImportedEvent, requests: readonly Tranche[]) {
  const number = request && parseRequestNumber(request);
  return requests.find((tranche) => tranche.number === number);
}

const isSameReference = (a: string | null | undefined, b: string) =>
  referenceKey(a ?? '') === referenceKey(b);

/** The payout that staff entered for a request, while it counts and the file has not yet restated it. */
function enteredPayout(tranche: PaidBy, journal: Journal): LoanEvent | undefined {
  const { payout, cancellation } = payoutOf(tranche, journal) ?? {};
  return payout?.source === 'staff' && !cancellation ? payout : undefined;
}

/**
 * The first payout to name a request is that request's, so nobody need be asked whether it is money that the loan
 * already has: it is what staff entered for that request, or else it is new. This fills in `same_as` to say so.
 */
export function answerSameAs<Told extends ImportedEvent>(
  requests: readonly MatchableRequest[],
  events: readonly LoanEvent[],
  told: readonly Told[],
): Told[] {
  const answered = [...told];
  const rows = payoutRows(told);
  if (!rows.some(({ row }) => row.request)) return answered;

  const journal = journalOf(events);
  const answerFor = (tranche: MatchableRequest, row: ImportedEvent) => {
    if (tranche.status === 'approved') return row.same_as || NOT_THE_SAME;
    if (findPayout(events, journal, row.reference)) return undefined;
    const entered = enteredPayout(tranche, journal)?.reference;
    // A row that quotes the entry's own reference is that entry, whichever row names the request first.
    const isQuoted = (other: ImportedEvent) =>
      entered && (isSameReference(other.reference, entered) || isSameReference(other.same_as, entered));
    return rows.some((other) => isQuoted(other.row)) ? undefined : entered;
  };

  const waiting = new Set(requests);
  for (const { row, place } of rows) {
    const tranche = namedBy(row, requests);
    if (!tranche || !waiting.delete(tranche)) continue;
    const same_as = answerFor(tranche, row);
    if (same_as) answered[place] = { ...(row as Told), same_as };
  }
  return answered;
}

/** Which Approved requests the payouts of an import have paid, and what the operator should know of the rest. */
export function matchPayouts<Tranche extends MatchableRequest>(
  requests: readonly Tranche[],
  told: readonly ImportedEvent[],
  { facts, outcomes }: Pick<Amended, 'facts' | 'outcomes'>,
): { completions: Completion<Tranche>[]; notes: Note[] } {
  const completions: Completion<Tranche>[] = [];
  const notes: Note[] = [];
  const journal = journalOf(facts.events);
  const unclaimed = unclaimedPayouts(journal, requests);
  const waiting = new Set(requests.filter(({ status }) => status === 'approved'));
  const owners = new Map(requests.map((tranche) => [tranche.payout_entry, tranche]));

  const loaded = payoutRows(told).flatMap(({ row, place }) => {
    const outcome = outcomes[place];
    const found = outcome && outcome.result !== 'held' && payoutOf({ payout_entry: outcome.entry }, journal);
    return found ? { ...found, row, place, isNew: outcome.result !== 'repeat' } : [];
  });
  const note = (place: number, message: string) => notes.push({ message, subject: { event: place } });
  function complete(tranche: Tranche, { entry }: LoanEvent) {
    waiting.delete(tranche);
    owners.set(entry, tranche);
    completions.push({ tranche, payout_entry: entry });
  }

  // A row that was loaded before may name its request now, as when the operator adds the column.
  for (const { row, place, payout, cancellation, isNew } of loaded.filter(({ row }) => row.request)) {
    const tranche = namedBy(row, requests);
    const owner = owners.get(payout.entry);
    if (tranche && tranche === owner) continue;
    if (tranche && waiting.has(tranche) && !owner && (isNew || !cancellation)) {
      complete(tranche, payout);
      const twin = unclaimed.find(
        (other) => other.source === 'staff' && other !== payout && looksAlike(other, payout),
      );
      if (twin && isNew)
        note(place, `It completes ${tranche.number}. Check that it is not also ${describeKnown(twin)}`);
    } else if (isNew) {
      note(place, whyNotItsPayout(row, tranche, owner));
    }
  }

  for (const { row, place, payout, cancellation, isNew } of loaded) {
    if (row.request || !isNew || cancellation || owners.has(payout.entry)) continue;
    const likely = [...waiting].filter((tranche) => mayHavePaid(payout, tranche));
    const [exact, rival] = likely.filter(({ amount }) => amount === payout.amount);
    if (exact && !rival) complete(exact, payout);
    else if (likely.length > 0) note(place, stillApproved(likely));
  }
  return { completions, notes };
}

function whyNotItsPayout(row: ImportedEvent, named?: MatchableRequest, owner?: MatchableRequest): string {
  if (owner) return `It names request ${row.request}, but it is the payout of ${owner.number}`;
  const plain = 'so this was loaded as a payout with no request';
  if (!named) return `This loan has no request ${row.request}, ${plain}`;
  if (named.status === 'approved' || named.status === 'disbursed')
    return `Request ${named.number} already has its payout, ${plain}`;
  return `Request ${named.number} is ${TRANCHE_STATUS_NAMES[named.status]}, ${plain}`;
}

const stillApproved = (likely: MatchableRequest[]) =>
  `It may have paid request ${likely.map(({ number }) => number).join(' or ')}, which is still Approved. ` +
  'If so, give that number in the request column, or have staff mark it disbursed with this reference';
