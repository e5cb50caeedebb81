import PDFDocument from 'pdfkit';
import { fontFor, type Family } from './fonts';
import { isPlain, runsOf } from './runs';

type TextOptions = PDFKit.Mixins.TextOptions;

/** The parts of pdfkit that its types leave out: it draws every line of text through `_fragment`. */
const Document = PDFDocument as unknown as new (options: PDFKit.PDFDocumentOptions) => PDFKit.PDFDocument & {
  _fontSource: PDFKit.Mixins.PDFFontSource;
  _fontSize: number;
  _font: { ascender: number };
  _fragment(text: string, x: number, y: number, options: TextOptions): void;
};

/** pdfkit sets a text in one font. This one changes font with the script, as it measures and as it draws. */
export class MultiScriptDocument extends Document {
  #inFamily<Result>(family: Family, work: () => Result): Result {
    const plain = this._fontSource;
    this.font(fontFor(family, plain === fontFor('Plain', 'bold') ? 'bold' : 'regular'));
    const result = work();
    this.font(plain);
    return result;
  }

  override widthOfString(text: string, options?: TextOptions): number {
    if (isPlain(text)) return super.widthOfString(text, options);
    const widths = runsOf(text).map((run) => this.#inFamily(run.family, () => super.widthOfString(run.text)));
    return widths.reduce((sum, width) => sum + width, 0);
  }

  /** Text in other scripts is always set from the left. */
  override _fragment(text: string, x: number, y: number, options: TextOptions): void {
    if (isPlain(text)) return super._fragment(text, x, y, options);
    const baseline = y + (this._font.ascender / 1000) * this._fontSize;
    for (const run of runsOf(text)) {
      this.#inFamily(run.family, () => {
        super._fragment(run.text, x, baseline, { baseline: 'alphabetic' });
        x += super.widthOfString(run.text);
      });
    }
  }
}
