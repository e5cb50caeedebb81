import bidiFactory from 'bidi-js';
import { SCRIPTS, type Family } from './fonts';

const bidi = bidiFactory();
const FAMILIES = Object.keys(SCRIPTS) as (keyof typeof SCRIPTS)[];
const ANY_SCRIPT = new RegExp(FAMILIES.map((family) => SCRIPTS[family].source).join('|'), 'u');
const PART_OF_LETTER_BEFORE = /\p{Script=Inherited}/u;

export const isPlain = (text: string): boolean => !ANY_SCRIPT.test(text);

/** Cuts a line into pieces of one font and one direction, in the order in which they stand from left to right. */
export function runsOf(line: string): { family: Family; text: string }[] {
  const embedding = bidi.getEmbeddingLevels(line, 'ltr');
  const places: number[] = [];
  bidi.getReorderedIndices(line, embedding).forEach((index, place) => (places[index] = place));

  const runs: { family: Family; level: number; place: number; text: string }[] = [];
  for (const { 0: character, index } of line.matchAll(/./gsu)) {
    const family = FAMILIES.find((name) => SCRIPTS[name].test(character)) ?? 'Plain';
    const level = embedding.levels[index] ?? 0;
    const last = runs.at(-1);
    // The shaper turns Urdu's letters round, but not the spaces and brackets between them, so those go singly.
    const goesSingly = family === 'Plain' && level % 2 === 1;
    const continues = last?.family === family && last.level === level && !goesSingly;
    if (last && (continues || PART_OF_LETTER_BEFORE.test(character))) last.text += character;
    else {
      const text = (goesSingly && bidi.getMirroredCharacter(character)) || character;
      runs.push({ family, level, place: places[index] ?? index, text });
    }
  }
  return runs.sort((a, b) => a.place - b.place);
}
