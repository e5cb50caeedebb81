import type { Timeline } from '../facts/changes';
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
  const reading = given.legacy
    ? readLegacyRows(given.rows, given.legacy, facts, timeline)
    : readLenderRows(given.rows, facts, timeline);
  const unshown = firstUnshownChange(reading.rows, timeline, facts.movements);
  if (unshown) reworkFrom(reading, unshown);
  for (const { date } of facts.adjustments) reworkFrom(reading, date);
  return reading;
}
