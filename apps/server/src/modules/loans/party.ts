import { sql } from 'drizzle-orm';
import type { PartyTest } from '../alerts/inbox';

export const isPartyToLoan: PartyTest = (customerId, loanId) => sql`exists (
  select from loans where loans.id = ${loanId} and ${customerId} in (loans.customer_id, loans.co_applicant_id))`;
