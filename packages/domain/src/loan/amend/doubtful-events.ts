// Told events that look new, set against those that count.
import type { LoanEvent } from '../facts/events';
import { groupBy, journalOf, type Journal } from '../facts/journal';
import { note, refuseTaken, type Admission, type Candidate, type EventOutcome } from './admission';
import { NOT_THE_SAME, refuseEvent } from './amendment';
import { refuseCancellation } from './cancellations';
import { describeKnown, identityOf, isNear, kindOfMoney, looksAlike } from './same-money';

/** Leaves out what repeats or may repeat an event that counts. A cancelled event's reference is free again. */
export function withoutDoubtful(admission: Admission, fresh: Candidate[]): Candidate[] {
  const { cancelledBy, targets } = journalOf([...admission.entries, ...fresh.map(({ event }) => event)]);
  const counts = (event: LoanEvent) => !cancelledBy.has(event);
  const fromOtherSide = groupBy(
    admission.entries.filter((event) => event.source !== admission.source && counts(event)),
    kindOfMoney,
  );

  const kept = fresh.filter((candidate) => {
    const { event, index } = candidate;
    const sharing = admission.known.get(identityOf(event)) ?? [];
    const alike = fromOtherSide.get(kindOfMoney(event)) ?? [];
    const outcome = counts(event) ? doubtAbout(admission, candidate, sharing.filter(counts), alike) : null;
    if (outcome) admission.outcomes[index] = outcome;
    else if (sharing.push(event) === 1) admission.known.set(identityOf(event), sharing);
    return !outcome;
  });
  checkCancellations(admission, kept, targets, cancelledBy);
  return kept;
}

function doubtAbout(
  admission: Admission,
  candidate: Candidate,
  sharing: LoanEvent[],
  fromOtherSide: LoanEvent[],
): EventOutcome | null {
  const { told, index } = candidate;
  const isPayout = told.kind === 'disbursement';
  const sameDay = sharing.find((each) => isPayout || each.date === told.date);
  if (sameDay && isPayout && sameDay.amount === told.amount)
    return { result: 'repeat', entry: sameDay.entry };
  if (sameDay) refuseTaken(index, sameDay);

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
    note(
      admission,
      candidate,
      `Taken as a new event, though it shares its reference with ${describeKnown(earlier)}`,
    );
  return null;
}

function checkCancellations(
  admission: Admission,
  kept: Candidate[],
  targets: Journal['targets'],
  cancelledBy: Journal['cancelledBy'],
): void {
  const entries = [...admission.entries, ...kept.map(({ event }) => event)];
  const displaced = admission.entries.find(
    (event) => event.reverses && admission.before.targets.has(event) && !targets.has(event),
  );
  const itsTarget = displaced && admission.before.targets.get(displaced);
  for (const { event, index } of kept) {
    if (event.reverses && !targets.has(event)) refuseCancellation(event, index, entries, cancelledBy);
    if (event.reverses && itsTarget && targets.get(event) === itsTarget) {
      refuseEvent(index, 'reverses', 'bad_reversal', `${event.reverses} is already cancelled`);
    }
  }
}
