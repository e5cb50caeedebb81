import type { Day } from '../../money/days';
import type { Paise } from '../../money/money';

export const EVENT_KINDS = [
  'credit',
  'debit',
  'charge',
  'disbursement',
  'prepayment',
  'waiver',
  'correction',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const EVENT_SOURCES = ['import', 'staff'] as const;
export type EventSource = (typeof EVENT_SOURCES)[number];

/** What a prepayment brings down. */
export const LOWERS = ['tenure', 'emi'] as const;
export type Lowers = (typeof LOWERS)[number];

export const MAX_REFERENCE_LENGTH = 64;
export const MAX_NARRATION_LENGTH = 300;
export const MAX_EVENTS_PER_LOAN = 10_000;

/** An account event as a file or an officer tells it. */
export interface Posting {
  /** A disbursement's is its UTR. */
  reference: string;
  kind: EventKind;
  date: Day;
  amount: Paise;
  /** The reference of the event that this one cancels. */
  reverses?: string | null;
  lowers?: Lowers | null;
}

/** An account event as it is recorded. */
export interface LoanEvent extends Posting {
  /** Its number on the loan. A later event with the same number is the file's word for what staff entered. */
  entry: number;
  source: EventSource;
  /** The entry that it cancels, where that was settled as it was recorded. */
  cancels?: number | null;
  /** Set where staff back-dated it: the first row due after this day takes it in. */
  counts_from?: Day | null;
  /** Recorded by release 0.1, whose rules still hold for it. */
  legacy?: boolean | null;
}

/** One UTR typed in two letter cases is still one payout. */
export const referenceKey = (reference: string): string => reference.toUpperCase();

export const isPayment = ({ kind }: Pick<Posting, 'kind'>): boolean =>
  kind === 'credit' || kind === 'prepayment';

/** Whether it moves the balance that earns interest, and so the schedule. */
export const movesBalance = ({ kind }: Pick<Posting, 'kind'>): boolean =>
  kind === 'disbursement' || kind === 'prepayment';

/** Whether an event of this kind may name that event and cancel it. */
export function canCancel(kind: EventKind, target: Pick<Posting, 'kind' | 'reverses'>): boolean {
  if (kind === 'correction') return true;
  if (target.reverses) return false;
  if (kind === 'debit') return isPayment(target);
  return kind === 'credit' && ['charge', 'disbursement', 'debit'].includes(target.kind);
}

export const EVENT_MEANINGS = [
  'payment',
  'bounce',
  'debit',
  'charge',
  'payout',
  'prepayment',
  'waiver',
  'correction',
] as const;
export type EventMeaning = (typeof EVENT_MEANINGS)[number];

/** What an event is to a reader, which depends on whether it cancels another. */
export function meaningOf(kind: EventKind, cancelsAnother: boolean): EventMeaning {
  if (kind === 'credit') return cancelsAnother ? 'correction' : 'payment';
  if (kind === 'debit') return cancelsAnother ? 'bounce' : 'debit';
  return kind === 'disbursement' ? 'payout' : kind;
}

/** For alerts, PDFs and refusals. The app has its own catalogue. */
export const EVENT_NAMES: Record<EventMeaning, string> = {
  payment: 'Payment received',
  bounce: 'Payment bounced',
  debit: 'Amount debited',
  charge: 'Charge',
  payout: 'Money paid out',
  prepayment: 'Prepayment received',
  waiver: 'Amount waived',
  correction: 'Entry cancelled',
};
