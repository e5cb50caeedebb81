// The long mode: npm run simulate -- --steps N --seed S
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Command, InvalidArgumentError } from 'commander';
import pLimit from 'p-limit';
import setUpPostgres from '../support/global-setup';
import { hasPostgres } from '../support/postgres';

/** A long run is a series of seeds, so that a failure can be replayed in a minute or two. */
const STEPS_FOR_A_SEED = 2500;

function wholeNumber(text: string) {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('Give a whole number.');
  return Number(text);
}

const options = new Command('npm run simulate --')
  .option(
    '--steps <count>',
    `how many steps, taking the next seed after each ${STEPS_FOR_A_SEED}`,
    wholeNumber,
    10_000,
  )
  .option('--seed <number>', 'the first seed', wholeNumber, 1)
  .option('--jobs <count>', 'how many seeds at once', wholeNumber, availableParallelism())
  .parse()
  .opts();

const stopPostgres = await setUpPostgres();
if (!hasPostgres) process.exit(1);

async function passes(place: number) {
  const steps = Math.min(STEPS_FOR_A_SEED, options.steps - place * STEPS_FOR_A_SEED);
  const child = fork(new URL('seed.ts', import.meta.url), [options.seed + place, steps].map(String));
  const [status] = await once(child, 'exit');
  return status === 0;
}

const places = Array.from({ length: Math.ceil(options.steps / STEPS_FOR_A_SEED) }, (_, place) => place);
const results = await pLimit(options.jobs).map(places, passes);
const failed = places.filter((place) => !results[place]).map((place) => options.seed + place);
console.log(
  failed.length > 0 ? `Seeds that failed: ${failed.join(', ')}.` : `All ${options.steps} steps passed.`,
);
process.exitCode = failed.length > 0 ? 1 : 0;
await stopPostgres?.();
