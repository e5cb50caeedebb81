import { strToU8, zipSync } from 'fflate';

/** Text, a number, or the inside of a cell as Excel would store it. */
export type Cell = string | number | null | { attributes: string; xml: string };

const styled = (style: number) => (value: number | string) => ({
  attributes: `s="${style}"`,
  xml: `<v>${value}</v>`,
});
export const numberCell = styled(0);
/** Excel counts days from 30 December 1899. */
export const dateCell = (day: string, noise = 0) => styled(1)(Date.parse(day) / 86_400_000 + 25_569 + noise);
export const percentCell = styled(2);
export const twelveDigitCell = styled(3);
export const twoDecimalCell = styled(4);
export const packedDateCell = (day: string) => ({ ...dateCell(day), attributes: 's="5"' });
export const wholeRupeeCell = styled(6);
/** A Mac's old calendar counts from 1 January 1904. */
export const date1904Cell = (day: string) =>
  styled(1)((Date.parse(day) - Date.parse('1904-01-01')) / 86_400_000);
export const errorCell = { attributes: 't="e"', xml: '<f>VLOOKUP(A2,Z:Z,2)</f><v>#N/A</v>' };
export const formulaCell = (result?: number) => ({
  attributes: 's="0"',
  xml: `<f>A1*2</f><v>${result ?? ''}</v>`,
});

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const relations = (targets: [type: string, target: string][]) =>
  `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${targets
    .map(
      ([type, target], index) =>
        `<Relationship Id="rId${index + 1}" Type="${OFFICE}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

function cellXml(cell: Cell, address: string) {
  if (cell === null || cell === '') return '';
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  const { attributes, xml } = typeof cell === 'number' ? numberCell(cell) : cell;
  return `<c r="${address}" ${attributes}>${xml}</c>`;
}

const rowXml = (row: Cell[], index: number) =>
  `<row r="${index + 1}">${row.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + (index + 1))).join('')}</row>`;

/** An xlsx file. A sheet is its rows, their XML, or null for a chart. */
export function workbook(sheets: Record<string, Cell[][] | string | null>, properties = '') {
  const list = Object.entries(sheets).map(([name, rows], index) => ({ name, rows, id: index + 1 }));
  const parts: Record<string, string> = {
    '[Content_Types].xml':
      '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">' +
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
      `<Override PartName="/xl/styles.xml" ContentType="${TYPE}.styles+xml"/>` +
      `<Override PartName="/xl/workbook.xml" ContentType="${TYPE}.sheet.main+xml"/></Types>`,
    '_rels/.rels': relations([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${OFFICE}"><workbookPr ${properties}/><sheets>${list
      .map(({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`)
      .join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relations([
      ...list.map(({ id, rows }): [string, string] => [
        rows === null ? 'chartsheet' : 'worksheet',
        `worksheets/sheet${id}.xml`,
      ]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml':
      `<styleSheet ${MAIN}><numFmts count="2"><numFmt numFmtId="164" formatCode="000000000000"/>` +
      `<numFmt numFmtId="165" formatCode="yyyymmdd"/></numFmts>` +
      `<cellXfs count="7">${[0, 14, 10, 164, 4, 165, 3].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs></styleSheet>`,
  };
  for (const { rows, id } of list) {
    const data = typeof rows === 'string' ? rows : rows?.map(rowXml).join('');
    parts[`xl/worksheets/sheet${id}.xml`] =
      rows === null
        ? `<chartsheet ${MAIN}/>`
        : `<worksheet ${MAIN}><sheetData>${data}</sheetData></worksheet>`;
  }
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]))),
  );
}
