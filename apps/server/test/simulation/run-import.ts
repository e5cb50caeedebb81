import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { importBook } from '../../src/modules/import/import-book';

const AMOUNTS = [
  ...['sanctioned_amount', 'partial_amount', 'emi', 'amount', 'interest', 'principal', 'closing_balance'],
  ...['outstanding_principal', 'overdue_amount', 'unpaid_charges', 'advance'],
];
const EVENT_COLUMNS = ['reference', 'kind', 'date', 'amount', 'reverses', 'lowers', 'request', 'same_as'];
const ROW_COLUMNS = ['seq', 'due_date', 'amount', 'interest', 'principal', 'closing_balance'];

const cell = (row, name) =>
  AMOUNTS.includes(name) && row[name] != null ? (row[name] / 100).toFixed(2) : row[name];

/** Imports the loan's row with what is new, and its recent events over again, as a lender's export would hold them. */
export async function runImport({ app, folder, unique }, loan, night) {
  const { terms = loan.terms, closed = loan.closedOn, balance, changes = [], events = [], rows = [] } = night;
  const loanRow = {
    customer_id: loan.parties[0].customerId,
    product: 'student_international',
    security: 'unsecured',
    status: closed ? 'closed' : 'active',
    ...terms,
    ...balance,
  };
  const recent = loan.events.filter(({ source }) => source === 'import').slice(-3);
  const resent = recent.map((event) => ({ ...event, request: null, same_as: null }));
  const files = {
    loans: [Object.keys(loanRow), [loanRow]],
    changes: [['effective_from', 'annual_rate', 'tenure_months', 'emi'], changes],
    events: [EVENT_COLUMNS, [...resent, ...events]],
    instalments: [ROW_COLUMNS, rows],
  };
  // A file with the very bytes of an earlier one would be taken for that file, sent again.
  const title = unique('Export');
  const problems = [];
  const options = { onProblem: ({ cause }) => problems.push(cause) };
  for (const [kind, [columns, lines]] of Object.entries(files)) {
    if (lines.length === 0) continue;
    const body = lines.map((line) => [loan.number, ...columns.map((name) => cell(line, name))]);
    options[kind] = path.join(folder, `${kind}.csv`);
    writeFileSync(options[kind], [title, ['loan_number', ...columns], ...body, ''].join('\n'));
  }
  const { refused, differences } = await importBook({ pool: app.db.$client }, app.clock, options);
  return { refused, differences, problems };
}
