import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const DEVANAGARI_RUN = /([\u0900-\u097f\u200c\u200d]+)/;

/**
 * fontkit shapes a word by its first letter's script, and shaping is most of the cost of a page. So Devanagari is
 * shaped apart from its neighbours, and all else is set letter by letter.
 */
function layoutByScript(font: Font) {
  const shape = font.layout.bind(font);
  function setPlainly(text: string) {
    const glyphs = font.glyphsForString(text);
    const positions = glyphs.map((glyph) => ({
      xAdvance: glyph.advanceWidth,
      yAdvance: 0,
      xOffset: 0,
      yOffset: 0,
    }));
    return { glyphs, positions };
  }
  return (text: string) => {
    const runs = text.split(DEVANAGARI_RUN).map((run, index) => (index % 2 ? shape(run) : setPlainly(run)));
    const positions = runs.flatMap((run) => run.positions);
    return {
      glyphs: runs.flatMap((run) => run.glyphs),
      positions,
      // pdfkit scales the positions before it asks for this.
      get advanceWidth() {
        return positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
      },
    };
  };
}

/** Noto Sans Devanagari has Latin letters and ₹ too. */
function load(weight: string) {
  const file = `@expo-google-fonts/noto-sans-devanagari/${weight}/NotoSansDevanagari_${weight}.ttf`;
  const font = create(readFileSync(createRequire(import.meta.url).resolve(file))) as Font;
  // A glyph remembers the character that it was first asked for by. Met first as part of "é", "e" would have none.
  for (const character of font.characterSet) font.glyphForCodePoint(character);
  // pdfkit takes an opened font, though its types do not say so.
  return Object.assign(font, { layout: layoutByScript(font) }) as unknown as string;
}

/** Opened once, and shared by every document that this thread makes. */
export const FONTS = { regular: load('400Regular'), bold: load('600SemiBold') };
