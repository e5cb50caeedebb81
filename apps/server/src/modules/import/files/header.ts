import { ImportError, type FileKind } from '../report';
import { plainName } from './cells';
import { columnsOf, ONE_NEEDED, type Column } from './layouts';

/** The header may sit under a title, within this many lines of the top. */
export const HEADER_WITHIN = 50;

export interface RowReader {
  /** Takes a row's trimmed cells. */
  visit(cells: string[], line: number): void;
  /** Whether the column at this place holds rupees. */
  holdsAmounts(index: number): boolean;
  /** Hears the share of the file read so far. */
  advance(share: number): void;
}

/** A file's rows below its header. */
export interface Table {
  header: string[];
  headerLine: number;
  /** Set for text, where a stray one shifts the cells after it. */
  delimiter?: string;
  /** A workbook's other sheets that hold something, though none of the import's files. */
  unusedSheets?: string[];
  /** Tells whether the last row was ended. If not, the file may have been cut short. */
  read(reader: RowReader): Promise<{ lastRowEnded: boolean }>;
}

// Only the units that we assume may be dropped: "amount (paise)" must not pass as rupees.
const UNIT = /[([]\s*(?:in )?(?:₹|rs\.?|inr|rupees|%|% p\.?a\.?)\s*[)\]]/i;
const nameOf = (heading: string) => plainName(heading.replace(UNIT, ''));

export function missingColumns(kind: FileKind, header: string[]): string[] {
  const names = new Set(header.map(nameOf));
  const has = (name: string) => names.has(plainName(name));
  const missing = columnsOf(kind).flatMap(({ name, optional }) => (optional || has(name) ? [] : name));
  const oneNeeded = ONE_NEEDED[kind];
  return oneNeeded && !oneNeeded.some(has) ? [...missing, oneNeeded.join(' or ')] : missing;
}

/** Whether a row further down is a header too, as where two exports were joined. */
export function isHeader(kind: FileKind, cells: string[]): boolean {
  const names = new Set(cells.map(nameOf));
  const [owner, ...others] = columnsOf(kind).map(({ name }) => names.has(plainName(name)));
  return owner === true && others.includes(true);
}

/** The first row with every required column. Failing that, the nearest miss is named. */
export function pickHeader<Candidate extends Pick<Table, 'header' | 'headerLine'>>(
  file: string,
  kind: FileKind,
  candidates: Iterable<Candidate>,
): Candidate {
  const wanted = missingColumns(kind, []);
  let nearest: { line?: number; missing: string[] } = { missing: wanted };
  for (const candidate of candidates) {
    const missing = missingColumns(kind, candidate.header);
    if (missing.length === 0) return candidate;
    if (missing.length < nearest.missing.length) nearest = { line: candidate.headerLine, missing };
  }
  const cause = nearest.line
    ? `The header of this ${kind} file has no column named ${nearest.missing.join(', ')}`
    : `There is no header in the first ${HEADER_WITHIN} lines. A file of ${kind} needs the columns ${wanted.join(', ')}`;
  throw new ImportError({ file, line: nearest.line, cause });
}

export interface PlacedColumn extends Column {
  name: string;
  /** Where it is in the file's rows. */
  index: number;
}

export function placeColumns(
  file: string,
  kind: FileKind,
  { header, headerLine }: Pick<Table, 'header' | 'headerLine'>,
) {
  const names = header.map(nameOf);
  const columns = columnsOf(kind).flatMap((column): PlacedColumn[] => {
    const index = names.indexOf(plainName(column.name));
    if (index !== names.lastIndexOf(plainName(column.name))) {
      throw new ImportError({
        file,
        line: headerLine,
        column: column.name,
        cause: 'Two columns have this name',
      });
    }
    return index < 0 ? [] : [{ ...column, index }];
  });
  const unused = header.filter(
    (heading, index) => heading && !columns.some((column) => column.index === index),
  );
  return { columns, unused };
}
