import { referenceKey } from '@edloan/domain';
import { readCell, type Row } from './files/layouts';
import { CellError, type FileKind, type Problem } from './report';
import type { StagedFile, StagedRow } from './stage';

/** All that one file says about one customer or loan. */
export interface Group<Kind extends FileKind> {
  file: string;
  /** The customer ID or loan number as first written, and its line. */
  owner: string;
  line: number;
  /** Without exact repeats. */
  rows: Row<Kind>[];
  /** With repeats and bad rows. */
  count: number;
  problems: Problem[];
}

type AnyRow = Record<string, unknown> & { line: number };

/** What tells apart the rows of one owner. */
const ROW_KEYS: Record<FileKind, { column: string; of(row: AnyRow): unknown }> = {
  customers: { column: 'customer_id', of: () => null },
  loans: { column: 'loan_number', of: () => null },
  events: { column: 'reference', of: (row) => referenceKey(String(row.reference)) },
  instalments: { column: 'seq', of: (row) => row.seq },
};

/** A part's rows by their owner in upper case, still as text. */
export function takePart(staged: StagedFile | undefined, part: number): Map<string, StagedRow[]> {
  const byOwner = new Map<string, StagedRow[]>();
  for (const row of staged?.spill.read(part) ?? []) {
    const key = row[2].toUpperCase();
    const rows = byOwner.get(key);
    if (rows) rows.push(row);
    else byOwner.set(key, [row]);
  }
  return byOwner;
}

function readRow(
  { file, columns, order }: StagedFile,
  staged: StagedRow,
  problems: Problem[],
): AnyRow | null {
  const [line, misfit, owner] = staged;
  const known = problems.length;
  const row: AnyRow = { line };
  if (misfit) problems.push({ file, line, cause: misfit });
  else {
    columns.forEach((column, index) => {
      try {
        row[column.name] = index === 0 ? owner : readCell(column, staged[index + 2] as string, order);
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        problems.push({ file, line, column: column.name, cause: error.message });
      }
    });
  }
  return problems.length === known ? row : null;
}

export function readGroup<Kind extends FileKind>(
  staged: StagedFile<Kind> | undefined,
  texts: StagedRow[] | undefined,
): Group<Kind> | undefined {
  const first = texts?.[0];
  if (!staged || !first) return undefined;
  const { file, kind, columns } = staged;
  const key = ROW_KEYS[kind];
  const byKey = new Map<unknown, AnyRow>();
  const problems: Problem[] = [];
  for (const text of texts) {
    const row = readRow(staged, text, problems);
    if (!row) continue;
    const rowKey = key.of(row);
    const twin = byKey.get(rowKey);
    if (!twin) byKey.set(rowKey, row);
    const differing =
      twin && columns.slice(1).find(({ name }) => name !== key.column && row[name] !== twin[name]);
    if (differing) {
      const cause = `Line ${twin.line} has the same ${key.column} with another ${differing.name}`;
      problems.push({ file, line: row.line, column: differing.name, cause });
    }
  }
  return {
    file,
    owner: first[2],
    line: first[0],
    rows: [...byKey.values()] as Row<Kind>[],
    count: texts.length,
    problems,
  };
}

/** An optional column that the file lacks keeps what is stored. */
export const givenOr = <Value>(
  given: Value | null | undefined,
  stored: Value | null | undefined,
): Value | null => (given === undefined ? (stored ?? null) : given);

export const differs = <Values extends object>(next: Values, stored: NoInfer<Values>): boolean =>
  (Object.keys(next) as (keyof Values)[]).some((name) => next[name] !== stored[name]);

/** Whether a spreadsheet could have made `given` out of `stored`, by taking it for a number. */
export const lostZeros = (given: string, stored: string): boolean =>
  given !== stored && /^0+\d+$/.test(stored) && stored.replace(/^0+/, '') === given;

export const lostZerosCause = (stored: string): string =>
  `This looks like ${stored}, which is already loaded, without its leading zeros. Format the column as text`;
