export const FILE_KINDS = ['customers', 'loans', 'changes', 'events', 'instalments'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

/** Why a row was refused, and where it is. */
export interface Problem {
  file: string;
  line?: number;
  column?: string;
  cause: string;
}

export const OUTCOMES = ['added', 'changed', 'left', 'refused'] as const;
export type Outcome = (typeof OUTCOMES)[number];
/** Every row of a file ends in exactly one of these. */
export type Counts = Record<Outcome, number>;

const HIDDEN = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const QUOTED_LENGTH = 40;

/** One line, with nothing from a file left in it that could steer a terminal. */
export function describeProblem({ file, line, column, cause }: Problem): string {
  const place = [file, line && `line ${line}`, column && `column ${column}`].filter(Boolean).join(', ');
  return `${place}: ${cause}`.replace(
    HIDDEN,
    (hidden) => `\\u${hidden.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export const quoted = (text: string): string =>
  `"${text.slice(0, QUOTED_LENGTH)}${text.length > QUOTED_LENGTH ? '…' : ''}"`;

/** A fault of a whole file. It is always found before anything is written. */
export class ImportError extends Error {
  override name = 'ImportError';

  constructor(problem: Problem) {
    super(`${describeProblem(problem)}. Nothing was imported.`);
  }
}

/** A cell that cannot be read. Its message follows the cell's text. */
export class CellError extends Error {}
