import type { FieldProblems } from '@edloan/domain';
import type { ErrorReply } from '@edloan/domain/contract';

/** A request that we will not carry out. Its message is fit to show. */
export class Refusal extends Error {
  override name = 'Refusal';
  readonly status: number;
  readonly reply: ErrorReply;

  constructor(
    status: number,
    code: string,
    message: string,
    more: Omit<ErrorReply, 'code' | 'message'> = {},
  ) {
    super(message);
    this.status = status;
    this.reply = { code, message, ...more };
  }
}

/** Also the answer for another customer's row, so that nobody learns what exists. */
export const notFound = () => new Refusal(404, 'not_found', 'We could not find that');

export const forbidden = (message: string) => new Refusal(403, 'forbidden', message);

export function refuseIfProblems(problems: FieldProblems): void {
  const [first] = Object.values(problems);
  if (first) throw new Refusal(422, 'invalid', first, { fields: problems as Record<string, string> });
}

export function retryLater(status: number, code: string, cause: string, waitMs: number): Refusal {
  const seconds = Math.ceil(waitMs / 1000);
  const [count, unit] =
    seconds < 60
      ? [seconds, 'second']
      : seconds <= 3600
        ? [Math.ceil(seconds / 60), 'minute']
        : [Math.ceil(seconds / 3600), 'hour'];
  const message = `${cause}. Try again in ${count} ${unit}${count === 1 ? '' : 's'}`;
  return new Refusal(status, code, message, { retry_after_seconds: seconds });
}

export const signInAgain = () => new Refusal(401, 'signed_out', 'Your session has ended. Sign in again');
