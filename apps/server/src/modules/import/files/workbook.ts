import { readFile } from 'node:fs/promises';
import { read, SSF, utils, type CellObject, type WorkSheet } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { ImportError } from '../report';

/** A workbook is read whole. Past this much XML, about 150,000 events, it must come as CSV. */
const MAX_WORKBOOK_BYTES = 50 * 1024 * 1024;
const TOO_LARGE = `A workbook can hold at most ${MAX_WORKBOOK_BYTES / 1024 / 1024} MB unzipped. Save it as CSV`;
/** Far more than any export has. Cells beyond are passed over, so that a stray one costs nothing. */
const MAX_COLUMNS = 1000;

export interface Sheet {
  name: string;
  /** The rows that hold something, by their line. */
  rows: Map<number, CellObject[]>;
}

export interface Workbook {
  sheets: Sheet[];
  /** A cell as text that the readers of CSV cells take. */
  textOf(cell: CellObject | undefined, isAmount?: boolean): string;
}

/** A stored float as the decimal that was typed. One too long to have kept its digits shows as 1.2e+17. */
const numberText = (value: number): string =>
  Math.abs(value) >= 1e15 ? value.toExponential() : String(Number(Number(value.toFixed(8)).toPrecision(15)));

const LITERALS = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;
const TWO_DECIMALS = /\.00(?![0#?,E])/;
/** Such as 000000000000 or "EDU"000000, which make an ID out of a number. */
const ID_FORMAT = /^(?:"[^"]*"|\\.|\+)*0[0\\ -]*$/;
/** A date is a float, so midnight can be stored a hair short of itself. */
const HALF_SECOND = 0.5 / 86_400;

/** A number as it shows, where its format carries meaning. A format never hides paise, or a rate's decimals. */
function shownNumber(value: number, format: string, isAmount: boolean, date1904: boolean): string {
  if (format === 'General') return numberText(value);
  if (SSF.is_date(format)) {
    const day = SSF.parse_date_code(Math.floor(value + HALF_SECOND), { date1904 });
    return day ? `${day.y}-${String(day.m).padStart(2, '0')}-${String(day.d).padStart(2, '0')}` : '#####';
  }
  const pattern = format.replace(LITERALS, '');
  if (pattern.includes('%')) return `${numberText(value * 100)}%`;
  if (isAmount) return TWO_DECIMALS.test(pattern) ? SSF.format('0.00', value) : numberText(value);
  const isWhole = Number.isInteger(value) && Math.abs(value) < 1e15;
  return isWhole && ID_FORMAT.test(format) ? SSF.format(format, value) : numberText(value);
}

function rowsOf(sheet: WorkSheet): Sheet['rows'] {
  const rows: Sheet['rows'] = new Map();
  for (const address in sheet) {
    const cell: CellObject = sheet[address];
    if (address[0] === '!' || (cell.t === 'z' && !cell.f)) continue;
    const { r, c } = utils.decode_cell(address);
    if (c >= MAX_COLUMNS) continue;
    if (!rows.has(r + 1)) rows.set(r + 1, []);
    (rows.get(r + 1) as CellObject[])[c] = cell;
  }
  return rows;
}

/** Only the XML, so that the reader is never handed more than the limit, whatever the zip claims. */
function withinLimit(file: string, bytes: Uint8Array): Uint8Array {
  let unzipped = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      unzipped += originalSize;
      if (unzipped > MAX_WORKBOOK_BYTES) throw new ImportError({ file, cause: TOO_LARGE });
      return true;
    },
  });
  return zipSync(parts, { level: 0 });
}

function parseWorkbook(bytes: Uint8Array): Workbook {
  const options = { cellNF: true, cellText: false, cellHTML: false, sheetStubs: true };
  const book = read(Buffer.from(bytes.buffer), options);
  const date1904 = book.Workbook?.WBProps?.date1904 ?? false;
  return {
    sheets: book.SheetNames.flatMap((name) => {
      const sheet = book.Sheets[name];
      if (!sheet) throw new Error('The reader passed over a sheet that it could not read.');
      return sheet['!type'] === 'chart' ? [] : { name, rows: rowsOf(sheet) };
    }),
    textOf(cell, isAmount = false) {
      if (!cell) return '';
      if (cell.t === 'e') return utils.format_cell(cell);
      if (cell.t === 'z' || cell.v === undefined) return cell.f ? '#UNCALCULATED!' : '';
      if (typeof cell.v !== 'number') return String(cell.v).trim();
      return shownNumber(cell.v, String(cell.z ?? 'General'), isAmount, date1904);
    },
  };
}

export async function readWorkbook(file: string, size: number): Promise<Workbook> {
  if (size > MAX_WORKBOOK_BYTES) throw new ImportError({ file, cause: TOO_LARGE });
  const bytes = await readFile(file);
  try {
    return parseWorkbook(withinLimit(file, bytes));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError({
      file,
      cause: 'This workbook cannot be read. Open it and save it again, as xlsx or CSV',
    });
  }
}
