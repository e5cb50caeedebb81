#!/usr/bin/env node
import { Command } from 'commander';
import { reportFailure } from './commands/failure';

// Each command is loaded when it runs, so that `serve` never loads the demo and --help is quick.
const operator = () => import('./commands/operator');

const program = new Command('edloan')
  .description('Education loan servicing: the API, the web app and the tools to run them')
  .showHelpAfterError();

program
  .command('demo')
  .description('Run on a sample book in memory, on 127.0.0.1, with the sign-in code 123456')
  .addHelpText('after', '\nSettings: PORT (4000), LENDER_NAME, SUPPORT_CONTACT.')
  .action(async () => (await import('./commands/demo')).demo());

program
  .command('serve')
  .description('Run on PostgreSQL, applying any migrations first')
  .addHelpText(
    'after',
    `
Required settings: DATABASE_URL, FILES_URL, and SMTP_URL with MAIL_FROM or SMS_URL.
Optional: PORT (4000), HOST (127.0.0.1), SMS_TEXT, TLS_CERT with TLS_KEY, TRUST_PROXY,
LENDER_NAME, SUPPORT_CONTACT.`,
  )
  .action(async () => (await import('./commands/serve')).serve());

const staff = program.command('staff').description('Manage staff accounts');
staff
  .command('add')
  .description('Add a staff account, or change one')
  .requiredOption('--id <id>', 'the ID to sign in with, 8 to 12 digits')
  .requiredOption('--name <name>', 'their name')
  .requiredOption('--mobile <mobile>', 'a 10-digit Indian mobile')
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
  .argument('<id>', "the request's id")
  .requiredOption('--reason <text>', 'shown to the borrower')
  .action(async (id, { reason }) => (await operator()).trancheVoid(id, reason));

program
  .command('unlock')
  .description("Lift a customer's sign-in lock")
  .argument('<id>', 'the customer ID')
  .action(async (id) => (await operator()).unlock(id));

await program.parseAsync().catch(reportFailure);
