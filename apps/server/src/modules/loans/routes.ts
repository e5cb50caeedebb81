import { idParams, loanListReply, loanReply, scheduleReply } from '@edloan/domain/contract';
import { businessDay } from '../../platform/clock';
import { anyOfKeys, batchLookups } from '../../platform/database/batch';
import type { Api } from '../../platform/http/api';
import { wholeList } from '../../platform/http/paging';
import type { Services } from '../../platform/services';
import { findLoan } from './access';
import { presentLoan, presentSchedule } from './present';
import { hasParty, partiesOf, selectLoans } from './records';
import { loans } from './tables';

export function loanRoutes(api: Api, { db, clock }: Services): void {
  const today = () => businessDay(clock.now());
  const loansOfParty = batchLookups(
    selectLoans(db, { withOtherNumbers: false })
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
    async ({ caller, params }) => presentLoan(await findLoan(db, caller, params.id), caller.id, today()),
  );

  api.get(
    '/loans/:id/instalments',
    { schema: { summary: "A loan's whole schedule", params: idParams, response: { 200: scheduleReply } } },
    async ({ caller, params }) => presentSchedule(await findLoan(db, caller, params.id), today()),
  );
}
