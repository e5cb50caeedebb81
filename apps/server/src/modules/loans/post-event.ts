import { currentEntries, type Amended, type LoanEvent } from '@edloan/domain';
import type { Db } from '../../platform/database/database';
import { notFound, Refusal } from '../../platform/refusal';
import type { NewEvent } from './plan-write';
import type { LoanRecord } from './records';
import { writeAmendment } from './write';

export interface Posted {
  /** The new event, or the one that the loan had already. */
  event: LoanEvent;
  repeat: boolean;
  amended: Amended;
}

/** An officer's entry on a locked loan. Where it may be money that the loan already has, it is refused with a question. */
export async function postEvent(
  tx: Db,
  loan: LoanRecord,
  told: NewEvent,
  officerId: string | null,
  now: Date,
): Promise<Posted> {
  const amended = await writeAmendment(
    tx,
    loan,
    { source: 'staff', events: [told], recordedBy: officerId },
    now,
  );
  const [outcome] = amended.outcomes;
  const event = currentEntries(amended.facts.events).find(({ entry }) => entry === outcome?.entry);
  if (!outcome || !event) throw notFound();
  if (outcome.result === 'held')
    throw new Refusal('same_money', outcome.message, { same_as: event.reference });
  return { event, repeat: outcome.result === 'repeat', amended };
}
