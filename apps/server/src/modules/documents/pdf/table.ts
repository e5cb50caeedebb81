// pdfkit has a table, but it wraps each cell five times. A schedule took three times as long, and slowed the dashboards.
import { INK, MARGIN, tidy, WIDTH, withStyle, type Paper, type Style } from './paper';

export interface Column {
  title: string;
  /** Columns without one share what is left. */
  width?: number;
  /** A figure is set right, and never wraps. */
  holds?: 'figure';
}

/** A line of cells, or a remark across the whole table. */
export type Row = { cells: string[]; bold?: boolean } | { band: string };

type SizedColumn = Column & { width: number };

interface Line extends Style {
  columns: SizedColumn[];
  cells: string[];
  ground?: string;
}

const PAD = { x: 5, y: 2.5 };
const WHOLE_WIDTH: SizedColumn[] = [{ title: '', width: WIDTH }];

function sized(columns: Column[]): SizedColumn[] {
  const left = columns.reduce((rest, { width = 0 }) => rest - width, WIDTH);
  const share = left / columns.filter(({ width }) => width === undefined).length;
  return columns.map((column) => ({ ...column, width: column.width ?? share }));
}

const wrapWidth = (paper: Paper, { holds, width }: SizedColumn, text: string) =>
  !holds && paper.widthOfString(text) > width - 2 * PAD.x ? width - 2 * PAD.x : undefined;

function heightOf(paper: Paper, line: Line): number {
  withStyle(paper, line);
  const heights = line.columns.map((column, index) => {
    const text = line.cells[index] ?? '';
    const width = wrapWidth(paper, column, text);
    return width ? paper.heightOfString(text, { width }) : paper.currentLineHeight(true);
  });
  return Math.max(...heights) + 2 * PAD.y;
}

function draw(paper: Paper, line: Line, height = heightOf(paper, line)): void {
  const top = paper.y;
  if (line.ground) paper.rect(MARGIN, top, WIDTH, height).fill(line.ground);
  withStyle(paper, line);
  let left = MARGIN;
  line.columns.forEach((column, index) => {
    const text = line.cells[index] ?? '';
    const x =
      column.holds === 'figure' ? left + column.width - PAD.x - paper.widthOfString(text) : left + PAD.x;
    const width = wrapWidth(paper, column, text);
    if (text)
      paper.text(text, x, top + PAD.y + 1, width ? { width, height: Infinity } : { lineBreak: false });
    left += column.width;
  });
  paper.y = top + height;
}

/** The header is repeated on each page, and no row is split across two. */
export function table(paper: Paper, given: Column[], rows: Row[]): void {
  const columns = sized(given);
  const header = {
    columns,
    cells: columns.map(({ title }) => title),
    bold: true,
    colour: INK.white,
    ground: INK.navy,
  };
  draw(paper, header);
  rows.forEach((row, index) => {
    const line: Line =
      'band' in row
        ? { columns: WHOLE_WIDTH, cells: [row.band], colour: INK.navy, ground: INK.band }
        : { columns, cells: row.cells.map(tidy), bold: row.bold, ground: index % 2 ? INK.tint : undefined };
    const height = heightOf(paper, line);
    if (paper.y + height > paper.page.maxY()) draw(paper.addPage(), header);
    draw(paper, line, height);
  });
  paper.y += 10;
}
