import { isCurrency } from '../money/currencies';
import { formatDay, type Day } from '../money/days';
import { asPaise, formatRupees, sumOf, type Paise } from '../money/money';
import type { Product } from '../loan/products';
import type { LoanStatus } from '../loan/facts/terms';
import { isBankCode, isLegible, isMistypedIban, type PayeeType } from './payee';
import { problemsOf, type Problem } from './problems';

export const PURPOSES = [
  'tuition',
  'accommodation',
  'travel',
  'living',
  'project',
  'receivables',
  'other',
] as const;
export type Purpose = (typeof PURPOSES)[number];

export const MAX_OPEN_REQUESTS = 3;
export const MAX_DRAFTS_PER_LOAN = 20;
export const MAX_REMARK_LENGTH = 1000;

export function purposesFor(product: Product): Purpose[] {
  return product === 'institution'
    ? ['project', 'receivables', 'other']
    : ['tuition', 'accommodation', 'travel', 'living', 'other'];
}

/** A request's fields. A draft may lack any of them. */
export interface RequestFields {
  amount: Paise | null;
  purpose: Purpose | null;
  payee_type: PayeeType | null;
  payee_name: string | null;
  payee_account_ref: string | null;
  payee_bank_code: string | null;
  payee_reference: string | null;
  fee_currency: string | null;
  fee_foreign_amount: string | null;
  needed_by: Day | null;
}

/** What the request rules need to know of a loan. */
export interface DrawableLoan {
  product: Product;
  status: LoanStatus;
  sanctioned_amount: Paise;
  disbursed_amount: Paise;
  maturity_date: Day | null;
  draw_until: Day | null;
  draw_hold: string | null;
  open_requests: readonly { amount: Paise }[];
}

export function availableLimit(
  loan: Pick<DrawableLoan, 'status' | 'sanctioned_amount' | 'disbursed_amount' | 'open_requests'>,
): Paise {
  if (loan.status === 'closed') return 0;
  const requested = sumOf(loan.open_requests, (request) => request.amount);
  return asPaise(Math.max(loan.sanctioned_amount - loan.disbursed_amount - requested, 0));
}

export type RequestBlock = Problem<
  'loan_closed' | 'loan_matured' | 'draw_ended' | 'draw_held' | 'too_many_open' | 'limit_used'
>;

/** Why nothing can be requested or approved on this loan, if so. `today` is the business date. */
export function checkDrawing(loan: DrawableLoan, today: Day): RequestBlock | null {
  if (loan.status === 'closed') return { code: 'loan_closed' };
  if (loan.maturity_date !== null && today >= loan.maturity_date) return { code: 'loan_matured' };
  if (loan.draw_until && today > loan.draw_until)
    return { code: 'draw_ended', values: { date: formatDay(loan.draw_until) } };
  return loan.draw_hold ? { code: 'draw_held', values: { reason: loan.draw_hold } } : null;
}

/** Why this loan can take no new request just now, if so. */
export function checkLoan(loan: DrawableLoan, today: Day): RequestBlock | null {
  const block = checkDrawing(loan, today);
  if (block) return block;
  if (loan.open_requests.length >= MAX_OPEN_REQUESTS)
    return { code: 'too_many_open', values: { most: String(MAX_OPEN_REQUESTS) } };
  return availableLimit(loan) === 0 ? { code: 'limit_used' } : null;
}

export const purposeProblem = (purpose: Purpose, product: Product): Problem | undefined =>
  purposesFor(product).includes(purpose) ? undefined : { code: 'purpose_unfit' };

function amountProblem(amount: Paise | null, limit: Paise): Problem | undefined {
  if (amount === null || amount <= 0) return { code: 'amount_missing' };
  return amount > limit ? { code: 'over_limit', values: { limit: formatRupees(limit) } } : undefined;
}

function accountProblem(account: string | null): Problem | undefined {
  if (account === null || !isLegible(account)) return { code: 'account_missing' };
  return isMistypedIban(account) ? { code: 'iban_mistyped' } : undefined;
}

function currencyProblem({
  fee_currency: code,
  fee_foreign_amount: fee,
}: RequestFields): Problem | undefined {
  if (code === null) return fee === null ? undefined : { code: 'currency_missing' };
  return isCurrency(code) ? undefined : { code: 'currency_unknown', values: { code } };
}

function neededByProblem(neededBy: Day | null, maturity: Day | null, localToday: Day): Problem | undefined {
  if (neededBy === null) return { code: 'needed_by_missing' };
  if (neededBy < localToday) return { code: 'needed_by_past' };
  if (maturity === null || neededBy < maturity) return undefined;
  return { code: 'needed_by_after_maturity', values: { date: formatDay(maturity) } };
}

/** What stops these fields from being submitted. `localToday` is the date where the borrower is. */
export function checkRequest(fields: RequestFields, loan: DrawableLoan, localToday: Day) {
  const { purpose, payee_bank_code: bankCode } = fields;
  return problemsOf<Exclude<keyof RequestFields, 'fee_foreign_amount' | 'payee_reference'>>({
    amount: amountProblem(fields.amount, availableLimit(loan)),
    purpose: purpose === null ? { code: 'purpose_missing' } : purposeProblem(purpose, loan.product),
    payee_type: fields.payee_type === null && { code: 'payee_type_missing' },
    payee_name: !isLegible(fields.payee_name) && { code: 'payee_name_missing' },
    payee_account_ref: accountProblem(fields.payee_account_ref),
    payee_bank_code: !!bankCode && !isBankCode(bankCode) && { code: 'bank_code_mistyped' },
    fee_currency: currencyProblem(fields),
    needed_by: neededByProblem(fields.needed_by, loan.maturity_date, localToday),
  });
}

type Payment = Pick<RequestFields, 'amount' | 'payee_name' | 'payee_account_ref'>;
const squeezed = (text: string | null) => (text ?? '').replace(/[\s.,-]/g, '').toLowerCase();

/** An open request for the same amount to the same payee: probably a repeat. */
export function findLikelyRepeat<Open extends Payment>(
  fields: Payment,
  open: readonly Open[],
): Open | undefined {
  return open.find(
    (other) =>
      other.amount === fields.amount &&
      (squeezed(other.payee_name) === squeezed(fields.payee_name) ||
        squeezed(other.payee_account_ref) === squeezed(fields.payee_account_ref)),
  );
}
