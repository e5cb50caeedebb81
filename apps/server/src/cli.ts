#!/usr/bin/env node
import { SENT_STATUSES } from '@edloan/domain';
import { Command, Option } from 'commander';
import { reportFailure } from './commands/failure';

// Each command is loaded when it runs, so that `serve` never loads the demo and --help is quick.
const operator = () => import('./commands/operator');

const program = new Command('edloan')
  .description('Education loan servicing: the API, the web app and the tools to run them')
  .showHelpAfterError();

program
  .command('demo')
  .description('Run on a sample book in memory, on 127.0.0.1, with the sign-in code 123456')
  .addHelpText(
    'after',
    '\nSettings: PORT (4000), LENDER_NAME, SUPPORT_CONTACT, PAYMENT_DETAILS, PAYMENT_UPI_ID.',
  )
  .action(async () => (await import('./commands/demo')).demo());

program
  .command('serve')
  .description('Run on PostgreSQL, applying any migrations first')
  .addHelpText(
    'after',
    `
Required settings: DATABASE_URL, FILES_URL, and SMTP_URL with MAIL_FROM or SMS_URL.
Optional: PORT (4000), HOST (127.0.0.1), SMS_TEXT, SMS_ALERT_TEXT, SMS_ACCEPTED,
TLS_CERT with TLS_KEY, TRUST_PROXY, CODES_PER_HOUR, LENDER_NAME, SUPPORT_CONTACT, PAYMENT_DETAILS,
PAYMENT_UPI_ID.`,
  )
  .action(async () => (await import('./commands/serve')).serve());

program
  .command('import')
  .description('Load or update the loan book from CSV or xlsx files')
  .option('--customers <file>', 'customer_id, name, mobile?, email? (at least one), type?')
  .option(
    '--loans <file>',
    'loan_number, customer_id, co_applicant_id?, product, security, collateral_note?, sanctioned_amount, ' +
      'annual_rate, tenure_months, repayment_mode, due_day, moratorium_end?, partial_amount?, day_count?, ' +
      'first_due_date?, status?, draw_until?, draw_hold?; with as_of?: outstanding_principal?, ' +
      'overdue_amount?, unpaid_charges?, advance?',
  )
  .option(
    '--changes <file>',
    'loan_number, effective_from, annual_rate?, tenure_months?, repayment_mode?, moratorium_end?, partial_amount?, emi?',
  )
  .option(
    '--events <file>',
    'loan_number, reference, kind, date, amount, narration?, reverses?, lowers?, request?, same_as?',
  )
  .option('--instalments <file>', 'loan_number, seq, due_date, amount, interest, principal, closing_balance')
  .addOption(
    new Option('--dates <order>', 'how to read 05/09/2026, where nothing in the file settles it').choices([
      'day-first',
      'month-first',
    ]),
  )
  .option('--encoding <name>', 'of the CSV files, such as windows-1252 or utf-16le, if it is not UTF-8')
  .option('--again', 'apply a file that was imported before, even over what later imports have set')
  .option('--dry-run', 'report the same counts and errors, and write nothing')
  .addHelpText(
    'after',
    `
Columns may come in any order; ? marks an optional one. Amounts are in rupees.
  type            student, institution
  product         student_international, student_domestic, institution
  security        secured, unsecured, rftl
  repayment_mode  full_emi, simple_interest, partial_interest
  day_count       monthly, actual_365
  status          sanctioned, active, closed
  kind            credit, debit, charge, disbursement, prepayment, waiver, correction
  lowers          tenure, emi

A loan's first import carries its whole history of events and changes; later ones carry what is new.
Running an import again changes nothing, and it is safe beside a running server.
A bad row skips its loan and is reported; the rest loads, and the exit status is 1.
It is 1 too when a row is held as perhaps the same money, or a balance differs from ours.

Required setting: DATABASE_URL.

Example:
  edloan import --customers customers.csv --loans loans.xlsx --events events.csv`,
  )
  .action(async (options) => (await import('./commands/import')).runImport(options));

program
  .command('export')
  .description('Write a CSV file to standard output')
  .command('requests')
  .description('The tranche requests for the payment team, a row each. It changes nothing.')
  .addOption(new Option('--status <status>', 'which requests').choices(SENT_STATUSES).default('approved'))
  .option('--since <date>', 'only those that reached the status on this date (YYYY-MM-DD) or later')
  .addHelpText(
    'after',
    '\nRequired setting: DATABASE_URL.\n\nExample:\n  edloan export requests > to-pay.csv',
  )
  .action(async (options) => (await import('./commands/export')).runExport(options));

const staff = program.command('staff').description('Manage staff accounts');
staff
  .command('add')
  .description('Add a staff account, or change one')
  .requiredOption('--id <id>', 'the ID to sign in with, 8 to 12 digits')
  .requiredOption('--name <name>', 'their name')
  .requiredOption('--mobile <mobile>', 'a 10-digit Indian mobile, or any other with + and its country code')
  .option('--email <email>', 'an e-mail address')
  .action(async (options) => (await operator()).staffAdd(options));
staff
  .command('remove')
  .description('Take the staff role away and end their sessions')
  .requiredOption('--id <id>', 'their ID')
  .action(async ({ id }) => (await operator()).staffRemove(id));

program
  .command('tranche')
  .description('Mend a tranche request')
  .command('void')
  .description('End an approved request whose payment failed, and free its limit')
  .argument('<id>', "the request's number, such as TR-1042, or its id")
  .requiredOption('--reason <text>', 'shown to the borrower')
  .action(async (id, { reason }) => (await operator()).trancheVoid(id, reason));

program
  .command('unlock')
  .description("Lift a customer's sign-in lock")
  .argument('<id>', 'the customer ID')
  .action(async (id) => (await operator()).unlock(id));

await program.parseAsync().catch(reportFailure);
