import {
  changesInForce,
  openingDayOf,
  scheduleFactsOf,
  termsOn,
  timelineOf,
  type TermChange,
} from '@edloan/domain';
import { idParams, termChangeListReply, type TermChangeReply } from '@edloan/domain/contract';
import { eq } from 'drizzle-orm';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import type { Services } from '../../platform/services';
import { findLoan } from './access';
import { factsOf, type LoanRecord } from './records';
import { loanChanges } from './tables';

function presentChange(change: TermChange, at: Date, opening: boolean): TermChangeReply {
  return {
    effective_from: change.effective_from,
    dated: !change.noticed_on,
    opening,
    annual_rate: change.annual_rate ?? null,
    tenure_months: change.tenure_months ?? null,
    repayment_mode: change.repayment_mode ?? null,
    moratorium_end: change.moratorium_end ?? null,
    partial_amount: change.partial_amount ?? null,
    emi: change.emi ?? null,
    due_day: change.due_day ?? null,
    day_count: change.day_count ?? null,
    at: at.toISOString(),
  };
}

const setsAnything = ({
  effective_from,
  noticed_on,
  held_due_date,
  first_due_date,
  at,
  ...terms
}: TermChange & { at: Date }) => Object.values(terms).some((value) => value !== undefined);

/** The terms on the day of the first payout, and then each change since. */
function historyOf(loan: LoanRecord, recordedAt: Date[]): TermChangeReply[] {
  const facts = factsOf(loan);
  const openedOn = openingDayOf(scheduleFactsOf(facts).movements);
  const timeline = timelineOf(facts.terms, facts.changes);
  const opening = openedOn
    ? termsOn(timeline, openedOn)
    : (timeline.findLast(({ from }) => from === null) ?? timeline[0]);
  const { annual_rate, tenure_months, repayment_mode, due_day, day_count } = opening;
  const first = {
    ...{ effective_from: openedOn, annual_rate, tenure_months, repayment_mode, due_day, day_count },
    ...{
      moratorium_end: opening.moratorium_end ?? undefined,
      partial_amount: opening.partial_amount ?? undefined,
    },
  };
  const later = changesInForce(
    facts.changes.map((change, position) => ({ ...change, at: recordedAt[position] ?? loan.updated_at })),
  )
    .filter(({ effective_from: from }) => from !== null && (openedOn === null || from > openedOn))
    .filter(setsAnything);
  return [
    presentChange(first, loan.created_at, true),
    ...later.map((change) => presentChange(change, change.at, false)),
  ];
}

export function changeRoutes(api: Api, { db }: Services): void {
  api.get(
    '/loans/:id/changes',
    {
      schema: {
        summary: "The history of a loan's terms, oldest first",
        params: idParams,
        response: { 200: termChangeListReply },
      },
    },
    async ({ caller, params }) => {
      const loan = await findLoan(db, caller, params.id);
      const recorded = await db
        .select({ at: loanChanges.at })
        .from(loanChanges)
        .where(eq(loanChanges.loan_id, loan.id))
        .orderBy(loanChanges.position);
      return wholeList(
        historyOf(
          loan,
          recorded.map(({ at }) => at),
        ),
      );
    },
  );
}
