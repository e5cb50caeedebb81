import { createHash } from 'node:crypto';

/** The same seed always gives the same choices. */
export function seededChance(seed: number) {
  let draws = 0;
  const fraction = () => createHash('sha256').update(`${seed}/${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    oneIn: (times: number) => between(1, times) === 1,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)]!,
  };
}
