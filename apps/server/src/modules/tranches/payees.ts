import { compactCode } from '@edloan/domain';
import type { Payee } from '@edloan/domain/contract';
import { and, desc, eq, ne } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { hasParty, type LoanParties } from '../loans/records';
import { loans } from '../loans/tables';
import { tranches } from './tables';

const accountKey = (payee: Payee) =>
  JSON.stringify([payee.payee_name, payee.payee_account_ref].map((text) => compactCode(text ?? '')));

/**
 * Each payee once, from every loan of this loan's borrower that the viewer is party to. A parent on two children's
 * loans is so never offered one child's student number for the other's fee.
 */
export async function earlierPayees(db: Db, loan: LoanParties, viewerId: string): Promise<Payee[]> {
  const named = await db
    .select({
      payee_type: tranches.payee_type,
      payee_name: tranches.payee_name,
      payee_account_ref: tranches.payee_account_ref,
      payee_bank_code: tranches.payee_bank_code,
      payee_reference: tranches.payee_reference,
      purpose: tranches.purpose,
      fee_currency: tranches.fee_currency,
      last_status: tranches.status,
    })
    .from(tranches)
    .innerJoin(loans, eq(loans.id, tranches.loan_id))
    .where(and(eq(loans.customer_id, loan.customer_id), hasParty(viewerId), ne(tranches.status, 'draft')))
    .orderBy(desc(tranches.serial));

  const latest = new Map<string, Payee>();
  for (const payee of named) if (!latest.has(accountKey(payee))) latest.set(accountKey(payee), payee);
  return [...latest.values()];
}
