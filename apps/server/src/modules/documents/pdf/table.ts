import { INK, MARGIN, tidy, withStyle, type Paper } from './paper';

export interface Column {
  title: string;
  /** Columns without one share what is left. */
  width?: number;
  /** A figure is set right. */
  holds?: 'figure';
}

/** A line of cells, or a remark across the whole table. */
export type Row = { cells: string[]; bold?: boolean } | { band: string };

/** The header is repeated on each page, and no row is split across two. */
export function table(paper: Paper, columns: Column[], rows: Row[]): void {
  const font = { src: 'bold' };
  const header = columns.map(({ title }) => ({
    text: title,
    font,
    textColor: INK.white,
    backgroundColor: INK.navy,
  }));
  const body = rows.map((row, index) =>
    'band' in row
      ? [{ text: row.band, colSpan: columns.length, textColor: INK.navy, backgroundColor: INK.band }]
      : row.cells.map((text) => ({
          text: tidy(text),
          ...(row.bold && { font }),
          ...(index % 2 === 1 && { backgroundColor: INK.tint }),
        })),
  );
  withStyle(paper).table({
    position: { x: MARGIN },
    // pdfkit's types lack this option.
    ...{ headerRows: 1 },
    columnStyles: columns.map(({ width, holds }) => ({ width, align: { x: holds ? 'right' : 'left' } })),
    // A cell clips its text, so the room for letters that hang low is a gap under each line, and not padding.
    defaultStyle: { border: 0, padding: [2, 5, 0, 5], textColor: INK.text, textOptions: { lineGap: 3 } },
    data: [header, ...body],
  });
  paper.y += 10;
}
