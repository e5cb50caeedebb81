import type { Paise } from '@edloan/domain';
import { type Loan, type Schedule, scheduleReply } from '@edloan/domain/contract';

/**
 * What a preview is worked out from. There is none in a copy that 0.1.0 saved, nor where a newer server has
 * given a term a value that this app cannot reckon with: a preview would then be wrong, so none is shown.
 */
export const usableFacts = (schedule: Schedule | undefined): Schedule['facts'] | undefined =>
  scheduleReply.shape.facts.safeParse(schedule?.facts).success ? schedule?.facts : undefined;

/** A copy that 0.1.0 saved has no payoff, and too little to work one out from. */
export const knownPayoff = (loan: Loan): Paise | undefined => loan.payoff_amount;
