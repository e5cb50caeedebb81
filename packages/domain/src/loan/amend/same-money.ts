import { daysBetween, formatDay } from '../../money/days';
import { formatRupees } from '../../money/money';
import {
  EVENT_NAMES,
  meaningOf,
  referenceKey,
  type EventKind,
  type LoanEvent,
  type Posting,
} from '../facts/events';

/** Two tellings of the same money are at most this many days apart. */
const SAME_MONEY_DAYS = 5;
/** Staff may know a payout only before its exchange rate: a twentieth either way. */
const PAYOUT_SPREAD = 20;

export const isNear = (a: Posting, b: Posting): boolean =>
  Math.abs(daysBetween(a.date, b.date)) <= SAME_MONEY_DAYS;

/** Events of one kind under one reference. */
export const identityOf = (event: Posting): string => `${event.kind} ${referenceKey(event.reference)}`;

/** A lender's file may call a prepayment a payment, so across staff and the file the two are one kind. */
export const kindOfMoney = (event: Posting): EventKind =>
  event.kind === 'prepayment' ? 'credit' : event.kind;

export const isExactRepeat = (a: Posting, b: Posting): boolean => a.amount === b.amount && a.date === b.date;

/** Whether two events of one kind, one entered by staff and one imported, may be the same money. */
export function looksAlike(a: Posting, b: Posting): boolean {
  const spread = a.kind === 'disbursement' ? Math.max(a.amount, b.amount) / PAYOUT_SPREAD : 0;
  return Math.abs(a.amount - b.amount) <= spread && isNear(a, b);
}

export const amountAndDay = (event: Posting): string =>
  `${formatRupees(event.amount)} on ${formatDay(event.date)}`;

/** `UTR123 (money paid out, ₹9,30,000 on 5 Jan 2027, entered by staff)` */
export function describeKnown(event: LoanEvent): string {
  const what = EVENT_NAMES[meaningOf(event.kind, Boolean(event.reverses))].toLowerCase();
  return `${event.reference} (${what}, ${amountAndDay(event)}${event.source === 'staff' ? ', entered by staff' : ''})`;
}
