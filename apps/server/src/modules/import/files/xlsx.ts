import { readFile } from 'node:fs/promises';
import readWorkbook from 'read-excel-file/node';
import { ImportError, quoted, type FileKind } from '../report';
import { plainName } from './cells';
import { HEADER_WITHIN, missingColumns, pickHeader, type Table } from './header';
import { MAX_WORKBOOK_BYTES, numberText, prepareWorkbook, TOO_LARGE } from './workbook';

const HALF_SECOND_MS = 500;

function cellText(value: unknown): string {
  // A date cell is a float, so midnight can be stored a hair short of itself.
  if (value instanceof Date)
    return new Date(value.getTime() + HALF_SECOND_MS).toJSON()?.slice(0, 10) ?? '#####';
  return String(value ?? '').trim();
}

async function readSheets(file: string, size: number) {
  if (size > MAX_WORKBOOK_BYTES) throw new ImportError({ file, cause: TOO_LARGE });
  const bytes = await readFile(file);
  try {
    return await readWorkbook(prepareWorkbook(file, bytes), { parseNumber: numberText });
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError({
      file,
      cause: 'This workbook cannot be read. Open it and save it again, as xlsx or CSV',
    });
  }
}

/** Reads the sheet that has this kind's columns, so one workbook can serve as several files. */
export async function openXlsx(file: string, kind: FileKind, size: number): Promise<Table> {
  const candidates = (await readSheets(file, size)).flatMap(({ sheet, data }) =>
    data
      .slice(0, HEADER_WITHIN)
      .map((row, index) => ({ sheet, data, header: row.map(cellText), headerLine: index + 1 })),
  );
  const named = candidates.filter(({ sheet }) => plainName(sheet) === kind);
  const { sheet, data, header, headerLine } = pickHeader(file, kind, [...named, ...candidates]);
  const rival = candidates.find(
    (other) => other.sheet !== sheet && missingColumns(kind, other.header).length === 0,
  );
  if (rival && plainName(sheet) !== kind) {
    const both = `${quoted(sheet)} and ${quoted(rival.sheet)}`;
    throw new ImportError({
      file,
      cause: `The sheets ${both} both hold ${kind}. Name the one to import "${kind}"`,
    });
  }

  return {
    header,
    headerLine,
    async read(visit, advance) {
      data.slice(headerLine).forEach((row, index) => visit(row.map(cellText), headerLine + index + 1));
      advance(1);
    },
  };
}
