import { compareDays, type Day } from '../../money/days';
import { MAX_EVENTS_PER_LOAN, referenceKey, type EventSource, type LoanEvent } from '../facts/events';
import { groupBy, journalOf, type Journal } from '../facts/journal';
import { NOT_THE_SAME, refuseEvent, type Note, type ToldEvent } from './amendment';
import { pinTarget, refuseCancellation } from './cancellations';
import {
  amountAndDay,
  describeKnown,
  identityOf,
  isExactRepeat,
  isNear,
  kindOfMoney,
  looksAlike,
} from './same-money';

/** What became of an event that was told. `entry` is its number on the loan, or that of the one that it repeats. */
export type EventOutcome =
  | { result: 'added' | 'repeat' | 'took_over'; entry: number }
  /** It may be the same money as `entry`, and waits for `same_as`. */
  | { result: 'held'; entry: number; message: string };

export interface Admitted {
  /** In the order of telling. */
  outcomes: EventOutcome[];
  /** To append, each with its place among those told. */
  added: { event: LoanEvent; told: number }[];
  notes: Note[];
}

interface Candidate {
  told: ToldEvent;
  index: number;
  event: LoanEvent;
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

function checkTold(told: ToldEvent, index: number, today: Day): void {
  if (told.amount <= 0) refuseEvent(index, 'amount', 'bad_amount', 'The amount must be above zero');
  if (told.date > today) refuseEvent(index, 'date', 'future_date', 'The date cannot be in the future');
  if (told.kind === 'correction' && !told.reverses) {
    refuseEvent(index, 'reverses', 'bad_reversal', 'A correction must name the event that it cancels');
  }
}

/** Sorts told events into the new, the repeated and the doubtful, so that no money is dropped or doubled in silence. */
class Admission {
  private readonly outcomes: EventOutcome[] = [];
  private readonly notes: Note[] = [];
  private readonly takeovers: Candidate[] = [];
  private readonly before: Journal;
  /** The loan's entries, by kind and reference, with the takeovers made so far. */
  private readonly known: Map<string, LoanEvent[]>;
  private readonly entries: LoanEvent[];

  constructor(
    private readonly existing: readonly LoanEvent[],
    private readonly source: EventSource,
    private readonly today: Day,
  ) {
    this.before = journalOf(existing);
    this.entries = [...this.before.entries];
    this.known = groupBy(this.entries, identityOf);
  }

  admit(told: readonly ToldEvent[]): Admitted {
    const inDateOrder = told
      .map((each, index) => ({
        told: each,
        index,
        event: recorded(each, this.existing.length + index, this.source),
      }))
      .sort((a, b) => compareDays(a.told.date, b.told.date));
    const { distinct, copies } = this.withoutCopies(inDateOrder);
    // Exact repeats go first, so that a near one cannot take the entry that is theirs.
    const fresh = distinct
      .filter((each) => !this.repeatsExactly(each))
      .filter((each) => !this.namesKnown(each));
    for (const { told, index } of fresh) checkTold(told, index, this.today);
    this.pinTargets(fresh.filter(({ told }) => told.reverses));
    const added = this.number(this.withoutDoubtful(fresh));
    for (const [copy, original] of copies) {
      const outcome = this.outcomes[original.index];
      if (outcome)
        this.outcomes[copy.index] =
          outcome.result === 'held' ? outcome : { result: 'repeat', entry: outcome.entry };
    }
    return {
      outcomes: this.outcomes,
      added: added.map(({ event, index }) => ({ event, told: index })),
      notes: this.notes,
    };
  }

  private note({ index }: Candidate, message: string): void {
    this.notes.push({ message, subject: { event: index } });
  }

  private pinTargets(cancellations: Candidate[]): void {
    if (cancellations.length === 0) return;
    const { entries, cancelledBy } = this.before;
    const byReference = groupBy(entries, (event) => referenceKey(event.reference));
    for (const { told, event } of cancellations) {
      const named = byReference.get(referenceKey(told.reverses ?? '')) ?? [];
      event.cancels = pinTarget(told, this.source, named, cancelledBy);
    }
  }

