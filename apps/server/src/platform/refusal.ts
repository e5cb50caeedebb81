import type { EraseReason, FieldProblems } from '@edloan/domain';
import type { ErrorReply } from '@edloan/domain/contract';

/** Something that we will not do. Its message is fit to show; HTTP and the command line each number its code. */
export class Refusal extends Error {
  override name = 'Refusal';
  readonly reply: ErrorReply;

  constructor(code: string, message: string, more: Omit<ErrorReply, 'code' | 'message'> = {}) {
    super(message);
    this.reply = { code, message, ...more };
  }
}

/** Also the answer for another customer's row, so that nobody learns what exists. */
export const notFound = () => new Refusal('not_found', 'We could not find that');

export const forbidden = (message: string) => new Refusal('forbidden', message);

export function refuseIfProblems(problems: FieldProblems): void {
  const [first] = Object.values(problems);
  if (first) throw new Refusal('invalid', first, { fields: problems as Record<string, string> });
}

export function retryLater(code: string, cause: string, waitMs: number): Refusal {
  const seconds = Math.ceil(waitMs / 1000);
  const [count, unit] =
    seconds < 60
      ? [seconds, 'second']
      : seconds <= 3600
        ? [Math.ceil(seconds / 60), 'minute']
        : [Math.ceil(seconds / 3600), 'hour'];
  const message = `${cause}. Try again in ${count} ${unit}${count === 1 ? '' : 's'}`;
  return new Refusal(code, message, { retry_after_seconds: seconds });
}

export const signInAgain = (erase?: EraseReason | null) =>
  new Refusal('signed_out', 'Your session has ended. Sign in again', erase ? { erase } : {});
