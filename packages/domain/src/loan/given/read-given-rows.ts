import { startsBefore, type Timeline } from '../facts/changes';
import type { GivenRows } from '../facts/facts';
import type { ScheduleFacts } from '../schedule/schedule-facts';
import { readLegacyRows } from './legacy-rows';
import { readLenderRows } from './lender-rows';
import { reworkFrom, type Reading } from './reading';
import { firstUnshownChange } from './shown-changes';

/**
 * Whether rows show a fact is judged from their figures alone, never from which came first, so that the same
 * facts give the same schedule in any order.
 */
export function readGivenRows(given: GivenRows, facts: ScheduleFacts, timeline: Timeline): Reading {
  const readBy = (terms: Timeline) =>
    given.legacy
      ? readLegacyRows(given.rows, given.legacy, facts, terms)
      : readLenderRows(given.rows, facts, terms);
  let reading = readBy(timeline);
  const unshown = firstUnshownChange(reading.rows, timeline, facts.movements);
  if (unshown) {
    // What the rows defer must be reckoned by the terms that they were printed under.
    const [first, ...later] = timeline;
    reading = readBy([first, ...later.filter((span) => startsBefore(span, unshown))]);
    reading.unshownChange = unshown;
    reworkFrom(reading, unshown);
  }
  for (const { date } of facts.adjustments) reworkFrom(reading, date);
  return reading;
}
