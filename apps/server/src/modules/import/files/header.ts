import { ImportError, type FileKind } from '../report';
import { plainName } from './cells';
import { columnsOf, type Column } from './layouts';

/** The header may sit under a title, within this many lines of the top. */
export const HEADER_WITHIN = 50;

/** A file's rows below its header. */
export interface Table {
  header: string[];
  headerLine: number;
  /** Calls `visit` with each row's trimmed cells, and `advance` with the share of the file read so far. */
  read(visit: (cells: string[], line: number) => void, advance: (share: number) => void): Promise<void>;
}

// Only the units that we assume may be dropped: "amount (paise)" must not pass as rupees.
const UNIT = /[([]\s*(?:in )?(?:₹|rs\.?|inr|rupees|%|% p\.?a\.?)\s*[)\]]/i;
const nameOf = (heading: string) => plainName(heading.replace(UNIT, ''));

export function missingColumns(kind: FileKind, header: string[]): string[] {
  const names = new Set(header.map(nameOf));
  return columnsOf(kind)
    .filter(({ name, optional }) => !optional && !names.has(plainName(name)))
    .map(({ name }) => name);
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

export function placeColumns(file: string, kind: FileKind, { header, headerLine }: Table) {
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
