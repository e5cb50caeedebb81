import { formatDay, type Day } from '../money/days';
import { formatRupees, sumOf, type Paise } from '../money/money';
import type { Product } from '../loan/products';
import type { FieldProblems } from '../rule-error';
import type { LoanStatus } from '../loan/terms';
import type { TrancheStatus } from './tranche-moves';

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

export const PAYEE_TYPES = ['institution', 'borrower'] as const;
export type PayeeType = (typeof PAYEE_TYPES)[number];

export const MAX_OPEN_REQUESTS = 3;
export const MAX_DRAFTS_PER_LOAN = 20;
export const MAX_PAYEE_LENGTH = 200;
export const MAX_REMARK_LENGTH = 1000;
export const DECLARATION_NEEDED = 'Tick the declaration to submit';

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
  fee_currency: string | null;
  fee_foreign_amount: string | null;
  needed_by: Day | null;
}

/** What the request rules need to know of a loan. */
export interface LoanRoom {
  product: Product;
  status: LoanStatus;
  sanctioned_amount: Paise;
  disbursed_amount: Paise;
  maturity_date: Day | null;
  open_requests: readonly { amount: Paise }[];
}

export function availableLimit(
  loan: Pick<LoanRoom, 'status' | 'sanctioned_amount' | 'disbursed_amount' | 'open_requests'>,
): Paise {
  if (loan.status === 'closed') return 0;
  const requested = sumOf(loan.open_requests, (request) => request.amount);
  return Math.max(loan.sanctioned_amount - loan.disbursed_amount - requested, 0);
}

export interface RequestBlock {
  code: 'loan_closed' | 'loan_matured' | 'too_many_open' | 'limit_used';
  message: string;
}

/** Why this loan can take no request at all just now, if so. `today` is the business date. */
export function requestBlock(loan: LoanRoom, today: Day): RequestBlock | null {
  if (loan.status === 'closed') {
    return { code: 'loan_closed', message: 'This loan is closed, so it cannot take a request' };
  }
  if (loan.maturity_date !== null && today >= loan.maturity_date) {
    return {
      code: 'loan_matured',
      message: 'This loan has reached its last due date, so it cannot take a request',
    };
  }
  if (loan.open_requests.length >= MAX_OPEN_REQUESTS) {
    const message = `A loan can have at most ${MAX_OPEN_REQUESTS} open requests. Wait for one to finish, or cancel one`;
    return { code: 'too_many_open', message };
  }
  if (availableLimit(loan) === 0) {
    return { code: 'limit_used', message: 'The whole sanctioned amount is disbursed or requested' };
  }
  return null;
}

export function purposeProblem(purpose: Purpose, product: Product): string | undefined {
  return purposesFor(product).includes(purpose)
    ? undefined
    : 'This purpose does not apply to this kind of loan';
}

function amountProblem(amount: Paise | null, limit: Paise): string | undefined {
  if (amount === null || amount <= 0) return 'Enter an amount above zero';
  return amount > limit ? `Exceeds available limit of ${formatRupees(limit)}` : undefined;
}

function neededByProblem(neededBy: Day | null, maturity: Day | null, localToday: Day): string | undefined {
  if (neededBy === null) return 'Choose the date that you need it by';
  if (neededBy < localToday) return 'Needed-by date must be today or later';
  if (maturity === null || neededBy < maturity) return undefined;
  return `Needed-by date must be before the loan's last due date, ${formatDay(maturity)}`;
}

function withoutBlanks<Field extends string>(problems: Record<Field, string | undefined | false>) {
  return Object.fromEntries(
    Object.entries(problems).filter(([, message]) => message),
  ) as FieldProblems<Field>;
}

/** What stops these fields from being submitted. `localToday` is the date where the borrower is. */
export function requestProblems(fields: RequestFields, loan: LoanRoom, localToday: Day) {
  return withoutBlanks<keyof RequestFields>({
    amount: amountProblem(fields.amount, availableLimit(loan)),
    purpose: fields.purpose === null ? 'Choose what it is for' : purposeProblem(fields.purpose, loan.product),
    payee_type: fields.payee_type === null && 'Choose who is to be paid',
    payee_name: !fields.payee_name && "Enter the payee's name",
    payee_account_ref: !fields.payee_account_ref && "Enter the payee's account or reference",
    fee_currency:
      fields.fee_foreign_amount !== null && fields.fee_currency === null && "Choose the fee's currency",
    fee_foreign_amount: false,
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

export interface Decision {
  status: TrancheStatus;
  remark?: string | null;
  utr?: string | null;
  disbursed_on?: Day | null;
}

export function decisionProblems(decision: Decision, today: Day) {
  const { status, remark, utr, disbursed_on: paidOn } = decision;
  const paidOut = status === 'disbursed';
  return withoutBlanks<Exclude<keyof Decision, 'status'>>({
    remark:
      !remark?.trim() &&
      ((status === 'returned' && 'A remark is required to return a request') ||
        (status === 'rejected' && 'A reason is required to reject a request')),
    utr: paidOut && !utr?.trim() && 'The UTR is required to mark a request disbursed',
    disbursed_on:
      paidOut &&
      (paidOn ? paidOn > today && 'The date cannot be in the future' : 'Enter the date that it was paid out'),
  });
}
