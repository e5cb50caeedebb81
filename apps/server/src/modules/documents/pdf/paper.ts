import { buffer } from 'node:stream/consumers';
import { fontFor } from './fonts';
import { MultiScriptDocument } from './multi-script-document';

export type Paper = PDFKit.PDFDocument;

export const INK = {
  text: '#0F172A',
  muted: '#566478',
  navy: '#002D72',
  tint: '#EFF4FF',
  band: '#DCE9FF',
  white: '#FFFFFF',
};
export const MARGIN = 40;
/** Of A4, between the margins. */
export const WIDTH = 515;
const FOOTER_ROOM = 20;

export interface Style {
  size?: number;
  bold?: boolean;
  colour?: string;
}

export const withStyle = (paper: Paper, { size = 8.5, bold = false, colour = INK.text }: Style = {}): Paper =>
  paper.font(fontFor('Plain', bold ? 'bold' : 'regular'), size).fillColor(colour);

/** People's text as one paragraph, with accents joined to their letters. */
export const tidy = (text: string): string => text.normalize().replace(/\s+/g, ' ').trim();

export function paragraph(paper: Paper, text: string, style: Style = {}, spaceAfter = 6): void {
  withStyle(paper, style).text(tidy(text), MARGIN, paper.y, { width: WIDTH });
  paper.y += spaceAfter;
}

/** Small print, a paragraph each. */
export function notes(paper: Paper, texts: (string | false)[]): void {
  for (const text of texts) if (text) paragraph(paper, text, { colour: INK.muted });
}

export const signOf = (amount: number): string => (amount < 0 ? '−' : '+');

/** Labelled values, three to a line. */
export function facts(paper: Paper, entries: [label: string, value: string][]): void {
  const column = WIDTH / 3;
  paper.rect(MARGIN, paper.y - 5, WIDTH, 0.5).fill(INK.band);
  for (let first = 0; first < entries.length; first += 3) {
    const top = paper.y;
    const bottoms = entries.slice(first, first + 3).map(([label, value], index) => {
      const place = { width: column - 10 };
      withStyle(paper, { colour: INK.muted }).text(label, MARGIN + index * column, top, place);
      return withStyle(paper, { size: 10, bold: true }).text(tidy(value), place).y;
    });
    paper.y = Math.max(...bottoms) + 6;
  }
  paper.y += 4;
}

/** An A4 document with `footer` and the page's number at the foot of each page. */
export function printPages(
  about: { title: string; author: string; footer: string; at: Date },
  write: (paper: Paper) => void,
): Promise<Buffer> {
  const paper = new MultiScriptDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + FOOTER_ROOM },
    font: fontFor('Plain', 'regular') as string,
    bufferPages: true,
    lang: 'en-IN',
    info: { Title: about.title, Author: about.author, CreationDate: about.at },
  });
  write(paper);

  const { count } = paper.bufferedPageRange();
  for (let page = 0; page < count; page += 1) {
    paper.switchToPage(page);
    const number = `Page ${page + 1} of ${count}`;
    const y = paper.page.height - MARGIN - 6;
    withStyle(paper, { size: 8, colour: INK.muted })
      .text(tidy(about.footer), MARGIN, y, { lineBreak: false })
      .text(number, MARGIN + WIDTH - paper.widthOfString(number), y, { lineBreak: false });
  }
  paper.end();
  return buffer(paper);
}
