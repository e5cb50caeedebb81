import { parseCustomerId } from '@edloan/domain';
import {
  idParams,
  loanListReply,
  loanReply,
  loanSearchQuery,
  loanSearchReply,
  scheduleReply,
  textInput,
} from '@edloan/domain/contract';
import { and, eq, gt, like, or } from 'drizzle-orm';
import { businessDay } from '../../platform/clock';
import { anyOfKeys, batchLookups } from '../../platform/database/batch';
import type { Api } from '../../platform/http/api';
import { PAGE_SIZE, pageOf, readCursor, wholeList } from '../../platform/http/paging';
import type { Services } from '../../platform/services';
import { customers } from '../customers/tables';
import { reachLoan } from './access';
import { presentLoan, presentSchedule } from './present';
import { hasParty, partiesOf, selectLoans } from './records';
import { loanNumberKey, loans } from './tables';

export function loanRoutes(api: Api, { db, clock }: Services): void {
  const today = () => businessDay(clock.now());
  const loansOfParty = batchLookups(
    selectLoans(db)
      .where(hasParty(anyOfKeys('uuid')))
      .orderBy(loans.loan_number)
      .prepare('loans_of_parties'),
    (loan, party) => partiesOf(loan).includes(party),
  );

  api.get(
    '/loans',
    {
      schema: {
        summary: "The caller's loans, with all that the dashboard shows",
        response: { 200: loanListReply },
      },
    },
    async ({ caller }) => {
      const rows = await loansOfParty(caller.id);
      return wholeList(rows.map((loan) => presentLoan(loan, caller.id, today())));
    },
  );

  api.get(
    '/loans/:id',
    { schema: { summary: 'One loan', params: idParams, response: { 200: loanReply } } },
    async ({ caller, params }) => presentLoan(await reachLoan(db, caller, params.id), caller.id, today()),
  );

  api.get(
    '/loans/:id/instalments',
    { schema: { summary: "A loan's whole schedule", params: idParams, response: { 200: scheduleReply } } },
    async ({ caller, params }) => presentSchedule(await reachLoan(db, caller, params.id), today()),
  );

  api.get(
    '/staff/loans',
    { schema: { summary: 'Find loans', querystring: loanSearchQuery, response: { 200: loanSearchReply } } },
    async ({ caller, query }) => {
      const after = readCursor(query.cursor, textInput(100));
      const [party] = await db
        .select({ id: customers.id })
        .from(customers)
        .where(eq(customers.customer_id, parseCustomerId(query.q) ?? ''));
      const prefix = `${query.q.toUpperCase().replace(/[\\%_]/g, '\\$&')}%`;
      const matches = or(like(loanNumberKey, prefix), party && hasParty(party.id));
      const rows = await selectLoans(db)
        .where(and(matches, after === undefined ? undefined : gt(loanNumberKey, after)))
        .orderBy(loanNumberKey)
        .limit(PAGE_SIZE + 1);
      return pageOf(
        rows,
        (loan) => loan.loan_number.toUpperCase(),
        (loan) => ({
          ...presentLoan(loan, caller.id, today()),
          borrower_customer_id: loan.borrower_customer_id,
        }),
      );
    },
  );
}
