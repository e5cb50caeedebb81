import { DrizzleQueryError } from 'drizzle-orm/errors';

function* causesOf(error: unknown): Generator<Error & { code?: unknown; syscall?: unknown }> {
  for (let cause = error; cause instanceof Error; cause = cause.cause) yield cause;
}

// SQLSTATE classes 08, 53 and 57 are connection, resource and shutdown faults; 40 is a deadlock worth retrying;
// 25 has a transaction that stood still, and a standby that is not yet promoted.
const AWAY_CODE =
  /^(08|40|53|57)[0-9A-Z]{3}$|^25(P03|006)$|^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)/;
const AWAY_MESSAGE =
  /^(Connection terminated|timeout (exceeded|expired)|Query read timeout|Client (has encountered|was closed))/;

export function isDatabaseAway(error: unknown): boolean {
  return [...causesOf(error)].some(
    ({ code, message, syscall }) =>
      syscall === 'connect' || AWAY_CODE.test(String(code)) || AWAY_MESSAGE.test(message),
  );
}

/** What may be logged of a fault. Messages stay out: a query's carries its parameters, and others quote values. */
export function describeFault(error: unknown): string {
  const causes = [...causesOf(error)];
  const names = causes.map((cause) => {
    const kind = cause instanceof DrizzleQueryError ? 'QueryError' : cause.name;
    return typeof cause.code === 'string' ? `${kind} ${cause.code}` : kind;
  });
  const { stack = '', message = '' } = causes[0] ?? {};
  const frames = stack.replace(message, '').split('\n').slice(1, 6);
  return [names.join(' < ') || 'Unknown fault', ...frames].join('\n');
}
