/** What a broken rule is about, so that a form or an import can point at it. */
export interface RuleSubject {
  field?: string;
  /** The account event at fault, by its place among those told. */
  event?: number;
  /** The change of terms at fault. */
  effective_from?: string;
  /** The lender's instalment at fault. */
  seq?: number;
}

/** A broken business rule. Its message is fit to show. */
export class RuleError extends Error {
  readonly code: string;
  readonly subject: RuleSubject;

  constructor(code: string, message: string, subject: RuleSubject = {}) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
    this.subject = subject;
  }
}

/** Messages by field name; empty when all is well. */
export type FieldProblems<Field extends string = string> = Partial<Record<Field, string>>;
