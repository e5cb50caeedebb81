import { compareDays, type Day } from '../../money/days';
import { MAX_EVENTS_PER_LOAN, referenceKey, type EventSource, type LoanEvent } from '../facts/events';
import { groupBy, journalOf } from '../facts/journal';
import { checkTold, type Admission, type Candidate, type EventOutcome } from './admission';
import { refuseEvent, type Note, type ToldEvent } from './amendment';
import { pinTarget } from './cancellations';
import { withoutDoubtful } from './doubtful-events';
import { namesKnown, repeatsExactly } from './known-events';
import { identityOf } from './same-money';

export type { EventOutcome };

export interface Admitted {
  /** In the order of telling. */
  outcomes: EventOutcome[];
  /** To append, each with its place among those told. */
  added: { event: LoanEvent; told: number }[];
  notes: Note[];
}

function recorded(told: ToldEvent, entry: number, source: EventSource): LoanEvent {
  const { reference, kind, date, amount } = told;
  return {
    entry,
    source,
    reference,
    kind,
    date,
    amount,
    reverses: told.reverses || null,
    lowers: kind === 'prepayment' ? (told.lowers ?? 'tenure') : null,
    cancels: null,
    counts_from: null,
  };
}

function pinTargets(admission: Admission, cancellations: Candidate[]): void {
  if (cancellations.length === 0) return;
  const { entries, cancelledBy } = admission.before;
  const byReference = groupBy(entries, (event) => referenceKey(event.reference));
  for (const { told, event } of cancellations) {
    const named = byReference.get(referenceKey(told.reverses ?? '')) ?? [];
    event.cancels = pinTarget(told, admission.source, named, cancelledBy);
  }
}

function withoutCopies(candidates: Candidate[]) {
  const first = new Map<string, Candidate>();
  const copies: [copy: Candidate, original: Candidate][] = [];
  for (const each of candidates) {
    const { date, amount, reverses } = each.event;
    const key = `${date} ${amount} ${identityOf(each.event)}\n${referenceKey(reverses ?? '')}`;
    const original = first.get(key);
    if (original) copies.push([each, original]);
    else first.set(key, each);
  }
  return { distinct: [...first.values()], copies };
}

/** Gives the new entries their numbers, with no gap where a told event was left out. */
function numberEntries(admission: Admission, kept: Candidate[], recordedCount: number): Candidate[] {
  const numbers = new Map(kept.map(({ event }, place) => [event.entry, recordedCount + place]));
  const last = kept.at(-1);
  if (last && recordedCount + kept.length > MAX_EVENTS_PER_LOAN) {
    refuseEvent(
      last.index,
      'reference',
      'too_many_events',
      `A loan can have at most ${MAX_EVENTS_PER_LOAN} events`,
    );
  }
  for (const outcome of admission.outcomes)
    if (outcome) outcome.entry = numbers.get(outcome.entry) ?? outcome.entry;
  for (const { event, index } of kept) {
    event.entry = numbers.get(event.entry) ?? event.entry;
    admission.outcomes[index] = { result: 'added', entry: event.entry };
  }
  return [...kept, ...admission.takeovers];
}

/** Sorts told events into the new, the repeated and the doubtful, so that no money is dropped or doubled in silence. */
export function admitEvents(
  existing: readonly LoanEvent[],
  told: readonly ToldEvent[],
  source: EventSource,
  today: Day,
): Admitted {
  if (told.length === 0) return { outcomes: [], added: [], notes: [] };
  const before = journalOf(existing);
  const entries = [...before.entries];
  const known = groupBy(entries, identityOf);
  const admission: Admission = {
    source,
    today,
    before,
    entries,
    known,
    takeovers: [],
    outcomes: [],
    notes: [],
  };
  const { outcomes, notes } = admission;

  const inDateOrder = told
    .map((each, index) => ({ told: each, index, event: recorded(each, existing.length + index, source) }))
    .sort((a, b) => compareDays(a.told.date, b.told.date));
  const { distinct, copies } = withoutCopies(inDateOrder);
  // Exact repeats go first, so that a near one cannot take the entry that is theirs.
  const fresh = distinct
    .filter((each) => !repeatsExactly(admission, each))
    .filter((each) => !namesKnown(admission, each));
  for (const { told, index } of fresh) checkTold(told, index, today);
  pinTargets(
    admission,
    fresh.filter(({ told }) => told.reverses),
  );
  const added = numberEntries(admission, withoutDoubtful(admission, fresh), existing.length);

  for (const [copy, original] of copies) {
    const outcome = outcomes[original.index];
    if (outcome)
      outcomes[copy.index] = outcome.result === 'held' ? outcome : { result: 'repeat', entry: outcome.entry };
  }
  return { outcomes, notes, added: added.map(({ event, index }) => ({ event, told: index })) };
}
