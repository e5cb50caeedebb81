import type { Day } from '../../money/days';
import type { EventSource, LoanEvent } from '../facts/events';
import type { Journal } from '../facts/journal';
import { refuseEvent, type Note, type ToldEvent } from './amendment';
import { describeKnown } from './same-money';

/** What became of an event that was told. `entry` is its number on the loan, or that of the one that it repeats. */
export type EventOutcome =
  | { result: 'added' | 'repeat' | 'took_over'; entry: number }
  /** It may be the same money as `entry`, and waits for `same_as`. */
  | { result: 'held'; entry: number; message: string };

/** An event that was told, its place among those told, and how it would be recorded. */
export interface Candidate {
  told: ToldEvent;
  index: number;
  event: LoanEvent;
}

/** What the steps of admitting one loan's told events share. */
export interface Admission {
  source: EventSource;
  today: Day;
  before: Journal;
  /** The loan's entries, with the takeovers made so far; and the same by kind and reference. */
  entries: LoanEvent[];
  known: Map<string, LoanEvent[]>;
  takeovers: Candidate[];
  outcomes: EventOutcome[];
  notes: Note[];
}

export function note({ notes }: Admission, { index }: Candidate, message: string): void {
  notes.push({ message, subject: { event: index } });
}

export function checkTold(told: ToldEvent, index: number, today: Day): void {
  if (told.amount <= 0) refuseEvent(index, 'amount', 'bad_amount', 'The amount must be above zero');
  if (told.date > today) refuseEvent(index, 'date', 'future_date', 'The date cannot be in the future');
  if (told.kind === 'correction' && !told.reverses) {
    refuseEvent(index, 'reverses', 'bad_reversal', 'A correction must name the event that it cancels');
  }
}

export function refuseTaken(index: number, twin: LoanEvent): never {
  refuseEvent(
    index,
    'reference',
    'reference_taken',
    `This reference is already used by ${describeKnown(twin)}`,
  );
}
