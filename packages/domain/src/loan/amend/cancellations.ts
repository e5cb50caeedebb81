import { formatDay } from '../../money/days';
import { formatRupees } from '../../money/money';
import { canCancel, movesBalance, referenceKey, type EventSource, type LoanEvent } from '../facts/events';
import type { Journal } from '../facts/journal';
import { refuseEvent, type ToldEvent } from './amendment';

/**
 * The entry that a cancellation means, where a later arrival must not change that: staff chose what they saw, a staff
 * entry may yet change its reference, and a payout entered afresh under the same UTR is not the one cancelled.
 * Otherwise null, and the target follows from the dates, so that a payment which arrives after its bounce is found.
 * `named` are the entries with the reference that it names.
 */
export function pinTarget(
  told: ToldEvent,
  source: EventSource,
  named: readonly LoanEvent[],
  cancelledBy: Journal['cancelledBy'],
): number | null {
  const target = named
    .filter((each) => each.amount === told.amount && each.date <= told.date)
    .filter((each) => !cancelledBy.has(each) && canCancel(told.kind, each))
    .filter((each) => (told.cancels ?? each.entry) === each.entry)
    .reduce<LoanEvent | null>((latest, each) => (latest && latest.date > each.date ? latest : each), null);
  // No entry has this number, so a choice that cannot be cancelled is refused and never moved to another.
  if (!target) return told.cancels == null ? null : -1;
  const isSettled =
    source === 'staff' || target.source === 'staff' || (movesBalance(target) && told.kind !== 'debit');
  return isSettled ? target.entry : null;
}

/** Says why an event that names another could not cancel it. */
export function refuseCancellation(
  event: LoanEvent,
  index: number,
  entries: readonly LoanEvent[],
  cancelledBy: Journal['cancelledBy'],
): never {
  const refuse = (field: keyof ToldEvent, message: string) =>
    refuseEvent(index, field, 'bad_reversal', message);
  const name = event.reverses ?? '';
  const named = entries.filter(
    (each) => each !== event && referenceKey(each.reference) === referenceKey(name),
  );
  if (named.length === 0) refuse('reverses', `This loan has no event with reference ${name}`);
  const cancellable = named.filter((each) => canCancel(event.kind, each));
  if (cancellable.length === 0) {
    refuse(
      'reverses',
      'A bounce can cancel only a payment, and a credit only a charge or a payout. A correction cancels any event',
    );
  }
  const open = cancellable.filter((each) => !cancelledBy.has(each));
  const target = open.find((each) => each.amount === event.amount) ?? open.at(-1);
  if (!target) return refuse('reverses', `${name} is already cancelled`);
  if (target.amount !== event.amount) {
    refuse(
      'amount',
      `${name} can be cancelled only for its whole ${formatRupees(target.amount)}. A part is a waiver or a prepayment`,
    );
  }
  if (event.date < target.date)
    refuse('date', `${name} cannot be cancelled before its own date, ${formatDay(target.date)}`);
  return refuse('reverses', `That entry of ${name} is already cancelled, or itself undoes a cancellation`);
}
