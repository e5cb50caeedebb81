import { randomBytes } from 'node:crypto';
import { compareDays, journalOf, meaningIn, type Journal, type LoanEvent } from '@edloan/domain';
import {
  accountEventBody,
  accountEventListReply,
  day,
  idParams,
  pageQuery,
  postedEventReply,
  type AccountEvent,
} from '@edloan/domain/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import { onlyRow, type Db } from '../../platform/database/database';
import type { Api } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import { PAGE_SIZE, pageOf, readCursor } from '../../platform/http/paging';
import type { Services } from '../../platform/services';
import { customers } from '../customers/tables';
import { findLoan, lockLoan } from './access';
import { postEvent } from './post-event';
import { factsOf, partiesOf } from './records';
import { accountEvents } from './tables';

interface Listing {
  loanId: string;
  /** All of the loan's events, by position. */
  recorded: readonly LoanEvent[];
  journal: Journal;
  /** Borrowers see only "the lender". */
  forStaff: boolean;
}

/** Adds what the figures have no use for, and so is not read with the loan. */
async function presentEvents(
  db: Db,
  events: LoanEvent[],
  { loanId, recorded, journal, forStaff }: Listing,
): Promise<AccountEvent[]> {
  const positions = events.map((event) => recorded.indexOf(event));
  const { id, position, narration, at } = accountEvents;
  const rows = await db
    .select({ id, position, narration, at, officer: customers.name })
    .from(accountEvents)
    .leftJoin(customers, eq(customers.id, accountEvents.recorded_by))
    .where(and(eq(accountEvents.loan_id, loanId), inArray(position, positions)));
  return events.map((event, index) => {
    const row = onlyRow(rows.filter((each) => each.position === positions[index]));
    const canceller = journal.cancelledBy.get(event);
    return {
      id: row.id,
      loan_id: loanId,
      entry: event.entry,
      kind: event.kind,
      meaning: meaningIn(journal, event),
      amount: event.amount,
      date: event.date,
      reference: event.reference,
      narration: row.narration,
      reverses: journal.targets.get(event)?.reference ?? event.reverses ?? null,
      lowers: event.lowers ?? null,
      cancelled_by: canceller ? { meaning: meaningIn(journal, canceller), date: canceller.date } : null,
      source: forStaff ? event.source : null,
      posted_by: forStaff ? row.officer : null,
      at: row.at.toISOString(),
    };
  });
}

const eventCursor = z.tuple([day, z.int32()]);
const newestFirst = (a: Pick<LoanEvent, 'date' | 'entry'>, b: Pick<LoanEvent, 'date' | 'entry'>) =>
  compareDays(b.date, a.date) || b.entry - a.entry;

export function eventRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/loans/:id/account-events',
    {
      schema: {
        summary: "A loan's account activity, newest first",
        params: idParams,
        querystring: pageQuery,
        response: { 200: accountEventListReply },
      },
    },
    async ({ caller, params, query }) => {
      const loan = await findLoan(db, caller, params.id);
      const after = readCursor(query.cursor, eventCursor);
      const recorded = factsOf(loan).events;
      const journal = journalOf(recorded);
      const page = journal.entries
        .filter((event) => !after || newestFirst({ date: after[0], entry: after[1] }, event) < 0)
        .sort(newestFirst)
        .slice(0, PAGE_SIZE + 1);
      const forStaff = !partiesOf(loan).includes(caller.id);
      const shown = await presentEvents(db, page, { loanId: loan.id, recorded, journal, forStaff });
      return pageOf(
        shown,
        (event) => [event.date, event.entry],
        (event) => event,
      );
    },
  );

  api.post(
    '/staff/account-events',
    {
      schema: {
        summary: 'Post a payment, bounce, charge, payout, prepayment, waiver or correction',
        body: accountEventBody,
        response: { 201: postedEventReply },
      },
    },
    async (request, reply) => {
      const { loan_id, narration, ...given } = request.body;
      const reference = given.reference || `POST-${randomBytes(6).toString('hex').toUpperCase()}`;
      const posted = await writeOnce(services, request, async (tx, now) => {
        const loan = await lockLoan(tx, request.caller, loan_id, 'decide');
        const told = { ...given, reference, narration: narration ?? '' };
        const { event, repeat, amended } = await postEvent(tx, loan, told, request.caller.id, now);
        const recorded = amended.facts.events;
        const listing = { loanId: loan.id, recorded, journal: journalOf(recorded), forStaff: true };
        return { ...onlyRow(await presentEvents(tx, [event], listing)), repeat };
      });
      return reply.code(201).send(posted);
    },
  );
}
