import assert from 'node:assert/strict';
import { writeDueReminders } from '../../src/modules/reminders/reminders';
import { sessions } from '../../src/modules/auth/tables';
import * as accountSteps from './account-steps';
import { checker } from './checks';
import * as importSteps from './import-steps';
import { noteReminders, plusDays } from './model';
import * as requestSteps from './request-steps';
import { openWorld } from './world';

const LOANS_AT_ONCE = 3;
const HOUR = 3_600_000;

/** Hours or weeks pass, or the clock stops just either side of midnight in India. The reminder job then runs. */
async function wait({ app, chance, today }, _loan, book) {
  const midnight = Date.parse(`${plusDays(today(), chance.between(2, 9))}T00:00+05:30`) - app.clock.now();
  app.clock.advance(
    chance.pick([midnight, midnight - 1, chance.between(1, 30) * HOUR, chance.between(1, 700) * HOUR]),
  );
  await app.db.update(sessions).set({ last_seen: app.clock.now() });
  await writeDueReminders(app.db, app.clock.now(), { warn: assert.fail, error: assert.fail });
  for (const loan of book) noteReminders(loan, app.clock.now());
  return null;
}

const STEPS = { ...requestSteps, ...accountSteps, ...importSteps, wait };
const WEIGHTS = {
  ...{ draft: 20, edit: 10, submit: 34, cancel: 4, decide: 70, voidPayment: 10, retry: 10 },
  ...{ pay: 20, charge: 4, payOut: 4, reverse: 10, wait: 28 },
  ...{
    importAgain: 1,
    importTerms: 4,
    importRestructuring: 3,
    importEvents: 2,
    importPrepayment: 6,
    importClosing: 3,
  },
};
const DECK = Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name));

/** Runs one seed on a database of its own. Gives how often each step changed a loan, and how often it did not. */
export async function simulate(seed: number, steps: number) {
  const world = await openWorld(seed);
  const { chance, today } = world;
  const check = checker(world);
  const tally = Object.fromEntries(Object.keys(WEIGHTS).map((name) => [name, { changed: 0, unchanged: 0 }]));
  const [start, book] = [today(), []];
  let [step, name, loan] = [0, 'open', null];
  try {
    while (step < steps) {
      if (book.length < LOANS_AT_ONCE) {
        book.push(await world.openLoan());
        await check(book.at(-1));
        continue;
      }
      [name, loan] = [chance.pick(DECK), chance.pick(book)];
      const before = loan.seen.digest;
      const changed = await STEPS[name](world, loan, book);
      if (changed === undefined) continue;
      await check(loan);
      if (!changed) assert.equal(loan.seen.digest, before, 'a refusal or a repeat changed the loan');
      tally[name][changed ? 'changed' : 'unchanged']++;
      step++;
      if (loan.closedOn && chance.oneIn(15)) book.splice(book.indexOf(loan), 1);
    }
    return { tally, years: (Date.parse(today()) - Date.parse(start)) / (365.25 * 24 * HOUR) };
  } catch (cause) {
    const where = `Seed ${seed} failed at step ${step + 1} (${name}) on ${today()}`;
    throw new Error(`${where}, on a loan of ${JSON.stringify(loan?.terms)}`, { cause });
  } finally {
    await world.close();
  }
}
