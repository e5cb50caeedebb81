import { compareDays, daysBetween } from '../../money/days';
import { canCancel, isPayment, meaningOf, referenceKey, type EventMeaning, type LoanEvent } from './events';

/** A debit that names nothing is the bounce of a payment at most this many days before it. */
const BOUNCE_DAYS = 10;

/** A loan's events, with what cancels what worked out. */
export interface Journal<Event extends LoanEvent = LoanEvent> {
  /** Each entry as it now reads, in the order of first recording. */
  entries: readonly Event[];
  /** The entries that count: neither cancelled, nor the cancelling of another. */
  live: readonly Event[];
  /** What each bounce or correction cancels. */
  targets: ReadonlyMap<LoanEvent, Event>;
  cancelledBy: ReadonlyMap<LoanEvent, Event>;
}

/** Where the lender's file has taken over a staff entry, the file's event stands in its place. */
export function currentEntries<Event extends LoanEvent>(events: readonly Event[]): readonly Event[] {
  if (events.every((event, index) => event.entry === index)) return events;
  return [...new Map(events.map((event) => [event.entry, event])).values()];
}

const mayCancel = (event: LoanEvent): boolean =>
  Boolean(event.reverses) || (event.kind === 'debit' && !event.legacy);

/** Within a day a named bounce goes before a guessed one, and a correction may undo either. */
const turnOf = (event: LoanEvent): number => (!event.reverses ? 1 : event.kind === 'debit' ? 0 : 2);

/** By content, never by order of arrival. */
const inCancellingOrder = (a: LoanEvent, b: LoanEvent): number =>
  compareDays(a.date, b.date) || turnOf(a) - turnOf(b) || (a.reference < b.reference ? -1 : 1);

/** Of two on one day a bounce is the later, since it follows its payment. */
const latestFirst = (a: LoanEvent, b: LoanEvent): number =>
  compareDays(b.date, a.date) ||
  Number(mayCancel(b)) - Number(mayCancel(a)) ||
  (a.reference < b.reference ? 1 : -1);

export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

function lazily<Value>(make: () => Value): () => Value {
  let made: Value | undefined;
  return () => (made ??= make());
}

export function journalOf<Event extends LoanEvent>(events: readonly Event[]): Journal<Event> {
  const entries = currentEntries(events);
  const targets = new Map<LoanEvent, Event>();
  const cancelledBy = new Map<LoanEvent, Event>();
  const cancellers = entries.filter(mayCancel).sort(inCancellingOrder);
  if (cancellers.length === 0) return { entries, live: entries, targets, cancelledBy };

  const byEntry = lazily(() => new Map(entries.map((event) => [event.entry, event])));
  const pinnedBy = new Map(cancellers.map((event) => [event.cancels, event]));
  const named = new Set(cancellers.map((event) => referenceKey(event.reverses ?? '')));
  const amounts = new Set(cancellers.map((event) => event.amount));
  const mayBeNamed = (event: Event) => amounts.has(event.amount) && named.has(referenceKey(event.reference));
  const byReference = groupBy(entries.filter(mayBeNamed).sort(latestFirst), (event) =>
    referenceKey(event.reference),
  );
  const paymentsByAmount = lazily(() =>
    groupBy(entries.filter(isPayment).sort(latestFirst), (event) => event.amount),
  );

  function targetOf(event: Event): Event | undefined {
    const isOpen = (other: Event) => {
      const itsTarget = targets.get(other);
      // The chain stops at the correction of a cancellation. After that, the event is entered afresh.
      const endsChain = itsTarget !== undefined && (event.kind !== 'correction' || targets.has(itsTarget));
      return other !== event && !cancelledBy.has(other) && !endsChain && canCancel(event.kind, other);
    };
    if (event.cancels != null) return [byEntry().get(event.cancels) ?? event].find(isOpen);
    const isSpokenFor = (other: Event) => {
      const claim = pinnedBy.get(other.entry);
      return claim !== undefined && claim.entry < event.entry && !targets.has(claim);
    };
    const isEarlier = (other: Event) => other.date <= event.date && isOpen(other) && !isSpokenFor(other);
    if (!event.reverses) {
      const payment = paymentsByAmount().get(event.amount)?.find(isEarlier);
      return payment && daysBetween(payment.date, event.date) <= BOUNCE_DAYS ? payment : undefined;
    }
    return byReference
      .get(referenceKey(event.reverses))
      ?.find((other) => other.amount === event.amount && isEarlier(other));
  }

  // Staff may name a bounce or a correction that is dated the same day, so cancellations of those come last.
  const namesCanceller = (event: Event) =>
    event.cancels != null && mayCancel(byEntry().get(event.cancels) ?? event);
  cancellers.sort(
    (a, b) => compareDays(a.date, b.date) || Number(namesCanceller(a)) - Number(namesCanceller(b)),
  );
  for (const event of cancellers) {
    const target = cancelledBy.has(event) ? undefined : targetOf(event);
    if (!target) continue;
    targets.set(event, target);
    cancelledBy.set(target, event);
    const restored = targets.get(target);
    if (restored) cancelledBy.delete(restored);
  }
  const live = entries.filter((event) => !event.reverses && !targets.has(event) && !cancelledBy.has(event));
  return { entries, live, targets, cancelledBy };
}

export const meaningIn = (journal: Journal, event: LoanEvent): EventMeaning =>
  meaningOf(event.kind, Boolean(event.reverses) || journal.targets.has(event));
