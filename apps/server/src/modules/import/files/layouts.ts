import {
  CUSTOMER_TYPES,
  DAY_COUNTS,
  EVENT_KINDS,
  LOAN_STATUSES,
  LOWERS,
  MAX_NAME_LENGTH,
  MAX_NARRATION_LENGTH,
  PRODUCTS,
  REPAYMENT_MODES,
  SECURITIES,
  type Paise,
} from '@edloan/domain';
import { CellError, quoted, type FileKind } from '../report';
import * as cell from './cells';

export interface Column<Value = unknown> {
  read: cell.CellReader<Value>;
  optional: boolean;
}

const MAX_COLLATERAL_LENGTH = 1000;
const MAX_HOLD_REASON_LENGTH = 300;
/** How exports write an empty cell. */
const NO_VALUE = /^(?:null|\\N|n\/?a|nil|none|nan|[-–—]+)$/i;
const FORMULA_ERROR = /^#(?:N\/A|[A-Z/0]+[!?]|#+)$/;

const required = <Value>(read: cell.CellReader<Value>): Column<Value> => ({ read, optional: false });

/** Null when its cell is empty, which clears what is stored; undefined when the file lacks it, which keeps it. */
const optional = <Value>(read: cell.CellReader<Value>): Column<Value | null | undefined> => ({
  read,
  optional: true,
});

/** A parent or guardian on a student's loan is of the student's type. */
const PERSONS = [
  'individual',
  'parent',
  'guardian',
  'father',
  'mother',
  'spouse',
  'co-applicant',
  'co-borrower',
];
const customerType = cell.oneOf(
  CUSTOMER_TYPES,
  Object.fromEntries(PERSONS.map((name) => [name, 'student'] as const)),
);

/** The first column of each names the customer or the loan that a row belongs to. */
export const LAYOUTS = {
  customers: {
    customer_id: required(cell.customerId),
    name: required(cell.freeText(MAX_NAME_LENGTH)),
    mobile: optional(cell.mobile),
    email: optional(cell.email),
    type: optional(customerType),
  },
  loans: {
    loan_number: required(cell.loanNumber),
    customer_id: required(cell.customerId),
    co_applicant_id: optional(cell.customerId),
    product: required(
      cell.oneOf(PRODUCTS, {
        'international student': 'student_international',
        'domestic student': 'student_domestic',
      }),
    ),
    security: required(cell.oneOf(SECURITIES, { 'receivables financing term loan': 'rftl' })),
    collateral_note: optional(cell.freeText(MAX_COLLATERAL_LENGTH)),
    sanctioned_amount: required(cell.rupees),
    annual_rate: required(cell.rate),
    tenure_months: required(cell.wholeNumber),
    repayment_mode: required(cell.oneOf(REPAYMENT_MODES)),
    due_day: required(cell.wholeNumber),
    moratorium_end: optional(cell.date),
    partial_amount: optional(cell.rupees),
    day_count: optional(cell.oneOf(DAY_COUNTS, { 'act/365': 'actual_365' })),
    first_due_date: optional(cell.date),
    status: optional(cell.oneOf(LOAN_STATUSES)),
    draw_until: optional(cell.date),
    draw_hold: optional(cell.freeText(MAX_HOLD_REASON_LENGTH)),
    as_of: optional(cell.date),
    outstanding_principal: optional(cell.rupees),
    overdue_amount: optional(cell.rupees),
    unpaid_charges: optional(cell.rupees),
    advance: optional(cell.rupees),
  },
  changes: {
    loan_number: required(cell.loanNumber),
    effective_from: required(cell.date),
    annual_rate: optional(cell.rate),
    tenure_months: optional(cell.wholeNumber),
    repayment_mode: optional(cell.oneOf(REPAYMENT_MODES)),
    moratorium_end: optional(cell.date),
    partial_amount: optional(cell.rupees),
    emi: optional(cell.rupees),
  },
  events: {
    loan_number: required(cell.loanNumber),
    reference: required(cell.reference),
    kind: required(cell.oneOf(EVENT_KINDS, { disbursal: 'disbursement', cr: 'credit', dr: 'debit' })),
    date: required(cell.date),
    amount: required(cell.signedRupees),
    narration: optional(cell.freeText(MAX_NARRATION_LENGTH)),
    reverses: optional(cell.reference),
    lowers: optional(cell.oneOf(LOWERS)),
    request: optional(cell.reference),
    same_as: optional(cell.reference),
  },
  instalments: {
    loan_number: required(cell.loanNumber),
    seq: required(cell.wholeNumber),
    due_date: required(cell.date),
    amount: required(cell.rupees),
    interest: required(cell.rupees),
    principal: required(cell.principal),
    closing_balance: required(cell.rupees),
  },
} satisfies Record<FileKind, Record<string, Column>>;

type Layout<Kind extends FileKind> = (typeof LAYOUTS)[Kind];

/** A row with each cell read on its own. */
export type Cells<Kind extends FileKind> = { line: number } & {
  [Name in keyof Layout<Kind>]: Layout<Kind>[Name] extends Column<infer Value> ? Value : never;
};

/** A row whose cells agree: an event's amount has been checked against its kind, and has no sign. */
export type Row<Kind extends FileKind> = Kind extends 'events'
  ? Omit<Cells<Kind>, 'amount' | 'narration'> & { amount: Paise; narration: string }
  : Cells<Kind>;

/** Optional columns of which a file needs at least one. */
export const ONE_NEEDED: Partial<Record<FileKind, string[]>> = {
  customers: ['mobile', 'email'],
  changes: ['annual_rate', 'tenure_months', 'repayment_mode', 'moratorium_end', 'partial_amount', 'emi'],
};

export const columnsOf = (kind: FileKind): (Column & { name: string })[] =>
  Object.entries<Column>(LAYOUTS[kind]).map(([name, column]) => ({ name, ...column }));

/** A cell's value. Throws a CellError whose message is the whole cause. */
export function readCell(column: Column, text: string, context: cell.CellContext): unknown {
  if (text === '' || (column.optional && NO_VALUE.test(text))) {
    if (column.optional) return null;
    throw new CellError('It is empty');
  }
  try {
    if (text[0] === '#' && FORMULA_ERROR.test(text))
      throw new CellError("is a spreadsheet's error, not a value");
    return column.read(text, context);
  } catch (error) {
    if (error instanceof CellError) error.message = `${quoted(text)} ${error.message}`;
    throw error;
  }
}
