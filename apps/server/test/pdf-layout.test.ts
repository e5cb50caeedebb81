import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paragraph, printPages } from '../src/modules/documents/pdf/paper';
import { runsOf } from '../src/modules/documents/pdf/runs';
import { table } from '../src/modules/documents/pdf/table';
import { pagesOf } from './support/pdf-text';

async function textOf(write) {
  const pages = await pagesOf(
    await printPages({ title: '', author: '', footer: '', at: new Date(0) }, write),
  );
  return pages.map((page) => page.replace(/Page \d+ of \d+$/, '')).join(' ');
}
/** Shaping reorders letters. One that the font lacks is drawn as a box, and read back as NUL. */
const lettersOf = (text: string) => [...text.normalize('NFD').replace(/\s/g, '')].sort();

test.each([
  ['Devanagari', 'श्रीकृष्ण त्रिपाठी'],
  ['Bengali', 'শ্রীকান্ত সেন'],
  ['Gurmukhi', 'ਹਰਪ੍ਰੀਤ ਸਿੰਘ'],
  ['Gujarati', 'કૃષ્ણ ત્રિવેદી'],
  ['Odia', 'ସୁନୀତା ଦାସ'],
  ['Tamil', 'கோபால் ராமன்'],
  ['Telugu', 'శ్రీనివాస్ రెడ్డి'],
  ['Kannada', 'ಶ್ರೀನಿವಾಸ ಗೌಡ'],
  ['Malayalam', 'ലക്ഷ്മി നായർ'],
  ['Urdu', 'محمد اسلم'],
  ['Ol Chiki', 'ᱥᱟᱱᱛᱟᱲᱤ'],
  ['Meetei Mayek', 'ꯃꯤꯇꯩ'],
  ['Vietnamese', 'Nguyễn Thị Ngọc'],
])('a name in %s prints with every letter, plain and bold, beside Latin', async (_, name) => {
  for (const bold of [false, true]) {
    const text = await textOf((paper) => paragraph(paper, `${name}/A ₹5`, { bold }));
    expect(lettersOf(text)).toEqual(lettersOf(`${name}/A ₹5`));
  }
});

test("Urdu's words stand from right to left, within a line that runs from left to right", () => {
  const pieces = runsOf('To محمد (اسلم) خان, Pune').map(({ text }) => text);
  expect(pieces).toEqual(['To ', 'خان', ' ', '(', 'اسلم', ')', ' ', 'محمد', ', Pune']);
});

test('a table cuts no text short, however it wraps', async () => {
  const words = fc.array(fc.stringMatching(/^[A-Za-z0-9₹,.]{1,14}$/), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  });
  const texts = fc.sample(words, { seed: 1, numRuns: 150 }).map((line) => line.join(' '));
  const columns = [
    { title: '', width: 198 },
    { title: '', width: 85, holds: 'figure' as const },
  ];
  const rows = texts.map((text, index) => ({ cells: [text, `₹${index ** 4}.50`], bold: index % 3 === 0 }));
  const printed = await textOf((paper) => table(paper, columns, rows));
  expect(printed.replace(/\s/g, '')).toBe(
    rows
      .flatMap(({ cells }) => cells)
      .join('')
      .replace(/\s/g, ''),
  );
});
