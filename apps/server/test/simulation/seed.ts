// One seed of the long mode, in a process of its own.
import { simulate } from './simulate';

const [seed, steps] = process.argv.slice(2).map(Number);
const { years, schedulesCompared } = await simulate(seed, steps);
console.log(
  `Seed ${seed} passed: ${steps} steps over ${years.toFixed(1)} years, with ${schedulesCompared} schedules equal to the stand-in lender's.`,
);
