import type { Day } from '../../money/days';
import { RuleError, type RuleSubject } from '../../rule-error';
import type { NewTerms } from '../facts/changes';
import type { EventSource, Posting } from '../facts/events';
import type { LenderBalance, PrintedRow } from '../facts/facts';
import type { Terms } from '../facts/terms';

/** The answer to "is this the same money?" that says that it is not. */
export const NOT_THE_SAME = 'new';

export interface ToldEvent extends Posting {
  /** The reference of the event that this is the same money as, or `new`. */
  same_as?: string | null;
  /** Which entry it cancels, where several share the reference in `reverses`. */
  cancels?: number | null;
}

/** A row of the changes file. */
export type ToldChange = Omit<NewTerms, 'due_day' | 'day_count' | 'first_due_date'> & { effective_from: Day };

/** What an officer or a night's files say about one loan. */
export interface Amendment<Told extends ToldEvent = ToldEvent> {
  source: EventSource;
  /** The loans file's terms. */
  terms?: Terms;
  changes?: readonly ToldChange[];
  events?: readonly Told[];
  /** The lender's own schedule, which replaces the whole of ours. */
  lenderRows?: readonly PrintedRow[];
  /** Its `as_of` also dates a closing, so give it even with no figure. */
  balance?: LenderBalance;
  /** Left out, the loan stays as it is. */
  closed?: boolean;
}

/** Something that the teller should know, though nothing is wrong. */
export interface Note {
  message: string;
  subject: RuleSubject;
}

export function refuseEvent(index: number, field: keyof ToldEvent, code: string, message: string): never {
  throw new RuleError(code, message, { event: index, field });
}
