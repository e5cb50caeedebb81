// The long mode: npm run simulate -- --steps N --seed S
import { Command, InvalidArgumentError } from 'commander';
import setUpPostgres from '../support/global-setup';
import { hasPostgres } from '../support/postgres';
import { simulate } from './simulate';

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
  .parse()
  .opts();

const stopPostgres = await setUpPostgres();
if (!hasPostgres) process.exit(1);
for (let done = 0, seed = options.seed; done < options.steps; seed++) {
  const steps = Math.min(STEPS_FOR_A_SEED, options.steps - done);
  done += steps;
  try {
    const { years } = await simulate(seed, steps);
    console.log(
      `Seed ${seed} passed: ${steps} steps over ${years.toFixed(1)} years (${done} of ${options.steps}).`,
    );
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
  }
}
await stopPostgres?.();
