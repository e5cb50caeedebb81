import { MAX_EVENTS_PER_LOAN } from '@edloan/domain';
import { date, plainName, rupees } from './files/cells';
import { NOT_UTF8, UNDECODED } from './files/csv';
import { watchDates, type DateOrder } from './files/dates';
import { placeColumns, type PlacedColumn } from './files/header';
import { readCell } from './files/layouts';
import type { Source } from './files/open';
import { CellError, ImportError, quoted, type FileKind, type Problem } from './report';
import type { Run } from './run';
import type { Spill } from './spill';

/** A row's line, why its cells cannot be trusted (or ''), and its cells in the order of the staged columns. */
export type StagedRow = [line: number, misfit: string, owner: string, ...cells: string[]];

export interface StagedFile<Kind extends FileKind = FileKind> {
  file: string;
  kind: Kind;
  columns: PlacedColumn[];
  order: DateOrder;
  spill: Spill<StagedRow>;
}

// A part expects some 20,000 rows, so only one key on a vast number of rows can get it this far.
const MAX_PART_ROWS = 30 * MAX_EVENTS_PER_LOAN;

/** Empty cells may be missing from the end of a row or added to it, but a stray delimiter shifts what follows. */
function misfitOf(cells: string[], width: number, columns: PlacedColumn[]): string {
  if (cells.length === width) return '';
  const splitAmount = columns.some(
    ({ read, index }) =>
      read === rupees &&
      /^\D*[1-9]\d{0,2}$/.test(cells[index] ?? '') &&
      /^\d{2,3}(\.\d+)?$/.test(cells[index + 1] ?? ''),
  );
  if (!splitAmount && !cells.slice(width).some(Boolean)) return '';
  return `The row has ${cells.length} cells and the header has ${width}. Put quotes around a value that holds a comma`;
}

/** The first pass: reads a file to its end, so that any fault of the whole file is known before a row is written. */
export async function stageFile(
  run: Run,
  { file, kind, open }: Source,
  spill: Spill<StagedRow>,
  given: { dates?: DateOrder; advance(share: number): void },
): Promise<StagedFile> {
  const table = await open();
  const { columns, unused } = placeColumns(file, kind, table);
  const [ownerColumn, ...rest] = columns as [PlacedColumn, ...PlacedColumn[]];
  const ownerHeading = plainName(ownerColumn.name);
  const dates = watchDates(file);
  if (unused.length > 0) {
    run.note({
      file,
      line: table.headerLine,
      cause: `Columns not used: ${unused.slice(0, 20).map(quoted).join(', ')}`,
    });
  }

  // Rows mostly come a loan at a time, and a header can come again where files were joined.
  let last = { text: '', owner: '', key: '' };
  function findOwner(text: string, line: number): boolean {
    if (text && text === last.text) return true;
    if (text.length >= ownerHeading.length && plainName(text) === ownerHeading) return false;
    try {
      const owner = readCell(ownerColumn, text, 'day-first') as string;
      last = { text, owner, key: owner.toUpperCase() };
      return true;
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      run.refuse({ file, line, column: ownerColumn.name, cause: error.message });
      run.counts[kind].refused++;
      return false;
    }
  }

  const stop = (problem: Omit<Problem, 'file'>) => new ImportError({ file, ...problem });
  await table.read((cells, line) => {
    if (!cells.some(Boolean) || !findOwner(cells[ownerColumn.index] ?? '', line)) return;
    const row: StagedRow = [line, misfitOf(cells, table.header.length, columns), last.owner];
    for (const { name, index, read } of rest) {
      const text = cells[index] ?? '';
      if (text.includes(UNDECODED)) throw stop({ line, column: name, cause: NOT_UTF8 });
      if (read === date && text && !row[1]) dates.see(text, line, name);
      row.push(text);
    }
    if (spill.add(last.key, row) > MAX_PART_ROWS) {
      const cause = `Far too many rows share one ${ownerColumn.name}. A loan can have at most ${MAX_EVENTS_PER_LOAN} events`;
      throw stop({ line, column: ownerColumn.name, cause });
    }
  }, given.advance);

  return { file, kind, columns, order: dates.settle(given.dates), spill };
}
