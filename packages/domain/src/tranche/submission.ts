import type { RequestFields } from './tranche-rules';

export const REQUEST_FIELDS = [
  'amount',
  'purpose',
  'payee_type',
  'payee_name',
  'payee_account_ref',
  'payee_bank_code',
  'payee_reference',
  'fee_currency',
  'fee_foreign_amount',
  'needed_by',
] as const satisfies (keyof RequestFields)[];

interface SentFile {
  id: string;
  file_name: string;
}

/** A copy of what one submit sent. */
export interface Submission extends RequestFields {
  files: SentFile[];
}

export function submissionOf(request: RequestFields, files: readonly SentFile[]): Submission {
  const fields = Object.fromEntries(REQUEST_FIELDS.map((name) => [name, request[name]]));
  return {
    ...(fields as unknown as RequestFields),
    files: files.map(({ id, file_name }) => ({ id, file_name })),
  };
}

const filesOnlyIn = (one: Submission, other: Submission) =>
  one.files.filter((file) => !other.files.some(({ id }) => id === file.id));

/** What a resubmit changed. A file is known by its id, so one replaced under the same name shows too. */
export function compareSubmissions(before: Submission, after: Submission) {
  return {
    fields: REQUEST_FIELDS.filter((name) => (before[name] || null) !== (after[name] || null)),
    addedFiles: filesOnlyIn(after, before),
    removedFiles: filesOnlyIn(before, after),
  };
}
