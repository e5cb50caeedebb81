import { createReadStream } from 'node:fs';
import { text as wholeText } from 'node:stream/consumers';
import { finished, pipeline } from 'node:stream/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import iconv, { type Encoding } from 'iconv-lite';
import { ImportError, quoted, type FileKind } from '../report';
import { HEADER_WITHIN, pickHeader, type RowReader, type Table } from './header';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROW_BYTES = 64 * 1024;

/** What decoding leaves in place of bytes that it cannot read. */
export const UNDECODED = '\ufffd';
export const wrongEncoding = (encoding: string): string =>
  `This is not ${encoding} text. Name the encoding, as in --encoding windows-1252 or --encoding utf-16le, or save the file as "CSV UTF-8" or xlsx`;
const TOO_LONG = `The row is longer than ${MAX_ROW_BYTES / 1024} KB, or opens a quote that is never closed`;
const UNCLOSED = 'A quote opens here and is not closed';

const dialect = (delimiter: string): Options => ({
  delimiter,
  record_delimiter: '\n',
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_ROW_BYTES,
});

/** Each of the first lines, read with each delimiter. Titles and Excel's `sep=` line never match, and so are passed. */
function* headerCandidates(head: string) {
  const lineEnds = [...head.matchAll(/\n/g)].slice(0, HEADER_WITHIN - 1);
  const starts = [0, ...lineEnds.map((end) => end.index + 1)];
  for (const [index, start] of starts.entries()) {
    for (const delimiter of DELIMITERS) {
      const options = { ...dialect(delimiter), to: 1, skip_records_with_error: true };
      const [cells = []] = parseText(head.slice(start), options);
      yield { header: cells.map((cell) => cell.trim()), headerLine: index + 1, start, delimiter };
    }
  }
}

/** A file's text, with every line ended by \n: the parser takes a fifth longer when it looks for three endings. */
async function* decode(bytes: AsyncIterable<Buffer>, encoding: Encoding) {
  const decoder = iconv.getDecoder(encoding);
  let afterReturn = false;
  for await (const chunk of bytes) {
    const text = decoder.write(chunk);
    yield text.slice(afterReturn && text[0] === '\n' ? 1 : 0).replace(/\r\n?/g, '\n');
    afterReturn = text.endsWith('\r');
  }
  yield decoder.end() ?? '';
}

export async function openCsv(file: string, kind: FileKind, size: number, encoding: string): Promise<Table> {
  if (!iconv.encodingExists(encoding)) {
    throw new ImportError({
      file,
      cause: `--encoding ${quoted(encoding)} is no known encoding. Try windows-1252 or utf-16le`,
    });
  }
  const head = await wholeText(decode(createReadStream(file, { end: 2 * MAX_ROW_BYTES }), encoding));
  // UTF-16 would otherwise be reported as having no header.
  if (head.slice(0, 16).includes('\0')) throw new ImportError({ file, cause: wrongEncoding(encoding) });
  const textOf = (bytes: AsyncIterable<Buffer>) => decode(bytes, encoding);
  const { header, headerLine, start, delimiter } = pickHeader(file, kind, headerCandidates(head));

  async function read({ visit, advance }: RowReader) {
    const parser = parse(dialect(delimiter));
    let line = headerLine;
    let taken = 0;
    let lengthWithoutRow = 0;
    let lastRowEnded = false;
    // Only a quoted cell can span lines, and most large files have none to look through.
    let hasQuotes = false;

    /** Lines that a quoted cell spans. One that holds whole rows is a stray quote, which would hide them. */
    function breaksIn(cell: string): number {
      const lines = cell.split('\n');
      const looksLikeRow = (text: string) => text.split(delimiter).length >= header.length;
      if (lines.slice(1).some((text) => looksLikeRow(text) && /\d{4}/.test(text))) {
        throw new ImportError({ file, line, cause: UNCLOSED });
      }
      return lines.length - 1;
    }

    function take(cells: string[]): void {
      let breaks = 0;
      for (let at = 0; at < cells.length; at++) {
        const cell = cells[at] as string;
        if (hasQuotes && cell.includes('\n')) breaks += breaksIn(cell);
        cells[at] = cell.trim();
      }
      if (taken++ > 0) visit(cells, line);
      line += breaks + 1;
      lengthWithoutRow = 0;
    }

    async function* fromHeader() {
      const bytes = createReadStream(file);
      let toSkip = start;
      for await (const text of textOf(bytes)) {
        // The parser's own limit does not count delimiters.
        if (lengthWithoutRow > 8 * MAX_ROW_BYTES) throw new ImportError({ file, line, cause: TOO_LONG });
        lengthWithoutRow += text.length;
        hasQuotes ||= text.includes('"');
        if (text) lastRowEnded = text.endsWith('\n');
        yield text.slice(toSkip);
        toSkip = Math.max(toSkip - text.length, 0);
        advance(bytes.bytesRead / size);
      }
    }

    parser.on('data', (cells: string[]) => {
      try {
        if (!parser.destroyed) take(cells);
      } catch (error) {
        parser.destroy(error as Error);
      }
    });
    await Promise.all([pipeline(fromHeader, parser), finished(parser)]).catch((error: unknown) => {
      if (!(error instanceof CsvError)) throw error;
      const cause = error.code === 'CSV_MAX_RECORD_SIZE' ? TOO_LONG : UNCLOSED;
      throw new ImportError({ file, line: line + parser.info.records - taken, cause });
    });
    return { lastRowEnded };
  }

  return { header, headerLine, delimiter, read };
}
