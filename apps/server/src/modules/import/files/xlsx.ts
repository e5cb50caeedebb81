import { FILE_KINDS, ImportError, quoted, type FileKind } from '../report';
import { plainName } from './cells';
import { HEADER_WITHIN, missingColumns, pickHeader, type Table } from './header';
import { readWorkbook, type Sheet } from './workbook';

const namedKind = ({ name }: Sheet) => FILE_KINDS.find((kind) => kind === plainName(name));

/** Reads the sheet that has this kind's columns, so one workbook can serve as several files. */
export async function openXlsx(file: string, kind: FileKind, size: number): Promise<Table> {
  const { sheets, textOf } = await readWorkbook(file, size);
  const headersOf = (sheet: Sheet) =>
    Array.from({ length: HEADER_WITHIN }, (_, index) => ({
      sheet,
      header: Array.from(sheet.rows.get(index + 1) ?? [], (cell) => textOf(cell)),
      headerLine: index + 1,
    }));
  const hasColumnsOf = (sheet: Sheet, kind: FileKind) =>
    headersOf(sheet).some(({ header }) => missingColumns(kind, header).length === 0);
  // A sheet of loans may carry its customers' columns too, so a name outranks the columns.
  const isNamedForAnother = (sheet: Sheet) => {
    const named = namedKind(sheet);
    return named !== undefined && named !== kind && hasColumnsOf(sheet, named);
  };

  const holders = sheets.filter((sheet) => hasColumnsOf(sheet, kind));
  const [first, rival] = holders.filter((sheet) => !isNamedForAnother(sheet));
  if (first && rival) {
    const both = `${quoted(first.name)} and ${quoted(rival.name)}`;
    throw new ImportError({
      file,
      cause: `The sheets ${both} both hold ${kind}. Put their rows on one sheet, or delete the one that is not wanted`,
    });
  }
  const { sheet, header, headerLine } = pickHeader(file, kind, (first ? [first] : sheets).flatMap(headersOf));
  const unusedSheets = sheets
    .filter((other) => other.rows.size > 0 && !FILE_KINDS.some((any) => hasColumnsOf(other, any)))
    .map(({ name }) => name);

  return {
    header,
    headerLine,
    unusedSheets,
    async read({ visit, holdsAmounts, advance }) {
      for (const [line, cells] of sheet.rows) {
        if (line <= headerLine) continue;
        visit(
          Array.from(cells, (cell, index) => textOf(cell, holdsAmounts(index))),
          line,
        );
      }
      advance(1);
      return { lastRowEnded: true };
    },
  };
}
