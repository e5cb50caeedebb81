import type { EventKind } from '@edloan/domain';
import type { Sign } from './files/cells';
import { ONE_NEEDED, readCell, type Cells, type Row } from './files/layouts';
import { CellError, quoted, type FileKind, type Problem } from './report';
import type { StagedFile } from './stage';
import { linesOf, rowsOf, type PackedRows, type StagedRow } from './staged-rows';

/** All that one file says about one customer or loan. */
export interface Group<Kind extends FileKind> {
  file: string;
  /** The customer ID or loan number as first written, and its line. */
  owner: string;
  line: number;
  /** Without exact repeats, or rows that say nothing. */
  rows: Row<Kind>[];
  /** With those, and with bad rows. */
  count: number;
  problems: Problem[];
  notes: Problem[];
}

type AnyRow = Record<string, unknown> & { line: number };
type Findings = Pick<Group<FileKind>, 'file' | 'problems' | 'notes'>;

/** The column that tells apart the rows of one owner. Whether two events are one is a rule of the loan. */
const ROW_KEYS: Record<FileKind, string | null> = {
  customers: 'customer_id',
  loans: 'loan_number',
  changes: 'effective_from',
  events: null,
  instalments: 'seq',
};

/** A minus on a charge or a disbursement could as well mean its refund, so only a debit's is taken as its own. */
const SIGNS: Record<EventKind, Sign[]> = {
  credit: ['+', 'Cr'],
  prepayment: ['+', 'Cr'],
  waiver: ['+', 'Cr'],
  debit: ['-', 'Dr'],
  charge: ['+', 'Dr'],
  disbursement: ['+', 'Dr'],
  correction: ['+', '-', 'Cr', 'Dr'],
};

function settleEvent(cells: Cells<'events'>, { file, problems, notes }: Findings): Row<'events'> | null {
  const { line, kind, amount } = cells;
  if (amount.size === 0) {
    notes.push({ file, line, column: 'amount', cause: 'The amount is zero, so the row was left' });
    return null;
  }
  if (amount.sign && !SIGNS[kind].includes(amount.sign)) {
    const cause = `The sign "${amount.sign}" does not fit a ${kind}. To cancel an event, send a correction that names it`;
    problems.push({ file, line, column: 'amount', cause });
    return null;
  }
  return { ...cells, amount: amount.size, narration: cells.narration ?? '' };
}

function readRows(
  { kind, columns, order }: StagedFile,
  packed: PackedRows,
  lines: number[],
  findings: Findings,
): AnyRow[] {
  const { file, problems, notes } = findings;
  const at = { line: 0, column: '', text: '' };
  const note = (cause: string) =>
    notes.push({ file, line: at.line, column: at.column, cause: `${quoted(at.text)} ${cause}` });
  const context = { order, note };

  function readRow(staged: StagedRow, line: number): AnyRow | null {
    const known = problems.length;
    const row: AnyRow = { line };
    at.line = line;
    if (staged[0]) problems.push({ file, line, ...staged[0] });
    else {
      columns.forEach((column, index) => {
        if (index === 0) return (row[column.name] = packed.owner);
        at.column = column.name;
        at.text = staged[index] as string;
        try {
          row[column.name] = readCell(column, at.text, context);
        } catch (error) {
          if (!(error instanceof CellError)) throw error;
          problems.push({ file, line, column: column.name, cause: error.message });
        }
      });
    }
    if (problems.length > known) return null;
    if (kind === 'events') return settleEvent(row as Cells<'events'>, findings);
    if (kind === 'changes' && ONE_NEEDED.changes?.every((name) => row[name] == null)) {
      notes.push({ file, line, cause: 'The row changes no term, so it was left' });
      return null;
    }
    return row;
  }

  return rowsOf(packed)
    .map((staged, index) => readRow(staged, lines[index] as number))
    .filter((row) => row !== null);
}

function withoutRepeats(
  { kind, columns }: StagedFile,
  rows: AnyRow[],
  { file, problems }: Findings,
): AnyRow[] {
  const key = ROW_KEYS[kind];
  if (!key || rows.length < 2) return rows;
  const byKey = new Map<unknown, AnyRow>();
  for (const row of rows) {
    const twin = byKey.get(row[key]);
    if (!twin) byKey.set(row[key], row);
    const differing = twin && columns.find(({ name }) => row[name] !== twin[name]);
    if (differing) {
      const cause = `Line ${twin.line} has the same ${key} with another ${differing.name}`;
      problems.push({ file, line: row.line, column: differing.name, cause });
    }
  }
  return [...byKey.values()];
}

export function readGroup<Kind extends FileKind>(
  staged: StagedFile<Kind> | undefined,
  packed: PackedRows | undefined,
): Group<Kind> | undefined {
  if (!staged || !packed) return undefined;
  const findings: Findings = { file: staged.file, problems: [], notes: [] };
  const lines = linesOf(packed);
  const rows = withoutRepeats(staged, readRows(staged, packed, lines, findings), findings) as Row<Kind>[];
  return { ...findings, owner: packed.owner, line: lines[0] as number, rows, count: lines.length };
}

/** An optional column that the file lacks keeps what is stored. */
export const givenOr = <Value>(
  given: Value | null | undefined,
  stored: Value | null | undefined,
): Value | null => (given === undefined ? (stored ?? null) : given);

/** Whether a spreadsheet could have made `given` out of `stored`, by taking it for a number. */
export const lostZeros = (given: string, stored: string): boolean =>
  given !== stored && /^0+\d+$/.test(stored) && stored.replace(/^0+/, '') === given;

export const lostZerosCause = (stored: string): string =>
  `This looks like ${stored}, which is already loaded, without its leading zeros. Format the column as text`;
