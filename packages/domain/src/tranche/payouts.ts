import { referenceKey, type LoanEvent } from '../loan/facts/events';
import type { Journal } from '../loan/facts/journal';
import type { Day } from '../money/days';
import type { Paise } from '../money/money';
import { isFarFromAsked } from './decision-rules';

/** A Disbursed request names its payout by the entry on the loan, which stays when the lender's file restates it. */
export interface PaidBy {
  payout_entry: number | null;
}

/** A request's payout as the loan now has it, and what cancelled it, if anything did. */
export function payoutOf({ payout_entry }: PaidBy, journal: Journal) {
  const payout = journal.entries.find(({ entry }) => entry === payout_entry);
  return payout && { payout, cancellation: journal.cancelledBy.get(payout) };
}

/** What a request shows of its payout. All are null before there is one. */
export function payoutFields(tranche: PaidBy, journal: Journal | undefined) {
  const { payout, cancellation } = (journal && payoutOf(tranche, journal)) ?? {};
  return {
    utr: payout?.reference ?? null,
    disbursed_on: payout?.date ?? null,
    disbursed_amount: payout?.amount ?? null,
    payout_cancelled_on: cancellation?.date ?? null,
  };
}

/** The payouts that count and that no request has. */
export const unclaimedPayouts = (journal: Journal, requests: readonly PaidBy[]): LoanEvent[] =>
  journal.live.filter(
    ({ kind, entry }) => kind === 'disbursement' && !requests.some((each) => each.payout_entry === entry),
  );

/** The payout that counts under this reference, also where the lender's file has since given it another. */
export function findPayout(events: readonly LoanEvent[], journal: Journal, reference: string) {
  const named = events.filter((event) => referenceKey(event.reference) === referenceKey(reference));
  return journal.live.find(
    ({ kind, entry }) => kind === 'disbursement' && named.some((event) => event.entry === entry),
  );
}

/** Whether a payout that no request has is like enough to an Approved one that a person should look. */
export const mayHavePaid = (
  payout: LoanEvent,
  approved: { amount: Paise; approved_on: Day | null },
): boolean =>
  approved.approved_on !== null &&
  approved.approved_on <= payout.date &&
  !isFarFromAsked(payout.amount, approved.amount);
