import { createReadStream } from 'node:fs';
import { Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import { ImportError, type FileKind } from '../report';
import { HEADER_WITHIN, pickHeader, type Table } from './header';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROW_BYTES = 64 * 1024;
const LINE_BREAK = /\r\n|\r|\n/g;

/** What decoding leaves in place of bytes that are not UTF-8. */
export const UNDECODED = '\ufffd';
export const NOT_UTF8 =
  'This is not UTF-8 text. In a spreadsheet, choose Save As and then "CSV UTF-8" or xlsx';
const TOO_LONG = `The row is longer than ${MAX_ROW_BYTES / 1024} KB, or opens a quote that is never closed`;
const UNCLOSED = 'A quote opens here and is not closed';

const dialect = (delimiter: string): Options => ({
  delimiter,
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_ROW_BYTES,
});

/** Each of the first lines, read with each delimiter. Titles and Excel's `sep=` line never match, and so are passed. */
function* headerCandidates(head: Buffer) {
  const lineEnds = [...head.toString('latin1').matchAll(LINE_BREAK)].slice(0, HEADER_WITHIN - 1);
  const starts = [0, ...lineEnds.map((end) => end.index + end[0].length)];
  for (const [index, start] of starts.entries()) {
    for (const delimiter of DELIMITERS) {
      const options = { ...dialect(delimiter), to: 1, skip_records_with_error: true };
      const [cells = []] = parseText(head.subarray(start).toString(), options);
      yield { header: cells.map((cell) => cell.trim()), headerLine: index + 1, start, delimiter };
    }
  }
}

export async function openCsv(file: string, kind: FileKind, size: number): Promise<Table> {
  const head = await buffer(createReadStream(file, { end: 2 * MAX_ROW_BYTES }));
  // UTF-16 gives itself away at once, and would otherwise be reported as having no header.
  if (head.subarray(0, 16).includes(0) || head[0] === 0xff) throw new ImportError({ file, cause: NOT_UTF8 });
  const { header, headerLine, start, delimiter } = pickHeader(file, kind, headerCandidates(head));
  const lastByte = String(await buffer(createReadStream(file, { start: size - 1 })));

  async function read(...[visit, advance]: Parameters<Table['read']>): Promise<void> {
    const parser = parse(dialect(delimiter));
    let line = headerLine;
    let taken = 0;
    let lastWidth = 0;
    let bytesWithoutRow = 0;

    /** Lines that a quoted cell spans. One that holds whole rows is a stray quote, which would hide them. */
    function breaksIn(cell: string): number {
      const lines = cell.split(LINE_BREAK);
      const looksLikeRow = (text: string) => text.split(delimiter).length >= header.length;
      if (lines.slice(1).some((text) => looksLikeRow(text) && /\d{4}/.test(text))) {
        throw new ImportError({ file, line, cause: UNCLOSED });
      }
      return lines.length - 1;
    }

    function take(cells: string[]): void {
      let breaks = 0;
      const trimmed = cells.map((cell) => {
        if (cell.includes('\n') || cell.includes('\r')) breaks += breaksIn(cell);
        return cell.trim();
      });
      if (taken++ > 0) visit(trimmed, line);
      line += breaks + 1;
      lastWidth = cells.length;
      bytesWithoutRow = 0;
    }

    async function* chunks() {
      const stream = createReadStream(file, { start });
      for await (const chunk of stream) {
        // The parser's own limit does not count delimiters.
        if (bytesWithoutRow > 8 * MAX_ROW_BYTES) throw new ImportError({ file, line, cause: TOO_LONG });
        bytesWithoutRow += chunk.length;
        yield chunk;
        advance(stream.bytesRead / size);
      }
    }

    const rows = new Writable({
      objectMode: true,
      write(cells: string[], _, done) {
        try {
          take(cells);
        } catch (error) {
          return done(error as Error);
        }
        done();
      },
    });
    await pipeline(chunks, parser, rows).catch((error: unknown) => {
      if (!(error instanceof CsvError)) throw error;
      const cause = error.code === 'CSV_MAX_RECORD_SIZE' ? TOO_LONG : UNCLOSED;
      throw new ImportError({ file, line: line + parser.info.records - taken, cause });
    });
    if (lastWidth > 1 && lastWidth < header.length && !/[\r\n]/.test(lastByte)) {
      throw new ImportError({
        file,
        line: line - 1,
        cause: 'The file ends in the middle of a row, so it may be cut short',
      });
    }
  }

  return { header, headerLine, read };
}
