import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { ImportError } from '../report';

/** A workbook is read whole. Past this much XML, about 150,000 events, it must come as CSV. */
export const MAX_WORKBOOK_BYTES = 50 * 1024 * 1024;
/** The reader fills in every cell up to the furthest one used. */
const MAX_SHEET_CELLS = 20_000_000;
export const TOO_LARGE = `A workbook can hold at most ${MAX_WORKBOOK_BYTES / 1024 / 1024} MB unzipped and 20 million cells. Save it as CSV`;

const BUILT_IN_FORMATS: Record<string, string> = { 9: '0%', 10: '0.00%' };
const CELL = /<(\w+:|)c\b([^<>]*[^<>/])>(<\1f\b[^<>]*(?:\/>|>[^<]*<\/\1f>))?(?:<\1v>([^<]+)<\/\1v>)?/g;

function attribute(tag: string, name: string): string | undefined {
  const opening = ` ${name}="`;
  const at = tag.indexOf(opening);
  return at < 0 ? undefined : tag.slice(at + opening.length, tag.indexOf('"', at + opening.length));
}

/** A stored float as the decimal that was typed. One too long to have kept its digits shows as 1.2e+17. */
export function numberText(stored: string | number): string {
  const value = Number(stored);
  return Math.abs(value) >= 1e15
    ? value.toExponential()
    : String(Number(Number(value.toFixed(8)).toPrecision(15)));
}

/** The number format of each cell style. */
function formatsOf(styles: string): string[] {
  const codes = { ...BUILT_IN_FORMATS };
  for (const [tag] of styles.matchAll(/<(?:\w+:)?numFmt [^<>]*>/g)) {
    codes[attribute(tag, 'numFmtId') ?? ''] = attribute(tag, 'formatCode') ?? '';
  }
  const cellStyles = styles.split('cellXfs', 2)[1] ?? '';
  return [...cellStyles.matchAll(/<(?:\w+:)?xf\b[^<>]*>/g)].map(
    ([tag]) => codes[attribute(tag, 'numFmtId') ?? ''] ?? '',
  );
}

/** What a number shows as, where its format changes its meaning: 0.115 as 11.5%, or 200000001 as 000200000001. */
function shownAs(stored: string, format: string): string | undefined {
  if (format.replace(/&quot;.*?&quot;|[\\_]./g, '').includes('%'))
    return `${numberText(Number(stored) * 100)}%`;
  return /^00+$/.test(format) ? numberText(stored).padStart(format.length, '0') : undefined;
}

function spellOutSheet(file: string, sheet: string, formats: string[]): string {
  let width = 0;
  function spellOut(
    cell: string,
    prefix: string,
    attributes: string,
    formula?: string,
    stored?: string,
  ): string {
    const address = attribute(attributes, 'r') ?? '';
    const [, column = '', line = ''] = /^([A-Z]*)(\d*)/.exec(address) ?? [];
    width = Math.max(
      width,
      [...column].reduce((count, letter) => count * 26 + letter.charCodeAt(0) - 64, 0),
    );
    if (width * Number(line) > MAX_SHEET_CELLS) throw new ImportError({ file, cause: TOO_LARGE });

    const type = attribute(attributes, 't') ?? 'n';
    let text: string | undefined;
    if (stored === undefined) text = formula && type !== 'str' ? '#UNCALCULATED!' : undefined;
    else if (type === 'e') text = stored;
    else if (type === 'n') text = shownAs(stored, formats[Number(attribute(attributes, 's'))] ?? '');
    if (text === undefined) return cell;
    return `<${prefix}c r="${address}" t="inlineStr"><${prefix}is><${prefix}t>${text}</${prefix}t></${prefix}is>`;
  }
  // A row at a time, because `replace` holds all its matches at once.
  return sheet
    .split(/(?=<(?:\w+:)?row\b)/)
    .map((row) => row.replace(CELL, spellOut))
    .join('');
}

/**
 * The workbook within its limits, with the cells that read-excel-file would misread turned into text: it ignores
 * percent and zero-padded formats, and gives #N/A and uncalculated formulas as empty.
 */
export function prepareWorkbook(file: string, bytes: Uint8Array): Buffer {
  let unzipped = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(?:xml|rels)$/.test(name)) return false;
      unzipped += originalSize;
      if (unzipped > MAX_WORKBOOK_BYTES) throw new ImportError({ file, cause: TOO_LARGE });
      return true;
    },
  });
  const formats = formatsOf(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  for (const [name, part] of Object.entries(parts)) {
    if (/\/worksheets\/[^/]+$/.test(name))
      parts[name] = strToU8(spellOutSheet(file, strFromU8(part), formats));
  }
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}
