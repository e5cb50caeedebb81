import { expect, test } from 'vitest';
import { hasPostgres } from '../support/postgres';
import { simulate } from './simulate';

test.skipIf(!hasPostgres)(
  'years of random use keep every loan in step with its model',
  async () => {
    const { tally, years, schedulesCompared } = await simulate(1, 800);
    expect(years).toBeGreaterThan(2);
    expect(schedulesCompared).toBeGreaterThan(10);
    const never = (outcome) => Object.keys(tally).filter((name) => tally[name][outcome] === 0);
    expect(never('changed')).toEqual(['retry', 'wait', 'enterAgain', 'importAgain']);
    for (const name of ['submit', 'decide', 'reverse', 'retry'])
      expect(never('unchanged')).not.toContain(name);
  },
  180_000,
);
