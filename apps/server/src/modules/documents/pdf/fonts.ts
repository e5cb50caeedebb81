import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

/** Each Noto Sans family besides the plain one, with the Unicode blocks that it prints. */
export const SCRIPTS = {
  Devanagari: /[\u0900-\u097f]/u,
  Bengali: /[\u0980-\u09ff]/u,
  Gurmukhi: /[\u0a00-\u0a7f]/u,
  Gujarati: /[\u0a80-\u0aff]/u,
  Oriya: /[\u0b00-\u0b7f]/u,
  Tamil: /[\u0b80-\u0bff]/u,
  Telugu: /[\u0c00-\u0c7f]/u,
  Kannada: /[\u0c80-\u0cff]/u,
  Malayalam: /[\u0d00-\u0d7f]/u,
  Arabic: /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/u,
  OlChiki: /[\u1c50-\u1c7f]/u,
  MeeteiMayek: /[\uabc0-\uabff]/u,
};
/** The plain family has Latin, Greek, Cyrillic and ₹. */
export type Family = keyof typeof SCRIPTS | 'Plain';

const WEIGHTS = { regular: '400Regular', bold: '600SemiBold' };
export type Weight = keyof typeof WEIGHTS;

/** Shaping is most of the cost of a page, and text with no combining marks looks right without it. */
function setLetterByLetter(font: Font, text: string) {
  const glyphs = font.glyphsForString(text);
  const positions = glyphs.map((glyph) => ({
    xAdvance: glyph.advanceWidth,
    yAdvance: 0,
    xOffset: 0,
    yOffset: 0,
  }));
  return {
    glyphs,
    positions,
    // pdfkit scales the positions before it asks for this.
    get advanceWidth() {
      return positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
    },
  };
}

function load(family: Family, weight: Weight) {
  const name = family === 'Plain' ? 'NotoSans' : `NotoSans${family}`;
  const folder = `@expo-google-fonts/${name.replace(/\B[A-Z]/g, '-$&').toLowerCase()}/${WEIGHTS[weight]}`;
  const file = createRequire(import.meta.url).resolve(`${folder}/${name}_${WEIGHTS[weight]}.ttf`);
  const font = create(readFileSync(file)) as Font;
  // A glyph remembers the character that it was first asked for by. Met first as part of "é", "e" would have none.
  for (const character of font.characterSet) font.glyphForCodePoint(character);

  const shape = font.layout.bind(font);
  function layout(text: string) {
    if (family === 'Plain' && !/\p{M}/u.test(text)) return setLetterByLetter(font, text);
    // fontkit would give a vowel sign its word-opening form in mid-word too, and so break the headline.
    if (family === 'Bengali') return shape(text, { init: false });
    // Urdu's digits run from left to right.
    return shape(text, undefined, undefined, undefined, /\p{Nd}/u.test(text) ? 'ltr' : undefined);
  }
  // pdfkit takes an opened font, though its types do not say so.
  return Object.assign(font, { layout }) as unknown as PDFKit.Mixins.PDFFontSource;
}

const opened = new Map<string, PDFKit.Mixins.PDFFontSource>();

/** Opened when it is first needed, and shared by every document that this thread makes. */
export function fontFor(family: Family, weight: Weight): PDFKit.Mixins.PDFFontSource {
  const font = opened.get(family + weight) ?? load(family, weight);
  opened.set(family + weight, font);
  return font;
}
