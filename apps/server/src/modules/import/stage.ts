import { MAX_EVENTS_PER_LOAN } from '@edloan/domain';
import { date, readsAmounts } from './files/cells';
import { UNDECODED, wrongEncoding } from './files/csv';
import { watchDates, type DateOrder } from './files/dates';
import { isFooter } from './files/footers';
import { isHeader, pickHeader, placeColumns, type PlacedColumn, type Table } from './files/header';
import { readCell } from './files/layouts';
import { misfitCheck } from './files/misfits';
import type { Source } from './files/open';
import { CellError, ImportError, quoted, type FileKind, type Problem } from './report';
import type { Run } from './run';
import type { Spill } from './spill';
import { packRows, type StagedRow } from './staged-rows';

export interface StagedFile<Kind extends FileKind = FileKind> {
  file: string;
  kind: Kind;
  /** The owner's column, then those of a staged row. */
  columns: PlacedColumn[];
  order: DateOrder;
  spill: Spill;
}

export type StagedFiles = { [Kind in FileKind]?: StagedFile<Kind> };

// A part expects some 20,000 rows, so only one key on a vast number of rows can get it this far.
const MAX_PART_ROWS = 30 * MAX_EVENTS_PER_LOAN;
const MOST_ROWS_HELD = 1000;
const MOST_NAMED = 20;

const listed = (names: string[]) => names.slice(0, MOST_NAMED).map(quoted).join(', ');

/** Where the columns lie under one header. Exports that were joined may each have their own. */
function layOut(file: string, kind: FileKind, table: Omit<Table, 'read'>) {
  const { columns, unused } = placeColumns(file, kind, table);
  const [owner, ...others] = columns as [PlacedColumn, ...PlacedColumn[]];
  const width = table.header.length;
  return {
    columns,
    unused,
    owner,
    others,
    width,
    names: columns.map(({ name }) => name).join(', '),
    amountsAt: new Set(columns.flatMap(({ read, index }) => (readsAmounts(read) ? index : []))),
    misfitOf: misfitCheck(columns, width, table.delimiter),
  };
}

/** The first pass: reads a file to its end, so that any fault of the whole file is known before a row is written. */
export async function stageFile(
  run: Run,
  { file, kind, encoding, open }: Source,
  spill: Spill,
  given: { dates?: DateOrder; advance(share: number): void },
): Promise<StagedFile> {
  const stop = (problem: Omit<Problem, 'file'>) => new ImportError({ file, ...problem });
  const table = await open();
  const dates = watchDates(file);
  let layout = layOut(file, kind, table);
  if (layout.unused.length > 0)
    run.note({ file, line: table.headerLine, cause: `Columns not used: ${listed(layout.unused)}` });
  if (table.unusedSheets?.length) run.note({ file, cause: `Sheets not used: ${listed(table.unusedSheets)}` });

  function takeHeader(header: string[], headerLine: number): void {
    const next = layOut(file, kind, pickHeader(file, kind, [{ ...table, header, headerLine }]));
    if (next.names !== layout.names) {
      const cause = `A second header has other columns (${next.names}) than the first. Import the two exports one after the other`;
      throw stop({ line: headerLine, cause });
    }
    layout = next;
  }

  // Rows mostly come a loan at a time, so they are held until the owner changes, and staged together.
  let held = { text: '', owner: '', lines: [] as number[], rows: [] as StagedRow[] };
  function flush(): void {
    const { owner, lines, rows } = held;
    if (
      rows.length > 0 &&
      spill.add(owner.toUpperCase(), packRows(owner, lines, rows), rows.length) > MAX_PART_ROWS
    ) {
      const cause = `Far too many rows share one ${layout.owner.name}. A loan can have at most ${MAX_EVENTS_PER_LOAN} events`;
      throw stop({ line: lines[0], column: layout.owner.name, cause });
    }
    held = { ...held, lines: [], rows: [] };
  }

  function takeOwner(text: string, line: number): boolean {
    try {
      const owner = readCell(layout.owner, text, { order: 'day-first', note: () => undefined }) as string;
      flush();
      Object.assign(held, { text, owner });
      return true;
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      run.refuse({ file, line, column: layout.owner.name, cause: error.message });
      run.counts[kind].refused++;
      return false;
    }
  }

  let footers = 0;
  /** Deals with a row that is blank, a header or a footer. */
  function passOver(cells: string[], line: number): boolean {
    if (!cells.some(Boolean)) return true;
    if (!/\d/.test(cells[layout.owner.index] ?? '') && isHeader(kind, cells)) {
      takeHeader(cells, line);
      return true;
    }
    if (!isFooter(cells, layout.columns)) return false;
    if (++footers <= MOST_NAMED) {
      const text = quoted(cells.filter(Boolean).join(' '));
      run.note({ file, line, cause: `${text} is a rule, a total or a trailer, and was passed over` });
    }
    return true;
  }

  /** The line of the last row, if it had fewer cells than the header. */
  let shortLine: number | undefined;
  function visit(cells: string[], line: number): void {
    const text = cells[layout.owner.index] ?? '';
    const sameOwner = text !== '' && text === held.text;
    const isPlain = sameOwner && layout.others.every(({ optional, index }) => optional || cells[index]);
    shortLine = undefined;
    if (!isPlain && passOver(cells, line)) return;
    if (cells.length < layout.width && cells.length > 1) shortLine = line;
    if (!sameOwner && !takeOwner(text, line)) return;

    const row: StagedRow = [layout.misfitOf(cells)];
    for (const { name, index, read } of layout.others) {
      const cell = cells[index] ?? '';
      if (cell.includes(UNDECODED)) throw stop({ line, column: name, cause: wrongEncoding(encoding) });
      if (read === date && cell && !row[0]) dates.see(cell, line, name);
      row.push(cell);
    }
    held.lines.push(line);
    if (held.rows.push(row) >= MOST_ROWS_HELD) flush();
  }

  const holdsAmounts = (index: number) => layout.amountsAt.has(index);
  const { lastRowEnded } = await table.read({ visit, holdsAmounts, advance: given.advance });
  if (shortLine && !lastRowEnded)
    throw stop({ line: shortLine, cause: 'The file ends in the middle of a row, so it may be cut short' });
  flush();
  if (footers > MOST_NAMED)
    run.note({ file, cause: `${footers - MOST_NAMED} more such rows were passed over` });

  return { file, kind, columns: layout.columns, order: dates.settle(given.dates), spill };
}
