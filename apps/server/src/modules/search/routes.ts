import { loanSearchQuery, loanSearchReply, textInput } from '@edloan/domain/contract';
import { inArray } from 'drizzle-orm';
import { businessDay } from '../../platform/clock';
import type { Api } from '../../platform/http/api';
import { PAGE_SIZE, pageOf, readCursor } from '../../platform/http/paging';
import type { Services } from '../../platform/services';
import { presentLoan } from '../loans/present';
import { selectLoans } from '../loans/records';
import { loanNumberKey, loans } from '../loans/tables';
import { matchingLoanIds } from './matches';

export function searchRoutes(api: Api, { db, clock }: Services): void {
  api.get(
    '/staff/loans',
    { schema: { summary: 'Find loans', querystring: loanSearchQuery, response: { 200: loanSearchReply } } },
    async ({ caller, query }) => {
      const after = readCursor(query.cursor, textInput(100));
      const ids = await matchingLoanIds(db, query.q, after, PAGE_SIZE + 1);
      const rows = await selectLoans(db).where(inArray(loans.id, ids)).orderBy(loanNumberKey);
      return pageOf(
        rows,
        (loan) => loan.loan_number.toUpperCase(),
        (loan) => ({
          ...presentLoan(loan, caller.id, businessDay(clock.now())),
          borrower_customer_id: loan.borrower_customer_id,
        }),
      );
    },
  );
}
