import { formatDay, type Day } from '../money/days';
import { formatRupees, type Paise } from '../money/money';
import { RuleError } from '../rule-error';

export const EVENT_KINDS = ['credit', 'debit', 'charge', 'disbursement'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const MAX_REFERENCE_LENGTH = 64;
export const MAX_NARRATION_LENGTH = 300;
export const MAX_EVENTS_PER_LOAN = 10_000;

/** An account event, as far as the arithmetic cares. */
export interface Posting {
  /** Unique on its loan. A disbursement's is its UTR. */
  reference: string;
  kind: EventKind;
  date: Day;
  amount: Paise;
  /** The reference of the event that this one cancels. */
  reverses: string | null;
}

/** One UTR typed in two letter cases is still one payout. */
export const referenceKey = (reference: string): string => reference.toUpperCase();

/** The events that count: one that is cancelled, and the one that cancels it, count for nothing. */
export function standingEvents<Event extends Posting>(events: readonly Event[]): readonly Event[] {
  const cancelled = events.flatMap((event) => (event.reverses === null ? [] : referenceKey(event.reverses)));
  if (cancelled.length === 0) return events;
  const keys = new Set(cancelled);
  return events.filter((event) => event.reverses === null && !keys.has(referenceKey(event.reference)));
}

/** What an event means, in the words that people see. */
export function describeEvent(event: Pick<Posting, 'kind' | 'reverses'>): string {
  switch (event.kind) {
    case 'credit':
      return event.reverses === null ? 'Payment received' : 'Entry cancelled';
    case 'debit':
      return event.reverses === null ? 'Amount debited' : 'Payment bounced';
    case 'charge':
      return 'Charge';
    case 'disbursement':
      return 'Money paid out';
  }
}

/** Whether an event of this kind can cancel that event. */
export function canCancel(kind: EventKind, target: Pick<Posting, 'kind' | 'reverses'>): boolean {
  if (target.reverses !== null) return false;
  return target.kind === 'credit' ? kind === 'debit' : kind === 'credit';
}

export function refuseEvent(event: Posting, field: keyof Posting, code: string, message: string): never {
  throw new RuleError(code, message, { reference: event.reference, field });
}

function checkRepeat(event: Posting, known: Posting): void {
  const sameTarget = referenceKey(event.reverses ?? '') === referenceKey(known.reverses ?? '');
  if (event.kind === known.kind && event.amount === known.amount && sameTarget) return;
  const what = `${describeEvent(known).toLowerCase()}, ${formatRupees(known.amount)} on ${formatDay(known.date)}`;
  refuseEvent(event, 'reference', 'reference_taken', `Reference ${known.reference} is already used: ${what}`);
}

function checkCancellation(event: Posting, target: Posting | undefined, cancelledAlready: boolean): void {
  const refuse = (field: keyof Posting, message: string) =>
    refuseEvent(event, field, 'bad_reversal', message);
  if (!target) return refuse('reverses', `This loan has no event with reference ${event.reverses}`);
  if (!canCancel(event.kind, target)) {
    refuse(
      'reverses',
      'Only a bounce can cancel a payment, and only a credit can cancel a charge or a payout',
    );
  }
  if (cancelledAlready) refuse('reverses', `${target.reference} is already cancelled`);
  if (event.amount !== target.amount) {
    refuse(
      'amount',
      `${target.reference} can be cancelled only for its whole ${formatRupees(target.amount)}`,
    );
  }
  if (event.date < target.date) {
    refuse('date', `${target.reference} cannot be cancelled before its own date, ${formatDay(target.date)}`);
  }
}

/** Those of the incoming events that are new. A repeat is dropped; one that breaks a rule throws. */
export function admitEvents<Event extends Posting>(
  existing: readonly Posting[],
  incoming: readonly Event[],
  today: Day,
): Event[] {
  const known = new Map(existing.map((event) => [referenceKey(event.reference), event]));
  const added: Event[] = [];
  for (const event of incoming) {
    const key = referenceKey(event.reference);
    const twin = known.get(key);
    if (twin) {
      checkRepeat(event, twin);
      continue;
    }
    if (event.amount <= 0) refuseEvent(event, 'amount', 'bad_amount', 'The amount must be above zero');
    if (event.date > today) refuseEvent(event, 'date', 'future_date', 'The date cannot be in the future');
    if (known.size >= MAX_EVENTS_PER_LOAN) {
      refuseEvent(
        event,
        'reference',
        'too_many_events',
        `A loan can have at most ${MAX_EVENTS_PER_LOAN} events`,
      );
    }
    known.set(key, event);
    added.push(event);
  }

  const cancelled = new Set(existing.map((event) => referenceKey(event.reverses ?? '')));
  for (const event of added) {
    if (event.reverses === null) continue;
    const key = referenceKey(event.reverses);
    checkCancellation(event, known.get(key), cancelled.has(key));
    cancelled.add(key);
  }
  return added;
}
