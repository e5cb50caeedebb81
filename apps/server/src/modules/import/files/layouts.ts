import {
  CUSTOMER_TYPES,
  EVENT_KINDS,
  LOAN_STATUSES,
  MAX_NAME_LENGTH,
  MAX_NARRATION_LENGTH,
  PRODUCTS,
  REPAYMENT_MODES,
  SECURITIES,
} from '@edloan/domain';
import { CellError, quoted, type FileKind } from '../report';
import * as cell from './cells';
import type { DateOrder } from './dates';

export interface Column<Value = unknown> {
  read: cell.CellReader<Value>;
  optional: boolean;
}

const MAX_COLLATERAL_LENGTH = 1000;
/** How exports write an empty cell. */
const NO_VALUE = /^(?:null|\\N|n\/?a|nil|none|nan|[-–—]+)$/i;
const FORMULA_ERROR = /^#(?:N\/A|[A-Z/0]+[!?]|#+)$/;

const required = <Value>(read: cell.CellReader<Value>): Column<Value> => ({ read, optional: false });

/** Null when its cell is empty, which clears what is stored; undefined when the file lacks it, which keeps it. */
const optional = <Value>(read: cell.CellReader<Value>): Column<Value | null | undefined> => ({
  read,
  optional: true,
});

/** The first column of each names the customer or the loan that a row belongs to. */
export const LAYOUTS = {
  customers: {
    customer_id: required(cell.customerId),
    name: required(cell.freeText(MAX_NAME_LENGTH)),
    mobile: required(cell.mobile),
    email: optional(cell.email),
    type: required(cell.oneOf(CUSTOMER_TYPES)),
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
    status: optional(cell.oneOf(LOAN_STATUSES)),
    outstanding_principal: optional(cell.rupees),
    as_of: optional(cell.date),
  },
  events: {
    loan_number: required(cell.loanNumber),
    reference: required(cell.reference),
    kind: required(cell.oneOf(EVENT_KINDS, { disbursal: 'disbursement' })),
    date: required(cell.date),
    amount: required(cell.rupees),
    narration: optional(cell.freeText(MAX_NARRATION_LENGTH)),
    reverses: optional(cell.reference),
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

export type Row<Kind extends FileKind> = { line: number } & {
  [Name in keyof Layout<Kind>]: Layout<Kind>[Name] extends Column<infer Value> ? Value : never;
};

export const columnsOf = (kind: FileKind): (Column & { name: string })[] =>
  Object.entries<Column>(LAYOUTS[kind]).map(([name, column]) => ({ name, ...column }));

/** A cell's value. Throws a CellError whose message is the whole cause. */
export function readCell(column: Column, text: string, order: DateOrder): unknown {
  if (text === '' || (column.optional && NO_VALUE.test(text))) {
    if (column.optional) return null;
    throw new CellError('It is empty');
  }
  try {
    if (text[0] === '#' && FORMULA_ERROR.test(text))
      throw new CellError("is a spreadsheet's error, not a value");
    return column.read(text, order);
  } catch (error) {
    if (error instanceof CellError) error.message = `${quoted(text)} ${error.message}`;
    throw error;
  }
}
