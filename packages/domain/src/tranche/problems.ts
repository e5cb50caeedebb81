import type { FieldProblems } from '../rule-error';

/** The API's wording of each broken rule. The app words the same codes in its own catalogue. */
const MESSAGES = {
  loan_closed: 'This loan is closed, so it cannot take a request',
  loan_matured: 'This loan has reached its last due date, so it cannot take a request',
  draw_ended: 'The last day to draw on this loan was {{date}}',
  draw_held: 'The lender has put tranches on hold: {{reason}}',
  too_many_open: 'A loan can have at most {{most}} open requests. Wait for one to finish, or cancel one',
  limit_used: 'The whole sanctioned amount is disbursed or requested',
  amount_missing: 'Enter an amount above zero',
  over_limit: 'Exceeds available limit of {{limit}}',
  purpose_missing: 'Choose what it is for',
  purpose_unfit: 'This purpose does not apply to this kind of loan',
  payee_type_missing: 'Choose who is to be paid',
  payee_name_missing: "Enter the payee's name",
  account_missing: "Enter the payee's account or reference",
  iban_mistyped: 'This IBAN has a mistake in it. Check it against the invoice',
  bank_code_mistyped: 'Enter an IFSC such as SBIN0001234, or a SWIFT code of 8 or 11 characters',
  currency_missing: "Choose the fee's currency",
  currency_unknown: '{{code}} is not a currency code. Check it against the invoice',
  needed_by_missing: 'Choose the date that you need it by',
  needed_by_past: 'Needed-by date must be today or later',
  needed_by_after_maturity: "Needed-by date must be before the loan's last due date, {{date}}",
  declaration_missing: 'Tick the declaration to submit',
  remark_missing: 'A remark is required to return a request',
  reason_missing: 'A reason is required to reject a request',
  utr_missing: 'The UTR is required to mark a request disbursed',
  paid_on_missing: 'Enter the date that it was paid out',
  paid_on_future: 'The date cannot be in the future',
  paid_on_early: 'The date cannot be before the request was first submitted, on {{date}}',
  far_from_asked: '{{paid}} is more than 10% away from the {{asked}} asked for. Say why in a remark',
} as const;

export type ProblemCode = keyof typeof MESSAGES;

/** A broken rule of a request. Its values are ready to show. */
export interface Problem<Code extends ProblemCode = ProblemCode> {
  code: Code;
  values?: Record<string, string>;
}
export type Problems<Field extends string = string> = Partial<Record<Field, Problem>>;

export const problemMessage = ({ code, values }: Problem): string =>
  MESSAGES[code].replace(/\{\{(\w+)\}\}/g, (_, name: string) => values?.[name] ?? '');

export function wordProblems<Field extends string>(
  problems: Problems<Field>,
  word: (problem: Problem) => string = problemMessage,
): FieldProblems<Field> {
  const entries = Object.entries(problems as Record<string, Problem>);
  return Object.fromEntries(
    entries.map(([field, problem]) => [field, word(problem)]),
  ) as FieldProblems<Field>;
}

/** Keeps the fields whose check found something. */
export function problemsOf<Field extends string>(checks: Record<Field, Problem | false | undefined>) {
  return Object.fromEntries(Object.entries(checks).filter(([, problem]) => problem)) as Problems<Field>;
}
