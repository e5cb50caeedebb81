import { describeFault, isDatabaseAway } from '../platform/failures';

/** These errors are written for people. Any other may quote a query's values, so only its kind is shown. */
const WORDED = ['SettingsError', 'Refusal', 'RuleError', 'FileStoreError', 'ImportError'];
// PostgreSQL refused the role, its password or the database's name.
const BAD_LOGIN = /^(28|3D)/;

function explain(error: unknown): string {
  const { name, message, code = '', syscall } = error as NodeJS.ErrnoException;
  if (WORDED.includes(name)) return message;
  if (syscall === 'listen')
    return `Cannot listen on that HOST and PORT (${code}). Is another server using it?`;
  if (BAD_LOGIN.test(code)) return `PostgreSQL refused DATABASE_URL: ${message}`;
  if (isDatabaseAway(error)) return 'Cannot reach the database at DATABASE_URL.';
  return `Unexpected fault: ${describeFault(error)}`;
}

export function reportFailure(error: unknown): never {
  console.error(`edloan: ${explain(error)}`);
  process.exit(1);
}