  private withoutCopies(candidates: Candidate[]) {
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

  /** The file outranks a staff entry: it takes the entry over, with its own reference, date and amount. */
  private settleAs(candidate: Candidate, twin: LoanEvent): true {
    const { told, index, event } = candidate;
    // Release 0.1 took a known reference and amount as a repeat on any date, and its rows rest on that.
    const isLegacyRepeat =
      twin.legacy && twin.amount === told.amount && identityOf(twin) === identityOf(told);
    if (this.source === 'staff' || twin.source === 'import' || isLegacyRepeat) {
      this.outcomes[index] = { result: 'repeat', entry: twin.entry };
      return true;
    }
    checkTold(told, index, this.today);
    const { entry, cancels } = twin;
    Object.assign(event, {
      entry,
      cancels,
      reverses: event.reverses ?? twin.reverses,
      lowers: event.lowers && (told.lowers ?? twin.lowers ?? event.lowers),
    });
    this.entries[this.entries.indexOf(twin)] = event;
    this.known.set(identityOf(twin), this.known.get(identityOf(twin))?.filter((each) => each !== twin) ?? []);
    this.known.set(identityOf(event), [...(this.known.get(identityOf(event)) ?? []), event]);
    this.takeovers.push(candidate);
    this.outcomes[index] = { result: 'took_over', entry };
    if (!isExactRepeat(twin, told))
      this.note(candidate, `${describeKnown(twin)} now reads ${amountAndDay(told)}, as in the file`);
    const cancelledBy = this.before.cancelledBy.get(twin);
    if (cancelledBy?.source === 'staff')
      this.note(candidate, `It stays cancelled by ${describeKnown(cancelledBy)}`);
    return true;
  }

  private repeatsExactly(candidate: Candidate): boolean {
    const { told, index } = candidate;
    const twin = this.known.get(identityOf(told))?.find((each) => isExactRepeat(each, told));
    if (twin?.reverses && told.reverses && referenceKey(twin.reverses) !== referenceKey(told.reverses)) {
      if (twin.source === 'import' || this.source === 'staff') this.refuseTaken(index, twin);
    }
    return twin !== undefined && this.settleAs(candidate, twin);
  }

  /** Whether it is a staff entry's reference come back in the file, or says itself which money it is. */
  private namesKnown(candidate: Candidate): boolean {
    const { told, index } = candidate;
    // An entry that was put right as a mistake is no longer the money that its reference stands for.
    const isVoid = (each: LoanEvent) => (this.before.cancelledBy.get(each)?.kind ?? 'debit') !== 'debit';
    const isOurs = (each: LoanEvent) =>
      each.source === 'staff' && !isVoid(each) && (told.kind === 'disbursement' || isNear(each, told));
    const ours = this.source === 'import' ? this.known.get(identityOf(told))?.find(isOurs) : undefined;
    if (ours) return this.settleAs(candidate, ours);

    if (!told.same_as || told.same_as.toLowerCase() === NOT_THE_SAME) return false;
    const key = referenceKey(told.same_as);
    const isOtherSides = (each: LoanEvent) =>
      each.source !== this.source && kindOfMoney(each) === kindOfMoney(told);
    const named = this.entries.filter(
      (each) =>
        referenceKey(each.reference) === key &&
        (each.kind === told.kind || isOtherSides(each)) &&
        !isVoid(each),
    );
    const twin = named.find((each) => isNear(each, told)) ?? named.at(-1);
    // It may name another row of the same file, which is looked for once those are in.
    if (!twin && referenceKey(told.same_as) === referenceKey(told.reference)) return false;
    if (!twin)
      refuseEvent(
        index,
        'same_as',
        'bad_same_as',
        `This loan has no event of this kind with reference ${told.same_as}`,
      );
    return this.settleAs(candidate, twin);
  }

  private refuseTaken(index: number, twin: LoanEvent): never {
    refuseEvent(
      index,
      'reference',
      'reference_taken',
      `This reference is already used by ${describeKnown(twin)}`,
    );
  }

  /** Leaves out what repeats or may repeat an event that counts. A cancelled event's reference is free again. */
  private withoutDoubtful(fresh: Candidate[]): Candidate[] {
    const { cancelledBy, targets } = journalOf([...this.entries, ...fresh.map(({ event }) => event)]);
    const counts = (event: LoanEvent) => !cancelledBy.has(event);
    const fromOtherSide = groupBy(
      this.entries.filter((event) => event.source !== this.source && counts(event)),
      kindOfMoney,
    );

    const kept = fresh.filter((candidate) => {
      const { event, index } = candidate;
      const sharing = this.known.get(identityOf(event)) ?? [];
      const alike = fromOtherSide.get(kindOfMoney(event)) ?? [];
      const outcome = counts(event) ? this.doubtAbout(candidate, sharing.filter(counts), alike) : null;
      if (outcome) this.outcomes[index] = outcome;
      else if (sharing.push(event) === 1) this.known.set(identityOf(event), sharing);
      return !outcome;
    });
    this.checkCancellations(kept, targets, cancelledBy);
    return kept;
  }

  private doubtAbout(
    candidate: Candidate,
    sharing: LoanEvent[],
    fromOtherSide: LoanEvent[],
  ): EventOutcome | null {
    const { told, index } = candidate;
    const isPayout = told.kind === 'disbursement';
    const sameDay = sharing.find((each) => isPayout || each.date === told.date);
    if (sameDay && isPayout && sameDay.amount === told.amount)
      return { result: 'repeat', entry: sameDay.entry };
    if (sameDay) this.refuseTaken(index, sameDay);

    const twin =
      sharing.find((each) => each.amount === told.amount && isNear(each, told)) ??
      fromOtherSide.find((each) => looksAlike(each, told));
    if (twin && !told.same_as) {
      return {
        result: 'held',
        entry: twin.entry,
        message: `This may be the same money as ${describeKnown(twin)}`,
      };
    }
    if (twin && told.same_as?.toLowerCase() !== NOT_THE_SAME) return { result: 'repeat', entry: twin.entry };
    const earlier = sharing.at(-1);
    if (earlier && !twin)
      this.note(
        candidate,
        `Taken as a new event, though it shares its reference with ${describeKnown(earlier)}`,
      );
    return null;
  }

  private checkCancellations(
    kept: Candidate[],
    targets: Journal['targets'],
    cancelledBy: Journal['cancelledBy'],
  ): void {
    const entries = [...this.entries, ...kept.map(({ event }) => event)];
    const displaced = this.entries.find(
      (event) => event.reverses && this.before.targets.has(event) && !targets.has(event),
    );
    const itsTarget = displaced && this.before.targets.get(displaced);
    for (const { event, index } of kept) {
      if (event.reverses && !targets.has(event)) refuseCancellation(event, index, entries, cancelledBy);
      if (event.reverses && itsTarget && targets.get(event) === itsTarget) {
        refuseEvent(index, 'reverses', 'bad_reversal', `${event.reverses} is already cancelled`);
      }
    }
  }

  /** Gives the new entries their numbers, with no gap where a told event was left out. */
  private number(kept: Candidate[]): Candidate[] {
    const numbers = new Map(kept.map(({ event }, place) => [event.entry, this.existing.length + place]));
    const last = kept.at(-1);
    if (last && this.existing.length + kept.length > MAX_EVENTS_PER_LOAN) {
      refuseEvent(
        last.index,
        'reference',
        'too_many_events',
        `A loan can have at most ${MAX_EVENTS_PER_LOAN} events`,
      );
    }
    for (const outcome of this.outcomes)
      if (outcome) outcome.entry = numbers.get(outcome.entry) ?? outcome.entry;
    for (const { event, index } of kept) {
      event.entry = numbers.get(event.entry) ?? event.entry;
      this.outcomes[index] = { result: 'added', entry: event.entry };
    }
    return [...kept, ...this.takeovers];
  }
}

export function admitEvents(
  existing: readonly LoanEvent[],
  told: readonly ToldEvent[],
  source: EventSource,
  today: Day,
): Admitted {
  return told.length === 0
    ? { outcomes: [], added: [], notes: [] }
    : new Admission(existing, source, today).admit(told);
}
