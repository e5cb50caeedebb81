import assert from 'node:assert/strict';
import { writeDueReminders } from '../../src/modules/reminders/reminders';
import { sessions } from '../../src/modules/auth/tables';
import * as accountSteps from './account-steps';
import { check } from './checks';
import * as importEventSteps from './import-event-steps';
import * as importLoanSteps from './import-loan-steps';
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

const STEPS = { ...requestSteps, ...accountSteps, ...importEventSteps, ...importLoanSteps, wait };
const WEIGHTS = {
  ...{ draft: 20, edit: 6, submit: 34, cancel: 4, decide: 70, voidPayment: 5, retry: 8, wait: 36 },
  ...{ pay: 14, chargeOrWaive: 5, payOut: 4, prepay: 5, reverse: 10, enterAgain: 3 },
  ...{
    importPayment: 6,
    importChargeOrWaiver: 2,
    importPayout: 4,
    importPrepayment: 4,
    importCancellation: 5,
  },
  ...{ importRequestPayout: 14, importStaffEntry: 5, importAgain: 1, importTerms: 3, importChange: 5 },
  ...{ importRestructuring: 5, importRows: 4, importBalance: 3, importClosing: 4 },
};
const DECK = Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name));

/** Runs one seed on a database of its own. Gives how often each step changed a loan, and how often it did not. */
export async function simulate(seed: number, steps: number) {
  const world = await openWorld(seed);
  const { chance, today } = world;
  const tally = Object.fromEntries(Object.keys(WEIGHTS).map((name) => [name, { changed: 0, unchanged: 0 }]));
  const [start, book] = [today(), []];
  let [step, name, loan, schedulesCompared] = [0, 'open', null, 0];
  try {
    while (step < steps) {
      if (book.length < LOANS_AT_ONCE) {
        book.push(await world.openLoan());
        await check(world, book.at(-1));
        continue;
      }
      // So that a short run has them all, a step that has yet to change a loan comes up more often.
      const untried = Object.keys(tally).filter((each) => !tally[each].changed && tally[each].unchanged < 8);
      name = chance.pick(untried.length > 0 && chance.oneIn(3) ? untried : DECK);
      loan = chance.pick(book);
      // A step chooses by what was last seen, so that must be today's.
      if (loan.seen.card.as_of !== today()) await check(world, loan);
      const before = loan.seen.digest;
      const changed = await STEPS[name](world, loan, book);
      if (changed === undefined) continue;
      if (await check(world, loan)) schedulesCompared++;
      if (!changed) assert.equal(loan.seen.digest, before, 'a refusal or a repeat changed the loan');
      tally[name][changed ? 'changed' : 'unchanged']++;
      step++;
      if (loan.closedOn && chance.oneIn(15)) book.splice(book.indexOf(loan), 1);
    }
    return {
      tally,
      schedulesCompared,
      years: (Date.parse(today()) - Date.parse(start)) / (365.25 * 24 * HOUR),
    };
  } catch (cause) {
    const where = `Seed ${seed} failed at step ${step + 1} (${name}) on ${today()}`;
    throw new Error(`${where}. The day and the loan's facts before it were ${loan?.seen.basis}`, { cause });
  } finally {
    await world.close();
  }
}
